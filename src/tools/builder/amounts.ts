/** Giving a value to a length, an angle, a ratio, an area or a volume. */
import { Real } from '../../exact/Real';
import { termOf } from '../../geometry/conditions/terms';
import type { Condition, Term } from '../../geometry/conditions/types';
import { number } from '../../notation/expr';
import { failure, ok, phrase, type Result } from '../../notation/phrase';
import { degreesExpr } from '../../notation/realExpr';
import { readPositive, readSize } from '../../reading/readSize';
import type { Asked } from './draft';
import type { Amount } from './verbs';

/** How an angle is given. The keypad has no minus, so a negative cosine is a way of its own. */
export const ANGLE_FORMS = ['degrees', 'sin', 'cos', 'tan', 'negativeCos'] as const;
export type AngleForm = (typeof ANGLE_FORMS)[number];

/** The values that problems give most often, which take one tap. */
const USUAL: Record<Amount, string[]> = {
  length: ['1', '2', '3', '4', '√2', '√3'],
  content: [],
  angle: ['30', '45', '60', '90', '120'],
  acuteAngle: ['30', '45', '60'],
  ratio: ['1:2', '2:1', '1:3', '3:1'],
};

export const isAngle = ({ amount }: Asked): boolean => amount === 'angle' || amount === 'acuteAngle';

/** A ratio takes a number for each of its lengths. */
export const numbersNeeded = ({ amount, terms }: Asked): number => (amount === 'ratio' ? terms.length : 1);

export const usualValues = (asked: Asked): string[][] =>
  USUAL[asked.amount].map((text) => text.split(':')).filter(({ length }) => length === numbersNeeded(asked));

function readAmount(asked: Asked, text: string, form: AngleForm): Result<Real> {
  const reading = asked.amount === 'length' ? readSize(text) : readPositive(text);
  if (!reading.ok || !isAngle(asked) || form === 'tan') return reading;
  const { value } = reading;
  const most = form !== 'degrees' ? 1 : asked.amount === 'angle' ? 180 : 90;
  const reached = most === 90 || form === 'sin';
  if (value.compare(Real.of(most)) < (reached ? 1 : 0)) return ok(form === 'negativeCos' ? value.mul(-1) : value);
  const limit = form === 'degrees' ? degreesExpr(number(most)) : number(most);
  return failure('range', phrase(reached ? 'builder.atMost' : 'builder.lessThan', { limit }));
}

/** The condition that quantities have the typed value, or stand in the typed ratio. */
export function valued(asked: Asked, texts: readonly string[], form: AngleForm = 'degrees'): Result<Condition> {
  const values: Term[] = [];
  for (const text of texts) {
    const reading = readAmount(asked, text, form);
    if (!reading.ok) return reading;
    // Only exact numbers are read, and each of those is a term.
    values.push(termOf(reading.value)!);
  }
  const { amount, terms } = asked;
  if (amount === 'ratio') return ok({ kind: 'ratio', of: terms, to: values });
  const sides =
    form === 'degrees' ? terms : terms.map((of): Term => ({ kind: form === 'negativeCos' ? 'cos' : form, of }));
  return ok({ kind: 'equal', of: [...sides, ...values] });
}
