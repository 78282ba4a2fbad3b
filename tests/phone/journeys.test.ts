import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { compile, hasEngine, inTemporaryFolder, runOnEngine } from '../../scripts/lib/hermes';
import { builtFile, PLATFORMS } from '../../scripts/lib/nativeBundles';

const JOURNEYS = path.join(__dirname, 'journeys');
const pictures = process.env.PHONE_PICTURES;
const walk = { steps: Number(process.env.WALK_STEPS ?? 10), seed: Number(process.env.WALK_SEED ?? 1) };

/** The stand-ins and the journey come before the app's bytecode, and the call that starts the journey after it. */
async function filesFor(journey, platform, folder) {
  const [script, start] = ['journey.js', 'start.js'].map((name) => path.join(folder, name));
  // Hermes loses the result of an async arrow function that destructures its parameters.
  const supported = { 'async-await': false };
  await build({
    entryPoints: [path.join(JOURNEYS, `${journey}.ts`)],
    outfile: script,
    bundle: true,
    target: 'es2020',
    supported,
  });
  writeFileSync(start, 'walk();');
  // Without the flag, Hermes takes `let` for `var`. In the app, Babel has already seen to that.
  return [await compile(script, ['-Xes6-block-scoping']), builtFile(platform, '.hbc'), start];
}

const travel = (journey, platform) =>
  inTemporaryFolder(async (folder) => {
    if (pictures) mkdirSync(pictures, { recursive: true });
    const files = await filesFor(journey, platform, folder);
    for (let launchIndex = 0, last = { more: true }; last.more; launchIndex++) {
      const printed = await runOnEngine(files, { platform, launchIndex, disk: last.disk, pictures, walk });
      last = JSON.parse(printed.trim().split('\n').at(-1));
      if (last.fault) throw new Error(last.fault);
    }
  });

const journeys = readdirSync(JOURNEYS).map((file) => path.basename(file, '.ts'));

(hasEngine ? test.concurrent : test.skip).each(
  journeys.flatMap((name) => PLATFORMS.map((platform) => [name, platform])),
)('%s on %s', travel);
