import { Span } from '../algebra/Span';
import { chance, type Sample, SMALL_JOB, type System, type Values } from '../system/System';

/** How far to step, in reaches. The shorter steps are for a figure near the edge of what its conditions allow. */
const STEPS = [0.15, -0.15, 0.03, -0.03, 0.005, -0.005];
/** A figure that comes back to within this share of the step has not moved: it sits on a double root. */
const RETURNED = 1e-3;
const KEYS = [1, 2];

/**
 * Figures near one that meet the same conditions, with every free part moved by an amount that has nothing special about
 * it. What has one value in all of them is fixed. There are none if the figure is rigid.
 */
export function neighboursOf(system: System, { at }: Sample): Values[] {
  const motions = system.motionsAt(at);
  if (motions.length === 0) return [];
  const reaches = system.reachesAt(at);
  return KEYS.flatMap((key) => {
    const budget = { left: SMALL_JOB };
    const weights = motions.map((_, i) => (chance(i, key) < 0.5 ? -1 : 1) * (0.4 + 0.6 * chance(key, i + 1)));
    const way = at.map((_, i) => reaches[i] * motions.reduce((sum, motion, j) => sum + weights[j] * motion[i], 0));
    const stepped = (step: number) => at.map((value, i) => value + step * way[i]);
    for (const step of STEPS) {
      const other = system.judge(system.solve(stepped(step), budget), budget)?.at;
      if (!other) continue;
      const hasMoved = reaches.some((reach, i) => reach && Math.abs((other[i] - at[i]) / step) > RETURNED * reach);
      return hasMoved ? [other] : [];
    }
    // Nothing shows that the figure is rigid, so whatever this step changes must not pass for fixed.
    return [stepped(STEPS[0])];
  });
}

/** Motions are tried out one by one only if there are no more than these. */
const MOST_TRIED = 6;
const TRIAL = { step: 1e-3, followed: 0.1 };

/** The motions that the figure can go on with. At a double root the Jacobian shows one more, which leads nowhere. */
export function trueMotions(system: System, at: Values): number[][] {
  const motions = system.motionsAt(at);
  if (motions.length > MOST_TRIED) return motions;
  const reaches = system.reachesAt(at);
  const followed = new Span(at.length);
  const budget = { left: SMALL_JOB };
  for (const motion of motions) {
    const start = at.map((value, i) => value + TRIAL.step * reaches[i] * motion[i]);
    const end = system.solve(start, budget) ?? start;
    followed.add(
      reaches.map((reach, i) => reach && (end[i] - at[i]) / (reach * TRIAL.step)),
      TRIAL.followed,
    );
  }
  return followed.basis.length < motions.length ? followed.basis : motions;
}
