import type { Real } from '../../exact/Real';
import { termPhrase } from '../../geometry/conditions/termWording';
import type { Names } from '../../geometry/model/types';
import { type Expr, group, itemsOf, row } from '../../notation/expr';
import { type Phrase, phrase } from '../../notation/phrase';
import { plainText } from '../../notation/plainText';
import { inDegrees, resultOf } from '../../notation/quantity';
import { conditionsOf } from '../../reading/problem/answer';
import type { Answer, Part, Question } from '../../reading/problem/types';
import { bodyOf } from '../../state/figureName';

/** What a value is of, where the question's words do not say: they ask for two things, or where a point is. */
export function askedPhrase(part: Part, question: Question, names: Names): Phrase | null {
  if (question.kind !== 'value') return null;
  const isShared = part.questions.some((other) => other !== question && other.span.start === question.span.start);
  return isShared || question.position ? termPhrase(question.term, names, bodyOf(conditionsOf(part))) : null;
}

/** `2√3 ≈ 3.464 (cm)`, `60°` or `≈ 5.196`. */
function valuePhrase(value: Real, unit?: Expr): Phrase {
  const isAngle = unit !== undefined && plainText(unit) === '°';
  const [sign, ...rest] = itemsOf(resultOf(isAngle ? inDegrees(value) : value));
  const items = plainText(sign).includes('=') ? rest : [sign, ...rest];
  return phrase('paste.value', { value: row(unit && !isAngle ? [...items, group(unit)] : items) });
}

export function answerPhrase(answer: Answer): Phrase {
  if (!answer.ok) return answer.reason;
  if (answer.value.kind === 'verdict') return answer.value.says;
  const { values, unit } = answer.value;
  const all = values.map((value) => valuePhrase(value, unit));
  return phrase('paste.answer', { values: all.reduce((first, second) => phrase('paste.either', { first, second })) });
}
