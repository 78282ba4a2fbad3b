import { purchaseService } from '../services/purchase';
import { onChangeInOtherTab } from '../services/storage/otherTabs';
import { ONLY, valueOf } from '../services/storage/records';
import { FRESH_RECORDS, records, type Records } from './records';
import { PRO_TOOLS } from './scene';
import { createStore, type AppStore, type Thunk } from './store';
import { PROBLEM_COUNT, problemProgresses, quizScores, storedSettings, trialUses } from './stored/tables';

async function readTrials(): Promise<Records['trials']> {
  const trials: Records['trials'] = {};
  (await trialUses.readMany(PRO_TOOLS)).forEach((reading, index) => {
    const toolId = PRO_TOOLS[index];
    // A record is written only when a trial starts, so one that cannot be read stands for a used trial.
    if (reading.status !== 'missing') trials[toolId] = valueOf(reading) ?? { toolId, state: 'used', startedAt: null };
  });
  return trials;
}

async function readProblems(): Promise<Records['problems']> {
  const ids = Array.from({ length: PROBLEM_COUNT }, (_, index) => String(index + 1));
  const found = (await problemProgresses.readMany(ids)).flatMap((reading) => valueOf(reading) ?? []);
  return Object.fromEntries(found.map(({ problemId, status }) => [problemId, status]));
}

async function readRecords(): Promise<Records> {
  const [settings, entitlement, trials, quizScore, problems] = await Promise.all([
    storedSettings.read(ONLY),
    purchaseService.currentEntitlement(),
    readTrials(),
    quizScores.read(ONLY),
    readProblems(),
  ]);
  return {
    settings: valueOf(settings) ?? FRESH_RECORDS.settings,
    entitlement,
    trials,
    quizScore: valueOf(quizScore) ?? FRESH_RECORDS.quizScore,
    problems,
  };
}

/** The store with the small records read in. No scene is read. */
export const openStore = async (): Promise<AppStore> => createStore(await readRecords());

/** Keeps the small records up with other tabs, so that no write starts from an old value. Returns the way to stop. */
export const followOtherTabs = (): Thunk<() => void> => (dispatch) =>
  onChangeInOtherTab(async () => dispatch(records.actions.reread(await readRecords())));
