/**
 * Positive roots of polynomial equations, in doubles. Newton's method runs on the logarithms of the variables, and of the
 * ratio of each equation's positive to its negative terms. There the equations are nearly linear at any scale.
 */
import type { Polynomial } from './Polynomial';

/** A value for each variable, and how far off the unknown ones may be, as a share of their size. */
export interface Root {
  values: number[];
  error: number;
}

/** A multiple root is approached by halves or thirds, which takes this many steps. */
const MOST_STEPS = 60;
/** A start that has not come closer in this many steps leads nowhere. */
const PATIENCE = 6;
const LONGEST_STEP = 1;
const SOLVED = 4e-15;
/** Where several roots meet, rounding keeps the residual from falling much below this. */
const NEARLY_SOLVED = 1e-9;
/** Logarithms beyond this are of lengths that are practically zero or endless. */
const FARTHEST = 9;
const SINGULAR = 1e-10;
const LEAST_ERROR = 1e-12;

interface Term {
  coefficient: number;
  powers: number[];
}

/** The equations in their unknowns alone. */
const inDoubles = (equations: readonly Polynomial[], values: readonly number[], unknown: readonly number[]): Term[][] =>
  equations.map(({ terms }) =>
    terms.map(({ coefficient, powers }) => ({
      coefficient: powers.reduce(
        (product, power, i) => (unknown.includes(i) ? product : product * values[i] ** power),
        coefficient.toNumber(),
      ),
      powers: unknown.map((i) => powers[i]),
    })),
  );

/** An equation's derivative by each logarithm, and last its residual. */
function linearised(terms: readonly Term[], logs: readonly number[]): number[] {
  const count = logs.length;
  const sizes: number[] = [];
  let positive = 0;
  let negative = 0;
  for (let k = 0; k < terms.length; k++) {
    let exponent = 0;
    for (let i = 0; i < count; i++) exponent += terms[k].powers[i] * logs[i];
    sizes[k] = terms[k].coefficient * Math.exp(exponent);
    if (sizes[k] > 0) positive += sizes[k];
    else negative -= sizes[k];
  }
  const row: number[] = [];
  for (let i = 0; i < count; i++) {
    let slope = 0;
    for (let k = 0; k < terms.length; k++)
      slope += (terms[k].powers[i] * sizes[k]) / (sizes[k] > 0 ? positive : negative);
    row[i] = slope;
  }
  row[count] = Math.log(positive / negative);
  return row;
}

/** Gauss–Jordan elimination of a square system in place. Null if it is singular. */
function gaussJordan(rows: number[][], leastPivot = 0): number[] | null {
  const count = rows.length;
  for (let i = 0; i < count; i++) {
    let best = i;
    for (let k = i + 1; k < count; k++) if (Math.abs(rows[k][i]) > Math.abs(rows[best][i])) best = k;
    const pivot = rows[best];
    if (!(Math.abs(pivot[i]) > leastPivot)) return null;
    rows[best] = rows[i];
    rows[i] = pivot;
    for (let k = 0; k < count; k++) {
      const row = rows[k];
      const share = row[i] / pivot[i];
      if (k !== i) for (let column = i; column <= count; column++) row[column] -= share * pivot[column];
    }
  }
  return rows.map((row, i) => row[count] / row[i]);
}

/** Moves the logarithms to a root, and returns the length of the last step. Null if they reach none. */
function descend(system: readonly Term[][], logs: number[]): number | null {
  const count = logs.length;
  let closest = Infinity;
  let stride = 0;
  for (let steps = 0, idle = 0; steps < MOST_STEPS && idle < PATIENCE; steps++) {
    const rows: number[][] = [];
    let miss = 0;
    for (let i = 0; i < count; i++) miss = Math.max(miss, Math.abs((rows[i] = linearised(system[i], logs))[count]));
    if (miss < SOLVED) return stride;
    if (miss >= closest && miss < NEARLY_SOLVED) return stride;
    idle = miss < closest ? 0 : idle + 1;
    closest = Math.min(closest, miss);
    const step = gaussJordan(rows);
    if (!step) return null;
    stride = Math.max(...step.map(Math.abs));
    for (let i = 0; i < count; i++) {
      logs[i] -= step[i] * Math.min(1, LONGEST_STEP / stride);
      if (!(Math.abs(logs[i]) < FARTHEST)) return null;
    }
  }
  return null;
}

export const coincide = (a: Root, b: Root): boolean =>
  a.values.every(
    (value, i) => Math.abs(b.values[i] / value - 1) <= Math.max(a.error + b.error, Math.sqrt(LEAST_ERROR)),
  );

/** The distinct roots that are reached from some starts, which agree in all but the unknowns. */
export function rootsFrom(
  equations: readonly Polynomial[],
  unknown: readonly number[],
  starts: readonly (readonly number[])[],
): Root[] {
  const system = inDoubles(equations, starts[0], unknown);
  const roots: Root[] = [];
  for (const start of starts) {
    const logs = unknown.map((i) => Math.log(start[i]));
    const stride = descend(system, logs);
    if (stride === null) continue;
    // What is left of the way to a multiple root is a few times the last step.
    const error = Math.max(LEAST_ERROR, 10 * Math.min(stride, Math.cbrt(SOLVED)));
    const values = start.map((value, i) => (unknown.includes(i) ? Math.exp(logs[unknown.indexOf(i)]) : value));
    if (!roots.some((root) => coincide(root, { values, error }))) roots.push({ values, error });
  }
  return roots;
}

/** Whether the equations pin the unknowns down at a root, or let them slide. */
export function isIsolated(
  equations: readonly Polynomial[],
  unknown: readonly number[],
  root: readonly number[],
): boolean {
  const logs = unknown.map((i) => Math.log(root[i]));
  return (
    gaussJordan(
      inDoubles(equations, root, unknown).map((terms) => linearised(terms, logs)),
      SINGULAR,
    ) !== null
  );
}
