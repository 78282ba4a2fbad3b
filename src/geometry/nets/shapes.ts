import bundled from '../../content/nets.json';
import { oriented, type Cell, type Cells } from './cells';
import { foldsToCube } from './folding';

export interface NetShape {
  id: string;
  cells: Cells;
}

/** One of the shapes, lying in one of its `SYMMETRIES`. */
export interface PlacedShape {
  shapeId: string;
  symmetry: number;
}

/** All 35 shapes of six squares. */
export const SHAPES: NetShape[] = bundled.map(({ id, cells }) => ({
  id,
  cells: cells.map(([row, column]): Cell => [row, column]),
}));

export const NETS = SHAPES.filter(({ cells }) => foldsToCube(cells));
export const TRICKS = SHAPES.filter((shape) => !NETS.includes(shape));

export function cellsOf({ shapeId, symmetry }: PlacedShape): Cells {
  const shape = SHAPES.find(({ id }) => id === shapeId);
  if (!shape) throw new RangeError(`Unknown shape: ${shapeId}`);
  return oriented(shape.cells, symmetry);
}
