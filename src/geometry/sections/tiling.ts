/** Plane polygons in doubles, convex or not. */
import { ShapeUtils, Vector3 } from 'three';

import { chartOf } from '../model/flat';
import { areaVector } from '../space/polygon';
import { TOLERANCE } from './types';

/** The sine of the turn at each corner, which is positive where it is anticlockwise about the unit normal. */
export function turnsOf(corners: readonly Vector3[], normal: Vector3): number[] {
  const sides = corners.map((corner, i) => corners[(i + 1) % corners.length].clone().sub(corner).normalize());
  const product = new Vector3();
  return sides.map((side, i) => product.crossVectors(sides.at(i - 1)!, side).dot(normal));
}

/** Convex polygons that tile a polygon, as indexes of its corners: itself if it is convex, and else triangles. */
export function convexTiles(corners: readonly Vector3[]): number[][] {
  const normal = areaVector(corners).normalize();
  if (turnsOf(corners, normal).every((turn) => turn > -TOLERANCE)) return [corners.map((_, i) => i)];
  const left = normal.cross(corners[1].clone().sub(corners[0])).add(corners[0]);
  const flat = corners.map(chartOf([corners[0], corners[1], left]).flatten);
  return ShapeUtils.triangulateShape([...flat], []).map((tile) =>
    ShapeUtils.isClockWise(tile.map((i) => flat[i])) ? tile.reverse() : tile,
  );
}
