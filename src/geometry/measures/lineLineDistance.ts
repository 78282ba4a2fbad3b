import { Exact } from '../../exact/Exact';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { exactly, rootOf, shortForm } from '../../notation/quantity';
import { cheapest } from '../cheapest';
import { findPerpendicular } from './coordinates';
import { dropOnLine, farthest, footSentence, meetingPoint } from './feet';
import type { Outcome } from './outcome';
import { clutterIn, placeOnLine } from './placement';
import type { Sketch } from './Sketch';
import { footOnLine, nearestTo, relationOf, squaredLength, type Line, type Point } from './space';
import { lengthIs, names } from './wording';

function commonPerpendicular(sketch: Sketch, first: Line, second: Line): Line {
  const from = sketch.point(nearestTo(first, second), 'M');
  const to = sketch.point(nearestTo(second, first), 'N');
  const segment = names(from, to);
  sketch.join('helper', ...first, from);
  sketch.join('helper', ...second, to);
  sketch.markRightAngle(to, from, farthest(first, from));
  sketch.markRightAngle(from, to, farthest(second, to));
  sketch.say(
    phrase('measure.commonPerpendicular', {
      segment,
      toFirst: math`${segment} ⊥ ${names(...first)}`,
      toSecond: math`${segment} ⊥ ${names(...second)}`,
      from: names(from),
      to: names(to),
    }),
    placeOnLine(sketch, from, first),
    placeOnLine(sketch, to, second),
  );
  findPerpendicular(sketch, [from, to], [first, second], [first[0], second[0]]);
  return [from, to];
}

function betweenParallels(sketch: Sketch, first: Line, second: Line): Line {
  const clutter = clutterIn(sketch);
  const options = [
    ...first.map((point) => ({ point, line: second })),
    ...second.map((point) => ({ point, line: first })),
  ];
  const { point, line } = cheapest(options, (option) => clutter(footOnLine(option.line, option.point.at).toVector3()));
  const foot = dropOnLine(sketch, point, line, 'H');
  sketch.say(phrase('measure.parallelsKeepDistance'), footSentence(point, line, foot), placeOnLine(sketch, foot, line));
  sketch.say(phrase('measure.fromSizes', { equation: lengthIs(point, foot) }));
  return [point, foot];
}

export function lineLineDistance(sketch: Sketch, [a, b, c, d]: readonly Point[]): Outcome {
  const first: Line = [a, b];
  const second: Line = [c, d];
  const lines = { first: names(a, b), second: names(c, d) };
  const relation = relationOf(first, second);
  const outcome = { headline: phrase('measure.lineLineDistanceOf', lines), note: phrase(`measure.${relation}`, lines) };
  sketch.join('helper', a, b);
  sketch.join('helper', c, d);
  if (relation === 'intersecting' || relation === 'coincident') {
    if (relation === 'intersecting') meetingPoint(sketch, first, second);
    sketch.say(phrase('measure.sharedPoint', { equation: math`d = 0` }));
    return { ...outcome, relation, distance: exactly(Exact.ZERO) };
  }
  const segment = (relation === 'skew' ? commonPerpendicular : betweenParallels)(sketch, first, second);
  const distance = rootOf(squaredLength(...segment));
  sketch.markDistance(...segment);
  sketch.say(phrase('measure.soDistance', { equation: math`d = ${names(...segment)} = ${shortForm(distance)}` }));
  return { ...outcome, relation, distance };
}
