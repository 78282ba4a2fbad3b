import fc from 'fast-check';

import { withMarks } from '../../../src/geometry/model/points';
import { formulaRows, workingOf } from '../../../src/geometry/solids/formulaRows';
import { quantitiesOf, valueOf } from '../../../src/geometry/solids/formulas';
import { derivationOf } from '../../../src/geometry/solids/givens/derivation';
import { determines, fitsOf } from '../../../src/geometry/solids/givens/fits';
import { kindOf, SOLID_TYPES, SOLIDS, type SolidType } from '../../../src/geometry/solids/registry';
import { zh } from '../../../src/locales/zh';
import type { Phrase } from '../../../src/notation/phrase';
import { plainText } from '../../../src/notation/plainText';
import { realExpr } from '../../../src/notation/realExpr';
import { type Params, readingOf, readSolid, solidOf } from '../../../src/reading/readSolid';
import { givenToDrop, nearestTo, withGiven, withSides } from '../../../src/reading/restate';
import { notationIn } from '../../support/claims';

const said = ({ key, values }: Phrase): string =>
  key
    .split('.')
    .reduce((table, name) => table[name], zh)
    .replace(/\{\{(\w+)\}\}/g, (_, name) => ('key' in values[name] ? said(values[name]) : plainText(values[name])));

const choices = (items: string[], count: number): string[][] =>
  count === 0
    ? [[]]
    : items.flatMap((item, i) => choices(items.slice(i + 1), count - 1).map((rest) => [item, ...rest]));

const size = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.constantFrom(1, 1, 1, 2, 3), fc.constantFrom(1, 1, 2, 5))
  .map(([p, n, q]) => `${p}√${n}/${q}`);

const KINDS: [SolidType, string?][] = [
  ...SOLID_TYPES.map((type) => [type, undefined]),
  ['prism', '5'],
  ['pyramid', '3'],
  ['pyramid', '7'],
  ['pyramid', '8'],
  ['frustum', '6'],
];

test.each(KINDS)('a %s (n = %s) comes back from each of its own sets of givens', (type, n) => {
  const kind = kindOf(type, n)!;
  const all = quantitiesOf(kind).map(({ key }) => key);
  const sets = choices(all, kind.fields.length).filter((keys) => determines(kind, keys));
  expect(new Set(sets.flat())).toEqual(new Set(all));
  fc.assert(
    fc.property(fc.record(Object.fromEntries(kind.fields.map(({ key }) => [key, size]))), (texts) => {
      const reading = readSolid(type, n ? { ...texts, n } : { ...texts });
      fc.pre(reading.ok);
      const { sizes } = reading.value;
      for (const givens of sets) {
        const fits = fitsOf(kind, Object.fromEntries(givens.map((key) => [key, valueOf(kind, sizes, key)])));
        const agree = (fit, keys) => {
          const bare = Object.fromEntries(kind.fields.map(({ key }) => [key, fit[key]]));
          const ratio = (key) => valueOf(kind, bare, key).toNumber() / valueOf(kind, sizes, key).toNumber();
          return keys.every((key) => Math.abs(ratio(key) - 1) < 1e-8);
        };
        const own = fits.filter((fit) => agree(fit, Object.keys(sizes)));
        expect([givens, own.length, fits.every((fit) => agree(fit, givens))]).toEqual([givens, 1, true]);
        const found = derivationOf({ kind, sizes: own[0], givens }).flatMap(({ finds }) => finds);
        expect([...givens, ...found]).toEqual(expect.arrayContaining(Object.keys(sizes)));
      }
    }),
    { seed: 16, numRuns: kind.fields.length > 2 ? 2 : 8, endOnFailure: true },
  );
});

const fitsIn = (type: SolidType, params: Params) => {
  const { kind, fits } = readingOf(type, params);
  return fits.map((fit) => kind.fields.map(({ key }) => plainText(realExpr(fit[key]))).join());
};

test.each<[SolidType, Params, string[]]>([
  ['coneFrustum', { R: '5', h: '4', slantHeight: '5' }, ['5,2,4', '5,8,4']],
  // (h − 4)(h² + 4h − 9) = 0 has the positive roots 4 and √13 − 2.
  ['cone', { slantHeight: '5', volume: '12π' }, ['4.735,1.606', '3,4']],
  ['cuboid', { c: '1', volume: '2', surfaceArea: '12' }, ['2+√2,2-√2,1', '2-√2,2+√2,1']],
  // These have the least surface for their volume, so their roots are multiple.
  ['cylinder', { volume: '2π', surfaceArea: '6π' }, ['1,2']],
  ['cuboid', { volume: '8', surfaceArea: '24', spaceDiagonal: '2√3' }, ['2,2,2']],
  ['cuboid', { baseDiagonal: '√13', frontDiagonal: '√10', sideDiagonal: '√5' }, ['3,2,1']],
  ['cone', { slantHeight: '3', sectorAngleDeg: '120°' }, ['1,2√2']],
  ['cylinder', { diameter: '2.4', h: '1' }, ['1.2,1']],
])('a %s with %j is %j', (type, params, wanted) => expect(fitsIn(type, params)).toEqual(wanted));

test.each<[SolidType, Params, string]>([
  ['cone', { r: '3', slantHeight: '3' }, '母线长必须大于底面半径'],
  ['cone', { slantHeight: '6', sectorAngleDeg: '360' }, '侧面展开图的圆心角必须小于 360°'],
  ['cone', { slantHeight: '2', lateralArea: '16π' }, '由已知得 r = 8，但母线长必须大于底面半径'],
  ['pyramid', { a: '4', lateralEdge: '4', n: '6' }, '侧棱长必须大于底面中心到顶点的距离 4'],
  ['pyramid', { slantHeight: '5', lateralEdge: '4' }, '侧棱长必须大于斜高'],
  ['coneFrustum', { R: '2', r: '10', slantHeight: '4' }, '母线长必须大于两底面的半径之差 8'],
  ['cuboid', { a: '3', b: '4', spaceDiagonal: '4' }, '其他条件不变时，体对角线必须大于 5'],
  ['cylinder', { r: '1', volume: '200π' }, '由已知得 h = 200，但高不能大于 100'],
  ['cylinder', { volume: '2π', surfaceArea: '5π' }, '找不到同时符合这些条件的圆柱'],
  ['cylinder', { r: '1', circumference: '2π' }, '这些条件有重复或缺少，不能确定几何体'],
  ['torus', { R: '1', surfaceArea: '8π²' }, '中心圆半径必须大于截面圆半径'],
])('no %s has %j: %s', (type, params, reason) => expect(said(readSolid(type, params).reason)).toBe(reason));

test('the working starts from the givens, and goes only as far as the row needs', () => {
  const cone = solidOf('cone', { sectorAngleDeg: '120', slantHeight: '3' });
  const steps = [
    '由侧面展开图的圆心角 θ = r/l×360°，得 r/3×360° = 120°，解得 r = 1。',
    '由母线长 l = √(r²+h²)，得 √(1²+h²) = 3，解得 h = 2√2。',
  ];
  expect(workingOf(cone, 'volume').sentences.map(said)).toEqual(steps);
  expect(workingOf(cone, 'lateralArea').sentences.map(said)).toEqual(steps.slice(0, 1));
  expect(workingOf(cone, 'volume', (key) => key === 'h').sentences.map(said)).toEqual(steps.slice(0, 1));
  const rows = formulaRows(cone);
  expect(rows.slice(0, 2).map(({ key }) => key)).toEqual(['r', 'h']);
  expect(rows.filter(({ given }) => given).map(({ key }) => key)).toEqual(['slantHeight', 'sectorAngleDeg']);
});

test.each([
  [['r', 'h'], [], 'slantHeight', 'h'],
  [['r', 'h'], ['h'], 'slantHeight', 'r'],
  [['r', 'h'], ['r'], 'circumference', 'r'],
  [['r', 'slantHeight'], [], 'sectorAngleDeg', 'r'],
  [['r', 'slantHeight'], ['slantHeight', 'r'], 'sectorAngleDeg', 'slantHeight'],
])('of %j, after %j, %s takes the place of %s', (givens, chosen, key, dropped) =>
  expect(givenToDrop(SOLIDS.cone, givens, chosen, key)).toBe(dropped),
);

test('another given leaves the solid as it is, though a second one fits', () => {
  const params = { R: '5', r: '8', h: '4' };
  const solid = readingOf('coneFrustum', params);
  const restated = nearestTo(solid.sizes, 'coneFrustum', withGiven(params, solid, 'r', 'slantHeight'));
  expect(restated).toEqual({ R: '5', slantHeight: '5', h: '4', fit: '1' });
});

test('more sides keep the givens while a solid has them, and then the sizes', () => {
  expect(withSides('pyramid', { a: '2', lateralEdge: '2' }, 5)).toEqual({ a: '2', lateralEdge: '2', n: '5' });
  expect(withSides('pyramid', { a: '2', lateralEdge: '2' }, 6)).toEqual({ a: '2', h: '√2', n: '6' });
});

test('the working calls a given length by the letters that its ends have now', () => {
  const renamed = withMarks(solidOf('cube', { spaceDiagonal: '2√3' }), [], { A: 'S' });
  const written = derivationOf(renamed).flatMap(({ sentence }) => notationIn(sentence).map((expr) => plainText(expr)));
  expect(written.join()).toContain('SC₁');
  expect(written.join()).not.toContain('A');
});
