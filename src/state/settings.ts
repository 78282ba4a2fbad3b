import { records } from './records';
import type { Thunk } from './store';
import { storedSettings, type Settings } from './stored/tables';
import { persist } from './writes';

export const changeSettings =
  (change: Partial<Settings>): Thunk =>
  (dispatch, getState) => {
    dispatch(records.actions.settingsChanged(change));
    void dispatch(persist('settings', () => storedSettings.write(getState().records.settings)));
  };
