import fc from 'fast-check';

import { Playhead } from '../../src/Components/PlayerBar/Playhead';
import { StageController } from '../../src/Components/Stage/StageController';
import { homeCamera, turned } from '../../src/drawing/camera';
import { DEFAULT_STYLE } from '../../src/drawing/drawing';
import { foldAnimation } from '../../src/geometry/nets/foldAnimation';
import { SHAPES } from '../../src/geometry/nets/shapes';
import { initialParams, solidOf } from '../../src/reading/readSolid';
import { viewsTool } from '../../src/tools/views';
import { animationOf } from '../support/views';

const SIZE = { width: 450, height: 290 };
const CENTRE = { x: SIZE.width / 2, y: SIZE.height / 2 };

/** `atRest` runs its frames until it asks for no more, and gives the last drawing. */
function stageOn(shown, t = 0) {
  const playhead = new Playhead(t);
  const settings = {
    camera: null,
    onCameraChange: jest.fn(),
    playhead,
    style: DEFAULT_STYLE,
    ...shown,
  };
  const controller = new StageController(settings);
  let wanted = false;
  controller.attach(() => (wanted = true));
  controller.resize(SIZE);
  playhead.subscribe(() => controller.timeChanged());
  function atRest() {
    for (let frames = 0; wanted; frames++) {
      if (frames > 200) throw new Error('The stage never rests');
      wanted = false;
      controller.frame(0.1);
    }
    return controller.drawing();
  }
  return { controller, playhead, settings, atRest };
}

/** Whether any of a hundred places along a piece of some stroke is on the canvas. */
const showsALine = ({ strokes, width, height }) =>
  strokes.some(({ points }) =>
    Array.from({ length: 50 * (points.length - 2) }, (_, step) => {
      const [i, share] = [2 * Math.floor(step / 100), (step % 100) / 100];
      return [0, 1].map((axis) => points[i + axis] * (1 - share) + points[i + 2 + axis] * share);
    }).some(([x, y]) => x > 0 && x < width && y > 0 && y < height),
  );

const CHANGES = {
  'the motion goes back': ({ playhead }) => playhead.set(0),
  'the motion goes halfway': ({ playhead }) => playhead.set(0.5),
  'another figure comes': ({ controller, settings }) =>
    controller.update({ ...settings, animation: foldAnimation(SHAPES[11].cells) }),
  'the device is turned': ({ controller }) => controller.resize({ width: SIZE.height, height: SIZE.width }),
};

test.each(Object.entries(CHANGES))('a figure that is zoomed in stays in sight when %s', (_, change) => {
  const pan = fc.integer({ min: -800, max: 800 });
  fc.assert(
    fc.property(fc.constantFrom(...SHAPES), pan, pan, (shape, dx, dy) => {
      const stage = stageOn({ animation: foldAnimation(shape.cells) }, 1);
      stage.controller.begin();
      stage.controller.zoom(CENTRE, 8, dx, dy);
      stage.controller.end();
      stage.atRest();
      change(stage);
      expect(showsALine(stage.atRest())).toBe(true);
    }),
    { seed: 1, numRuns: 60 },
  );
});

const cube = animationOf('cube');

test('a pinch follows the fingers from their first move', () => {
  const { controller, atRest } = stageOn({ animation: cube });
  const before = atRest().view;
  const fingers = (gap, dx = 0) => [-gap / 2, gap / 2].map((side) => ({ x: CENTRE.x + side + dx, y: CENTRE.y }));
  for (const touches of [fingers(100), fingers(110, 5), []]) controller.pinch(touches);
  const { scale, origin } = atRest().view;
  expect(scale / before.scale).toBeCloseTo(1.1);
  expect(origin.x - before.origin.x).toBeCloseTo(5);
});

test('a reset keeps the oblique drawing', () => {
  const home = homeCamera(cube.pose, 'oblique');
  const { controller, settings } = stageOn({ animation: cube, camera: { ...turned(home, 1, 0.3), zoom: 2 } });
  controller.reset();
  expect(settings.onCameraChange).toHaveBeenLastCalledWith(home);
});

const threeViews = (type, turned) => viewsTool.present(solidOf(type, initialParams(type)), { turned });

test.each([
  ['a solid', { animation: cube }],
  ['the three views', threeViews('cube', false)],
])('notes around %s stay in view when the device is turned, and move nothing while they fit', (_, shown) => {
  let notes = null;
  const { controller, atRest } = stageOn({ ...shown, room: () => notes });
  const upright = { width: 390, height: 760 };
  controller.resize(upright);
  const { scale } = atRest().view;
  notes = { left: -100 / scale, right: 100 / scale, top: -375 / scale, bottom: 300 / scale };
  controller.resize({ width: 760, height: 330 });
  const top = 330 / 2 + notes.top * atRest().view.scale;
  expect(top).toBeGreaterThanOrEqual(0);
  expect(top).toBeLessThan(15);
  controller.resize(upright);
  expect(atRest().view.scale).toBe(scale);
});

test.each([
  [
    [-83, 6],
    [0, -1, 0],
  ],
  [
    [7, -4],
    [1, 0, 0],
  ],
  [
    [-95, 84],
    [0, 0, 1],
  ],
  [
    [-45, 5],
    [Math.SQRT1_2, -Math.SQRT1_2, 0],
  ],
  [
    [-60, 30],
    [Math.sqrt(3) / 4, -3 / 4, 1 / 2],
  ],
])('three views that follow the camera and are let go at %j look along %j', ([azimuth, elevation], eye) => {
  const camera = homeCamera({ azimuth, elevation });
  const { controller, atRest } = stageOn({ ...threeViews('cuboid', true), camera });
  controller.begin();
  controller.end();
  expect(atRest().view.towardEye.toArray()).toEqual(eye.map((part) => expect.closeTo(part, 6)));
});

test.each(['cuboid', 'pyramid', 'cone'])('at rest the %s is lettered as when it is opened afresh', (type) => {
  const animation = animationOf(type);
  const { controller, playhead, settings, atRest } = stageOn({ animation });
  const expectAsReopened = () => {
    const [camera] = settings.onCameraChange.mock.lastCall;
    expect(atRest().letterings).toEqual(stageOn({ animation, camera }, playhead.value).atRest().letterings);
  };
  for (let drag = 0; drag < 6; drag++) {
    controller.begin();
    for (let step = 0; step < 20; step++) {
      controller.turn(CENTRE, 5, drag - 2);
      controller.frame(1 / 60);
    }
    controller.end();
    expectAsReopened();
  }
  for (let step = 1; step <= 30; step++) {
    playhead.set(step / 30);
    controller.frame(1 / 60);
  }
  expectAsReopened();
});

test('a drag draws one frame a step, and labels finish sliding when the finger pauses', () => {
  jest.useFakeTimers();
  const onDraw = jest.fn();
  const { controller, atRest } = stageOn({ animation: cube, onDraw });
  atRest();
  onDraw.mockClear();
  controller.begin();
  controller.turn(CENTRE, 150, 60);
  atRest();
  expect(onDraw).toHaveBeenCalledTimes(1);
  jest.runOnlyPendingTimers();
  atRest();
  expect(onDraw.mock.calls.length).toBeGreaterThan(2);
  expect(controller.labels().settled).toBe(true);
  jest.useRealTimers();
});
