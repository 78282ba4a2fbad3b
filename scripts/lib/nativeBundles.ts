import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from './paths';

export const PLATFORMS = ['ios', 'android'];
export const NATIVE_OUTPUT = path.join(ROOT, 'dist/native');

/** A file that `npm run build:native` wrote for a platform: its script, the script's map, or its bytecode. */
export function builtFile(platform: string, ending: '.js' | '.js.map' | '.hbc'): string {
  const folder = path.join(NATIVE_OUTPUT, '_expo/static/js', platform);
  const file = existsSync(folder) && readdirSync(folder).find((name) => name.endsWith(ending));
  if (!file) throw new Error(`There is no ${ending} file for ${platform}. Run: npm run build:native`);
  return path.join(folder, file);
}
