import type { Real } from '../exact/Real';
import { EQUALS, type Expr, itemsOf, partsOf, row, separated, signOf, symbol } from './expr';
import { rolesOf } from './layoutSpacing';
import { plainText } from './plainText';
import { decimalExpr, degreesExpr, formExpr } from './realExpr';

/** A result: a number, and its unit if it is an angle. */
export interface Quantity {
  value: Real;
  unit?: 'degree';
}

/** An exact form of more plain characters than this comes after its decimal. */
const READABLE_LENGTH = 40;
/** One of more than this would run across the lines of a figure. */
const BRIEF_LENGTH = 10;

const ABOUT = symbol('≈');

export const inDegrees = (value: Real): Quantity => ({ value, unit: 'degree' });

const quantityOf = (given: Quantity | Real): Quantity => ('value' in given ? given : { value: given });
const withUnit = (expr: Expr, { unit }: Quantity): Expr => (unit ? degreesExpr(expr) : expr);

/** No textbook prints (72√5)°, so an angle has a form only if it is rational. */
function writtenForm(quantity: Quantity): Expr | null {
  const form = quantity.unit && !quantity.value.isRational() ? null : formExpr(quantity.value);
  return form && withUnit(form, quantity);
}

const writtenDecimal = (quantity: Quantity): Expr => withUnit(decimalExpr(quantity.value), quantity);
const isWithin = (length: number, form: Expr | null): form is Expr => form !== null && plainText(form).length <= length;

const isRounded = (expr: Expr): boolean => (expr.kind === 'number' ? !!expr.rounded : partsOf(expr).some(isRounded));
/** Writes ≈ for each = that has a rounded decimal on either side. A side ends at the next relation or comma. */
export function markRounding(expr: Expr): Expr {
  if (expr.kind !== 'row' || !isRounded(expr)) return expr;
  const { items } = expr;
  const endsSide = rolesOf(items).map((role) => role === 'relation' || role === 'pause');
  const isRoundedFrom = (i: number, step: 1 | -1): boolean =>
    i in items && !endsSide[i] && (isRounded(items[i]) || isRoundedFrom(i + step, step));
  const isInexact = (i: number) => isRoundedFrom(i - 1, -1) || isRoundedFrom(i + 1, 1);
  return row(items.map((item, i) => (signOf(item) === '=' && isInexact(i) ? ABOUT : item)));
}

/** The shortest way to write a quantity in a step: its form if that can be read, and else its rounded decimal. */
export function shortForm(given: Quantity | Real): Expr {
  const form = writtenForm(quantityOf(given));
  return isWithin(READABLE_LENGTH, form) ? form : writtenDecimal(quantityOf(given));
}

export const isBrief = (given: Quantity | Real): boolean => isWithin(BRIEF_LENGTH, writtenForm(quantityOf(given)));

/** For a label whose exact value is also given beside the figure: that value if it is brief, and else ≈ its decimal. */
export const briefForm = (given: Quantity | Real): Expr =>
  isBrief(given) ? shortForm(given) : row([ABOUT, writtenDecimal(quantityOf(given))]);

/** What follows a quantity's name: `= 2√3 ≈ 3.464`, `= 1/2 = 0.5`, `= 8` or `≈ 5.196`. */
export function resultOf(given: Quantity | Real): Expr {
  const quantity = quantityOf(given);
  const form = writtenForm(quantity);
  const exactPart = form ? [EQUALS, form] : [];
  const isPlainNumber =
    form && quantity.value.isRational() && !itemsOf(form).some(({ kind }) => kind === 'fraction' || kind === 'group');
  if (isPlainNumber) return row(exactPart);
  const decimalPart = markRounding(row([EQUALS, writtenDecimal(quantity)]));
  // After a rounded decimal, = would claim that the decimal is exact, so a comma starts a second statement.
  const long = form !== null && !isWithin(READABLE_LENGTH, form);
  return row(long ? [decimalPart, symbol(','), ...exactPart] : [...exactPart, decimalPart]);
}

/** Joins expressions with =, leaving out any that reads the same as the one before it. */
export function equalities(...sides: Expr[]): Expr {
  const distinct = sides.filter((side, i) => i === 0 || plainText(side) !== plainText(sides[i - 1]));
  return markRounding(separated(distinct, '='));
}

/** A symbol and its value where there is little room: h = 2√2, or h ≈ 3.162. */
export const briefStatement = (name: Expr, given: Quantity | Real): Expr =>
  equalities(name, isBrief(given) ? shortForm(given) : writtenDecimal(quantityOf(given)));
