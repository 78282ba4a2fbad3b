import * as z from 'zod/mini';

import { EXTREMES, viewsOf, type StackViews } from '../../geometry/stacks/fromViews';
import { SIDE, stackOf, type Heights } from '../../geometry/stacks/stack';

const five = <Item extends z.ZodMiniType>(item: Item) => z.readonly(z.array(item).check(z.length(SIDE)));
const upTo = (most: number) => five(z.int().check(z.gte(0), z.lte(most)));

export const viewsState = z.object({
  /** The solid's front is the way that it is looked at, and not its upright pose. */
  turned: z.boolean(),
  dimensions: z.optional(z.boolean()),
  /** A stack of cubes takes the solid's place: the one of `heights`, or one that has the `views`. */
  cubes: z.optional(z.enum(['built', 'fromViews'])),
  heights: z.optional(five(upTo(SIDE))),
  views: z.optional(z.object({ front: upTo(SIDE), left: upTo(SIDE), top: five(upTo(1)) })),
  extreme: z.optional(z.enum(EXTREMES)),
  /** The stack is shown without its views. */
  alone: z.optional(z.boolean()),
});

export type ViewsState = z.infer<typeof viewsState>;

const padded = (rows: Heights, margin = 0) => stackOf((row, column) => rows[row - margin]?.[column - margin] ?? 0);
const EXAMPLE = [
  [2, 3, 1],
  [1, 1, 0],
];

export const NO_CUBES = padded([]);
export const NO_VIEWS = viewsOf(NO_CUBES);

const FIRST_HEIGHTS = padded(EXAMPLE, 1);
const FIRST_VIEWS = { ...viewsOf(padded(EXAMPLE)), left: NO_VIEWS.left };

export const heightsIn = ({ heights = FIRST_HEIGHTS }: ViewsState): Heights => heights;
export const viewsIn = ({ views = FIRST_VIEWS }: ViewsState): StackViews => views;

/** Turns to the solid or to a stack. An example is written into the state, so that a saved scene never depends on it. */
export function withSubject(state: ViewsState, cubes: ViewsState['cubes']): ViewsState {
  if (cubes === 'built') return { ...state, cubes, heights: heightsIn(state), alone: true };
  return cubes ? { ...state, cubes, views: viewsIn(state), alone: false } : { ...state, cubes };
}
