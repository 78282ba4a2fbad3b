import { pick } from '../../drawing/picking';
import type { ScreenPoint, View } from '../../drawing/View';
import { sidePointAt } from '../../geometry/paths/sidePoints';
import type { SidePoint } from '../../geometry/paths/types';
import type { Solid } from '../../geometry/solids/registry';

/** How far off a round side a finger may land, in points. */
const SLACK = 12;

/** The corner, or the place on a round side, under a finger. */
export function endAt({ shape, points, lettered }: Solid, finger: ScreenPoint, view: View): string | SidePoint | null {
  if (shape.kind === 'cylinder' || shape.kind === 'cone') {
    return sidePointAt(shape, view.unproject(finger), view.towardEye, SLACK / view.scale);
  }
  const corners = lettered.map((name) => ({ name, at: points[name].toVector3() }));
  return pick(corners, finger, view)?.name ?? null;
}
