import { Vector3 } from 'three';
import { backInSight } from '../../../src/drawing/inSight';
import { cameraAt, homeCamera, orientationOf, turned, viewOf, zoomed } from '../../../src/drawing/camera';
import { CameraRig } from '../../../src/drawing/CameraRig';
import { drawAnimation } from '../../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../../src/drawing/drawing';
import { randomFrom } from '../../support/random';
import { PHONE_CANVAS, randomCamera, animationOf } from '../../support/views';

const cube = animationOf('cube');
const { frame } = cube.at(0);
const seen = (camera) => viewOf(frame, camera, PHONE_CANVAS);

test('the oblique drawing takes (x, y, z) to (x + √2y/4, z + √2y/4)', () => {
  const view = seen(homeCamera(cube.pose, 'oblique'));
  const [origin, point] = [new Vector3(), new Vector3(3, 5, 7)].map((each) => view.project(each));
  expect((point.x - origin.x) / view.scale).toBeCloseTo(3 + (5 * Math.SQRT2) / 4, 12);
  expect((origin.y - point.y) / view.scale).toBeCloseTo(7 + (5 * Math.SQRT2) / 4, 12);
});

test.each(['orthographic', 'oblique'])('a place on the %s canvas is under its whole line of sight', (projection) => {
  const view = seen({ ...randomCamera(cube, randomFrom(9)), projection, zoom: 2, pan: [0.1, -0.2] });
  const { x, y } = view.project(view.unproject({ x: 40, y: 300 }).addScaledVector(view.towardEye, 5));
  expect([x, y]).toEqual([expect.closeTo(40, 9), expect.closeTo(300, 9)]);
});

test('a round solid is never sheared', () => {
  expect(cameraAt(animationOf('sphere'), homeCamera(cube.pose, 'oblique'), 0).projection).toBe('orthographic');
});

test.each([
  ['cuboid', { a: '0.1', b: '100', c: '0.1' }],
  ['cuboid', { a: '100', b: '100', c: '0.1' }],
  ['cube', { a: '0.1' }],
  ['pyramid', { a: '0.1', h: '100' }],
  ['tetrahedron', { a: '100' }],
  ['cone', { r: '100', h: '0.1' }],
  ['cylinder', { r: '0.1', h: '100' }],
  ['torus', { R: '100', r: '0.1' }],
])('the %s %j stays in frame from every side', (type, params) => {
  const animation = animationOf(type, params);
  const random = randomFrom(2);
  for (let i = 0; i < 30; i++) {
    const camera = i === 0 ? homeCamera(animation.pose, 'oblique') : randomCamera(animation, random);
    const places = drawAnimation(animation, camera, 0, { width: 320, height: 320 }, DEFAULT_STYLE).strokes.flatMap(
      ({ points }) => points,
    );
    expect(Math.min(...places)).toBeGreaterThan(10);
    expect(Math.max(...places)).toBeLessThan(310);
  }
});

test.each([0, Math.PI])('the near side follows the finger, also when tipped by %d', (tip) => {
  const rig = new CameraRig();
  rig.set(turned(homeCamera(cube.pose), 0, tip), null);
  const near = frame.center.clone().add(seen(rig.camera).towardEye);
  const before = seen(rig.camera).project(near);
  rig.takeOver(cube, 0);
  rig.turn(12, 12, PHONE_CANVAS);
  const after = seen(rig.camera).project(near);
  expect(after.x).toBeGreaterThan(before.x + 5);
  expect(after.y).toBeGreaterThan(before.y + 5);
});

test('a drag over the poles turns by the same small angle at every step', () => {
  const rig = new CameraRig();
  rig.takeOver(cube, 0);
  for (let i = 0; i < 200; i++) {
    const before = orientationOf(rig.camera);
    rig.turn(0, 3.9, PHONE_CANVAS);
    expect(orientationOf(rig.camera).angleTo(before)).toBeCloseTo(Math.PI / 100, 6);
  }
});

test('a fling glides ever slower and comes to rest once', () => {
  const rig = new CameraRig();
  rig.takeOver(cube, 0);
  rig.release(900, 0, PHONE_CANVAS);
  const steps = [];
  let rests = 0;
  while (rig.moving) {
    const before = orientationOf(rig.camera);
    if (rig.advance(1 / 60)) rests++;
    steps.push(orientationOf(rig.camera).angleTo(before));
  }
  expect(rests).toBe(1);
  expect(steps.length).toBeGreaterThan(20);
  expect(steps).toEqual([...steps].sort((a, b) => b - a));
});

test('a pinch keeps the point between the fingers', () => {
  const home = homeCamera(cube.pose);
  const focus = { x: 230, y: 180 };
  const held = seen(zoomed(home, PHONE_CANVAS, focus, 1.5)).project(seen(home).unproject(focus));
  expect([held.x, held.y]).toEqual([expect.closeTo(230, 9), expect.closeTo(180, 9)]);
});

test.each([
  ['cube', { a: '2' }],
  ['cuboid', { a: '0.1', b: '100', c: '0.1' }],
  ['torus', { R: '100', r: '0.1' }],
])('no zoom or pan loses the %s', (type, params) => {
  const animation = animationOf(type, params);
  const random = randomFrom(4);
  const draw = (camera) => drawAnimation(animation, camera, 0, PHONE_CANVAS, DEFAULT_STYLE);
  for (let i = 0; i < 40; i++) {
    const [dx, dy] = [random() - 0.5, random() - 0.5].map((share) => share * 5000);
    const moved = zoomed(randomCamera(animation, random), PHONE_CANVAS, { x: 100, y: 100 }, 10 * random(), dx, dy);
    const { strokes } = draw(backInSight(moved, draw(moved)) ?? moved);
    const onCanvas = ({ points: [x1, y1, x2, y2] }) =>
      Array.from({ length: 500 }, (_, k) => [x1 + ((x2 - x1) * k) / 499, y1 + ((y2 - y1) * k) / 499]).some(
        ([x, y]) => x > 0 && x < 390 && y > 0 && y < 422,
      );
    const pieces = strokes.flatMap(({ points }) =>
      points.flatMap((_, k) => (k % 2 ? [] : [{ points: points.slice(k) }])),
    );
    expect(pieces.some(onCanvas)).toBe(true);
  }
});
