import type { Exact } from '../../exact/Exact';
import { row, symbol, type Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { plainText } from '../../notation/plainText';
import { rootOf, shortForm } from '../../notation/quantity';

/** Joins expressions with =, leaving out any that reads the same as the one before it. */
export function equalities(...sides: Expr[]): Expr {
  const distinct = sides.filter((side, i) => i === 0 || plainText(side) !== plainText(sides[i - 1]));
  return row(distinct.flatMap((side, i) => (i === 0 ? [side] : [symbol('='), side])));
}

/** A root as it stands and then simplified: √18, 3√2. */
export const rootForms = (square: Exact): Expr[] => [math`\sqrt{${square}}`, shortForm(rootOf(square))];
