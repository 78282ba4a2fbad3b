import { SYMMETRIES } from './cells';
import { NETS, TRICKS, type PlacedShape } from './shapes';

/**
 * The next shape of the quiz, turned and mirrored at random. The kind is chosen before the last shape is left out,
 * so a net's chance stays one half. `random` gives numbers from 0 up to but excluding 1.
 */
export function drawShape(random: () => number, lastId?: string): PlacedShape {
  const below = (count: number) => Math.floor(random() * count);
  const pool = (below(2) === 0 ? NETS : TRICKS).filter(({ id }) => id !== lastId);
  return { shapeId: pool[below(pool.length)].id, symmetry: below(SYMMETRIES) };
}
