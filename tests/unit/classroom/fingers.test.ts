import fc from 'fast-check';
import { Fingers } from '../../../src/Components/Ink/Fingers';

const FRAME = 16;

/** A screen on which touches land, slide and lift, frame by frame. */
function setUp() {
  const seen = { strokes: [], open: null, pinched: [], pinching: false };
  const fingers = new Fingers(
    {
      down({ x, y }) {
        expect([seen.open, seen.pinching]).toEqual([null, false]);
        seen.open = [[x, y]];
      },
      move: ({ x, y }) => seen.open.push([x, y]),
      up() {
        if (seen.open) seen.strokes.push([seen.open[0], seen.open.at(-1)]);
        seen.open = null;
      },
      cancel: () => (seen.open = null),
    },
    (places) => {
      expect(seen.open).toBeNull();
      seen.pinching = places.length > 0;
      if (seen.pinching) seen.pinched.push(places.map(({ x, y }) => [x, y]));
    },
  );
  const down = new Map();
  let now = 0;
  const tell = () => fingers.update([...down.values()], (now += FRAME));
  return {
    seen,
    fingers,
    wait: (ms) => (now += ms),
    land: (id, x, y) => down.set(id, { id, x, y }) && tell(),
    lift: (id) => down.delete(id) && tell(),
    /** Moves each touch by [dx, dy]. */
    slide(moves, steps = 10) {
      for (let step = 0; step < steps; step++) {
        for (const [id, touch] of down) {
          const [dx, dy] = moves[id] ?? [0, 0];
          down.set(id, { id, x: touch.x + dx / steps, y: touch.y + dy / steps });
        }
        tell();
      }
    },
  };
}

const [PEN, HAND, THUMB] = [0, 1, 2];
const line = (x1, y1, x2, y2) => [
  [x1, y1],
  [x2, y2],
];

test.each([
  ['lies still', [0, 0], [0, 0]],
  ['slides as it settles', [10, 0], [0, 0]],
  ['goes along with the pen', [0, 0], [40, 0]],
])('the pen writes and dots beside a hand that %s, and the hand leaves nothing', (_, settling, following) => {
  const { seen, land, lift, slide, wait } = setUp();
  land(HAND, 300, 400);
  slide({ [HAND]: settling });
  wait(300);
  for (const y of [50, 90]) {
    land(PEN, 20, y);
    slide({ [PEN]: [100, 0], [HAND]: following });
    lift(PEN);
  }
  land(PEN, 70, 70);
  lift(PEN);
  lift(HAND);
  expect(seen.strokes).toEqual([line(20, 50, 120, 50), line(20, 90, 120, 90), line(70, 70, 70, 70)]);
  expect(seen.pinched).toEqual([]);
});

test.each([0, 10])('a hand that rests alone, after sliding %d points, leaves nothing', (slip) => {
  const { seen, land, lift, slide, wait } = setUp();
  land(HAND, 300, 400);
  slide({ [HAND]: [slip, 0] });
  wait(1000);
  lift(HAND);
  expect([seen.strokes, seen.open]).toEqual([[], null]);
});

test('a second touch neither ends a stroke nor leaves a dot', () => {
  const { seen, land, lift, slide } = setUp();
  land(PEN, 0, 0);
  slide({ [PEN]: [100, 0] });
  land(HAND, 200, 200);
  slide({ [HAND]: [0, 10] });
  lift(HAND);
  land(THUMB, 200, 200);
  slide({ [PEN]: [0, 100] });
  lift(PEN);
  lift(THUMB);
  expect(seen.strokes).toEqual([line(0, 0, 100, 100)]);
});

test.each([
  [0, 1],
  [0, 25],
  [300, 10],
])(
  'a pinch whose fingers land %d ms apart is followed from its start in %d steps, and leaves nothing',
  (apart, steps) => {
    const { seen, land, lift, slide, wait } = setUp();
    land(PEN, 100, 100);
    wait(apart);
    land(THUMB, 200, 100);
    slide({ [PEN]: [-50, 0], [THUMB]: [50, 0] }, steps);
    slide({ [PEN]: [0, 30], [THUMB]: [0, 30] });
    lift(THUMB);
    slide({ [PEN]: [80, 0] });
    lift(PEN);
    expect([seen.pinched[0], seen.pinched.at(-1)]).toEqual([line(100, 100, 200, 100), line(50, 130, 250, 130)]);
    expect([seen.strokes, seen.open, seen.pinching]).toEqual([[], null, false]);
  },
);

test('a stroke that the system interrupts is kept', () => {
  const { seen, fingers, land, slide } = setUp();
  land(HAND, 300, 300);
  land(PEN, 0, 0);
  slide({ [PEN]: [50, 0] });
  fingers.interrupt();
  expect(seen.strokes).toEqual([line(0, 0, 50, 0)]);
});

test('whatever three touches do, nothing stays open once they have lifted', () => {
  const offset = fc.integer({ min: -40, max: 40 });
  const step = fc.tuple(fc.constantFrom('land', 'lift', 'slide', 'slide', 'wait'), fc.nat(2), offset, offset);
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const { seen, land, lift, slide, wait } = setUp();
      for (const [act, id, x, y] of steps) {
        if (act === 'land') land(id, x, y);
        else if (act === 'lift') lift(id);
        else if (act === 'slide') slide({ [id]: [x, y] }, 2);
        else wait(20 * Math.abs(x));
      }
      [PEN, HAND, THUMB].forEach(lift);
      expect([seen.open, seen.pinching]).toEqual([null, false]);
    }),
    { seed: 3 },
  );
});
