import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './paths';

/** The text of every file below a folder of the project, by its path. */
export const sourcesIn = (folder: string): [file: string, text: string][] =>
  readdirSync(path.join(ROOT, folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && /\.(tsx?|json)$/.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .map((file) => [path.relative(ROOT, file), readFileSync(file, 'utf8')]);

const COMMENT = /\/\*[^]*?\*\/|^\s*\/\/.*/gm;

/** Printable ASCII, and every other character of the string table and the bundled content outside their comments. */
export function bundledCharacters(): string[] {
  const ascii = Array.from({ length: 95 }, (_, i) => String.fromCharCode(32 + i));
  const texts = [...sourcesIn('src/locales'), ...sourcesIn('src/content')].map(([, text]) => text.replace(COMMENT, ''));
  return [...new Set([...ascii, ...texts.join('')])].filter((character) => character >= ' ').sort();
}
