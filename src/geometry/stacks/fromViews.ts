/** The stacks with the fewest and the most cubes that have two or three given views. */
import { minBy } from '../../figure/minBy';
import { number } from '../../notation/expr';
import { failure, ok, phrase, type Phrase, type Result } from '../../notation/phrase';
import type { Cell } from '../nets/cells';
import { footprintOf, frontOf, leftOf, PLACES, rangeOf, SIDE, SQUARES, stackOf, type Heights } from './stack';

/** The heights of the columns of two views, and 1 on each square of the top view. An empty view is not given. */
export interface StackViews {
  front: readonly number[];
  left: readonly number[];
  top: Heights;
}

export const EXTREMES = ['fewest', 'most'] as const;

export type Extremes = Record<(typeof EXTREMES)[number], number[][]>;

export const viewsOf = (heights: Heights): StackViews => ({
  front: frontOf(heights),
  left: leftOf(heights),
  top: stackOf((row, column) => Math.min(1, heights[row][column])),
});

export const isGiven = (view: readonly number[] | Heights): boolean => view.flat().some(Boolean);

/** Each view moved to the top left corner, since it does not matter where on its grid it was drawn. */
export function aligned({ front, left, top }: StackViews): StackViews {
  const moved = (view: readonly number[]) => PLACES.map((i) => view[i + rangeOf(view)[0]] ?? 0);
  const [[firstRow], [firstColumn]] = [rangeOf(leftOf(top)), rangeOf(frontOf(top))];
  return { front: moved(front), left: moved(left), top: stackOf((r, c) => top[r + firstRow]?.[c + firstColumn] ?? 0) };
}

/** Every pile as high as the views allow. If any stack has the views, this one has. */
function fullest({ front, left, top }: StackViews): number[][] {
  const [hasFront, hasLeft, hasTop] = [front, left, top].map(isGiven);
  return stackOf((row, column) =>
    hasTop && !top[row][column] ? 0 : Math.min(hasFront ? front[column] : SIDE, hasLeft ? left[row] : SIDE),
  );
}

/** Why no stack has these views, or null if one has. */
function misfitOf(views: StackViews, most: Heights): Phrase | null {
  const sides = (['front', 'left'] as const).filter((side) => isGiven(views[side]));
  const [frontHeight, leftHeight] = [Math.max(...views.front), Math.max(...views.left)];
  if (sides.length === 2 && frontHeight !== leftHeight)
    return phrase('stacks.misfits.height', { front: number(frontHeight), left: number(leftHeight) });

  const said = (key: 'gap' | 'unreached', side: 'front' | 'left', index: number) =>
    phrase(`stacks.misfits.${key}`, {
      view: phrase(`views.captions.${side}`),
      other: phrase(`views.captions.${side === 'front' ? 'left' : 'front'}`),
      place: number(index + 1),
      height: number(views[side][index]),
    });
  for (const side of isGiven(views.top) ? sides : []) {
    const covered = viewsOf(views.top)[side];
    const [[, own], [, top]] = [rangeOf(views[side]), rangeOf(covered)];
    if (own !== top) return phrase(`stacks.misfits.${side}`, { own: number(own), top: number(top) });
    const gap = PLACES.findIndex((i) => views[side][i] > 0 !== covered[i] > 0);
    if (gap >= 0) return said('gap', side, gap);
  }
  for (const side of sides) {
    const unreached = viewsOf(most)[side].findIndex((height, i) => height < views[side][i]);
    if (unreached >= 0) return said('unreached', side, unreached);
  }
  return null;
}

/** As many squares as can be chosen with no two in one row or column, by Kuhn's augmenting paths. */
function largestMatching(allowed: (row: number, column: number) => boolean): Cell[] {
  const rowIn = new Map<number, number>();
  function seat(row: number, tried: Set<number>): boolean {
    const columns = PLACES.filter((column) => allowed(row, column));
    const found =
      columns.find((column) => !rowIn.has(column)) ??
      columns.find((column) => !tried.has(column) && seat(rowIn.get(column)!, tried.add(column)));
    if (found !== undefined) rowIn.set(found, row);
    return found !== undefined;
  }
  for (const row of PLACES) seat(row, new Set());
  return [...rowIn].map(([column, row]) => [row, column]);
}

/**
 * Above the one cube on each square of the top view, every column of a view needs one pile of its full height. A pile
 * that serves both views saves all its cubes, and can do so only between columns of equal height. Different heights
 * never compete for a row or a column, so a largest matching saves the most.
 */
function sparest({ front, left, top }: StackViews, most: Heights): number[][] {
  const heights = stackOf((row, column) => top[row][column]);
  const raise = ([row, column]: Cell) => (heights[row][column] = most[row][column]);
  largestMatching((row, column) => most[row][column] > 0 && left[row] === front[column]).forEach(raise);

  const distanceToRest = ([row, column]: Cell) =>
    Math.min(2 * SIDE, ...footprintOf(heights).map(([r, c]) => Math.hypot(r - row, c - column)));
  [left, front].forEach((view, axis) =>
    view.forEach((height, place) => {
      const able = SQUARES.filter((square) => square[axis] === place && most[square[0]][square[1]] === height);
      if (height > 0 && able.every(([r, c]) => heights[r][c] < height)) raise(minBy(able, distanceToRest));
    }),
  );
  return heights;
}

/** Every cube stands on the floor or on another. Piles need not touch each other. */
export function extremesOf(drawn: StackViews): Result<Extremes, 'tooFew' | 'misfit'> {
  if ([drawn.front, drawn.left, drawn.top].filter(isGiven).length < 2)
    return failure('tooFew', phrase('stacks.tooFew'));
  const views = aligned(drawn);
  const most = fullest(views);
  const misfit = misfitOf(views, most);
  return misfit ? failure('misfit', misfit) : ok({ fewest: sparest(views, most), most });
}
