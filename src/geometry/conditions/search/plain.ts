/** Gives a figure's free parts plain values, and finds the exact values of the rest. */
import { fractionNear } from '../../../exact/integers';
import { Real } from '../../../exact/Real';
import { type Evaluator, exactly } from '../algebra/evaluate';
import { recognise } from '../algebra/recognise';
import { Span } from '../algebra/Span';
import { FIRST_LENGTH, type Sample, SMALL_JOB, type System, type Values } from '../system/System';
import { differentFrom } from './alternatives';

/** A sample, and its nodes in exact arithmetic if every equation has been checked there. */
export interface Finished extends Sample {
  exact: Evaluator | null;
}

/** The unknowns' errors as shares of their reach: as a rule, and at a double root. */
const ERRORS = { usual: 2e-12, doubleRoot: 2e-7 };
/** An unknown is held only if the figure's motions move it by this much, first for choice and then at least. */
const LEVERAGES = [0.2, 0.01];
/** Each try at rounding has steps so many times finer than the coarsest. */
const FINENESSES = [1, 4, 20];
const NUMBER_STEP = 0.1;
const PLAIN = { tolerance: 1e-10, denominator: 100 };

function verified(system: System, values: readonly (Real | null)[]): Evaluator | null {
  if (!values.every((value) => value !== null)) return null;
  const valueOf = exactly(system.sketch.space, values);
  const holds = system.equations.every(({ sides }) => {
    const [a, b] = [valueOf(sides[0]), valueOf(sides[1])];
    if (a.exact && b.exact) return a.equals(b);
    return a.sub(b).exact?.isZero() || (a.sign() === b.sign() && a.square().sub(b.square()).exact?.isZero());
  });
  return holds ? valueOf : null;
}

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

/** Lengths are rounded to a power of two near an eighth of the figure's size. */
const stepOf = (system: System, at: Values, index: number) =>
  system.unknowns[index].kind === 'length' ? 2 ** Math.round(Math.log2(at[0] / 8)) : NUMBER_STEP;

/** As many unknowns as fix the figure, taken in this order but for those that are plain already, which come first. */
function handlesOf(
  system: System,
  at: Values,
  motions: readonly number[][],
  order: readonly number[],
): Map<number, boolean> {
  const span = new Span(motions.length);
  const isPlain = (i: number) =>
    fractionNear(1 + Math.abs(at[i]) / stepOf(system, at, i), PLAIN.tolerance, PLAIN.denominator) !== null;
  const handles = new Map<number, boolean>();
  const take = (indexes: readonly number[], leverage: number) => {
    for (const i of indexes)
      if (
        !span.isFull &&
        span.add(
          motions.map((motion) => motion[i]),
          leverage,
        )
      )
        handles.set(i, isPlain(i));
  };
  take(order.filter(isPlain), LEVERAGES[1]);
  for (const leverage of LEVERAGES) take(order, leverage);
  return handles;
}

/** The figure near a sample whose free parts are plain numbers. It is exact wherever that can be had. */
export function plain(system: System, sample: Sample): Finished {
  const { at } = sample;
  const motions = system.motionsAt(at);
  if (motions.length === 0) return finished(system, sample);
  const budget = { left: SMALL_JOB };

  function rounded(order: readonly number[]): Finished {
    const handles = handlesOf(system, at, motions, order);
    for (const fineness of FINENESSES) {
      const start = at.map((value, i) => {
        if (handles.get(i) !== false) return value;
        const step = stepOf(system, at, i) / fineness;
        return (Math.round(value / step) || Number(system.unknowns[i].positive ?? 0)) * step;
      });
      const found = system.judge(system.solve(start, budget, [...handles.keys()]), budget);
      if (found && found.oddities <= sample.oddities) return finished(system, found);
    }
    return finished(system, sample);
  }

  // Which unknowns are held decides whether the others come out as simple roots or as nested ones.
  const forward = at.map((_, i) => i);
  const first = rounded(forward);
  const second = first.exact ? first : rounded([...forward].reverse());
  return second.exact ? second : first;
}

/** A sample as it is shown: with room in it, with its first length as in the textbook if nothing fixes that, and plain. */
export function presentable(system: System, sample: Sample): Finished {
  const budget = { left: SMALL_JOB };
  const shaped =
    sample.isCramped && !system.isStiff(sample.at) ? system.judge(system.shape(sample.at, budget), budget) : null;
  const isAsGood = shaped && shaped.oddities <= sample.oddities && differentFrom(system, sample, [shaped]).length === 0;
  const roomy = isAsGood ? shaped : sample;
  return plain(
    system,
    system.judge(system.rescaled(roomy.at, system.unknowns[FIRST_LENGTH].guess / roomy.at[FIRST_LENGTH]), budget) ??
      roomy,
  );
}
