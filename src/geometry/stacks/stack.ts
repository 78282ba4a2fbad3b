import { Box3, Ray, Vector3 } from 'three';
import type { Cell } from '../nets/cells';

/** A stack has at most this many cubes each way. */
export const SIDE = 5;

/** The number of unit cubes on each square of the top view: its rows run from the back to the front. */
export type Heights = readonly (readonly number[])[];

export const PLACES = Array.from({ length: SIDE }, (_, i) => i);
export const SQUARES = PLACES.flatMap((row) => PLACES.map((column): Cell => [row, column]));

export const stackOf = (heightAt: (row: number, column: number) => number): number[][] =>
  PLACES.map((row) => PLACES.map((column) => heightAt(row, column)));

export const withHeight = (heights: Heights, [row, column]: Cell, height: number) =>
  stackOf((r, c) => (r === row && c === column ? height : heights[r][c]));

export const footprintOf = (heights: Heights): Cell[] => SQUARES.filter(([row, column]) => heights[row][column] > 0);

/** The heights of the front view's columns, from the left. */
export const frontOf = (heights: Heights) => PLACES.map((column) => Math.max(...heights.map((row) => row[column])));

/** The heights of the columns in the view from the left, where the back row comes first. */
export const leftOf = (heights: Heights) => heights.map((row) => Math.max(...row));

/** Where the columns of a view that are not empty start and end. */
export const rangeOf = (view: readonly number[]): [start: number, end: number] =>
  view.some(Boolean) ? [view.findIndex(Boolean), view.findLastIndex(Boolean) + 1] : [0, 0];

export const countOf = (heights: Heights): number => heights.flat().reduce((sum, height) => sum + height, 0);

/** How many uncovered squares face the front, the left and the top. As many face each opposite way. */
export const facesOf = (heights: Heights) => ({
  front: countOf(stackOf((row, column) => Math.max(0, heights[row][column] - (heights[row + 1]?.[column] ?? 0)))),
  left: countOf(stackOf((row, column) => Math.max(0, heights[row][column] - (heights[row][column - 1] ?? 0)))),
  top: footprintOf(heights).length,
});

/** A corner of the lattice in space, where the front faces −y. */
export const inSpace = (row: number, column: number, height: number) => new Vector3(column, SIDE - row, height);

/** A line of sight starts this far out, beyond every cube. */
const FAR = 20 * SIDE;
/** A step this long from a face ends in the cell before it. */
const STEP_BACK = 1e-6;

/**
 * What a line of sight through a point meets first: the square of that pile or bare floor, and the square on which a
 * cube would touch the face that was met. That is missing where it lies off the floor.
 */
export function sighted(heights: Heights, through: Vector3, towardEye: Vector3): { on: Cell; before?: Cell } | null {
  const ray = new Ray(through.clone().addScaledVector(towardEye, FAR), towardEye.clone().negate());
  const [nearest] = SQUARES.flatMap((on) => {
    const [row, column] = on;
    const pile = new Box3(inSpace(row + 1, column, 0), inSpace(row, column + 1, heights[row][column]));
    // The floor is clear, and from below it covers nothing.
    const at = (heights[row][column] > 0 || towardEye.z > 0) && ray.intersectBox(pile, new Vector3());
    return at ? { on, at } : [];
  }).sort((a, b) => b.at.dot(towardEye) - a.at.dot(towardEye));
  if (!nearest) return null;
  const { x, y } = nearest.at.addScaledVector(towardEye, STEP_BACK);
  return { on: nearest.on, before: SQUARES.find(([r, c]) => r === Math.floor(SIDE - y) && c === Math.floor(x)) };
}
