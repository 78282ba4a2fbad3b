import { SYMMETRIES } from './cells';
import { CUBE_SIDES } from './folding';
import { NETS, TRICKS, type NetShape, type PlacedShape } from './shapes';

function drawFrom(shapes: readonly NetShape[], random: () => number, lastId?: string): PlacedShape {
  const below = (count: number) => Math.floor(random() * count);
  const pool = shapes.filter(({ id }) => id !== lastId);
  return { shapeId: pool[below(pool.length)].id, symmetry: below(SYMMETRIES) };
}

/**
 * The next shape of the quiz, turned and mirrored at random. The kind is chosen before the last shape is left out,
 * so a net's chance stays one half. `random` gives numbers from 0 up to but excluding 1.
 */
export const drawShape = (random: () => number, lastId?: string): PlacedShape =>
  drawFrom(random() < 0.5 ? NETS : TRICKS, random, lastId);

/** A net, and the square whose opposite face is asked for. */
export const drawFace = (random: () => number, lastId?: string): PlacedShape & { asked: number } => ({
  ...drawFrom(NETS, random, lastId),
  asked: Math.floor(random() * CUBE_SIDES.length),
});
