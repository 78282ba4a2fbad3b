import fc from 'fast-check';

import { decimalOf } from '../../../src/exact/decimal';
import { splitSquare } from '../../../src/exact/factoring';
import { floorSqrt, gcd, narrowed, plus, times } from '../../../src/exact/integers';
import { Real } from '../../../src/exact/Real';
import { plainText } from '../../../src/notation/plainText';
import { inDegrees, resultOf } from '../../../src/notation/quantity';
import { realExpr } from '../../../src/notation/realExpr';

const RUNS = { seed: 7, numRuns: 200 };
const root = (n) => Real.of(n).sqrt();
const text = (value) => plainText(realExpr(value));

/** A sum of radicals, with its value in doubles worked out beside it. */
const sums = fc
  .array(
    fc.tuple(fc.integer({ min: -30, max: 30 }), fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 60 })),
    {
      minLength: 1,
      maxLength: 3,
    },
  )
  .map((terms) => ({
    exact: Real.sum(terms.map(([n, d, radicand]) => root(radicand).mul(n).div(d))),
    value: terms.reduce((sum, [n, d, radicand]) => sum + (n / d) * Math.sqrt(radicand), 0),
  }));

describe('arithmetic', () => {
  test('agrees with doubles', () => {
    fc.assert(
      fc.property(sums, sums, (a, b) => {
        expect(a.exact.add(b.exact).toNumber()).toBeCloseTo(a.value + b.value, 9);
        expect(a.exact.mul(b.exact).toNumber()).toBeCloseTo(a.value * b.value, 7);
        if (Math.abs(a.value - b.value) > 1e-9) expect(a.exact.compare(b.exact)).toBe(Math.sign(a.value - b.value));
      }),
      RUNS,
    );
  });

  test('distributes, and division undoes multiplication', () => {
    fc.assert(
      fc.property(sums, sums, sums, ({ exact: a }, { exact: b }, { exact: c }) => {
        expect(text(a.mul(b.add(c)))).toBe(text(a.mul(c).add(b.mul(a))));
        if (!b.isZero()) expect(text(a.div(b).mul(b))).toBe(text(a));
      }),
      RUNS,
    );
  });

  test('the root of any square is denested', () => {
    fc.assert(
      fc.property(sums, ({ exact, value }) => {
        expect(text(exact.square().sqrt())).toBe(text(value < 0 ? exact.neg() : exact));
      }),
      RUNS,
    );
  });

  test('tells apart values that doubles cannot', () => {
    // (1+√2)^60 = p + q√2, so p − q√2 = (√2−1)^60, which is positive and about 1.08e-23.
    let [p, q] = [1n, 0n];
    for (let i = 0; i < 60; i++) [p, q] = [p + 2n * q, p + q];
    const tiny = Real.of(p).sub(root(2).mul(q));
    expect(tiny.sign()).toBe(1);
    expect(tiny.toNumber() / (Math.SQRT2 - 1) ** 60).toBeCloseTo(1, 10);
    expect(Real.PI.sub(Real.ratio(245850922, 78256779)).toNumber() / 7.8179366199e-17).toBeCloseTo(1, 8);
  });

  test('roots too large to factor are still alike', () => {
    const [p, q] = [1000000007n, 998244353n * 1000000009n];
    expect(
      root(p * p * q)
        .sub(root(q).mul(p))
        .isZero(),
    ).toBe(true);
    expect(text(root(p * p * q).mul(root(q)))).toBe(String(p * q));
  });
});

describe('integers', () => {
  test('sums and products stay right where they cross 2⁵³', () => {
    const near = fc.oneof(fc.bigInt(-(2n ** 54n), 2n ** 54n), fc.bigInt(-(2n ** 28n), 2n ** 28n));
    fc.assert(
      fc.property(near, near, (a, b) => {
        expect(plus(narrowed(a), narrowed(b)) === narrowed(a + b)).toBe(true);
        expect(times(narrowed(a), narrowed(b)) === narrowed(a * b)).toBe(true);
      }),
      RUNS,
    );
  });

  test('square factors are all taken out below 2⁵³', () => {
    const primes = [2n, 3n, 5n, 7n, 11n, 13n, 97n, 1009n, 65537n, 999983n];
    fc.assert(
      fc.property(fc.subarray(primes, { maxLength: 4 }), fc.bigInt(1n, 300000n), (chosen, outside) => {
        const inside = chosen.reduce((product, p) => product * p, 1n);
        fc.pre(outside * outside * inside < 2n ** 53n);
        expect(splitSquare(narrowed(outside * outside * inside)).map(String)).toEqual([
          String(outside),
          String(inside),
        ]);
      }),
      RUNS,
    );
  });

  test('past 2⁵³, every power of a prime below 30,000 is sorted out, whatever large prime goes with it', () => {
    const primes = [2n, 3n, 719n, 727n, 1009n, 17389n, 29989n];
    const large = 2n ** 89n - 1n;
    const powers = fc.array(fc.bigInt(0n, 9n), { minLength: primes.length, maxLength: primes.length });
    fc.assert(
      fc.property(powers, fc.bigInt(1n, 2n), (counts, largeCount) => {
        const product = (power: (count: bigint) => bigint) =>
          primes.reduce((all, p, i) => all * p ** power(counts[i]), large ** power(largeCount));
        const expected = [product((count) => count / 2n), product((count) => count % 2n)];
        expect(splitSquare(narrowed(product((count) => count))).map(String)).toEqual(expected.map(String));
      }),
      RUNS,
    );
  });

  test('a square just under 2⁵³ is found, and a prime there is left whole', () => {
    expect(splitSquare(208001 ** 2 * 208003).map(String)).toEqual(['208001', '208003']);
    expect(splitSquare(2 ** 53 - 111).map(String)).toEqual(['1', String(2n ** 53n - 111n)]);
  });

  test('whole roots and common divisors hold for any size', () => {
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 400n), fc.bigInt(1n, 10n ** 30n), (n, factor) => {
        const whole = floorSqrt(n);
        expect(whole * whole <= n && n < (whole + 1n) ** 2n).toBe(true);
        expect(String(gcd(n * factor, (n + 1n) * factor))).toBe(String(factor));
      }),
      RUNS,
    );
  });

  test("the common divisor of long numbers is Euclid's", () => {
    const euclid = (a, b) => (b === 0n ? (a < 0n ? -a : a) : euclid(b, a % b));
    const sizes = [8n, 52n, 54n, 70n, 200n, 1023n, 1025n, 2500n];
    const long = fc.oneof(...sizes.map((bits) => fc.bigInt(-(2n ** bits), 2n ** bits)));
    fc.assert(
      fc.property(long, long, long, (a, b, factor) => {
        expect(String(gcd(a, b))).toBe(String(euclid(a, b)));
        expect(gcd(a * factor, b * factor) === narrowed(euclid(a * factor, b * factor))).toBe(true);
      }),
      RUNS,
    );
  });
});

describe('textbook form', () => {
  test.each([
    [root(12), '2√3'],
    [Real.ratio(6, root(13).add(2)), '(2√13-4)/3'],
    [root(2).mul(2).add(3).sqrt(), '1+√2'],
    [Real.ratio(1, 2).sqrt(), '√2/2'],
    [root(3).sub(1), '√3-1'],
    [root(7).div(-7), '-√7/7'],
    [Real.PI.square().mul(12), '12π²'],
    [Real.PI.mul(4).div(3), '4π/3'],
    [root(5).add(1).mul(4).mul(Real.PI), '(4+4√5)π'],
    [root(5).add(1).div(3).mul(Real.PI), '(1+√5)π/3'],
    [Real.of(6).div(Real.PI.mul(2)), '3/π'],
    [Real.of(5).div(Real.PI.mul(2)), '5/(2π)'],
  ])('case %#', (value, wanted) => expect(text(value)).toBe(wanted));

  test.each([
    [Real.of(8), ' = 8'],
    [Real.ofDigits('2.4'), ' = 2.4'],
    [Real.ofDigits('2.4').square().mul(Real.PI), ' = 5.76π ≈ 18.096'],
    [Real.ofDigits('2.5').div(3), ' = 5/6 ≈ 0.833'],
    [inDegrees(Real.of(216)), ' = 216°'],
    [inDegrees(Real.ratio(360, 7)), ' = (360/7)° ≈ 51.429°'],
    [inDegrees(root(5).mul(72)), ' ≈ 160.997°'],
    [root(12), ' = 2√3 ≈ 3.464'],
    [Real.ratio(1, 2), ' = 1/2 = 0.5'],
    [root(2).div(12000), ' = √2/12000 ≈ 0.000118'],
    [Real.PI.square().mul(4).add(9).sqrt(), ' = √(9+4π²) ≈ 6.963'],
    [Real.ratio(10n ** 25n + 1n, 3n * 10n ** 25n), ` ≈ 0.333, = ${10n ** 25n + 1n}/${3n * 10n ** 25n}`],
  ])('result %#', (quantity, wanted) => expect(plainText(resultOf(quantity))).toBe(wanted));

  test.each([
    [10005, 10000, '1.001', true],
    [1, 16, '0.0625', false],
    [9996, 100000, '0.100', true],
    [1, 1000, '0.001', false],
    [-2, 3, '-0.667', true],
    [19999, 20000, '1.000', true],
    [0, 1, '0', false],
  ])('%d/%d reads %s', (n, d, digits, rounded) =>
    expect(decimalOf(Real.ratio(n, d))).toEqual({ text: digits, rounded }),
  );

  test('a root just below a tie rounds down', () => {
    const justBelow = Real.ratio(10005, 10000)
      .square()
      .sub(Real.ratio(1, 10n ** 25n))
      .sqrt();
    expect(decimalOf(justBelow).text).toBe('1.000');
  });
});
