import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { hasEngine, runOnHermes } from '../../scripts/lib/hermes';
import builtins from '../../scripts/lib/hermesBuiltins.json';
import { answer } from '../../tools/solve/answer';

const CASES = path.join(__dirname, '../fixtures/cases');

const UNFOLDINGS = [
  { solid: 'cube', params: { a: '2' } },
  { solid: 'cone', params: { r: '2', h: '3' } },
].map((solid) => ({ id: `unfolding-${solid.solid}`, tool: 'unfolding', ...solid, t: 0.6 }));

const QUESTIONS = {
  ...Object.fromEntries(
    readdirSync(CASES).map((file) => [file, JSON.parse(readFileSync(path.join(CASES, file), 'utf8'))]),
  ),
  unfoldings: UNFOLDINGS,
};

const run = async (file, input?) => JSON.parse(await runOnHermes(path.join(__dirname, file), input));

/** An answer as JSON carries it, allowing for the last digits in which two engines' sines and cosines differ. */
const closeTo = (value) =>
  JSON.parse(JSON.stringify(value), (_key, part) =>
    typeof part === 'number' ? expect.closeTo(part, 7 - Math.log10(Math.max(1, Math.abs(part) / 1000))) : part,
  );

(hasEngine ? describe : describe.skip)('the phones’ engine', () => {
  test('has just the built-ins that the other checks take it to have', async () => {
    expect(await run('builtins.ts')).toEqual(builtins);
  });

  // The unit tests hold Node's answers to the cases' own.
  describe('answers as Node does', () => {
    const all = Object.values(QUESTIONS).flat();
    let answers;
    beforeAll(async () => {
      answers = await run('solve.ts', all);
    }, 600_000);

    test.each(Object.keys(QUESTIONS))('%s', (name) => {
      for (const question of QUESTIONS[name]) {
        const { id } = question;
        expect({ id, ...answers[all.indexOf(question)] }).toEqual({ id, ...closeTo(answer(question)) });
      }
    });
  });
});
