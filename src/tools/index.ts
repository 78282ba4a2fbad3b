// The registry. It loads every tool's geometry, so a tool's own page imports that tool's folder instead.
import type { Scene, Tool } from '../state/scene';
import { solidOfScene } from '../state/subject';
import { type Presented, type PresentedTool, presenting } from './classroom';
import { measureTool } from './measure';
import { netsTool } from './nets';
import { pathTool } from './path';
import { problemsTool } from './problems';
import { sectionTool } from './section';
import { spheresTool } from './spheres';
import { type Presentation, presentStored, type ToolDefinition } from './types';
import { viewerTool } from './viewer';
import { viewsTool } from './views';
import { withSizes } from './withSizes';

const PRESENTED = {
  viewer: withSizes(viewerTool),
  section: withSizes(sectionTool),
  measure: withSizes(measureTool),
  spheres: withSizes(spheresTool),
  path: withSizes(pathTool),
  views: withSizes(viewsTool),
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
