import type { Vector3 } from 'three';
import { TOUCH } from '../theme/theme';
import type { ScreenPoint, View } from './View';

/** How far from a point a finger may land. */
const REACH = TOUCH * 0.6;
/** And how far from a line. */
const LINE_REACH = TOUCH / 2;
/** Points that are drawn closer together than this look like one. */
const OVERLAP = 2;

/** The target nearest to the finger, hidden or not, if any is in reach. Of two at one place, the nearer to the eye. */
export function pick<Target extends { at: Vector3 }>(
  targets: readonly Target[],
  finger: ScreenPoint,
  view: View,
): Target | null {
  const gap = ({ at }: Target, { x, y }: ScreenPoint) => Math.hypot(view.x(at) - x, view.y(at) - y);
  const [nearest] = targets
    .filter((target) => gap(target, finger) <= REACH)
    .sort((a, b) => gap(a, finger) - gap(b, finger));
  if (!nearest) return null;
  const place = view.project(nearest.at);
  return targets
    .filter((target) => gap(target, place) < OVERLAP)
    .sort((a, b) => view.depth(b.at) - view.depth(a.at))[0];
}

/** Where along a segment the finger is, from 0 at `from` to 1 at `to`, and how far from it on the canvas. */
export function alongSegment(from: Vector3, to: Vector3, finger: ScreenPoint, view: View) {
  const start = view.project(from);
  const [dx, dy] = [view.x(to) - start.x, view.y(to) - start.y];
  const [x, y] = [finger.x - start.x, finger.y - start.y];
  const share = Math.min(1, Math.max(0, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
  return { share, gap: Math.hypot(x - share * dx, y - share * dy) };
}

/** The segment nearest to the finger, hidden or not, if any is in reach. Of two at one place, the nearer to the eye. */
export function pickSegment<Target extends { from: Vector3; to: Vector3 }>(
  targets: readonly Target[],
  finger: ScreenPoint,
  view: View,
): Target | null {
  const reached = targets.flatMap((target) => {
    const { share, gap } = alongSegment(target.from, target.to, finger, view);
    return gap <= LINE_REACH ? { target, gap, depth: view.depth(target.from.clone().lerp(target.to, share)) } : [];
  });
  const least = Math.min(...reached.map(({ gap }) => gap));
  return reached.filter(({ gap }) => gap < least + OVERLAP / 2).sort((a, b) => b.depth - a.depth)[0]?.target ?? null;
}
