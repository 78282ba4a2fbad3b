import type { Factor, Part } from '../exact/closedForm';
import { decimalOf, terminatingDigits } from '../exact/decimal';
import { Exact } from '../exact/Exact';
import { abs, divides, type Integer } from '../exact/integers';
import type { Real } from '../exact/Real';
import type { Term } from '../exact/terms';
import { type Expr, fraction, group, isSum, number, power, root, row, symbol } from './expr';

const PI = symbol('π');
const PLUS = symbol('+');
const MINUS = symbol('−');
/** Two fractions share a bar only under a denominator below this. */
const LARGEST_SHARED_BAR = 10_000;

const piTo = (exponent: number): Expr => (exponent === 1 ? PI : power(PI, number(exponent)));

/** Two factors side by side, either of which may be missing. */
const beside = (first: Expr | null, second: Expr | null): Expr | null =>
  first && second ? row([first, second]) : (first ?? second);

/** A term without its sign, with further factors above and below its bar. */
function magnitude({ n, d, root: radicand, pi }: Term, above?: Expr[], below?: Expr[]): Expr {
  let top = radicand === 1 ? null : root(number(radicand));
  let bottom = d === 1 ? null : number(d);
  if (pi > 0) top = beside(top, piTo(pi));
  if (pi < 0) bottom = beside(bottom, piTo(-pi));
  if (above) top = above.reduce(beside, top);
  if (below) bottom = below.reduce(beside, bottom);
  if (abs(n) !== 1 || !top) top = beside(number(abs(n)), top)!;
  return bottom ? fraction(top, bottom) : top;
}

/** Starts with a minus only if no term is positive. */
function signedSum(terms: readonly { negative: boolean; size: Expr }[]): Expr {
  if (terms.length === 1 && !terms[0].negative) return terms[0].size;
  const lead = terms.find(({ negative }) => !negative) ?? terms[0];
  const items = lead.negative ? [MINUS, lead.size] : [lead.size];
  for (const each of terms) if (each !== lead) items.push(each.negative ? MINUS : PLUS, each.size);
  return row(items);
}

const signed = (each: Term) => ({ negative: each.n < 0, size: magnitude(each) });

/** Two short fractions share a bar when one denominator divides the other, as in (2√13−4)/3. */
function sharedDenominator(terms: readonly Term[]): Integer | null {
  if (terms.length !== 2 || terms.every(({ n }) => n < 0) || terms[0].pi < 0) return null;
  const [small, large] = terms[0].d < terms[1].d ? [terms[0].d, terms[1].d] : [terms[1].d, terms[0].d];
  return small > 1 && large < LARGEST_SHARED_BAR && divides(small, large) ? large : null;
}

/** An exact value term by term: 4π+4√5π. */
export function expandedExpr(value: Exact): Expr {
  if (value.isZero()) return number(0);
  if (value.terms.length === 1 && value.terms[0].n > 0) return magnitude(value.terms[0]);
  const shared = sharedDenominator(value.terms);
  if (shared === null) return signedSum(value.terms.map(signed));
  return fraction(signedSum(value.mul(shared).terms.map(signed)), number(shared));
}

/** A sum with its common power of π taken out: (4+4√5)π. */
function factoredExpr(value: Exact): Expr {
  const { terms } = value;
  const pi = terms.length > 1 ? terms[0].pi : 0;
  if (pi <= 0 || terms[terms.length - 1].pi !== pi) return expandedExpr(value);
  const sum = expandedExpr(value.mul(Exact.piTo(-pi)));
  return sum.kind === 'fraction' ? fraction(row([group(sum.top), piTo(pi)]), sum.bottom) : row([group(sum), piTo(pi)]);
}

/** A value without roots, in decimals that end: 2.4, 5.76π. Null for any other. */
function inDecimals({ terms }: Exact): Expr | null {
  const written = terms.flatMap((each) => {
    const digits = each.root === 1 && each.pi >= 0 && terminatingDigits(abs(each.n), each.d);
    if (!digits) return [];
    return each.d === 1
      ? signed(each)
      : { negative: each.n < 0, size: row([number(digits), ...(each.pi ? [piTo(each.pi)] : [])]) };
  });
  return written.length > 0 && written.length === terms.length ? signedSum(written) : null;
}

/** In brackets if it is a sum, so that it can be multiplied or taken away. */
export const asFactor = (expr: Expr): Expr => (isSum(expr) ? group(expr) : expr);

/** An angle's value with its degree sign. */
export const degreesExpr = (value: Expr): Expr => row([value.kind === 'number' ? value : group(value), symbol('°')]);

function factorExpr({ kind, of }: Factor): Expr {
  const body = realExpr(of);
  if (kind === 'sqrt' || kind === 'cbrt') return root(body, kind === 'cbrt');
  if (kind === 'reciprocal') return body;
  const angle = body.kind === 'fraction' && body.top.kind === 'number' ? { ...body, top: degreesExpr(body.top) } : null;
  return row([symbol(kind), angle ?? degreesExpr(body)]);
}

function partExprs({ coefficient, factors }: Part): { negative: boolean; size: Expr }[] {
  if (factors.length === 0) return coefficient.terms.map(signed);
  const negative = coefficient.terms.every(({ n }) => n < 0);
  // A sum in front is written as its content times a bracket.
  const scale = coefficient.terms.length === 1 ? coefficient : coefficient.content().mul(negative ? -1 : 1);
  const bracket = scale === coefficient ? [] : [group(expandedExpr(coefficient.tryDiv(scale)!))];
  const above = factors.filter(({ kind }) => kind !== 'reciprocal').map(factorExpr);
  const below = factors.filter(({ kind }) => kind === 'reciprocal').map(factorExpr);
  const [lead] = scale.terms;
  const alone = lead.d === 1 && lead.pi >= 0;
  return [{ negative, size: magnitude(lead, [...bracket, ...above], alone ? below : below.map(asFactor)) }];
}

/** A value's exact or closed form as the textbook writes it. Null where only its decimal is known. */
export function formExpr({ exact, form, fromDecimal }: Real): Expr | null {
  if (exact) return (fromDecimal && inDecimals(exact)) || factoredExpr(exact);
  return form && signedSum(form.flatMap(partExprs));
}

export function decimalExpr(value: Real): Expr {
  if (!value.isDefined()) return symbol('?');
  const { text, rounded } = decimalOf(value);
  const digits: Expr = { kind: 'number', text: text.replace('-', ''), rounded };
  return text[0] === '-' ? row([MINUS, digits]) : digits;
}

/** The shortest way to write a value: its form, or else its decimal, which is marked as rounded. */
export const realExpr = (value: Real): Expr => formExpr(value) ?? decimalExpr(value);
