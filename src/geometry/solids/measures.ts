import type { Exact } from '../../exact/Exact';
import type { Formula } from './types';

export const volume = (formula: string, value: Exact): Formula => ({
  key: 'volume',
  name: 'solids.volume',
  formula: `V = ${formula}`,
  value,
});

const area =
  (key: 'surfaceArea' | 'lateralArea' | 'baseArea', lit: Formula['lit']) =>
  (formula: string, value: Exact): Formula => ({ key, name: `solids.${key}`, formula: `S = ${formula}`, value, lit });

export const surfaceArea = area('surfaceArea', ['base', 'side']);
export const lateralArea = area('lateralArea', ['side']);
export const baseArea = area('baseArea', ['base']);

/** The length of the vector with these perpendicular parts. Each size squares to a rational, so it is exact. */
export const hypotenuse = (...legs: Exact[]): Exact =>
  legs
    .map((leg) => leg.square())
    .reduce((sum, square) => sum.add(square))
    .sqrt();
