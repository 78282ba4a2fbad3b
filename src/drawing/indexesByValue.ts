/** Values that differ by less than one part in this many of their range may come in either order. */
const STEPS = 1e9;

/**
 * The indexes of some values, from the least value to the greatest. Hermes is slow to call a comparator, so each index
 * rides in the low digits of a number, and the numbers are sorted natively.
 */
export function indexesByValue(values: readonly number[]): Float64Array {
  const count = values.length;
  const least = Math.min(...values);
  const scale = STEPS / (Math.max(...values) - least || 1);
  const keys = new Float64Array(count);
  for (let i = 0; i < count; i++) keys[i] = (((values[i] - least) * scale) | 0) * count + i;
  keys.sort();
  for (let i = 0; i < count; i++) keys[i] %= count;
  return keys;
}
