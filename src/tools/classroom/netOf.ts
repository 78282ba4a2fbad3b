import { foldsToCube } from '../../geometry/nets/folding';
import type { Solid } from '../../geometry/solids/registry';
import { flatCubeNet } from '../../geometry/unfolding/flatCubeNet';
import { type FlatNet, flatNet } from '../../geometry/unfolding/flatNet';
import type { ClassroomState } from '..';
import { markedSpots, printedNet } from '../nets/state';
import type { Presentation } from '../types';

/** Nets, problems and stacks bring their own figures. */
export const showsSolid = ({ from }: ClassroomState, { ownFigure }: Presentation): boolean =>
  from !== 'nets' && from !== 'problems' && !ownFigure;

/** The net of what a classroom shows, if it has one. Offering that of a quiz's shape would give the answer away. */
export function netOf(solid: Solid, shown: ClassroomState, presentation: Presentation): FlatNet | null {
  if (showsSolid(shown, presentation)) return flatNet(solid, shown.from === 'viewer' ? shown.state : {});
  if (shown.from !== 'nets' || shown.state.unanswered) return null;
  const { cells, marks } = printedNet(shown.state);
  const spots = Object.entries(markedSpots(shown.state));
  return foldsToCube(cells)
    ? flatCubeNet(
        cells,
        marks,
        spots.map(([name, [, row, column]]) => [name, row, column]),
      )
    : null;
}
