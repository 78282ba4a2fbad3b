import { Exact } from '../../exact/Exact';
import { ExactVector } from '../ExactVector';
import type { PointRef } from '../points';
import type { Polyhedron } from '../solids/types';
import { polygonShape, type Chord } from './polygonShape';
import { trace } from './trace';
import type { PolygonShape } from './types';

/** The points x with normal · x = offset. */
export interface ExactPlane {
  normal: ExactVector;
  offset: Exact;
}

export interface ExactSizes {
  area: Exact;
  perimeter: Exact;
}

export interface ExactPolygon extends ExactSizes {
  shape: PolygonShape;
  /** In order round the section. */
  corners: PointRef[];
  isFace: boolean;
}

/** Takes a coordinate out of the root first: factoring is bounded, and could miss a large square that all three share. */
function lengthOf(vector: ExactVector): Exact {
  const [unit] = [vector.x, vector.y, vector.z].filter((part) => !part.isZero());
  return vector.lengthSquared().div(unit.square()).sqrt().mul(unit.abs());
}

/**
 * The section by a plane through three points of the solid. Along each axis all coordinates are rational multiples of
 * one size, so the plane divides edges rationally and every length and area is the root of a rational.
 */
export function exactPolygon(polyhedron: Polyhedron, { normal, offset }: ExactPlane): ExactPolygon | null {
  const { vertices } = polyhedron;
  const heights = Object.fromEntries(Object.entries(vertices).map(([name, at]) => [name, normal.dot(at).sub(offset)]));
  const sides = Object.entries(heights).map(([name, height]) => [name, height.sign()] as const);
  const traced = trace(polyhedron, Object.fromEntries(sides));
  if (!traced) return null;
  const corners = traced.crossings.map(([from, to]) => {
    if (from === to) return { ref: from, at: vertices[from] };
    const share = heights[from].div(heights[from].sub(heights[to]));
    const { n, d } = share.terms[0];
    return { ref: `${from}-${to}@${n}/${d}`, at: vertices[from].lerp(vertices[to], share) };
  });
  const count = corners.length;
  const along = ([from, to]: Chord) => corners[to % count].at.sub(corners[from % count].at);
  let twiceArea = new ExactVector(0, 0, 0);
  for (let i = 2; i < count; i++) twiceArea = twiceArea.add(along([0, i - 1]).cross(along([0, i])));
  return {
    shape: polygonShape(count, {
      equal: (a, b) => along(a).lengthSquared().equals(along(b).lengthSquared()),
      parallel: (a, b) => along(a).cross(along(b)).isZero(),
    }),
    corners: corners.map(({ ref }) => ref),
    isFace: traced.isFace,
    area: lengthOf(twiceArea).div(2),
    perimeter: Exact.sum(corners.map((_, i) => lengthOf(along([i, i + 1])))),
  };
}
