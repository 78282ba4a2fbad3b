import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { names } from '../construction/wording';
import type { Point } from '../model/types';
import { around } from '../space/polygon';
import { thetaIs } from './angle';
import { planeAngle } from './dihedralAngle';
import { dropOnLine, footSentence, intersectPlane } from './feet';
import type { WriteWorking } from './kinds';
import { clutterIn, placeOnLine } from './locating';
import { direction, lineOf, type NamedLine, type NamedPlane, planeOf } from './named';
import { drawHalfPlane, drawPlane } from './planes';
import { findAcuteAngle, type NamedAngle } from './triangle';

/**
 * Two points of the line in which two planes meet: named ones, or where a side of one triangle meets the other plane.
 * If that gives only one point, a side is parallel to the line, and is drawn again through it.
 */
function commonLine(construction: Construction, first: NamedPlane, second: NamedPlane): NamedLine {
  const clutter = clutterIn(construction);
  const planes = [first, second].map(planeOf);
  const found = construction.shown.filter(({ at }) => planes.every((plane) => plane.contains(at)));
  const apart = found.find(({ at }) => !at.equals(found[0].at));
  if (apart) return [found[0], apart];
  found.splice(1);

  const sides = [first, second].flatMap((own, i) =>
    around(own).map((side) => ({ side, other: i ? first : second, at: planes[1 - i].intersect(lineOf(side)) })),
  );
  while (found.length < 2) {
    const meeting = sides.filter(({ at }) => at.isDefined() && !found[0]?.at.equals(at));
    if (meeting.length === 0) break;
    const { side, other } = minBy(meeting, ({ at }) => clutter(at.toVector3()));
    found.push(intersectPlane(construction, side, other));
  }
  const [start, end] = found;
  if (end) return [start, end];

  const { side, other } = sides.find(({ at }) => !at.isDefined())!;
  const places = [1, -1].map((sense) => start.at.add(direction(side).scale(sense)));
  const copy = construction.point(
    minBy(places, (at) => clutter(at.toVector3())),
    'Q',
  );
  construction.say(
    phrase('measure.parallelToCommonLine', {
      line: names(...side),
      plane: names(...other),
      point: names(start),
      parallel: math`${names(start, copy)} ∥ ${names(...side)}`,
      length: math`${names(start, copy)} = ${names(...side)}`,
    }),
  );
  return [start, copy];
}

/** A point of each plane off their common line. Best are two with one foot on it, and an acute angle between them. */
function armsFrom(construction: Construction, edge: NamedLine, first: NamedPlane, second: NamedPlane): [Point, Point] {
  const clutter = clutterIn(construction);
  const line = lineOf(edge);
  const [start, along] = [line.origin.toVector3(), line.direction.toVector3()];
  const [ones, others] = [first, second].map((plane) =>
    plane
      .filter(({ at }) => !line.contains(at))
      .map((point) => {
        const foot = point.at.toVector3().sub(start).projectOnVector(along).add(start);
        return { point, foot, arm: point.at.toVector3().sub(foot) };
      }),
  );
  const pairs = ones.flatMap((p) => others.map((q) => ({ p, q })));
  const best = minBy(
    pairs,
    ({ p, q }) => clutter(p.foot) + clutter(q.foot) + clutter(p.foot.clone().add(q.arm)) + Number(p.arm.dot(q.arm) < 0),
  );
  return [best.p.point, best.q.point];
}

/** Where each triangle has a side parallel to the common line, the perpendiculars to those sides make the angle. */
function acrossParallels(construction: Construction, edge: NamedLine, planes: NamedPlane[]): NamedAngle | null {
  const line = lineOf(edge);
  const [one, other] = planes.map((plane) =>
    around(plane).find((side) => line.relationTo(lineOf(side)) === 'parallel'),
  );
  if (!one || !other) return null;
  const [corner] = edge;
  const [from, to] = [one, other].map((side, i) => {
    const foot = dropOnLine(construction, corner, side, i ? 'N' : 'M');
    construction.say(footSentence(corner, side, foot), placeOnLine(construction, foot, side));
    drawHalfPlane(construction, [...side, corner], [foot]);
    return foot;
  });
  construction.join('helper', ...edge);
  construction.say(
    phrase('measure.squareToCommonLine', {
      parallels: math`${names(...one)} ∥ ${names(...edge)} ∥ ${names(...other)}`,
      first: math`${names(corner, from)} ⊥ ${names(...edge)}`,
      second: math`${names(corner, to)} ⊥ ${names(...edge)}`,
    }),
  );
  return [from, corner, to];
}

export const planePlaneAngle: WriteWorking = (construction, [a, b, c, d, e, f], outcome) => {
  const first: NamedPlane = [a, b, c];
  const second: NamedPlane = [d, e, f];
  const angle = outcome.angle!;
  if (angle.sin.isZero()) {
    drawPlane(construction, first);
    drawPlane(construction, second);
    return construction.say(outcome.note, phrase('measure.zeroByRule', { theta: thetaIs(angle) }));
  }
  const edge = commonLine(construction, first, second);
  construction.say(
    phrase('measure.commonLine', { first: names(...first), second: names(...second), line: names(...edge) }),
  );
  const triangle =
    acrossParallels(construction, edge, [first, second]) ??
    planeAngle(construction, edge, ...armsFrom(construction, edge, first, second));
  for (const side of [...around(first), ...around(second)]) construction.join('helper', ...side);
  construction.join('accent', triangle[1], triangle[0]);
  construction.join('accent', triangle[1], triangle[2]);
  construction.say(phrase('measure.planeAngleOrSupplement', { angle: math`∠${names(...triangle)}`, theta: math`θ` }));
  findAcuteAngle(construction, triangle, angle);
};
