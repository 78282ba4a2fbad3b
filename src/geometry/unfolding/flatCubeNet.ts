import { Vector2 } from 'three';

import type { Cells } from '../nets/cells';
import type { FaceMark } from '../nets/faceMarks';
import { fold, CUBE_SIDES } from '../nets/folding';
import { around } from '../space/polygon';
import type { FlatNet } from './flatNet';

/** Across and down from a square's middle, anticlockwise. */
const CORNERS = [new Vector2(-0.5, 0.5), new Vector2(0.5, 0.5), new Vector2(0.5, -0.5), new Vector2(-0.5, -0.5)];

/** Six unit squares that fold to a cube, with what is written on each. `points` are by name, as row and column. */
export function flatCubeNet(
  cells: Cells,
  marks: readonly FaceMark[],
  points: [name: string, row: number, column: number][],
): FlatNet {
  const flat = (cell: number, across: number, down: number) =>
    new Vector2(cells[cell][1] + 0.5 + across, -(cells[cell][0] + 0.5 + down));
  const squares = fold(cells).landings.map(({ cell, side, across, down }) =>
    CORNERS.map(({ x, y }) => ({
      at: flat(cell, x, y),
      onCube: CUBE_SIDES[side]
        .clone()
        .divideScalar(2)
        .addScaledVector(CUBE_SIDES[across], x)
        .addScaledVector(CUBE_SIDES[down], y),
    })),
  );
  const sides = squares.flatMap(around);
  const edges = sides.flatMap(([a, b], i): [Vector2, Vector2][][] =>
    sides
      .slice(i + 1)
      .filter(([c, d]) => a.onCube.equals(d.onCube) && b.onCube.equals(c.onCube))
      .map(([c, d]) => [
        [a.at, b.at],
        [c.at, d.at],
      ]),
  );
  const isFold = ([[a, b], [c, d]]: Vector2[][]) => a.equals(d) && b.equals(c);
  return {
    pieces: squares.map((corners) => corners.map(({ at }) => at)),
    folds: edges.filter(isFold).map(([first]) => first),
    seams: edges.filter((edge) => !isFold(edge)).map(([first, second]) => [first, second]),
    letters: points.map(([name, row, column]) => ({ name, at: new Vector2(column, -row) })),
    segments: marks.flatMap((mark, cell) => mark.map((line) => line.map(([x, y]) => flat(cell, x, y)))),
    overlaps: [],
  };
}
