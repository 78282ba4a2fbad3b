/** `npm test` runs every check, and `npm test -- lint unit` only those named. A failure does not stop the rest. */
import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { requireChrome } from './lib/chrome';
import { main } from './lib/main';
import { ROOT } from './lib/paths';

const workers = Math.min(availableParallelism(), 4);
const jest = (projects: string) => `jest --maxWorkers ${workers} --selectProjects ${projects}`;

const CHECKS: Record<string, string> = {
  format: 'prettier --check .',
  lint: 'npm run -s lint',
  types: 'tsc',
  unit: jest('unit'),
  screens: jest('ios android'),
  hermes: jest('hermes'),
  browser: `playwright test --workers ${Math.min(workers, 2)}`,
  bundles: 'npm run -s build:native',
};

function runCheck(name: string) {
  console.log(`\n━━ ${name}: ${CHECKS[name]}`);
  const start = Date.now();
  const { status } = spawnSync(CHECKS[name], { cwd: ROOT, shell: true, stdio: 'inherit' });
  return { name, passed: status === 0, seconds: Math.round((Date.now() - start) / 1000) };
}

main(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
  const unknown = names.find((name) => !Object.hasOwn(CHECKS, name));
  if (unknown) throw new Error(`No check is named ${unknown}. Choose from: ${Object.keys(CHECKS).join(', ')}.`);
  // Before the slow checks, so that someone without a browser hears of it at once.
  if (names.includes('browser')) requireChrome();

  const results = names.map(runCheck);
  console.log();
  for (const { name, passed, seconds } of results) {
    console.log(`${passed ? 'ok    ' : 'FAILED'} ${name.padEnd(8)} ${seconds} s`);
  }
  if (results.some(({ passed }) => !passed)) process.exitCode = 1;
});
