/** `npm test` runs every check, and `npm test -- lint unit` only those named. A failure does not stop the rest. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { requireChrome } from './lib/chrome';
import { hasEngine, NO_ENGINE } from './lib/hermes';
import { main } from './lib/main';
import { ROOT } from './lib/paths';

const jest = (projects: string) => (workers: number) => `jest --maxWorkers ${workers} --selectProjects ${projects}`;

const CHECKS = {
  format: () => 'prettier --check .',
  lint: () => 'npm run -s lint',
  types: () => 'tsc',
  unit: jest('unit'),
  screens: jest('ios android'),
  // Each worker's Chromium keeps more than one core busy.
  browser: (workers: number) => `playwright test --workers ${Math.min(workers, 2)}`,
  bundles: () => 'npm run -s build:native',
  phone: jest('phone'),
};
type Check = keyof typeof CHECKS;

/** Lanes run side by side, and the checks of each in order. `phone` walks what `bundles` has built. */
const LANES: Check[][] = [['browser'], ['unit', 'screens'], ['types', 'lint', 'format', 'bundles', 'phone']];
const MOST_CORES = 4;

interface Outcome {
  verdict: 'ok' | 'FAILED' | 'skipped';
  note: string;
}

/** With `alone` its output shows as it comes, and otherwise in one piece at its end. */
async function runCheck(name: Check, alone: boolean): Promise<Outcome> {
  const cores = Math.min(availableParallelism(), MOST_CORES);
  const command = CHECKS[name](alone ? cores : Math.ceil(cores / 2));
  console.log(`━━ ${name} starts: ${command}`);
  const start = Date.now();
  const child = spawn(command, { cwd: ROOT, shell: true, stdio: alone ? 'inherit' : ['ignore', 'pipe', 'pipe'] });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  console.log(`\n━━ ${name} ${status === 0 ? 'passed' : 'failed'}\n${Buffer.concat(output)}`);
  return { verdict: status === 0 ? 'ok' : 'FAILED', note: `${Math.round((Date.now() - start) / 1000)} s` };
}

main(async () => {
  const wanted = new Set(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS));
  const unknown = [...wanted].find((name) => !Object.hasOwn(CHECKS, name));
  if (unknown) throw new Error(`No check is named ${unknown}. Choose from: ${Object.keys(CHECKS).join(', ')}.`);
  if (wanted.has('phone') && hasEngine) wanted.add('bundles');
  // Before the slow checks, so that someone without a browser hears of it at once.
  if (wanted.has('browser')) requireChrome();

  const outcomes = new Map<string, Outcome>();
  const lanes = LANES.map((lane) => lane.filter((name) => wanted.has(name))).filter((lane) => lane.length > 0);
  async function runLane(lane: Check[]) {
    for (const name of lane) {
      const skipped = name === 'phone' && !hasEngine;
      outcomes.set(name, skipped ? { verdict: 'skipped', note: NO_ENGINE } : await runCheck(name, lanes.length === 1));
    }
  }
  await Promise.all(lanes.map(runLane));

  for (const name of Object.keys(CHECKS).filter((name) => wanted.has(name))) {
    const { verdict, note } = outcomes.get(name)!;
    console.log(`${verdict.padEnd(8)}${name.padEnd(9)}${note}`);
    if (verdict === 'FAILED') process.exitCode = 1;
  }
});
