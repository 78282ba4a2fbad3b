import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expo } from './expo';
import { ROOT } from './paths';

const run = promisify(execFile);

const COMPILERS: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const compiler = COMPILERS[`${process.platform}-${process.arch}`];

/** React Native ships no Hermes compiler for Linux on Arm. */
export const hasCompiler = compiler !== undefined;

/** The program that tests/phone/engine builds: React Native's own Hermes, with expo-gl. */
const engine = process.env.PHONE_ENGINE;

export const hasEngine = Boolean(engine);
export const NO_ENGINE = 'PHONE_ENGINE is not set (see docs/phones.md)';

function requireEngine(): string {
  if (!engine) throw new Error(`Nothing can run on Hermes: ${NO_ENGINE}.`);
  return engine;
}

/** Compiles a script to optimised bytecode, as a release build does, and returns the path of that, beside the script. */
export async function compile(script: string, flags: string[] = []): Promise<string> {
  if (!compiler) throw new Error(`There is no Hermes compiler for ${process.platform} on ${process.arch}.`);
  const bytecode = script.replace(/\.js$/, '.hbc');
  const program = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', compiler);
  await run(program, ['-O', '-g0', '-w', ...flags, '-emit-binary', '-out', bytecode, script]);
  return bytecode;
}

export async function inTemporaryFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), 'solid-geometry-hermes-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Evaluates files in order in one fresh engine, and returns what they printed. They find `input` as a global. */
export async function runOnEngine(files: string[], input: unknown = null): Promise<string> {
  const program = requireEngine();
  return inTemporaryFolder(async (folder) => {
    const host = path.join(folder, 'host.js');
    const lines = [
      `globalThis.input = JSON.parse(${JSON.stringify(JSON.stringify(input))});`,
      'globalThis.nativeLoggingHook = (text) => print(text);',
      'globalThis.performance = { now: __now };',
    ];
    await writeFile(host, lines.join('\n'));
    try {
      return (await run(program, [host, ...files], { maxBuffer: 2 ** 28 })).stdout;
    } catch (error) {
      // The engine prints an uncaught exception where it prints everything else.
      const { stdout, message } = error as { stdout?: string; message: string };
      throw new Error(stdout || message);
    }
  });
}

/** Bundles and compiles a file of the project just as the app is for a release, and runs it on the engine. */
export async function runOnHermes(entry: string, input?: unknown): Promise<string> {
  requireEngine();
  return inTemporaryFolder(async (folder) => {
    const bundle = path.join(folder, 'bundle.js');
    await expo(
      [
        'export:embed',
        ...['--entry-file', path.resolve(entry), '--bundle-output', bundle],
        ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
      ],
      { NODE_ENV: 'production' },
    );
    return runOnEngine([await compile(bundle)], input);
  });
}
