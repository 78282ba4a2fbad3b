import type { Claim, Condition, Flat, Term } from './types';

const has = (flat: Flat, part: Flat) => part.every((id) => flat.includes(id));

/** The two lines of a plane angle. */
function armsOf(term: Term): Flat[][] {
  if (typeof term === 'string' || term.kind !== 'angle') return [];
  return [[term.of.slice(0, 2), term.of.slice(1)]];
}

/** The pairs that a condition puts in a position. The first of each is a line, and a plane stands for any line in it. */
function pairsIn(condition: Condition, position: 'perpendicular' | 'parallel'): Flat[][] {
  if (condition.kind === 'equal' && position === 'perpendicular' && condition.of.includes('90')) {
    return condition.of.flatMap(armsOf);
  }
  if (condition.kind !== position) return [];
  const [line, other] = [...condition.of].sort((a, b) => a.length - b.length);
  return (position === 'parallel' ? other : line).length === 2 ? [[line, other]] : [];
}

/** Whether a condition shows by its letters that two lines are parallel or perpendicular, as PA ⊥ plane ABC does of PA and AB. */
export function implies(condition: Condition, claim: Claim): boolean {
  if (claim.kind !== 'perpendicular' && claim.kind !== 'parallel') return false;
  const [first, second] = claim.of;
  return pairsIn(condition, claim.kind).some(
    ([line, other]) => (has(line, first) && has(other, second)) || (has(line, second) && has(other, first)),
  );
}
