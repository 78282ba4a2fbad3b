import type { Exact } from '../exact/Exact';
import { abs } from '../exact/integers';
import type { Term } from '../exact/terms';
import { fraction, number, power, root, row, symbol, type Expr } from './expr';

const PI = symbol('π');
const PLUS = symbol('+');
const MINUS = symbol('−');

function magnitude({ n, d, root: radicand, pi }: Term): Expr {
  const factors: Expr[] = [];
  if (abs(n) !== 1n || (radicand === 1n && pi === 0)) factors.push(number(abs(n)));
  if (radicand !== 1n) factors.push(root(number(radicand)));
  if (pi > 0) factors.push(pi === 1 ? PI : power(PI, number(pi)));
  return d === 1n ? row(factors) : fraction(row(factors), number(d));
}

function signedSum(terms: readonly Term[]): Expr {
  const lead = terms.find(({ n }) => n > 0n) ?? terms[0];
  const items = lead.n < 0n ? [MINUS, magnitude(lead)] : [magnitude(lead)];
  for (const each of terms) if (each !== lead) items.push(each.n < 0n ? MINUS : PLUS, magnitude(each));
  return row(items);
}

/** Two short fractions share a bar when one denominator divides the other, as in (2√13−4)/3. */
function sharedDenominator(terms: readonly Term[]): bigint | null {
  if (terms.length !== 2 || terms.every(({ n }) => n < 0n)) return null;
  const [small, large] = terms[0].d < terms[1].d ? [terms[0].d, terms[1].d] : [terms[1].d, terms[0].d];
  return small > 1n && large < 10_000n && large % small === 0n ? large : null;
}

/** An exact value in textbook form. It starts with a minus only if no term is positive. */
export function exactExpr(value: Exact): Expr {
  if (value.isZero()) return number(0);
  const shared = sharedDenominator(value.terms);
  return shared === null ? signedSum(value.terms) : fraction(signedSum(value.mul(shared).terms), number(shared));
}
