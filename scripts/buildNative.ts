/**
 * Compiles the app to Hermes bytecode for both phones, or for the one named, and checks that nothing in it needs a
 * browser or Node.
 */
import { readFile } from 'node:fs/promises';
import { SourceMap, type SourceMapPayload } from 'node:module';

import { expo } from './lib/expo';
import { compile, hasCompiler } from './lib/hermes';
import { main } from './lib/main';
import { builtFile, NATIVE_OUTPUT, PLATFORMS } from './lib/nativeBundles';
import { unreviewedGlobals } from './lib/phoneGlobals';

const UNWANTED = [
  { pattern: /three\.cjs$/, reason: 'it crashes Hermes at start-up' },
  { pattern: /canvaskit-wasm|react-native-web\//, reason: 'it is for browsers' },
  { pattern: /^\/(src|modules)\/.*\.web\.tsx?$/, reason: 'it is a web twin' },
  { pattern: /LocalPurchase/, reason: 'it gives Pro away' },
];

async function faultsOf(platform: string): Promise<string[]> {
  const script = await readFile(builtFile(platform, '.js'), 'utf8');
  const map: SourceMapPayload = JSON.parse(await readFile(builtFile(platform, '.js.map'), 'utf8'));
  const unwanted = UNWANTED.flatMap(({ pattern, reason }) => {
    const source = map.sources.find((name) => pattern.test(name));
    return source ? [`it must not hold ${source}, since ${reason}`] : [];
  });
  const globals = unreviewedGlobals(script, new SourceMap(map)).map(
    (use) => `${use}, which phones lack. Supply it, or review the use in scripts/lib/reviewedGlobals.ts`,
  );
  return [...unwanted, ...globals].map((fault) => `The ${platform} bundle: ${fault}.`);
}

main(async () => {
  const platforms = process.argv.length > 2 ? process.argv.slice(2) : PLATFORMS;
  if (platforms.some((name) => !PLATFORMS.includes(name))) throw new Error(`Choose from: ${PLATFORMS.join(', ')}.`);
  // Gradle and Xcode also bundle without minifying and then compile. Expo would do both, but keep no script to check.
  const printed = await expo([
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', NATIVE_OUTPUT, '--source-maps', '--no-bytecode', '--no-minify'],
  ]);
  console.log(printed.match(/.*Bundled.*/g)?.join('\n'));

  if (!hasCompiler) console.warn('This machine has no Hermes compiler, so the bundles stay JavaScript.');
  const [bytecode, faults] = await Promise.all([
    Promise.all(hasCompiler ? platforms.map((platform) => compile(builtFile(platform, '.js'))) : []),
    Promise.all(platforms.map(faultsOf)),
  ]);
  console.log(bytecode.join('\n'));
  if (faults.flat().length > 0) throw new Error(faults.flat().join('\n'));
});
