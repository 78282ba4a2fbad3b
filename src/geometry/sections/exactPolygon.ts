import { Real } from '../../exact/Real';
import type { Polyhedron } from '../model/Polyhedron';
import type { Segment } from '../model/types';
import type { Plane } from '../space/Plane';
import { around, doubledArea } from '../space/polygon';
import type { Vector } from '../space/Vector';
import { polygonCut } from './polygonCut';
import { type Chord, polygonShape } from './polygonShape';
import { Tracer } from './trace';
import type { Cut, PolygonShape } from './types';

export interface ExactSizes {
  area: Real;
  perimeter: Real;
}

/** A corner of a section: a vertex, or a point that divides an edge. */
export interface Corner {
  at: Vector;
  divides?: { edge: Segment; share: Real };
}

export interface ExactPolygon extends ExactSizes, Omit<Cut, keyof ExactSizes> {
  /** Each piece's corners in order. */
  loops: Corner[][];
}

function convexShape(places: readonly Vector[]): PolygonShape {
  const along = ([from, to]: Chord) => places[to % places.length].sub(places[from % places.length]);
  return polygonShape(places.length, {
    equal: (a, b) => along(a).lengthSquared().equals(along(b).lengthSquared()),
    parallel: (a, b) => along(a).isParallelTo(along(b)),
  });
}

/** The section of a polyhedron. Null where the plane misses it or only touches it. */
export function exactPolygon(polyhedron: Polyhedron, plane: Plane): ExactPolygon | null {
  const { vertices } = polyhedron;
  const heights = Object.fromEntries(Object.entries(vertices).map(([id, at]) => [id, plane.heightOf(at)]));
  const doubles = Object.fromEntries(Object.entries(heights).map(([id, height]) => [id, height.toNumber()]));
  const traced = new Tracer(polyhedron).trace(doubles, plane.normal.toVector3().normalize());
  if (!traced) return null;

  const loops = traced.loops.map((loop) =>
    loop.flatMap(({ ends }): Corner[] => {
      if (ends[0] === ends[1]) return [{ at: vertices[ends[0]] }];
      const edge = polyhedron.edgeBetween(...ends)?.ends;
      if (!edge) return [];
      const share = heights[edge[0]].div(heights[edge[0]].sub(heights[edge[1]]));
      return [{ at: vertices[edge[0]].lerp(vertices[edge[1]], share), divides: { edge, share } }];
    }),
  );
  const places = loops.map((loop) => loop.map(({ at }) => at));
  const cut = polygonCut(
    places.map((loop) => loop.map((at) => at.toVector3())),
    traced.isFace ? 'face' : undefined,
  );
  return {
    ...cut,
    shape: cut.tiles.length === 1 ? convexShape(places[0]) : cut.shape,
    loops,
    area: places
      .map(doubledArea)
      .reduce((sum, each) => sum.add(each))
      .length()
      .div(2),
    perimeter: Real.sum(places.flatMap((loop) => around(loop).map(([from, to]) => from.distanceTo(to)))),
  };
}
