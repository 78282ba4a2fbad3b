const STEP = 1 / 10;
const NODES_A_SIDE = 27;
const NODES = Array.from({ length: 2 * NODES_A_SIDE + 1 }, (_, i) => {
  const t = (i - NODES_A_SIDE) * STEP;
  const inner = (Math.PI / 2) * Math.sinh(t);
  return { place: Math.tanh(inner), weight: ((Math.PI / 2) * STEP * Math.cosh(t)) / Math.cosh(inner) ** 2 };
});

/** The tanh-sinh rule, which keeps about nine digits even where the function has a square root's corner at an end. */
export function integrate(at: (x: number) => number, from: number, to: number): number {
  const middle = (from + to) / 2;
  const half = (to - from) / 2;
  let sum = 0;
  for (const { place, weight } of NODES) sum += weight * at(middle + half * place);
  return sum * half;
}
