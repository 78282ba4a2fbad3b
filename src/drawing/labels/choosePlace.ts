import type { ScreenPoint } from '../View';
import { ALONG_LINE, AROUND_POINT, GAP } from './candidates';
import { Faults, type Subject, type Surroundings } from './Faults';
import { inView } from './inView';
import { freeDirection } from './obstacles';

/** Between a label and any line or other label, in points. */
const CLEARANCE = 2;
/** So that it does not dither, a moving label returns to a better place only once that is clearer by this many points… */
const SPARE = 2;
/** …and leaves its own only to save this much of the cost. */
const LEAST_GAIN = 3;

const AT_ANCHOR = { x: 0, y: 0 };

/** Where a label's centre goes, measured from its anchor. */
export interface Place extends ScreenPoint {
  /** Where its leader ends, measured alike, if it needs one. */
  leaderTo: ScreenPoint | null;
  /** The direction that it would take if nothing were in the way, and the index of the candidate that it took. */
  ideal: number;
  candidate: number;
}

/**
 * The best place for a label: nearer to its own point or line than to any other, or else with a leader.
 * `before` is its place in the last frame of a motion.
 */
export function choosePlace(label: Subject, around: Surroundings, before?: Place): Place {
  const { halfWidth, halfHeight, outward, line } = label;
  const { canvas, emphasis } = around;
  const faults = new Faults(label, around);
  const candidates = line ? ALONG_LINE : AROUND_POINT;

  let ideal: number;
  let side = 1;
  if (line) {
    const { normalX, normalY } = line.foot(0);
    const wanted = before?.ideal ?? outward;
    if (normalX * Math.cos(wanted) + normalY * Math.sin(wanted) < 0) side = -1;
    ideal = Math.atan2(side * normalY, side * normalX);
  } else ideal = freeDirection(faults.close, outward, before?.ideal);
  const idealX = Math.cos(ideal);
  const idealY = Math.sin(ideal);

  let best!: Place;
  let bestCost = Infinity;
  function consider(candidate: number, room: number): void {
    const { shift, cos, sin, extra, leader, cost } = candidates[candidate];
    const foot = line?.foot(shift);
    const baseX = foot ? side * foot.normalX : idealX;
    const baseY = foot ? side * foot.normalY : idealY;
    const towardX = baseX * cos - baseY * sin;
    const towardY = baseX * sin + baseY * cos;
    const distance = halfWidth * Math.abs(towardX) + halfHeight * Math.abs(towardY) + (GAP + extra) * emphasis;
    const from = foot ?? AT_ANCHOR;
    const box = inView(label, from.x + distance * towardX, from.y + distance * towardY, canvas, emphasis);
    const leaderTo = leader ? from : null;
    const total = cost + faults.of(box, leaderTo, room * emphasis, bestCost - cost);
    if (total >= bestCost) return;
    best = { x: box.x, y: box.y, leaderTo, ideal, candidate };
    bestCost = total;
  }

  // A label may change from a point's to a line's under one id, and its candidate then means nothing.
  const held = before && before.candidate < candidates.length ? before.candidate : -1;
  if (held >= 0) {
    consider(held, CLEARANCE);
    bestCost -= LEAST_GAIN;
  }
  for (let i = 0; i < candidates.length && candidates[i].cost < bestCost; i++) {
    if (i !== held) consider(i, i < held ? CLEARANCE + SPARE : CLEARANCE);
  }
  return best;
}
