import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Scene } from './scene';

/** The scene of each screen in the stack that has changed since it opened, by the route's key. */
const initialState: Partial<Record<string, Scene>> = {};

export const openScenes = createSlice({
  name: 'openScenes',
  initialState,
  reducers: {
    changed(state, { payload }: PayloadAction<{ key: string; scene: Scene }>) {
      state[payload.key] = payload.scene;
    },
    closed(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});
