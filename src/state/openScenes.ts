import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { History } from './history';
import type { Tool } from './scene';
import type { Thunk } from './store';

interface OpenScenes {
  /** The history of each screen in the stack that shows a scene, by the route's key. */
  byRoute: Partial<Record<string, History>>;
  /** Each tool's latest history, which outlives its screen so that the user can go from tool to tool and back. */
  byTool: Partial<Record<Tool, History>>;
}

const initialState: OpenScenes = { byRoute: {}, byTool: {} };

export const openScenes = createSlice({
  name: 'openScenes',
  initialState,
  reducers: {
    changed(state, { payload: { key, history } }: PayloadAction<{ key: string; history: History }>) {
      state.byRoute[key] = history;
      state.byTool[history.scene.tool] = history;
    },
    closed(state, { payload: key }: PayloadAction<string>) {
      delete state.byRoute[key];
    },
    startedAfresh(state) {
      state.byTool = {};
    },
  },
});

/** Changes the history of the screen with this route key, if it has one. */
export const changeHistory =
  (key: string, change: (history: History) => History): Thunk =>
  (dispatch, getState) => {
    const before = getState().openScenes.byRoute[key];
    const history = before && change(before);
    if (history && history !== before) dispatch(openScenes.actions.changed({ key, history }));
  };
