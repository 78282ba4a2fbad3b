/** The rows that the cards of several solids share. Each takes its right side in notation's source form. */
import type { PointId, Segment } from '../model/types';
import type { Formula } from './types';

export const volume = (source: string): Formula => ({ key: 'volume', name: 'solids.volume', symbol: 'V', source });

const area =
  (key: 'surfaceArea' | 'lateralArea' | 'baseArea' | 'topArea', more: Partial<Formula>) =>
  (source: string): Formula => ({ key, name: `solids.${key}`, symbol: 'S', source, ...more });

export const surfaceArea = area('surfaceArea', {
  lit: ['base', 'top', 'side'],
  exceeds: ['lateralArea', 'baseArea', 'topArea'],
});
export const lateralArea = area('lateralArea', { lit: ['side'] });
export const baseArea = area('baseArea', { lit: ['base'], face: 'base' });
export const topArea = area('topArea', { symbol: 'S′', lit: ['top'], face: 'top' });

export const circumference = (source: string): Formula => ({
  key: 'circumference',
  name: 'solids.circumference',
  symbol: 'C',
  rim: 'base',
  source,
});

const HYPOTENUSES = {
  slantHeight: { key: 'slantHeight', symbol: 'h′', exceeds: ['h'] },
  generatrix: { key: 'slantHeight', symbol: 'l', exceeds: ['h'] },
  lateralEdge: { key: 'lateralEdge', symbol: 'l', exceeds: ['h', 'slantHeight'] },
};

/** A slanting length, with the right triangle that has the height as a leg. */
export const hypotenuse = (
  name: keyof typeof HYPOTENUSES,
  source: string,
  triangle: [PointId, PointId, PointId],
  scaffold?: Segment[],
): Formula => ({
  ...HYPOTENUSES[name],
  name: `solids.${name}`,
  source,
  length: { between: [triangle[0], triangle[2]], triangle, scaffold },
});

/** The lesson's general formulas for one family. A cylinder counts as a prism, and a cone as a pyramid. */
const family = (name: 'prism' | 'pyramid' | 'frustum', general: string, lit: Formula['lit']) => ({
  volume: (source: string): Formula => ({ ...volume(source), general, lit }),
  surfaceArea: (source: string): Formula => ({ ...surfaceArea(source), inWords: `formulas.surfaceOf.${name}` }),
});

export const PRISM = family('prism', 'Sh', ['base']);
export const PYRAMID = family('pyramid', '\\frac{1}{3}Sh', ['base']);
export const FRUSTUM = {
  ...family('frustum', '\\frac{1}{3}(S+\\sqrt{SS′}+S′)h', ['base', 'top']),
  circumferences: (lower: string, upper: string): Formula[] => [
    { ...circumference(lower), name: 'solids.lowerCircumference' },
    { key: 'topCircumference', name: 'solids.upperCircumference', symbol: 'C′', rim: 'top', source: upper },
  ],
};
