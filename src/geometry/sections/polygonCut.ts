import { Vector3 } from 'three';

import { sides } from '../../figure/parts';
import type { Polyhedron } from '../model/Polyhedron';
import type { CuttingPlane } from './CuttingPlane';
import { type Chord, polygonShape } from './polygonShape';
import { trace } from './trace';
import { type Cut, TOLERANCE } from './types';

/** The section that is this convex polygon. */
export function polygonCut(corners: Vector3[], remark?: Cut['remark']): Cut {
  const count = corners.length;
  const along = ([from, to]: Chord) => corners[to % count].clone().sub(corners[from % count]);
  const length = ([from, to]: Chord) => corners[to % count].distanceTo(corners[from % count]);
  const shape = polygonShape(count, {
    equal: (a, b) => Math.abs(length(a) - length(b)) <= TOLERANCE * length(a),
    parallel: (a, b) => along(a).cross(along(b)).length() <= TOLERANCE * length(a) * length(b),
  });
  const twiceArea = new Vector3();
  let perimeter = 0;
  for (let i = 0; i < count; i++) {
    twiceArea.add(along([0, i]).cross(along([0, i + 1])));
    perimeter += length([i, i + 1]);
  }
  return {
    shape,
    area: twiceArea.length() / 2,
    perimeter,
    remark,
    outline: sides(corners, 'accent'),
    tiles: [corners],
  };
}

export function polyhedronCut(
  polyhedron: Polyhedron,
  vertices: Readonly<Record<string, Vector3>>,
  { normal, offset }: CuttingPlane,
): Cut | null {
  const names = Object.keys(vertices);
  const heights: Record<string, number> = {};
  for (const name of names) heights[name] = vertices[name].dot(normal) - offset;
  const slack = TOLERANCE * Math.max(...Object.values(heights).map(Math.abs));
  const sideOf: Record<string, number> = {};
  for (const name of names) sideOf[name] = Math.abs(heights[name]) <= slack ? 0 : Math.sign(heights[name]);
  const traced = trace(polyhedron, sideOf);
  if (!traced) return null;
  const corners = traced.crossings.map(([from, to]) =>
    from === to
      ? vertices[from]
      : vertices[from].clone().lerp(vertices[to], heights[from] / (heights[from] - heights[to])),
  );
  return polygonCut(corners, traced.isFace ? 'face' : undefined);
}
