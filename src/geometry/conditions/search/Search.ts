import { minBy } from '../../../figure/minBy';
import type { Budget } from '../algebra/descend';
import { FIRST_LENGTH, isSame, type Sample, squaredGap, type System, type Values } from '../system/System';
import { differentFrom } from './alternatives';
import { readingCount, reread, resized, scattered, shaken, startFrom } from './starts';

/** A search has at least `fewest` scattered starts, shared among the readings, and more while they have taken little work. */
const ROUNDS = { fewest: 24, fewestEach: 6, most: 56, littleWork: 120_000 };
/** A plain figure can sit on a ridge between two solutions, and so much of a shake tips it off. */
const NUDGE = 0.15;
/** Enough for four right triangles, each with its right angle at any corner. */
const MOST_READINGS = 3 ** 4;

/** The sum of the squared distances between a figure's points, in first edges. */
function spreadOf({ at, places }: Sample): number {
  let sum = 0;
  for (let i = 1; 3 * i < places.length; i++) for (let j = 0; j < i; j++) sum += squaredGap(places, i, j);
  return sum / at[FIRST_LENGTH] ** 2;
}

/** Looks for the figures that meet a system's conditions, the nearest to a start first. */
export class Search {
  /** The least odd figures so far. */
  private found: Sample[] = [];
  private readonly readings: number;
  /** Whether the first figure had no freedom but its size. Others are then not worth shaping. */
  private isStiff = false;
  private isComplete = false;

  constructor(
    readonly system: System,
    private readonly budget: Budget,
  ) {
    this.readings = Math.min(readingCount(system), MOST_READINGS);
  }

  /** Whether the work ran out, so that there may be figures that were not looked for. */
  get wasCutShort(): boolean {
    return this.budget.left <= 0 || readingCount(this.system) > this.readings;
  }

  /** The figure at these very values, if they meet the conditions. */
  keep(at: Values): Sample | null {
    const sample = this.system.judge(this.system.solve(at, { left: 0 }), this.budget);
    return this.record(sample);
  }

  /** Whether there is a figure at all. */
  any(start: Values): boolean {
    const { system } = this;
    const near = resized(system, start, true);
    const textbook = () => resized(system, startFrom(system).at);
    const starts = [() => near, () => shaken(system, near, NUDGE, 0), textbook];
    for (const next of starts) {
      const from = next();
      for (let reading = 0; reading < this.readings; reading++) {
        if (this.settle(reread(system, from, reading))?.oddities === 0) return true;
      }
    }
    const around = textbook();
    this.scatter(() => (this.found.length === 0 ? around : null));
    return this.found.length > 0;
  }

  /** The figure nearest to a start, unless that is odd and another is not. */
  nearest(start: Values): Sample | null {
    if (!this.any(start)) return null;
    return this.found[0].oddities === 0 ? this.found[0] : this.all()[0];
  }

  /** The figure that a problem's picture most likely shows. Of polyhedra on the same points, that is the most compact. */
  likeliest(start: Values): Sample | null {
    const nearest = this.nearest(start);
    if (!nearest || !this.system.isHull) return nearest;
    return minBy([nearest, ...differentFrom(this.system, nearest, this.all())], spreadOf);
  }

  /** The least odd of all the figures that can be found. Many are the same. */
  all(): Sample[] {
    if (!this.isComplete) {
      this.isComplete = true;
      this.isStiff = this.readings === 1 && this.system.isStiff(this.found[0].at);
      const around = () => this.found.at(-1)!.at;
      this.scatter(around);
      // Conditions that allow two figures often allow a third, and that one may be hard to hit.
      const spread = spreadOf(this.found[0]);
      if (this.isStiff && this.found.some((other) => !isSame(spread, spreadOf(other))))
        this.scatter(around, ROUNDS.most);
    }
    return this.found;
  }

  private record(sample: Sample | null): Sample | null {
    const least = this.found[0]?.oddities ?? Infinity;
    if (sample && sample.oddities < least) this.found = [];
    if (sample && sample.oddities <= least) this.found.push(sample);
    return sample;
  }

  /** Tries starts all round the values that `around` gives, until it gives none or the rounds are over. */
  private scatter(around: () => Values | null, firstRound = 0): void {
    const { system, budget, readings } = this;
    const fewest = Math.max(ROUNDS.fewestEach, ROUNDS.fewest / readings);
    const enough = budget.left - ROUNDS.littleWork;
    for (let round = 0; round < ROUNDS.most && budget.left > Math.max(0, round < fewest ? 0 : enough); round++) {
      const centre = around();
      if (!centre) return;
      const start = scattered(system, centre, firstRound + round);
      for (let reading = 0; reading < readings; reading++) this.settle(reread(system, start, reading));
    }
  }

  private settle(start: Values): Sample | null {
    const { system, budget } = this;
    const at = budget.left > 0 ? system.solve(start, budget) : null;
    if (!at) return null;
    let sample = system.judge(at, budget);
    if (!this.isStiff && (!sample || sample.oddities > (this.found[0]?.oddities ?? 0))) {
      const shaped = system.judge(system.shape(at, budget), budget);
      if (shaped && (!sample || shaped.oddities < sample.oddities)) sample = shaped;
    }
    return this.record(sample);
  }
}
