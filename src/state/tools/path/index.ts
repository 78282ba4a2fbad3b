import * as z from 'zod/mini';
import { still } from '../../../figure/compose';
import type { BoxRoute } from '../../../geometry/paths/boxRoutes';
import { onBox, PATH_SOLIDS, shortestPath } from '../../../geometry/paths/shortestPath';
import type { Ends } from '../../../geometry/paths/types';
import type { Solid, SolidType } from '../../../geometry/solids/registry';
import { solidFigure } from '../../../geometry/solids/solidFigure';
import { phrase } from '../../../notation/phrase';
import { pointLetter } from '../picks';
import type { Presentation, ToolModel } from '../types';

export type PathState = Ends;

export interface PathPresentation extends Presentation {
  routes: BoxRoute[];
}

const end = z.union([z.string(), z.object({ angleDeg: z.number(), t: z.string(), name: z.optional(pointLetter) })]);
const schema = z.object({ from: end, to: end });

/** The ends of the textbook's problem on each solid. */
export function initialEnds(type: SolidType): PathState {
  if (type !== 'cylinder' && type !== 'cone') return { from: 'A', to: 'C1' };
  return { from: { angleDeg: 180, t: '0' }, to: { angleDeg: 0, t: type === 'cone' ? '1/2' : '1' } };
}

export function presentPath(solid: Solid, ends: PathState): PathPresentation {
  if (!PATH_SOLIDS.includes(solid.type)) {
    const report = { headline: phrase('path.unsupported'), findings: [] };
    return { animation: still(solidFigure(solid), solid.kind.pose), report, routes: [] };
  }
  const { length, steps, animation, routes = [] } = shortestPath(solid, ends);
  if (length.value === 0) return { animation, report: { headline: phrase('path.samePoint'), findings: [] }, routes };
  const name = phrase(onBox(ends) ? 'path.overSurface' : 'path.alongSide');
  const notes = onBox(ends) ? [] : [phrase('path.sideOnly')];
  return { animation, report: { findings: [{ id: 'shortest', name, quantity: length }], notes, steps }, routes };
}

export const pathModel: ToolModel<PathState> = {
  read(stored, solid) {
    const ends = schema.parse(stored);
    // Throws on ends that this solid does not have.
    presentPath(solid, ends);
    return ends;
  },
  initial: ({ type }) => initialEnds(type),
  present: presentPath,
};
