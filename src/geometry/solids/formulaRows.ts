import type { TextKey } from '../../locales/keys';
import { type Expr, points, row, symbol } from '../../notation/expr';
import { readMath } from '../../notation/math';
import { markRounding, type Quantity, resultOf, shortForm } from '../../notation/quantity';
import { substitute } from '../../notation/substitute';
import { meaningOf, rightSideOf, valuesOf } from './formulas';
import type { Solid } from './registry';
import type { Formula } from './types';

/** A formula as the card shows it. Each line that follows the symbol starts with its = or ≈. */
export interface FormulaRow {
  key: string;
  name: TextKey;
  quantity: Quantity;
  symbol: Expr;
  /** The general formula: `= πrl`. */
  formula: Expr;
  /** `= 2√3 ≈ 3.464`. */
  result: Expr;
  /** The formula with values in place of letters. The letters of covered rows stay, so as not to give them away. */
  substituted(isCovered?: (key: string) => boolean): Expr;
}

const written = new WeakMap<Formula, { symbol: Expr | null; formula: Expr }>();

/** The same objects every time, so that a general formula is typeset only once. */
function sidesOf(formula: Formula) {
  let sides = written.get(formula);
  if (!sides) {
    const own = formula.symbol ? readMath(formula.symbol) : null;
    written.set(formula, (sides = { symbol: own, formula: row([symbol('='), rightSideOf(formula).expr]) }));
  }
  return sides;
}

/** Everything that the formula card says about a solid. Without its points, they have their usual letters. */
export function formulaRows(solid: Pick<Solid, 'kind' | 'sizes'> & Partial<Solid>): FormulaRow[] {
  const { kind, sizes } = solid;
  const values = valuesOf(kind, sizes);
  return kind.formulas.map((each) => {
    const { key, name, unit, length } = each;
    const sides = sidesOf(each);
    const quantity = { value: values[key], unit };
    return {
      key,
      name,
      quantity,
      symbol: sides.symbol ?? points(...length!.between.map((id) => solid.points?.get(id)?.name ?? id)),
      formula: sides.formula,
      result: resultOf(quantity),
      substituted: (isCovered) =>
        markRounding(
          substitute(sides.formula, (letter) => {
            const meaning = meaningOf(kind, letter)!.key;
            return meaning in sizes || !isCovered?.(meaning) ? shortForm(values[meaning]) : undefined;
          }),
        ),
    };
  });
}
