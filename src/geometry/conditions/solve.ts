import { type Failure, failure, ok, type Phrase, phrase } from '../../notation/phrase';
import { number } from '../../notation/expr';
import { flatsIn, isHelper } from './mentions';
import { clashIn } from './search/clash';
import { finished } from './search/finished';
import { plain, presentable } from './search/plain';
import { Search } from './search/Search';
import { startFrom } from './search/starts';
import { isRound, isSolid } from './solids';
import { Solution } from './Solution';
import { System } from './system/System';
import { type Condition, MOST_CONDITIONS, MOST_POINTS, type Seed } from './types';
import { isWellFormed } from './wellFormed';

export interface Unsolved extends Failure<'contradictory' | 'tooMany' | 'malformed'> {
  /** The indexes of the conditions at fault. For a contradiction this solves again several times. */
  clashing(): number[];
}

export type Solved = { ok: true; value: Solution } | Unsolved;

/** The work allowed for finding a figure and its alternatives. */
const WORK = 2_000_000;
/** Helpers, and the lines and planes in all the conditions together. No problem comes near either. */
const MOST = { helpers: 20, mentions: 1000 };

function unsolved(error: Unsolved['error'], reason: Phrase, find: () => number[] = () => []): Unsolved {
  let found: number[] | undefined;
  return { ...failure(error, reason), clashing: () => (found ??= find()) };
}

/** The figure that meets the conditions and is nearest to the seed's, or else to the textbook's. */
export function solveConditions(conditions: readonly Condition[], seed?: Seed): Solved {
  const tooMany = (what: 'Points' | 'Conditions', most: number) =>
    unsolved('tooMany', phrase(`conditions.tooMany${what}`, { most: number(most) }));
  if (conditions.length > MOST_CONDITIONS) return tooMany('Conditions', MOST_CONDITIONS);
  const body = conditions.find(isSolid);
  const isRoundBody = body !== undefined && isRound(body);
  const faulty = conditions.flatMap((each, i) =>
    isWellFormed(each) && !(isRoundBody && each.kind === 'fold' && body.kind !== 'sphere') ? [] : i,
  );
  if (faulty.length > 0) return unsolved('malformed', phrase('conditions.malformed'), () => faulty);
  const flats = conditions.flatMap(flatsIn);
  if (flats.length > MOST.mentions) return tooMany('Conditions', MOST_CONDITIONS);
  const ids = [...new Set(flats.flat())];
  const helpers = ids.filter(isHelper).length;
  if (ids.length - helpers > MOST_POINTS || helpers > MOST.helpers) return tooMany('Points', MOST_POINTS);
  if (!body && ids.length - helpers < 4) return unsolved('malformed', phrase('conditions.noSolid'));

  const system = new System(conditions, ids);
  const search = new Search(system, { left: WORK });
  const start = startFrom(system, seed);
  const kept = start.isWhole && search.keep(start.at);
  if (kept) {
    // A figure that already fits moves only if that makes it exact, as it can once a condition has been removed.
    const asItIs = finished(system, kept);
    const moved = asItIs.exact ? asItIs : plain(system, kept);
    return ok(new Solution(search, moved.exact ? moved : asItIs));
  }
  const found = seed ? search.nearest(start.at) : search.likeliest(start.at);
  if (found) return ok(new Solution(search, presentable(system, found)));
  if (!body && system.hasPlaneFigure) return unsolved('malformed', phrase('conditions.noSolid'));
  return unsolved('contradictory', phrase('conditions.contradictory'), () => clashIn(conditions, seed));
}
