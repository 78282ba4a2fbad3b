import { Vector3 } from 'three';

import { Vector } from './Vector';

/** Each item with the next, and the last with the first. */
export const around = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.map((item, i) => [item, items[(i + 1) % items.length]]);

/** Each item with every later one. */
export const pairsOf = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.flatMap((first, i) => items.slice(i + 1).map((second): [Item, Item] => [first, second]));

/** The normal of a plane polygon that is twice as long as its area. Seen from its tip, the corners run anticlockwise. */
export function doubledArea([first, ...rest]: readonly Vector[]): Vector {
  const spokes = rest.map((corner) => corner.sub(first));
  return spokes.slice(1).reduce((sum, spoke, i) => sum.add(spokes[i].cross(spoke)), Vector.ZERO);
}

/** Half of `doubledArea`, in doubles. */
export function areaVector(corners: readonly Vector3[]): Vector3 {
  const [sum, first, second] = [new Vector3(), new Vector3(), new Vector3()];
  for (let i = 2; i < corners.length; i++) {
    sum.add(first.subVectors(corners[i - 1], corners[0]).cross(second.subVectors(corners[i], corners[0])));
  }
  return sum.multiplyScalar(0.5);
}

export const polygonArea = (corners: readonly Vector[]) => doubledArea(corners).length().div(2);

/** The centre of the circle through three points. It is not defined if they are collinear. */
export function circumcentre(a: Vector, b: Vector, c: Vector): Vector {
  const [u, v] = [b.sub(a), c.sub(a)];
  const normal = u.cross(v);
  const offset = v.scale(u.lengthSquared()).sub(u.scale(v.lengthSquared())).cross(normal);
  return a.add(offset.scale(normal.lengthSquared().mul(2).pow(-1)));
}
