import * as z from 'zod/mini';
import { solidOf } from '../../geometry/solids/params';
import type { Solid } from '../../geometry/solids/registry';
import { PRO_TOOLS, type Scene, type Tool } from '../scene';
import { measureModel } from './measure';
import { netsModel } from './nets';
import { sectionModel } from './section';
import { pathModel } from './path';
import { problemsModel } from './problems/model';
import { spheresModel } from './spheres';
import type { Presentation, ToolModel } from './types';
import { viewerModel } from './viewer';
import { viewsModel } from './views';

export interface ClassroomState {
  from: Tool;
  state: unknown;
}

const classroomState = z.object({
  from: z.enum(['viewer', ...PRO_TOOLS.filter((tool) => tool !== 'classroom')]),
  state: z.unknown(),
});

const stateOf = (tool: Tool, stored: unknown, solid: Solid): unknown =>
  stored === null ? modelOf(tool).initial(solid) : modelOf(tool).read(stored, solid);

/** The classroom shows whatever another tool would. */
export const classroomModel: ToolModel<ClassroomState> = {
  read(stored, solid) {
    const { from, state } = classroomState.parse(stored);
    return { from, state: stateOf(from, state, solid) };
  },
  initial: (solid) => ({ from: 'viewer', state: modelOf('viewer').initial(solid) }),
  present: (solid, { from, state }) => modelOf(from).present(solid, state),
};

const MODELS: Record<Tool, ToolModel<unknown>> = {
  viewer: viewerModel,
  classroom: classroomModel,
  measure: measureModel,
  nets: netsModel,
  section: sectionModel,
  path: pathModel,
  problems: problemsModel,
  spheres: spheresModel,
  views: viewsModel,
};

export const modelOf = (tool: Tool): ToolModel<unknown> => MODELS[tool];

/** Throws if the scene's tool state is damaged. */
export function presentScene({ solidType, params, tool, toolState }: Scene): Presentation {
  const solid = solidOf(solidType, params);
  return modelOf(tool).present(solid, stateOf(tool, toolState, solid));
}
