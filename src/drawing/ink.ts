import { MathUtils } from 'three';
import type { Camera } from './camera';
import type { Box, CanvasSize, ScreenPoint, View } from './View';

type Point = [number, number];

/** A pen stroke. Its width and points are in the model's units, from the figure's centre, so it stays on the figure. */
export interface PenStroke {
  color: string;
  width: number;
  points: Point[];
}

/** A scene's strokes, with the canvas and the camera that they were last seen on. */
export interface Ink {
  strokes: readonly PenStroke[];
  canvas: CanvasSize;
  camera: Camera | null;
}

/** Where the figure's centre lies on the canvas, and how large it is drawn. */
export type InkTransform = Pick<View, 'origin' | 'scale'>;

/** Points of a stroke that lie closer than this on the canvas add only to the size of the saved scene. */
const LEAST_STEP = 2;

/** A place on the canvas in a stroke's units, rounded to what a tenth of a point can show. */
export function toInk({ x, y }: ScreenPoint, { origin, scale }: InkTransform): Point {
  const steps = 10 ** Math.ceil(Math.log10(10 * scale));
  const rounded = (offset: number) => Math.round((offset / scale) * steps) / steps;
  return [rounded(x - origin.x), rounded(y - origin.y)];
}

export const onCanvas = ([x, y]: Point, { origin, scale }: InkTransform): ScreenPoint => ({
  x: origin.x + x * scale,
  y: origin.y + y * scale,
});

/** Enough for a tenth of a point at any zoom. More would only add to the size of the saved scene. */
const DIGITS = 5;

/** The same stroke on a figure whose lengths are `factor` times as great. */
export function rescaled({ color, width, points }: PenStroke, factor: number): PenStroke {
  const times = (value: number) => Number((value * factor).toPrecision(DIGITS));
  return { color, width: times(width), points: points.map(([x, y]) => [times(x), times(y)]) };
}

/** Carries a stroke on to a place on the canvas. False if that is too near its end to count. */
export function extend({ points }: PenStroke, to: ScreenPoint, transform: InkTransform): boolean {
  const end = onCanvas(points[points.length - 1], transform);
  if (Math.hypot(to.x - end.x, to.y - end.y) < LEAST_STEP) return false;
  points.push(toInk(to, transform));
  return true;
}

export function boxAround(points: readonly Point[], reach: number): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    box.left = Math.min(box.left, x - reach);
    box.top = Math.min(box.top, y - reach);
    box.right = Math.max(box.right, x + reach);
    box.bottom = Math.max(box.bottom, y + reach);
  }
  return box;
}

export const unionOf = (all: readonly Box[]): Box =>
  all.reduce(
    (a, b) => ({
      left: Math.min(a.left, b.left),
      top: Math.min(a.top, b.top),
      right: Math.max(a.right, b.right),
      bottom: Math.max(a.bottom, b.bottom),
    }),
    boxAround([], 0),
  );

const boxes = new WeakMap<PenStroke, Box>();

/** The box around a finished stroke, in its own units. */
export function boxOf(stroke: PenStroke): Box {
  if (!boxes.has(stroke)) boxes.set(stroke, boxAround(stroke.points, stroke.width / 2));
  return boxes.get(stroke)!;
}

/** The box around finished strokes, in their own units. */
export const extentOf = (strokes: readonly PenStroke[]): Box => unionOf(strokes.map(boxOf));

/** The whole points of the canvas that finished strokes can tint, their soft edges included. */
export function areaOf(strokes: readonly PenStroke[], transform: InkTransform): Box {
  const { left, top, right, bottom } = extentOf(strokes);
  const from = onCanvas([left, top], transform);
  const to = onCanvas([right, bottom], transform);
  return {
    left: Math.floor(from.x - 1),
    top: Math.floor(from.y - 1),
    right: Math.ceil(to.x + 1),
    bottom: Math.ceil(to.y + 1),
  };
}

const overlap = (a: Box, b: Box) => a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;

/** The strokes that may tint an area of the canvas. */
export function strokesIn(strokes: readonly PenStroke[], area: Box, transform: InkTransform): PenStroke[] {
  const corners = [
    toInk({ x: area.left, y: area.top }, transform),
    toInk({ x: area.right, y: area.bottom }, transform),
  ];
  const box = boxAround(corners, 1 / transform.scale);
  return strokes.filter((stroke) => overlap(boxOf(stroke), box));
}

function distanceToSegment([x, y]: Point, [ax, ay]: Point, [bx, by]: Point): number {
  const share = ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2 || 1);
  const along = MathUtils.clamp(share, 0, 1);
  return Math.hypot(x - ax - along * (bx - ax), y - ay - along * (by - ay));
}

const side = (p: Point, a: Point, b: Point) => (b[0] - a[0]) * (p[1] - a[1]) - (b[1] - a[1]) * (p[0] - a[0]);

function distanceBetween(a: Point, b: Point, c: Point, d: Point): number {
  if (side(a, c, d) * side(b, c, d) < 0 && side(c, a, b) * side(d, a, b) < 0) return 0;
  return Math.min(
    distanceToSegment(a, c, d),
    distanceToSegment(b, c, d),
    distanceToSegment(c, a, b),
    distanceToSegment(d, a, b),
  );
}

/** The strokes that an eraser of this radius meets on its way between two points, all in a stroke's units. */
export function strokesMet(strokes: readonly PenStroke[], from: Point, to: Point, radius: number): PenStroke[] {
  const swept = boxAround([from, to], radius);
  return strokes.filter(
    (stroke) =>
      overlap(boxOf(stroke), swept) &&
      stroke.points.some(
        (point, i) => distanceBetween(from, to, stroke.points[Math.max(0, i - 1)], point) <= radius + stroke.width / 2,
      ),
  );
}
