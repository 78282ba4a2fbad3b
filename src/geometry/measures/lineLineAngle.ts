import { Real } from '../../exact/Real';
import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { names } from '../construction/wording';
import { thetaIs } from './angle';
import { meetingPoint } from './feet';
import type { WriteWorking } from './kinds';
import { clutterIn, OUTSIDE, placeBetween } from './locating';
import { direction, type NamedLine } from './named';
import { findAcuteAngle, isObtuse, type NamedAngle } from './triangle';

/** Where the moved line may start on the kept one, in halves of it: at either end, or else at its middle. */
const STARTS = [0, 2, 1];
/** The moved line's length and sense, in halves of the original. */
const LENGTHS = [2, -2, 1, -1];
/** What an obtuse angle and a halved line count as, beside the clutter of new points. */
const PENALTY = { obtuse: 0.6, halved: 0.3 };

const halves = (count: number): Real => Real.ratio(count, 2);

/** Moves both lines, as midlines of two triangles. Midpoints never leave a convex solid. */
function midlines(construction: Construction, [first, [c, d]]: [NamedLine, NamedLine]): NamedAngle {
  const [a, b] =
    direction(first)
      .dot(direction([c, d]))
      .sign() < 0
      ? [first[1], first[0]]
      : first;
  const middle = (line: NamedLine, letter: string) => {
    const point = construction.point(line[0].at.lerp(line[1].at, halves(1)), letter);
    construction.join('helper', ...line);
    return { point, sentence: phrase('measure.takeMidpoint', { line: names(...line), point: names(point) }) };
  };
  const [corner, arm, end] = [middle([a, c], 'M'), middle([b, c], 'N'), middle([a, d], 'Q')];
  construction.say(corner.sentence, arm.sentence, end.sentence);
  construction.say(
    phrase('measure.midlines', {
      first: math`${names(corner.point, arm.point)} ∥ ${names(...first)}`,
      second: math`${names(corner.point, end.point)} ∥ ${names(c, d)}`,
    }),
  );
  construction.join('helper', corner.point, arm.point);
  construction.join('helper', corner.point, end.point);
  return [arm.point, corner.point, end.point];
}

/** Moves one line, whole or halved, to an end or the middle of the other: wherever that adds least to the figure. */
function translate(construction: Construction, lines: [NamedLine, NamedLine]): NamedAngle {
  const clutter = clutterIn(construction);
  const options = [lines, [lines[1], lines[0]]].flatMap(([kept, moved]) => {
    const [start, along, shift] = [kept[0].at, direction(kept), direction(moved)].map((each) => each.toVector3());
    return STARTS.flatMap((from) =>
      LENGTHS.map((by) => {
        const corner = start.clone().addScaledVector(along, from / 2);
        const forward = along.dot(shift) * by >= 0;
        const arm = from === 0 || (from === 1 && forward) ? kept[1] : kept[0];
        const obtuse = forward !== (arm === kept[1]);
        const cost = clutter(corner) + clutter(corner.clone().addScaledVector(shift, by / 2));
        return {
          kept,
          moved,
          from,
          by,
          arm,
          cost: cost + (obtuse ? PENALTY.obtuse : 0) + (by % 2 ? PENALTY.halved : 0),
        };
      }),
    );
  });
  const { kept, moved, from, by, arm, cost } = minBy(options, (option) => option.cost);
  if (cost >= OUTSIDE) return midlines(construction, lines);
  const corner = construction.point(kept[0].at.lerp(kept[1].at, halves(from)), 'M');
  const end = construction.point(corner.at.add(direction(moved).scale(halves(by))), 'N');
  const [copy, original] = [names(corner, end), names(...moved)];
  const values = {
    point: names(corner),
    copy,
    parallel: math`${copy} ∥ ${original}`,
    length: by % 2 ? math`${copy} = \frac{1}{2}${original}` : math`${copy} = ${original}`,
  };
  if (from === 1) construction.say(phrase('measure.takeMidpoint', { line: names(...kept), point: names(corner) }));
  construction.say(
    phrase(construction.isNew(end) ? 'measure.translate' : 'measure.connect', values),
    placeBetween(construction, end),
  );
  construction.join('helper', corner, end);
  return [arm, corner, end];
}

function atMeetingPoint(construction: Construction, first: NamedLine, second: NamedLine): NamedAngle {
  const corner = meetingPoint(construction, first, second);
  const ends = (line: NamedLine) => line.filter((end) => end !== corner);
  const options = ends(first).flatMap((a) => ends(second).map((b): NamedAngle => [a, corner, b]));
  return minBy(options, (option) => Number(isObtuse(option)));
}

export const lineLineAngle: WriteWorking = (construction, [a, b, c, d], { relation, note, angle }) => {
  const first: NamedLine = [a, b];
  const second: NamedLine = [c, d];
  construction.join('accent', a, b);
  construction.join('accent', c, d);
  if (relation === 'parallel' || relation === 'coincident') {
    return construction.say(note, phrase('measure.zeroByRule', { theta: thetaIs(angle!) }));
  }
  const triangle =
    relation === 'skew' ? translate(construction, [first, second]) : atMeetingPoint(construction, first, second);
  const lines = { first: names(a, b), second: names(c, d) };
  construction.say(
    phrase('measure.angleOrSupplement', { ...lines, angle: math`∠${names(...triangle)}`, theta: math`θ` }),
  );
  findAcuteAngle(construction, triangle, angle!);
};
