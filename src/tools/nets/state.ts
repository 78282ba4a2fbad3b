import * as z from 'zod/mini';

import { indexAt, inReadingOrder, isJoined, SYMMETRIES, type Cells } from '../../geometry/nets/cells';
import type { FaceMark } from '../../geometry/nets/faceMarks';
import faceNumbers from '../../geometry/nets/faceNumbers.generated.json';
import { foldsToCube, oppositeOf, CUBE_SIDES } from '../../geometry/nets/folding';
import { cellsOf, SHAPES } from '../../geometry/nets/shapes';
import { HALVES, type NetSpot } from '../../geometry/nets/spots';
import { CODED, writtenMark } from '../../geometry/nets/strokeFont';

/** Every net fits on the grid either way round, and so does a row of six. */
export const GRID = { rows: 5, columns: 6 };
/** One letter for each corner of a net. */
export const POINT_NAMES = [...'ABCDEFGHIJKLMN'];

const below = (count: number) => z.int().check(z.gte(0), z.lt(count));
const cell = z.readonly(z.tuple([below(CUBE_SIDES.length), below(CUBE_SIDES.length)]));
const half = z.literal(HALVES);

/** The strokes are kept with the text, so that showing a scene needs no table of characters. */
const writing = z.object({
  on: cell,
  text: z.string(),
  strokes: z.array(z.string().check(z.regex(CODED))),
  turns: below(4),
});

const additions = {
  /** The shape waits for a guess. */
  unanswered: z.optional(z.boolean()),
  /** The square whose opposite face is asked for. The squares are then numbered. */
  asked: z.optional(below(CUBE_SIDES.length)),
  writings: z.optional(z.array(writing)),
  /** `at` is down and across from the top left corner of the square. */
  points: z.optional(z.array(z.object({ name: z.enum(POINT_NAMES), on: cell, at: z.tuple([half, half]) }))),
};

const schema = z.union([
  z.object({ shapeId: z.enum(SHAPES.map(({ id }) => id)), symmetry: below(SYMMETRIES), ...additions }),
  z.object({ cells: z.array(cell).check(z.maxLength(CUBE_SIDES.length)), ...additions }),
]);

/** One of the bundled shapes or the user's own squares, with what is written and marked on it. */
export type FoldState = z.infer<typeof schema>;
export type Writing = z.infer<typeof writing>;

export const squaresOf = (state: FoldState): Cells => ('cells' in state ? state.cells : cellsOf(state));

export const isComplete = (cells: Cells): boolean => cells.length === CUBE_SIDES.length && isJoined(cells);

export function readFold(stored: unknown): FoldState {
  const state = schema.parse(stored);
  const cells = squaresOf(state);
  const { writings = [], points = [], asked } = state;
  if ([...writings, ...points].some(({ on }) => indexAt(cells, ...on) < 0)) throw new RangeError('Not on a square');
  if (cells.some((each, i) => indexAt(cells, ...each) !== i)) throw new RangeError('A square occurs twice');
  if (asked !== undefined && !foldsToCube(cells)) throw new RangeError('Only a net has opposite faces');
  return state;
}

/** What stands on each square, if anything. */
function writingsOf(state: FoldState): (Writing | undefined)[] {
  const cells = squaresOf(state);
  if (state.asked === undefined)
    return cells.map((_, i) => state.writings?.find(({ on }) => indexAt(cells, ...on) === i));
  return cells.map((on) => {
    const [text, code] = Object.entries(faceNumbers)[inReadingOrder(cells).indexOf(on)];
    return { on, text, strokes: [code], turns: 0 };
  });
}

export const textsOf = (state: FoldState): string[] => writingsOf(state).map((each) => each?.text ?? '');

/** The squares, and the lines of what is written on each. */
export const printedNet = (state: FoldState): { cells: Cells; marks: FaceMark[] } => ({
  cells: squaresOf(state),
  marks: writingsOf(state).map((each) => (each ? writtenMark(each.strokes, each.turns) : [])),
});

export function markedSpots(state: FoldState): Record<string, NetSpot> {
  const cells = squaresOf(state);
  const { points = [] } = state;
  return Object.fromEntries(
    points.map(({ name, on, at }) => [name, [indexAt(cells, ...on), on[0] + at[0], on[1] + at[1]]]),
  );
}

/** Whether the shape folds, or which square is opposite the one that is asked about. */
export type Guess = boolean | number;

export const rightGuess = (state: FoldState): Guess =>
  state.asked === undefined ? foldsToCube(squaresOf(state)) : oppositeOf(squaresOf(state), state.asked);
