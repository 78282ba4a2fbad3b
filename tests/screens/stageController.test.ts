import fc from 'fast-check';
import { Playhead } from '../../src/Components/PlayerBar/Playhead';
import { StageController } from '../../src/Components/Stage/StageController';
import { DEFAULT_STYLE } from '../../src/drawing/drawing';
import { foldAnimation } from '../../src/geometry/nets/foldAnimation';
import { SHAPES } from '../../src/geometry/nets/shapes';

const SIZE = { width: 450, height: 290 };
const CENTRE = { x: SIZE.width / 2, y: SIZE.height / 2 };

/** A stage on a folded shape. `atRest` runs its frames until it asks for no more, and gives the last drawing. */
function stageOn(shape) {
  const playhead = new Playhead(1);
  const settings = {
    animation: foldAnimation(shape.cells),
    camera: null,
    onCameraChange() {},
    playhead,
    style: DEFAULT_STYLE,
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
      const stage = stageOn(shape);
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
