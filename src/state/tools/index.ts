// The registry. It loads every tool's geometry, so a tool's own page imports that tool's folder instead.
import { solidOf } from '../../geometry/solids/params';
import type { Scene, Tool } from '../scene';
import { presenting, type Presented, type PresentedTool } from './classroom';
import { measureModel } from './measure';
import { netsModel } from './nets';
import { pathModel } from './path';
import { problemsModel } from './problems';
import { sectionModel } from './section';
import { spheresModel } from './spheres';
import { presentStored, type Presentation, type ToolModel } from './types';
import { viewerModel } from './viewer';
import { viewsModel } from './views';
import { withSizes } from './withSizes';

const PRESENTED = {
  viewer: withSizes(viewerModel),
  section: withSizes(sectionModel),
  measure: withSizes(measureModel),
  spheres: withSizes(spheresModel),
  path: withSizes(pathModel),
  views: withSizes(viewsModel),
  nets: netsModel,
  problems: problemsModel,
};

type PresentedStates = { [T in PresentedTool]: ReturnType<(typeof PRESENTED)[T]['initial']> };

export type ClassroomState = Presented<PresentedStates>;

export const classroomModel = presenting<PresentedStates>(PRESENTED);

export interface ToolStates extends PresentedStates {
  classroom: ClassroomState;
}

const MODELS: { [T in Tool]: ToolModel<ToolStates[T]> } = { ...PRESENTED, classroom: classroomModel };

export const modelOf = <T extends Tool>(tool: T): ToolModel<ToolStates[T]> => MODELS[tool];

/** Throws if the scene's tool state is damaged. */
export const presentScene = ({ solidType, params, tool, toolState }: Scene): Presentation =>
  presentStored(modelOf(tool), toolState, solidOf(solidType, params));
