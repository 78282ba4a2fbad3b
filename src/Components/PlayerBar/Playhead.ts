import type { FigureAnimation } from '../../figure/types';

type Course = Pick<NonNullable<FigureAnimation['motion']>, 'stops' | 'verbs'>;

/** The time t in 0..1 of a motion. It changes every frame, so it lives outside React and Redux. */
export class Playhead {
  private readonly listeners = new Set<(t: number) => void>();
  private t: number;
  /** Stops the playing and reports the time, as the pause button does. The player sets it while it runs. */
  pause: (() => void) | null = null;
  /** What the player needs to know of the motion. */
  course: Course = {};

  constructor(t = 0) {
    this.t = t;
  }

  get value(): number {
    return this.t;
  }

  set(t: number): void {
    const next = Math.min(1, Math.max(0, t));
    if (next === this.t) return;
    this.t = next;
    this.listeners.forEach((listener) => listener(next));
  }

  follow({ stops, verbs }: Course = {}): void {
    const isRenamed = verbs?.play !== this.course.verbs?.play;
    this.course = { stops, verbs };
    if (isRenamed) this.listeners.forEach((listener) => listener(this.t));
  }

  /** Returns the function that ends the subscription. */
  subscribe(listener: (t: number) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
