import { shortestPath } from '../../src/geometry/paths/shortestPath';
import type { Ends } from '../../src/geometry/paths/types';
import type { SolidType } from '../../src/geometry/solids/registry';
import { solidIn, valueOf, type SolidQuestion } from './format';

type Question = Ends & { solid: SolidType | 'box'; params: SolidQuestion['params'] };

export function paths({ solid, params, from, to }: Question) {
  const { length } = shortestPath(solidIn({ solid: solid === 'box' ? 'cuboid' : solid, params }), { from, to });
  return { length: valueOf(length) };
}
