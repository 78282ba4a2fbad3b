import { failure, ok, phrase, type Result } from '../../notation/phrase';
import type { Body, Model, ModelPoint } from '../model/types';
import { type BoxPath, boxPath } from './boxPath';
import { isBox } from './boxRoutes';
import type { Ends, ShortestPath } from './ends';
import { sidePath } from './sidePath';
import { sidePointOf } from './sidePoints';

export const UNSUPPORTED = failure('unsupported', phrase('path.unsupported'));

/** Whether paths can be found on this body. */
export const takesPaths = (body: Body): boolean => body.kind === 'revolved' || isBox(body);

/** The shortest path between two corners of a box, or along the side of a round body. */
export function shortestPath(
  model: Model,
  { from, to }: Ends<ModelPoint>,
): Result<ShortestPath & Partial<BoxPath>, 'unsupported'> {
  const { body } = model;
  if (isBox(body) && from.id in body.vertices && to.id in body.vertices) return ok(boxPath(model, body, { from, to }));
  const [start, finish] = [from, to].map((end) => body.kind === 'revolved' && sidePointOf(body, end));
  if (body.kind === 'revolved' && start && finish) return ok(sidePath(model, body, { from: start, to: finish }));
  return UNSUPPORTED;
}
