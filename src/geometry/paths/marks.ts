import type { Vector3 } from 'three';
import type { Parts } from '../../figure/types';
import { points } from '../../notation/expr';

/** Returns the dots and letters of a path's ends, for wherever they are. The letters are typeset only once. */
export function endMarks(names: readonly string[]): (places: readonly Vector3[]) => Pick<Parts, 'dots' | 'labels'> {
  const texts = names.map((name) => points(name));
  return (places) => ({
    dots: places.map((at) => ({ at, tone: 'accent', size: 1.5 })),
    labels: places.map((at, i) => ({ id: names[i], at, text: texts[i], tone: 'accent', role: 'name' })),
  });
}
