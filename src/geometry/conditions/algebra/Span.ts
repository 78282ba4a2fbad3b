import { zeros } from './Program';

export function dotOf(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let i = 0, count = a.length; i < count; i++) sum += a[i] * b[i];
  return sum;
}

/** The directions that some vectors reach, as an orthonormal basis that Gram–Schmidt extends. */
export class Span {
  readonly basis: number[][] = [];

  constructor(readonly dimension: number) {}

  get isFull(): boolean {
    return this.basis.length === this.dimension;
  }

  /** The unit vector in which this one leaves the span, or null if it leaves by less than `least`. */
  beyond(vector: readonly number[], least: number): number[] | null {
    if (this.isFull) return null;
    const rest = vector.slice();
    for (const unit of this.basis) {
      const share = dotOf(rest, unit);
      if (share !== 0) for (let i = 0, count = rest.length; i < count; i++) rest[i] -= share * unit[i];
    }
    const length = Math.sqrt(dotOf(rest, rest));
    return length > least ? rest.map((each) => each / length) : null;
  }

  /** Whether the vector widened the span. */
  add(vector: readonly number[], least: number): boolean {
    const unit = this.beyond(vector, least);
    if (unit) this.basis.push(unit);
    return unit !== null;
  }

  /** Widens the span by these axes, and returns the directions that it lacked. */
  complete(axes: readonly number[]): number[][] {
    const rank = this.basis.length;
    for (const index of axes) {
      const axis = zeros(this.dimension);
      axis[index] = 1;
      // A missing unit vector has at least 1/√n along some axis.
      this.add(axis, 0.5 / Math.sqrt(this.dimension));
    }
    return this.basis.slice(rank);
  }
}
