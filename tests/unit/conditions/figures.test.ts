import { conditionsSchema, seedSchema } from '../../../src/geometry/conditions/schema';
import { solveConditions } from '../../../src/geometry/conditions/solve';
import type { Seed } from '../../../src/geometry/conditions/types';
import { solved } from '../../support/stating';
import { WORKED_FIGURES } from '../../support/workedFigures';

const stored = (value: unknown): unknown => JSON.parse(JSON.stringify(value));
const near = (values: number[]) => values.map((value) => expect.closeTo(value, 9));

describe.each(Object.entries(WORKED_FIGURES))('%s', (_, [conditions, ...questions]) => {
  function expectAnswers(seed?: Seed) {
    const solution = solved(conditions, seed);
    for (const [term, ...expected] of questions) {
      const result = solution.valuesOf(term);
      const values = result.ok ? result.value : [];
      expect(values.map((value) => value.toNumber()).sort((a, b) => a - b)).toEqual(near(expected));
      expect(values.filter(({ exact }) => !exact)).toEqual([]);
    }
  }

  test('has its exact values', () => expectAnswers());

  test('has the same when its conditions are added one by one', () => {
    let seed: Seed | undefined;
    for (let count = 1; count < conditions.length; count++) {
      const result = solveConditions(conditions.slice(0, count), seed);
      if (result.ok) seed = result.value.seed;
    }
    expectAnswers(seed);
  });

  test('opens the same after being stored, whichever alternative was chosen', () => {
    for (const { seed, isExact } of solved(conditions).alternatives()) {
      const reopened = solved(conditionsSchema.parse(stored(conditions)), seedSchema.parse(stored(seed)));
      expect(Object.values(reopened.seed.points).flat()).toEqual(near(Object.values(seed.points).flat()));
      expect(reopened.isExact).toBe(isExact);
    }
  });

  test('is a closed body whose faces look outward', () => {
    const { body } = solved(conditions).model;
    const edges = body.kind === 'polyhedron' ? body.edges : [];
    expect(edges.filter(({ faces }) => faces.length !== 2)).toEqual([]);
    expect(body.kind !== 'polyhedron' || body.volume().sign() > 0).toBe(true);
  });
});
