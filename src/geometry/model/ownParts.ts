/** How the things that were added to a solid are drawn. It works in doubles, so that a dragged point can use it. */
import type { Vector3 } from 'three';

import { rightAngleMark, segment, sides, translucentPolygon } from '../../figure/parts';
import type { Line, Parts } from '../../figure/types';
import type { Fill, Tone } from '../../theme/theme';
import { chartOf, hullOf } from './flat';
import type { Join, PointDefinition, PointId } from './types';

export type PlaceOf = (id: PointId) => Vector3;

/** A distance below this share of a figure's size is a rounding error. */
const TINY = 1e-9;

/** The segment between two points, extended if need be to a third on their line. */
function reaching([from, to]: readonly Vector3[], place: Vector3): Line[] {
  const nearer = place.distanceTo(from) < place.distanceTo(to) ? from : to;
  const isBeyond = place.clone().sub(from).dot(place.clone().sub(to)) > TINY * from.distanceToSquared(to);
  return [segment(from, to, 'fine'), ...(isBeyond ? [segment(nearer, place, 'fine')] : [])];
}

function perpendicular(from: Vector3, foot: Vector3, on: readonly Vector3[]): Line[] {
  const line = on.length === 2 ? reaching(on, foot) : [];
  if (from.distanceTo(foot) <= TINY * on[0].distanceTo(on[1])) return line;
  const farther = foot.distanceTo(on[0]) > foot.distanceTo(on[1]) ? on[0] : on[1];
  const sign = on.length === 2 ? [rightAngleMark(foot, from, farther, 'fine')] : [];
  return [...line, segment(from, foot, 'fine'), ...sign];
}

/** The lines that show how a point was made: the segment that it divides, the lines that meet in it, its perpendicular. */
export function carriersOf(definition: PointDefinition, place: Vector3, placeOf: PlaceOf): Line[] {
  switch (definition.kind) {
    case 'division':
      return reaching([placeOf(definition.from), placeOf(definition.to)], place);
    case 'intersection':
      return [definition.line, definition.with].flatMap((ids) =>
        ids.length === 2 ? reaching(ids.map(placeOf), place) : [],
      );
    case 'foot':
      return perpendicular(placeOf(definition.from), place, definition.on.map(placeOf));
    default:
      return [];
  }
}

/** A plane's own points with the solid's vertices that lie in it: plane ABC of a cube is the whole face. */
function planeCorners(through: readonly Vector3[], vertices: readonly Vector3[]): Vector3[] {
  const [a, b] = through;
  const size = a.distanceTo(b);
  const third = through.find((at) => at.clone().sub(a).cross(b.clone().sub(a)).length() > TINY * size * size);
  if (!third) return [];
  const { flatten, lift } = chartOf([a, b, third]);
  const inPlane = [...through, ...vertices].filter((at) => lift(flatten(at)).distanceTo(at) <= TINY * size);
  return hullOf(inPlane.map(flatten)).map(lift);
}

export function joinedParts(
  { kind, through }: Join,
  placeOf: PlaceOf,
  vertices: readonly Vector3[],
  tone: Tone = 'fine',
  fill: Fill = 'helperTint',
): Partial<Parts> {
  const places = through.map(placeOf);
  if (kind === 'segment') return places[0].equals(places[1]) ? {} : { lines: [segment(places[0], places[1], tone)] };
  const corners = planeCorners(places, vertices);
  return corners.length > 0 ? { surfaces: [translucentPolygon(corners, fill)], lines: sides(corners, tone) } : {};
}
