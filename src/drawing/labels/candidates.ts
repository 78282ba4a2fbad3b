import { toRadians } from '../../exact/angles';

/** A place that a label may take, relative to the point or line that it belongs to. */
export interface Candidate {
  /** How far along its line it moves from the anchor, as a share of the line. */
  shift: number;
  /** The cosine and sine of its angle from the ideal direction. */
  cos: number;
  sin: number;
  /** Its distance beyond the usual gap, in points. */
  extra: number;
  /** Whether a leader line joins it to its point or line. */
  leader: boolean;
  /** What it costs where nothing is in the way. A point of extra distance costs 1. */
  cost: number;
}

/** The usual distance from a label to its point or line, in points. */
export const GAP = 5;

const STEP_DEGREES = 15;
const COST = { eachStep: 2, wholeShift: 40, otherSide: 14, leader: 52 };

const CLOSE = [0, 4, 9, 15];
const WITH_LEADER = [12, 22, 34, 50, 70, 95];

export const FARTHEST = { close: Math.max(...CLOSE), withLeader: Math.max(...WITH_LEADER) };

const range = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, i) => from + i);

/** Every combination of the given shifts, steps from the ideal direction, and extra distances. */
function combine(shifts: number[], steps: number[], extras: number[], leader: boolean): Candidate[] {
  return extras.flatMap((extra) =>
    shifts.flatMap((shift) =>
      steps.map((step) => {
        const angle = toRadians(step * STEP_DEGREES);
        const cost = Math.abs(extra) + COST.eachStep * Math.abs(step) + COST.wholeShift * Math.abs(shift);
        return {
          shift,
          cos: Math.cos(angle),
          sin: Math.sin(angle),
          extra,
          leader,
          cost: cost + (leader ? COST.leader : 0),
        };
      }),
    ),
  );
}

const onBothSides = (candidates: Candidate[]): Candidate[] =>
  candidates.flatMap((each) => [each, { ...each, cos: -each.cos, sin: -each.sin, cost: each.cost + COST.otherSide }]);

const bestFirst = (candidates: Candidate[]) => candidates.sort((a, b) => a.cost - b.cost);

const ALL_ROUND = range(-11, 12);

export const AROUND_POINT = bestFirst([
  ...combine([0], ALL_ROUND, CLOSE, false),
  ...combine([0], ALL_ROUND, WITH_LEADER, true),
]);

const SHIFTS = range(-6, 6).map((step) => step * 0.06);
const LEADER_SHIFTS = [0, -0.2, 0.2];
/** A leader leaves its line at 30° or more, so that it is not taken for part of it. */
const LEADER_STEPS = [-4, -2, 0, 2, 4];
/** Where there is little room, a length stands closer to its line than a letter to its point. */
const BY_LINE = [0, -2];

export const ALONG_LINE = bestFirst(
  onBothSides([...combine(SHIFTS, [0], BY_LINE, false), ...combine(LEADER_SHIFTS, LEADER_STEPS, WITH_LEADER, true)]),
);
