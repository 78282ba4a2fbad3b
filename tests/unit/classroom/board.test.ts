import fc from 'fast-check';

import { Board } from '../../../src/Components/Ink/Board';
import { onCanvas, type PenStroke, strokesMet, toInk } from '../../../src/drawing/ink';

const stroke = (...points: [number, number][]): PenStroke => ({ color: '#000000', width: 0.2, points });

test('undo walks back through every state that strokes, sweeps of the eraser and clearing have made', () => {
  const action = fc.oneof(
    fc.constant('add'),
    fc.constant('add'),
    fc.constant('clear'),
    fc.array(fc.nat(), { minLength: 1 }),
  );
  fc.assert(
    fc.property(fc.array(action, { maxLength: 30, size: 'max' }), (actions) => {
      const board = new Board([stroke([-1, 0]), stroke([-2, 0])]);
      const states: PenStroke[][] = [];
      actions.forEach((act, i) => {
        if (act === 'add' || board.strokes.length > 0) states.push([...board.strokes]);
        if (act === 'add') board.add(stroke([i, 0]));
        else if (act === 'clear') board.clear();
        else act.forEach((pick, k) => board.erase(board.strokes.slice(pick % board.strokes.length).slice(0, 2), k > 0));
      });
      for (const state of states.reverse()) {
        board.undo();
        expect(board.strokes).toEqual(state);
      }
      expect(board.canUndo).toBe(false);
    }),
    { seed: 8 },
  );
});

test('the board is unsaved just while its strokes differ from the saved ones', () => {
  const board = new Board([stroke([0, 0])]);
  expect(board.hasUnsavedChanges).toBe(false);
  board.add(stroke([1, 0]));
  const beingSaved = board.snapshot();
  board.add(stroke([2, 0]));
  board.markSaved(beingSaved);
  expect(board.hasUnsavedChanges).toBe(true);
  board.undo();
  expect(board.hasUnsavedChanges).toBe(false);
  board.clear();
  expect(board.hasUnsavedChanges).toBe(true);
  expect(board.snapshot()).toBe(board.snapshot());
  board.markSaved(board.snapshot());
  expect(board.hasUnsavedChanges).toBe(false);
});

test('new sizes take the strokes along, also those that an undo brings back, and change nothing unsaved', () => {
  const board = new Board([stroke([1, 2]), stroke([3, 4])]);
  board.erase([board.strokes[0]]);
  board.rescale(1.5);
  board.undo();
  expect(board.strokes).toEqual(
    [
      [1.5, 3],
      [4.5, 6],
    ].map((point) => ({ ...stroke(point), width: 0.3 })),
  );
  expect(board.hasUnsavedChanges).toBe(false);
});

test('a quick eraser meets what it crosses between two touches, and dots, and nothing else', () => {
  const [crossed, dot, beside] = [stroke([0, -9], [0, 9]), stroke([3, 0.5]), stroke([-9, 0.7], [9, 0.7])];
  expect(strokesMet([crossed, dot, beside], [-5, 0], [5, 0], 0.5)).toEqual([crossed, dot]);
});

test.each([0.4, 70, 25_000])('a point is kept to a tenth of a point at scale %d', (scale) => {
  const setting = { origin: { x: 195, y: 333.3 }, scale };
  const back = onCanvas(toInk({ x: 12.345, y: 678.912 }, setting), setting);
  expect(Math.hypot(back.x - 12.345, back.y - 678.912)).toBeLessThan(0.1);
});
