import fc from 'fast-check';

import { cosDegrees, degreesOfCosine, sinDegrees, tanDegrees } from '../../../src/exact/angles';
import { Real } from '../../../src/exact/Real';
import { math } from '../../../src/notation/math';
import { plainText } from '../../../src/notation/plainText';
import { resultOf } from '../../../src/notation/quantity';
import { realExpr } from '../../../src/notation/realExpr';

const { PI, ONE } = Real;
const root = (n) => Real.of(n).sqrt();
const text = (value) => plainText(realExpr(value));
const nested = root(2).add(2).sqrt();

test.each([
  [nested, ' = √(2+√2) ≈ 1.848'],
  [ONE.div(PI.add(1)), ' = 1/(1+π) ≈ 0.241'],
  [Real.of(16).cbrt(), ' = 2∛2 ≈ 2.520'],
  [Real.of(5).div(PI).sqrt(), ' = √(5π)/π ≈ 1.262'],
  [PI.square().add(Real.ratio(9, 4)).sqrt(), ' = √(9+4π²)/2 ≈ 3.481'],
  [cosDegrees(Real.of(20)).mul(-2).add(5).sqrt(), ' = √(5-2cos20°) ≈ 1.767'],
  [Real.approximate(1.5).mul(2), ' ≈ 3.000'],
])('an inexact value is marked, and keeps its closed form: %#', (value, wanted) => {
  expect(value.exact).toBeNull();
  expect(plainText(resultOf(value))).toBe(wanted);
});

test.each([
  [nested.square(), '2+√2'],
  [nested.mul(Real.of(2).sub(root(2)).sqrt()), '√2'],
  [root(8).add(4).sqrt().div(nested), '√2'],
  [
    root(8)
      .add(4)
      .sqrt()
      .sub(nested.mul(root(2))),
    '0',
  ],
  [ONE.div(nested.add(1)).mul(nested.add(1)), '1'],
  [ONE.div(PI.add(1)).mul(PI.mul(2).add(2)), '2'],
  [ONE.div(PI.add(1)).add(PI.div(PI.add(1))), '1'],
  [PI.add(root(2)).square().mul(3).sqrt(), '√6+√3π'],
  [Real.of(2).cbrt().pow(3), '2'],
  [Real.of(6).div(Real.of(2).cbrt()).pow(3), '108'],
  [Real.ratio(-27, 8).mul(PI.pow(3)).cbrt(), '-3π/2'],
  [root(8).cbrt(), '√2'],
  [root(3).add(1).pow(3).cbrt(), '1+√3'],
  [root(3).add(root(2)).div(2).pow(3).cbrt(), '(√2+√3)/2'],
  [tanDegrees(Real.ratio(45, 2)), '√2-1'],
  [sinDegrees(Real.of(72)).square(), '(5+√5)/8'],
  [Real.approximate(1.5).mul(0), '0'],
])('a value that simplifies is exact again: %#', (value, wanted) => {
  expect(value.exact).not.toBeNull();
  expect(text(value)).toBe(wanted);
});

test('what has no value is not defined, and compares with nothing', () => {
  for (const value of [ONE.div(0), root(-4), ONE.div(nested.sub(nested)), root(-1).mul(0), root(-1).add(1).sqrt()]) {
    expect([value.isDefined(), value.isZero(), value.equals(value), value.sign() > 0]).toEqual([
      false,
      false,
      false,
      false,
    ]);
  }
});

test('= beside a rounded decimal is written ≈', () => {
  expect(plainText(math`AB = \frac{1}{2}CD = ${Real.approximate(Math.E)}`)).toBe('AB = (1/2)CD ≈ 2.718');
  expect(plainText(math`d = \sqrt{${Real.approximate(3)}+1} = ${Real.of(2)}`)).toBe('d ≈ √(3.000+1) ≈ 2');
});

test('whole and half degrees have their cosines, and the special ones are found again', () => {
  for (let halves = -800; halves <= 800; halves++) {
    const cos = cosDegrees(Real.ratio(halves, 2));
    expect(cos.toNumber()).toBeCloseTo(Math.cos((halves * Math.PI) / 360), 12);
  }
  for (const degrees of [0, 15, 30, 45, 60, 72, 90, 120, 135, 150, 180]) {
    expect(text(degreesOfCosine(cosDegrees(Real.of(degrees))))).toBe(String(degrees));
  }
  expect(degreesOfCosine(Real.ratio(1, 3)).exact).toBeNull();
  expect(degreesOfCosine(Real.approximate(0.5)).exact).toBeNull();
});

test('any chain of operations agrees with doubles, and never throws', () => {
  const leaf = fc.oneof(
    fc.integer({ min: 1, max: 12 }).map((n) => [Real.of(n), n]),
    fc.integer({ min: 2, max: 12 }).map((n) => [root(n), Math.sqrt(n)]),
    fc.constant([PI, Math.PI]),
    fc.constant([cosDegrees(Real.of(20)), Math.cos(Math.PI / 9)]),
  );
  const OPERATIONS = [
    ([a, x], [b, y]) => [a.add(b), x + y],
    ([a, x], [b, y]) => [a.sub(b), x - y],
    ([a, x], [b, y]) => [a.mul(b), x * y],
    ([a, x], [b, y]) => (Math.abs(y) < 1e-3 ? [a, x] : [a.div(b), x / y]),
    ([a, x]) => (Math.abs(x) < 1e-3 ? [a, x] : [a.abs().sqrt(), Math.sqrt(Math.abs(x))]),
    ([a, x]) => (Math.abs(x) < 1e-3 ? [a, x] : [a.cbrt(), Math.cbrt(x)]),
  ];
  const step = fc.tuple(fc.constantFrom(...OPERATIONS), fc.nat(3), fc.nat(5));
  fc.assert(
    fc.property(fc.array(leaf, { minLength: 6, maxLength: 6 }), fc.array(step, { maxLength: 10 }), (known, steps) => {
      const values = [...known];
      for (const [operate, first, second] of steps) {
        const [real, double] = operate(values.at(-1 - first), values.at(-1 - second));
        expect(Math.abs(real.toNumber() - double)).toBeLessThan(1e-7 * (1 + Math.abs(double)));
        expect(plainText(resultOf(real))).not.toMatch(/NaN|undefined|\?/);
        values.push([real, double]);
      }
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('a closed form whose terms nearly cancel keeps its value through powers, sums and quotients', () => {
  const small = nested.mul(1000).sub(1847);
  const double = 1000 * Math.sqrt(2 + Math.SQRT2) - 1847;
  for (const power of [2, 3, 4, 5, 6]) {
    expect(small.pow(power).toNumber()).toBeCloseTo(double ** power, 8);
    expect(small.pow(power).add(1).toNumber()).toBeCloseTo(double ** power + 1, 8);
    expect(small.pow(-power).toNumber()).toBeCloseTo(double ** -power, 7);
  }
});
