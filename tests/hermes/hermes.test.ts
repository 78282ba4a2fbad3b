import path from 'node:path';

import { hasHermes, runOnHermes } from '../../scripts/lib/hermes';
import { answer } from '../../tools/solve/answer';
import { QUESTIONS } from './questions';

/** An answer as JSON carries it, allowing for the last digits in which two engines' sines and cosines differ. */
const closeTo = (value: object) =>
  JSON.parse(JSON.stringify(value), (_key, part) => (typeof part === 'number' ? expect.closeTo(part, 7) : part));

(hasHermes ? describe : describe.skip)('on a real Hermes', () => {
  let printed: { onHermes: boolean; diagonal: number; answers: { error?: string }[] };

  beforeAll(async () => {
    printed = JSON.parse(await runOnHermes(path.join(__dirname, 'entry.ts')));
  }, 600_000);

  test('three starts and builds a scene', () => {
    expect(printed).toMatchObject({ onHermes: true, diagonal: 3 });
  });

  // The unit tests hold Node's answers to the cases' own.
  test.each([...new Set(QUESTIONS.map(({ tool }) => tool))])('%s answers as it does on Node', (tool) => {
    QUESTIONS.forEach((question, index) => {
      if (question.tool !== tool) return;
      const { id } = question;
      expect({ id, error: printed.answers[index].error }).toEqual({ id, error: question.expect.error });
      expect({ id, ...printed.answers[index] }).toEqual({ id, ...closeTo(answer(question)) });
    });
  });
});
