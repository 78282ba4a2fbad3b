import { Plane, Vector3 } from 'three';

import { meanOf } from '../../figure/compose';
import type { PointId } from '../model/types';

/** Points nearer than this share of the figure's size to a plane or a line are in it. */
const TOUCHING = 1e-6;

type Places = ReadonlyMap<PointId, Vector3>;

/** The corners of the convex polygon round points of one plane, anticlockwise about its normal, by gift wrapping. */
function outline(ids: readonly PointId[], places: Places, normal: Vector3, near: number): PointId[] {
  const at = (id: PointId) => places.get(id)!;
  const middle = meanOf(ids.map(at));
  const corners: PointId[] = [];
  let corner = ids.reduce((best, id) => (at(id).distanceTo(middle) > at(best).distanceTo(middle) + near ? id : best));
  while (!corners.includes(corner)) {
    corners.push(corner);
    const from = at(corner);
    corner = ids.reduce((best, id) => {
      const [side, other] = [best, id].map((each) => at(each).clone().sub(from));
      const isFurther = other.length() > side.length() + near;
      if (side.length() < near) return isFurther ? id : best;
      const left = side.normalize().cross(other).dot(normal);
      return left < -near || (left < near && isFurther) ? id : best;
    });
  }
  return corners;
}

/**
 * The faces of the convex hull, anticlockwise from outside, with the one that looks most nearly down first. Unlike three's
 * hull it keeps a face whole, and leaves out points that only lie on an edge or in a face.
 */
export function hullFaces(places: Places, size: number): PointId[][] {
  const [ids, points] = [[...places.keys()], [...places.values()]];
  const near = TOUCHING * size;
  const faces = new Map<string, { corners: PointId[]; rise: number }>();
  const [normal, other] = [new Vector3(), new Vector3()];

  function tryPlane(a: Vector3, b: Vector3, c: Vector3): void {
    if (normal.subVectors(b, a).cross(other.subVectors(c, a)).length() < near * size) return;
    const offset = normal.normalize().dot(a);
    let [isAbove, isBelow] = [false, false];
    for (let i = 0; i < points.length; i++) {
      const height = normal.dot(points[i]) - offset;
      isAbove ||= height > near;
      isBelow ||= height < -near;
      if (isAbove && isBelow) return;
    }
    const within = ids.filter((_, i) => Math.abs(normal.dot(points[i]) - offset) <= near);
    if (isAbove) normal.negate();
    const key = within.join(' ');
    if (!faces.has(key)) faces.set(key, { corners: outline(within, places, normal, near), rise: normal.z });
  }

  for (let i = 2; i < points.length; i++) {
    for (let j = 1; j < i; j++) for (let k = 0; k < j; k++) tryPlane(points[k], points[j], points[i]);
  }
  return [...faces.values()].sort((a, b) => a.rise - b.rise).map(({ corners }) => corners);
}

export function isInPlane(points: readonly Vector3[], [a, b, c]: readonly Vector3[], size: number): boolean {
  const plane = new Plane().setFromCoplanarPoints(a, b, c);
  return points.every((point) => Math.abs(plane.distanceToPoint(point)) <= TOUCHING * size);
}

/**
 * Whether a problem that names only these vertices can mean no other solid. Two triangles that share an edge could as well
 * be joined along their other diagonal, unless that already lies in a face, or one of them is known to be a face.
 */
export function isOnlySolid(
  faces: readonly PointId[][],
  vertices: readonly PointId[],
  isKnown: (face: PointId[]) => boolean,
): boolean {
  if (!vertices.every((id) => faces.some((face) => face.includes(id)))) return false;
  const triangles = faces.filter((face) => face.length === 3 && !isKnown(face));
  return triangles.every((a) =>
    triangles.every((b) => {
      const tips = [...a, ...b].filter((id) => a.includes(id) !== b.includes(id));
      return tips.length !== 2 || faces.some((face) => tips.every((id) => face.includes(id)));
    }),
  );
}
