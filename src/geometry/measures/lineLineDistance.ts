import { Real } from '../../exact/Real';
import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { lengthIs, names } from '../construction/wording';
import type { Point } from '../model/types';
import { findPerpendicular } from './coordinates';
import { dropOnLine, farthest, footSentence, meetingPoint } from './feet';
import type { Outcome } from './kinds';
import { clutterIn, placeOnLine } from './locating';
import { direction, lineOf, type NamedLine } from './named';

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
  findPerpendicular(construction, [from, to], [first, second], [first[0], second[0]]);
  return [from, to];
}

function betweenParallels(construction: Construction, first: NamedLine, second: NamedLine): NamedLine {
  const clutter = clutterIn(construction);
  const options = [
    ...first.map((point) => ({ point, line: second })),
    ...second.map((point) => ({ point, line: first })),
  ];
  const { point, line } = minBy(options, (option) => clutter(lineOf(option.line).project(option.point.at).toVector3()));
  const foot = dropOnLine(construction, point, line, 'H');
  construction.say(
    phrase('measure.parallelsKeepDistance'),
    footSentence(point, line, foot),
    placeOnLine(construction, foot, line),
  );
  construction.say(phrase('measure.fromSizes', { equation: lengthIs(point, foot) }));
  return [point, foot];
}

export function lineLineDistance(construction: Construction, [a, b, c, d]: readonly Point[]): Outcome {
  const first: NamedLine = [a, b];
  const second: NamedLine = [c, d];
  const lines = { first: names(a, b), second: names(c, d) };
  const relation = lineOf(first).relationTo(lineOf(second));
  const outcome = { headline: phrase('measure.lineLineDistanceOf', lines), note: phrase(`measure.${relation}`, lines) };
  construction.join('helper', a, b);
  construction.join('helper', c, d);
  if (relation === 'intersecting' || relation === 'coincident') {
    if (relation === 'intersecting') meetingPoint(construction, first, second);
    construction.say(phrase('measure.sharedPoint', { equation: math`d = 0` }));
    return { ...outcome, relation, distance: Real.ZERO };
  }
  const segment = (relation === 'skew' ? commonPerpendicular : betweenParallels)(construction, first, second);
  const distance = direction(segment).length();
  construction.markDistance(...segment);
  construction.say(
    phrase('measure.soDistance', { what: outcome.headline, equation: math`d = ${names(...segment)} = ${distance}` }),
  );
  return { ...outcome, relation, distance };
}
