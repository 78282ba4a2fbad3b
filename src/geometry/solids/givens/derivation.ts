/** How the sizes follow from the givens, as a solution on the board says it. */
import { withCommas } from '../../../notation/expr';
import { math } from '../../../notation/math';
import { listOf, type Phrase, phrase } from '../../../notation/phrase';
import { equalities, shortForm } from '../../../notation/quantity';
import { inputsOf, rightSideOf, statementOf, symbolOf, withValues } from '../formulas';
import type { Formula, Sized } from '../types';
import { systemOf } from './equations';

export interface Step {
  /** The keys of the values that it starts from, and of those that it finds. */
  from: string[];
  finds: string[];
  sentence: Phrase;
}

/** Every choice from some items, the smallest first. */
const subsetsOf = <Item>(items: readonly Item[]): Item[][] =>
  items
    .reduce((subsets: Item[][], item) => [...subsets, [item], ...subsets.map((subset) => [...subset, item])], [])
    .sort((a, b) => a.length - b.length);

function sentenceOf(solid: Sized, formulas: readonly Formula[], finds: readonly string[]): Phrase {
  const { kind, sizes } = solid;
  const named = (formula: Formula) =>
    phrase('viewer.named', {
      name: phrase(formula.name),
      formula: math`${symbolOf(formula, solid)} = ${rightSideOf(formula).expr}`,
    });
  const equation = (formula: Formula) =>
    equalities(
      withValues(kind, rightSideOf(formula).expr, (key) => (finds.includes(key) ? undefined : sizes[key])),
      finds.includes(formula.key)
        ? symbolOf(formula, solid)
        : shortForm({ value: sizes[formula.key], unit: formula.unit }),
    );
  return phrase('formulas.solved', {
    formulas: listOf(formulas.map(named)),
    equations: withCommas(formulas.map(equation)),
    results: withCommas(finds.map((key) => statementOf(kind, key, sizes[key], solid))),
  });
}

/** Each step takes the fewest formulas that hold no more unknowns than they can fix. */
export function derivationOf(solid: Sized): Step[] {
  const { kind, givens } = solid;
  if (!givens) return [];
  const known = [...givens];
  const steps: Step[] = [];
  const keysOf = (formulas: Formula[]) => [...new Set(formulas.flatMap((each) => [...inputsOf(kind, each), each.key]))];
  const unknownIn = (formulas: Formula[]) => keysOf(formulas).filter((key) => !known.includes(key));
  for (let unused = systemOf(kind, givens).formulas; unused.length > 0;) {
    const used = subsetsOf(unused).find((subset) => unknownIn(subset).length === subset.length)!;
    const finds = unknownIn(used);
    const from = keysOf(used).filter((key) => known.includes(key));
    steps.push({ from, finds, sentence: sentenceOf(solid, used, finds) });
    known.push(...finds);
    unused = unused.filter((formula) => !used.includes(formula));
  }
  return steps;
}

/** The steps on which some values rest. */
export function stepsTo(keys: readonly string[], steps: readonly Step[]): Step[] {
  return steps.reduceRight((later: Step[], step) => {
    const needed = [...keys, ...later.flatMap(({ from }) => from)];
    return step.finds.some((key) => needed.includes(key)) ? [step, ...later] : later;
  }, []);
}

/** Steps in words, without those that would give a covered value away. */
export function sentencesOf(solid: Sized, steps: readonly Step[], isCovered: (key: string) => boolean): Phrase[] {
  const open = steps.filter(({ from, finds }) => ![...from, ...finds].some(isCovered)).map(({ sentence }) => sentence);
  return open.length > 0 && solid.isOneOfSeveral ? [...open, phrase('formulas.oneOfSeveral')] : open;
}
