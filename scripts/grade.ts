/** Grades files of problems, each a JSON array of `{id, text, expect: {value}}`, through the `problem` tool of `solve`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { hermesResults } from '../bench/lib/compute';
import { formatRow } from '../bench/lib/results';
import { readProblem } from '../src/reading/problem/readProblem';
import { shownText } from '../src/reading/problem/shownText';
import { answer } from '../tools/solve/answer';
import { hasEngine, NO_ENGINE } from './lib/hermes';
import { main } from './lib/main';
import { ROOT } from './lib/paths';

interface Problem {
  id: string;
  text: string;
  expect: { value: number };
}

interface Reply {
  answers?: { value: number; exact: string | null }[];
  error?: string;
}

const TOLERANCE = 1e-6;

const { values: options, positionals: files } = parseArgs({
  allowPositionals: true,
  options: { list: { type: 'boolean' }, time: { type: 'boolean' }, 'set-aside': { type: 'boolean' } },
});

/** Every third problem, which shows how well the reader carries over as long as nobody looks at it. */
const isSetAside = (index: number) => Boolean(options['set-aside']) && index % 3 === 2;

function verdictOn({ answers, error }: Reply, wanted: number): string {
  if (!answers) return error ?? 'failed';
  const match = answers.find(({ value }) => Math.abs(value - wanted) <= TOLERANCE * Math.max(1, Math.abs(wanted)));
  if (!match) return 'wrong';
  return answers.length > 1 ? 'among several' : match.exact === null ? 'right, not exact' : 'right, exact';
}

function unreadIn(text: string): string[] {
  const reading = readProblem(text);
  return reading.ok
    ? reading.value.clauses.filter(({ role }) => role === 'unread').map(({ span }) => shownText(text, span))
    : [];
}

function printTotals(title: string, verdicts: string[]): void {
  const count = (start: string) => verdicts.filter((verdict) => verdict.startsWith(start)).length;
  const counts = [...new Set(['wrong', ...verdicts])].sort().map((verdict) => `${count(verdict)} ${verdict}`);
  const share = Math.round((100 * count('right')) / verdicts.length);
  console.log(`${title}: ${count('right')} of ${verdicts.length} right (${share}%): ${counts.join('; ')}`);
}

function grade(file: string, problems: Problem[]): void {
  const verdicts = problems.map(({ id, text, expect }, index) => {
    const question = { tool: 'problem', text };
    const reply: Reply = answer(question);
    const verdict = verdictOn(reply, expect.value);
    if (verdict === 'wrong') process.exitCode = 1;
    if (verdict === 'wrong' || (options.list && !isSetAside(index) && verdict !== 'right, exact')) {
      const details = reply.answers
        ? `${reply.answers.map(({ value }) => value)} for ${expect.value}`
        : unreadIn(text).join(' | ');
      console.log(`${index} (${id}) ${verdict} ${details}`);
    }
    return verdict;
  });
  printTotals(
    file,
    verdicts.filter((_, index) => !isSetAside(index)),
  );
  if (options['set-aside'])
    printTotals(
      '  set aside',
      verdicts.filter((_, index) => isSetAside(index)),
    );
}

main(async () => {
  if (files.length === 0) throw new Error('Usage: npm run -s grade -- [--list] [--set-aside] [--time] <file>…');
  if (options.time && !hasEngine) throw new Error(`Nothing can be timed: ${NO_ENGINE}.`);
  for (const file of files) {
    const problems: Problem[] = JSON.parse(readFileSync(file, 'utf8'));
    grade(file, problems);
    if (!options.time) continue;
    const texts = problems.map(({ text }) => text);
    const times = await hermesResults(path.join(ROOT, 'bench/reading.compute.ts'), texts);
    console.log(times.map(formatRow).join('\n'));
  }
});
