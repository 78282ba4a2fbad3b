import * as z from 'zod/mini';
import { SYMMETRIES } from '../../../geometry/nets/cells';
import { foldAnimation } from '../../../geometry/nets/foldAnimation';
import { foldReport } from '../../../geometry/nets/foldReport';
import { cellsOf, NETS, SHAPES, type PlacedShape } from '../../../geometry/nets/shapes';
import type { Scene } from '../../scene';
import type { Presentation, ToolModel } from '../types';

const schema = z.object({
  shapeId: z.enum(SHAPES.map(({ id }) => id)),
  symmetry: z.int().check(z.gte(0), z.lt(SYMMETRIES)),
});

export const foldScene = (shape: PlacedShape): Scene<PlacedShape> => ({
  solidType: 'cube',
  params: { a: '1' },
  camera: null,
  progress: 0,
  showLabels: true,
  tool: 'nets',
  toolState: shape,
});

export function presentFold(shape: PlacedShape): Presentation {
  const cells = cellsOf(shape);
  return { animation: foldAnimation(cells), report: foldReport(cells) };
}

/** A fold is of unit squares, whatever the scene's solid. */
export const netsModel: ToolModel<PlacedShape> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ shapeId: NETS[0].id, symmetry: 0 }),
  present: (_solid, shape) => presentFold(shape),
};
