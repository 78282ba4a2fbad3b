import { Real } from '../../../src/exact/Real';
import { math } from '../../../src/notation/math';
import { plainText } from '../../../src/notation/plainText';
import { inDegrees, resultOf } from '../../../src/notation/quantity';

const ROUNDED = Real.approximate(Math.E);

test.each([
  ['d = AB ≈ 2.718', math`d = AB = ${ROUNDED}`],
  ['d = CD ≈ 2.718', math`d = ${math`CD = ${ROUNDED}`}`],
  ['S ≈ 2×2.718 ≈ ab', math`S = 2×${ROUNDED} = ab`],
  ['a = 2,b ≈ 2.718,c = 3', math`a = 2, b = ${ROUNDED}, c = 3`],
  ['θ = (360/7)° ≈ 51.429°', math`θ${resultOf(inDegrees(Real.ratio(360, 7)))}`],
])('only a sign next to a rounded decimal is ≈: %s', (expected, expr) => expect(plainText(expr)).toBe(expected));
