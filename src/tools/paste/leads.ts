/** What can be opened for a question that no tool works out whole: a ratio, an unknown, or a moving point's place. */
import { pointsIn } from '../../geometry/conditions/mentions';
import { termPhrase } from '../../geometry/conditions/termWording';
import type { Condition, Term } from '../../geometry/conditions/types';
import { conditionPhrase } from '../../geometry/conditions/wording';
import { measure } from '../../geometry/measures/measure';
import type { PointId } from '../../geometry/model/types';
import { type Phrase, phrase } from '../../notation/phrase';
import type { Asked } from '../../reading/problem/types';
import { solutionOf } from '../../state/built';
import { bodyOf } from '../../state/figureName';
import type { Scene } from '../../state/scene';
import type { PartScene } from './partScene';
import { quantitiesIn, type Worked } from './quantities';
import { proofsOf, withAxes, workingScene } from './working';

export interface Lead {
  /** What its scene works out. */
  says: Phrase;
  scene: Scene;
}

const hasUnknown = (item: unknown): boolean =>
  typeof item === 'object' &&
  item !== null &&
  (('kind' in item && item.kind === 'letter') || Object.values(item).some(hasUnknown));

/** The points whose places only further conditions can fix. */
function movingPoints(conditions: readonly Condition[]): PointId[] {
  const body = bodyOf(conditions);
  const corners = body ? pointsIn(body) : [];
  return conditions.flatMap((each) => {
    if (each.kind === 'on' || each.kind === 'onRim') return each.point;
    return hasUnknown(each) ? pointsIn(each).filter((id) => !corners.includes(id)) : [];
  });
}

/** None where the tool would refuse, so that no trial is spent on it. */
function sceneOf(scene: PartScene, { term, working }: Worked): Scene[] {
  const solution = solutionOf(scene.built);
  const found =
    working.tool === 'measure' ? measure(solution.model, working.kind, working.picks).result : solution.valueOf(term);
  const opened = found?.ok && workingScene(scene, { kind: 'value', term, working });
  return opened ? [opened] : [];
}

/** The working that shows a condition to be met by the figure that was found. */
function checksOf(scene: PartScene, condition: Condition): Lead[] {
  const solution = solutionOf(scene.built);
  if (!pointsIn(condition).every((id) => solution.model.points.has(id))) return [];
  const says = phrase('paste.check', {
    condition: conditionPhrase(condition, scene.names, bodyOf(scene.built.conditions)),
  });
  if (condition.kind === 'perpendicular' || condition.kind === 'parallel') {
    const proofs = proofsOf(solution.model, { kind: 'claim', claims: [condition] });
    return proofs.map((proof) => ({ says, scene: withAxes(scene, proof) }));
  }
  const quantities = condition.kind === 'equal' ? condition.of.flatMap((side) => quantitiesIn(side, solution)) : [];
  // A stated length would only be read back.
  const [only] = quantities.filter(({ working }) => working.tool !== 'measure' || working.kind !== 'length');
  return only && quantities.length === 1 ? sceneOf(scene, only).map((opened) => ({ says, scene: opened })) : [];
}

/**
 * The solver writes no equation for what it seeks, so that is put back into the conditions that fix it. Any other value
 * without a working of its own leads to those of the quantities that it is reckoned from.
 */
export function leadsOf(scene: PartScene, question: Asked): Lead[] {
  if (question.kind !== 'value' && question.kind !== 'exists') return [];
  const { built, names } = scene;
  const { conditions } = built;
  const moving = movingPoints(conditions);
  const moves = (item: Condition | Term) => pointsIn(item).some((id) => moving.includes(id));
  const checks = (wanted: (condition: Condition) => boolean) =>
    conditions.filter(wanted).flatMap((condition) => checksOf(scene, condition));
  if (question.kind === 'exists') return checks(moves);

  const { term } = question;
  const placing = hasUnknown(term) || moves(term) ? checks(moves) : [];
  if (placing.length > 0 || workingScene(scene, question)) return placing;
  if (hasUnknown(term) || (typeof term === 'object' && term.kind === 'length'))
    return checks(({ kind }) => kind === 'equal');
  return quantitiesIn(term, solutionOf(built)).flatMap((worked) => {
    const says = phrase('paste.find', { quantity: termPhrase(worked.term, names, bodyOf(conditions)) });
    return sceneOf(scene, worked).map((opened) => ({ says, scene: opened }));
  });
}
