/** A unit square of a flat shape, as its row and column. Rows count downward. */
export type Cell = readonly [row: number, column: number];
export type Cells = readonly Cell[];

/** Four quarter turns, each with and without a mirror. */
export const SYMMETRIES = 8;

export const indexAt = (cells: Cells, row: number, column: number): number =>
  cells.findIndex(([r, c]) => r === row && c === column);

export const areNeighbours = (a: Cell, b: Cell): boolean => Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]) === 1;

/** Whether every square can be reached from every other across whole sides. */
export function isJoined(cells: Cells): boolean {
  const reached = cells.slice(0, 1);
  for (const from of reached) reached.push(...cells.filter((to) => areNeighbours(from, to) && !reached.includes(to)));
  return reached.length === cells.length;
}

/** Row by row, and in each from the left. */
export const inReadingOrder = (cells: Cells): Cell[] => [...cells].sort((a, b) => a[0] - b[0] || a[1] - b[1]);

/** The shape turned and mirrored, with its top row and left column at 0. Symmetry 0 leaves it as it lies. */
export function oriented(cells: Cells, symmetry: number): Cell[] {
  const moved = cells.map(([row, column]): Cell => {
    const r = symmetry & 1 ? -row : row;
    const c = symmetry & 2 ? -column : column;
    return symmetry & 4 ? [c, r] : [r, c];
  });
  const top = Math.min(...moved.map(([r]) => r));
  const left = Math.min(...moved.map(([, c]) => c));
  return moved.map(([r, c]) => [r - top, c - left]);
}

/** Whether the pattern occurs in the shape, in any orientation. */
export function contains(cells: Cells, pattern: Cells): boolean {
  return Array.from({ length: SYMMETRIES }, (_, symmetry) => oriented(pattern, symmetry)).some((turned) =>
    cells.some(([row, column]) =>
      turned.every(([r, c]) => indexAt(cells, row + r - turned[0][0], column + c - turned[0][1]) >= 0),
    ),
  );
}
