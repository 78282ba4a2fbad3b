/** The distances to a plane, from a point and from a parallel line or plane. */
import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { names } from '../construction/wording';
import type { Point } from '../model/types';
import { conclusion } from './conclusion';
import { dropOnPlane, farthest } from './feet';
import type { Outcome, WriteWorking } from './kinds';
import { clutterIn } from './locating';
import { type NamedPlane, planeOf } from './named';
import { findHeight } from './perpendicular';
import { drawPlane } from './planes';

/** Draws a plane and the perpendicular to it from a point off it, finds that one's length, and returns its foot. */
export function constructHeight(construction: Construction, point: Point, plane: NamedPlane): Point {
  const foot = dropOnPlane(construction, point, plane, 'H');
  const inPlane = farthest(plane, foot);
  drawPlane(construction, plane, [foot]);
  construction.join('helper', foot, inPlane);
  construction.markRightAngle(point, foot, inPlane);
  findHeight(construction, point, foot, plane);
  return foot;
}

export const pointPlaneDistance: WriteWorking = (construction, [point, a, b, c], outcome) => {
  if (outcome.distance!.isZero()) {
    drawPlane(construction, [a, b, c], [point]);
    const inPlane = phrase('measure.pointInPlane', { point: names(point), plane: names(a, b, c) });
    return construction.say(inPlane, conclusion(outcome, math`d`));
  }
  const foot = constructHeight(construction, point, [a, b, c]);
  construction.markDistance(point, foot);
  construction.say(conclusion(outcome, math`d`, names(point, foot)));
};

/** All its points are equally far from the plane, so the one whose foot adds least to the figure stands for them. */
function fromParallel(construction: Construction, points: Point[], plane: NamedPlane, outcome: Outcome): void {
  const clutter = clutterIn(construction);
  const level = planeOf(plane);
  const point = minBy(points, ({ at }) => clutter(level.project(at).toVector3()));
  construction.say(outcome.note, phrase('measure.sameAsFromPoint', { point: names(point), plane: names(...plane) }));
  pointPlaneDistance(construction, [point, ...plane], outcome);
}

export const linePlaneDistance: WriteWorking = (construction, [a, b, c, d, e], outcome) => {
  construction.join('helper', a, b);
  fromParallel(construction, [a, b], [c, d, e], outcome);
};

export const planePlaneDistance: WriteWorking = (construction, [a, b, c, d, e, f], outcome) => {
  drawPlane(construction, [a, b, c]);
  fromParallel(construction, [a, b, c], [d, e, f], outcome);
};
