import { Real } from '../../../src/exact/Real';
import { recognise } from '../../../src/geometry/conditions/algebra/recognise';

const root = (n: number) => Real.of(n).sqrt();

test.each<[string, Real]>([
  ['a fraction', Real.ratio(-355, 113)],
  ['a root', root(1234).div(57)],
  ['a sum with a root', root(5).mul(2).div(5).add(23)],
  ['a sum of two roots', root(6).sub(root(2))],
  ['a root with π', Real.ratio(7, Real.PI).sqrt()],
  ['the radius of a sphere of volume 10', Real.ratio(15, Real.PI.mul(2)).cbrt()],
])('%s is found again from its double', (_, value) => {
  expect(recognise(value.toNumber(), 1e-11)?.sub(value).exact?.isZero()).toBe(true);
});
