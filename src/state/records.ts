import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../services/purchase/entitlement';
import type { ProTool } from './scene';
import type { ProblemProgress, ProblemStatus, QuizScore, Settings, TrialUse } from './stored/tables';

/** The small records, which are read at start-up and kept in memory. */
export interface Records {
  settings: Settings;
  entitlement: Entitlement | null;
  /** A tool that is absent has not been tried. */
  trials: Partial<Record<ProTool, TrialUse>>;
  quizScore: QuizScore;
  /** By problem id. One that is absent is new. */
  problems: Partial<Record<number, ProblemStatus>>;
}

export const FRESH_RECORDS: Records = {
  settings: { labelStyle: 'subscript', hiddenStyle: 'dashed' },
  entitlement: null,
  trials: {},
  quizScore: { answered: 0, correct: 0 },
  problems: {},
};

export const records = createSlice({
  name: 'records',
  initialState: FRESH_RECORDS,
  reducers: {
    /** Another tab has written. A trial runs only in the tab that started it. */
    reread(state, { payload }: PayloadAction<Records>) {
      const trials: Records['trials'] = {};
      for (const trial of Object.values(payload.trials)) {
        trials[trial.toolId] = trial.state === 'inUse' ? { ...trial, state: 'used' } : trial;
      }
      for (const trial of Object.values(current(state.trials)))
        if (trial.state === 'inUse') trials[trial.toolId] = trial;
      return { ...payload, trials };
    },
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.settings, payload);
    },
    entitlementChanged(state, { payload }: PayloadAction<Entitlement>) {
      state.entitlement = payload;
    },
    trialChanged(state, { payload }: PayloadAction<TrialUse>) {
      state.trials[payload.toolId] = payload;
    },
    trialReturned(state, { payload: tool }: PayloadAction<ProTool>) {
      delete state.trials[tool];
    },
    quizAnswered({ quizScore }, { payload }: PayloadAction<{ correct: boolean }>) {
      quizScore.answered += 1;
      if (payload.correct) quizScore.correct += 1;
    },
    quizScoreReset(state) {
      state.quizScore = FRESH_RECORDS.quizScore;
    },
    problemChanged(state, { payload }: PayloadAction<ProblemProgress>) {
      state.problems[payload.problemId] = payload.status;
    },
  },
});
