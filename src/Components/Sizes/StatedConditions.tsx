import type { Solid } from '../../geometry/solids/registry';
import { isBuilt } from '../../state/built';
import { conditionsPhrase } from '../../tools/builder/wording';
import { Sentence } from '../Notation/Sentence';

/** What a figure from conditions has in place of size fields. */
export const StatedConditions = ({ solid }: { solid: Solid }) =>
  isBuilt(solid) ? <Sentence phrase={conditionsPhrase(solid)} variant="caption" testID="stated" /> : null;
