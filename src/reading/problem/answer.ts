/** Answers the questions of a problem that has been read. The screen and `solve` both come here. */
import type { Real } from '../../exact/Real';
import { pointsIn } from '../../geometry/conditions/mentions';
import { solveConditions, type Solved } from '../../geometry/conditions/solve';
import type { Solution } from '../../geometry/conditions/Solution';
import type { Condition, Term } from '../../geometry/conditions/types';
import { isFixed } from '../../geometry/model/freedom';
import { pointOf } from '../../geometry/model/points';
import type { Model } from '../../geometry/model/types';
import { sectionThrough } from '../../geometry/sections/section';
import { failure, ok, phrase, type Result } from '../../notation/phrase';
import { certainFor } from './suppositions';
import type { Answer, OutOfReach, Part, Question, Reading, Refusal } from './types';

const outOfReach = (why: OutOfReach) => failure('outOfReach', phrase(`reading.outOfReach.${why}`));
const unread = () => failure('unread', phrase('reading.unread'));
const undetermined = () => failure('undetermined', phrase('reading.undetermined'));

const distinct = (values: Real[]) =>
  values.filter((value, index) => values.findIndex((other) => other.equals(value)) === index);

export const conditionsOf = (part: Part): Condition[] => part.conditions.map(({ condition }) => condition);

export const valuesIn = (answer: Answer): Real[] =>
  answer.ok && answer.value.kind === 'value' ? answer.value.values : [];

/** The figure of a part, from the clauses that were understood. */
export const solvePart = (part: Part): Solved => solveConditions(conditionsOf(part));

/** The solver passes over a figure at the very end of a range if another fits. These ask for the ends that the text allows. */
const endCases = ({ conditions, includesEnds }: Part): Condition[] =>
  conditions.flatMap(({ condition: each }): Condition[] => {
    if (each.kind === 'atMost') return each.of.slice(1).map((bound, i) => ({ kind: 'equal', of: [each.of[i], bound] }));
    if (each.kind !== 'on' || each.place !== 'segment' || !includesEnds) return [];
    return ['0', '1'].map((share) => ({
      kind: 'division',
      point: each.point,
      from: each.of[0],
      to: each.of[1],
      share,
    }));
  });

const valuesAtEnds = (part: Part, term: Term): Real[] =>
  endCases(part).flatMap((condition) => {
    const figure = solveConditions([...conditionsOf(part), condition]);
    const values = figure.ok && figure.value.valuesOf(term);
    return values && values.ok ? values.value : [];
  });

function sectionAnswer(solution: Solution, { measure, picks, unit }: Extract<Question, { kind: 'section' }>): Answer {
  if (solution.mayHaveOthers) return undetermined();
  const sizeIn = (model: Model) => {
    const section = sectionThrough(
      model.body,
      picks.map((id) => pointOf(model, id).at),
    );
    return section.ok ? section.value[measure] : undefined;
  };
  const values: Real[] = [];
  for (const { model } of solution.alternatives()) {
    const size = sizeIn(model);
    if (!size || model.freedom?.isBodyGuessed || !isFixed(model, (other) => sizeIn(other)?.toNumber() ?? null))
      return undetermined();
    values.push(size);
  }
  return ok({ kind: 'value', values: distinct(values), unit });
}

function answerUnderAll(part: Part, question: Question, solved?: Solved): Answer {
  if (question.kind === 'outOfReach') return outOfReach(question.why);
  if (part.outOfReach) return outOfReach(part.outOfReach);
  if (question.kind === 'unread' || part.unread.length > 0) return unread();
  const figure = solved ?? solvePart(part);
  if (!figure.ok) {
    if (figure.error !== 'contradictory') return failure('undetermined', figure.reason);
    // A search that finds nothing proves nothing, so this is no verdict.
    const seeks = part.questions.some(({ kind }) => kind === 'exists');
    return failure('contradictory', seeks ? phrase('reading.noneFound') : figure.reason);
  }
  const solution = figure.value;
  if (question.kind === 'exists') return ok({ kind: 'verdict', holds: true, says: phrase('reading.exists') });
  if (question.kind === 'claim') {
    const verdicts = question.claims.map((claim) => solution.holds(claim));
    if (verdicts.includes('never')) return ok({ kind: 'verdict', holds: false, says: phrase('reading.fails') });
    return verdicts.includes('sometimes')
      ? undetermined()
      : ok({ kind: 'verdict', holds: true, says: phrase('reading.holds') });
  }
  if (question.kind === 'section') return sectionAnswer(solution, question);
  const known = new Set(conditionsOf(part).flatMap(pointsIn));
  if (!pointsIn(question.term).every((id) => known.has(id)))
    return failure('undetermined', phrase('reading.unknownPoint'));
  const values = solution.valuesOf(question.term);
  return values.ok
    ? ok({
        kind: 'value',
        values: distinct([...values.value, ...valuesAtEnds(part, question.term)]),
        unit: question.unit,
      })
    : failure('undetermined', values.reason);
}

/**
 * `solved` is the part's figure, where the caller has it already. What is supposed for another question may or may not be meant
 * for this one, so the answer has to be the same without it.
 */
export function answerQuestion(part: Part, question: Question, solved?: Solved): Answer {
  const answer = answerUnderAll(part, question, solved);
  const conditions = certainFor(part, question);
  if (!answer.ok || conditions.length === part.conditions.length) return answer;
  const without = answerUnderAll({ ...part, conditions }, question);
  // More conditions can only take values away, and cannot turn a verdict.
  return without.ok && valuesIn(without).length === valuesIn(answer).length
    ? answer
    : failure('undetermined', phrase('reading.supposition'));
}

/** The values that the last question can have, under any choice of conditions that fixes it. */
export function lastValues({ parts }: Reading): Result<Real[], Refusal> {
  const last = parts[parts.length - 1];
  const asked = last.questions.at(-1);
  if (!asked) return last.outOfReach ? outOfReach(last.outOfReach) : unread();
  const answers = parts.flatMap((part) => {
    const question = part.questions.at(-1);
    return question?.span.start === asked.span.start ? answerQuestion(part, question) : [];
  });
  const refusal = answers.find((answer) => !answer.ok && answer.error === 'unread') ?? answers[0];
  const values = answers.flatMap(valuesIn);
  if (!refusal.ok && (refusal.error === 'unread' || values.length === 0)) return refusal;
  // A verdict, a position or a size in an unknown unit is no bare number, and of two things asked in one breath neither is the last.
  const isAlone =
    last.questions.filter(({ kind, span }) => kind !== 'exists' && span.start === asked.span.start).length === 1;
  if (values.length === 0 || (asked.kind === 'value' && (asked.position || asked.anyUnit)) || !isAlone)
    return undetermined();
  return ok(distinct(values).sort((a, b) => a.compare(b)));
}
