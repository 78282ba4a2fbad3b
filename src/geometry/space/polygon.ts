import { Vector } from './Vector';

/** Each item with the next, and the last with the first. */
export const around = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.map((item, i) => [item, items[(i + 1) % items.length]]);

/** The normal of a plane polygon that is twice as long as its area. Seen from its tip, the corners run anticlockwise. */
export function doubledArea([first, ...rest]: readonly Vector[]): Vector {
  const spokes = rest.map((corner) => corner.sub(first));
  return spokes.slice(1).reduce((sum, spoke, i) => sum.add(spokes[i].cross(spoke)), Vector.ZERO);
}

export const polygonArea = (corners: readonly Vector[]) => doubledArea(corners).length().div(2);

/** The centre of the circle through three points. It is not defined if they are collinear. */
export function circumcentre(a: Vector, b: Vector, c: Vector): Vector {
  const [u, v] = [b.sub(a), c.sub(a)];
  const normal = u.cross(v);
  const offset = v.scale(u.lengthSquared()).sub(u.scale(v.lengthSquared())).cross(normal);
  return a.add(offset.scale(normal.lengthSquared().mul(2).pow(-1)));
}
