import type { SourceMap, SourceMapping } from 'node:module';

import { parse, type Node } from 'acorn';
import { analyze } from 'eslint-scope';

import builtins from './hermesBuiltins.json';
import { HARMLESS, POLYFILLS, SUPPLIED } from './reviewedGlobals';

/** The library that a source belongs to, or for the app's own the file. What is no file is the bundler's own. */
const ownerOf = (source = '') =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? (source.startsWith('/') ? source : 'metro');

/** Each use of a global that a phone lacks, by a library or file whose use of it has not been reviewed. */
export function unreviewedGlobals(script: string, map: SourceMap): string[] {
  const polyfilled = Object.keys(POLYFILLS).filter((name) => map.payload.sources.includes(POLYFILLS[name]));
  const present = new Set([...builtins.globalThis.split(' '), ...SUPPLIED, ...polyfilled]);
  const program = parse(script, { ecmaVersion: 'latest', ranges: true, locations: true }) as Parameters<
    typeof analyze
  >[0];
  const { globalScope } = analyze(program, { ecmaVersion: 2022, optimistic: true, ignoreEval: true });

  const uses = new Set<string>();
  for (const { identifier } of globalScope!.through) {
    const { name, start, loc } = identifier as Node & typeof identifier;
    // Asking for the type of a missing global is safe.
    if (present.has(name) || globalScope!.set.has(name) || script.endsWith('typeof ', start)) continue;
    const { originalSource } = map.findEntry(loc!.start.line - 1, loc!.start.column) as SourceMapping;
    const owner = ownerOf(originalSource);
    if (!HARMLESS[owner]?.includes(name)) uses.add(`${owner} uses ${name}`);
  }
  return [...uses].sort();
}
