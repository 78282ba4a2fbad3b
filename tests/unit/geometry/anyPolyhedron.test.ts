import fc from 'fast-check';
import { Plane, Triangle, Vector3 } from 'three';

import { Real } from '../../../src/exact/Real';
import { measure } from '../../../src/geometry/measures/measure';
import { polyhedronModel, prismOn, pyramidOn } from '../../../src/geometry/model/bodies';
import { candidatesOf } from '../../../src/geometry/model/candidates';
import { sectionThrough } from '../../../src/geometry/sections/section';
import { around } from '../../../src/geometry/space/polygon';
import { Vector } from '../../../src/geometry/space/Vector';
import { findSphere, SPHERE_KINDS } from '../../../src/geometry/spheres/findSphere';
import { unfolderOf } from '../../../src/geometry/unfolding/unfold';
import { plainText } from '../../../src/notation/plainText';
import { realExpr } from '../../../src/notation/realExpr';
import { trianglesOf } from '../../../tools/solve/triangles';
import { cutThrough, picking, unwrapped } from '../../support/models';
import { anyModel, baseOf, BASES, POSE, root } from '../../support/polyhedra';

const text = (value) => value && plainText(realExpr(value));
const prism = (corners, h) => polyhedronModel(prismOn(baseOf(corners), Real.of(h)), POSE);
const radii = ({ body }) => SPHERE_KINDS.map((kind) => text(findSphere(body, kind)?.radius ?? null));

test('spheres are found by equal distances, whatever the base', () => {
  expect(radii(prism(BASES.rightTriangle, 2))).toEqual(['√29/2', '1']);
  expect(radii(polyhedronModel(pyramidOn(baseOf(BASES.square), new Vector(0, 0, 2)), POSE))).toEqual(['√3', '2-√2']);
  expect(radii(prism(BASES.rhombus60, 2))).toEqual([null, null]);
  expect(radii(prism(BASES.rhombus60, root(3)))).toEqual([null, '√3/2']);
});

test('a section with eight sides is an octagon', () => {
  const section = cutThrough(prism(BASES.hexagon, 2), ['A-B@1/2', 'A-F@1/2', 'C1-D1@1/2']);
  expect([section.shape, section.corners.length]).toEqual(['octagon', 8]);
});

const withPicks = (count) =>
  fc
    .tuple(anyModel, fc.array(fc.noBias(fc.nat(999)), { minLength: count, maxLength: count }))
    .map(([model, indexes]) => {
      const keys = candidatesOf(model, [1, 2]).map(({ key }) => key);
      return picking(
        model,
        indexes.map((index) => keys[index % keys.length]),
      );
    });

const doubles = (vectors) => vectors.map((at) => at.toVector3());
const wallsOf = (body) => body.faces.map((face) => new Plane().setFromCoplanarPoints(...doubles(body.cornersOf(face))));
const fanArea = (corners) =>
  corners.slice(2).reduce((sum, at, i) => sum + new Triangle(corners[0], corners[i + 1], at).getArea(), 0);

/** A large square of the plane, clipped by each wall in turn. */
function clipped(plane, walls) {
  const across = new Vector3(0.3, 0.5, 0.7).cross(plane.normal).setLength(100);
  const middle = plane.coplanarPoint(new Vector3());
  let corners = [0, 1, 2, 3].map((i) =>
    across
      .clone()
      .applyAxisAngle(plane.normal, (i * Math.PI) / 2)
      .add(middle),
  );
  for (const wall of walls) {
    corners = corners.flatMap((from, i, all) => {
      const to = all[(i + 1) % all.length];
      const [a, b] = [from, to].map((at) => wall.distanceToPoint(at) - 1e-11);
      return [...(a <= 0 ? [from] : []), ...(a * b < 0 ? [from.clone().lerp(to, a / (a - b))] : [])];
    });
  }
  return corners;
}

test('three points of any convex polyhedron give the section that clipping gives', () => {
  const property = fc.property(withPicks(3), ({ model: { body }, places }) => {
    const section = unwrapped(sectionThrough(body, places));
    fc.pre(section !== 'collinear');
    const plane = new Plane().setFromCoplanarPoints(...doubles(places));
    const corners = clipped(plane, wallsOf(body));
    expect(section.area.toNumber()).toBeCloseTo(fanArea(corners), 6);
    expect(section.perimeter.toNumber()).toBeCloseTo(
      around(corners).reduce((sum, [a, b]) => sum + a.distanceTo(b), 0),
      6,
    );
    for (const { at } of section.corners) expect(plane.distanceToPoint(at.toVector3())).toBeCloseTo(0, 9);
  });
  fc.assert(property, { seed: 15, numRuns: 200 });
});

test('measures on any convex polyhedron agree with doubles', () => {
  const property = fc.property(withPicks(4), ({ model, picks, places }) => {
    const [p, a, b, q] = doubles(places);
    const distance = measure(model, 'pointPlaneDistance', picks).result;
    const angle = measure(model, 'lineLineAngle', picks).result;
    fc.pre(distance.ok && angle.ok);
    expect(distance.value.distance.toNumber()).toBeCloseTo(
      Math.abs(new Plane().setFromCoplanarPoints(a, b, q).distanceToPoint(p)),
      8,
    );
    expect(angle.value.angle.cos.toNumber()).toBeCloseTo(Math.abs(Math.cos(p.sub(a).angleTo(b.sub(q)))), 7);
  });
  fc.assert(property, { seed: 15, numRuns: 150 });
});

test('any convex polyhedron keeps its area as it unfolds, and ends flat', () => {
  const property = fc.property(anyModel, (model) => {
    const net = unfolderOf(model, { lit: [], gores: 12 })();
    const area = model.body.faces.reduce((sum, face) => sum + fanArea(doubles(model.body.cornersOf(face))), 0);
    const [halfway, flat] = [0.5, 1].map((t) => trianglesOf(net.at(t).surfaces));
    for (const triangles of [halfway, flat])
      expect(triangles.reduce((sum, each) => sum + fanArea(each), 0)).toBeCloseTo(area, 8);
    const plane = new Plane().setFromCoplanarPoints(...flat[0]);
    for (const corner of flat.flat()) expect(plane.distanceToPoint(corner)).toBeCloseTo(0, 6);
    expect(net.dimensions().labels.length).toBeGreaterThan(0);
  });
  fc.assert(property, { seed: 15, numRuns: 100 });
});
