import { type Factor, formOf, formValue, multiplyForms, type Part, reciprocalOfForm, sumOfForms } from './closedForm';
import { Exact } from './Exact';
import { type Integer } from './integers';
import { simplifiedCbrt, type SimplifiedRoot, simplifiedSqrt } from './roots';

/** A real number, or an integer standing for one. */
export type Operand = Real | Integer;

/** What one operation on doubles, or the conversion of an exact value, may lose of its result. */
const ROUNDING = 1e-13;
/** A product of more pairs of terms than this is carried on as a decimal, so that no input stalls the app. */
const LARGEST_PRODUCT = 100;

/**
 * The number that the app computes with. It is exact while it is a sum of terms q·√n·π^k. Beyond that it is a decimal,
 * with a closed form such as √(2+√2) where that stays short, and it is exact again if the form simplifies.
 * No operation throws: a quotient by zero, or the root of a negative number, is not `isDefined`.
 */
export class Real {
  static readonly ZERO = new Real(Exact.ZERO, null);
  static readonly ONE = new Real(Exact.ONE, null);
  static readonly PI = new Real(Exact.PI, null);

  /** Null where the value is only approximate. */
  readonly exact: Exact | null;
  /** The closed form of a value that is not exact, where one is known. */
  readonly form: readonly Part[] | null;
  /** True if it stems from a number that was typed as a decimal, so that 2.4 is not written back as 12/5. */
  readonly fromDecimal: boolean;
  /** For an exact value, null until it is asked for. */
  private double: number | null;
  /** A bound on the double's error. A value within it of zero counts as zero. */
  private readonly error: number;

  private constructor(
    exact: Exact | null,
    form: readonly Part[] | null,
    fromDecimal = false,
    double: number | null = null,
    error = 0,
  ) {
    this.exact = exact;
    this.form = form;
    this.fromDecimal = fromDecimal;
    this.double = double !== null && Math.abs(double) <= error && Number.isFinite(double) ? 0 : double;
    this.error = error;
  }

  static of(value: Operand | Exact): Real {
    if (value instanceof Real) return value;
    const isFraction = typeof value === 'number' && !Number.isSafeInteger(value);
    return isFraction ? Real.approximate(value) : new Real(Exact.of(value), null);
  }

  static ratio(top: Operand, bottom: Operand): Real {
    return Real.of(top).div(bottom);
  }

  /** The exact value of digits with or without a decimal point. */
  static ofDigits(digits: string): Real {
    const [whole, places = ''] = digits.split('.');
    const integer = (text: string) => (text.length < 16 ? Number(text) : BigInt(text));
    const value = Exact.fraction(integer(whole + places), integer('1'.padEnd(places.length + 1, '0')));
    return new Real(value, null, !value.isInteger());
  }

  /** A value that is known only as a double, to within an absolute error. */
  static approximate(value: number, error = Math.abs(value) * ROUNDING): Real {
    return new Real(null, null, false, value, error);
  }

  /** The value of a factor that does not simplify, such as cos 20°. */
  static ofFactor(factor: Factor): Real {
    return Real.ofForm([{ coefficient: Exact.ONE, factors: [factor] }], false);
  }

  static sum(values: readonly Real[]): Real {
    return values.reduce((total, value) => total.add(value), Real.ZERO);
  }

  /** `decimal` is the same value from the operands' doubles, which is the more precise where the form's terms cancel. */
  private static ofForm(form: readonly Part[], fromDecimal: boolean, decimal?: Real): Real {
    if (form.every(({ factors }) => factors.length === 0)) {
      return new Real(form[0]?.coefficient ?? Exact.ZERO, null, fromDecimal);
    }
    const { value, size, brief } = formValue(form);
    const { double, error } =
      !decimal || size * ROUNDING <= decimal.error ? Real.approximate(value, size * ROUNDING) : decimal;
    return new Real(null, brief ? form : null, fromDecimal, double, error);
  }

  add(operand: Operand): Real {
    const other = Real.of(operand);
    const fromDecimal = this.fromDecimal || other.fromDecimal;
    if (this.exact && other.exact) return new Real(this.exact.add(other.exact), null, fromDecimal);
    const [a, b] = [formOf(this), formOf(other)];
    const decimal = Real.approximate(this.toNumber() + other.toNumber(), this.errorBound() + other.errorBound());
    return a && b ? Real.ofForm(sumOfForms(a, b), fromDecimal, decimal) : decimal;
  }

  sub(other: Operand): Real {
    return this.add(Real.of(other).neg());
  }

  neg(): Real {
    return this.exact ? new Real(this.exact.neg(), null, this.fromDecimal) : this.mul(-1);
  }

  abs(): Real {
    return this.sign() < 0 ? this.neg() : this;
  }

  mul(operand: Operand): Real {
    const other = Real.of(operand);
    const fromDecimal = this.fromDecimal || other.fromDecimal;
    const areExact = this.exact && other.exact;
    if (this.exact && other.exact && this.exact.terms.length * other.exact.terms.length <= LARGEST_PRODUCT) {
      return new Real(this.exact.mul(other.exact), null, fromDecimal);
    }
    const [x, y] = [this.toNumber(), other.toNumber()];
    if (x * y === 0 && (this.exact?.isZero() || other.exact?.isZero())) return Real.ZERO;
    const [dx, dy] = [this.errorBound(), other.errorBound()];
    const decimal = Real.approximate(x * y, Math.abs(x) * dy + Math.abs(y) * dx + dx * dy);
    const [a, b] = [formOf(this), formOf(other)];
    const form = !areExact && a && b && multiplyForms(a, b);
    return form ? Real.ofForm(form, fromDecimal, decimal) : decimal;
  }

  square(): Real {
    return this.mul(this);
  }

  /** To a whole power, which may be negative. */
  pow(exponent: number): Real {
    if (exponent < 0) return Real.ONE.div(this.pow(-exponent));
    return exponent === 0 ? Real.ONE : exponent === 1 ? this : this.mul(this.pow(exponent - 1));
  }

  div(operand: Operand): Real {
    const other = Real.of(operand);
    const exact = this.exact && other.exact && this.exact.tryDiv(other.exact);
    if (exact) return new Real(exact, null, this.fromDecimal || other.fromDecimal);
    if (other.isZero()) return Real.approximate(NaN);
    const form = reciprocalOfForm(other);
    const value = 1 / other.toNumber();
    const decimal = Real.approximate(value, other.errorBound() * value * value);
    return this.mul(form ? Real.ofForm(form, other.fromDecimal, decimal) : decimal);
  }

  sqrt(): Real {
    if (this.sign() < 0) return Real.approximate(NaN);
    return this.root(2, simplifiedSqrt, Math.sqrt);
  }

  cbrt(): Real {
    return this.root(3, simplifiedCbrt, Math.cbrt);
  }

  isDefined(): boolean {
    return this.exact !== null || Number.isFinite(this.double);
  }

  isZero(): boolean {
    return this.exact ? this.exact.isZero() : this.double === 0;
  }

  isRational(): boolean {
    return this.exact?.isRational() ?? false;
  }

  isInteger(): boolean {
    return this.exact?.isInteger() ?? false;
  }

  /** −1, 0 or 1. NaN where the value is not defined, so that every comparison with it is false. */
  sign(): number {
    return this.exact ? this.exact.sign() : Math.sign(this.toNumber());
  }

  /** Negative, zero or positive as this value is below, at or above the other. */
  compare(operand: Operand): number {
    const other = Real.of(operand);
    const gap = this.toNumber() - other.toNumber();
    const isClear = Math.abs(gap) > 1000 * (this.errorBound() + other.errorBound());
    return isClear ? Math.sign(gap) : this.sub(other).sign();
  }

  equals(operand: Operand): boolean {
    const other = Real.of(operand);
    return this.exact && other.exact ? this.exact.equals(other.exact) : this.compare(other) === 0;
  }

  toNumber(): number {
    return (this.double ??= this.exact!.toNumber());
  }

  /** Another value, written as this one is. It lets the algebra of closed forms make numbers without importing them. */
  withForm(form: readonly Part[]): Real {
    return Real.ofForm(form, this.fromDecimal);
  }

  private errorBound(): number {
    return this.error + Math.abs(this.toNumber()) * ROUNDING;
  }

  private root(index: 2 | 3, simplify: (radicand: Exact) => SimplifiedRoot, take: (x: number) => number): Real {
    const { outside, inside } = this.exact ? simplify(this.exact) : { outside: Exact.ONE, inside: this };
    if (!inside) return new Real(outside, null, this.fromDecimal);
    const of = Real.of(inside);
    const value = take(of.toNumber());
    if (!of.exact && !of.form) {
      return Real.approximate(
        value,
        value === 0 ? take(this.error) : Math.abs((value * this.errorBound()) / value ** index),
      );
    }
    const kind = index === 2 ? 'sqrt' : 'cbrt';
    return Real.ofForm([{ coefficient: outside, factors: [{ kind, of, value }] }], this.fromDecimal);
  }
}
