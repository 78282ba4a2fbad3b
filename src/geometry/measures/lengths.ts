/** The distance between two points, and from a point to a line. */
import { math } from '../../notation/math';
import { listOf, phrase } from '../../notation/phrase';
import { asKnown } from '../construction/assumptions';
import type { Construction } from '../construction/Construction';
import { lengthIs, names, triangleName } from '../construction/wording';
import type { Point } from '../model/types';
import { byCoordinates } from './byCoordinates';
import { conclusion } from './conclusion';
import { dropOnLine, footSentence } from './feet';
import type { WriteWorking } from './kinds';
import { placeOnLine } from './locating';
import { direction } from './named';
import { isEvident } from './perpendicular';
import { findSine } from './triangle';

/** A named point that sees a segment at a right angle, with a leg that can be read off the solid. */
function rightAngleOn(construction: Construction, a: Point, b: Point): Point | undefined {
  return construction.shown.find((corner) => {
    const legs = [direction([corner, a]), direction([corner, b])];
    const isRight = legs.every((leg) => !leg.isZero()) && legs[0].isPerpendicularTo(legs[1]);
    return isRight && legs.some((leg) => isEvident(construction, leg));
  });
}

export const length: WriteWorking = (construction, [a, b], outcome) => {
  if (isEvident(construction, direction([a, b]))) {
    construction.markDistance(a, b);
    return construction.say(asKnown(construction.model, math`d = ${lengthIs(a, b)}`));
  }
  const corner = rightAngleOn(construction, a, b);
  if (!corner) return byCoordinates('length', construction, [a, b], outcome);
  construction.join('helper', a, corner);
  construction.join('helper', corner, b);
  construction.markRightAngle(a, corner, b);
  construction.markDistance(a, b);
  const sides = listOf([lengthIs(a, corner), lengthIs(corner, b)]);
  construction.say(phrase('measure.legs', { triangle: triangleName(a, corner, b), sides }));
  construction.say(conclusion(outcome, math`d`, math`\sqrt{${names(a, corner)}^2+${names(corner, b)}^2}`));
};

export const pointLineDistance: WriteWorking = (construction, [point, a, b], outcome) => {
  if (outcome.distance!.isZero()) {
    construction.join('helper', a, b, point);
    return construction.say(outcome.note, conclusion(outcome, math`d`));
  }
  const foot = dropOnLine(construction, point, [a, b], 'H');
  const [corner, end] = foot === b ? [b, a] : [a, b];
  construction.say(footSentence(point, [a, b], foot), placeOnLine(construction, foot, [a, b]));
  const sine = findSine(construction, point, corner, end);
  construction.markDistance(point, foot);
  const product = sine ? [math`${names(point, corner)}·${sine}`] : [];
  construction.say(conclusion(outcome, math`d`, names(point, foot), ...product));
};
