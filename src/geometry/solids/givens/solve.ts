/** The positive solutions of as many polynomial equations as unknowns: by school algebra where that reaches. */
import { fractionNear, gcd } from '../../../exact/integers';
import { Real } from '../../../exact/Real';
import { coincide, type Root, rootsFrom } from './newton';
import type { Polynomial } from './Polynomial';

/** The variables' values, as far as they are known. */
export type Known = readonly (Real | undefined)[];

/** An elimination that goes past these will not end in a quadratic, and its coefficients double in length at each step. */
const MOST = { unknowns: 3, steps: 3, terms: 7, degree: 6, termsOfCoefficient: 4 };
/** Newton's method starts from this many places for each unknown, spread over lengths from 0.1 to 100. */
const STARTS = 10;
const START_RANGE = { from: 0.1, ratio: 1000 };
/** Multiples of these, less their whole parts, fill a cube evenly. */
const SPREAD = [2, 3, 5, 7].map(Math.sqrt);
const LARGEST_GUESSED_DENOMINATOR = 10_000;
/** A guess is not tried if a number would come that near to so simple a fraction more often than this by chance. */
const LARGEST_CHANCE = 0.05;
/** The powers of π that a length's square may hold. */
const GUESSED_PI_POWERS = [0, 2, -2];

const withValue = (known: Known, variable: number, value: Real): Known =>
  known.map((each, i) => (i === variable ? value : each));

function nthRoot(value: Real, index: number): Real {
  if (index === 1) return value;
  if (index % 2 === 0) return nthRoot(value.sqrt(), index / 2);
  return index % 3 === 0 ? nthRoot(value.cbrt(), index / 3) : Real.approximate(value.toNumber() ** (1 / index));
}

function quadraticRoots(a: Real, b: Real, c: Real): Real[] {
  if (a.isZero()) return [c.neg().div(b)];
  const middle = b.div(a.mul(-2));
  const square = middle.square().sub(c.div(a));
  if (square.sign() <= 0) return square.isZero() ? [middle] : [];
  const gap = square.sqrt();
  return [middle.sub(gap), middle.add(gap)];
}

interface Solved {
  variable: number;
  roots: Real[];
}

/** The positive roots of an equation in one unknown that is at most quadratic in a power of it. Null for any other. */
function solveAlone(equation: Polynomial): Solved | null {
  const [variable, ...others] = equation.variables();
  if (variable === undefined || others.length > 0) return null;
  const index = equation.terms.reduce((common, { powers }) => Number(gcd(common, powers[variable])), 0);
  if (equation.degreeIn(variable) > 2 * index) return null;
  const [c, b, a] = [0, index, 2 * index].map(
    (power) => equation.terms.find(({ powers }) => powers[variable] === power)?.coefficient ?? Real.ZERO,
  );
  const positive = quadraticRoots(a, b, c).filter((root) => root.sign() > 0);
  return { variable, roots: positive.map((root) => nthRoot(root, index)) };
}

function firstSolved<Item>(items: readonly Item[], attempt: (item: Item) => Solved | null): Solved | null {
  return items.reduce((found: Solved | null, item) => found ?? attempt(item), null);
}

const isShort = ({ terms }: Polynomial): boolean =>
  terms.length <= MOST.terms &&
  terms.every(
    ({ coefficient: { exact }, powers }) =>
      exact && exact.terms.length <= MOST.termsOfCoefficient && Math.max(...powers) <= MOST.degree,
  );

/** The equations that follow without one variable, by Euclid's algorithm. Those that grow too long are dropped. */
function eliminate(equations: readonly Polynomial[], variable: number): Polynomial[] {
  const degree = (equation: Polynomial) => equation.degreeIn(variable);
  const simplestFirst = (a: Polynomial, b: Polynomial) => degree(a) - degree(b) || a.terms.length - b.terms.length;
  const [pivot, ...others] = equations.filter(degree).sort(simplestFirst);
  const freed = others.flatMap((other) => {
    let [low, high] = [pivot, other];
    for (let steps = 0; degree(low) > 0; steps++) {
      const rest = high.cancelLeading(low, variable);
      if (steps === MOST.steps || !isShort(rest)) return [];
      [low, high] = [low, rest].sort(simplestFirst);
    }
    return low;
  });
  return [...equations.filter((equation) => !degree(equation)), ...freed];
}

/** Candidates for one unknown. Some may be false, since eliminating multiplies by what can be zero. */
function byElimination(equations: readonly Polynomial[]): Solved | null {
  const used = equations.flatMap((equation) => equation.variables());
  const shared = [...new Set(used.filter((variable, i) => used.indexOf(variable) < i))];
  const isWorthTrying = equations.length <= MOST.unknowns && equations.every(isShort);
  return (
    firstSolved(equations, solveAlone) ??
    firstSolved(isWorthTrying ? shared : [], (variable) => {
      const fewer = eliminate(equations, variable);
      return fewer.length === equations.length - 1 ? byElimination(fewer) : null;
    })
  );
}

/** The values √q·π^k that a double may be. */
const guessesFor = (value: number, error: number): Real[] =>
  GUESSED_PI_POWERS.flatMap((power) => {
    const square = fractionNear(value ** 2 / Math.PI ** power, 2 * error, LARGEST_GUESSED_DENOMINATOR);
    const isStriking = square && square[0] * square[1] * error < LARGEST_CHANCE;
    return isStriking
      ? Real.ratio(...square)
          .mul(Real.PI.pow(power))
          .sqrt()
      : [];
  });

const isExact = (solution: readonly Real[]): boolean => solution.every(({ exact }) => exact);
const isAt = (root: Root, solution: readonly Real[]): boolean =>
  coincide(root, { values: solution.map((value) => value.toNumber()), error: 0 });

/** A root in exact values, if a guess at one of them leads to the others and proves right. Otherwise in decimals. */
function recognised(equations: readonly Polynomial[], known: Known, root: Root): Real[] {
  const { values, error } = root;
  const isRoot = (solution: Real[]) => isExact(solution) && isAt(root, solution);
  for (const [variable, value] of values.entries()) {
    for (const guess of known[variable] ? [] : guessesFor(value, error)) {
      const exact = solutions(equations, withValue(known, variable, guess), () => []).find(isRoot);
      if (exact) return exact;
    }
  }
  return values.map((value, i) => known[i] ?? Real.approximate(value));
}

/** The solutions that Newton's method finds besides those that are `found`. */
function numerically(equations: readonly Polynomial[], known: Known, found: readonly Real[][]): Real[][] {
  const unknown = known.flatMap((value, i) => (value ? [] : i));
  const starts = Array.from({ length: STARTS * unknown.length }, (_, count) =>
    known.map((value, i) => {
      const share = ((count + 1) * SPREAD[unknown.indexOf(i)]) % 1;
      return value?.toNumber() ?? START_RANGE.from * START_RANGE.ratio ** share;
    }),
  );
  // A solid that fits often does so upside down as well, so each start has its mirror image.
  const [first, second = first] = unknown;
  const mirrored = starts.map((start) => start.map((_, i) => start[i === first ? second : i === second ? first : i]));
  return rootsFrom(equations, unknown, [...starts, ...mirrored])
    .filter((root) => !found.some((solution) => isAt(root, solution)))
    .map((root) => recognised(equations, known, root));
}

/** What is left to solve. An equation that has become a nonzero constant stays. */
const remaining = (equations: readonly Polynomial[], known: Known): Polynomial[] =>
  equations.map((equation) => equation.at(known).reduced()).filter(({ terms }) => terms.length > 0);

/** Every way to give the unknowns positive values. `otherwise` takes over where no quadratic is in reach. */
export function solutions(equations: readonly Polynomial[], known: Known, otherwise = numerically): Real[][] {
  const rest = remaining(equations, known);
  if (rest.some(({ terms }) => terms.length === 1)) return [];
  if (rest.length === 0) return known.includes(undefined) ? [] : [known as Real[]];
  const solved = byElimination(rest);
  const found =
    solved?.roots.flatMap((root) => solutions(rest, withValue(known, solved.variable, root), otherwise)) ?? [];
  // Where elimination leaves exact values, its long sums can cancel so far that a root is lost.
  const isDirect = rest.some((equation) => equation.variables().join() === String(solved?.variable));
  const isSure = isDirect || (found.length > 0 && isExact(solved!.roots));
  return isSure ? found : [...found, ...otherwise(rest, known, found)];
}

/** The known values, with one more if a single equation leaves no choice for it. */
export function oneStepOn(equations: readonly Polynomial[], known: Known): Known | null {
  const solved = firstSolved(remaining(equations, known), solveAlone);
  return solved?.roots.length === 1 ? withValue(known, solved.variable, solved.roots[0]) : null;
}
