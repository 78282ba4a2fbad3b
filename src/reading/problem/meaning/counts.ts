import { facesOf, isPolyhedron } from '../../../geometry/conditions/solids';
import type { SolidSpec } from '../../../geometry/conditions/types';
import type { Noun } from '../grammar/syntax';
import { type Thing, verticesOf } from './things';

function countsOf(spec: SolidSpec): Partial<Record<Noun, number>> {
  const base = 'apex' in spec ? 1 : 2;
  if (!isPolyhedron(spec)) return { base };
  const [vertex, face] = [verticesOf(spec).length, facesOf(spec)?.length];
  if (!face) return { vertex };
  return { base, vertex, face, edge: vertex + face - 2, lateralEdge: face - base, lateralFace: face - base };
}

/** How many such parts a thing has, so that 三个顶点 is taken for all of them only where it is. */
export function countIn(owner: Thing | undefined, noun: Noun): number | undefined {
  if (owner?.kind === 'solid' && !(owner.isSkew && (noun === 'side' || noun === 'diagonal')))
    return countsOf(owner.spec)[noun];
  const corners = owner?.kind === 'plane' ? owner.points.length : 4;
  return noun === 'diagonal' ? (corners * (corners - 3)) / 2 : corners;
}
