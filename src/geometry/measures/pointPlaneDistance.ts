import { Exact } from '../../exact/Exact';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { exactly, rootOf, shortForm } from '../../notation/quantity';
import { dropOnPlane, farthest, findHeight } from './feet';
import type { Outcome } from './outcome';
import { drawPlane } from './planes';
import type { Sketch } from './Sketch';
import { liesIn, squaredLength, type Plane, type Point } from './space';
import { names } from './wording';

export function pointPlaneDistance(sketch: Sketch, [point, a, b, c]: readonly Point[]): Outcome {
  const plane: Plane = [a, b, c];
  const given = { point: names(point), plane: names(...plane) };
  const headline = phrase('measure.pointPlaneDistanceOf', given);
  if (liesIn(plane, point)) {
    const note = phrase('measure.pointInPlane', given);
    drawPlane(sketch, plane, [point]);
    sketch.say(note, phrase('measure.soDistance', { equation: math`d = 0` }));
    return { headline, note, distance: exactly(Exact.ZERO) };
  }
  const foot = dropOnPlane(sketch, point, plane, 'H');
  const distance = rootOf(squaredLength(point, foot));
  const inPlane = farthest(plane, foot);
  drawPlane(sketch, plane, [foot]);
  sketch.join('helper', foot, inPlane);
  sketch.markRightAngle(point, foot, inPlane);
  sketch.markDistance(point, foot);
  findHeight(sketch, point, foot, plane);
  sketch.say(phrase('measure.soDistance', { equation: math`d = ${names(point, foot)} = ${shortForm(distance)}` }));
  return { headline, distance };
}
