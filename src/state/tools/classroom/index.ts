import * as z from 'zod/mini';
import type { Solid } from '../../../geometry/solids/registry';
import { PRO_TOOLS, type Tool } from '../../scene';
import { stateOf, type ToolModel } from '../types';

export type PresentedTool = Exclude<Tool, 'classroom'>;

type States = Record<PresentedTool, unknown>;

/** One of the other tools, with a state of that tool's type. */
export type Presented<Of extends States, From extends PresentedTool = PresentedTool> = {
  [T in From]: { from: T; state: Of[T] };
}[From];

const schema = z.object({
  from: z.enum(['viewer', ...PRO_TOOLS.filter((tool) => tool !== 'classroom')]),
  state: z.unknown(),
});

/** The classroom shows whatever one of these tools would. */
export function presenting<Of extends States>(models: { [T in PresentedTool]: ToolModel<Of[T]> }): ToolModel<
  Presented<Of>
> {
  const open = <T extends PresentedTool>(from: T, stored: unknown, solid: Solid): Presented<Of, T> => ({
    from,
    state: stateOf(models[from], stored, solid),
  });
  return {
    read(stored, solid) {
      const { from, state } = schema.parse(stored);
      return open(from, state, solid);
    },
    initial: (solid) => open('viewer', null, solid),
    present: <T extends PresentedTool>(solid: Solid, { from, state }: Presented<Of, T>) =>
      models[from].present(solid, state),
  };
}
