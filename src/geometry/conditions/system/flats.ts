/** Angles, distances and constructions between points, lines and planes. */
import type { PointId } from '../../model/types';
import { type Node, ONE, ZERO } from '../algebra/Graph';
import type { Space, Triple } from '../algebra/Space';
import type { Claim, Flat, Pair } from '../types';
import type { Demands } from './Demands';

const isLine = (flat: Flat) => flat.length === 2;

/** A direction along one coordinate axis, as that axis. Formulas with it are far shorter. */
function plain({ x, y, z }: Triple): Triple {
  if (x === ZERO && y === ZERO) return { x, y, z: ONE };
  if (z === ZERO && (x === ZERO || y === ZERO)) return x === ZERO ? { x, y: ONE, z } : { x: ONE, y, z };
  return { x, y, z };
}

/** A line's direction or a plane's normal, of any length and either sign. */
export const bearingOf = (demands: Demands, flat: Flat): Triple => plain(demands.axisOf(flat));

export const angleOf = (space: Space, a: Triple, b: Triple): Node =>
  space.atan2(space.norm(space.cross(a, b)), space.dot(a, b));

export function angleBetween(demands: Demands, first: Flat, second: Flat): Node {
  const { space } = demands;
  const [a, b] = [bearingOf(demands, first), bearingOf(demands, second)];
  const [across, along] = [space.norm(space.cross(a, b)), space.abs(space.dot(a, b))];
  return isLine(first) === isLine(second) ? space.atan2(across, along) : space.atan2(along, across);
}

export function dihedral(demands: Demands, [p, a, b, q]: readonly PointId[]): Node {
  const { space } = demands;
  const [first, second] = [demands.normalOf([a, b, p]), demands.normalOf([a, b, q])];
  const across = space.mul(space.abs(space.dot(first, demands.arrow(a, q))), space.norm(demands.arrow(a, b)));
  return space.atan2(across, space.dot(first, second));
}

/** Demands that two lines or planes are perpendicular, or that they are parallel or the same. */
export function align(demands: Demands, how: 'perpendicular' | 'parallel', first: Flat, second: Flat): void {
  const [a, b] = [bearingOf(demands, first), bearingOf(demands, second)];
  if ((how === 'parallel') === (isLine(first) === isLine(second))) demands.parallel(a, b);
  else demands.perpendicular(a, b);
}

/** A point's signed distance from a plane. */
function heightOver(demands: Demands, point: Triple, plane: Flat): Node {
  const { space } = demands;
  const normal = bearingOf(demands, plane);
  return space.div(space.dot(space.arrow(demands.at(plane[0]), point), normal), space.norm(normal));
}

export function distanceFrom(demands: Demands, point: PointId, flat: Flat): Node {
  const { space } = demands;
  if (flat.length > 2) return space.abs(heightOver(demands, demands.at(point), flat));
  const offset = demands.arrow(flat[0], point);
  if (flat.length === 1) return space.norm(offset);
  const direction = bearingOf(demands, flat);
  return space.sqrt(space.div(space.normSquared(space.cross(offset, direction)), space.normSquared(direction)));
}

export function distanceBetween(demands: Demands, first: Flat, second: Flat): Node {
  if (first.length > second.length) return distanceBetween(demands, second, first);
  const { space } = demands;
  const fromPoint = distanceFrom(demands, first[0], second);
  if (first.length === 1) return fromPoint;
  if (!isLine(second)) {
    align(demands, 'parallel', first, second);
    return fromPoint;
  }
  const [a, b] = [bearingOf(demands, first), bearingOf(demands, second)];
  const normal = space.cross(a, b);
  const skew = space.div(space.abs(space.dot(demands.arrow(first[0], second[0]), normal)), space.norm(normal));
  return space.ifZero(space.squaredSine(a, b), fromPoint, skew);
}

/** Demands that a point lies on a line or in a plane. */
export function putOn(demands: Demands, point: PointId, flat: Flat): void {
  const { space } = demands;
  const [offset, axis] = [demands.arrow(flat[0], point), bearingOf(demands, flat)];
  const measure = space.mul(space.norm(axis), demands.sketch.unit);
  if (isLine(flat)) demands.vanishAll(space.cross(offset, axis), measure);
  else demands.vanish(space.dot(offset, axis), measure);
}

export function footOn(demands: Demands, point: PointId, flat: Flat): Triple {
  const { space } = demands;
  const axis = bearingOf(demands, flat);
  const along = space.scaled(axis, space.div(space.dot(demands.arrow(flat[0], point), axis), space.normSquared(axis)));
  return isLine(flat) ? space.plus(demands.at(flat[0]), along) : space.arrow(along, demands.at(point));
}

/** Where a line meets a plane, or comes nearest to another line. */
export function crossingOf(demands: Demands, line: Pair, other: Flat): Triple {
  const { space } = demands;
  const [direction, axis] = [bearingOf(demands, line), bearingOf(demands, other)];
  const normal = isLine(other) ? space.cross(axis, space.cross(direction, axis)) : axis;
  const rate = space.dot(direction, normal);
  const sine = isLine(other) ? space.norm(space.cross(direction, axis)) : space.abs(rate);
  demands.guard(space.div(sine, space.mul(space.norm(direction), space.norm(axis))));
  const share = space.div(space.dot(demands.arrow(line[0], other[0]), normal), rate);
  return space.plus(demands.at(line[0]), space.scaled(direction, share));
}

/** The centre and radius of the circle through a polygon's corners, which all have to lie on it. */
export function circleThrough(demands: Demands, ids: readonly PointId[]): { centre: Triple; radius: Node } {
  const { space } = demands;
  demands.normalOf(ids);
  const corners = demands.places(ids);
  const centre = space.circumcentre(corners.slice(0, 3));
  const radius = space.distance(corners[0], centre);
  for (const corner of corners.slice(3)) demands.equate(space.distance(corner, centre), radius);
  return { centre, radius };
}

export function centreOf(demands: Demands, { of, which }: Extract<Claim, { kind: 'centre' }>): Triple {
  const { space } = demands;
  const corners = demands.places(of);
  if (!which || which === 'centroid') return space.mean(corners);
  if (which === 'incentre') {
    demands.normalOf(of);
    const sides = corners.map((_, i) => space.distance(corners[(i + 1) % 3], corners[(i + 2) % 3]));
    return space.shrunk(space.total(corners.map((corner, i) => space.scaled(corner, sides[i]))), space.sum(sides));
  }
  const { centre } = circleThrough(demands, of);
  // On Euler's line the orthocentre is three times as far from the circumcentre as the centroid is.
  return which === 'circumcentre' ? centre : space.lerp(centre, space.mean(corners), space.constant(3));
}

export function areaOf(demands: Demands, ids: readonly PointId[]): Node {
  const { space } = demands;
  demands.normalOf(ids, 'strict');
  return space.times(space.norm(space.doubledArea(demands.places(ids))), 1, 2);
}

export const perimeterOf = (demands: Demands, ids: readonly PointId[]): Node =>
  demands.space.sum(ids.map((id, i) => demands.space.norm(demands.arrow(id, ids[(i + 1) % ids.length]))));
