import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TextKey } from '../locales/keys';

interface Notices {
  /** A passing message. Each is a new object, so that repeating one shows it anew. */
  message: { key: TextKey } | null;
  /** The writes that failed and wait for a retry. */
  failedWrites: string[];
}

const initialState: Notices = { message: null, failedWrites: [] };

export const notices = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    announced(state, { payload: key }: PayloadAction<TextKey>) {
      state.message = { key };
    },
    faded(state) {
      state.message = null;
    },
    failedWritesChanged(state, { payload }: PayloadAction<string[]>) {
      state.failedWrites = payload;
    },
  },
});

/** Shows a passing message on whatever screen is on top. */
export const announce = notices.actions.announced;
