import type { Camera } from '../figure/camera';
import type { Params } from '../geometry/solids/params';
import type { SolidType } from '../geometry/solids/registry';

export const PRO_TOOLS = ['section', 'measure', 'spheres', 'path', 'nets', 'views', 'problems', 'classroom'] as const;

export type ProTool = (typeof PRO_TOOLS)[number];
export type Tool = 'viewer' | ProTool;

/** What is on a screen, as plain JSON. Saving adds a name, dates and a thumbnail. */
export interface Scene<State = unknown> {
  solidType: SolidType;
  /** Always legal: the size panel hands on only what it could read. */
  params: Params;
  /** Null until the user moves it: the textbook's view of whatever is shown. */
  camera: Camera | null;
  /** The time t of the scene's motion. */
  progress: number;
  showLabels: boolean;
  tool: Tool;
  /** The tool's own state. A classroom scene's names the tool that it came from, and holds that tool's state. */
  toolState: State;
}
