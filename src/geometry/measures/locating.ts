import { Plane, type Vector3 } from 'three';

import { minBy } from '../../figure/minBy';
import { type Phrase, phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { lengthIs, names } from '../construction/wording';
import { isOnExtension } from '../model/marking';
import type { Point } from '../model/types';
import { lineOf, type NamedLine } from './named';

const TOLERANCE = 1e-9;

/** The least clutter of a point outside the solid. */
export const OUTSIDE = 4;

/**
 * How much a point at a place would clutter the figure: least where there is one already, most outside the solid.
 * It only chooses among constructions that are all right, so doubles will do.
 */
export function clutterIn({ model, plain, shown }: Construction): (at: Vector3) => number {
  const { frame, surfaces } = plain;
  const slack = frame.radius * TOLERANCE;
  const known = [...shown, ...model.points.values()].map(({ at }) => at.toVector3());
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

const isMidpoint = (point: Point, line: NamedLine): Phrase =>
  phrase('picking.isMidpoint', { point: names(point), line: names(...line) });

/** Says where on a line a new point lies. */
export function placeOnLine(construction: Construction, point: Point, line: NamedLine): Phrase | null {
  if (!construction.isNew(point) || line.includes(point)) return null;
  const share = lineOf(line).shareOf(point.at);
  if (share.mul(2).equals(1)) return isMidpoint(point, line);
  const [from, to] = share.sign() < 0 ? [line[1], line[0]] : line;
  const beyond = isOnExtension(share);
  return phrase(beyond ? 'measure.onExtension' : 'measure.onSegment', {
    point: names(point),
    line: names(from, to),
    length: lengthIs(beyond ? to : from, point),
  });
}

/** Says of which two points a new point is the midpoint, if of any. Picked points are preferred. */
export function placeBetween(construction: Construction, point: Point): Phrase | null {
  if (!construction.isNew(point)) return null;
  // The model's points come in the order in which their letters are read.
  const others = [...construction.model.points.values()].flatMap(({ name }) =>
    construction.shown.filter((other) => other.name === name),
  );
  const doubled = point.at.scale(2);
  const lines = others.flatMap((from, i): NamedLine[] => {
    const mirrored = doubled.sub(from.at);
    return others
      .slice(i + 1)
      .filter((to) => to.at.equals(mirrored))
      .map((to) => [from, to]);
  });
  const unpicked = (line: NamedLine) => line.filter((end) => !construction.picked.some((pick) => pick === end)).length;
  return lines.length > 0 ? isMidpoint(point, minBy(lines, unpicked)) : null;
}
