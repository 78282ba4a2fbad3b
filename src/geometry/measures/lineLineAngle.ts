import { Exact } from '../../exact/Exact';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import { cheapest } from '../cheapest';
import { acuteAngle, supplement } from './angle';
import { meetingPoint } from './feet';
import type { Outcome } from './outcome';
import { clutterIn, OUTSIDE, placeBetween } from './placement';
import type { Sketch } from './Sketch';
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
function midlines(sketch: Sketch, [first, [c, d]]: [Line, Line]): Corner {
  const [a, b] =
    direction(first)
      .dot(direction([c, d]))
      .sign() < 0
      ? [first[1], first[0]]
      : first;
  const middle = (line: Line, letter: string) => {
    const point = sketch.point(line[0].at.lerp(line[1].at, halves(1)), letter);
    sketch.join('helper', ...line);
    return { point, sentence: phrase('measure.takeMidpoint', { line: names(...line), point: names(point) }) };
  };
  const [corner, arm, end] = [middle([a, c], 'M'), middle([b, c], 'N'), middle([a, d], 'Q')];
  sketch.say(corner.sentence, arm.sentence, end.sentence);
  sketch.say(
    phrase('measure.midlines', {
      first: math`${names(corner.point, arm.point)} ∥ ${names(...first)}`,
      second: math`${names(corner.point, end.point)} ∥ ${names(c, d)}`,
    }),
  );
  sketch.join('helper', corner.point, arm.point);
  sketch.join('helper', corner.point, end.point);
  return [arm.point, corner.point, end.point];
}

/** Moves one line, whole or halved, to an end or the middle of the other: wherever that adds least to the figure. */
function translate(sketch: Sketch, lines: [Line, Line]): Corner {
  const clutter = clutterIn(sketch);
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
  const { kept, moved, from, by, arm, cost } = cheapest(options, (option) => option.cost);
  if (cost >= OUTSIDE) return midlines(sketch, lines);
  const corner = sketch.point(kept[0].at.lerp(kept[1].at, halves(from)), 'M');
  const end = sketch.point(corner.at.add(direction(moved).scale(halves(by))), 'N');
  const [copy, original] = [names(corner, end), names(...moved)];
  const values = {
    point: names(corner),
    copy,
    parallel: math`${copy} ∥ ${original}`,
    length: by % 2 ? math`${copy} = \frac{1}{2}${original}` : math`${copy} = ${original}`,
  };
  if (from === 1) sketch.say(phrase('measure.takeMidpoint', { line: names(...kept), point: names(corner) }));
  sketch.say(phrase(sketch.isNew(end) ? 'measure.translate' : 'measure.connect', values), placeBetween(sketch, end));
  sketch.join('helper', corner, end);
  return [arm, corner, end];
}

function atMeetingPoint(sketch: Sketch, first: Line, second: Line): Corner {
  const corner = meetingPoint(sketch, first, second);
  const ends = (line: Line) => line.filter((end) => end !== corner);
  const options = ends(first).flatMap((a) => ends(second).map((b): Corner => [a, corner, b]));
  return cheapest(options, (option) => Number(isObtuse(option)));
}

export function lineLineAngle(sketch: Sketch, [a, b, c, d]: readonly Point[]): Outcome {
  const first: Line = [a, b];
  const second: Line = [c, d];
  const lines = { first: names(a, b), second: names(c, d) };
  const relation = relationOf(first, second);
  const angle = acuteAngle(squaredCosine(direction(first), direction(second)));
  const outcome = { headline: phrase('measure.lineLineAngleOf', lines), note: phrase(`measure.${relation}`, lines) };
  sketch.join('accent', a, b);
  sketch.join('accent', c, d);
  if (relation === 'parallel' || relation === 'coincident') {
    sketch.say(outcome.note, phrase('measure.zeroByRule', { theta: thetaIs(angle) }));
    return { ...outcome, relation, angle };
  }
  const triangle = relation === 'skew' ? translate(sketch, [first, second]) : atMeetingPoint(sketch, first, second);
  const [arm, corner, end] = triangle;
  const obtuse = isObtuse(triangle);
  sketch.say(phrase('measure.angleOrSupplement', { ...lines, angle: math`∠${names(...triangle)}`, theta: math`θ` }));
  solveTriangle(sketch, arm, corner, end, obtuse ? supplement(angle) : angle);
  const result = { cos: math`\cos θ = ${shortForm(angle.cos)}`, theta: thetaIs(angle) };
  sketch.say(phrase(obtuse ? 'measure.takeSupplement' : 'measure.soAngle', result));
  const side = obtuse ? { name: '', at: corner.at.lerp(arm.at, Exact.ratio(-1, 3)) } : arm;
  sketch.join('helper', side, corner);
  sketch.markTheta(side.at, corner, end.at);
  return { ...outcome, relation, angle };
}
