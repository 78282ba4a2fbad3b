import { Box2, Vector2, Vector3 } from 'three';

import { homeCamera, turned } from '../../../src/drawing/camera';
import { drawAnimation } from '../../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../../src/drawing/drawing';
import { LabelMemory } from '../../../src/drawing/labels/LabelMemory';
import { viewFrom } from '../../../src/figure/compose';
import { randomFrom } from '../../support/random';
import { animationOf, boxOf, PHONE_CANVAS, randomCamera } from '../../support/views';

const POLYHEDRA = ['cube', 'cuboid', 'tetrahedron', 'pyramid', 'prism'];

function touches(box, { points, width }) {
  const [from, to] = [new Vector2(...points), new Vector2(...points.slice(-2))];
  const steps = Math.ceil(from.distanceTo(to));
  const point = new Vector2();
  for (let i = 0; i <= steps; i++)
    if (box.distanceToPoint(point.lerpVectors(from, to, i / steps)) < width / 2) return true;
  return false;
}

function faultsIn({ letterings, strokes, width, height }) {
  const canvas = new Box2(new Vector2(), new Vector2(width, height));
  const boxes = letterings.map(boxOf);
  return {
    outside: boxes.filter((box) => !canvas.containsBox(box)).length,
    overlapping: boxes.filter((box, i) => boxes.slice(0, i).some((other) => other.intersectsBox(box))).length,
    onLine: boxes.filter((box) => strokes.some((stroke) => touches(box, stroke))).length,
  };
}

describe.each([PHONE_CANVAS, { width: 320, height: 284 }])('on a canvas of %j', (size) => {
  test.each(POLYHEDRA)('over 200 views of the %s no label overlaps or leaves, and at most 2%% touch a line', (type) => {
    const animation = animationOf(type);
    const random = randomFrom(3);
    const count = animation.at(0).labels.length;
    let onLine = 0;
    for (let i = 0; i < 200; i++) {
      const drawing = drawAnimation(animation, randomCamera(animation, random), 0, size, DEFAULT_STYLE);
      const faults = faultsIn(drawing);
      expect(drawing.letterings).toHaveLength(count);
      expect(faults).toMatchObject({ outside: 0, overlapping: 0 });
      onLine += faults.onLine;
    }
    expect(onLine / (200 * count)).toBeLessThanOrEqual(0.02);
  });
});

test('along AC₁, A and C₁ are both readable', () => {
  const animation = animationOf('cube');
  const orientation = viewFrom(new Vector3(1, 1, 1), new Vector3(0, 0, 1)).toArray();
  const drawing = drawAnimation(
    animation,
    { ...homeCamera(animation.pose), orientation },
    0,
    PHONE_CANVAS,
    DEFAULT_STYLE,
  );
  expect(faultsIn(drawing)).toEqual({ outside: 0, overlapping: 0, onLine: 0 });
});

test.each(POLYHEDRA)('during a turn of the %s labels slide beside their vertices, and then rest', (type) => {
  const animation = animationOf(type);
  const { labels } = animation.at(0);
  const memory = new LabelMemory();
  let camera = homeCamera(animation.pose);
  const offsets = () => {
    const { letterings, view } = drawAnimation(animation, camera, 0, PHONE_CANVAS, DEFAULT_STYLE, memory);
    return letterings.map((lettering, i) => boxOf(lettering).getCenter(new Vector2()).sub(view.project(labels[i].at)));
  };
  let before = offsets();
  let moves = 0;
  for (let frame = 0; frame < 360; frame++) {
    camera = turned(camera, Math.PI / 180, Math.PI / 500);
    const now = offsets();
    const steps = now.map((offset, i) => offset.distanceTo(before[i]));
    expect(Math.max(...steps)).toBeLessThan(4);
    moves += steps.filter((step) => step > 2).length;
    before = now;
  }
  expect(moves / (360 * labels.length)).toBeLessThan(0.13);
  for (let frame = 0; frame < 30; frame++) offsets();
  expect(memory.settled).toBe(true);
});

test('the switch hides the names of points and leaves values', () => {
  const animation = animationOf('pyramid', { a: '2', h: '2' }, 'lateralEdge');
  const { letterings } = drawAnimation(animation, null, 0, PHONE_CANVAS, { ...DEFAULT_STYLE, showLabels: false });
  expect(letterings.map(({ box }) => box.glyphs[0].id)).toEqual(['h', 'a', 'l']);
});
