import { ShapeUtils, Vector3 } from 'three';

import { unfoldingOf, unfoldingOfModel } from '../../../scripts/lib/unfoldings';
import { drawAnimation } from '../../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../../src/drawing/drawing';
import { tagAt } from '../../../src/drawing/tagAt';
import { meanOf } from '../../../src/figure/compose';
import { joinOf, withMarks } from '../../../src/geometry/model/points';
import { valuesOf } from '../../../src/geometry/solids/formulas';
import { flatNet } from '../../../src/geometry/unfolding/flatNet';
import { reasonsFor } from '../../../src/geometry/unfolding/reasons';
import { compile } from '../../../src/notation/evaluate';
import { row } from '../../../src/notation/expr';
import { plainText } from '../../../src/notation/plainText';
import { initialParams, solidOf } from '../../../src/reading/readSolid';
import { tones } from '../../../src/theme/theme';
import { trianglesOf } from '../../../tools/solve/triangles';
import { areaOf } from '../../support/meshes';
import { PHONE_CANVAS } from '../../support/views';

const { PI, sqrt } = Math;
const ROUND = ['cylinder', 'cone', 'coneFrustum'];

const lengthOf = (points) => points.slice(1).reduce((sum, point, i) => sum + point.distanceTo(points[i]), 0);
const toned = (parts, tone) => parts.filter((part) => part.tone === tone);
const placesOf = ({ labels }, name) => labels.filter(({ text }) => plainText(text) === name).map(({ at }) => at);
const drawn = (animation, t) => drawAnimation(animation, null, t, PHONE_CANVAS, DEFAULT_STYLE);
const near = (value) => expect.closeTo(value, -Math.log10(0.01 * value));

function litArea({ surfaces }) {
  const { polygons } = surfaces.find(({ fill }) => fill === 'followedTint');
  return areaOf(trianglesOf(polygons.map((corners) => ({ kind: 'panel', corners }))));
}

describe('a tap on the net of the cuboid 4 × 3 × 2', () => {
  const plain = unfoldingOf('cuboid');
  const net = plain.at(1);
  const { view } = drawn(plain, 1);
  const tapping = (at) => unfoldingOf('cuboid', {}, { followed: [tagAt(net, view.project(at), view)] });

  it('lights every copy of a vertex, and they meet on the solid', () => {
    const animation = tapping(placesOf(net, 'A')[1]);
    expect(toned(animation.at(1).dots, 'followed').map(({ at }) => at)).toEqual(placesOf(net, 'A'));
    expect(placesOf(net, 'A')).toHaveLength(3);
    expect(toned(animation.at(0).dots, 'followed').map(({ at }) => at.length())).toEqual([0]);
  });

  it('lights a cut edge with the one that it meets', () => {
    for (const { points } of toned(net.lines, 'edge')) {
      const animation = tapping(meanOf(points));
      const lit = (t) => toned(animation.at(t).lines, 'followed').map((line) => line.points);
      expect(lit(1)).toContainEqual(points);
      expect([...lit(1), ...lit(0)].map(lengthOf)).toEqual(Array(3).fill(near(lengthOf(points))));
    }
  });

  it('lights a face all the way back to the solid', () => {
    for (const face of net.surfaces) {
      const animation = tapping(meanOf(face.corners));
      for (const t of [1, 0.5, 0]) expect(litArea(animation.at(t))).toBeCloseTo(areaOf(trianglesOf([face])));
    }
  });

  it('means nothing beside the net, and the nearer of two faces before it is flat', () => {
    expect(tagAt(net, { x: 5, y: 5 }, view)).toBeUndefined();
    const seen = drawn(plain, 0.01).view;
    const front = plain.at(0.01).surfaces.find(({ corners }) => corners.every(({ y }) => y === 0));
    expect(tagAt(plain.at(0.01), seen.project(new Vector3(2.5, 0, 0.5)), seen)).toBe(front.tags[0]);
  });
});

test.each(['cube', 'pyramid', 'frustum'])('each step lays one more fold of the %s flat', (type) => {
  const animation = unfoldingOf(type);
  const planes = (t) => {
    const normals = animation.at(t).surfaces.map(({ corners: [a, b, c] }) => b.clone().sub(a).cross(c.clone().sub(a)));
    const { faces, edges } = solidOf(type, initialParams(type)).body;
    const folds = toned(animation.at(t).lines, 'fold').map(({ tags }) => tags[0]);
    return edges
      .filter(({ ends }) => folds.includes(`edge ${ends.join('-')}`))
      .map((edge) => edge.faces.map((face) => normals[faces.indexOf(face)]))
      .map(([a, b]) => a.angleTo(b));
  };
  const shut = planes(1e-9);
  [...animation.motion.stops, 1].forEach((t, step) => {
    expect(planes(t).filter((angle) => angle < 1e-6)).toHaveLength(step + 1);
    expect(planes(t).filter((angle, i) => Math.abs(angle - shut[i]) < 1e-6)).toHaveLength(shut.length - step - 1);
  });
});

describe("the scene's own points and segments", () => {
  const middle = (id, from, to) => ({ kind: 'division', from, to, share: '1/2', id });
  const marked = (type, params, marks) => unfoldingOfModel(withMarks(solidOf(type, params), marks));

  it('go with their faces, on both sides of a cut, and stay behind if they are inside', () => {
    const marks = [middle('E', 'A', 'A1'), middle('F', 'C', 'C1'), middle('G', 'A', 'C1')];
    const animation = marked('cube', { a: '2' }, [...marks, joinOf(['E', 'B']), joinOf(['E', 'F'])]);
    expect([...'EFG'].map((name) => placesOf(animation.at(1), name).length)).toEqual([2, 1, 0]);
    for (const t of [0.1, 0.5, 0.7, 1]) {
      const figure = animation.at(t);
      const [segment, ...others] = toned(figure.lines, 'fine');
      expect([lengthOf(segment.points), others]).toEqual([expect.closeTo(sqrt(5), 9), []]);
      const gap = (name, end) => Math.min(...placesOf(figure, name).map((at) => at.distanceTo(segment.points[end])));
      expect(gap('E', 0) + gap('B', 1)).toBeCloseTo(0, 9);
    }
  });

  it("go with a cone's side and its base", () => {
    const net = marked('cone', { r: '3', h: '4' }, [middle('E', 'P', 'A'), joinOf(['A', 'B'])]).at(1);
    expect(toned(net.lines, 'fine').map(({ points }) => lengthOf(points))).toEqual([near(6), near(5)]);
    expect(placesOf(net, 'E')[0].distanceTo(placesOf(net, 'P')[0])).toBeCloseTo(2.5);
    // Half of the rim is half of the sector's 216°.
    const [[a, onBase], [b]] = [placesOf(net, 'A'), placesOf(net, 'B')];
    expect(a.distanceTo(b)).toBeCloseTo(10 * Math.sin(0.3 * PI));
    expect(onBase.distanceTo(placesOf(net, 'O')[0])).toBeCloseTo(3);
  });

  it("go with a sphere's gores", () => {
    const net = marked('sphere', { r: '2' }, [joinOf(['A', 'B']), joinOf(['N', 'S'])]).at(1);
    for (const [from, to] of ['AB', 'NS'])
      expect(placesOf(net, from)[0].distanceTo(placesOf(net, to)[0])).toBeCloseTo(2 * PI);
    expect(net.labels.filter(({ role }) => role === 'name')).toHaveLength(4);
  });
});

describe.each(ROUND)('the %s', (type) => {
  const animation = unfoldingOf(type);

  it('shows its cut before anything moves, and both cut edges stay in sight', () => {
    const [cutDone] = animation.motion.stops;
    expect(animation.at(cutDone).surfaces).toEqual(animation.at(1e-9).surfaces);
    for (const t of [cutDone, 0.35, 0.45, 0.6, 1]) {
      const cuts = drawn(animation, t).strokes.filter(({ color }) => color === tones.cut.color);
      expect(cuts.filter(({ width }) => width === tones.cut.width)).toHaveLength(t === cutDone ? 1 : 2);
      expect(cuts.filter(({ dash }) => dash)).toEqual([]);
    }
  });

  it('has each rim in one colour with the edge that is as long', () => {
    const { baseRadius, topRadius } = solidOf(type, initialParams(type)).body;
    for (const [tone, radius] of Object.entries({ baseRim: baseRadius, topRim: topRadius })) {
      const both = radius.isZero() ? [] : Array(2).fill(near(2 * PI * radius.toNumber()));
      for (const t of [0.35, 0.7, 1])
        expect(toned(animation.at(t).lines, tone).map(({ points }) => lengthOf(points))).toEqual(both);
    }
  });
});

test('a flat cone is seen from above as it opens, and is printed from outside like any other', () => {
  const params = { r: '5', h: '1' };
  const heights = [0, 0.5, 0.75].map((t) => drawn(unfoldingOf('cone', params), t).view.towardEye.z);
  expect(heights).toEqual([...heights].sort());
  expect(heights[2]).toBeGreaterThan(Math.SQRT1_2);
  const areas = flatNet(solidOf('cone', params)).pieces.map((piece) => ShapeUtils.area(piece));
  expect(areas).toEqual([near(5 * PI * sqrt(26)), near(25 * PI)]);
});

test('the hidden edges of gores are dashed', () => {
  const dashed = drawn(unfoldingOf('sphere'), 0.2).strokes.filter(
    ({ dash, color }) => dash && color === tones.fine.color,
  );
  expect(dashed.length).toBeGreaterThanOrEqual(10);
});

test.each([
  ['cube', { a: '3' }],
  ['cuboid', { a: '5', b: '3', c: '2' }],
  ['tetrahedron', { a: '3' }],
  ['prism', { a: '2', h: '5', n: '6' }],
  ['pyramid', { a: '2', h: '5', n: '5' }],
  ['frustum', { a: '5', b: '2', h: '3', n: '3' }],
  ['frustum', { a: '2', b: '2', h: '3' }],
  ['cylinder', { r: '2', h: '5' }],
  ['cone', { r: '2', h: '5' }],
  ['coneFrustum', { R: '3', r: '2', h: '5' }],
])('each area in the reasons for the %s %j is the area that its line lights', (type, params) => {
  const solid = solidOf(type, params);
  const values = { ...valuesOf(solid.kind, solid.sizes), C: solid.sizes.a?.mul(Number(params.n ?? 4)) };
  const reasons = reasonsFor(solid);
  expect([2, 3]).toContain(reasons.length);
  for (const { formula, lights } of reasons) {
    const net = unfoldingOfModel(solid, { followed: lights }).at(1);
    expect(litArea(net) + net.lines.filter(({ tone }) => /followed/i.test(tone)).length).toBeGreaterThan(0);
    if (!plainText(formula).startsWith('S')) continue;
    const signs = formula.items.flatMap(({ text }, i) => (text === '=' ? i : []));
    signs.forEach((sign, i) => {
      const side = compile(row(formula.items.slice(sign + 1, signs[i + 1])));
      expect(side((letter) => values[letter] ?? values.slantHeight).toNumber()).toEqual(near(litArea(net)));
    });
  }
});

test.each(['cuboid', 'pyramid', 'frustum', ...ROUND, 'sphere'])(
  'the printed net of the %s has its area, and seams that run round it in equal pairs',
  (type) => {
    const solid = solidOf(type, initialParams(type));
    const { pieces, seams } = flatNet(solid);
    const area = near(valuesOf(solid.kind, solid.sizes).surfaceArea.toNumber());
    expect(pieces.reduce((sum, piece) => sum + ShapeUtils.area(piece), 0)).toEqual(area);
    const swept = seams.flat().flatMap((border) => border.slice(1).map((to, i) => border[i].cross(to) / 2));
    expect(swept.reduce((sum, each) => sum + each)).toEqual(area);
    for (const [first, second] of seams) expect(lengthOf(first)).toEqual(near(lengthOf(second)));
  },
);
