import { Real } from '../../exact/Real';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { names } from '../construction/wording';
import type { Point } from '../model/types';
import { dropOnPlane, farthest, findHeight } from './feet';
import type { Outcome } from './kinds';
import { type NamedPlane, planeOf } from './named';
import { drawPlane } from './planes';

export function pointPlaneDistance(construction: Construction, [point, a, b, c]: readonly Point[]): Outcome {
  const plane: NamedPlane = [a, b, c];
  const given = { point: names(point), plane: names(...plane) };
  const headline = phrase('measure.pointPlaneDistanceOf', given);
  if (planeOf(plane).contains(point.at)) {
    const note = phrase('measure.pointInPlane', given);
    drawPlane(construction, plane, [point]);
    construction.say(note, phrase('measure.soDistance', { what: headline, equation: math`d = 0` }));
    return { headline, note, distance: Real.ZERO };
  }
  const foot = dropOnPlane(construction, point, plane, 'H');
  const distance = point.at.distanceTo(foot.at);
  const inPlane = farthest(plane, foot);
  drawPlane(construction, plane, [foot]);
  construction.join('helper', foot, inPlane);
  construction.markRightAngle(point, foot, inPlane);
  construction.markDistance(point, foot);
  findHeight(construction, point, foot, plane);
  construction.say(
    phrase('measure.soDistance', { what: headline, equation: math`d = ${names(point, foot)} = ${distance}` }),
  );
  return { headline, distance };
}
