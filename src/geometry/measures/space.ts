import type { Exact } from '../../exact/Exact';
import type { ExactVector } from '../ExactVector';

export interface Point {
  name: string;
  at: ExactVector;
}

export type Line = readonly [Point, Point];
export type Plane = readonly [Point, Point, Point];

export type Relation = 'skew' | 'intersecting' | 'parallel' | 'coincident';

export const direction = ([from, to]: Line): ExactVector => to.at.sub(from.at);

export const squaredLength = (from: Point, to: Point): Exact => to.at.sub(from.at).lengthSquared();

export const normalOf = ([a, b, c]: Plane): ExactVector => direction([a, b]).cross(direction([a, c]));

export const liesIn = (plane: Plane, point: Point): boolean =>
  direction([plane[0], point]).dot(normalOf(plane)).isZero();

/** The squared cosine of the angle between two directions. Unlike the cosine, it needs no root. */
export const squaredCosine = (u: ExactVector, v: ExactVector): Exact =>
  u.dot(v).square().div(u.lengthSquared().mul(v.lengthSquared()));

/** Where the foot of the perpendicular from a place lies: 0 at the line's first point, 1 at its second. */
export function shareAlong(line: Line, at: ExactVector): Exact {
  const along = direction(line);
  return at.sub(line[0].at).dot(along).div(along.lengthSquared());
}

export const footOnLine = (line: Line, at: ExactVector): ExactVector =>
  line[0].at.lerp(line[1].at, shareAlong(line, at));

/** Where the line through a place in the given direction meets the plane. It must not be parallel to it. */
export function meetPlane(plane: Plane, at: ExactVector, along: ExactVector): ExactVector {
  const normal = normalOf(plane);
  return at.add(along.scale(plane[0].at.sub(at).dot(normal).div(along.dot(normal))));
}

export const footOnPlane = (plane: Plane, at: ExactVector): ExactVector => meetPlane(plane, at, normalOf(plane));

export function relationOf(first: Line, second: Line): Relation {
  const across = direction([first[0], second[0]]);
  const normal = direction(first).cross(direction(second));
  if (normal.isZero()) return across.cross(direction(first)).isZero() ? 'coincident' : 'parallel';
  return across.dot(normal).isZero() ? 'intersecting' : 'skew';
}

/** The place on a line that is nearest to another line, which must not be parallel to it. */
export function nearestTo(line: Line, other: Line): ExactVector {
  const normal = direction(line).cross(direction(other));
  const across = direction([line[0], other[0]]);
  return line[0].at.lerp(line[1].at, across.cross(direction(other)).dot(normal).div(normal.lengthSquared()));
}
