import fc from 'fast-check';
import { Vector3 } from 'three';

import { Real } from '../../../src/exact/Real';
import { polyhedronModel, prismOn } from '../../../src/geometry/model/bodies';
import { candidatesOf } from '../../../src/geometry/model/candidates';
import { cutterOf } from '../../../src/geometry/sections/cutter';
import { planeAt } from '../../../src/geometry/sections/planeSetting';
import { sectionAt } from '../../../src/geometry/sections/section';
import { SOLID_TYPES } from '../../../src/geometry/solids/registry';
import { Vector } from '../../../src/geometry/space/Vector';
import { plainText } from '../../../src/notation/plainText';
import { realExpr } from '../../../src/notation/realExpr';
import { initialParams, solidOf } from '../../../src/reading/readSolid';
import { cutThrough, unwrapped } from '../../support/models';

const text = (value) => plainText(realExpr(value));

function prism(corners: string) {
  const base = corners.split(' ').map(([x, y], i) => ['ABCDEFGH'[i], new Vector(+x, +y, 0)]);
  return polyhedronModel(prismOn(Object.fromEntries(base), Real.of(2)), { azimuth: -68, elevation: 19 });
}

/** A prism on a U, and the three boxes that make it. */
const trough = prism('00 30 32 22 21 11 12 02');
const boxes = ['00 10 12 02', '10 20 21 11', '20 30 32 22'].map(prism);

/** The volumes on both sides of a plane, as sums of thin slabs parallel to it. */
function slabs(body, setting): number[] {
  const cutter = cutterOf(body);
  const plane = planeAt(cutter, setting);
  const count = 120;
  return cutter
    .span(plane.normal)
    .map((end) => {
      const step = (end - plane.offset) / count;
      const areas = Array.from(
        { length: count },
        (_, i) => cutter.cut({ ...plane, offset: plane.offset + (i + 0.5) * step })?.area ?? 0,
      );
      return Math.abs(step) * areas.reduce((sum, area) => sum + area);
    })
    .sort((a, b) => a - b);
}

const triples = (model) =>
  fc.shuffledSubarray(
    candidatesOf(model, [1, 1]).map(({ key }) => key),
    { minLength: 3, maxLength: 3 },
  );

const settings = fc.record({
  position: fc.integer({ min: 5, max: 95 }),
  tilt: fc.oneof(fc.integer({ min: 0, max: 90 }), fc.constantFrom(0, 90)),
  turn: fc.integer({ min: 0, max: 359 }),
});

test.each([
  ...SOLID_TYPES.map((type) => [type, solidOf(type, initialParams(type))]),
  ['conical frustum that widens', solidOf('coneFrustum', { R: '1', r: '3', h: '2' })],
  ['frustum of seven sides', solidOf('frustum', { a: '1', b: '2', h: '2', n: '7' })],
  ['pyramid of five sides', solidOf('pyramid', { a: '2', h: '3', n: '5' })],
  ['trough', trough],
])('the pieces of the %s have the volumes that slabs add up to', (_, model) => {
  const property = fc.property(fc.oneof(triples(model), settings), (by) => {
    const section = Array.isArray(by) ? cutThrough(model, by) : unwrapped(sectionAt(model.body, by));
    fc.pre(section !== 'collinear' && section.remark !== 'face');
    slabs(model.body, section.setting).forEach((volume, i) =>
      expect(Math.abs(section.pieces[i].toNumber() / volume - 1)).toBeLessThan(0.01),
    );
  });
  fc.assert(property, { seed: 19, numRuns: 12 });
});

test.each([
  ['cube', { a: '2' }, 'A C A1-B1@1/2', ['7/3', '17/3']],
  ['cone', { r: '2', h: '6' }, 'P-A@1/2 P-B@1/2 P-C@1/2', ['π', '7π']],
  ['cone', { r: '2', h: '3' }, 'P A C', ['π-2', '2+3π']],
  ['cylinder', { r: '1', h: '4' }, 'A B-B1@1/2 C-C1@1/4', ['π', '3π']],
  ['coneFrustum', { R: '1', r: '2', h: '6' }, 'A B O1', ['7π', '7π']],
  ['sphere', { r: '√3' }, 'A C N', ['(2√3-8/3)π', '(8/3+2√3)π']],
  ['torus', { R: '2', r: '1' }, 'A B C', ['2π²', '2π²']],
])('the %s %j cut through %s has exact pieces', (type, params, picks, pieces) =>
  expect(cutThrough(solidOf(type, params), picks.split(' ')).pieces.map(text)).toEqual(pieces),
);

test('a hoof of a cylinder has the volume that Archimedes found', () => {
  const [hoof] = cutThrough(solidOf('cylinder', { r: '3', h: '5' }), ['A', 'B', 'D1']).pieces;
  expect(hoof.toNumber()).toBeCloseTo((2 / 3) * 9 * 5, 7);
});

test.each([
  ['A-A1@1/2 B-B1@1/2 C-C1@1/2', 'concavePolygon', '5', '12'],
  ['A B C', 'concavePolygon', '5', '12'],
  ['D-E@1/2 F-G@1/2 D1-E1@1/2', 'polygons', '4', '12'],
  // A face that lies in the plane is no part of the cut.
  ['E F E1', 'polygons', '4', '12'],
  ['D E E1', 'rectangle', '2', '6'],
])('the trough cut through %s gives %s', (picks, ...expected) => {
  const { shape, area, perimeter } = cutThrough(trough, picks.split(' '));
  expect([shape, text(area), text(perimeter)]).toEqual(expected);
});

test("a section of the trough has the area of its boxes' sections", () => {
  const property = fc.property(triples(trough), (picks) => {
    const section = cutThrough(trough, picks);
    fc.pre(section !== 'collinear');
    const plane = planeAt(cutterOf(trough.body), section.setting);
    fc.pre(
      plane.normal
        .clone()
        .cross(new Vector3(1, 0, 0))
        .length() > 1e-9 && Math.abs(plane.normal.y) < 1 - 1e-9,
    );
    const parts = boxes.map(({ body }) => cutterOf(body).cut(plane)?.area ?? 0);
    expect(section.area.toNumber()).toBeCloseTo(parts[0] + parts[1] + parts[2], 8);
    expect(section.area.exact).not.toBeNull();
  });
  fc.assert(property, { seed: 19, numRuns: 300 });
});
