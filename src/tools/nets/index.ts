import * as z from 'zod/mini';

import { SYMMETRIES } from '../../geometry/nets/cells';
import { foldAnimation } from '../../geometry/nets/foldAnimation';
import { foldReport } from '../../geometry/nets/foldReport';
import { cellsOf, NETS, SHAPES } from '../../geometry/nets/shapes';
import { phrase } from '../../notation/phrase';
import { plainScene, type Scene } from '../../state/scene';
import type { Presentation, ToolDefinition } from '../types';

const schema = z.object({
  shapeId: z.enum(SHAPES.map(({ id }) => id)),
  symmetry: z.int().check(z.gte(0), z.lt(SYMMETRIES)),
  /** A question of the quiz that has had no answer yet. */
  unanswered: z.optional(z.boolean()),
});

export type FoldState = z.infer<typeof schema>;

export const foldScene = (shape: FoldState): Scene<FoldState> => plainScene('cube', { a: '1' }, 'nets', shape);

export function presentFold(shape: FoldState): Presentation {
  const cells = cellsOf(shape);
  if (shape.unanswered) {
    return {
      animation: foldAnimation(cells, { plain: true }),
      report: { headline: phrase('nets.question'), findings: [] },
    };
  }
  return { animation: foldAnimation(cells), report: foldReport(cells) };
}

/** A fold is of unit squares, whatever the scene's solid. */
export const netsTool: ToolDefinition<FoldState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ shapeId: NETS[0].id, symmetry: 0 }),
  present: (_solid, shape) => presentFold(shape),
  whole: (_solid, shape) => presentFold({ ...shape, unanswered: false }),
  stateIsView: true,
};
