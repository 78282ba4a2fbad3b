import { abs, gcd, quotient, splitSquare } from './integers';
import { addTerm, multiplyTerms, negateTerm, scaledSum, term, termToNumber, type Term } from './terms';

/** An exact value, or an integer standing for one. */
export type Operand = Exact | number | bigint;

/** Below this share of its terms' size, a sum has lost too many digits in doubles. */
const CANCELLATION = 1e-3;

/** An immutable sum of unlike terms q·√n·π^k. */
export class Exact {
  static readonly ZERO = new Exact([]);
  static readonly ONE = Exact.of(1);
  static readonly PI = new Exact([term(1n, 1n, 1n, 1)]);

  readonly terms: readonly Term[];

  private constructor(terms: readonly Term[]) {
    this.terms = terms;
  }

  static of(value: Operand): Exact {
    if (value instanceof Exact) return value;
    const n = BigInt(value);
    return new Exact(n === 0n ? [] : [term(n, 1n, 1n, 0)]);
  }

  static ratio(top: Operand, bottom: Operand): Exact {
    return Exact.of(top).div(bottom);
  }

  static sum(values: readonly Exact[]): Exact {
    return values.reduce((total, value) => total.add(value), Exact.ZERO);
  }

  add(other: Operand): Exact {
    const terms = this.terms.slice();
    for (const each of Exact.of(other).terms) addTerm(terms, each);
    return new Exact(terms);
  }

  sub(other: Operand): Exact {
    return this.add(Exact.of(other).neg());
  }

  neg(): Exact {
    return new Exact(this.terms.map(negateTerm));
  }

  abs(): Exact {
    return this.sign() < 0 ? this.neg() : this;
  }

  mul(other: Operand): Exact {
    const factors = Exact.of(other).terms;
    if (this.terms.length === 1 && factors.length === 1) return new Exact([multiplyTerms(this.terms[0], factors[0])]);
    const terms: Term[] = [];
    for (const a of this.terms) for (const b of factors) addTerm(terms, multiplyTerms(a, b));
    return new Exact(terms);
  }

  square(): Exact {
    return this.mul(this);
  }

  /** Divides, clearing roots from the denominator through conjugates. Throws on zero, or on π left below the bar. */
  div(other: Operand): Exact {
    const divisor = Exact.of(other);
    if (divisor.isZero()) throw new RangeError('Division by zero');
    const { n, d, root, pi } = divisor.terms[0];
    if (divisor.terms.some((each) => each.pi !== pi) || this.terms.some((each) => each.pi < pi)) {
      throw new RangeError('The quotient is no sum of powers of π');
    }
    if (divisor.terms.length === 1) return this.mul(new Exact([term(d, n * root, root, -pi)]));
    const { without, within } = divisor.splitAtRadical();
    const conjugate = without.sub(within);
    return this.mul(conjugate).div(divisor.mul(conjugate));
  }

  /** The square root of a rational, or of any value whose root is known to be exact. Throws otherwise. */
  sqrt(): Exact {
    const root = this.trySqrt();
    if (root === null) throw new RangeError('The square root is no sum of simple radicals');
    return root;
  }

  /** The square root, denested (√(3+2√2) is 1+√2), or null where it is no sum of terms q·√n·π^k. */
  trySqrt(): Exact | null {
    if (this.isZero()) return this;
    const { n, d, root, pi } = this.terms[0];
    if (pi % 2 !== 0 || this.terms.some((each) => each.pi !== pi) || this.sign() < 0) return null;
    if (this.terms.length > 1) return this.denest();
    if (root !== 1n) return null;
    const [topOutside, topInside] = splitSquare(n);
    const [bottomOutside, bottomInside] = splitSquare(d);
    return new Exact([term(topOutside, bottomOutside * bottomInside, topInside * bottomInside, pi / 2)]);
  }

  isZero(): boolean {
    return this.terms.length === 0;
  }

  isRational(): boolean {
    return this.terms.every((each) => each.root === 1n && each.pi === 0);
  }

  isInteger(): boolean {
    return this.isRational() && this.terms.every((each) => each.d === 1n);
  }

  sign(): number {
    if (this.terms.length === 1) return this.terms[0].n < 0n ? -1 : 1;
    return Math.sign(this.toNumber());
  }

  /** Negative, zero or positive as this value is below, at or above the other. */
  compare(other: Operand): number {
    return this.sub(other).sign();
  }

  equals(other: Operand): boolean {
    const { terms } = Exact.of(other);
    if (terms.length !== this.terms.length) return false;
    // Over the same radicands, lowest terms can be compared as they stand.
    const alike = terms.every(({ root, pi }, i) => root === this.terms[i].root && pi === this.terms[i].pi);
    if (!alike) return this.sub(other).isZero();
    return terms.every(({ n, d }, i) => n === this.terms[i].n && d === this.terms[i].d);
  }

  /** The value as a double, to twelve digits or more even where the terms nearly cancel. */
  toNumber(): number {
    let sum = 0;
    let size = 0;
    for (const each of this.terms) {
      const value = termToNumber(each);
      sum += value;
      size += Math.abs(value);
    }
    if (Math.abs(sum) >= size * CANCELLATION) return sum;
    const margin = BigInt(Math.ceil(size)) << 80n;
    for (let bits = 192n; ; bits *= 2n) {
      const scaled = scaledSum(this.terms, 1n << bits);
      if (abs(scaled) > margin) return quotient(scaled, 1n << bits);
    }
  }

  /** Parts a sum of unlike roots by a factor that each radicand either holds whole or shares nothing with. */
  private splitAtRadical(): { radical: bigint; without: Exact; within: Exact } {
    let radical = this.terms[this.terms.length - 1].root;
    for (const { root } of this.terms) {
      const shared = gcd(radical, root);
      if (shared !== 1n) radical = shared;
    }
    return {
      radical,
      without: new Exact(this.terms.filter(({ root }) => root % radical !== 0n)),
      within: new Exact(this.terms.filter(({ root }) => root % radical === 0n)),
    };
  }

  /** √(A+B) = √((A+D)/2) ± √((A−D)/2) with D = √(A²−B²), which helps only if D brings in no new radical. */
  private denest(): Exact | null {
    const { radical, without, within } = this.splitAtRadical();
    const gap = without.square().sub(within.square()).trySqrt();
    const known = this.terms.reduce((product, { root }) => product * root, 1n);
    if (!gap || gap.terms.some(({ root }) => known % root !== 0n || gcd(root, radical) !== 1n)) return null;
    const larger = without.add(gap).div(2).trySqrt();
    const smaller = larger && without.sub(gap).div(2).trySqrt();
    return larger && smaller && larger.add(smaller.mul(within.sign()));
  }
}
