import fc from 'fast-check';
import { Triangle, type Vector3 } from 'three';

import { Real } from '../../../src/exact/Real';
import { revolvedModel } from '../../../src/geometry/model/bodies';
import { candidatesOf } from '../../../src/geometry/model/candidates';
import { cutterOf } from '../../../src/geometry/sections/cutter';
import { pointOn, Slope } from '../../../src/geometry/sections/CuttingPlane';
import { planeAt, type PlaneSetting } from '../../../src/geometry/sections/planeSetting';
import { type Section, sectionAt } from '../../../src/geometry/sections/section';
import type { Solid, SolidType } from '../../../src/geometry/solids/registry';
import { plainText } from '../../../src/notation/plainText';
import { realExpr } from '../../../src/notation/realExpr';
import { type Params, solidOf } from '../../../src/reading/readSolid';
import { cutThrough, unwrapped } from '../../support/models';

const cone = solidOf('cone', { r: '3', h: '4' });
const cylinder = solidOf('cylinder', { r: '1', h: '2' });
const sphere = solidOf('sphere', { r: '5' });
const torus = solidOf('torus', { R: '2', r: '1' });
const frustum = revolvedModel(Real.of(4), Real.ONE, Real.of(4));
const bucket = revolvedModel(Real.ONE, Real.of(4), Real.of(4));
const BETA = (Math.atan2(4, 3) * 180) / Math.PI;

/** Each solid, with a function that is negative inside it and zero on its surface. */
const BODIES: [string, Solid, (point: Vector3) => number][] = [
  ['cone', cone, ({ x, y, z }) => Math.max(-z, Math.hypot(x, y) - 3 + 0.75 * z)],
  ['cylinder', cylinder, ({ x, y, z }) => Math.max(-z, z - 2, Math.hypot(x, y) - 1)],
  ['frustum', frustum, ({ x, y, z }) => Math.max(-z, z - 4, Math.hypot(x, y) - 4 + 0.75 * z)],
  ['frustum that widens', bucket, ({ x, y, z }) => Math.max(-z, z - 4, Math.hypot(x, y) - 1 - 0.75 * z)],
  ['sphere', sphere, (point) => point.length() - 5],
  ['torus', torus, ({ x, y, z }) => Math.hypot(Math.hypot(x, y) - 2, z) - 1],
];

const placements = fc.record({
  position: fc.oneof(fc.integer({ min: 3, max: 97 }), fc.constant(50)),
  tilt: fc.oneof(fc.integer({ min: 0, max: 90 }), fc.constantFrom(0, 30, BETA, BETA - 1e-6, BETA + 1e-6, 90)),
  turn: fc.integer({ min: 0, max: 359 }),
});

/** Adds up the chords of the solid along many lines of the plane. It knows only what is inside. */
function scannedArea(solid: Solid, depth: (point: Vector3) => number, setting: PlaneSetting): number {
  const cutter = cutterOf(solid.body);
  const plane = planeAt(cutter, setting);
  const [left, right] = cutter.span(plane.across);
  const [low, high] = cutter.span(plane.uphill);
  const [lines, steps] = [500, 160];
  const step = (high - low) / (steps - 2);
  let total = 0;
  for (let i = 0; i < lines; i++) {
    const inside = (v: number) => depth(pointOn(plane, left + ((right - left) * (i + 0.5)) / lines, v)) < 0;
    for (let k = 0, was = false; k < steps; k++) {
      let [from, to] = [low + (k - 1) * step, low + k * step];
      if (inside(to) === was) continue;
      for (let n = 0; n < 20; n++)
        [from, to] = inside((from + to) / 2) === was ? [(from + to) / 2, to] : [from, (from + to) / 2];
      total += was ? to : -to;
      was = !was;
    }
  }
  return (total * (right - left)) / lines;
}

const tileArea = (tile: Vector3[]) =>
  tile.slice(2).reduce((sum, corner, i) => sum + new Triangle(tile[0], tile[i + 1], corner).getArea(), 0);

describe.each(BODIES)('a moved plane on the %s', (_, solid, depth) => {
  const forSections = (numRuns: number, check: (section: Section) => void) =>
    fc.assert(
      fc.property(placements, (setting) => check(unwrapped(sectionAt(solid.body, setting)) as Section)),
      { seed: 6, numRuns },
    );

  it('has the area that numerical integration gives', () =>
    forSections(25, ({ area, setting }) => {
      expect(Math.abs(area.toNumber() - scannedArea(solid, depth, setting))).toBeLessThan(
        0.004 + area.toNumber() * 0.002,
      );
    }));

  it('has a closed outline on the surface, and a tint that fills it', () =>
    forSections(150, ({ outline, tiles, area }) => {
      const samples = outline.flatMap(({ points, curve }) => [...points, ...(curve ? [curve(0.31)] : [])]);
      expect(Math.max(...samples.map((point) => Math.abs(depth(point))))).toBeLessThan(1e-7);
      const ends = outline.flatMap(({ points }) => [points[0], points[points.length - 1]]);
      expect(ends.filter((end) => ends.filter((other) => other.distanceTo(end) < 1e-3).length % 2)).toEqual([]);
      expect(tiles.reduce((sum, tile) => sum + tileArea(tile), 0) / area.toNumber()).toBeCloseTo(1, 1);
    }));

  it('agrees with the exact sizes wherever three points give them', () => {
    const refs = candidatesOf(solid, [1, 2]).map(({ key }) => key);
    const property = fc.property(fc.shuffledSubarray(refs, { minLength: 3, maxLength: 3 }), ([a, b, c]) => {
      const section = cutThrough(solid, [a, b, c]);
      fc.pre(section !== 'collinear');
      const { shape, area, setting } = section as Section;
      const cutter = cutterOf(solid.body);
      expect(cutter.cut(planeAt(cutter, setting))!.area / area.toNumber()).toBeCloseTo(1, 8);
      expect(area.exact === null).toBe(/llipse|bola/.test(shape));
      expect((cutThrough(solid, [c, b, a]) as Section).shape).toBe(shape);
    });
    fc.assert(property, { seed: 6, numRuns: 200 });
  });

  it.each([-5, 0, 100, 105])('has no section when it leans at position %d', (position) => {
    for (const tilt of [20, BETA, 90])
      expect(unwrapped(sectionAt(solid.body, { position, tilt, turn: 10 }))).toBe('noIntersection');
  });
});

const cut = (solid: Solid, by: string[] | [number, number]) =>
  (by.length === 3
    ? cutThrough(solid, by as string[])
    : unwrapped(sectionAt(solid.body, { position: +by[0], tilt: +by[1], turn: 70 }))) as Section;

it.each<[Solid, string[] | [number, number], string, string, string, string?]>([
  [cone, ['P-A@1/2', 'P-B@1/2', 'P-C@1/2'], 'circle', '9π/4', '3π'],
  [cone, [25, 0], 'circle', '81π/16', '9π/2'],
  [cone, ['A', 'B', 'C'], 'circle', '9π', '6π', 'face'],
  [cone, ['P', 'A', 'B'], 'isoscelesTriangle', '12', '16', 'axial'],
  [cone, ['P', 'A', 'C'], 'isoscelesTriangle', '3√41/2', '10+3√2'],
  [solidOf('cone', { r: '1', h: '√3' }), [50, 90], 'equilateralTriangle', '√3', '6', 'axial'],
  [cylinder, ['A', 'B', 'O1'], 'square', '4', '8', 'axial'],
  [cylinder, [80, 90], 'rectangle', '16/5', '36/5'],
  [cylinder, [100, 0], 'circle', 'π', '2π', 'face'],
  [frustum, ['A', 'B', 'O1'], 'isoscelesTrapezoid', '20', '20', 'axial'],
  [bucket, ['A', 'C', 'C1'], 'isoscelesTrapezoid', '5√41/2', '10+5√2'],
  [bucket, [50, 0], 'circle', '25π/4', '5π'],
  [sphere, [80, 37], 'circle', '16π', '8π'],
  [sphere, ['A', 'C', 'N'], 'circle', '50π/3', '10√6π/3'],
  [sphere, ['A', 'B', 'N'], 'circle', '25π', '10π', 'greatCircle'],
  [torus, ['A', 'B', 'C'], 'annulus', '8π', '8π'],
  [torus, [75, 0], 'annulus', '4√3π', '8π'],
  [torus, [50, 90], 'twoCircles', '2π', '4π', 'axial'],
])('exact section %#', (solid, by, ...[shape, area, perimeter, remark]) => {
  const section = cut(solid, by);
  expect([section.shape, section.remark]).toEqual([shape, remark]);
  expect([plainText(realExpr(section.area)), plainText(realExpr(section.perimeter!))]).toEqual([area, perimeter]);
});

it.each<[string, Solid, string[] | [number, number], number]>([
  // The major axis joins A to the middle of PB. Half the minor axis is the geometric mean of the cone's radii at its ends.
  ['ellipse', cone, ['A', 'P-B@1/2', 'P-C@2/3'], Math.PI * (Math.hypot(4.5, 2) / 2) * Math.sqrt(4.5)],
  ['parabola', cone, ['A', 'B', 'P-D@1/2'], (2 / 3) * 6 * 2.5],
  ['hyperbola', cone, [75, 90], (4 / 3) * (3 * Math.sqrt(6.75) - 2.25 * Math.acosh(2))],
  ['ellipse', cylinder, ['A', 'B1', 'C-C1@1/2'], Math.PI * Math.SQRT2],
  ['partOfEllipse', cylinder, ['A', 'B', 'D1'], (Math.PI * Math.sqrt(5)) / 2],
  // Bernoulli's lemniscate with foci 2R apart.
  ['figureEight', torus, [200 / 3, 90], 8],
  // Two circles of radius R whose centres are 2r apart, less what they share.
  ['crossingCircles', torus, [50, 30], 4 * Math.sqrt(3) + (8 * Math.PI) / 3],
])('the %s has the area of its formula', (shape, solid, by, area) => {
  const section = cut(solid, by);
  expect([section.shape, section.area.exact]).toEqual([shape, null]);
  expect(section.area.toNumber()).toBeCloseTo(area, 8);
});

it.each<[string, Solid, [number, number]]>([
  ['partOfEllipse', cone, [50, BETA - 1e-5]],
  ['hyperbola', cone, [50, BETA + 1e-5]],
  ['pieceWithHole', torus, [50, 10]],
  ['onePiece', torus, [80, 90]],
  ['onePiece', torus, [75, 25]],
  ['twoPieces', torus, [50, 60]],
  ['twoPieces', torus, [60, 90]],
])('names the %s', (shape, solid, by) => expect(cut(solid, by).shape).toBe(shape));

it.each<[SolidType, Params, number]>([
  ['cone', { r: '100', h: '0.1' }, (1000 * Math.PI) / 3],
  ['cone', { r: '0.1', h: '100' }, Math.PI / 3],
  ['cylinder', { r: '100', h: '0.1' }, 1000 * Math.PI],
  ['cylinder', { r: '0.1', h: '100' }, Math.PI],
  ['torus', { R: '100', r: '0.1' }, 2 * Math.PI ** 2],
  ['torus', { R: '100', r: '60' }, 720_000 * Math.PI ** 2],
  ['torus', { R: '100', r: '99.999' }, 200 * (99.999 * Math.PI) ** 2],
])('parallel sections of the extreme %s %j add up to its volume', (type, params, volume) => {
  const cutter = cutterOf(solidOf(type, params).body);
  const slices = 300;
  for (const tilt of [0, 1, 45, 90, cutter.criticalTilt ?? 89]) {
    const [low, high] = cutter.span(new Slope(tilt, 0).normal);
    let sum = 0;
    for (let i = 0; i < slices; i++) {
      // The slices are thinner toward both ends, where the area changes fastest.
      const angle = (Math.PI * (i + 0.5)) / slices;
      const { area } = cutter.cut(planeAt(cutter, { position: 50 - 50 * Math.cos(angle), tilt, turn: 0 }))!;
      sum += (area * Math.sin(angle) * Math.PI * (high - low)) / (2 * slices);
    }
    expect(sum / volume).toBeCloseTo(1, params.r === '0.1' ? 2 : 4);
  }
});
