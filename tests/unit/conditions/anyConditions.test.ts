import fc from 'fast-check';

import { foldAnimation } from '../../../src/geometry/conditions/foldAnimation';
import { solveConditions } from '../../../src/geometry/conditions/solve';
import { CENTRES, type Condition, SHAPES, SOLID_MEASURES, type Term } from '../../../src/geometry/conditions/types';
import { conditionPhrase } from '../../../src/geometry/conditions/wording';
import { modelFigure } from '../../../src/geometry/model/modelFigure';
import { fold, frustum, ids, prism, pyramid, solved } from '../../support/stating';

const LETTERS = ids('ABCDPEA1B1O');
const point = fc.constantFrom(...LETTERS);
const points = (minLength: number, maxLength = minLength) => fc.shuffledSubarray(LETTERS, { minLength, maxLength });
const of = (kinds: string, fields: Record<string, fc.Arbitrary<unknown>>) =>
  fc.record({ kind: fc.constantFrom(...kinds.split(' ')), ...fields }, { noNullPrototype: true });
const two = <Item>(item: fc.Arbitrary<Item>) => fc.tuple(item, item);

const numbers = fc.constantFrom<Term>('0', '1', '2', '3', '1/2', '-1', '60', '90', { kind: 'letter', name: 'a' });
const vectors = fc.array(fc.record({ from: point, to: point, times: fc.option(numbers, { nil: undefined }) }), {
  maxLength: 2,
});
const quantities = fc.oneof(
  of('length', { of: points(2) }),
  of('angle area perimeter circleRadius', { of: points(3) }),
  of('dihedral area', { of: points(4) }),
  of('angleBetween distance', { of: two(points(2, 4)) }),
  of('measure', { name: fc.constantFrom(...SOLID_MEASURES) }),
  of('dot vectorAngle', { of: two(vectors) }),
) as fc.Arbitrary<Term>;
const solids = fc.constantFrom<Condition>(
  pyramid('PABCD'),
  pyramid('PABC', 'regular'),
  prism('ABC'),
  frustum('ABCD', 'regular'),
  fold('ABCD', 'BD', 'AP'),
  { kind: 'polyhedron', vertices: ids('ABCDPE') },
  { kind: 'cone', apex: 'P', centre: 'O' },
  { kind: 'coneFrustum', centre: 'O', top: 'P' },
  { kind: 'sphere', centre: 'O' },
);
const conditions = fc.oneof(
  solids,
  of('shape', { shape: fc.constantFrom(...SHAPES), of: points(3, 4) }),
  of('perpendicular parallel', { of: two(points(2, 3)) }),
  of('coplanar collinear', { of: points(3, 4) }),
  of('on', { point, place: fc.constantFrom('segment', 'line', 'extension', 'off'), of: points(2) }),
  of('on', { point, place: fc.constantFrom('plane', 'inside', 'circle', 'off'), of: points(3) }),
  of('onRim onSphere', { point, centre: fc.constantFrom('O', 'P') }),
  of('division', { point, from: point, to: point, share: numbers }),
  of('centre aboveCentre', { point, of: points(3), which: fc.constantFrom(...CENTRES) }),
  of('intersection', { point, line: points(2), with: points(2, 3) }),
  of('foot', { point, from: point, on: points(2, 3) }),
  of('sameSide oppositeSides', { points: points(2), of: points(2, 3) }),
  of('equal equal less atMost', { of: fc.tuple(quantities, fc.oneof(numbers, quantities)) }),
  of('equalVectors', { of: two(vectors) }),
) as fc.Arbitrary<Condition>;

test('any conditions at all are refused, or give a closed figure that can be drawn, asked and opened again', () => {
  fc.assert(
    fc.property(solids, fc.array(conditions, { maxLength: 3 }), quantities, (solid, rest, asked) => {
      const all = [solid, ...rest];
      all.forEach((condition) => conditionPhrase(condition));
      const result = solveConditions(all);
      if (!result.ok) return expect(result.clashing()).not.toEqual([]);
      const { model, seed } = result.value;
      expect(modelFigure(model).frame.radius).toBeGreaterThan(0);
      expect(foldAnimation(result.value)?.at(0.5).frame.radius ?? 1).toBeGreaterThan(0);
      expect(model.freedom?.missing.key === 'conditions.rigid').toBe(model.freedom?.others().length === 0);
      if (model.body.kind === 'polyhedron') {
        expect(model.body.volume().sign()).toBe(1);
        expect(model.body.edges.filter(({ faces }) => faces.length !== 2)).toEqual([]);
      }
      const value = result.value.valueOf(asked);
      expect(!value.ok || value.value.isDefined()).toBe(true);
      const places = Object.values(seed.points).flat();
      expect(Object.values(solved(all, seed).seed.points).flat()).toEqual(
        places.map((each) => expect.closeTo(each, 6)),
      );
    }),
    { seed: 18, numRuns: 150 },
  );
});
