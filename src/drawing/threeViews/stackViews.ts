import { frameAround } from '../../figure/compose';
import type { Frame, Pose } from '../../figure/types';
import { isGiven, type StackViews } from '../../geometry/stacks/fromViews';
import { footprintOf, frontOf, inSpace, leftOf, rangeOf, SIDE, type Heights } from '../../geometry/stacks/stack';
import { number } from '../../notation/expr';
import { type Camera, homeCamera, orientationOf, viewOf } from '../camera';
import type { Drawing, FigureStyle, Stroke } from '../drawing';
import type { View, Viewport } from '../View';
import { drawDimensions, strokeOf, valueAt } from './dimensions';
import { drawStack } from './drawStack';
import type { Extent } from './extents';
import { frontArrow } from './frontArrow';
import { type Captions, drawingOf, type Marks, Sheet, type Side, SIDES } from './Sheet';

const FRONT = -90;
/** High enough to see over a row, and off the directions in which edges of the lattice fall on each other. */
export const STACK_POSE: Pose = { azimuth: -67, elevation: 27, front: FRONT };
const FACING = orientationOf(homeCamera({ azimuth: FRONT, elevation: 0 }));
/** Room for the arrow before a stack, as a multiple of the stack's radius. */
const ARROW_ROOM = 1.12;

const cornersOf = (heights: Heights) =>
  footprintOf(heights).flatMap(([row, column]) =>
    [0, heights[row][column]].flatMap((z) => [0, 1].flatMap((r) => [0, 1].map((c) => inSpace(row + r, column + c, z)))),
  );

/** The whole floor, with a frame that holds still while cubes come and go. It gives way only to a pile that would be cut off. */
function floorOf(heights: Heights) {
  const corners = [0, SIDE].flatMap((row) => [0, SIDE].map((column) => inSpace(row, column, 0)));
  const tops = footprintOf(heights).map(([row, column]) => inSpace(row + 0.5, column + 0.5, heights[row][column]));
  const frame: Frame = { center: inSpace(SIDE / 2, SIDE / 2, 1), radius: SIDE * Math.SQRT1_2, hull: tops };
  return { corners, frame };
}

function fitOf(heights: Heights) {
  const { center, radius } = frameAround(cornersOf(heights));
  return {
    corners: [inSpace(rangeOf(leftOf(heights))[1], 0, 0)],
    frame: { center, radius: Math.max(1, radius) * ARROW_ROOM },
  };
}

export const stackFrame = (heights: Heights): Frame => fitOf(heights).frame;

/** The arrow is left out from behind, where the stack would cover it. */
function pictorial(heights: Heights, fit: ReturnType<typeof floorOf>, view: View, style: FigureStyle, onFloor = false) {
  const arrow = view.towardEye.y < 0 ? frontArrow(fit.corners, fit.frame, FRONT, view) : [];
  const strokes = arrow.map(({ points, tone }) =>
    strokeOf(
      points.flatMap((at) => [view.x(at), view.y(at)]),
      tone,
      style,
    ),
  );
  return [drawStack(heights, view, style, onFloor), { strokes }];
}

/** What draws a stack over the whole canvas. `onFloor` adds the squares that can be built on. */
export function stackAlone(heights: Heights, onFloor = !isGiven(heights)) {
  const fit = onFloor ? floorOf(heights) : fitOf(heights);
  return (camera: Camera | null, size: Viewport, style: FigureStyle): Drawing => {
    const view = viewOf(fit.frame, camera ?? homeCamera(STACK_POSE), size, style.emphasis);
    return drawingOf(size, view, pictorial(heights, fit, view, style, onFloor));
  };
}

/** The sides of the squares for which `has` holds, with those in one straight run joined: each as a, b, a, b of its ends. */
function gridLines(has: (a: number, b: number) => boolean): number[][] {
  const runs = (isSide: (line: number, place: number) => boolean) =>
    Array.from({ length: SIDE + 1 }, (_, line) => {
      const ends = Array.from({ length: SIDE + 1 }, (__, i) => i).filter(
        (i) => isSide(line, i) !== isSide(line, i - 1),
      );
      return ends.flatMap((start, i) => (i % 2 ? [] : [[line, start, ends[i + 1]]]));
    }).flat();
  return [
    ...runs((a, b) => has(a, b) || has(a - 1, b)).map(([a, from, to]) => [a, from, a, to]),
    ...runs((b, a) => has(a, b) || has(a, b - 1)).map(([b, from, to]) => [from, b, to, b]),
  ];
}

/** The ends of each view's lines, in space. */
function linesOf({ front, left, top }: StackViews) {
  const columns = (view: readonly number[]) => gridLines((place, level) => level >= 0 && level < view[place]);
  return {
    front: columns(front).flatMap(([a, b, c, d]) => [inSpace(0, a, b), inSpace(0, c, d)]),
    left: columns(left).flatMap(([a, b, c, d]) => [inSpace(a, 0, b), inSpace(c, 0, d)]),
    top: gridLines((r, c) => top[r]?.[c] > 0).flatMap(([a, b, c, d]) => [inSpace(a, b, 0), inSpace(c, d, 0)]),
  };
}

function extentsOf({ front, left, top }: StackViews) {
  const extent = (from: number, to: number): Extent => ({ from, to, text: number(to - from) });
  const both = (view: readonly number[], covered: number[]) => rangeOf(view.map((height, i) => height + covered[i]));
  const [back, foremost] = both(left, leftOf(top));
  return {
    length: extent(...both(front, frontOf(top))),
    width: extent(back - SIDE, foremost - SIDE),
    height: extent(0, Math.max(...front, ...left)),
  };
}

/**
 * What draws the given views square by square, with a stack in the free corner if there is one. With `dimensions`, the
 * guide lines take that corner, and the stack's heights are written on the top view.
 */
export function stackSheet(given: StackViews, heights: Heights | null, captions: Captions, dimensions = false) {
  const lines = linesOf(given);
  const sides = SIDES.filter((side) => isGiven(given[side]));
  const extents = extentsOf(given);
  const { length, width, height } = extents;
  const frame = {
    center: inSpace(SIDE + (width.from + width.to) / 2, (length.from + length.to) / 2, height.to / 2),
    // A lone square is not blown up to fill its cell.
    radius: Math.max(2, ...[length, width, height].map(({ from, to }) => to - from)) / 2,
  };
  const stack = heights && isGiven(heights) ? { heights, fit: fitOf(heights), piles: footprintOf(heights) } : null;

  function squares(side: Side, view: View, style: FigureStyle): Marks {
    const ends = view.projectAll(lines[side]);
    const strokes: Stroke[] = [];
    for (let i = 0; i < ends.length; i += 2)
      strokes.push(strokeOf([ends[i].x, ends[i].y, ends[i + 1].x, ends[i + 1].y], 'edge', style));
    return { strokes };
  }

  return (camera: Camera | null, size: Viewport, style: FigureStyle): Drawing => {
    const sheet = new Sheet(camera ?? homeCamera(STACK_POSE), size, captions, dimensions);
    const views = sheet.views(FACING, frame);
    const parts = sides.map((side) => squares(side, views[side], style));
    if (!stack) parts.push({ letterings: (sides.length > 0 ? sides : SIDES).map((side) => sheet.caption(side)) });
    else if (dimensions) {
      const em = Math.min(sheet.em, views.top.scale);
      const letterings = stack.piles.map(([row, column]) => {
        const middle = views.top.project(inSpace(row + 0.5, column + 0.5, 0));
        return valueAt(`pile ${row} ${column}`, number(stack.heights[row][column]), middle, em);
      });
      parts.unshift(drawDimensions(extents, views, sheet, style), { letterings });
    } else {
      parts.push(...pictorial(stack.heights, stack.fit, sheet.corner(stack.fit.frame), style));
      parts.push({ letterings: [...sides, 'solid' as const].map((name) => sheet.caption(name, true)) });
    }
    return drawingOf(size, views.whole, parts);
  };
}
