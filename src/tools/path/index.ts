import * as z from 'zod/mini';

import { openingPose } from '../../drawing/opening/openingPose';
import { overlay, still } from '../../figure/compose';
import { minBy } from '../../figure/minBy';
import { candidatesOf } from '../../geometry/model/candidates';
import { isFixed } from '../../geometry/model/freedom';
import { choosePoints, definitionsOf, NO_MARKING, pickedPoints, type PointChoice } from '../../geometry/model/marking';
import { modelFigure, pickedParts } from '../../geometry/model/modelFigure';
import { withoutMarks } from '../../geometry/model/points';
import type { Model, Revolved } from '../../geometry/model/types';
import type { ComparedRoute, PathFigures } from '../../geometry/paths/ends';
import { facesAt } from '../../geometry/model/convex';
import { shortestPath, takesPaths, UNSUPPORTED } from '../../geometry/paths/shortestPath';
import type { Way } from '../../geometry/paths/sidePath';
import type { SideDefinition } from '../../geometry/paths/sidePoints';
import { type Phrase, phrase } from '../../notation/phrase';
import { picksSchema } from '../picks';
import type { Presentation, ToolDefinition } from '../types';

export const MOST_TURNS = 8;

const schema = z.object({
  /** The start and the finish. Without them, the ends are those of the textbook's problem. */
  picks: picksSchema(2),
  turns: z.optional(z.int().check(z.gte(1), z.lte(MOST_TURNS))),
  inside: z.optional(z.boolean()),
});

export type PathState = z.infer<typeof schema>;

export interface PathPresentation extends Presentation, PathFigures {
  routes: ComparedRoute[];
}

/** From the left of the solid to the far side, or back to the start's generatrix. */
export function usualSideEnds(body: Revolved, { turns, inside }: Way): SideDefinition[] {
  const at = (angleDeg: number, share: string): SideDefinition => ({ kind: 'side', angleDeg, share });
  const isCone = body.topRadius.isZero();
  if (inside) return [at(180, '3/4'), at(0, '1/4')];
  return [at(180, '0'), turns ? at(180, isCone ? '0' : '1') : at(0, isCone ? '1/2' : '1')];
}

/** The textbook's ends. On a polyhedron they are corners or midpoints that are far apart and share no face. */
function usualEnds(model: Model, way: Way): PointChoice[] {
  const { body } = model;
  if (body.kind === 'revolved') return usualSideEnds(body, way);
  if (body.kind !== 'polyhedron' || !takesPaths(body)) return [];
  const places = candidatesOf(withoutMarks(model), [1, 1])
    .map((candidate) => ({ ...candidate, faces: facesAt(body, candidate.at) }))
    .filter(({ faces }) => faces.length > 0);
  for (const start of places) {
    const beyond = places.filter(({ faces }) => faces.every((face) => !start.faces.includes(face)));
    if (beyond.length > 0) return [start.choice, minBy(beyond, ({ at }) => -at.distanceTo(start.at)).choice];
  }
  return [];
}

/** The path's ends as they would be chosen again, and as points of a model that has them. */
export function endsOf(base: Model, { picks, ...way }: PathState) {
  const choices = pickedPoints(base, picks).length === 2 ? picks : usualEnds(base, way);
  const { model, ids } = choosePoints(base, NO_MARKING, choices)!;
  return { choices, model, points: pickedPoints(model, ids) };
}

/** A path on a round side that ends where it starts goes once round. */
export function wayOf(base: Model, state: PathState): Way {
  const { turns, inside } = state;
  const [from, to] = endsOf(base, state).points;
  return base.body.kind === 'revolved' && !turns && !inside && from.at.equals(to.at) ? { turns: 1 } : { turns, inside };
}

function nameOf({ body }: Model, { turns, inside }: Way): Phrase {
  if (body.kind !== 'revolved') return phrase('path.overSurface');
  return phrase(inside ? 'path.intoCup' : turns ? 'path.roundSide' : 'path.alongSide');
}

export function presentPath(base: Model, state: PathState): PathPresentation {
  const { model, points } = endsOf(base, state);
  const way = wayOf(base, state);
  const pathOn = (figure: Model) => {
    const [from, to] = points.map(({ id }) => figure.points.get(id));
    return from && to ? shortestPath(figure, { from, to }, way) : UNSUPPORTED;
  };
  const refusal = (headline: Phrase): PathPresentation => ({
    animation: still(overlay(modelFigure(model), pickedParts(points)), model.pose),
    onNet: () => [],
    report: { headline, findings: [] },
    routes: [],
  });

  const path = pathOn(model);
  if (!path.ok) return refusal(path.reason);
  const { length, steps, figures, compared = [] } = path.value;
  if (length.isZero()) return refusal(phrase('path.samePoint'));
  const lengthOn = (figure: Model) => {
    const found = pathOn(figure);
    return found.ok ? found.value.length.toNumber() : null;
  };
  if (model.freedom && !isFixed(model, lengthOn)) return refusal(model.freedom.missing);

  const name = nameOf(model, way);
  const notes = [model.freedom?.assumed ?? [], name.key === 'path.alongSide' ? phrase('path.sideOnly') : []].flat();
  const findings = [{ id: 'shortest', name, quantity: { value: length } }];
  const { animation, onNet } = figures();
  // An end on a round side is moved in small steps, so that view holds still.
  const pose =
    model.body.kind === 'polyhedron'
      ? openingPose(animation.at(0), model.pose, { keepHidden: true, offLines: true })
      : model.pose;
  return {
    animation: { ...animation, pose },
    onNet,
    report: { findings, notes, steps: [...definitionsOf(model, points), ...steps] },
    routes: compared,
  };
}

export const pathTool: ToolDefinition<PathState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ picks: [] }),
  present: presentPath,
};
