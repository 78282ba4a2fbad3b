import { notices } from './notices';
import type { Thunk, Write } from './store';

const publishFailures = (): Thunk => (dispatch, getState, writes) => {
  const failed = [...writes].filter(([, { failed }]) => failed).map(([name]) => name);
  if (failed.length + getState().notices.failedWrites.length > 0) dispatch(notices.actions.failedWritesChanged(failed));
};

/**
 * Runs a write and says whether it worked. One that fails is reported to the user, who can have it run again, until a
 * later write under the same name takes its place. Whatever must follow a success therefore belongs inside `write`.
 */
export const persist =
  (name: string, write: Write): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, writes) => {
    const attempt = { write, failed: false };
    writes.set(name, attempt);
    dispatch(publishFailures());
    try {
      await write();
      if (writes.get(name) === attempt) writes.delete(name);
    } catch {
      attempt.failed = true;
      dispatch(publishFailures());
    }
    return !attempt.failed;
  };

export const retryFailedWrites = (): Thunk<Promise<void>> => async (dispatch, _getState, writes) => {
  const failed = [...writes].filter(([, { failed }]) => failed);
  await Promise.all(failed.map(([name, { write }]) => dispatch(persist(name, write))));
};

export const abandonWrites =
  (names: readonly string[]): Thunk =>
  (dispatch, _getState, writes) => {
    names.forEach((name) => writes.delete(name));
    dispatch(publishFailures());
  };
