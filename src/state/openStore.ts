import { purchaseService } from '../services/purchase';
import { ONLY, valueOf } from '../services/storage/records';
import { FRESH_RECORDS, type Records } from './records';
import { PRO_TOOLS } from './scene';
import { createStore, type AppStore } from './store';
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

/** The store with the small records read in. No scene is read. */
export async function openStore(): Promise<AppStore> {
  const [settings, entitlement, trials, quizScore, problems] = await Promise.all([
    storedSettings.read(ONLY),
    purchaseService.currentEntitlement(),
    readTrials(),
    quizScores.read(ONLY),
    readProblems(),
  ]);
  return createStore({
    settings: valueOf(settings) ?? FRESH_RECORDS.settings,
    entitlement,
    trials,
    quizScore: valueOf(quizScore) ?? FRESH_RECORDS.quizScore,
    problems,
  });
}
