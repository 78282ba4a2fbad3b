import fc from 'fast-check';

import { solveConditions } from '../../../src/geometry/conditions/solve';
import { type KnownSolid, knownSolids, squaredLength, trueLength, trueMeasures } from '../../support/randomSolids';
import { same, solved, sqrt, term, VOLUME } from '../../support/stating';

const RUNS = { seed: 18, numRuns: 60 };
const fixing = (known: KnownSolid, struts = known.struts) => [
  known.solid,
  ...struts.map((ends) => trueLength(known, ends)),
];

test('the lengths that fix a solid give it back exactly, with all its other measures', () => {
  fc.assert(
    fc.property(knownSolids, (known) => {
      const solution = solved(fixing(known));
      expect([solution.isExact, solution.isRigid, solution.alternatives().length]).toEqual([true, true, 1]);
      for (const [id, { at }] of solution.model.points) expect(at.toVector3().distanceTo(known.at[id])).toBe(0);
      for (const claim of trueMeasures(known)) expect(solution.holds(claim)).toBe('always');
    }),
    RUNS,
  );
});

test('with angles, areas and distances in place of lengths, the true volume is among the answers', () => {
  let answered = 0;
  const swaps = fc.uniqueArray(fc.nat(17), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(knownSolids, swaps, (known, picks) => {
      const struts = known.struts.filter((_, i) => !picks.some((pick) => pick % known.struts.length === i));
      const volumes = solved([...fixing(known, struts), ...picks.map((i) => trueMeasures(known)[i])]).valuesOf(VOLUME);
      if (!volumes.ok) return;
      answered++;
      expect(volumes.value.map((each) => each.toNumber())).toContainEqual(expect.closeTo(known.volume, 4));
    }),
    RUNS,
  );
  expect(answered).toBeGreaterThan(RUNS.numRuns / 3);
});

test('a length that is dropped is no longer given, and the others still are', () => {
  fc.assert(
    fc.property(knownSolids, fc.nat(), (known, pick) => {
      const dropped = known.struts[pick % known.struts.length];
      const kept = known.struts.filter((ends) => ends !== dropped);
      const solution = solved(fixing(known, kept));
      expect(solution.valueOf(term(dropped))).toMatchObject({ error: 'undetermined' });
      expect(solution.model.freedom?.missing.key).toBe('conditions.stillFree');
      for (const ends of kept) {
        const length = solution.valueOf(term(ends));
        expect(length.ok && length.value.toNumber() ** 2).toBeCloseTo(squaredLength(known, ends), 7);
      }
    }),
    RUNS,
  );
});

test('a false condition is refused, and named with just those that it clashes with', () => {
  fc.assert(
    fc.property(knownSolids, fc.nat(), fc.boolean(), (known, pick, isVolume) => {
      const ends = known.struts[pick % known.struts.length];
      const lie = isVolume
        ? same(VOLUME, Math.ceil(known.volume) + 1)
        : same(ends, sqrt(squaredLength(known, ends) + 1));
      const conditions = [...fixing(known), lie];
      const { seed } = solved(fixing(known));
      const result = solveConditions(conditions, seed);
      const clashing = result.ok ? [] : result.clashing();
      const isSolved = (indexes: number[]) =>
        solveConditions([known.solid, ...indexes.map((i) => conditions[i])], seed).ok;
      expect(clashing).toContain(conditions.length - 1);
      expect(isSolved(clashing)).toBe(false);
      for (const spared of clashing) expect(isSolved(clashing.filter((i) => i !== spared))).toBe(true);
    }),
    { ...RUNS, numRuns: 15 },
  );
});
