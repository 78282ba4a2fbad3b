/** The dihedral angle α-l-β, whose faces have no points of their own. */
import { equal, lengthOf, rightAngle } from '../../../geometry/conditions/terms';
import type { PointId } from '../../../geometry/model/types';
import type { Context } from './Context';
import { exactly, lettersOf, need, sameSet, type Thing } from './things';

type Plane = Extract<Thing, { kind: 'plane' }>;

/** The faces of a dihedral angle that was named by them. */
export function facesOfDihedral({ said }: Context, dihedral?: Thing): Plane[] {
  const term = dihedral?.kind === 'value' && dihedral.term;
  const faces = Object.values(said.letters).filter(
    (thing): thing is Plane => thing?.kind === 'plane' && thing.isHalf === true,
  );
  const isTheirs =
    !dihedral ||
    (typeof term === 'object' && term.kind === 'dihedral' && faces.every(({ points }) => term.of.includes(points[2])));
  return faces.length === 2 && isTheirs ? faces : [];
}

/** Gives the four points of P-KL-Q. Each face is carried by a helper, at right angles to the edge from its first end. */
export function halfPlanes(context: Context, name: string): PointId[] {
  const [first, edge, second] = name.split('-');
  const { letters } = context.said;
  const [one, other] = [letters[first], letters[second]];
  need(first !== second);
  if (one || other) {
    need(one?.kind === 'plane' && one.isHalf && other?.kind === 'plane' && other.isHalf);
    need(sameSet(one.points.slice(0, 2), other.points.slice(0, 2)));
    return [one.points[2], ...other.points];
  }
  const isLettered = lettersOf(edge).length > 0;
  const [from, to] = isLettered ? exactly(2, edge) : [context.helper('K'), context.helper('L')];
  const [p, q] = [context.helper('U'), context.helper('W')];
  need(!letters[edge]);
  if (!isLettered) context.define(edge, { kind: 'line', ends: [from, to], extent: 'line' });
  context.add(rightAngle(p, from, to), rightAngle(q, from, to), equal(...[to, p, q].map((id) => lengthOf(from, id))));
  context.define(first, { kind: 'plane', points: [from, to, p], bounded: false, isHalf: true });
  context.define(second, { kind: 'plane', points: [from, to, q], bounded: false, isHalf: true });
  return [p, from, to, q];
}
