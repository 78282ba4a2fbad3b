import { Real } from '../../../exact/Real';
import { type Evaluator, exactly } from '../algebra/evaluate';
import { recognise } from '../algebra/recognise';
import type { Equation } from '../system/Demands';
import type { Sample, System } from '../system/System';

/** A sample, and its nodes in exact arithmetic if every equation has been checked there. */
export interface Finished extends Sample {
  exact: Evaluator | null;
}

/** The unknowns' errors as shares of their reach: as a rule, and at a double root. */
const ERRORS = { usual: 2e-12, doubleRoot: 2e-7 };

/** Null where exact arithmetic cannot tell. */
export function isMet({ sides }: Equation, valueOf: Evaluator): boolean | null {
  const [a, b] = [valueOf(sides[0]), valueOf(sides[1])];
  if (a.exact && b.exact) return a.equals(b);
  return a.sub(b).exact?.isZero() || (a.sign() === b.sign() && a.square().sub(b.square()).exact?.isZero()) || null;
}

function verified(system: System, values: readonly Real[]): Evaluator | null {
  const { space } = system.sketch;
  // Where a decimal was given, 12.56 is not to be written back as 314/25. Adding its zero passes that on.
  const zero = [...space.constants.values()].find(({ fromDecimal }) => fromDecimal)?.mul(0);
  const valueOf = exactly(space, zero ? values.map((value) => value.add(zero)) : values);
  return system.equations.every((equation) => isMet(equation, valueOf)) ? valueOf : null;
}

/** Guesses each unknown's exact value, and checks every equation with them. */
export function finished(system: System, sample: Sample): Finished {
  const { at } = sample;
  const reaches = system.reachesAt(at);
  const read = (i: number, error: number) => (reaches[i] ? recognise(at[i], error * reaches[i]) : Real.of(at[i]));
  const values: Real[] = [];
  for (let i = 0; i < at.length; i++) {
    const value = read(i, ERRORS.usual) ?? read(i, ERRORS.doubleRoot);
    if (!value) return { ...sample, exact: null };
    values.push(value);
  }
  const simpler = () => values.map((value, i) => read(i, ERRORS.doubleRoot) ?? value);
  return { ...sample, exact: verified(system, values) ?? verified(system, simpler()) };
}
