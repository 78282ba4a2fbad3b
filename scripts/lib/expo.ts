import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT } from './paths';

/** Runs Expo's command line with no network and no telemetry, and returns what it printed. */
export async function expo(args: string[], settings: Record<string, string> = {}): Promise<string> {
  const cli = path.join(ROOT, 'node_modules/expo/bin/cli');
  const env = { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], { cwd: ROOT, env });
  return stdout;
}
