/** Equations and inequalities between what phrases refer to. */
import { equal } from '../../../geometry/conditions/terms';
import type { Context } from './Context';
import { mayBeUnfolded } from './folds';
import { need, only, samples, spread, type Thing, unreadable, type Value } from './things';
import { asAngle, asValue, operand } from './values';

const inOneUnit = (values: Value[]): Value[] => (values.some(({ angle }) => angle) ? values.map(asAngle) : values);
const termsOf = (values: readonly Value[]) => values.map(({ term }) => term);

function equateVectors(context: Context, things: Thing[]): void {
  const first = things.find((thing) => thing.kind === 'vector') ?? unreadable();
  for (const thing of things) {
    if (thing === first) continue;
    if (thing.kind === 'value' && thing.fresh) context.define(thing.fresh, first);
    else {
      const isZero = thing.kind === 'value' && thing.constant?.isZero();
      context.add({
        kind: 'equalVectors',
        of: [first.sum, thing.kind === 'vector' ? thing.sum : isZero ? [] : unreadable()],
      });
    }
  }
}

/** Says that all these are equal. A letter that is new only comes to stand for the others. */
export function equate(context: Context, sides: Thing[]): void {
  const things = samples(sides);
  if (things.some(({ kind }) => kind === 'vector')) return equateVectors(context, things);
  const [left, right] = things;
  if (things.length === 2 && left.kind === 'ofSection')
    return context.define(asValue(context, right).fresh ?? unreadable(), left);
  if (things.length === 2 && left.kind === 'ratio' && right.kind === 'ratio') {
    need(left.parts.length === right.parts.length);
    return context.add({ kind: 'ratio', of: termsOf(left.parts), to: termsOf(right.parts) });
  }
  const values = inOneUnit(things.map((thing) => asValue(context, thing)));
  need(!values.some(({ term }) => mayBeUnfolded(context, term)));
  const inverse = values.find(({ inverseOf }) => inverseOf);
  if (inverse?.inverseOf) {
    const { term, angle } = only(values.filter((other) => other !== inverse));
    need(angle);
    context.add(equal({ kind: inverse.inverseOf, of: term }, inverse.term));
    if (inverse.inverseOf === 'sin') context.add({ kind: 'atMost', of: [term, '90'] });
    return;
  }
  const powers = values.filter(({ constant, working }) => !constant && working).map(({ power }) => power);
  need(!(powers.includes(1) && powers.some((power) => power > 1)));
  const lacksUnit = values.some(({ power }) => power > 0) && values.some(({ constant, power }) => constant && !power);
  need(!lacksUnit || !context.survey.mixesUnits);
  const known = values.filter(({ fresh }) => !fresh);
  need(known.length > 0 && values.some(({ constant }) => !constant));
  for (const { fresh } of values) if (fresh) context.define(fresh, known[0]);
  if (known.length > 1) context.add(equal(...termsOf(known)));
}

/** Says that each is less than the next, or at most the next. */
export function order(context: Context, kind: 'less' | 'atMost', things: Thing[]): void {
  context.add({ kind, of: termsOf(inOneUnit(things.map((thing) => operand(context, thing)))) });
}

const SOLID_NAME = /[A-Z]-[A-Z]+|球[A-Z]/g;

/** All the subjects equal one object, or each equals its own. */
export function equateInTurn(context: Context, subjects: readonly Thing[], objects: Thing[]): void {
  const kinds = [...subjects, ...objects].map(({ kind }) => kind);
  need(!(kinds.includes('point') && kinds.includes('line')));
  if (objects.length === 1) return equate(context, [...subjects, ...objects]);
  // Which of 三条侧棱 is which matters only where the text has letters of its own.
  const isUnlettered = !/[A-Z]/.test(context.survey.text.replace(SOLID_NAME, ''));
  const each = subjects.length === 1 && isUnlettered && !context.said.ordered ? spread(subjects) : subjects;
  context.said.ordered ||= each.length > subjects.length;
  need(each.length === objects.length);
  each.forEach((subject, index) => equate(context, [subject, objects[index]]));
}
