import { Exact } from '../../exact/Exact';
import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import { acuteAngle, supplement } from './angle';
import type { Construction } from './Construction';
import { meetingPoint } from './feet';
import { clutterIn, OUTSIDE, placeBetween } from './locating';
import type { Outcome } from './outcome';
import { direction, relationOf, squaredCosine, type Line, type Point } from './space';
import { solveTriangle } from './triangle';
import { names, thetaIs } from './wording';

/** An angle with its corner in the middle. */
type Corner = [Point, Point, Point];

const halves = (count: number): Exact => Exact.ratio(count, 2);

const isObtuse = ([first, corner, last]: Corner): boolean =>
  direction([corner, first])
    .dot(direction([corner, last]))
    .sign() < 0;

/** Moves both lines, as midlines of two triangles. Midpoints never leave a convex solid. */
function midlines(construction: Construction, [first, [c, d]]: [Line, Line]): Corner {
  const [a, b] =
    direction(first)
      .dot(direction([c, d]))
      .sign() < 0
      ? [first[1], first[0]]
      : first;
  const middle = (line: Line, letter: string) => {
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
function translate(construction: Construction, lines: [Line, Line]): Corner {
  const clutter = clutterIn(construction);
  const options = [lines, [lines[1], lines[0]]].flatMap(([kept, moved]) => {
    const [start, along, shift] = [kept[0].at, direction(kept), direction(moved)].map((each) => each.toVector3());
    return [0, 2, 1].flatMap((from) =>
      [2, -2, 1, -1].map((by) => {
        const corner = start.clone().addScaledVector(along, from / 2);
        const forward = along.dot(shift) * by >= 0;
        const arm = from === 0 || (from === 1 && forward) ? kept[1] : kept[0];
        const obtuse = forward !== (arm === kept[1]);
        const cost = clutter(corner) + clutter(corner.clone().addScaledVector(shift, by / 2));
        return { kept, moved, from, by, arm, cost: cost + (obtuse ? 0.6 : 0) + (by % 2 ? 0.3 : 0) };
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

function atMeetingPoint(construction: Construction, first: Line, second: Line): Corner {
  const corner = meetingPoint(construction, first, second);
  const ends = (line: Line) => line.filter((end) => end !== corner);
  const options = ends(first).flatMap((a) => ends(second).map((b): Corner => [a, corner, b]));
  return minBy(options, (option) => Number(isObtuse(option)));
}

export function lineLineAngle(construction: Construction, [a, b, c, d]: readonly Point[]): Outcome {
  const first: Line = [a, b];
  const second: Line = [c, d];
  const lines = { first: names(a, b), second: names(c, d) };
  const relation = relationOf(first, second);
  const angle = acuteAngle(squaredCosine(direction(first), direction(second)));
  const outcome = { headline: phrase('measure.lineLineAngleOf', lines), note: phrase(`measure.${relation}`, lines) };
  construction.join('accent', a, b);
  construction.join('accent', c, d);
  if (relation === 'parallel' || relation === 'coincident') {
    construction.say(outcome.note, phrase('measure.zeroByRule', { theta: thetaIs(angle) }));
    return { ...outcome, relation, angle };
  }
  const triangle =
    relation === 'skew' ? translate(construction, [first, second]) : atMeetingPoint(construction, first, second);
  const [arm, corner, end] = triangle;
  const obtuse = isObtuse(triangle);
  construction.say(
    phrase('measure.angleOrSupplement', { ...lines, angle: math`∠${names(...triangle)}`, theta: math`θ` }),
  );
  solveTriangle(construction, arm, corner, end, obtuse ? supplement(angle) : angle);
  const result = { cos: math`\cos θ = ${shortForm(angle.cos)}`, theta: thetaIs(angle) };
  construction.say(phrase(obtuse ? 'measure.takeSupplement' : 'measure.soAngle', result));
  const side = obtuse ? { name: '', at: corner.at.lerp(arm.at, Exact.ratio(-1, 3)) } : arm;
  construction.join('helper', side, corner);
  construction.markTheta(side.at, corner, end.at);
  return { ...outcome, relation, angle };
}
