// The registry. It loads every tool's geometry, so a tool's own page imports that tool's folder instead.
import type { Scene, Tool } from '../state/scene';
import { solidOfScene } from '../state/subject';
import { builderTool } from './builder';
import { type Presented, type PresentedTool, presenting } from './classroom';
import { measureTool } from './measure';
import { netsTool } from './nets';
import { pathTool } from './path';
import { problemsTool } from './problems';
import { sectionTool } from './section';
import { spheresTool } from './spheres';
import { type Presentation, presentStored, type ToolDefinition } from './types';
import { viewsTool } from './views';
import { withGivens } from './withGivens';

const PRESENTED = {
  viewer: withGivens(builderTool),
  section: withGivens(sectionTool),
  measure: withGivens(measureTool),
  spheres: withGivens(spheresTool),
  path: withGivens(pathTool),
  views: withGivens(viewsTool),
  nets: netsTool,
  problems: problemsTool,
};

type PresentedStates = { [T in PresentedTool]: ReturnType<(typeof PRESENTED)[T]['initial']> };

export type ClassroomState = Presented<PresentedStates>;

export const classroomTool = presenting<PresentedStates>(PRESENTED);

export interface ToolStates extends PresentedStates {
  classroom: ClassroomState;
}

const TOOLS: { [T in Tool]: ToolDefinition<ToolStates[T]> } = { ...PRESENTED, classroom: classroomTool };

export const definitionOf = <T extends Tool>(tool: T): ToolDefinition<ToolStates[T]> => TOOLS[tool];

/** Throws if the scene's tool state is damaged. */
export const presentScene = (scene: Scene): Presentation =>
  presentStored(definitionOf(scene.tool), scene.toolState, solidOfScene(scene));
