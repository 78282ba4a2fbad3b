/** Damped least squares (Levenberg–Marquardt). Where the equations leave a choice, it takes the shortest step. */
import { type Program, zeros } from './Program';

/** The work that may still be done, in steps of a program. It is counted and not timed, so results never vary. */
export interface Budget {
  left: number;
}

export interface Descent {
  program: Program;
  /** How far each unknown moves for one unit of effort. 0 holds it still. */
  reaches: readonly number[];
  /** The last outputs are not to vanish, but to be at least these. */
  floors?: readonly number[];
  /** The unknowns that have to stay above zero. */
  positive: readonly boolean[];
  budget: Budget;
}

const MOST_STEPS = 80;
/** The work of a step that does not depend on the program's size. */
const OVERHEAD = 80;
/** Sums of squared residuals: as low as doubles go, low enough to call equations met, and low enough for floors. */
const [PERFECT, MET, ROUGH] = [1e-30, 1e-25, 1e-5];
/** Below this sum, one step uphill is allowed. */
const VALLEY = 1e-2;
/** It gives up when so many steps together have not cut the sum to this share. */
const STALL = { steps: 6, share: 0.7 };
const DAMPING = { first: 0.1, least: 1e-17, eased: 0.3, raised: 6 };
/** In one step no unknown goes further than its reach, and a positive one keeps at least this share of itself. */
const LEAST_KEPT = 0.2;

function residualsAt({ program, floors, budget }: Descent, at: readonly number[]): number[] {
  budget.left -= program.size + OVERHEAD;
  const residuals = program.run(at);
  if (floors) {
    const first = residuals.length - floors.length;
    for (let i = 0; i < floors.length; i++) residuals[first + i] = Math.min(0, residuals[first + i] - floors[i]);
  }
  return residuals;
}

function sumOfSquares(values: readonly number[]): number {
  let sum = 0;
  for (let i = 0, count = values.length; i < count; i++) sum += values[i] * values[i];
  return sum;
}

/** The lower triangle of JᵀJ row by row, and then −Jᵀr, with each unknown measured in its reach. */
function normalEquations({ program, reaches, floors, budget }: Descent, residuals: readonly number[]): number[] {
  const n = reaches.length;
  const matrix = zeros(n * n + n);
  const firstFloor = residuals.length - (floors?.length ?? 0);
  for (let row = 0; row < residuals.length; row++) {
    const residual = residuals[row];
    if (row >= firstFloor && residual === 0) continue;
    const { unknowns, slopes, steps } = program.gradient(row);
    const count = unknowns.length;
    budget.left -= 2 * steps.length + (count * count) / 2;
    for (let i = 0; i < count; i++) {
      const slope = (slopes[i] *= reaches[unknowns[i]]);
      if (slope === 0) continue;
      const start = unknowns[i] * n;
      matrix[n * n + unknowns[i]] -= slope * residual;
      for (let j = 0; j <= i; j++) matrix[start + unknowns[j]] += slope * slopes[j];
    }
  }
  return matrix;
}

/** Eliminates the last unknown first: later points hang on earlier ones, so most of the zeros stay. */
function stepOf(normal: readonly number[], n: number, damping: number, budget: Budget): number[] {
  const matrix = normal.slice();
  const step = normal.slice(n * n);
  let work = n * n;
  for (let k = n - 1; k >= 0; k--) {
    const row = k * n;
    const pivot = (matrix[row + k] = Math.abs(matrix[row + k]) + damping);
    for (let i = 0; i < k; i++) {
      const factor = matrix[row + i] / pivot;
      if (factor === 0) continue;
      step[i] -= factor * step[k];
      for (let j = 0, start = i * n; j <= i; j++) matrix[start + j] -= factor * matrix[row + j];
      work += i / 2;
    }
  }
  for (let k = 0; k < n; k++) {
    let rest = step[k];
    for (let j = 0, row = k * n; j < k; j++) rest -= matrix[row + j] * step[j];
    step[k] = rest / matrix[k * n + k];
  }
  budget.left -= work;
  return step;
}

function moved({ reaches, positive }: Descent, from: readonly number[], step: readonly number[]): number[] {
  let longest = 1;
  for (let i = 0; i < step.length; i++) if (step[i] > longest || -step[i] > longest) longest = Math.abs(step[i]);
  const to = from.slice();
  for (let i = 0; i < step.length; i++) {
    to[i] += (step[i] * reaches[i]) / longest;
    if (positive[i] && to[i] < from[i] * LEAST_KEPT) to[i] = from[i] * LEAST_KEPT;
  }
  return to;
}

/** Moves the unknowns until the program's outputs vanish, or come no nearer to it. */
export function descend(descent: Descent, start: readonly number[]): { at: readonly number[]; isMet: boolean } {
  let at = start;
  let residuals = residualsAt(descent, at);
  let cost = sumOfSquares(residuals);
  let best = { at, cost };
  let normal: number[] | null = null;
  let caution = DAMPING.first;
  const records: number[] = [];
  const goal = descent.floors ? ROUGH : PERFECT;
  for (let i = 0; i < MOST_STEPS && cost > goal && descent.budget.left > 0; i++) {
    if (i >= STALL.steps && !(best.cost < records[i - STALL.steps] * STALL.share)) break;
    records.push(best.cost);
    normal ??= normalEquations(descent, residuals);
    const damping = Math.max(DAMPING.least, caution * Math.min(1, cost));
    const next = moved(descent, at, stepOf(normal, at.length, damping, descent.budget));
    const nextResiduals = residualsAt(descent, next);
    const nextCost = sumOfSquares(nextResiduals);
    if (cost < MET && !(nextCost < cost)) break;
    // A double root lies at the end of a narrow, bent valley. One step up its side, and one back down, go far along it.
    if (nextCost < cost || (cost === best.cost && nextCost < VALLEY)) {
      caution = nextCost < cost ? caution * DAMPING.eased : DAMPING.first;
      at = next;
      residuals = nextResiduals;
      cost = nextCost;
      normal = null;
      if (cost < best.cost) best = { at, cost };
    } else caution = Math.max(caution * DAMPING.raised, DAMPING.first);
  }
  return { at: best.at, isMet: best.cost < MET };
}
