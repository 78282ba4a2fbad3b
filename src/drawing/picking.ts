import type { Vector3 } from 'three';
import { TOUCH } from '../theme/theme';
import type { ScreenPoint, View } from './View';

/** How far from a point a finger may land. */
const REACH = TOUCH * 0.6;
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
