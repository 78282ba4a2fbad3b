import { abs, divides, gcd, type Integer, lcm, narrowed, quotient, times } from './integers';
import { addTerm, multiplyTerms, negateTerm, scaledSum, type Term, term, termToNumber } from './terms';

/** An exact value, or an integer standing for one. */
export type Operand = Exact | Integer;

/** Below this share of its terms' size, a sum has lost too many digits in doubles. */
const CANCELLATION = 1e-3;

/** Each conjugate can double a sum's length, so a longer sum than this is not inverted, and its root not denested. */
export const LONGEST_CONJUGATED = 8;

const canonical = (n: Integer): Integer => (typeof n === 'number' ? n : narrowed(n));

/**
 * An immutable sum of unlike terms q·√n·π^k, ordered by k and then by n. Sums and products stay exact. Quotients and
 * roots may not, so the app computes with `Real`, which carries on where these end.
 */
export class Exact {
  static readonly ZERO = new Exact([]);
  static readonly ONE = Exact.of(1);
  static readonly PI = Exact.piTo(1);

  readonly terms: readonly Term[];

  /** The terms must be unlike, and in order. */
  constructor(terms: readonly Term[]) {
    this.terms = terms;
  }

  static of(value: Operand): Exact {
    return typeof value === 'object' ? value : Exact.fraction(value, 1);
  }

  /** The denominator must not be zero. */
  static fraction(n: Integer, d: Integer): Exact {
    const top = canonical(n);
    return new Exact(top === 0 ? [] : [term(top, canonical(d), 1, 0)]);
  }

  static piTo(power: number): Exact {
    return new Exact([term(1, 1, 1, power)]);
  }

  add(other: Operand): Exact {
    const added = Exact.of(other).terms;
    if (added.length === 0) return this;
    const terms = this.terms.slice();
    for (let i = 0; i < added.length; i++) addTerm(terms, added[i]);
    return new Exact(terms);
  }

  sub(other: Operand): Exact {
    return this.add(Exact.of(other).neg());
  }

  neg(): Exact {
    return new Exact(this.terms.map(negateTerm));
  }

  mul(other: Operand): Exact {
    const own = this.terms;
    const factors = Exact.of(other).terms;
    if (own.length === 1 && factors.length === 1) return new Exact([multiplyTerms(own[0], factors[0])]);
    const terms: Term[] = [];
    for (let i = 0; i < own.length; i++) {
      for (let k = 0; k < factors.length; k++) addTerm(terms, multiplyTerms(own[i], factors[k]));
    }
    return new Exact(terms);
  }

  square(): Exact {
    return this.mul(this);
  }

  /** The quotient, with roots cleared from below the bar. Null for zero, and where a sum such as 1+π must stay there. */
  tryDiv(divisor: Exact): Exact | null {
    if (divisor.isZero()) return null;
    const leading = divisor.leadingPart();
    const inverse = leading.inverse();
    if (!inverse) return null;
    if (leading.terms.length === divisor.terms.length) return this.mul(inverse);
    // Long division of polynomials in π.
    const lowest = this.isZero() ? 0 : this.terms[0].pi - divisor.terms[0].pi;
    let result = Exact.ZERO;
    for (let rest: Exact = this; !rest.isZero();) {
      const step = rest.leadingPart().mul(inverse);
      if (step.terms[0].pi < lowest) return null;
      result = result.add(step);
      rest = rest.sub(step.mul(divisor));
    }
    return result;
  }

  /** The terms that have the highest power of π. */
  leadingPart(): Exact {
    const { terms } = this;
    const highest = terms[terms.length - 1].pi;
    return terms[0].pi === highest ? this : new Exact(terms.filter(({ pi }) => pi === highest));
  }

  /** The positive rational that, taken out, leaves whole coefficients with no common factor. Not for zero. */
  content(): Exact {
    const top = this.terms.reduce((common: Integer, { n }) => gcd(common, n), 0);
    const bottom = this.terms.reduce((common: Integer, { d }) => lcm(common, d), 1);
    return Exact.fraction(top, bottom);
  }

  isZero(): boolean {
    return this.terms.length === 0;
  }

  isRational(): boolean {
    const { terms } = this;
    return terms.length === 0 || (terms.length === 1 && terms[0].root === 1 && terms[0].pi === 0);
  }

  isInteger(): boolean {
    return this.isRational() && (this.isZero() || this.terms[0].d === 1);
  }

  sign(): number {
    if (this.terms.length === 1) return this.terms[0].n < 0 ? -1 : 1;
    return Math.sign(this.toNumber());
  }

  equals(other: Operand): boolean {
    const { terms } = Exact.of(other);
    if (terms.length !== this.terms.length) return false;
    for (let i = 0; i < terms.length; i++) {
      const a = terms[i];
      const b = this.terms[i];
      // Radicands too large to factor may differ, and still be alike.
      if (typeof a.root === 'bigint' || typeof b.root === 'bigint') return this.sub(other).isZero();
      if (a.root !== b.root || a.pi !== b.pi || a.n !== b.n || a.d !== b.d) return false;
    }
    return true;
  }

  /** The value as a double, to twelve digits or more even where the terms nearly cancel. */
  toNumber(): number {
    let sum = 0;
    let size = 0;
    for (let i = 0; i < this.terms.length; i++) {
      const value = termToNumber(this.terms[i]);
      sum += value;
      size += Math.abs(value);
    }
    if (Math.abs(sum) >= size * CANCELLATION || !Number.isFinite(size)) return sum;
    // The precision doubles until the sum stands 80 bits clear of its own rounding error.
    const margin = BigInt(Math.ceil(size)) << 80n;
    for (let bits = 192n; ; bits *= 2n) {
      const scaled = scaledSum(this.terms, 1n << bits);
      if (abs(scaled) > margin) return quotient(scaled, 1n << bits);
    }
  }

  /** Parts a sum of unlike roots by a factor that each radicand either holds whole or shares nothing with. */
  splitAtRadical(): { radical: Integer; without: Exact; within: Exact } {
    let radical = this.terms[this.terms.length - 1].root;
    for (const { root } of this.terms) {
      const shared = gcd(radical, root);
      if (shared !== 1) radical = shared;
    }
    return {
      radical,
      without: new Exact(this.terms.filter(({ root }) => !divides(radical, root))),
      within: new Exact(this.terms.filter(({ root }) => divides(radical, root))),
    };
  }

  /** The reciprocal of a nonzero sum whose terms have one power of π, through its conjugates. */
  private inverse(): Exact | null {
    const { n, d, root, pi } = this.terms[0];
    if (this.terms.length === 1) return new Exact([term(d, times(n, root), root, 0 - pi)]);
    if (this.terms.length > LONGEST_CONJUGATED) return null;
    const { without, within } = this.splitAtRadical();
    const conjugate = without.sub(within);
    return this.mul(conjugate).inverse()?.mul(conjugate) ?? null;
  }
}
