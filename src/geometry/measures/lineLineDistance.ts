import { Exact } from '../../exact/Exact';
import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { exactly, rootOf, shortForm } from '../../notation/quantity';
import type { Construction } from './Construction';
import { findPerpendicular } from './coordinates';
import { dropOnLine, farthest, footSentence, meetingPoint } from './feet';
import { clutterIn, placeOnLine } from './locating';
import type { Outcome } from './outcome';
import { footOnLine, nearestTo, relationOf, squaredLength, type Line, type Point } from './space';
import { lengthIs, names } from './wording';

function commonPerpendicular(construction: Construction, first: Line, second: Line): Line {
  const from = construction.point(nearestTo(first, second), 'M');
  const to = construction.point(nearestTo(second, first), 'N');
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

function betweenParallels(construction: Construction, first: Line, second: Line): Line {
  const clutter = clutterIn(construction);
  const options = [
    ...first.map((point) => ({ point, line: second })),
    ...second.map((point) => ({ point, line: first })),
  ];
  const { point, line } = minBy(options, (option) => clutter(footOnLine(option.line, option.point.at).toVector3()));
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
  const first: Line = [a, b];
  const second: Line = [c, d];
  const lines = { first: names(a, b), second: names(c, d) };
  const relation = relationOf(first, second);
  const outcome = { headline: phrase('measure.lineLineDistanceOf', lines), note: phrase(`measure.${relation}`, lines) };
  construction.join('helper', a, b);
  construction.join('helper', c, d);
  if (relation === 'intersecting' || relation === 'coincident') {
    if (relation === 'intersecting') meetingPoint(construction, first, second);
    construction.say(phrase('measure.sharedPoint', { equation: math`d = 0` }));
    return { ...outcome, relation, distance: exactly(Exact.ZERO) };
  }
  const segment = (relation === 'skew' ? commonPerpendicular : betweenParallels)(construction, first, second);
  const distance = rootOf(squaredLength(...segment));
  construction.markDistance(...segment);
  construction.say(phrase('measure.soDistance', { equation: math`d = ${names(...segment)} = ${shortForm(distance)}` }));
  return { ...outcome, relation, distance };
}
