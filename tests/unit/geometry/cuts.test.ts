import fc from 'fast-check';
import { ShapeUtils, Vector3 } from 'three';

import { unfoldingOfModel } from '../../../scripts/lib/unfoldings';
import { drawAnimation } from '../../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../../src/drawing/drawing';
import { Real } from '../../../src/exact/Real';
import { polyhedronModel, prismOn } from '../../../src/geometry/model/bodies';
import { Polyhedron } from '../../../src/geometry/model/Polyhedron';
import { Vector } from '../../../src/geometry/space/Vector';
import { keyOf, otherCuts, staysWhole } from '../../../src/geometry/unfolding/cuts';
import { flatNet } from '../../../src/geometry/unfolding/flatNet';
import { netPlan } from '../../../src/geometry/unfolding/netPlan';
import { plainText } from '../../../src/notation/plainText';
import { initialParams, solidOf } from '../../../src/reading/readSolid';
import { trianglesOf } from '../../../tools/solve/triangles';
import { unfolding } from '../../../tools/solve/unfolding';
import { areaOf, clashes, pieces, sideLengths } from '../../support/meshes';
import { anyModel, baseOf, POSE } from '../../support/polyhedra';
import { randomFrom } from '../../support/random';
import { PHONE_CANVAS } from '../../support/views';

const CUBE = { solid: 'cube', params: { a: '2' } };
const prism = (corners, h) => polyhedronModel(prismOn(baseOf(corners), Real.of(h)), POSE);
const meshOf = (question) => unfolding(question).triangles.map((face) => face.map((at) => new Vector3(...at)));

function* subsets(items, size) {
  if (size === 0) return yield [];
  for (let i = 0; i <= items.length - size; i++) {
    for (const rest of subsets(items.slice(i + 1), size - 1)) yield [items[i], ...rest];
  }
}

/** Places are rounded to this many steps a unit. It is irrational, so that none falls halfway between two. */
const GRID = 100 * Math.PI;

/** The same text for congruent nets: the least description of all faces from any side of one, mirrored or not. */
function shapeOf(faces) {
  const views = faces.flatMap((face) =>
    face.flatMap((origin, i) =>
      [1, -1].map((mirror) => {
        const axis = face
          .at((i + mirror) % face.length)
          .clone()
          .sub(origin)
          .normalize();
        const place = ({ x, y }) => {
          const [dx, dy] = [x - origin.x, y - origin.y];
          return (
            Math.round(GRID * (dx * axis.x + dy * axis.y)) * 1e6 +
            Math.round(GRID * mirror * (dy * axis.x - dx * axis.y))
          );
        };
        return faces
          .map((corners) => corners.map(place).sort().join())
          .sort()
          .join(';');
      }),
    ),
  );
  return views.sort()[0];
}

// The numbers of ways are those of the spanning trees of each solid's graph of edges.
test.each([
  ['cube', { a: '1' }, 384, 11],
  ['cuboid', { a: '7', b: '3', c: '2' }, 384, 54],
  ['tetrahedron', { a: '2' }, 16, 2],
  ['pyramid', { a: '2', h: '3' }, 45, 8],
  ['prism', { a: '2', h: '3' }, 75, 9],
])('the %s %j can be cut in %i ways, which give %i different nets', (type, params, ways, nets) => {
  const solid = solidOf(type, params);
  const { edges, vertices } = solid.body;
  const whole = [...subsets(edges, Object.keys(vertices).length - 1)].filter((cuts) => staysWhole(solid.body, cuts));
  const flat = whole.map((cuts) => flatNet(solid, { cuts: cuts.map(keyOf) }));
  expect(flat).toHaveLength(ways);
  expect(new Set(flat.map((net) => shapeOf(net.pieces))).size).toBe(nets);
  expect(flat.flatMap(({ overlaps }) => overlaps)).toEqual([]);
});

test('a face swings once one edge holds it, and the others stay', () => {
  const heights = (cuts) =>
    new Set(meshOf({ ...CUBE, cuts, t: 1 }).flatMap((face) => face.map(({ z }) => Math.round(z))));
  expect(heights(['A1-B1', 'C1-B1'])).toEqual(new Set([0, 2]));
  expect(heights(['A1-B1', 'C1-B1', 'A1-D1'])).toEqual(new Set([0, 2, 4]));
  expect(unfolding({ ...CUBE, cuts: ['A1-B1', 'B1-A1', 'A-B'], t: 1 }).cutsLeft).toBe(5);
});

test.each([
  [CUBE, ['A-B', 'B-C', 'C-D', 'A-D'], 'part the surface'],
  [CUBE, ['A-B', 'B-C', 'C-C1', 'C1-D1', 'A1-D1', 'A-A1'], 'part the surface'],
  [CUBE, ['A-C'], 'no edge A-C'],
  [{ solid: 'cone', params: { r: '1', h: '1' } }, ['P-A'], 'Only a polyhedron'],
])('solve refuses %j cut along %j, and a scene falls back on the usual net', (question, cuts, reason) => {
  expect(() => unfolding({ ...question, cuts, t: 1 })).toThrow(reason);
  const solid = solidOf(question.solid, question.params);
  expect(unfoldingOfModel(solid, { cuts }).at(1).surfaces).toEqual(unfoldingOfModel(solid).at(1).surfaces);
});

test('cuts that overlap are shown where they do, and the same frustum has a net without overlap', () => {
  const question = { solid: 'frustum', params: { a: '6', b: '2', h: '1' }, t: 1 };
  const cuts = ['A-B', 'A-D', 'B-C', 'D-D1', 'A1-B1', 'B1-C1', 'C1-D1'];
  expect(unfolding({ ...question, cuts })).toMatchObject({ cutsLeft: 0, overlaps: true });
  expect(clashes(meshOf(question))).toBe(0);

  const { surfaces } = unfoldingOfModel(solidOf('frustum', question.params), { cuts }).at(1);
  const { polygons } = surfaces.find(({ fill }) => fill === 'overlapTint');
  const under = surfaces.filter((face) => clashes([polygons[0].slice(0, 3), ...trianglesOf([face])]) > 0);
  expect(under).toHaveLength(2);
});

test.each(
  [
    ['cube'],
    ['cuboid'],
    ['tetrahedron'],
    ...['prism', 'pyramid', 'frustum'].flatMap((type) => [...'345678'].map((n) => [type, n])),
  ].map(([type, n]) => [type, n ?? null]),
)('random cuts of a %s (%s sides) keep every length, and overlap just when that is said', (solid, n) => {
  const random = randomFrom(77);
  const params = { ...initialParams(solid), ...(n && { n, h: '1' }) };
  const { body, pose } = solidOf(solid, params);
  const closed = meshOf({ solid, params, t: 0 });
  expect(clashes(meshOf({ solid, params, t: 1 }))).toBe(0);
  let edges = netPlan(body, pose).cuts;
  for (let i = 0; i < 6; i++) {
    const before = edges;
    edges = otherCuts(body, before, random);
    expect(edges.some((edge) => !before.includes(edge))).toBe(true);
    const question = { solid, params, cuts: edges.map(keyOf) };
    for (const t of [random(), 1]) {
      const mesh = meshOf({ ...question, t });
      expect(sideLengths(mesh)).toEqual(sideLengths(closed).map((length) => expect.closeTo(length, 9)));
      expect(areaOf(mesh)).toBeCloseTo(areaOf(closed), 8);
      expect(pieces(mesh, 2)).toBe(1);
      if (t === 1) expect(unfolding({ ...question, t })).toMatchObject({ cutsLeft: 0, overlaps: clashes(mesh) > 0 });
    }
  }
});

/** The convex hull of random points of a squashed ball. It has no bases and sides for a textbook's net. */
function randomHull(random) {
  const squash = new Vector3(1, 0.1 + random(), 0.05 + random());
  const points = Array.from({ length: 12 }, () =>
    new Vector3(random() - 0.5, random() - 0.5, random() - 0.5).normalize().multiply(squash),
  );
  const ids = [...'ABCDEFGHIJKL'];
  const faces = [...subsets([...points.keys()], 3)]
    .flatMap((triple) => [triple, [...triple].reverse()])
    .filter((triple) => {
      const [a, b, c] = triple.map((i) => points[i]);
      const normal = b.clone().sub(a).cross(c.clone().sub(a));
      return points.every((point) => point.clone().sub(a).dot(normal) < 1e-12);
    })
    .map((triple, i) => ({ corners: triple.map((k) => ids[k]), region: i ? 'side' : 'base' }));
  const vertices = points.map((at, i) => [ids[i], new Vector(...at.toArray().map((x) => Real.approximate(x)))]);
  return polyhedronModel(new Polyhedron(Object.fromEntries(vertices), faces), POSE);
}

test('any convex polyhedron gets a whole net without overlap', () => {
  function check(model) {
    const net = trianglesOf(unfoldingOfModel(model).at(1).surfaces);
    expect([clashes(net), pieces(net, 2)]).toEqual([0, 1]);
  }
  fc.assert(fc.property(anyModel, check), { seed: 4, numRuns: 60 });
  const random = randomFrom(9);
  for (let i = 0; i < 60; i++) check(randomHull(random));
});

describe('a prism on an L, which is not convex', () => {
  // prettier-ignore
  const model = prism([[0, 0], [3, 0], [3, 1], [1, 1], [1, 3], [0, 3]], 1);
  const area = 2 * 5 + 12;

  it('lies flat without overlap', () => {
    const net = flatNet(model);
    expect(net.pieces.reduce((sum, piece) => sum + ShapeUtils.area(piece), 0)).toBeCloseTo(area);
    expect(net.overlaps).toEqual([]);
  });

  it('is painted only where it is', () => {
    const { shading, view } = drawAnimation(unfoldingOfModel(model), null, 1, PHONE_CANVAS, DEFAULT_STYLE);
    const corners = shading.indices.map((i) => new Vector3(shading.points[2 * i], shading.points[2 * i + 1], 0));
    const painted = corners.flatMap((_, i) => (i % 3 ? [] : [corners.slice(i, i + 3)]));
    expect(areaOf(painted) / view.scale ** 2).toBeCloseTo(area);
  });
});

test('a net carries no length that the conditions leave open', () => {
  // prettier-ignore
  const ofHeight = (h) => prism([[0, 0], [6, 0], [3, 4]], h);
  const values = (freedom) =>
    unfoldingOfModel({ ...ofHeight(7), freedom })
      .at(1)
      .labels.flatMap(({ role, text }) => (role === 'value' ? plainText(text) : []));
  expect(values(undefined)).toEqual(expect.arrayContaining(['5', '6', '7']));
  expect(values({ others: () => [ofHeight(8)] })).toEqual(values(undefined).filter((text) => text !== '7'));
  expect(values({ others: () => [], assumed: { key: 'common.both' } })).toEqual([]);
});
