import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import type { Scene } from '../../state/scene';

const problemState = z.object({ problemId: z.int() });
const presentedState = z.object({ state: z.unknown() });

/** The number of the problem that a scene shows, in its own tool or in the classroom. */
function problemNumber({ tool, toolState }: Scene): number | undefined {
  const state = tool === 'classroom' ? presentedState.safeParse(toolState).data?.state : toolState;
  return problemState.safeParse(state).data?.problemId;
}

/** What a new saved scene is called: what it shows, and in which tool. */
export function defaultName(scene: Scene, t: TFunction): string {
  const number = problemNumber(scene);
  const subject = number === undefined ? t(`solids.${scene.solidType}`) : t('problems.numbered', { number });
  if (scene.tool === 'viewer') return subject;
  const tool = t(`home.tools.${scene.tool}.name`);
  return scene.tool === 'nets' ? tool : t('scenes.defaultName', { subject, tool });
}
