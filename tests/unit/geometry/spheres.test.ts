import fc from 'fast-check';
import { Plane, type Vector3 } from 'three';

import { type Solid, SOLID_TYPES, SOLIDS, type SolidType } from '../../../src/geometry/solids/registry';
import { SPHERE_KINDS, type SphereKind } from '../../../src/geometry/spheres/findSphere';
import { plainText } from '../../../src/notation/plainText';
import { realExpr } from '../../../src/notation/realExpr';
import { solidOf } from '../../../src/reading/readSolid';
import { presentSpheres, spheresTool } from '../../../src/tools/spheres';
import { isDrawn, notationOf, placesIn, Reader } from '../../support/claims';

const present = (type: SolidType, params: Record<string, string>, kind: SphereKind) =>
  presentSpheres(solidOf(type, params), { kind });

/** In doubles: the distances from a centre to the solid's corners, and to the surfaces that bound it. */
function distances({ body, points }: Solid, center: Vector3) {
  const corners = [...points.values()].filter(({ name }) => name[0] !== 'O');
  const toCorners = corners.map(({ at }) => at.toVector3().distanceTo(center));
  if (body.kind === 'polyhedron') {
    const planes = body.faces.map((face) =>
      new Plane().setFromCoplanarPoints(...body.cornersOf(face).map((at) => at.toVector3())),
    );
    return { circumscribed: toCorners, inscribed: planes.map((plane) => -plane.distanceToPoint(center)) };
  }
  if (body.kind !== 'revolved') return { circumscribed: toCorners, inscribed: toCorners };
  const [r, h, z] = [body.baseRadius.toNumber(), body.height.toNumber(), center.z];
  return {
    circumscribed: toCorners,
    inscribed: body.topRadius.isZero() ? [z, ((h - z) * r) / Math.hypot(r, h)] : [z, h - z, r],
  };
}

test('every sphere touches its solid, and every step is true of the figure', () => {
  const size = fc.constantFrom('1', '2', '4', '√2', '√3', '2√3', '√2/2', '0.1', '100', '7.3');
  const solids = fc.constantFrom(...SOLID_TYPES.filter((type) => type !== 'torus'));
  fc.assert(
    fc.property(solids, fc.tuple(size, size, size), fc.constantFrom(...SPHERE_KINDS), (type, sizes, wanted) => {
      const solid = solidOf(type, Object.fromEntries(SOLIDS[type].fields.map(({ key }, i) => [key, sizes[i]])));
      const { animation, report, shown } = presentSpheres(solid, { kind: wanted });
      const figure = animation.at(0);
      const [R, S, V] = report.findings.map(({ quantity }) => quantity.value.toNumber());
      const reader = new Reader(figure, { R, S, V });
      const center = figure.labels.find(({ id }) => id === 'O')!.at;

      for (const distance of distances(solid, center)[shown!]) expect(distance / R).toBeCloseTo(1, 8);
      for (const step of report.steps!) {
        expect(notationOf(step).filter((expr) => !reader.holds(expr))).toEqual([]);
        const polygon = step.values!.triangle ?? step.values!.rectangle ?? step.values!.small;
        if (!polygon) continue;
        const corners = reader.places(polygon);
        expect(corners[0].clone().sub(corners[1]).angleTo(corners[2].clone().sub(corners[1]))).toBeCloseTo(Math.PI / 2);
        corners.forEach((corner, i) => expect(isDrawn(figure, corner, corners.at(i - 1)!)).toBe(true));
      }
      const names = figure.labels.filter(({ role }) => role === 'name');
      expect(new Set(names.map(({ at }) => at.toArray().join())).size).toBe(names.length);
      const reach = figure.frame.radius * (1 + 1e-9);
      expect(center.distanceTo(figure.frame.center) + R).toBeLessThanOrEqual(reach);
      expect(placesIn(figure).every((at) => at.distanceTo(figure.frame.center) <= reach)).toBe(true);
    }),
    { seed: 6, numRuns: 400 },
  );
});

test.each([
  ['8', 'spheres.centerInside', 'OO₁ = 8-R', ['5', '100π', '500π/3']],
  ['1', 'spheres.centerOutside', 'OO₁ = R-1', ['17/2', '289π', '4913π/6']],
  ['4', 'spheres.centerOnBase', 'R = 4', ['4', '64π', '256π/3']],
])('the cone of radius 4 and height %s places its centre', (h, key, equation, values) => {
  const { report } = present('cone', { r: '4', h }, 'circumscribed');
  const step = report.steps!.find((each) => each.key === key)!;
  expect(notationOf(step).map((expr) => plainText(expr))).toContain(equation);
  expect(report.findings.map(({ quantity }) => plainText(realExpr(quantity.value)))).toEqual(values);
});

test.each([
  ['prism', { a: '√3', h: '1' }, undefined],
  ['prism', { a: '√3', h: '1.00000000000000000001' }, 'spheres.heightNotInnerDiameter'],
  ['cuboid', { a: '√8', b: '2√2', c: '4/√2' }, undefined],
  ['cuboid', { a: '2', b: '3', c: '2' }, 'spheres.noneInscribed'],
  ['cuboid', { a: '2', b: '2', c: '3' }, 'spheres.heightNotInnerDiameter'],
  ['cylinder', { r: '1', h: '1' }, 'spheres.heightNotDiameter'],
] as const)('whether the %s %j has an inscribed sphere is decided exactly', (type, params, reason) => {
  const { shown, report } = present(type, params, 'inscribed');
  expect(shown).toBe(reason ? 'circumscribed' : 'inscribed');
  expect(report.notes[0]?.key).toBe(reason);
});

test('the torus has neither sphere', () => {
  const { available, report } = present('torus', { R: '3', r: '1' }, 'circumscribed');
  expect(available).toEqual([]);
  expect(report).toEqual({ headline: { key: 'spheres.torusHasNone' }, findings: [] });
});

test('a damaged state is refused', () => {
  expect(() => spheresTool.read({ kind: 'tangent' }, solidOf('cube', { a: '1' }))).toThrow();
});
