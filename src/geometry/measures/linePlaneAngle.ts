import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { concluding, lengthIs, names, triangleName } from '../construction/wording';
import { type Angle, thetaIs } from './angle';
import { dropOnPlane, farthest, intersectPlane } from './feet';
import type { WriteWorking } from './kinds';
import { clutterIn, OUTSIDE } from './locating';
import { type NamedLine, type NamedPlane, planeOf } from './named';
import { findHeight } from './perpendicular';
import { drawPlane } from './planes';

const namesOf = (line: NamedLine, plane: NamedPlane) => ({ line: names(...line), plane: names(...plane) });

function level(construction: Construction, line: NamedLine, plane: NamedPlane, angle: Angle): void {
  const zero = phrase('measure.zeroByRule', { theta: thetaIs(angle) });
  if (planeOf(plane).contains(line[0].at)) {
    const note = phrase('measure.lineInPlane', namesOf(line, plane));
    drawPlane(construction, plane, line);
    construction.say(note, zero);
    return;
  }
  const from = dropOnPlane(construction, line[0], plane, 'H');
  const to = dropOnPlane(construction, line[1], plane, 'K');
  drawPlane(construction, plane, [from, to]);
  construction.join('helper', from, to);
  construction.markRightAngle(line[0], from, to);
  construction.markRightAngle(line[1], to, from);
  const parallel = math`${names(...line)} ∥ ${names(from, to)}`;
  construction.say(phrase('measure.parallelToProjection', { ...namesOf(line, plane), parallel }), zero);
}

function upright(construction: Construction, line: NamedLine, plane: NamedPlane, angle: Angle): void {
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
}

function slanted(construction: Construction, line: NamedLine, plane: NamedPlane, angle: Angle): void {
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
      sin: concluding([math`\sin θ`, math`\frac{${names(top, foot)}}{${names(top, corner)}}`], angle.sin),
      theta: thetaIs(angle),
    }),
  );
}

export const linePlaneAngle: WriteWorking = (construction, [a, b, c, d, e], outcome) => {
  const angle = outcome.angle!;
  const construct = angle.sin.isZero() ? level : angle.cos.isZero() ? upright : slanted;
  construction.join('accent', a, b);
  construct(construction, [a, b], [c, d, e], angle);
};
