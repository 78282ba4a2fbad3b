import { pick } from '../../drawing/picking';
import type { ScreenPoint, View } from '../../drawing/View';
import type { PointChoice } from '../../geometry/model/marking';
import type { Model } from '../../geometry/model/types';
import { sidePointAt } from '../../geometry/paths/sidePoints';

/** How far off a round side a finger may land, in points. */
const SLACK = 12;

/** The corner, or the place on a round side, under a finger. */
export function endAt(model: Model, finger: ScreenPoint, view: View): PointChoice | null {
  const { body } = model;
  if (body.kind === 'revolved') return sidePointAt(body, view.unproject(finger), view.towardEye, SLACK / view.scale);
  const corners = body.kind === 'polyhedron' ? Object.entries(body.vertices) : [];
  return (
    pick(
      corners.map(([id, at]) => ({ id, at: at.toVector3() })),
      finger,
      view,
    )?.id ?? null
  );
}
