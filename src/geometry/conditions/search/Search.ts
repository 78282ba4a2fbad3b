import type { Budget } from '../algebra/descend';
import type { Sample, System, Values } from '../system/System';
import { readingCount, reread, resized, scattered, shaken, startFrom } from './starts';

/** Scattered starts for each reading: to find any figure, to find the others, and at least. */
export const ROUNDS = { first: 40, others: 14, fewest: 6 };
/** A plain figure can sit on a ridge between two solutions, and so much of a shake tips it off. */
const NUDGE = 0.15;
const MOST_READINGS = 64;

/** Looks for the figures that meet a system's conditions, the nearest to a start first. */
export class Search {
  private readonly found: Sample[] = [];
  private readonly readings: number;
  private round = 0;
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
    if (sample) this.found.push(sample);
    return sample;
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
    while (this.found.length === 0 && this.hasRoundsLeft(ROUNDS.first)) this.scatter(around);
    return this.found.length > 0;
  }

  /** The figure nearest to a start, unless that is odd and another is not. */
  first(start: Values): Sample | null {
    if (!this.any(start)) return null;
    return this.best()[0].oddities === 0 ? this.best()[0] : this.all()[0];
  }

  /** The least odd of all the figures that can be found. Many are the same. */
  all(): Sample[] {
    if (!this.isComplete) {
      this.isComplete = true;
      this.round = 0;
      this.isStiff =
        this.readings === 1 &&
        this.system.motionsAt(this.found[0].at).length <= Number(this.system.isScalable(this.found[0].at));
      while (this.hasRoundsLeft(ROUNDS.others)) this.scatter(this.best().at(-1)!.at);
    }
    return this.best();
  }

  private best(): Sample[] {
    const least = Math.min(...this.found.map(({ oddities }) => oddities));
    return this.found.filter(({ oddities }) => oddities === least);
  }

  private hasRoundsLeft(rounds: number): boolean {
    return this.budget.left > 0 && this.round < Math.max(ROUNDS.fewest, rounds / Math.sqrt(this.readings));
  }

  private scatter(around: Values): void {
    const start = scattered(this.system, around, this.round++);
    for (let reading = 0; reading < this.readings; reading++) this.settle(reread(this.system, start, reading));
  }

  private settle(start: Values): Sample | null {
    const { system, budget } = this;
    const at = budget.left > 0 ? system.solve(start, budget) : null;
    if (!at) return null;
    let sample = system.judge(at, budget);
    if (!this.isStiff && (!sample || sample.oddities > (this.best()[0]?.oddities ?? 0))) {
      const shaped = system.judge(system.shape(at, budget), budget);
      if (shaped && (!sample || shaped.oddities < sample.oddities)) sample = shaped;
    }
    if (sample) this.found.push(sample);
    return sample;
  }
}
