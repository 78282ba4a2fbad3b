import fc from 'fast-check';
import { Plane, Triangle, type Vector3 } from 'three';

import { polyhedronModel } from '../../../src/geometry/model/bodies';
import { candidatesOf } from '../../../src/geometry/model/candidates';
import { Polyhedron } from '../../../src/geometry/model/Polyhedron';
import type { Body, Model } from '../../../src/geometry/model/types';
import { Vector } from '../../../src/geometry/space/Vector';
import { sphereOf } from '../../../src/geometry/spheres/sphereOf';
import { SOLID_TYPES, SOLIDS, type SolidType } from '../../../src/geometry/solids/registry';
import { SPHERE_KINDS, type SphereKind } from '../../../src/geometry/spheres/findSphere';
import { plainText } from '../../../src/notation/plainText';
import { realExpr } from '../../../src/notation/realExpr';
import { solidOf } from '../../../src/reading/readSolid';
import { presentSpheres, type SpheresState, spheresTool } from '../../../src/tools/spheres';
import { notationOf, phrasesIn, placesIn } from '../../support/claims';
import { untrueIn } from '../../support/measureClaims';
import { picking } from '../../support/models';
import { anyModel, baseOf, BASES, POSE } from '../../support/polyhedra';

const present = (type: SolidType, params: Record<string, string>, kind: SphereKind) =>
  presentSpheres(solidOf(type, params), { kind });

const doubles = (body, face) => body.cornersOf(face).map((at) => at.toVector3());

/** In doubles: the distances from a centre to a body's corners, and to the surfaces that bound it. */
function distances(body: Body, center: Vector3) {
  if (body.kind === 'polyhedron') {
    const planes = body.faces.map((face) => new Plane().setFromCoplanarPoints(...doubles(body, face)));
    const within = Object.values(body.vertices).reduce(
      (sum, at, i) => sum.lerp(at.toVector3(), 1 / (i + 1)),
      center.clone(),
    );
    return {
      circumscribed: Object.values(body.vertices).map((at) => at.toVector3().distanceTo(center)),
      inscribed: planes.map((plane) => plane.distanceToPoint(center) * Math.sign(plane.distanceToPoint(within))),
    };
  }
  if (body.kind !== 'revolved')
    return {
      circumscribed: [body.radius.toNumber() + center.length()],
      inscribed: [body.radius.toNumber() - center.length()],
    };
  const [r, top, h] = [body.baseRadius, body.topRadius, body.height].map((size) => size.toNumber());
  const { z } = center;
  return {
    circumscribed: [Math.hypot(r, z), Math.hypot(top, h - z)],
    inscribed: [z, top ? h - z : z, (r * h - (r - top) * z) / Math.hypot(r - top, h)],
  };
}

/** A convex polyhedron's volume and area, from the triangles of its faces. */
function sizesOf(body: Body) {
  if (body.kind !== 'polyhedron') return {};
  const [apex] = doubles(body, body.faces[0]);
  const triangles = body.faces.flatMap((face) =>
    doubles(body, face)
      .map((at, i, all) => new Triangle(all[0], all.at(i - 1), at))
      .slice(2),
  );
  const total = (of) => triangles.reduce((sum, each) => sum + of(each), 0);
  return {
    'S₁': total((each) => each.getArea()),
    'V₁': total((each) => (each.getArea() * Math.abs(each.getPlane(new Plane()).distanceToPoint(apex))) / 3),
  };
}

/** Checks that the sphere touches its body and that every step is true of the figure. It returns the steps' keys. */
function check(model: Model, state: SpheresState): string[] {
  const { animation, report, shown } = presentSpheres(model, state);
  if (!shown) return [];
  const { picks } = state;
  const body = picks
    ? Polyhedron.pyramid(Object.fromEntries(picks.map((id) => [id, model.points.get(id)!.at])), picks[0])
    : model.body;
  const figure = animation.at(0);
  const R = report.findings[0].quantity.value.toNumber();
  const [center] = figure.labels.find(({ id }) => id === 'radius')!.along!;
  for (const distance of distances(body, center)[shown]) expect(distance / R).toBeCloseTo(1, 7);
  const variables = { R, S: 4 * Math.PI * R ** 2, V: (4 * Math.PI * R ** 3) / 3, ...sizesOf(body) };
  expect(untrueIn(report.steps!, figure, variables)).toEqual([]);
  const names = figure.labels.filter(({ role }) => role === 'name');
  expect(new Set(names.map(({ at }) => at.toArray().join())).size).toBe(names.length);
  const reach = figure.frame.radius * (1 + 1e-9);
  expect(center.distanceTo(figure.frame.center) + R).toBeLessThanOrEqual(reach);
  expect(placesIn(figure).every((at) => at.distanceTo(figure.frame.center) <= reach)).toBe(true);
  return report.steps!.flatMap(phrasesIn).map(({ key }) => key);
}

const kinds = fc.constantFrom(...SPHERE_KINDS);

const solidsOf = (size: fc.Arbitrary<string>) =>
  fc
    .tuple(
      fc.constantFrom(...SOLID_TYPES.filter((type) => type !== 'torus')),
      fc.tuple(size, size, size),
      fc.constantFrom(...'345678'),
    )
    .map(([type, sizes, n]) => {
      const params = Object.fromEntries(SOLIDS[type].fields.map(({ key }, i) => [key, sizes[i]]));
      return { type, params: ['prism', 'pyramid', 'frustum'].includes(type) ? { ...params, n } : params };
    });

test('every sphere touches its solid, and every step is true of the figure', () => {
  const size = fc.constantFrom('1', '2', '4', '√2', '√3', '2√3', '√2/2', '0.1', '100', '7.3');
  const property = fc.property(
    solidsOf(size),
    kinds,
    ({ type, params }, kind) => check(solidOf(type, params), { kind }).length > 0,
  );
  fc.assert(property, { seed: 6, numRuns: 300, endOnFailure: true });
});

test('so do the spheres of any polyhedron, and of any four points', () => {
  const models = fc.oneof(
    anyModel,
    solidsOf(fc.constantFrom('1', '2', '√3')).map(({ type, params }) => solidOf(type, params)),
  );
  const indexes = fc.option(fc.array(fc.noBias(fc.nat(999)), { minLength: 4, maxLength: 4 }), { freq: 3 });
  const property = fc.property(
    models.map((model) => () => model),
    indexes,
    kinds,
    (made, chosen, kind) => {
      const keys = candidatesOf(made(), [1, 1]).map(({ key }) => key);
      const { model, picks } = picking(
        made(),
        chosen?.map((index) => keys[index % (index % 3 ? made().points.size : keys.length)]) ?? [],
      );
      check(model, { kind, picks: chosen ? picks : undefined });
    },
  );
  fc.assert(property, { seed: 19, numRuns: 300, endOnFailure: true });
});

test.each([
  ['cuboid', { a: '1', b: '2', c: '2' }, 'A1 A B D', 'circumscribed', 'completeBox', '3/2'],
  ['cuboid', { a: '1', b: '2', c: '2' }, 'A1 A B C', 'circumscribed', 'completeBox', '3/2'],
  ['cuboid', { a: '1', b: '2', c: '2' }, 'A1 C1 B D', 'circumscribed', 'oppositeEdgesEqual', '3/2'],
  ['prism', { a: '3', h: '2' }, 'A1 A B C', 'circumscribed', 'circumcircle', '2'],
  ['prism', { a: '2√3', h: '1' }, 'A1-B1@1/2 A B C', 'circumscribed', 'twoRadii', '√5'],
  ['pyramid', { a: '2', h: '2', n: '6' }, 'B A D P', 'circumscribed', 'commonHypotenuse', '2'],
  ['cube', { a: '4' }, 'A B-C@1/4 C-C1@1/2 A1-D1@1/4', 'circumscribed', 'equalDistances', undefined],
  ['cube', { a: '1' }, 'A1 A B D', 'inscribed', 'byVolume', '(3-√3)/6'],
  ['frustum', { a: '4√3', b: '3√3', h: '1', n: '3' }, '', 'circumscribed', 'onExtension', '5'],
  ['coneFrustum', { R: '3', r: '4', h: '7' }, '', 'circumscribed', 'onSegment', '5'],
  ['coneFrustum', { R: '3', r: '5', h: '4' }, '', 'circumscribed', 'centerOnBase', '5'],
  ['coneFrustum', { R: '1', r: '4', h: '4' }, '', 'inscribed', 'tangentsAddUp', '2'],
  ['frustum', { a: '8', b: '2', h: '4' }, '', 'inscribed', 'tangentsAddUp', '2'],
] as const)('the %s %j with picks "%s" gets its %s sphere by %s', (type, params, wanted, kind, argument, radius) => {
  const { model, picks } = picking(solidOf(type, params), wanted.split(' ').filter(Boolean));
  const state = { kind, picks: wanted ? picks : undefined };
  expect(check(model, state)).toContain(`spheres.${argument}`);
  if (radius) expect(plainText(realExpr(presentSpheres(model, state).report.findings[0].quantity.value))).toBe(radius);
});

test('four coplanar points are refused', () => {
  const { refused, report } = presentSpheres(solidOf('cube', { a: '1' }), {
    kind: 'circumscribed',
    picks: ['A', 'B', 'C1', 'D1'],
  });
  expect([refused, report.findings]).toEqual([true, []]);
});

test.each([
  [BASES.rhombus60, 0, 'faceNotCyclic', 'faceUntouched'],
  [BASES.rightTriangle, 1, 'faceNotCyclic', 'faceUntouched'],
  // A dart: the lines of all its sides touch one circle, but two of the sides do not.
  [
    [
      [0, 0],
      [-4, 3],
      [-1.75, 0],
      [-4, -3],
    ].map(([x, y]) => [4 * x, 4 * y]),
    0,
    'faceNotCyclic',
    'notConvex',
  ],
])('a prism with neither sphere is told why (%#)', (corners, lean, ...reasons) => {
  const base = baseOf(corners);
  const top = Object.entries(base).map(([id, at]) => [`${id}1`, at.add(new Vector(lean, 0, 6))]);
  const model = polyhedronModel(Polyhedron.between(base, Object.fromEntries(top)), POSE);
  expect(SPHERE_KINDS.map((kind) => sphereOf(model, kind).reason.key)).toEqual(reasons.map((key) => `spheres.${key}`));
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
  ['cuboid', { a: '2', b: '3', c: '2' }, 'spheres.boxNotCube'],
  ['coneFrustum', { R: '4', r: '1', h: '3' }, 'spheres.generatrixNotSum'],
  ['frustum', { a: '2', b: '8', h: '3' }, 'spheres.slantNotSum'],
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
