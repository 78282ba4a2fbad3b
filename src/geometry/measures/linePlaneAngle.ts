import { Exact } from '../../exact/Exact';
import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase, type Phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import { acuteAngle, type Angle } from './angle';
import type { Construction } from './Construction';
import { dropOnPlane, farthest, findHeight } from './feet';
import { clutterIn, OUTSIDE, placeOnLine } from './locating';
import type { Outcome } from './outcome';
import { drawPlane } from './planes';
import { direction, footOnPlane, liesIn, meetPlane, normalOf, squaredCosine } from './space';
import type { Line, Plane, Point } from './space';
import { lengthIs, names, thetaIs } from './wording';

const namesOf = (line: Line, plane: Plane) => ({ line: names(...line), plane: names(...plane) });

function level(construction: Construction, line: Line, plane: Plane, angle: Angle): Phrase {
  const zero = phrase('measure.zeroByRule', { theta: thetaIs(angle) });
  if (liesIn(plane, line[0])) {
    const note = phrase('measure.lineInPlane', namesOf(line, plane));
    drawPlane(construction, plane, line);
    construction.say(note, zero);
    return note;
  }
  const from = dropOnPlane(construction, line[0], plane, 'H');
  const to = dropOnPlane(construction, line[1], plane, 'K');
  drawPlane(construction, plane, [from, to]);
  construction.join('helper', from, to);
  construction.markRightAngle(line[0], from, to);
  construction.markRightAngle(line[1], to, from);
  const parallel = math`${names(...line)} ∥ ${names(from, to)}`;
  construction.say(phrase('measure.parallelToProjection', { ...namesOf(line, plane), parallel }), zero);
  return phrase('measure.lineParallelToPlane', namesOf(line, plane));
}

/** Names the point where a line meets a plane, and extends the line to it. */
function intersectPlane(construction: Construction, line: Line, plane: Plane): Point {
  const point = construction.point(meetPlane(plane, line[0].at, direction(line)), 'Q');
  construction.join('helper', ...line, point);
  construction.say(
    phrase('measure.lineMeetsPlane', { ...namesOf(line, plane), point: names(point) }),
    placeOnLine(construction, point, line),
  );
  return point;
}

function upright(construction: Construction, line: Line, plane: Plane, angle: Angle): Phrase {
  const foot = intersectPlane(construction, line, plane);
  const [a, b, c] = plane;
  const inPlane = farthest(plane, foot);
  drawPlane(construction, plane, [foot]);
  construction.join('helper', a, b);
  construction.join('helper', a, c);
  construction.join('helper', foot, inPlane);
  construction.markTheta(farthest(line, foot).at, foot, inPlane.at);
  construction.say(
    phrase('measure.perpendicularToTwo', {
      ...namesOf(line, plane),
      toFirst: math`${names(...line)} ⊥ ${names(a, b)}`,
      toSecond: math`${names(...line)} ⊥ ${names(a, c)}`,
      first: names(a, b),
      second: names(a, c),
      theta: thetaIs(angle),
    }),
  );
  return phrase('measure.linePerpendicularToPlane', namesOf(line, plane));
}

function slanted(construction: Construction, line: Line, plane: Plane, angle: Angle): undefined {
  const corner = intersectPlane(construction, line, plane);
  const clutter = clutterIn(construction);
  const far = farthest(line, corner);
  const ends = [far, ...line.filter((end) => end !== corner && end !== far)];
  // The farther end gives the larger triangle, unless only the other's foot lies within the solid.
  const top = minBy(ends, ({ at }) => Number(clutter(footOnPlane(plane, at).toVector3()) >= OUTSIDE));
  const foot = dropOnPlane(construction, top, plane, 'H');
  drawPlane(construction, plane, [corner, foot]);
  construction.join('helper', corner, foot);
  construction.markRightAngle(top, foot, corner);
  construction.markTheta(top.at, corner, foot.at);
  construction.say(
    phrase('measure.projection', {
      ...namesOf(line, plane),
      projection: names(corner, foot),
      angle: math`∠${names(top, corner, foot)}`,
      theta: math`θ`,
    }),
  );
  findHeight(construction, top, foot, plane);
  construction.say(
    phrase('measure.sineInTriangle', {
      triangle: names(top, foot, corner),
      hypotenuse: lengthIs(top, corner),
      sin: math`\sin θ = \frac{${names(top, foot)}}{${names(top, corner)}} = ${shortForm(angle.sin)}`,
      theta: thetaIs(angle),
    }),
  );
}

export function linePlaneAngle(construction: Construction, [a, b, c, d, e]: readonly Point[]): Outcome {
  const line: Line = [a, b];
  const plane: Plane = [c, d, e];
  const squaredSin = squaredCosine(direction(line), normalOf(plane));
  const angle = acuteAngle(Exact.ONE.sub(squaredSin));
  const construct = squaredSin.isZero() ? level : squaredSin.equals(1) ? upright : slanted;
  construction.join('accent', a, b);
  const note = construct(construction, line, plane, angle);
  return { headline: phrase('measure.linePlaneAngleOf', namesOf(line, plane)), note, angle };
}
