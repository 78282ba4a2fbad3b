import fc from 'fast-check';
import { Vector3 } from 'three';

import { cameraAt, homeCamera, viewOf } from '../../../src/drawing/camera';
import { modelFigure } from '../../../src/geometry/model/modelFigure';
import type { Region } from '../../../src/geometry/model/Polyhedron';
import { SOLIDS, type SolidType } from '../../../src/geometry/solids/registry';
import { GORE_COUNTS, type GoreCount, unfoldingAnimation } from '../../../src/geometry/unfolding/unfold';
import { plainText } from '../../../src/notation/plainText';
import { initialParams, type Params, solidOf } from '../../../src/reading/readSolid';
import { trianglesOf } from '../../../tools/solve/triangles';
import { unfolding } from '../../../tools/solve/unfolding';
import { areaOf, clashes, type Mesh, pieces, sideLengths, sizeOf, volumeOf } from '../../support/meshes';

const { PI, sqrt, hypot } = Math;

type Truth = (sizes: Record<string, number>) => [area: number, volume: number];

const TRUTHS: Record<Exclude<SolidType, 'torus'>, Truth> = {
  cube: ({ a }) => [6 * a * a, a ** 3],
  cuboid: ({ a, b, c }) => [2 * (a * b + b * c + a * c), a * b * c],
  tetrahedron: ({ a }) => [sqrt(3) * a * a, a ** 3 / sqrt(72)],
  pyramid: ({ a, h }) => [a * a + 2 * a * hypot(h, a / 2), (a * a * h) / 3],
  prism: ({ a, h }) => [(sqrt(3) * a * a) / 2 + 3 * a * h, (sqrt(3) * a * a * h) / 4],
  cylinder: ({ r, h }) => [2 * PI * r * (r + h), PI * r * r * h],
  cone: ({ r, h }) => [PI * r * (r + hypot(r, h)), (PI * r * r * h) / 3],
  frustum: ({ a, b, h }) => [a * a + b * b + 2 * (a + b) * hypot(h, (a - b) / 2), ((a * a + a * b + b * b) * h) / 3],
  coneFrustum: ({ R, r, h }) => [
    PI * (R * R + r * r + (R + r) * hypot(R - r, h)),
    (PI * (R * R + R * r + r * r) * h) / 3,
  ],
  sphere: ({ r }) => [4 * PI * r * r, (4 * PI * r ** 3) / 3],
};
const TOLERANCES: Partial<Record<SolidType, number>> = { cylinder: 0.01, cone: 0.01, coneFrustum: 0.01, sphere: 0.05 };

const size = fc
  .oneof(
    fc.constantFrom(0.1, 100),
    fc.integer({ min: 1, max: 80 }).map((n) => n / 10),
  )
  .map(String);
const time = fc.integer({ min: 1, max: 999 }).map((n) => n / 1000);

function animationOf(type: SolidType, params = initialParams(type), gores: GoreCount = 12, lit: Region[] = []) {
  const solid = solidOf(type, params);
  return unfoldingAnimation(solid, { lit, gores, closed: modelFigure(solid, lit) });
}

const error = (value: number, truth: number) => Math.abs(value / truth - 1);

describe.each(Object.keys(TRUTHS) as (keyof typeof TRUTHS)[])('unfolding a %s', (solid) => {
  const tolerance = TOLERANCES[solid] ?? 1e-9;
  const round = solid in TOLERANCES;

  function always(check: (meshAt: (t: number) => Mesh, t: number, params: Params, gores: GoreCount) => void) {
    const sizes = fc.record(Object.fromEntries(SOLIDS[solid].fields.map(({ key }) => [key, size])));
    const property = fc.property(sizes, time, fc.constantFrom(...GORE_COUNTS), (params, t, gores) => {
      const meshAt = (at: number) =>
        unfolding({ solid, params, t: at, gores }).triangles.map((face) => face.map((p) => new Vector3(...p)));
      check(meshAt, t, params, gores);
    });
    fc.assert(property, { seed: 3, numRuns: round ? 12 : 60 });
  }

  const truthOf = (params: Params) =>
    TRUTHS[solid](Object.fromEntries(Object.entries(params).map(([key, text]) => [key, Number(text)])));

  it('starts as the solid, with its outside out', () =>
    always((meshAt, _, params) => {
      expect(error(volumeOf(meshAt(0)), truthOf(params)[1])).toBeLessThan(tolerance);
    }));

  it('keeps its area', () =>
    always((meshAt, t, params) => {
      for (const at of [0, t, 1]) expect(error(areaOf(meshAt(at)), truthOf(params)[0])).toBeLessThan(tolerance);
    }));

  if (solid !== 'sphere') {
    it('keeps every length', () =>
      always((meshAt, t) => {
        const closed = sideLengths(meshAt(0));
        const errors = sideLengths(meshAt(t)).map((length, i) => error(length, closed[i]));
        expect(Math.max(...errors)).toBeLessThan(tolerance);
      }));
  }

  it('stays in one piece, and no face passes through another', () =>
    always((meshAt, t) => {
      expect(pieces(meshAt(t), round ? 1 : 2)).toBe(1);
      expect(clashes(meshAt(t))).toBe(0);
    }));

  it('ends flat, without overlap, and facing the camera', () =>
    always((meshAt, _, params) => {
      const net = meshAt(1);
      const { endView } = animationOf(solid, params).motion!;
      const depths = net.flat().map((at) => at.clone().applyQuaternion(endView!).z);
      expect(Math.max(...depths) - Math.min(...depths)).toBeLessThan(sizeOf(net) * 1e-9);
      expect(clashes(net)).toBe(0);
    }));

  it('moves without jumps', () =>
    always((meshAt, t) => {
      const reach = sizeOf(meshAt(1));
      for (const at of [0, t, 0.9595]) {
        const after = meshAt(at + 0.001).flat();
        const steps = meshAt(at)
          .flat()
          .map((point, i) => point.distanceTo(after[i]));
        expect(Math.max(...steps)).toBeLessThan(reach * 0.02);
      }
    }));

  it('is drawn with the triangles that solve gives, and stays on the canvas', () =>
    always((meshAt, t, params, gores) => {
      const animation = animationOf(solid, params, gores);
      const { surfaces, frame } = animation.at(t);
      expect(JSON.stringify(trianglesOf(surfaces))).toBe(JSON.stringify(meshAt(t)));
      const view = viewOf(frame, cameraAt(animation, homeCamera(animation.pose), t), { width: 320, height: 320 });
      const offsets = meshAt(t)
        .flat()
        .flatMap((at) => [view.x(at) - 160, view.y(at) - 160].map(Math.abs));
      expect(Math.max(...offsets)).toBeLessThan(160);
    }));

  it('starts to move from the framing of the closed solid', () =>
    always((_, __, params) => {
      const animation = animationOf(solid, params);
      const [closed, moved] = [0, 1e-4].map((t) =>
        viewOf(animation.at(t).frame, homeCamera(animation.pose), { width: 390, height: 400 }),
      );
      expect(error(moved.scale, closed.scale)).toBeLessThan(1e-3);
      expect(moved.center.distanceTo(closed.center) * closed.scale).toBeLessThan(0.1);
    }));
});

const texts = (type: SolidType, params: Params, role: string, t = 1) =>
  animationOf(type, params)
    .at(t)
    .labels.filter((label) => label.role === role)
    .map(({ text }) => plainText(text))
    .sort();

describe('the flat net', () => {
  it('letters each copy of a vertex, once it has split', () => {
    expect(texts('pyramid', { a: '2', h: '2' }, 'name', 1e-9)).toEqual([...'ABCDP']);
    expect(texts('pyramid', { a: '2', h: '2' }, 'name')).toEqual([...'ABCDPPPP']);
    expect(texts('cube', { a: '2' }, 'name')).toHaveLength(14);
  });

  it('has five folds and fourteen cut edges for a cube', () => {
    const tones = animationOf('cube')
      .at(1)
      .lines.map(({ tone }) => tone);
    expect(tones.filter((tone) => tone === 'fold')).toHaveLength(5);
    expect(tones.filter((tone) => tone === 'edge')).toHaveLength(14);
  });

  it.each<[SolidType, Params, string[]]>([
    ['cuboid', { a: '4', b: '√2', c: '1/2' }, ['1/2', '4', '√2']],
    ['pyramid', { a: '2', h: '2' }, ['2', '√5', '√6']],
    ['prism', { a: '2', h: '5' }, ['2', '5', '√3']],
    ['cylinder', { r: '3/2', h: '2' }, ['2πr = 3π', 'h = 2', 'r = 3/2']],
    ['cone', { r: '4', h: '3' }, ['2πr = 8π', 'l = 5', 'r = 4', 'θ = 288°']],
    ['cone', { r: '2', h: '4' }, ['2πr = 4π', 'l = 2√5', 'r = 2', 'θ ≈ 160.997°']],
    ['cone', { r: '1', h: '2√2' }, ['2πr = 2π', 'l = 3', 'r = 1', 'θ = 120°']],
    ['frustum', { a: '8', b: '2', h: '4' }, ['2', '5', '8', '√34']],
    ['pyramid', { a: '2', h: '1', n: '6' }, ['2', '√5']],
    ['coneFrustum', { R: '5', r: '2', h: '4' }, ['2πR = 10π', '2πr = 4π', 'R = 5', 'l = 5', 'r = 2', 'θ = 216°']],
    ['coneFrustum', { R: '1', r: '2', h: '√3' }, ['2πR = 2π', '2πr = 4π', 'R = 1', 'l = 2', 'r = 2', 'θ = 180°']],
    ['sphere', { r: '2' }, ['2πR = 4π', 'πR = 2π']],
  ])('of a %s carries its exact dimensions', (type, params, expected) => {
    expect([...new Set(texts(type, params, 'value'))]).toEqual(expected);
  });

  it.each([0.2, 1, 1.7, 4, 10])('of a cone of height %s has its angle written by the sector', (h) => {
    const { labels } = animationOf('cone', { r: '1', h: String(h) }).at(1);
    const placeOf = (id: string) => labels.find((label) => label.id === id)!.at;
    expect(placeOf('angle').distanceTo(placeOf('P'))).toBeLessThan(hypot(1, h) + 1e-9);
  });

  it.each<[SolidType, Region, number]>([
    ['prism', 'side', 12],
    ['prism', 'base', sqrt(3)],
    ['cylinder', 'side', 4 * PI],
    ['cone', 'base', 9 * PI],
  ])('of a %s lights its %s', (type, region, area) => {
    const { surfaces } = animationOf(type, initialParams(type), 12, [region]).at(1);
    const lit = surfaces.filter((surface) => 'fill' in surface && surface.fill === 'lit');
    expect(error(areaOf(trianglesOf(lit)), area)).toBeLessThan(0.01);
  });
});

it.each(GORE_COUNTS)('starts %i gores on the sphere', (gores) => {
  const { triangles } = unfolding({ solid: 'sphere', params: { r: '3' }, t: 0, gores });
  expect(Math.max(...triangles.flat().map((point) => error(hypot(...point), 3)))).toBeLessThan(1e-12);
});

it('gives the torus no motion', () => {
  expect(animationOf('torus').motion).toBeUndefined();
  expect(() => unfolding({ solid: 'torus', params: initialParams('torus'), t: 0.5 })).toThrow('cannot be laid flat');
});

it('can tell a clash', () => {
  const face = (...xyz: number[]) => [0, 3, 6].map((i) => new Vector3().fromArray(xyz, i));
  const floor = face(0, 0, 0, 4, 0, 0, 0, 4, 0);
  expect(clashes([floor, face(1, 1, -1, 1, 1, 1, 2, 1, 1)])).toBe(1);
  expect(clashes([floor, face(1, 1, 0, 5, 1, 0, 1, 5, 0)])).toBe(1);
  expect(clashes([floor, face(4, 0, 0, 0, 4, 0, 4, 4, 0)])).toBe(0);
});
