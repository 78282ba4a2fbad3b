import { now, removeKeys } from '../services/storage/records';
import { hasPro } from './purchases';
import { records } from './records';
import type { ProTool } from './scene';
import type { AppState, Thunk } from './store';
import { trialUses, type TrialUse } from './stored/tables';
import { abandonWrites, persist } from './writes';

export type Access = 'pro' | TrialUse['state'];

export const accessTo = (state: AppState, tool: ProTool): Access =>
  hasPro(state) ? 'pro' : (state.records.trials[tool]?.state ?? 'unused');

/** Whether opening a tool would spend its trial or lead to the paywall. */
export const needsUnlocking = (access: Access): boolean => access === 'unused' || access === 'used';

const writeName = (tool: ProTool) => `trial ${tool}`;

/** Makes a trial unused again, because its tool did not open or did not work. */
export const returnTrial =
  (tool: ProTool): Thunk =>
  (dispatch) => {
    dispatch(records.actions.trialReturned(tool));
    void dispatch(persist(writeName(tool), () => removeKeys([trialUses.key(tool)])));
  };

/**
 * The trial counts as started only once it is stored, so that killing the app cannot give it back. Once the user has
 * `left` the unopened tool, neither a write that is under way nor a later retry spends it.
 */
export const startTrial =
  (toolId: ProTool, left: AbortSignal): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    if (left.aborted) return false;
    left.addEventListener('abort', () => dispatch(abandonWrites([writeName(toolId)])));
    return dispatch(
      persist(writeName(toolId), async () => {
        const trial: TrialUse = { toolId, state: 'inUse', startedAt: now() };
        await trialUses.write(trial);
        if (left.aborted) dispatch(returnTrial(toolId));
        else dispatch(records.actions.trialChanged(trial));
      }),
    );
  };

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
