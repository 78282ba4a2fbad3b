import type { Solid, SolidType } from '../solids/registry';
import { boxPath, type BoxPath } from './boxPath';
import { sidePath } from './sidePath';
import type { Ends, ShortestPath, SidePoint } from './types';

export const PATH_SOLIDS: SolidType[] = ['cube', 'cuboid', 'cylinder', 'cone'];

export const onBox = (ends: Ends): ends is Ends<string> => typeof ends.from === 'string' && typeof ends.to === 'string';

const onSide = (ends: Ends): ends is Ends<SidePoint> => typeof ends.from === 'object' && typeof ends.to === 'object';

/** The shortest path over a box, or along the side of a cylinder or cone. Throws if the ends do not suit the solid. */
export function shortestPath(solid: Solid, ends: Ends): ShortestPath & Partial<BoxPath> {
  const { shape, type, lettered } = solid;
  if (shape.kind === 'polyhedron' && PATH_SOLIDS.includes(type) && onBox(ends)) {
    if (lettered.includes(ends.from) && lettered.includes(ends.to)) return boxPath(solid, shape, ends);
  }
  if ((shape.kind === 'cylinder' || shape.kind === 'cone') && onSide(ends)) return sidePath(solid, shape, ends);
  throw new RangeError(`No path on a ${type} has these ends`);
}
