import { decimalOf } from '../exact/decimal';
import type { Exact } from '../exact/Exact';
import { exactExpr } from './exactExpr';
import { group, itemsOf, number, root, row, symbol, type Expr } from './expr';
import { plainText } from './plainText';

/** A result as it is shown. */
export interface Quantity {
  value: number;
  /** Null where the value is no sum of terms q·√n·π^k. */
  exact: Exact | null;
  /** The exact value or another closed form, such as √(9+4π²). Null where only a decimal is known. */
  form: Expr | null;
  unit?: 'degree';
}

/** An exact form of more plain characters than this comes after its decimal. */
const READABLE_LENGTH = 40;
/** One of more than this would run across the lines of a figure. */
const BRIEF_LENGTH = 10;

export const exactly = (exact: Exact): Quantity => ({ value: exact.toNumber(), exact, form: exactExpr(exact) });

export const closedForm = (form: Expr, value: number): Quantity => ({ value, exact: null, form });

export const approximately = (value: number): Quantity => ({ value, exact: null, form: null });

export const inDegrees = (quantity: Quantity): Quantity => ({ ...quantity, unit: 'degree' });

/** The square root of an exact value: denested where possible, and else as it stands. */
export function rootOf(square: Exact): Quantity {
  const exact = square.trySqrt();
  return exact ? exactly(exact) : closedForm(root(exactExpr(square)), Math.sqrt(square.toNumber()));
}

function withUnit(expr: Expr, { unit }: Quantity): Expr {
  return unit ? row([expr.kind === 'number' ? expr : group(expr), symbol('°')]) : expr;
}

const decimalExpr = (text: string): Expr =>
  text[0] === '-' ? row([symbol('−'), number(text.slice(1))]) : number(text);

/** The shortest way to write a quantity: its closed form, or else its decimal. */
export const shortForm = (quantity: Quantity): Expr =>
  withUnit(quantity.form ?? decimalExpr(decimalOf(quantity.value).text), quantity);

export const isBrief = ({ form }: Quantity): boolean => form !== null && plainText(form).length <= BRIEF_LENGTH;

/** For a label whose exact value is also given beside the figure: that value if it is brief, and else ≈ its decimal. */
export const briefForm = (quantity: Quantity): Expr =>
  isBrief(quantity) ? shortForm(quantity) : resultOf({ ...quantity, form: null });

/** What follows a quantity's name: `= 2√3 ≈ 3.464`, `= 1/2 = 0.500`, `= 8` or `≈ 5.196`. */
export function resultOf(quantity: Quantity): Expr {
  const { value, exact, form } = quantity;
  const exactPart = form ? [symbol('='), withUnit(form, quantity)] : [];
  if (exact?.isInteger()) return row(exactPart);
  const { text, rounded } = decimalOf(exact ?? value);
  const decimalPart = [symbol(rounded ? '≈' : '='), ...itemsOf(withUnit(decimalExpr(text), quantity))];
  const long = form !== null && plainText(form).length > READABLE_LENGTH;
  // After a rounded decimal, = would claim that the decimal is exact, so a comma starts a second statement.
  return row(long ? [...decimalPart, symbol(','), ...exactPart] : [...exactPart, ...decimalPart]);
}
