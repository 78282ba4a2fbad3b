import { Exact } from '../../exact/Exact';

const root = (n: number) => Exact.of(n).sqrt();

/** Below 90°, the only rational angles whose cosines are sums of square roots of rationals. */
const ACUTE: Record<number, () => Exact> = {
  0: () => Exact.ONE,
  15: () => root(6).add(root(2)).div(4),
  30: () => root(3).div(2),
  36: () => root(5).add(1).div(4),
  45: () => root(2).div(2),
  60: () => Exact.ratio(1, 2),
  72: () => root(5).sub(1).div(4),
  75: () => root(6).sub(root(2)).div(4),
  90: () => Exact.ZERO,
};

/** The cosine of an angle in 0°..180°, or null where it is no exact value. */
export function exactCosine(degrees: Exact): Exact | null {
  if (!degrees.isInteger()) return null;
  const angle = degrees.toNumber();
  return (angle <= 90 ? ACUTE[angle]?.() : ACUTE[180 - angle]?.().neg()) ?? null;
}
