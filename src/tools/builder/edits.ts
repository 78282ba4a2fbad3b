/** Changing the conditions of a scene. */
import { pointsIn } from '../../geometry/conditions/mentions';
import { isRound } from '../../geometry/conditions/solids';
import { conditionOf } from '../../geometry/conditions/terms';
import { type Condition, MOST_POINTS } from '../../geometry/conditions/types';
import { withoutMark } from '../../geometry/model/constructing';
import type { Marking } from '../../geometry/model/marking';
import { freeLetters, isJoin } from '../../geometry/model/points';
import type { PointId, PointMark } from '../../geometry/model/types';
import { number } from '../../notation/expr';
import { type Phrase, phrase } from '../../notation/phrase';
import { build, type BuiltSolid } from '../../state/built';
import { bodyOf } from '../../state/figureName';
import type { Built } from '../../state/scene';

export type BuiltSubject = Marking & { built: Built };

export interface Refusal {
  ok: false;
  reason: Phrase;
  /** The conditions that cannot all hold. Finding them takes several more solves. */
  clashing(): Condition[];
}

/** The id of a new point, which is also its letter. */
export function freshPoint(solid: BuiltSolid): PointId {
  return freeLetters(solid, [...solid.points.keys(), ...Object.values(solid.names)])[0];
}

/** A point of the user's own as a condition. One that could be dragged is left free on its segment or rim. */
function asCondition(mark: PointMark, conditions: Condition[]): Condition {
  const point = mark.id;
  if (mark.kind === 'division' && mark.free) return { kind: 'on', point, place: 'segment', of: [mark.from, mark.to] };
  if (mark.kind !== 'side') return conditionOf(point, mark)!;
  const body = conditions.find(isRound)!;
  const centre = mark.share === '1' && 'top' in body ? body.top : body.centre;
  return { kind: body.kind === 'sphere' ? 'onSphere' : 'onRim', point, centre };
}

/** The points that a list brings into being, as against only speaking of them. */
const placedBy = (conditions: Condition[]): PointId[] =>
  conditions.flatMap((each) => ('point' in each ? [each.point] : bodyOf([each]) ? pointsIn(each) : []));

/** `after` without the conditions on points that went with those of `before`. */
function withoutOrphans(before: Condition[], after: Condition[]): Condition[] {
  const placed = placedBy(after);
  const lost = placedBy(before).filter((id) => !placed.includes(id));
  const kept = after.filter((each) => !before.includes(each) || !pointsIn(each).some((id) => lost.includes(id)));
  return kept.length === after.length ? after : withoutOrphans(before, kept);
}

/**
 * The subject with another list of conditions, in the figure nearest to its present one. A mark that a condition speaks of
 * becomes a condition itself, and whatever was made from a point that is gone goes too.
 */
export function withConditions(
  { built, marks, names }: BuiltSubject,
  wanted: Condition[],
): { ok: true; value: BuiltSubject } | Refusal {
  const conditions: Condition[] = [];
  const own = new Map(marks.map((mark) => [mark.id, mark]));
  function state(condition: Condition) {
    for (const id of pointsIn(condition)) {
      const mark = own.get(id);
      if (mark && !isJoin(mark) && own.delete(id)) state(asCondition(mark, wanted));
    }
    conditions.push(condition);
  }
  withoutOrphans(built.conditions, wanted).forEach(state);

  const made = build(conditions, built);
  if (!made.ok) return { ok: false, reason: made.reason, clashing: () => made.clashing().map((i) => conditions[i]) };
  const left = new Set(conditions.flatMap(pointsIn));
  // The solver counts only the points of the conditions.
  if (
    left.size + [...own.values()].filter((mark) => !isJoin(mark)).length > MOST_POINTS &&
    wanted.length > built.conditions.length
  )
    return { ok: false, reason: phrase('conditions.tooManyPoints', { most: number(MOST_POINTS) }), clashing: () => [] };
  const gone = built.conditions.flatMap(pointsIn).filter((id) => !left.has(id));
  const marking = gone.reduce(withoutMark, { marks: own.size < marks.length ? [...own.values()] : marks, names });
  return { ok: true, value: { ...marking, built: made.value } };
}

/** Where a condition goes: at the end, unless it says just where on its segment a point is that was only said to be on it. */
function placeFor(conditions: Condition[], condition: Condition): number {
  const keyOf = (each: Condition) => ('point' in each ? [each.point, ...pointsIn(each).sort()].join() : '');
  const vaguer = conditions.findIndex(
    (each) => each.kind === 'on' && each.place === 'segment' && keyOf(each) === keyOf(condition),
  );
  return condition.kind === 'division' && vaguer >= 0 ? vaguer : conditions.length;
}

/** The list with a condition added, or put in another's place. What it already says is not said twice. */
export function stated(
  conditions: Condition[],
  condition: Condition,
  at = placeFor(conditions, condition),
): Condition[] {
  const said = JSON.stringify(condition);
  const isNew = conditions.every((each, i) => i === at || JSON.stringify(each) !== said);
  return [...conditions.slice(0, at), ...(isNew ? [condition] : []), ...conditions.slice(at + 1)];
}

/** The list without one condition. The solid itself stays and only stops being right or regular, so null if it is neither. */
export function removed(conditions: Condition[], at: number): Condition[] | null {
  const condition = conditions[at];
  if (condition !== bodyOf(conditions)) return conditions.filter((_, i) => i !== at);
  return 'form' in condition && condition.form ? stated(conditions, { ...condition, form: undefined }, at) : null;
}

/** The list with another solid or fold at its head. */
export const restarted = (conditions: Condition[], start: Condition[]): Condition[] => {
  const [body, placed] = [bodyOf(conditions), placedBy(start)];
  return [...start, ...conditions.filter((each) => each !== body && !('point' in each && placed.includes(each.point)))];
};
