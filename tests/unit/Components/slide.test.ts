import { reachOf, scaleFor, Slide } from '../../../src/Components/Sizes/Slide';
import { quantityOf } from '../../../src/geometry/solids/formulas';
import type { SolidType } from '../../../src/geometry/solids/registry';
import { type Params, readingOf } from '../../../src/reading/readSolid';

/** A slide that is steered by the given's value. */
function slideOf(type: SolidType, params: Params, key: string) {
  const solid = readingOf(type, params);
  const scale = scaleFor(solid, quantityOf(solid.kind, key)!);
  const slide = new Slide(type, params, key, scale);
  return {
    to: (value: number) => slide.to(value / reachOf(scale))?.sizes,
    restAt: (value: number) => slide.restAt(value / reachOf(scale)),
  };
}

test('the other givens hold while one slides, and nothing is exact on the way', () => {
  const { r, h } = slideOf('cone', { slantHeight: '5', sectorAngleDeg: '90' }, 'sectorAngleDeg').to(216)!;
  expect([r.exact, r.toNumber(), h.toNumber()]).toEqual([null, expect.closeTo(3, 9), expect.closeTo(4, 9)]);
});

test.each<[SolidType, Params, string, number, string]>([
  ['cone', { r: '√2', h: '4' }, 'r', 2.6, '2.5'],
  ['cube', { a: '1' }, 'a', 0.31, '0.3'],
  ['cube', { a: '100' }, 'a', 100, '100'],
  ['sphere', { surfaceArea: '36π' }, 'surfaceArea', 63, '20π'],
  ['frustum', { a: '4', b: '2', h: '3' }, 'b', 0, '0.1'],
  // Past the last solid that fits, it comes back to that one.
  ['cone', { r: '1', slantHeight: '3' }, 'r', 5, '2.5'],
  ['cone', { slantHeight: '3', sectorAngleDeg: '120' }, 'sectorAngleDeg', 360, '355'],
  ['torus', { R: '3', r: '1' }, 'R', 0.2, '1.5'],
])('on a %s with %j, %s let go at %d rests on %s', (type, params, key, value, text) =>
  expect(slideOf(type, params, key).restAt(value)).toEqual({ ...params, [key]: text }),
);

test("a frustum's top vanishes at the end of its slider, and no cone is wider than its generatrix", () => {
  expect(slideOf('frustum', { a: '4', b: '2', h: '3' }, 'b').to(0)!.b.isZero()).toBe(true);
  expect(slideOf('cone', { r: '1', slantHeight: '3' }, 'r').to(3.2)).toBeUndefined();
});

test('of two solids that fit, the chosen one slides', () => {
  const slide = slideOf('coneFrustum', { R: '5', slantHeight: '5', h: '4', fit: '1' }, 'h');
  expect(slide.to(3)!.r.toNumber()).toBeCloseTo(9, 9);
  expect(slide.restAt(3)).toMatchObject({ h: '3', fit: '1' });
});
