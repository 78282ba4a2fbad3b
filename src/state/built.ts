/** A scene's solid, where it is made from conditions. Home's script must not import this, since it brings the solver. */
import { broadside } from '../drawing/opening/broadside';
import { openingPose } from '../drawing/opening/openingPose';
import { isHelper, partsOf } from '../geometry/conditions/mentions';
import type { Solution } from '../geometry/conditions/Solution';
import { solveConditions } from '../geometry/conditions/solve';
import type { Condition } from '../geometry/conditions/types';
import type { Marking } from '../geometry/model/marking';
import { modelFigure, verticesOf } from '../geometry/model/modelFigure';
import { joinOf, withMarks } from '../geometry/model/points';
import type { Join, Model, Names } from '../geometry/model/types';
import { makeSolid, type Solid } from '../geometry/solids/registry';
import { around } from '../geometry/space/polygon';
import { ok } from '../notation/phrase';
import { figureName, figureTitle } from './figureName';
import type { Built } from './scene';

export interface BuiltSolid extends Solid {
  built: Built;
  names: Names;
}

export const isBuilt = (solid: Solid): solid is BuiltSolid => 'built' in solid;

/** Undoing, adding a point and going into a tool solve nothing again. */
const solutions = new WeakMap<Built, Solution>();

/** What a scene keeps of a solution. */
function builtOf(conditions: Condition[], solution: Solution): Built {
  const built = { conditions, seed: solution.seed };
  solutions.set(built, solution);
  return built;
}

/** The figure of these conditions that is nearest to an earlier one, or why they have none. */
export function build(conditions: Condition[], from?: Built) {
  const solved = solveConditions(conditions, from?.seed);
  return solved.ok ? ok(builtOf(conditions, solved.value)) : solved;
}

/** Throws if the conditions have no figure, as only a damaged scene's can. */
export function solutionOf(built: Built): Solution {
  const known = solutions.get(built);
  if (known) return known;
  const solved = solveConditions(built.conditions, built.seed);
  if (!solved.ok) throw new RangeError(`A scene's conditions have no figure: ${solved.error}`);
  solutions.set(built, solved.value);
  return solved.value;
}

/** Every different figure that the conditions allow, this one first. */
export function alternativesOf(built: Built): Built[] {
  const [, ...others] = solutionOf(built).alternatives();
  return [built, ...others.map((other) => builtOf(built.conditions, other))];
}

/** The lines that the conditions speak of and the body lacks, such as a diagonal or a folded figure's outline. */
function linesOf(conditions: readonly Condition[], { body, points }: Model): Join[] {
  const joins = conditions
    .flatMap((condition) => {
      const { segments, polygons } = partsOf(condition);
      return [
        ...segments,
        ...(condition.kind === 'fold' ? [condition.flat] : polygons).flatMap((corners) => around(corners)),
      ];
    })
    .filter((ends) => ends.every((id) => points.has(id)) && !(body.kind === 'polyhedron' && body.edgeBetween(...ends)))
    .map(joinOf);
  return [...new Map(joins.map((join) => [join.id, join])).values()];
}

/** The figure with its added points, seen so that no two of its lines or letters coincide. */
export function builtSolid(built: Built, { marks, names }: Marking): BuiltSolid {
  const { conditions } = built;
  const solved = solutionOf(built).modelWith(names);
  const model = { ...solved, joins: linesOf(conditions, solved) };
  const title = figureTitle(conditions).filter((ids) => !ids.some(isHelper));
  const kind = { name: figureName(conditions), title, fields: [], formulas: [], model: () => model };
  // The view must not turn under a point that is being dragged.
  const withFixedMarks = withMarks(
    model,
    marks.filter((mark) => !('free' in mark) && !mark.picked),
  );
  return {
    ...withMarks(makeSolid(kind, {}), marks, names),
    built,
    names,
    pose: openingPose(modelFigure(withFixedMarks), broadside(verticesOf(model), model.pose), { offLines: true }),
  };
}
