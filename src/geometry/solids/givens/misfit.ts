/** Why no solid fits some givens. */
import { Real } from '../../../exact/Real';
import { math } from '../../../notation/math';
import { type Phrase, phrase } from '../../../notation/phrase';
import { shortForm } from '../../../notation/quantity';
import { inputsOf, meaningOf, quantityOf, rightSideOf, statementOf } from '../formulas';
import type { Formula, Sizes, SolidKind } from '../types';
import { systemOf } from './equations';
import { type Known, oneStepOn } from './solve';

const FULL_TURN = 360;

/** A quantity that is no larger than one which it has to exceed. */
function outOfOrder(kind: SolidKind, values: Sizes, givens: Sizes): Phrase[] {
  return kind.formulas.flatMap(({ key, name, unit, exceeds = [] }) => {
    if (!values[key]) return [];
    if (unit && values[key].compare(FULL_TURN) >= 0)
      return phrase('sizes.misfit.below', { name: phrase(name), bound: math`${FULL_TURN}°` });
    const other = exceeds.find((each) => values[each] && values[key].compare(values[each]) <= 0);
    if (!other) return [];
    const rule = phrase('sizes.misfit.exceeds', { name: phrase(name), other: phrase(quantityOf(kind, other)!.name) });
    const derived = [key, other].find((each) => !givens[each]);
    return derived
      ? phrase('sizes.misfit.wouldBe', { rule, value: statementOf(kind, derived, values[derived]) })
      : rule;
  });
}

/** A quantity that is too small even if the one unknown length in its formula shrinks to nothing. */
function tooSmall(kind: SolidKind, formula: Formula, values: Sizes): Phrase | [] {
  const missing = inputsOf(kind, formula).filter((key) => !values[key]);
  if (!values[formula.key] || missing.length !== 1) return [];
  // A difference of two sizes does not grow steadily with either.
  if (formula.source.includes('−') && missing[0] !== 'h') return [];
  const bound = rightSideOf(formula).evaluate((letter) => values[meaningOf(kind, letter)!.key] ?? Real.ZERO);
  if (!(values[formula.key].compare(bound) <= 0)) return [];
  const filling = { name: phrase(formula.name), bound: shortForm(bound) };
  return formula.leg
    ? phrase('sizes.misfit.aboveLeg', { ...filling, leg: phrase(formula.leg) })
    : phrase('sizes.misfit.above', filling);
}

/** Works from the givens as a student would, and names the first rule that breaks. */
export function misfitOf(kind: SolidKind, givens: Sizes): Phrase {
  const { keys, formulas, equations } = systemOf(kind, Object.keys(givens));
  for (let known: Known | null = keys.map((key) => givens[key]); known; known = oneStepOn(equations, known)) {
    const values = Object.fromEntries(known.flatMap((value, i) => (value ? [[keys[i], value]] : [])));
    const [broken] = [
      ...outOfOrder(kind, values, givens),
      ...formulas.flatMap((formula) => tooSmall(kind, formula, values)),
    ];
    if (broken) return broken;
  }
  return phrase('sizes.misfit.none', { solid: phrase(kind.name) });
}
