import { Plane, type Vector3 } from 'three';
import { minBy } from '../../figure/minBy';
import { phrase, type Phrase } from '../../notation/phrase';
import { solidFigure } from '../solids/solidFigure';
import type { Construction } from './Construction';
import { shareAlong, type Line, type Point } from './space';
import { lengthIs, names } from './wording';

const TOLERANCE = 1e-9;

/** The least clutter of a point outside the solid. */
export const OUTSIDE = 4;

/**
 * How much a point at a place would clutter the figure: least where there is one already, most outside the solid.
 * It only chooses among constructions that are all right, so doubles will do.
 */
export function clutterIn({ solid, shown }: Construction): (at: Vector3) => number {
  const { frame, surfaces } = solidFigure(solid);
  const slack = frame.radius * TOLERANCE;
  const known = [...shown.map(({ at }) => at), ...Object.values(solid.points)].map((at) => at.toVector3());
  const walls = surfaces
    .flatMap((surface) => (surface.kind === 'polyhedron' ? surface.faces : []))
    .map(({ corners: [a, b, c] }) => new Plane().setFromCoplanarPoints(a, b, c));
  return (at) => {
    if (known.some((point) => point.distanceTo(at) < slack)) return 0;
    const reach = at.distanceTo(frame.center) / frame.radius;
    const outside = reach > 1 + TOLERANCE || walls.some((wall) => wall.distanceToPoint(at) > slack);
    return (outside ? OUTSIDE : 1) + reach / 4;
  };
}

const isMidpoint = (point: Point, line: Line): Phrase =>
  phrase('picking.isMidpoint', { point: names(point), line: names(...line) });

/** Says where on a line a new point lies. */
export function placeOnLine(construction: Construction, point: Point, line: Line): Phrase | null {
  if (!construction.isNew(point)) return null;
  const share = shareAlong(line, point.at);
  if (share.mul(2).equals(1)) return isMidpoint(point, line);
  const [from, to] = share.sign() < 0 ? [line[1], line[0]] : line;
  const beyond = share.sign() < 0 || share.compare(1) > 0;
  return phrase(beyond ? 'measure.onExtension' : 'measure.onSegment', {
    point: names(point),
    line: names(from, to),
    length: lengthIs(beyond ? to : from, point),
  });
}

/** The apex first, then by the alphabet, as edges are written. */
const rank = ({ name }: Point): string => (name === 'P' ? '' : name);

/** Says of which two points a new point is the midpoint, if of any. Picked points are preferred. */
export function placeBetween(construction: Construction, point: Point): Phrase | null {
  if (!construction.isNew(point)) return null;
  const others = construction.shown.filter((other) => !construction.isNew(other));
  const doubled = point.at.scale(2);
  const lines = others.flatMap((from): Line[] => {
    const mirrored = doubled.sub(from.at);
    return others.filter((to) => rank(from) < rank(to) && to.at.equals(mirrored)).map((to) => [from, to]);
  });
  const unpicked = (line: Line) => line.filter((end) => !construction.picked.some((pick) => pick === end)).length;
  return lines.length > 0 ? isMidpoint(point, minBy(lines, unpicked)) : null;
}
