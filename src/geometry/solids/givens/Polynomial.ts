import { Real } from '../../../exact/Real';

export interface Monomial {
  coefficient: Real;
  /** The power of each variable, by its index. */
  powers: readonly number[];
}

/** A polynomial in variables that stand for positive numbers, so that their powers may also be negative. */
export class Polynomial {
  readonly terms: readonly Monomial[];

  /** Like terms are merged. */
  constructor(terms: readonly Monomial[]) {
    const merged = new Map<string, Monomial>();
    for (const { coefficient, powers } of terms) {
      const key = powers.join();
      merged.set(key, { coefficient: merged.get(key)?.coefficient.add(coefficient) ?? coefficient, powers });
    }
    this.terms = [...merged.values()].filter(({ coefficient }) => !coefficient.isZero());
  }

  add(other: Polynomial): Polynomial {
    return new Polynomial([...this.terms, ...other.terms]);
  }

  sub(other: Polynomial): Polynomial {
    const negated = other.terms.map(({ coefficient, powers }) => ({ coefficient: coefficient.neg(), powers }));
    return new Polynomial([...this.terms, ...negated]);
  }

  mul(other: Polynomial): Polynomial {
    return new Polynomial(
      this.terms.flatMap((own) =>
        other.terms.map(({ coefficient, powers }) => ({
          coefficient: own.coefficient.mul(coefficient),
          powers: powers.map((power, i) => power + own.powers[i]),
        })),
      ),
    );
  }

  /** Only for a single term. */
  reciprocal(): Polynomial {
    const [{ coefficient, powers }] = this.terms;
    return new Polynomial([{ coefficient: Real.ONE.div(coefficient), powers: powers.map((power) => 0 - power) }]);
  }

  /** With values in place of the variables that have one. */
  at(values: readonly (Real | undefined)[]): Polynomial {
    return new Polynomial(
      this.terms.map(({ coefficient, powers }) => ({
        coefficient: powers.reduce(
          (product, power, i) => (power && values[i] ? product.mul(values[i].pow(power)) : product),
          coefficient,
        ),
        powers: powers.map((power, i) => (values[i] ? 0 : power)),
      })),
    );
  }

  /** Divided by what its terms' variables have in common. It has the same positive roots, and no negative power. */
  reduced(): Polynomial {
    const least = this.terms[0]?.powers.map((_, i) => Math.min(...this.terms.map(({ powers }) => powers[i])));
    if (!least?.some(Boolean)) return this;
    return new Polynomial(
      this.terms.map(({ coefficient, powers }) => ({
        coefficient,
        powers: powers.map((power, i) => power - least[i]),
      })),
    );
  }

  degreeIn(variable: number): number {
    return this.terms.reduce((most, { powers }) => Math.max(most, powers[variable]), 0);
  }

  variables(): number[] {
    return (this.terms[0]?.powers ?? []).flatMap((_, i) => (this.degreeIn(i) > 0 ? i : []));
  }

  /** A polynomial of lower degree in a variable, which is zero wherever this and a divisor of no higher degree are. */
  cancelLeading(divisor: Polynomial, variable: number): Polynomial {
    const drop = divisor.degreeIn(variable);
    return this.mul(divisor.leading(variable, drop))
      .sub(divisor.mul(this.leading(variable, drop)))
      .reduced();
  }

  /** The terms with the highest power of a variable, with that power lowered. */
  private leading(variable: number, drop: number): Polynomial {
    const degree = this.degreeIn(variable);
    return new Polynomial(
      this.terms
        .filter(({ powers }) => powers[variable] === degree)
        .map(({ coefficient, powers }) => ({
          coefficient,
          powers: powers.map((power, i) => (i === variable ? power - drop : power)),
        })),
    );
  }
}
