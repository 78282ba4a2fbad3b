import type { ScreenPoint, View } from '../../drawing/View';
import type { Cell } from '../../geometry/nets/cells';
import { GRID } from '../../tools/nets/state';

/** The square of the grid under a finger. The grid stands in the plane y = 0. */
export function squareAt(finger: ScreenPoint, view: View): Cell | null {
  const under = view.unproject(finger);
  const { x, z } = under.addScaledVector(view.towardEye, -under.y / view.towardEye.y);
  return -z > 0 && -z < GRID.rows && x > 0 && x < GRID.columns ? [Math.floor(-z), Math.floor(x)] : null;
}
