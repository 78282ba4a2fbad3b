import { failure, phrase, type Result } from '../../notation/phrase';
import { names } from '../construction/wording';
import { isConvex } from '../model/convex';
import type { Body, Model, ModelPoint } from '../model/types';
import type { Ends, ShortestPath } from './ends';
import { sidePath, type Way } from './sidePath';
import { sidePointOf } from './sidePoints';
import { surfacePath } from './surfacePath';

export const UNSUPPORTED = failure('unsupported', phrase('path.unsupported'));

/** Whether paths can be found on this body. */
export const takesPaths = (body: Body): boolean =>
  body.kind === 'revolved' || (body.kind === 'polyhedron' && isConvex(body));

/** The shortest path over the faces of a convex polyhedron, or along the side of a round body. */
export function shortestPath(model: Model, { from, to }: Ends<ModelPoint>, way: Way = {}): Result<ShortestPath> {
  const { body } = model;
  if (body.kind === 'revolved') {
    const [start, finish] = [from, to].map((end) => sidePointOf(body, end));
    if (start && finish) return sidePath(model, body, { from: start, to: finish }, way);
    return failure('offSurface', phrase('path.offSide', { point: names(start ? to : from) }));
  }
  if (body.kind !== 'polyhedron' || !isConvex(body) || way.turns || way.inside) return UNSUPPORTED;
  return surfacePath({ model, body, from, to });
}
