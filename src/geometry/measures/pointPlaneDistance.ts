import { Exact } from '../../exact/Exact';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { exactly, rootOf, shortForm } from '../../notation/quantity';
import type { Construction } from './Construction';
import { dropOnPlane, farthest, findHeight } from './feet';
import type { Outcome } from './outcome';
import { drawPlane } from './planes';
import { liesIn, squaredLength, type Plane, type Point } from './space';
import { names } from './wording';

export function pointPlaneDistance(construction: Construction, [point, a, b, c]: readonly Point[]): Outcome {
  const plane: Plane = [a, b, c];
  const given = { point: names(point), plane: names(...plane) };
  const headline = phrase('measure.pointPlaneDistanceOf', given);
  if (liesIn(plane, point)) {
    const note = phrase('measure.pointInPlane', given);
    drawPlane(construction, plane, [point]);
    construction.say(note, phrase('measure.soDistance', { equation: math`d = 0` }));
    return { headline, note, distance: exactly(Exact.ZERO) };
  }
  const foot = dropOnPlane(construction, point, plane, 'H');
  const distance = rootOf(squaredLength(point, foot));
  const inPlane = farthest(plane, foot);
  drawPlane(construction, plane, [foot]);
  construction.join('helper', foot, inPlane);
  construction.markRightAngle(point, foot, inPlane);
  construction.markDistance(point, foot);
  findHeight(construction, point, foot, plane);
  construction.say(
    phrase('measure.soDistance', { equation: math`d = ${names(point, foot)} = ${shortForm(distance)}` }),
  );
  return { headline, distance };
}
