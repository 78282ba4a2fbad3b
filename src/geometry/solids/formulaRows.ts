import type { TextKey } from '../../locales/keys';
import { exactExpr } from '../../notation/exactExpr';
import { itemsOf, row, type Expr } from '../../notation/expr';
import { readMath } from '../../notation/math';
import { exactly, inDegrees, resultOf } from '../../notation/quantity';
import { substitute } from '../../notation/substitute';
import { formulasOf, type Solid } from './registry';

/** A measure as the formula card shows it. Each line that follows the symbol starts with its = or ≈. */
export interface FormulaRow {
  key: string;
  name: TextKey;
  symbol: Expr;
  /** The general formula: `= πrl`. */
  formula: Expr;
  /** `= 2√3 ≈ 3.464`. */
  result: Expr;
  /** The formula with values in place of letters. The letters of covered measures stay, so as not to give them away. */
  substituted(isCovered?: (key: string) => boolean): Expr;
}

const formulas = new Map<string, Pick<FormulaRow, 'symbol' | 'formula'>>();

/** The same objects every time, so that a general formula is typeset only once. */
function sidesOf(source: string) {
  let sides = formulas.get(source);
  if (!sides) {
    const [symbol, ...rest] = itemsOf(readMath(source));
    formulas.set(source, (sides = { symbol, formula: row(rest) }));
  }
  return sides;
}

/** Everything that the formula card says about a solid. */
export function formulaRows(solid: Pick<Solid, 'type' | 'sizes'>): FormulaRow[] {
  const measures = formulasOf(solid);
  return measures.map(({ key, name, formula: source, value, unit }) => {
    const { symbol, formula } = sidesOf(source);
    const quantity = exactly(value);
    return {
      key,
      name,
      symbol,
      formula,
      result: resultOf(unit ? inDegrees(quantity) : quantity),
      substituted: (isCovered) =>
        substitute(formula, (letter) => {
          if (letter in solid.sizes) return exactExpr(solid.sizes[letter]);
          const other = measures.find((measure) => measure.formula.startsWith(`${letter} =`));
          return other && !isCovered?.(other.key) ? exactExpr(other.value) : undefined;
        }),
    };
  });
}
