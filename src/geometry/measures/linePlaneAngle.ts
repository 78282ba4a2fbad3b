import { Real } from '../../exact/Real';
import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { lengthIs, names, triangleName } from '../construction/wording';
import type { Point } from '../model/types';
import { acuteAngle, type Angle, thetaIs } from './angle';
import { dropOnPlane, farthest, findHeight } from './feet';
import type { Outcome } from './kinds';
import { clutterIn, OUTSIDE, placeOnLine } from './locating';
import { direction, lineOf, type NamedLine, type NamedPlane, planeOf } from './named';
import { drawPlane } from './planes';

const namesOf = (line: NamedLine, plane: NamedPlane) => ({ line: names(...line), plane: names(...plane) });

function level(construction: Construction, line: NamedLine, plane: NamedPlane, angle: Angle): Phrase {
  const zero = phrase('measure.zeroByRule', { theta: thetaIs(angle) });
  if (planeOf(plane).contains(line[0].at)) {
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
function intersectPlane(construction: Construction, line: NamedLine, plane: NamedPlane): Point {
  const point = construction.point(planeOf(plane).intersect(lineOf(line)), 'Q');
  construction.join('helper', ...line, point);
  construction.say(
    phrase('measure.lineMeetsPlane', { ...namesOf(line, plane), point: names(point) }),
    placeOnLine(construction, point, line),
  );
  return point;
}

function upright(construction: Construction, line: NamedLine, plane: NamedPlane, angle: Angle): Phrase {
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

function slanted(construction: Construction, line: NamedLine, plane: NamedPlane, angle: Angle): undefined {
  const corner = intersectPlane(construction, line, plane);
  const clutter = clutterIn(construction);
  const far = farthest(line, corner);
  const ends = [far, ...line.filter((end) => end !== corner && end !== far)];
  // The farther end gives the larger triangle, unless only the other's foot lies within the solid.
  const top = minBy(ends, ({ at }) => Number(clutter(planeOf(plane).project(at).toVector3()) >= OUTSIDE));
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
      triangle: triangleName(top, foot, corner),
      hypotenuse: lengthIs(top, corner),
      sin: math`\sin θ = \frac{${names(top, foot)}}{${names(top, corner)}} = ${angle.sin}`,
      theta: thetaIs(angle),
    }),
  );
}

export function linePlaneAngle(construction: Construction, [a, b, c, d, e]: readonly Point[]): Outcome {
  const line: NamedLine = [a, b];
  const plane: NamedPlane = [c, d, e];
  const squaredSin = direction(line).squaredCosineTo(planeOf(plane).normal);
  const angle = acuteAngle(Real.ONE.sub(squaredSin));
  const construct = squaredSin.isZero() ? level : squaredSin.equals(1) ? upright : slanted;
  construction.join('accent', a, b);
  const note = construct(construction, line, plane, angle);
  return { headline: phrase('measure.linePlaneAngleOf', namesOf(line, plane)), note, angle };
}
