import { now } from '../services/storage/records';
import { hasPro } from './purchases';
import { records } from './records';
import type { ProTool } from './scene';
import type { AppState, Thunk } from './store';
import { trialUses, type TrialUse } from './stored/tables';
import { abandonWrites, persist } from './writes';

export type Access = 'pro' | TrialUse['state'];

export const accessTo = (state: AppState, tool: ProTool): Access =>
  hasPro(state) ? 'pro' : (state.records.trials[tool]?.state ?? 'unused');

const startOf = (tool: ProTool) => `start ${tool}`;

/** The trial counts as started only once it is stored, so that killing the app cannot give it back. */
export const startTrial =
  (toolId: ProTool): Thunk<Promise<boolean>> =>
  (dispatch) =>
    dispatch(
      persist(startOf(toolId), async () => {
        const trial: TrialUse = { toolId, state: 'inUse', startedAt: now() };
        await trialUses.write(trial);
        dispatch(records.actions.trialChanged(trial));
      }),
    );

/** Keeps a later retry from spending the trial of a tool that the user has left unopened. */
export const abandonTrialStart = (tool: ProTool): Thunk => abandonWrites([startOf(tool)]);

/** Ends the running trial of every tool that is not open. At launch none is, which ends those that a kill cut short. */
export const endTrialsOutside =
  (openScreens: readonly string[]): Thunk =>
  (dispatch, getState) => {
    for (const trial of Object.values(getState().records.trials)) {
      if (trial.state !== 'inUse' || openScreens.includes(trial.toolId)) continue;
      const ended: TrialUse = { ...trial, state: 'used' };
      dispatch(records.actions.trialChanged(ended));
      // A failure loses nothing: the next launch finds the trial running and ends it again.
      trialUses.write(ended).catch(() => undefined);
    }
  };
