import type { Real } from '../../exact/Real';
import { compile, type Evaluator } from '../../notation/evaluate';
import type { Expr } from '../../notation/expr';
import { readMath } from '../../notation/math';
import type { Formula, SizeField, Sizes, SolidKind } from './types';

const parsed = new WeakMap<Formula, { expr: Expr; evaluate: Evaluator }>();

/** A formula's right side as notation and as a function. The same objects every time, so that it is typeset only once. */
export function rightSideOf(formula: Formula): { expr: Expr; evaluate: Evaluator } {
  let side = parsed.get(formula);
  if (!side) {
    const expr = readMath(formula.source);
    parsed.set(formula, (side = { expr, evaluate: compile(expr) }));
  }
  return side;
}

export const letterOf = ({ key, letter = key }: SizeField): string => letter;

/** The size or the other formula that a letter of a formula stands for. */
export const meaningOf = ({ fields, formulas }: SolidKind, letter: string): { key: string } | undefined =>
  fields.find((field) => letterOf(field) === letter) ?? formulas.find(({ symbol }) => symbol === letter);

/** The sizes and the value of every formula, by key. */
export function valuesOf(kind: SolidKind, sizes: Sizes): Readonly<Record<string, Real>> {
  const values = { ...sizes };
  const valueOf = (formula: Formula) => (values[formula.key] ??= rightSideOf(formula).evaluate(scope));
  function scope(letter: string): Real {
    const meaning = meaningOf(kind, letter)!;
    return values[meaning.key] ?? valueOf(meaning as Formula);
  }
  kind.formulas.forEach(valueOf);
  return values;
}
