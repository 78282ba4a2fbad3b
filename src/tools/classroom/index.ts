import * as z from 'zod/mini';
import type { Solid } from '../../geometry/solids/registry';
import { PRO_TOOLS, type Tool } from '../../state/scene';
import { presentWhole, stateOf, type ToolDefinition } from '../types';
import { lessonSchema, type Lesson } from './lesson';

export type PresentedTool = Exclude<Tool, 'classroom'>;

type States = Record<PresentedTool, unknown>;

/** One of the other tools, with a state of that tool's type. */
export type Presented<Of extends States, From extends PresentedTool = PresentedTool> = {
  [T in From]: { from: T; state: Of[T]; lesson?: Lesson };
}[From];

const schema = z.object({
  from: z.enum(['viewer', ...PRO_TOOLS.filter((tool) => tool !== 'classroom')]),
  state: z.unknown(),
  lesson: z.optional(lessonSchema),
});

/** The classroom shows whatever one of these tools would, and with an open lesson all that it could. */
export function presenting<Of extends States>(definitions: {
  [T in PresentedTool]: ToolDefinition<Of[T]>;
}): ToolDefinition<Presented<Of>> {
  const open = <T extends PresentedTool>(from: T, stored: unknown, solid: Solid): Presented<Of, T> => ({
    from,
    state: stateOf(definitions[from], stored, solid),
  });
  const whole = <T extends PresentedTool>(solid: Solid, { from, state }: Presented<Of, T>) =>
    presentWhole(definitions[from], solid, state);
  return {
    read(stored, solid) {
      const { from, state, lesson } = schema.parse(stored);
      return { ...open(from, state, solid), ...(lesson && { lesson }) };
    },
    initial: (solid) => open('viewer', null, solid),
    present: <T extends PresentedTool>(solid: Solid, shown: Presented<Of, T>) =>
      shown.lesson?.open ? whole(solid, shown) : definitions[shown.from].present(solid, shown.state),
    whole,
  };
}
