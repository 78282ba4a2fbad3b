import { readFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from 'esbuild';
import peggy from 'peggy';

import { ROOT } from './paths';

const FOLDER = path.join(ROOT, 'src/reading/problem/grammar');
/** The first holds the rule to start from. */
const SOURCES = ['clauses', 'predicates', 'phrases', 'words', 'formulas'];

export const PARSER_FILE = path.join(FOLDER, 'parser.generated.js');

/** The parser of problems' clauses, as the source of a module. */
export function compileGrammar(): string {
  const sources = SOURCES.map((source) => ({
    source,
    text: readFileSync(path.join(FOLDER, `${source}.peggy`), 'utf8'),
  }));
  const { code } = transformSync(peggy.generate(sources, { output: 'source', format: 'es' }), {
    minify: true,
    charset: 'utf8',
  });
  return `/* eslint-disable */\n// Made by \`npm run grammar\` from the .peggy files beside it.\n${code}`;
}
