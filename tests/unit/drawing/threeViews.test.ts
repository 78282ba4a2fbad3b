import fc from 'fast-check';
import { Euler, Quaternion } from 'three';

import { type Camera, homeCamera } from '../../../src/drawing/camera';
import { DEFAULT_STYLE, type Drawing, type Stroke } from '../../../src/drawing/drawing';
import { withoutOverlaps } from '../../../src/drawing/threeViews/withoutOverlaps';
import { SOLID_TYPES, type SolidType } from '../../../src/geometry/solids/registry';
import { initialParams, type Params, solidOf } from '../../../src/reading/readSolid';
import { colors } from '../../../src/theme/theme';
import { viewsTool } from '../../../src/tools/views';

const SIZE = { width: 400, height: 400 };
const CORNERS = { front: [0, 0], left: [1, 0], top: [0, 1] };

const cameraOf = (...angles: [number, number, number]): Camera => ({
  ...homeCamera({ azimuth: 0, elevation: 0 }),
  orientation: new Quaternion().setFromEuler(new Euler(...angles)).toArray(),
});

const draw = (
  type: SolidType,
  params: Params = initialParams(type),
  camera: Camera | null = null,
  style = DEFAULT_STYLE,
) => viewsTool.present(solidOf(type, params), { turned: camera !== null }).flat!(camera, SIZE, style);

const pointsOf = ({ points }: Stroke) => points.flatMap((x, i) => (i % 2 ? [] : [{ x, y: points[i + 1] }]));
const lengthOf = (stroke: Stroke) =>
  pointsOf(stroke).reduce((sum, p, i, all) => sum + (i ? Math.hypot(p.x - all[i - 1].x, p.y - all[i - 1].y) : 0), 0);

/** What one quarter of the sheet shows, with lengths in the model's units. */
function viewIn({ strokes, spots, view: { scale } }: Drawing, name: keyof typeof CORNERS) {
  const inside = (x: number, y: number) => [x, y].every((place, i) => Math.floor(place / 200) === CORNERS[name][i]);
  const own = strokes.filter(({ points }) => inside(points[0], points[1]));
  const points = own.flatMap(pointsOf).map(({ x, y }) => ({ x: x / scale, y: y / scale }));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  return {
    ...{ left, right, top, bottom, points, width: right - left, height: bottom - top },
    dashed: own.filter(({ dash }) => dash).reduce((sum, stroke) => sum + lengthOf(stroke), 0) / scale,
    spots: spots.filter(({ x, y }) => inside(x, y)).map(({ x, y }) => ({ x: x / scale, y: y / scale })),
  };
}

const viewsIn = (drawing: Drawing) => (['front', 'left', 'top'] as const).map((name) => viewIn(drawing, name));

test.each<[SolidType, Params]>([
  ...SOLID_TYPES.map((type): [SolidType, Params] => [type, initialParams(type)]),
  ['cone', { r: '3', h: '4' }],
  ['cone', { r: '0.1', h: '100' }],
  ['torus', { R: '1.1', r: '1' }],
])('each view of the %s %j stays in its own quarter of the sheet', (type, params) => {
  for (const camera of [null, cameraOf(0.4, 1, 2)]) {
    for (const stroke of draw(type, params, camera).strokes) {
      const quarters = pointsOf(stroke).map(({ x, y }) => `${Math.floor(x / 200)} ${Math.floor(y / 200)}`);
      expect([...new Set(quarters)]).toEqual([expect.stringMatching(/^[01] [01]$/)]);
    }
  }
});

test.each<[SolidType, Params, number, number, number]>([
  ['cube', { a: '2' }, 2, 2, 2],
  ['cuboid', { a: '5', b: '3', c: '2' }, 5, 3, 2],
  ['cuboid', { a: '0.1', b: '100', c: '7' }, 0.1, 100, 7],
  ['tetrahedron', { a: '6' }, 6, 3 * Math.sqrt(3), 2 * Math.sqrt(6)],
  ['pyramid', { a: '2', h: '5' }, 2, 2, 5],
  ['prism', { a: '2', h: '3' }, 2, Math.sqrt(3), 3],
  ['cylinder', { r: '1', h: '3' }, 2, 2, 3],
  ['cone', { r: '2', h: '3' }, 4, 4, 3],
  ['sphere', { r: '2' }, 4, 4, 4],
  ['torus', { R: '3', r: '1' }, 8, 8, 2],
])('the upright %s %j has its length, depth and height on one scale', (type, params, length, depth, height) => {
  const views = viewsIn(draw(type, params));
  expect(views.map((view) => [view.width, view.height])).toEqual(
    [
      [length, height],
      [depth, height],
      [length, depth],
    ].map((sides) => sides.map((side) => expect.closeTo(side, 1))),
  );
  // Every hidden edge of an upright convex solid lies behind a visible one. The torus hides half of each tube's circle.
  const dashed = type === 'torus' ? [2 * Math.PI, 2 * Math.PI, 0] : [0, 0, 0];
  views.forEach((view, i) => expect(Math.abs(view.dashed - dashed[i])).toBeLessThanOrEqual(dashed[i] / 6));
  expect(views.map(({ spots }) => spots.length)).toEqual([0, 0, type === 'cone' ? 1 : 0]);
});

test('the cone’s dot is the centre of its top view, and goes when the apex points away', () => {
  const { left, right, top, bottom, spots } = viewIn(draw('cone'), 'top');
  expect(spots).toEqual([{ x: expect.closeTo((left + right) / 2), y: expect.closeTo((top + bottom) / 2) }]);
  expect(viewIn(draw('cone', undefined, cameraOf(Math.PI / 2, 0, 0)), 'top').spots).toEqual([]);
});

test('the tetrahedron’s front vertex is at the right of the left view and the foot of the top view', () => {
  const [, left, top] = viewsIn(draw('tetrahedron', { a: '6' }));
  // The apex is above the base's centre: √3 from the back edge and 2√3 from the front vertex.
  expect(left.points.find(({ y }) => y === left.top)!.x - left.left).toBeCloseTo(Math.sqrt(3));
  expect(top.points.find(({ y }) => y === top.bottom)!.x - top.left).toBeCloseTo(3);
});

test('a prism with a face to the front has one dashed edge, even if the settings hide such edges', () => {
  const { pose } = solidOf('prism', initialParams('prism'));
  const behind = homeCamera({ azimuth: pose.front! + 180, elevation: 0 });
  const drawing = draw('prism', { a: '2', h: '3' }, behind, { ...DEFAULT_STYLE, hiddenStyle: 'none' });
  expect(viewsIn(drawing).map(({ dashed }) => dashed)).toEqual([expect.closeTo(3), 0, 0]);
});

test('in any orientation the views line up, and only the captions are lettered', () => {
  const angle = fc.integer({ min: 0, max: 23 }).map((step) => (step * Math.PI) / 12);
  fc.assert(
    fc.property(fc.constantFrom(...SOLID_TYPES), angle, angle, angle, (type, ...angles) => {
      const drawing = draw(type, undefined, cameraOf(...angles));
      const [front, left, top] = viewsIn(drawing);
      const gaps = [
        front.left - top.left,
        front.right - top.right,
        front.top - left.top,
        front.bottom - left.bottom,
        left.width - top.height,
      ];
      expect(Math.max(...gaps.map(Math.abs)) * drawing.view.scale).toBeLessThan(0.5);
      expect(drawing.letterings.map(({ box }) => box.glyphs.map(({ id }) => id).join(''))).toEqual([
        '主视图',
        '左视图',
        '俯视图',
        '直观图',
      ]);
    }),
    { seed: 5, numRuns: 150 },
  );
});

describe('lines in one place', () => {
  const solid = (...points: number[]): Stroke => ({ points, color: 'black', width: 1, dash: null });
  const dashed = (...points: number[]): Stroke => ({ ...solid(...points), dash: { on: 4, off: 4, phase: 0 } });
  const dashesLeft = (...strokes: Stroke[]) =>
    withoutOverlaps(strokes).flatMap(({ dash, points }) => (dash ? [points] : []));

  test('a visible line takes its stretch of a hidden one', () => {
    expect(dashesLeft(dashed(0, 0, 30, 0), solid(20, 0, 10, 0))).toEqual([
      [0, 0, 10, 0],
      [20, 0, 30, 0],
    ]);
  });

  test('two hidden lines leave one pattern', () => {
    expect(dashesLeft(dashed(0, 0, 20, 0), dashed(30, 0, 10, 0))).toEqual([
      [0, 0, 20, 0],
      [30, 0, 20, 0],
    ]);
    expect(dashesLeft(dashed(0, 0, 20, 0, 5, 0))).toEqual([[0, 0, 20, 0]]);
  });

  test('crossing and parallel lines take nothing', () => {
    expect(dashesLeft(dashed(0, 0, 30, 0), solid(10, -5, 20, 5), solid(0, 2, 30, 2))).toEqual([[0, 0, 30, 0]]);
  });
});

test.each([
  [320, 284],
  [390, 422],
  [450, 290],
])('on a canvas of %i × %i the sheet keeps clear of the buttons in the corners', (width, height) => {
  for (const type of SOLID_TYPES) {
    const { flat } = viewsTool.present(solidOf(type, initialParams(type)), { turned: false });
    const points = flat!(null, { width, height, corner: 48 }, DEFAULT_STYLE).strokes.flatMap(pointsOf);
    expect(points.filter(({ x, y }) => Math.min(x, width - x) < 47 && Math.min(y, height - y) < 47)).toEqual([]);
  }
});

test('an arrow points at the front of the upright solid, however that is turned', () => {
  const { flat } = viewsTool.present(solidOf('cube', { a: '2' }), { turned: false });
  const shaftFrom = (azimuth: number) => {
    const { strokes } = flat!(homeCamera({ azimuth, elevation: 0 }), SIZE, DEFAULT_STYLE);
    const [tail, tip] = pointsOf(strokes.find(({ color }) => color === colors.helper)!);
    return [Math.sign(tail.x - 300), Math.sign(tip.x - tail.x)];
  };
  // The front faces −y, which is on the left as seen from +x.
  expect(shaftFrom(0)).toEqual([-1, 1]);
  expect(shaftFrom(180)).toEqual([1, -1]);
});
