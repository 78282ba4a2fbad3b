import { Real } from '../../exact/Real';
import type { Polyhedron } from '../model/Polyhedron';
import type { Segment } from '../model/types';
import type { Plane } from '../space/Plane';
import { around, polygonArea } from '../space/polygon';
import type { Vector } from '../space/Vector';
import { type Chord, polygonShape } from './polygonShape';
import { trace } from './trace';
import type { PolygonShape } from './types';

export interface ExactSizes {
  area: Real;
  perimeter: Real;
}

/** A corner of a section: a vertex, or a point that divides an edge. */
export interface Corner {
  at: Vector;
  divides?: { edge: Segment; share: Real };
}

export interface ExactPolygon extends ExactSizes {
  shape: PolygonShape;
  /** In order round the section. */
  corners: Corner[];
  isFace: boolean;
}

/** The section of a convex polyhedron. Null where the plane misses it or only touches it. */
export function exactPolygon(polyhedron: Polyhedron, plane: Plane): ExactPolygon | null {
  const { vertices } = polyhedron;
  const heights = Object.fromEntries(Object.entries(vertices).map(([id, at]) => [id, plane.heightOf(at)]));
  const sides = Object.entries(heights).map(([id, height]) => [id, height.sign()] as const);
  const traced = trace(polyhedron, Object.fromEntries(sides));
  if (!traced) return null;

  const corners = traced.crossings.map(([from, to]): Corner => {
    if (from === to) return { at: vertices[from] };
    const share = heights[from].div(heights[from].sub(heights[to]));
    return { at: vertices[from].lerp(vertices[to], share), divides: { edge: [from, to], share } };
  });
  const places = corners.map(({ at }) => at);
  const along = ([from, to]: Chord) => places[to % places.length].sub(places[from % places.length]);
  return {
    shape: polygonShape(places.length, {
      equal: (a, b) => along(a).lengthSquared().equals(along(b).lengthSquared()),
      parallel: (a, b) => along(a).isParallelTo(along(b)),
    }),
    corners,
    isFace: traced.isFace,
    area: polygonArea(places),
    perimeter: Real.sum(around(places).map(([from, to]) => from.distanceTo(to))),
  };
}
