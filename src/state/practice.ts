import { newId } from '../services/storage/newId';
import { now, removeKeys, writeEntries } from '../services/storage/records';
import { records } from './records';
import type { AppState, Thunk } from './store';
import {
  PROBLEM_STATUSES,
  problemProgresses,
  quizAttempts,
  quizScores,
  type ProblemStatus,
  type QuizAttempt,
  type QuizScore,
} from './stored/tables';
import { persist } from './writes';

export const ATTEMPTS_KEPT = 200;

export const quizScoreOf = (state: AppState): QuizScore => state.records.quizScore;

export const problemStatusOf = (state: AppState, problemId: number): ProblemStatus =>
  state.records.problems[problemId] ?? 'new';

export const recordQuizAttempt =
  (answer: Omit<QuizAttempt, 'id' | 'at'>): Thunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const attempt = { ...answer, id: newId(), at: now() };
    dispatch(records.actions.quizAnswered(attempt));
    return dispatch(
      persist(quizAttempts.key(attempt.id), async () => {
        await writeEntries([quizAttempts.entry(attempt), quizScores.entry(quizScoreOf(getState()))]);
        const oldest = (await quizAttempts.ids()).slice(0, -ATTEMPTS_KEPT);
        await removeKeys(oldest.map((id) => quizAttempts.key(id)));
      }),
    );
  };

export const resetQuizScore = (): Thunk<Promise<boolean>> => (dispatch, getState) => {
  dispatch(records.actions.quizScoreReset());
  return dispatch(persist('quiz score', () => quizScores.write(quizScoreOf(getState()))));
};

const setProblemStatus =
  (problemId: number, status: ProblemStatus): Thunk<Promise<boolean>> =>
  (dispatch) => {
    const progress = { problemId, status, updatedAt: now() };
    dispatch(records.actions.problemChanged(progress));
    return dispatch(persist(`problem ${problemId}`, () => problemProgresses.write(progress)));
  };

/** Covers the hint, the answer and the steps again. */
export const resetProblem = (problemId: number) => setProblemStatus(problemId, 'new');

/** Short of a reset, a problem's status only moves forward. */
export const advanceProblem =
  (problemId: number, status: ProblemStatus): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const reached = problemStatusOf(getState(), problemId);
    if (PROBLEM_STATUSES.indexOf(status) <= PROBLEM_STATUSES.indexOf(reached)) return true;
    return dispatch(setProblemStatus(problemId, status));
  };
