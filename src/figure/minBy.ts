const ROUNDING = 1e-9;

/** The first of the options whose cost is least, rounding errors aside. */
export function minBy<Option>(options: readonly Option[], cost: (option: Option) => number): Option {
  const costs = options.map(cost);
  const least = Math.min(...costs);
  return options[costs.findIndex((each) => each <= least + ROUNDING)];
}
