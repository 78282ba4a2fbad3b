import type { PointId } from '../../model/types';
import type { Budget } from '../algebra/descend';
import { pointsIn } from '../mentions';
import { isSolid } from '../solids';
import { System } from '../system/System';
import type { Condition, Seed } from '../types';
import { Search } from './Search';
import { startFrom } from './starts';

/** The work allowed for all the trials, and for one. */
const WORK = { all: 2_500_000, trial: 400_000 };
/** Building a node costs about as much as running so many. */
const BUILDING = 40;

/** Whether a short search finds any figure for these conditions, and what it cost. */
export function trial(
  conditions: readonly Condition[],
  ids: readonly PointId[],
  seed?: Seed,
): { isFound: boolean; work: number } {
  const system = new System(conditions, ids);
  const budget: Budget = { left: WORK.trial };
  const isFound = new Search(system, budget).any(startFrom(system, seed).at);
  return { isFound, work: WORK.trial - budget.left + BUILDING * system.sketch.space.ops.length };
}

/**
 * The indexes of conditions that no figure meets together, though one does without any one of them (QuickXplain).
 * The solid and its folds are taken as given. If the work runs out, the set is larger than it need be.
 */
export function clashIn(conditions: readonly Condition[], seed?: Seed): number[] {
  const body = conditions.findIndex(isSolid);
  const indexes = conditions.map((_, i) => i);
  const given = indexes.filter((i) => i === body || conditions[i].kind === 'fold');
  const ids = [...new Set(conditions.flatMap(pointsIn))];
  let left = WORK.all;

  function clashes(chosen: readonly number[]): boolean {
    if (left <= 0) return false;
    const { isFound, work } = trial(
      conditions.filter((_, i) => chosen.includes(i)),
      ids,
      seed,
    );
    left -= work;
    return !isFound;
  }

  function needed(kept: readonly number[], suspects: readonly number[], hasGrown: boolean): number[] {
    if (hasGrown && clashes(kept)) return [];
    if (suspects.length <= 1) return [...suspects];
    const [early, late] = [suspects.slice(0, suspects.length >> 1), suspects.slice(suspects.length >> 1)];
    const ofLate = needed([...kept, ...early], late, true);
    return [...needed([...kept, ...ofLate], early, ofLate.length > 0), ...ofLate];
  }

  const suspects = indexes.filter((i) => !given.includes(i));
  const found = needed(given, suspects, true);
  return found.length > 0 ? found : given;
}
