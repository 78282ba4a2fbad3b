import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import type { Scene } from '../../state/scene';
import { solidName } from '../../state/whichSolid';

const problemState = z.object({ problemId: z.int() });
const stackState = z.object({ cubes: z.string() });
const presentedState = z.object({ state: z.unknown() });

/** What a scene shows, in its own tool or in the classroom. */
function subjectName(scene: Scene, t: TFunction): string {
  const { tool, toolState } = scene;
  const state = tool === 'classroom' ? presentedState.safeParse(toolState).data?.state : toolState;
  const number = problemState.safeParse(state).data?.problemId;
  if (number !== undefined) return t('problems.numbered', { number });
  return t(stackState.safeParse(state).success ? 'stacks.name' : solidName(scene));
}

/** What a new saved scene is called: what it shows, and in which tool. */
export function defaultName(scene: Scene, t: TFunction): string {
  const subject = subjectName(scene, t);
  if (scene.tool === 'viewer') return subject;
  const tool = t(`home.tools.${scene.tool}.name`);
  return scene.tool === 'nets' ? tool : t('scenes.defaultName', { subject, tool });
}
