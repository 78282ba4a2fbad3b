import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';

import { Board } from '../../src/Components/Ink/Board';
import { Pen, type PenTip } from '../../src/Components/Ink/Pen';
import { paintInk } from '../../src/painters/skia/paintInk';
import { toRgba, type Painting } from '../../src/painters/skia/raster';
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
  function write(tip: PenTip, [first, ...rest]: { x: number; y: number }[]) {
    pen.down(first, tip);
    rest.forEach((point) => pen.move(point));
    pen.up();
  }
  return { board, pen, screen, write };
}

test('whatever is written, erased, undone or zoomed, the view shows just the board’s strokes', () => {
  const place = fc.integer({ min: -10, max: 130 });
  const path = fc.array(fc.record({ x: place, y: place }), { minLength: 1, maxLength: 4 });
  const act = fc.constantFrom('pen', 'pen', 'pen', 'eraser', 'undo', 'clear', 'zoom');
  fc.assert(
    fc.property(fc.array(fc.tuple(act, path), { minLength: 8, maxLength: 12 }), (steps) => {
      const { board, pen, screen, write } = setUp();
      let placement = placed(30);
      for (const [name, points] of steps) {
        if (name === 'undo' || name === 'clear') board[name]();
        else if (name === 'zoom') pen.place(SIZE, (placement = placed(25 + points[0].x / 4)));
        else write(name === 'pen' ? RED : 'eraser', points);
        expect(
          pixelsApart(
            screen,
            pictureOf((canvas) => paintInk(canvas, board.strokes, placement)),
            128,
          ),
        ).toBe(0);
      }
    }),
    { seed: 12, numRuns: 15 },
  );
});

test('a stroke takes as much painting after 1,000 others as after 10', () => {
  const colours = jest.spyOn(Skia, 'Color');
  const [few, many] = [10, 1000].map((count) => {
    const { write } = setUp(
      new Board(Array.from({ length: count }, (_, i) => ({ color: 'blue', width: 0.1, points: [[i / 1000, 0]] }))),
    );
    write(RED, [{ x: 5, y: 5 }]);
    colours.mockClear();
    write(
      RED,
      [20, 40, 60, 80].map((x) => ({ x, y: 60 })),
    );
    return colours.mock.calls.filter(([color]) => color === 'red' || color === 'blue').length;
  });
  expect(few).toBeGreaterThan(0);
  expect(many).toBe(few);
});
