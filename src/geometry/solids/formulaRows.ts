import type { TextKey } from '../../locales/keys';
import { EQUALS, type Expr, row, symbol } from '../../notation/expr';
import { readMath } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import { markRounding, type Quantity, resultOf } from '../../notation/quantity';
import {
  givensOf,
  inputsOf,
  isFormula,
  quantityOf,
  rightSideOf,
  symbolOf,
  unitOf,
  valuesOf,
  withValues,
} from './formulas';
import { derivationOf, sentencesOf, stepsTo } from './givens/derivation';
import type { Sized } from './types';

/** A line of the card. */
export interface FormulaRow {
  key: string;
  name: TextKey;
  quantity: Quantity;
  symbol: Expr;
  given: boolean;
  /** The right side of its formula. A size has none. */
  formula?: Expr;
  /** `= 2√3 ≈ 3.464`. */
  result: Expr;
}

/** How a row's value comes about. */
export interface Working {
  /** From the givens to the sizes that the formula needs, and a general rule that is said in words. */
  sentences: Phrase[];
  /** The general formula, the solid's own, and that with values in place of letters. Each starts with its = or ≈. */
  lines: Expr[];
}

const SIGNS = { equals: EQUALS, plus: symbol('+') };

/** The sizes that follow from the givens, then every formula of the solid. */
export function formulaRows(solid: Sized): FormulaRow[] {
  const { kind, sizes } = solid;
  const values = valuesOf(kind, sizes);
  const givens = givensOf(solid);
  // A frustum with equal bases unrolls to a rectangle, which has no angle.
  const formulas = kind.formulas.filter(({ key }) => !values[key].isZero());
  return [...kind.fields.filter(({ key }) => !givens.includes(key)), ...formulas].map((each) => {
    const { key, name } = each;
    const quantity = { value: values[key], unit: unitOf(each) };
    return {
      key,
      name,
      quantity,
      symbol: symbolOf(each, solid),
      given: givens.includes(key),
      formula: isFormula(each) ? rightSideOf(each).expr : undefined,
      result: resultOf(quantity),
    };
  });
}

/** Nothing in it gives a covered value away. A given's working is what follows from it. */
export function workingOf(solid: Sized, key: string, isCovered: (key: string) => boolean = () => false): Working {
  const { kind, sizes } = solid;
  const quantity = quantityOf(kind, key)!;
  const derivation = derivationOf(solid);
  const isGiven = givensOf(solid).includes(key);
  const isFound = derivation.some(({ finds }) => finds.includes(key));
  const formula = isFormula(quantity) && !isGiven && !isFound ? quantity : null;
  const following = isGiven ? derivation.flatMap(({ from, finds }) => (from.includes(key) ? finds : [])) : [key];
  const steps = stepsTo(formula ? inputsOf(kind, formula).flatMap(sources) : following, derivation);
  const sentences = sentencesOf(solid, steps, isCovered);
  if (!formula) return { sentences, lines: [] };

  /** A length that the derivation does not reach rests on the sizes in its own formula. */
  function sources(input: string): string[] {
    const behind = quantityOf(kind, input)!;
    return isFormula(behind) && !sizes[input] ? inputsOf(kind, behind) : [input];
  }

  const values = valuesOf(kind, sizes, [formula]);
  const { expr } = rightSideOf(formula);
  const filled = withValues(kind, expr, (each) => (isCovered(each) ? undefined : values[each]));
  const sides = [...(formula.general ? [readMath(formula.general)] : []), ...new Set([expr, filled])];
  return {
    sentences: formula.inWords ? [...sentences, phrase(formula.inWords, SIGNS)] : sentences,
    lines: sides.map((side) => markRounding(row([EQUALS, side]))),
  };
}
