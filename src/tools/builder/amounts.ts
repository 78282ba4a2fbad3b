/** Giving a value to a length, an angle, a ratio, an area or a volume. */
import { Real } from '../../exact/Real';
import { flatsIn } from '../../geometry/conditions/mentions';
import { termOf } from '../../geometry/conditions/terms';
import type { Condition, Term } from '../../geometry/conditions/types';
import { failure, ok, phrase, type Result } from '../../notation/phrase';
import { realExpr } from '../../notation/realExpr';
import { readNumber, readPositive, readSize } from '../../reading/readSize';
import type { Asked } from './draft';
import type { Amount } from './verbs';

/** How an angle is given. */
export const ANGLE_FORMS = ['degrees', 'sin', 'cos', 'tan'] as const;
export type AngleForm = (typeof ANGLE_FORMS)[number];

const RATIOS = ['1:2', '2:1', '1:3', '3:1'];

/** The values that problems give most often, which take one tap. */
const USUAL: Record<Amount, string[]> = {
  length: ['1', '2', '3', '4', '√2', '√3', '2√2', '2√3', '√5', '√6', '5', '6', '8'],
  content: [],
  angle: ['30', '45', '60', '90', '120'],
  acuteAngle: ['30', '45', '60'],
  ratio: [...RATIOS, '1:√2', '√2:1', '1:√3', '√3:1'],
  division: [...RATIOS, '2:3', '3:2'],
};

export const isAngle = ({ amount }: Asked): boolean => amount === 'angle' || amount === 'acuteAngle';

/** A ratio takes a number for each of its lengths. */
export const numbersNeeded = ({ amount, terms }: Asked): number =>
  amount === 'ratio' || amount === 'division' ? terms.length : 1;

export const usualValues = (asked: Asked): string[][] =>
  USUAL[asked.amount].map((text) => text.split(':')).filter(({ length }) => length === numbersNeeded(asked));

/** The values that an angle can be given by, in each form. The figure decides whether a limit itself will do. */
const LIMITS: Partial<Record<Amount, Partial<Record<AngleForm, [least: number, most: number]>>>> = {
  angle: { degrees: [0, 180], sin: [0, 1], cos: [-1, 1] },
  acuteAngle: { degrees: [0, 90], sin: [0, 1], cos: [0, 1] },
};

function readAmount(asked: Asked, text: string, form: AngleForm): Result<Real> {
  const { amount } = asked;
  const limits = LIMITS[amount]?.[form];
  const reading = (amount === 'length' ? readSize : limits || amount === 'angle' ? readNumber : readPositive)(text);
  if (!reading.ok || !limits) return reading;
  const [least, most] = limits.map((limit) => Real.of(limit));
  if (reading.value.compare(least) >= 0 && reading.value.compare(most) <= 0) return reading;
  return failure('range', phrase('builder.between', { least: realExpr(least), most: realExpr(most) }));
}

export const inForm = (term: Term, form: AngleForm): Term => (form === 'degrees' ? term : { kind: form, of: term });

/** Only exact numbers are read, and each of those is a term. */
const exactTerm = (value: Real): Term => termOf(value)!;

/** The condition that quantities have the typed value, or stand in the typed ratio. */
export function valued(asked: Asked, texts: readonly string[], form: AngleForm = 'degrees'): Result<Condition> {
  const numbers: Real[] = [];
  for (const text of texts) {
    const reading = readAmount(asked, text, form);
    if (!reading.ok) return reading;
    numbers.push(reading.value);
  }
  const { amount, terms } = asked;
  if (amount === 'division') {
    const [[from, point], [, to]] = terms.flatMap(flatsIn);
    return ok({ kind: 'division', point, from, to, share: exactTerm(numbers[0].div(Real.sum(numbers))) });
  }
  const values = numbers.map(exactTerm);
  if (amount === 'ratio') return ok({ kind: 'ratio', of: terms, to: values });
  return ok({ kind: 'equal', of: [...terms.map((term) => inForm(term, form)), ...values] });
}
