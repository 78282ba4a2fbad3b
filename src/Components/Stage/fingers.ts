import type { ScreenPoint } from '../../drawing/View';

/** A finger that has not moved for this many milliseconds is at rest, whatever velocity it last had. */
export const PAUSE = 100;

/** Several fingers as one: their centre, and their mean distance from it. */
export interface Spread extends ScreenPoint {
  count: number;
  radius: number;
}

/** Null for fewer than two fingers. */
export function spreadOf(fingers: readonly ScreenPoint[]): Spread | null {
  const count = fingers.length;
  if (count < 2) return null;
  const mean = (of: (finger: ScreenPoint) => number) => fingers.reduce((sum, finger) => sum + of(finger), 0) / count;
  const [x, y] = [mean((finger) => finger.x), mean((finger) => finger.y)];
  // A pinch divides by the radius.
  const radius = Math.max(
    1,
    mean((finger) => Math.hypot(finger.x - x, finger.y - y)),
  );
  return { x, y, count, radius };
}
