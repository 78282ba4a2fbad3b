import type { Cells } from '../../src/geometry/nets/cells';
import { foldsToCube, oppositePairs } from '../../src/geometry/nets/folding';

export const nets = ({ cells }: { cells: Cells }) =>
  foldsToCube(cells) ? { foldsToCube: true, oppositePairs: oppositePairs(cells) } : { foldsToCube: false };
