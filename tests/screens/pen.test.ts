import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';

import { Board } from '../../src/Components/Ink/Board';
import { Pen, type PenTip } from '../../src/Components/Ink/Pen';
import { paintInk } from '../../src/painters/skia/paintInk';
import { type Painting, toRgba } from '../../src/painters/skia/raster';
import { pixelsApart } from '../support/pixels';

const SIZE = { width: 120, height: 120 };
const RED = { color: 'red', width: 4 };
const placed = (scale: number) => ({ origin: { x: 60, y: 60 }, scale });
const pictureOf = (paint: Painting) => ({ ...SIZE, data: toRgba(SIZE, 'white', paint) });

/** A pen whose view, like a browser's, repaints only the area that it is told has changed. */
function setUp(board = new Board()) {
  const screen = pictureOf(() => {});
  const pen = new Pen(
    board,
    (paint, { left, top, right, bottom } = { left: 0, top: 0, right: 120, bottom: 120 }) =>
      pictureOf(paint).data.forEach((value, i) => {
        const [x, y] = [(i >> 2) % 120, Math.floor(i / 480)];
        if (x >= left && x < right && y >= top && y < bottom) screen.data[i] = value;
      }),
    1,
  );
  pen.attach();
  pen.place(SIZE, placed(30));
  function write(tip: PenTip, [first, ...rest]: { x: number; y: number }[], end: 'up' | 'cancel' = 'up') {
    pen.down(first, tip);
    rest.forEach((point) => pen.move(point));
    pen[end]();
  }
  return { board, pen, screen, write };
}

beforeEach(() => jest.useFakeTimers());

test('whatever is written, erased, taken back or zoomed, the view shows just the board’s strokes', () => {
  const place = fc.integer({ min: -10, max: 130 });
  const path = fc.array(fc.record({ x: place, y: place }), { minLength: 1, maxLength: 4 });
  const act = fc.constantFrom('pen', 'pen', 'pen', 'eraser', 'undo', 'clear', 'zoom', 'cancel', 'pause');
  fc.assert(
    fc.property(fc.array(fc.tuple(act, path), { minLength: 8, maxLength: 12 }), (steps) => {
      const { board, pen, screen, write } = setUp();
      let setting = placed(30);
      for (const [name, points] of steps) {
        if (name === 'undo' || name === 'clear') board[name]();
        else if (name === 'zoom') pen.place(SIZE, (setting = placed(25 + points[0].x / 4)));
        else if (name === 'pause') jest.advanceTimersByTime(100);
        else if (name === 'cancel') {
          const before = board.snapshot();
          write(points.length % 2 ? RED : 'eraser', points, 'cancel');
          expect(board.strokes).toEqual(before);
        } else write(name === 'pen' ? RED : 'eraser', points);
        expect(
          pixelsApart(
            screen,
            pictureOf((canvas) => paintInk(canvas, board.strokes, setting)),
            128,
          ),
        ).toBe(0);
      }
    }),
    { seed: 12, numRuns: 15 },
  );
});

test.each([0, 101, 1000])(
  'the first stroke, %d ms after opening, takes as much painting over 1,000 others as over 10',
  (ms) => {
    const colours = jest.spyOn(Skia, 'Color');
    const [few, many] = [10, 1000].map((count) => {
      const { write } = setUp(
        new Board(Array.from({ length: count }, (_, i) => ({ color: 'blue', width: 0.1, points: [[i / 1000, 0]] }))),
      );
      jest.advanceTimersByTime(ms);
      colours.mockClear();
      write(
        RED,
        [20, 40, 60, 80].map((x) => ({ x, y: 60 })),
      );
      const painted = colours.mock.calls.filter(([color]) => color === 'blue').length;
      jest.runAllTimers();
      return painted;
    });
    expect([few, many]).toEqual([0, 0]);
  },
);

test('strokes that are baked in several goes, with writing and undoing between them, all show', () => {
  const dots = Array.from({ length: 300 }, (_, i) => [(i % 20) / 6 - 1.6, Math.floor(i / 20) / 5 - 1.5]);
  const { board, pen, screen, write } = setUp(
    new Board(dots.map((dot) => ({ color: 'blue', width: 0.1, points: [dot] }))),
  );
  for (const y of [10, 50, 90]) {
    jest.advanceTimersToNextTimer(2);
    write(RED, [
      { x: 10, y },
      { x: 110, y },
    ]);
    if (y === 50) board.undo();
  }
  jest.runAllTimers();
  pen.paint();
  expect(
    pixelsApart(
      screen,
      pictureOf((canvas) => paintInk(canvas, board.strokes, placed(30))),
      8,
    ),
  ).toBe(0);
});
