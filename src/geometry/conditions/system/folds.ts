/** A fold's plane figure lies in z = 0, and its flap turns upward. */
import type { PointId } from '../../model/types';
import { type Node, ONE, ZERO } from '../algebra/Graph';
import type { Triple } from '../algebra/Space';
import type { Fold } from '../types';
import { COMFORT, type Demands } from './Demands';
import { distanceFrom, footOn } from './flats';
import type { Sketch } from './Sketch';

const UP: Triple = { x: ZERO, y: ZERO, z: ONE };

/** The angle is two unknowns, since its cosine and sine can be exact where its degrees are not. */
export function turnOf(sketch: Sketch, { about }: Fold): { cos: Node; sin: Node } {
  return {
    cos: sketch.unknown({ name: `cos ${about.join(' ')}`, kind: 'number', guess: 0.28, range: [-1, 1] }),
    sin: sketch.unknown({
      name: `sin ${about.join(' ')}`,
      kind: 'number',
      guess: 0.96,
      range: [0.3, 1],
      positive: true,
    }),
  };
}

/** Where a point of the flap goes. */
export function turned(demands: Demands, fold: Fold, id: PointId): Triple {
  const { space } = demands;
  const { cos, sin } = turnOf(demands.sketch, fold);
  const below = space.lerp(footOn(demands, id, fold.about), demands.at(id), cos);
  return space.plus(below, space.scaled(UP, space.mul(sin, distanceFrom(demands, id, fold.about))));
}

export function stateFold(demands: Demands, fold: Fold): void {
  const { space, sketch } = demands;
  const { flat, about } = fold;
  const moving = fold.turned.map(([from]) => from);
  const { cos, sin } = turnOf(sketch, fold);
  demands.equate(space.add(space.square(cos), space.square(sin)), ONE);
  demands.guard(sin, 'strict', COMFORT.height);
  demands.normalOf(flat, 'usual');
  for (const id of new Set([...flat, ...about, ...moving])) demands.vanish(demands.at(id).z);
  for (const [from, to] of fold.turned) {
    demands.vanishAll(space.arrow(turned(demands, fold, from), demands.at(to)), sketch.unit);
  }
  const sideOf = (id: PointId) => demands.leftOf(about[0], about[1], id, UP);
  const flapSide = space.div(sideOf(moving[0]), space.abs(sideOf(moving[0])));
  for (const id of moving) demands.guard(space.mul(sideOf(id), flapSide));
  // The line of the crease may run on through a figure that is not convex, such as a net.
  const staying = flat.filter((id) => !moving.includes(id) && !about.includes(id));
  for (const id of staying) demands.guard(space.times(space.mul(sideOf(id), flapSide), -1), 'usual');
}
