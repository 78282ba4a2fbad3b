import * as z from 'zod/mini';

import { still } from '../../figure/compose';
import { minBy } from '../../figure/minBy';
import { choosePoints, NO_MARKING, pickedPoints, type PointChoice } from '../../geometry/model/marking';
import { modelFigure } from '../../geometry/model/modelFigure';
import type { Model } from '../../geometry/model/types';
import type { BoxRoute } from '../../geometry/paths/boxRoutes';
import { shortestPath, UNSUPPORTED } from '../../geometry/paths/shortestPath';
import { phrase } from '../../notation/phrase';
import { picksSchema } from '../picks';
import type { Presentation, ToolDefinition } from '../types';

/** The start and the finish. Without them, the ends are those of the textbook's problem. */
const schema = z.object({ picks: picksSchema(2) });

export type PathState = z.infer<typeof schema>;

export interface PathPresentation extends Presentation {
  routes: BoxRoute[];
}

/** From a corner to the opposite one, or from the left of the base's rim to the far side. */
function usualEnds({ body }: Model): PointChoice[] {
  if (body.kind === 'revolved') {
    const share = body.topRadius.isZero() ? '1/2' : '1';
    return [
      { kind: 'side', angleDeg: 180, share: '0' },
      { kind: 'side', angleDeg: 0, share },
    ];
  }
  if (body.kind !== 'polyhedron') return [];
  const [[first, at], ...others] = Object.entries(body.vertices);
  return [first, minBy(others, ([, other]) => -other.distanceSquaredTo(at).toNumber())[0]];
}

/** The path's ends as they would be chosen again, and as points of a model that has them. */
export function endsOf(base: Model, { picks }: PathState) {
  const choices = pickedPoints(base, picks).length === 2 ? picks : usualEnds(base);
  const { model, ids } = choosePoints(base, NO_MARKING, choices)!;
  return { choices, model, points: pickedPoints(model, ids) };
}

export function presentPath(base: Model, state: PathState): PathPresentation {
  const { model, points } = endsOf(base, state);
  const path = points.length === 2 ? shortestPath(model, { from: points[0], to: points[1] }) : UNSUPPORTED;
  if (!path.ok) {
    return {
      animation: still(modelFigure(base), base.pose),
      report: { headline: path.reason, findings: [] },
      routes: [],
    };
  }
  const { length, steps, animation, routes = [] } = path.value;
  if (length.isZero()) return { animation, report: { headline: phrase('path.samePoint'), findings: [] }, routes };
  const isRound = model.body.kind === 'revolved';
  const finding = {
    id: 'shortest',
    name: phrase(isRound ? 'path.alongSide' : 'path.overSurface'),
    quantity: { value: length },
  };
  return { animation, report: { findings: [finding], notes: isRound ? [phrase('path.sideOnly')] : [], steps }, routes };
}

export const pathTool: ToolDefinition<PathState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ picks: [] }),
  present: presentPath,
};
