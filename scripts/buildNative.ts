/** Compiles the app to Hermes bytecode for both phones, and checks that nothing meant for a browser or Node got in. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expo } from './lib/expo';
import { hasHermes } from './lib/hermes';
import { main } from './lib/main';
import { ROOT } from './lib/paths';

const OUTPUT = path.join(ROOT, 'dist/native');
const PLATFORMS = ['ios', 'android'];

const UNWANTED = [
  { pattern: /three\.cjs$/, reason: 'it crashes Hermes at start-up' },
  { pattern: /canvaskit-wasm|react-native-web\//, reason: 'it is for browsers' },
  { pattern: /^\/(src|modules)\/.*\.web\.tsx?$/, reason: 'it is a web twin' },
  { pattern: /LocalPurchase/, reason: 'it gives Pro away' },
];

async function checkSources(platform: string): Promise<void> {
  const folder = path.join(OUTPUT, '_expo/static/js', platform);
  const map = (await readdir(folder)).find((file) => file.endsWith('.map'));
  if (!map) throw new Error(`No ${platform} bundle was written.`);
  const { sources } = JSON.parse(await readFile(path.join(folder, map), 'utf8')) as { sources: string[] };
  for (const { pattern, reason } of UNWANTED) {
    const source = sources.find((name) => pattern.test(name));
    if (source) throw new Error(`The ${platform} bundle must not hold ${source}: ${reason}.`);
  }
}

main(async () => {
  // React Native's compiler is missing on the same machines as the command-line Hermes.
  if (!hasHermes) console.warn('This machine has no Hermes compiler, so the bundles stay JavaScript.');
  const printed = await expo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT, '--source-maps'],
    ...(hasHermes ? [] : ['--no-bytecode']),
  ]);
  console.log(
    printed
      .split('\n')
      .filter((line) => /Bundled|\.(hbc|js) \(/.test(line))
      .join('\n'),
  );
  await Promise.all(PLATFORMS.map(checkSources));
});
