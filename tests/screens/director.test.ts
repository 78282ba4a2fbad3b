import fc from 'fast-check';
import { Playhead } from '../../src/Components/Playhead';
import { Director } from '../../src/Components/Stage/Director';
import { DEFAULT_STYLE } from '../../src/figure/drawing';
import { foldShow } from '../../src/geometry/nets/foldShow';
import { SHAPES } from '../../src/geometry/nets/shapes';

const SIZE = { width: 450, height: 290 };
const CENTRE = { x: SIZE.width / 2, y: SIZE.height / 2 };

/** A stage on a folded shape. `atRest` runs its frames until it asks for no more, and gives the last drawing. */
function stageOn(shape) {
  const playhead = new Playhead(1);
  const settings = { show: foldShow(shape.cells), camera: null, onCameraChange() {}, playhead, style: DEFAULT_STYLE };
  const director = new Director(settings);
  let wanted = false;
  director.attach(() => (wanted = true));
  director.resize(SIZE);
  playhead.subscribe(() => director.timeChanged());
  function atRest() {
    for (let frames = 0; wanted; frames++) {
      if (frames > 200) throw new Error('The stage never rests');
      wanted = false;
      director.frame(0.1);
    }
    return director.drawing();
  }
  return { director, playhead, settings, atRest };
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
  'another figure comes': ({ director, settings }) =>
    director.update({ ...settings, show: foldShow(SHAPES[11].cells) }),
  'the device is turned': ({ director }) => director.resize({ width: SIZE.height, height: SIZE.width }),
};

test.each(Object.entries(CHANGES))('a figure that is zoomed in stays in sight when %s', (_, change) => {
  const pan = fc.integer({ min: -800, max: 800 });
  fc.assert(
    fc.property(fc.constantFrom(...SHAPES), pan, pan, (shape, dx, dy) => {
      const stage = stageOn(shape);
      stage.director.begin();
      stage.director.zoom(CENTRE, 8, dx, dy);
      stage.director.end();
      stage.atRest();
      change(stage);
      expect(showsALine(stage.atRest())).toBe(true);
    }),
    { seed: 1, numRuns: 60 },
  );
});
