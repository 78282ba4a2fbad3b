import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expo } from './expo';
import { ROOT } from './paths';

const BINARIES: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const binary: string | undefined = BINARIES[`${process.platform}-${process.arch}`];

/** hermes-engine-cli has no build for Linux on Arm. */
export const hasHermes = binary !== undefined;

const PRELUDE = path.join(__dirname, 'hermesPrelude.js');

/**
 * Bundles a TypeScript file with the app's own Metro configuration, runs it on the Hermes command line, and
 * returns what it logged. That Hermes is older than React Native's, so the bundle's syntax is lowered further.
 */
export async function runOnHermes(entry: string): Promise<string> {
  if (!binary) throw new Error(`hermes-engine-cli has no build for ${process.platform} on ${process.arch}.`);
  const folder = await mkdtemp(path.join(tmpdir(), 'solid-geometry-hermes-'));
  const bundle = path.join(folder, 'bundle.js');
  try {
    await expo(
      [
        'export:embed',
        ...['--entry-file', path.resolve(entry), '--bundle-output', bundle],
        ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
      ],
      { OLD_HERMES: '1', NODE_ENV: 'production' },
    );
    await writeFile(bundle, [await readFile(PRELUDE), await readFile(bundle)]);
    const hermes = path.join(ROOT, 'node_modules/hermes-engine-cli', binary);
    const { stdout } = await promisify(execFile)(hermes, ['-O', '-w', bundle], { maxBuffer: 2 ** 28 });
    return stdout;
  } finally {
    await rm(folder, { recursive: true });
  }
}
