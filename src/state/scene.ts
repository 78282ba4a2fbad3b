import type { Camera } from '../drawing/camera';
import type { Condition, Seed } from '../geometry/conditions/types';
import type { Marking } from '../geometry/model/marking';
import type { PointId } from '../geometry/model/types';
import type { SolidType } from '../geometry/solids/registry';
import type { Params } from '../reading/readSolid';

export const PRO_TOOLS = ['section', 'measure', 'spheres', 'path', 'nets', 'views', 'problems', 'classroom'] as const;

export type ProTool = (typeof PRO_TOOLS)[number];
export type Tool = 'viewer' | ProTool;

export const isProTool = (name: string): name is ProTool => PRO_TOOLS.some((tool) => tool === name);

/** Conditions that can all be met, and which of their figures is shown. */
export interface Built {
  conditions: Condition[];
  seed: Seed;
}

/** The text that a figure was read from. */
export interface PastedProblem {
  text: string;
  /** The words of the clauses that the user has chosen to do without. */
  setAside: string[];
  /** The part of the problem whose figure is shown. */
  part?: number;
}

/** What every tool works on: a solid, and the points that were added to it. */
export interface Subject extends Marking {
  solidType: SolidType;
  /** Always legal: the size panel hands on only what it could read. */
  params: Params;
  /** Given, the solid is made from these conditions, and its type and sizes mean nothing. */
  built?: Built;
  problem?: PastedProblem;
}

/** What is on a screen, as plain JSON. Saving adds a name, dates and a thumbnail. */
export interface Scene<State = unknown> extends Subject {
  /** Null until the user moves it: the textbook's view of whatever is shown. */
  camera: Camera | null;
  /** The time t of the scene's motion. */
  progress: number;
  showLabels: boolean;
  tool: Tool;
  /** The tool's own state. A classroom scene's names the tool that it came from, and holds that tool's state. */
  toolState: State;
}

export const subjectOf = ({ solidType, params, built, problem, marks, names }: Subject): Subject => ({
  solidType,
  params,
  built,
  problem,
  marks,
  names,
});

/** The type of a solid that is given by its sizes. Null for one that is made from conditions. */
export const sizedType = ({ solidType, built }: Subject): SolidType | null => (built ? null : solidType);

/** A scene of a solid with no added points, in the textbook's view. */
export function plainScene<State>(solidType: SolidType, params: Params, tool: Tool, toolState: State): Scene<State> {
  return { solidType, params, marks: [], names: {}, camera: null, progress: 0, showLabels: true, tool, toolState };
}

/** The points that a scene's tool has picked. Every tool that picks keeps them as `picks`. */
export function picksOf({ toolState }: Scene): readonly PointId[] {
  return (toolState as { picks?: PointId[] } | null)?.picks ?? [];
}

/** What a screen that shows a scene is opened with. */
export interface SceneParams {
  /** What to show. A null `toolState` starts from the tool's own beginning. */
  scene?: Scene;
  /** With no scene: the solid to start with, at its usual sizes. The cube by default. */
  solid?: SolidType;
  /** With no scene: what the new one has besides, or in place of, that solid. */
  start?: Partial<Subject>;
  /** The saved scene that this one was opened from, or last saved as. */
  savedId?: string;
  /** On the viewer: `scene` belongs to a Pro tool that is locked. */
  readOnly?: boolean;
}
