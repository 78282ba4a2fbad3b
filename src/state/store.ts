import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { notices } from './notices';
import { openScenes } from './openScenes';
import { FRESH_RECORDS, records, type Records } from './records';

export type Write = () => Promise<void>;

/** The latest unfinished write under each name. Functions cannot be kept in Redux's state. */
type Writes = Map<string, { write: Write; failed: boolean }>;

const reducer = combineSlices(records, openScenes, notices);

export function createStore(stored: Records = FRESH_RECORDS) {
  const writes: Writes = new Map();
  return configureStore({
    reducer,
    preloadedState: { records: stored },
    middleware: (defaults) => defaults({ thunk: { extraArgument: writes }, immutableCheck: false }),
    devTools: __DEV__,
  });
}

export type AppState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type Thunk<Result = void> = ThunkAction<Result, AppState, Writes, UnknownAction>;
