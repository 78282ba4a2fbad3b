import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './paths';

/** The text of every file below a folder of the project, by its path. */
export const sourcesIn = (folder: string): [file: string, text: string][] =>
  readdirSync(path.join(ROOT, folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && /\.(tsx?|json|peggy)$/.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .map((file) => [path.relative(ROOT, file), readFileSync(file, 'utf8')]);

const COMMENT = /\/\*[^]*?\*\/|^\s*\/\/.*/gm;

const textIn = (folder: string) =>
  sourcesIn(folder)
    .map(([, text]) => text.replace(COMMENT, ''))
    .join('');

/** Printable ASCII, every other character of the string table and the bundled content, and the words that problems use. */
export function bundledCharacters(): string[] {
  const ascii = Array.from({ length: 95 }, (_, i) => String.fromCharCode(32 + i));
  const inProblems = textIn('src/reading/problem').match(/\p{Script=Han}/gu) ?? [];
  const all = new Set([...ascii, ...textIn('src/locales'), ...textIn('src/content'), ...inProblems]);
  return [...all].filter((character) => character >= ' ').sort();
}
