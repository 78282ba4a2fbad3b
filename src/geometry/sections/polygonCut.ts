import type { Vector3 } from 'three';

import { sides } from '../../figure/parts';
import { areaVector } from '../space/polygon';
import type { CuttingPlane } from './CuttingPlane';
import { type Chord, polygonShape } from './polygonShape';
import { convexTiles } from './tiling';
import type { Tracer } from './trace';
import { type Cut, type PolygonShape, TOLERANCE } from './types';

function convexShape(corners: Vector3[]): PolygonShape {
  const count = corners.length;
  const along = ([from, to]: Chord) => corners[to % count].clone().sub(corners[from % count]);
  const length = ([from, to]: Chord) => corners[to % count].distanceTo(corners[from % count]);
  return polygonShape(count, {
    equal: (a, b) => Math.abs(length(a) - length(b)) <= TOLERANCE * length(a),
    parallel: (a, b) => along(a).cross(along(b)).length() <= TOLERANCE * length(a) * length(b),
  });
}

/** The section that these polygons bound. */
export function polygonCut(loops: Vector3[][], remark?: Cut['remark']): Cut {
  const tiles = loops.flatMap((loop) => convexTiles(loop).map((tile) => tile.map((i) => loop[i])));
  const outline = loops.flatMap((loop) => sides(loop, 'accent'));
  return {
    shape: loops.length > 1 ? 'polygons' : tiles.length > 1 ? 'concavePolygon' : convexShape(loops[0]),
    area: loops
      .map(areaVector)
      .reduce((sum, each) => sum.add(each))
      .length(),
    perimeter: outline.reduce((sum, { points }) => sum + points[0].distanceTo(points[1]), 0),
    remark,
    outline,
    tiles,
  };
}

export function polyhedronCut(tracer: Tracer, { normal, offset }: CuttingPlane): Cut | null {
  const ids = Object.keys(tracer.vertices);
  const heights: Record<string, number> = {};
  for (const id of ids) heights[id] = tracer.vertices[id].dot(normal) - offset;
  const slack = TOLERANCE * Math.max(...Object.values(heights).map(Math.abs));
  for (const id of ids) if (Math.abs(heights[id]) <= slack) heights[id] = 0;
  const traced = tracer.trace(heights, normal);
  if (!traced) return null;
  const loops = traced.loops.map((loop) => loop.map(({ at }) => at));
  return polygonCut(loops, traced.isFace ? 'face' : undefined);
}
