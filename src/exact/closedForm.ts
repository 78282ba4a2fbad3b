/** The algebra of values that are not exact, but can still be written: √(2+√2), ∛2, 1/(1+π), 3·cos 20°. */
import { Exact } from './Exact';
import type { Real } from './Real';
import { exactSqrt } from './roots';

/** A function of a number that does not simplify. The trigonometric ones take degrees. */
export interface Factor {
  readonly kind: 'sqrt' | 'cbrt' | 'reciprocal' | 'cos' | 'sin' | 'tan';
  readonly of: Real;
  readonly value: number;
}

/** One term of a closed form. It has at most one square root, one cube root and one reciprocal. */
export interface Part {
  readonly coefficient: Exact;
  readonly factors: readonly Factor[];
}

type Form = readonly Part[];

/** A form with more terms than this, those under its roots and bars included, tells a reader nothing. */
const LONGEST = 48;

/** Null for a value that is known only as a decimal. */
export const formOf = ({ exact, form }: Real): Form | null =>
  exact ? (exact.isZero() ? [] : [{ coefficient: exact, factors: [] }]) : form;

const lengthOf = (form: Form): number =>
  form.reduce(
    (total, { coefficient, factors }) =>
      factors.reduce((sum, { of }) => sum + lengthOf(formOf(of) ?? []), total + coefficient.terms.length),
    0,
  );

/** A form's value, the size of its parts before they cancel, and whether it is short enough to keep. */
export function formValue(form: Form): { value: number; size: number; brief: boolean } {
  const values = form.map(({ coefficient, factors }) =>
    factors.reduce((product, { value }) => product * value, coefficient.toNumber()),
  );
  return {
    value: values.reduce((sum, value) => sum + value, 0),
    size: values.reduce((sum, value) => sum + Math.abs(value), 0),
    brief: lengthOf(form) <= LONGEST,
  };
}

/** The exact number by which `other` is a multiple of `factor`: √(4+2√2) is √2 times √(2+√2). */
function multipleOf(factor: Factor, other: Factor): Exact | null {
  if (factor.kind !== other.kind) return null;
  if (factor.of.equals(other.of)) return Exact.ONE;
  const ratio = factor.kind === 'sqrt' && factor.of.exact && other.of.exact?.tryDiv(factor.of.exact);
  return ratio ? exactSqrt(ratio) : null;
}

/** The coefficient that `added` has when it is written over the factors of `part`. Null if they are unlike. */
function coefficientOver(part: Part, added: Part): Exact | null {
  if (part.factors.length !== added.factors.length) return null;
  return part.factors.reduce((coefficient: Exact | null, factor, i) => {
    const multiple = coefficient && multipleOf(factor, added.factors[i]);
    return multiple && coefficient.mul(multiple);
  }, added.coefficient);
}

/** The part without its reciprocal, where its coefficient is a multiple of what stands below the bar. */
function cancelled(part: Part): Part {
  const bar = part.factors.find(({ kind }) => kind === 'reciprocal');
  const coefficient = bar?.of.exact && part.coefficient.tryDiv(bar.of.exact);
  return coefficient ? { coefficient, factors: part.factors.filter((factor) => factor !== bar) } : part;
}

function withPart(form: Form, added: Part): Form {
  for (const part of form) {
    const more = coefficientOver(part, added);
    if (!more) continue;
    const sum = { coefficient: part.coefficient.add(more), factors: part.factors };
    const others = form.filter((other) => other !== part);
    return sum.coefficient.isZero() ? others : withPart(others, cancelled(sum));
  }
  return added.factors.length === 0 ? [added, ...form] : [...form, added];
}

const inOrder = (a: Factor, b: Factor) => (a.kind === b.kind ? a.value - b.value : a.kind < b.kind ? 1 : -1);

/** Whether two angles have the same squared cosine. */
const areAlike = (a: Real, b: Real): boolean => [a.sub(b), a.add(b)].some((turn) => turn.div(180).isInteger());

/** Writes sin² as 1 − cos² in a form that also holds that cosine, so that their sum comes out as 1. */
function withoutSquaredSines(form: Form): Form {
  for (const part of form) {
    const { coefficient, factors } = part;
    for (let i = 1; i < factors.length; i++) {
      const { kind, of } = factors[i];
      if (kind !== 'sin' || !multipleOf(factors[i - 1], factors[i])) continue;
      const cos = form.flatMap((each) => each.factors).find((each) => each.kind === 'cos' && areAlike(each.of, of));
      if (!cos) continue;
      const rest = [...factors.slice(0, i - 1), ...factors.slice(i + 1)];
      const others = form.filter((other) => other !== part);
      return sumOfForms(others, [
        { coefficient, factors: rest },
        { coefficient: coefficient.neg(), factors: [...rest, cos, cos].sort(inOrder) },
      ]);
    }
  }
  return form;
}

export const sumOfForms = (first: Form, second: Form): Form => withoutSquaredSines(second.reduce(withPart, first));

/** The product of two roots of one index, or of two reciprocals. */
function joined(first: Factor, second: Factor): Form | null {
  if (first.kind === 'sqrt' && first.of.equals(second.of)) return formOf(first.of);
  const product = first.of.mul(second.of);
  return first.kind === 'reciprocal' ? reciprocalOfForm(product) : formOf(product[first.kind as 'sqrt' | 'cbrt']());
}

const JOINING: readonly Factor['kind'][] = ['sqrt', 'cbrt', 'reciprocal'];

function productOfParts(first: Part, second: Part): Form | null {
  const coefficient = first.coefficient.mul(second.coefficient);
  const factors = [...first.factors, ...second.factors].sort(inOrder);
  const twin = factors.findIndex(({ kind }, i) => JOINING.includes(kind) && factors[i + 1]?.kind === kind);
  if (twin < 0) return [cancelled({ coefficient, factors })];
  const [a, b] = factors.splice(twin, 2);
  const product = joined(a, b);
  return product && multiplyForms([{ coefficient, factors }], product);
}

/** Null where the product is too long to write. */
export function multiplyForms(first: Form, second: Form): Form | null {
  if (first.length * second.length > LONGEST) return null;
  let sum: Form = [];
  for (const a of first) {
    for (const b of second) {
      const product = productOfParts(a, b);
      if (!product) return null;
      sum = sumOfForms(sum, product);
    }
  }
  return sum;
}

const hasOnlySimpleRoots = (form: Form): boolean =>
  form.every(({ factors }) => factors.every(({ kind, of }) => kind === 'sqrt' && of.exact));

/** The reciprocal of a form as top / bottom, with a root or a bar fewer in the bottom. Null if there is no such way. */
function rationalised(form: Form): { top: Form | null; bottom: Form | null } | null {
  if (form.length === 2 && hasOnlySimpleRoots(form)) {
    const conjugate = [form[0], { ...form[1], coefficient: form[1].coefficient.neg() }];
    return { top: conjugate, bottom: multiplyForms(form, conjugate) };
  }
  const [{ coefficient, factors }] = form;
  const factor = form.length === 1 && factors.find(({ kind }) => JOINING.includes(kind));
  const body = factor && formOf(factor.of);
  if (!factor || !body) return null;
  const rest = [{ coefficient, factors: factors.filter((each) => each !== factor) }];
  if (factor.kind === 'reciprocal') return { top: body, bottom: rest };
  const root = [{ coefficient: Exact.ONE, factors: [factor] }];
  return { top: factor.kind === 'sqrt' ? root : multiplyForms(root, root), bottom: multiplyForms(rest, body) };
}

/** The reciprocal of a nonzero value, with no root below the bar if that can be helped. Null for a bare decimal. */
export function reciprocalOfForm(divisor: Real): Form | null {
  const form = formOf(divisor);
  if (!form?.length) return null;
  const exact = divisor.exact && Exact.ONE.tryDiv(divisor.exact);
  if (exact) return [{ coefficient: exact, factors: [] }];
  const simpler = rationalised(form);
  if (simpler) {
    const rest = simpler.bottom && reciprocalOfForm(divisor.withForm(simpler.bottom));
    return rest && simpler.top && multiplyForms(simpler.top, rest);
  }
  const [{ coefficient }] = form;
  const scale =
    Exact.ONE.tryDiv(divisor.exact?.content() ?? (form.length === 1 ? coefficient : Exact.ONE)) ?? Exact.ONE;
  const of = divisor.withForm(form.map((part) => ({ ...part, coefficient: part.coefficient.mul(scale) })));
  return [{ coefficient: scale, factors: [{ kind: 'reciprocal', of, value: 1 / of.toNumber() }] }];
}
