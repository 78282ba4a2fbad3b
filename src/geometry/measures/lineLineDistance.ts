import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { names } from '../construction/wording';
import { conclusion } from './conclusion';
import { farthest, meetingPoint } from './feet';
import type { Outcome, WriteWorking } from './kinds';
import { pointLineDistance } from './lengths';
import { clutterIn, placeOnLine } from './locating';
import { lineOf, type NamedLine } from './named';
import { findGap } from './perpendicular';

function commonPerpendicular(construction: Construction, first: NamedLine, second: NamedLine): NamedLine {
  const from = construction.point(lineOf(first).nearestTo(lineOf(second)), 'M');
  const to = construction.point(lineOf(second).nearestTo(lineOf(first)), 'N');
  const segment = names(from, to);
  construction.join('helper', ...first, from);
  construction.join('helper', ...second, to);
  construction.markRightAngle(to, from, farthest(first, from));
  construction.markRightAngle(from, to, farthest(second, to));
  construction.say(
    phrase('measure.commonPerpendicular', {
      segment,
      toFirst: math`${segment} ⊥ ${names(...first)}`,
      toSecond: math`${segment} ⊥ ${names(...second)}`,
      from: names(from),
      to: names(to),
    }),
    placeOnLine(construction, from, first),
    placeOnLine(construction, to, second),
  );
  findGap(construction, [from, to], first, second);
  return [from, to];
}

function betweenParallels(construction: Construction, first: NamedLine, second: NamedLine, outcome: Outcome): void {
  const clutter = clutterIn(construction);
  const options = [
    ...first.map((point) => ({ point, line: second })),
    ...second.map((point) => ({ point, line: first })),
  ];
  const { point, line } = minBy(options, (option) => clutter(lineOf(option.line).project(option.point.at).toVector3()));
  construction.say(phrase('measure.parallelsKeepDistance'));
  pointLineDistance(construction, [point, ...line], outcome);
}

export const lineLineDistance: WriteWorking = (construction, [a, b, c, d], outcome) => {
  const first: NamedLine = [a, b];
  const second: NamedLine = [c, d];
  const { relation } = outcome;
  construction.join('helper', a, b);
  construction.join('helper', c, d);
  if (relation === 'parallel') return betweenParallels(construction, first, second, outcome);
  if (relation !== 'skew') {
    if (relation === 'intersecting') meetingPoint(construction, first, second);
    return construction.say(phrase('measure.sharedPoint', { equation: math`d = 0` }));
  }
  const segment = commonPerpendicular(construction, first, second);
  construction.markDistance(...segment);
  construction.say(conclusion(outcome, math`d`, names(...segment)));
};
