import type { Real } from '../../exact/Real';
import { minBy } from '../../figure/minBy';

/** An inexact pivot counts as an exact one of more terms than this. */
const INEXACT_COST = 100;

/** Subtracts the multiple of `pivot`, whose entry in the column is 1, that clears the row's. */
const eliminated = (row: Real[], pivot: Real[], column: number): Real[] =>
  row[column].isZero() ? row : row.map((entry, i) => entry.sub(pivot[i].mul(row[column])));

/**
 * The one solution of linear equations, each a row of coefficients followed by its right side. There may be more
 * equations than unknowns. Null if they contradict each other or leave an unknown free.
 */
export function solveLinear(equations: readonly Real[][]): Real[] | null {
  const unknowns = equations[0].length - 1;
  let solved: Real[][] = [];
  let waiting = [...equations];
  for (let column = 0; column < unknowns; column++) {
    const usable = waiting.filter((row) => !row[column].isZero());
    if (usable.length === 0) return null;
    // The shortest exact divisor keeps the work small, and the largest inexact one keeps the digits.
    const chosen = minBy(
      usable,
      (row) => row[column].exact?.terms.length ?? INEXACT_COST + 1 / Math.abs(row[column].toNumber()),
    );
    const scale = chosen[column].pow(-1);
    const pivot = chosen.map((entry) => entry.mul(scale));
    solved = [...solved.map((row) => eliminated(row, pivot, column)), pivot];
    waiting = waiting.filter((row) => row !== chosen).map((row) => eliminated(row, pivot, column));
  }
  return waiting.every((row) => row[unknowns].isZero()) ? solved.map((row) => row[unknowns]) : null;
}
