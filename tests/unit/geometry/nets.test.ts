import bundled from '../../../src/content/nets.json';
import { oriented, SYMMETRIES, type Cell, type Cells } from '../../../src/geometry/nets/cells';
import { FAMILIES, familyOf, flawOf } from '../../../src/geometry/nets/families';
import { foldAnimation } from '../../../src/geometry/nets/foldAnimation';
import { fold, foldsToCube, oppositePairs } from '../../../src/geometry/nets/folding';
import { drawShape } from '../../../src/geometry/nets/quiz';
import { cellsOf, NETS, SHAPES, TRICKS } from '../../../src/geometry/nets/shapes';
import { trianglesOf } from '../../../tools/solve/triangles';
import { areaOf, clashes } from '../../support/meshes';

const turnsOf = (cells: Cells) => Array.from({ length: SYMMETRIES }, (_, symmetry) => oriented(cells, symmetry));
const spelling = (cells: Cells) => cells.map(String).sort().join(' ');
const canonical = (cells: Cells) => turnsOf(cells).map(spelling).sort()[0];

function polyominoes(size: number): Cells[] {
  if (size === 1) return [[[0, 0]]];
  const grown = polyominoes(size - 1).flatMap((cells) =>
    cells
      .flatMap(([r, c]): Cell[] => [
        [r + 1, c],
        [r - 1, c],
        [r, c + 1],
        [r, c - 1],
      ])
      .filter((added) => !cells.map(String).includes(String(added)))
      .map((added) => [...cells, added]),
  );
  return [...new Map(grown.map((cells) => [canonical(cells), cells])).values()];
}

describe('the shapes of six squares', () => {
  const hexominoes = polyominoes(6);

  test('number 35, and exactly the 11 bundled nets fold', () => {
    expect(hexominoes).toHaveLength(35);
    expect(NETS).toHaveLength(11);
    const names = (shapes: Cells[]) => shapes.map(canonical).sort();
    expect(names(hexominoes.filter(foldsToCube))).toEqual(names(NETS.map(({ cells }) => cells)));
    expect(names(hexominoes)).toEqual(names(SHAPES.map(({ cells }) => cells)));
  });

  test('fold as their bundled flag says, however they lie and whichever square is listed first', () => {
    for (const [i, { cells }] of SHAPES.entries()) {
      for (const turned of turnsOf(cells)) {
        expect(foldsToCube(turned)).toBe(bundled[i].foldsToCube);
        expect(foldsToCube(turned.reverse())).toBe(bundled[i].foldsToCube);
      }
    }
  });

  test('fall into families of 6, 3, 1 and 1 nets', () => {
    expect(FAMILIES.map((family) => NETS.filter(({ cells }) => familyOf(cells) === family).length)).toEqual([
      6, 3, 1, 1,
    ]);
  });

  test('show a flaw only if they do not fold: 8 hold a block and 4 a row of five', () => {
    expect(NETS.filter(({ cells }) => flawOf(cells))).toEqual([]);
    expect(TRICKS.filter(({ cells }) => flawOf(cells) === 'block')).toHaveLength(8);
    expect(TRICKS.filter(({ cells }) => flawOf(cells) === 'longRow')).toHaveLength(4);
  });
});

test('opposite squares of a net never touch, not even at a corner', () => {
  for (const cells of NETS.flatMap((net) => turnsOf(net.cells))) {
    const pairs = oppositePairs(cells);
    expect(pairs.flat().sort()).toEqual([0, 1, 2, 3, 4, 5]);
    for (const [a, b] of pairs) {
      expect(Math.hypot(cells[a][0] - cells[b][0], cells[a][1] - cells[b][1])).toBeGreaterThanOrEqual(2);
    }
  }
});

test('a failed fold doubles as many sides as it misses, and nothing needed hangs from a surplus square', () => {
  for (const cells of TRICKS.flatMap((trick) => turnsOf(trick.cells))) {
    const { landings, missing } = fold(cells);
    const surplus = landings.filter((landing) => landing.surplus);
    expect(missing.length).toBeGreaterThan(0);
    expect(new Set(surplus.map(({ side }) => side)).size).toBe(missing.length);
    expect(landings.slice(-surplus.length)).toEqual(surplus);
  }
});

test.each(SHAPES)('$id folds with its six squares whole, and none passes through another', ({ cells }) => {
  for (const animation of turnsOf(cells).map((turned) => foldAnimation(turned))) {
    for (let step = 0; step <= 24; step++) {
      const mesh = trianglesOf(animation.at(step / 24).surfaces);
      expect(areaOf(mesh)).toBeCloseTo(6, 9);
      expect(clashes(mesh)).toBe(0);
    }
  }
});

test('squares that are too few, too many, apart or repeated are no net', () => {
  const cross = NETS[0].cells;
  expect(foldsToCube([])).toBe(false);
  expect(foldsToCube(cross.slice(1))).toBe(false);
  expect(foldsToCube([...cross, [1, 4]])).toBe(false);
  expect(foldsToCube([...cross.slice(1), [7, 7]])).toBe(false);
  expect(foldsToCube([...cross.slice(1), cross[1]])).toBe(false);
});

describe('the quiz', () => {
  /** Every draw that three evenly spread random numbers can give. */
  function everyDraw(lastId: string) {
    const spread = (count: number) => Array.from({ length: count }, (_, i) => (i + 0.5) / count);
    return spread(10).flatMap((kind) =>
      spread(48).flatMap((shape) =>
        spread(SYMMETRIES).map((symmetry) => {
          const numbers = [kind, shape, symmetry];
          return drawShape(() => numbers.shift()!, lastId);
        }),
      ),
    );
  }

  test.each(['net-1', 'trick-24'])('after %s draws any other shape in any position, half of them nets', (lastId) => {
    const draws = everyDraw(lastId);
    expect(draws.filter((draw) => foldsToCube(cellsOf(draw)))).toHaveLength(draws.length / 2);
    expect(draws.map(({ shapeId }) => shapeId)).not.toContain(lastId);
    expect(new Set(draws.map(({ shapeId, symmetry }) => `${shapeId} ${symmetry}`)).size).toBe(34 * SYMMETRIES);
  });
});
