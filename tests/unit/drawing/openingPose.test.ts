import { Line3, Vector3 } from 'three';
import { homeCamera, viewOf } from '../../../src/drawing/camera';
import { hiddenShares } from '../../../src/drawing/hiddenShares';
import { openingPose } from '../../../src/drawing/opening/openingPose';
import { overlay } from '../../../src/figure/compose';
import { nameLabel, segment, translucentPolygon } from '../../../src/figure/parts';
import { solidOf } from '../../../src/reading/readSolid';
import { presentPath } from '../../../src/tools/path';
import { crowdedCube } from '../../support/crowded';
import { randomFrom } from '../../support/random';
import { animationOf, PHONE_CANVAS } from '../../support/views';

const cube = animationOf('cube', { a: '2' }).at(0);
const at = Object.fromEntries(cube.labels.map((label) => [label.id, label.at]));
const viewIn = (figure, pose) => viewOf(figure.frame, homeCamera(pose), PHONE_CANVAS);
const turnBetween = (a, b) => Math.hypot(a.azimuth - b.azimuth, a.elevation - b.elevation);
const hiddenEdges = (figure, pose) =>
  hiddenShares(figure, viewIn(figure, pose).towardEye).flatMap(({ name, share }) => (share > 0.5 ? [name] : []));

/** The eye lies in the plane AB₁C₁D, where x = z. */
const ALONG_DIAGONAL_PLANE = { azimuth: -70, elevation: (Math.atan(Math.cos((70 * Math.PI) / 180)) * 180) / Math.PI };

/** In points on a phone: the least distance between two letters' points, and between a line and one that it lies on. */
function tightest(figure, pose) {
  const view = viewIn(figure, pose);
  const seen = (point) => new Vector3(view.x(point), view.y(point), 0);
  const pairs = (all) => all.flatMap((a, i) => all.filter((_, k) => k !== i).map((b) => [a, b]));
  const away = (line, point) => line.closestPointToPoint(point, true, new Vector3()).distanceTo(point);
  const lines = figure.lines.map(({ points }) => new Line3(...points.map(seen))).filter((line) => line.distance() > 30);
  return {
    points: Math.min(...pairs(figure.labels).map(([a, b]) => seen(a.at).distanceTo(seen(b.at)))),
    lines: Math.min(...pairs(lines).map(([a, b]) => Math.max(away(a, b.start), away(a, b.end)))),
  };
}

test.each(['cube', 'cuboid', 'tetrahedron', 'pyramid', 'prism', 'cylinder', 'cone', 'sphere', 'torus'])(
  'the plain %s keeps the textbook’s view',
  (type) => {
    const { at, pose } = animationOf(type);
    expect(openingPose(at(0), pose)).toEqual(pose);
  },
);

test('no route from A to C₁ over a cube opens along an edge', () => {
  const { animation } = presentPath(solidOf('cube', { a: '2' }), { picks: ['A', 'C1'] });
  // Twice the width of a route's line and an edge together.
  expect(tightest(animation.at(0), animation.pose).lines).toBeGreaterThan(8);
});

test('what is close in space too is no reason to move', () => {
  const { at: figureAt, pose } = animationOf('cuboid', { a: '10', b: '10', c: '0.1' });
  expect(openingPose(figureAt(0), pose)).toEqual(pose);
});

test('AC₁ is taken off AD by a small turn', () => {
  const figure = overlay(cube, { lines: [segment(at.A, at.C1, 'accent')] });
  expect(tightest(figure, ALONG_DIAGONAL_PLANE).lines).toBeCloseTo(0);
  const pose = openingPose(figure, { ...ALONG_DIAGONAL_PLANE, front: -90 });
  expect(tightest(figure, pose).lines).toBeGreaterThan(5);
  expect(turnBetween(pose, ALONG_DIAGONAL_PLANE)).toBeLessThan(8);
  expect(pose.front).toBe(-90);
});

test('a shaded plane is not left edge-on', () => {
  const figure = overlay(cube, { surfaces: [translucentPolygon([at.A, at.B1, at.C1, at.D], 'helperTint')] });
  const { towardEye } = viewIn(figure, openingPose(figure, ALONG_DIAGONAL_PLANE));
  expect(Math.abs(towardEye.x - towardEye.z) / Math.SQRT2).toBeGreaterThan(0.1);
});

test('a cone is turned until the line to its front point leaves the axis', () => {
  const { at: figureAt, pose } = animationOf('cone', { r: '3', h: '4' });
  const figure = overlay(figureAt(0), { lines: [segment(new Vector3(0, 0, 4), new Vector3(0, -3, 0), 'accent')] });
  expect(Math.abs(openingPose(figure, pose).azimuth + 90)).toBeGreaterThan(5);
});

test('with random points and lines on a box, all stand apart, and the same edges stay hidden if asked', () => {
  const random = randomFrom(4);
  const pick = (options) => options[Math.floor(random() * options.length)];
  for (let i = 0; i < 150; i++) {
    const box = animationOf('cuboid', { a: pick(['2', '3']), b: pick(['2', '3']), c: pick(['2', '3']) }).at(0);
    const edges = box.lines.filter(() => random() < 0.25);
    const labels = edges.map(({ points }, k) => nameLabel('EFGHIJKLMNPQ'[k], points[0].clone().lerp(points[1], 0.5)));
    const corners = box.labels.map((label) => label.at);
    const lines = labels.map((label) => segment(label.at, pick(corners), 'helper'));
    const figure = overlay(box, { labels, lines });
    const preferred = { azimuth: -80 + 30 * random(), elevation: 14 + 16 * random() };
    const pose = openingPose(figure, preferred, { keepHidden: true });
    expect(tightest(figure, pose).points).toBeGreaterThan(12);
    expect(tightest(figure, pose).lines).toBeGreaterThan(3);
    expect(hiddenEdges(figure, pose)).toEqual(hiddenEdges(figure, preferred));
    expect(openingPose(figure, pose)).toEqual(pose);
  }
});

test('a figure too crowded for any clear view still has its letters parted', () => {
  const figure = crowdedCube(40, 60).at(0);
  const alongAC1 = { azimuth: -135, elevation: 35.26 };
  expect(tightest(figure, alongAC1).points).toBeLessThan(0.1);
  expect(tightest(figure, openingPose(figure, alongAC1)).points).toBeGreaterThan(3);
});
