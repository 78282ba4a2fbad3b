import fc from 'fast-check';
import { decimalOf } from '../../../src/exact/decimal';
import { Exact } from '../../../src/exact/Exact';
import { floorSqrt, gcd, splitSquare } from '../../../src/exact/integers';
import { exactExpr } from '../../../src/notation/exactExpr';
import { plainText } from '../../../src/notation/plainText';
import { exactly, resultOf, rootOf } from '../../../src/notation/quantity';

const RUNS = { seed: 7, numRuns: 200 };
const root = (n) => Exact.of(n).sqrt();
const text = (value) => plainText(exactExpr(value));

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
    exact: Exact.sum(terms.map(([n, d, radicand]) => root(radicand).mul(n).div(d))),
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

  test('refuses what has no exact value', () => {
    expect(() => Exact.ONE.div(0)).toThrow(RangeError);
    expect(() => Exact.ONE.div(Exact.PI)).toThrow(RangeError);
    expect(Exact.of(-4).trySqrt()).toBeNull();
    expect(root(2).trySqrt()).toBeNull();
    expect(root(2).add(2).trySqrt()).toBeNull();
  });

  test('tells apart values that doubles cannot', () => {
    // (1+√2)^60 = p + q√2, so p − q√2 = (√2−1)^60, which is positive and about 1.08e-23.
    let [p, q] = [1n, 0n];
    for (let i = 0; i < 60; i++) [p, q] = [p + 2n * q, p + q];
    const tiny = Exact.of(p).sub(root(2).mul(q));
    expect(tiny.sign()).toBe(1);
    expect(tiny.toNumber() / (Math.SQRT2 - 1) ** 60).toBeCloseTo(1, 10);
    expect(Exact.PI.sub(Exact.ratio(245850922, 78256779)).toNumber() / 7.8179366199e-17).toBeCloseTo(1, 8);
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
  test('square factors are all taken out below 2⁵³', () => {
    const primes = [2n, 3n, 5n, 7n, 11n, 13n, 97n, 1009n, 65537n, 999983n];
    fc.assert(
      fc.property(fc.subarray(primes, { maxLength: 4 }), fc.bigInt(1n, 300000n), (chosen, outside) => {
        const inside = chosen.reduce((product, p) => product * p, 1n);
        fc.pre(outside * outside * inside < 2n ** 53n);
        expect(splitSquare(outside * outside * inside).map(String)).toEqual([String(outside), String(inside)]);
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
        expect(splitSquare(product((count) => count)).map(String)).toEqual(expected.map(String));
      }),
      RUNS,
    );
  });

  test('a square just under 2⁵³ is found, and a prime there is left whole', () => {
    expect(splitSquare(208001n ** 2n * 208003n).map(String)).toEqual(['208001', '208003']);
    expect(splitSquare(2n ** 53n - 111n).map(String)).toEqual(['1', String(2n ** 53n - 111n)]);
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
});

describe('textbook form', () => {
  test.each([
    [root(12), '2√3'],
    [Exact.ratio(6, root(13).add(2)), '(2√13-4)/3'],
    [root(2).mul(2).add(3).sqrt(), '1+√2'],
    [Exact.ratio(1, 2).sqrt(), '√2/2'],
    [root(3).sub(1), '√3-1'],
    [root(7).div(-7), '-√7/7'],
    [Exact.PI.square().mul(12), '12π²'],
    [Exact.PI.mul(4).div(3), '4π/3'],
  ])('case %#', (value, wanted) => expect(text(value)).toBe(wanted));

  test.each([
    [exactly(Exact.of(8)), ' = 8'],
    [exactly(root(12)), ' = 2√3 ≈ 3.464'],
    [exactly(Exact.ratio(1, 2)), ' = 1/2 = 0.500'],
    [exactly(root(2).div(12000)), ' = √2/12000 ≈ 0.000118'],
    [rootOf(Exact.PI.square().mul(4).add(9)), ' = √(9+4π²) ≈ 6.963'],
    [exactly(Exact.ratio(10n ** 25n + 1n, 3n * 10n ** 25n)), ` ≈ 0.333, = ${10n ** 25n + 1n}/${3n * 10n ** 25n}`],
  ])('result %#', (quantity, wanted) => expect(plainText(resultOf(quantity))).toBe(wanted));

  test.each([
    [10005, 10000, '1.001', true],
    [1, 16, '0.0625', false],
    [9996, 100000, '0.100', true],
    [1, 1000, '0.00100', false],
    [-2, 3, '-0.667', true],
    [19999, 20000, '1.000', true],
    [0, 1, '0.000', false],
  ])('%d/%d reads %s', (n, d, digits, rounded) =>
    expect(decimalOf(Exact.ratio(n, d))).toEqual({ text: digits, rounded }),
  );

  test('a root just below a tie rounds down', () => {
    const justBelow = Exact.ratio(10005, 10000)
      .square()
      .sub(Exact.ratio(1, 10n ** 25n))
      .sqrt();
    expect(decimalOf(justBelow).text).toBe('1.000');
  });
});
