import type { Solid, SolidType } from '../../geometry/solids/registry';
import type { Params } from '../../reading/readSolid';
import { SidesChoice } from './SidesChoice';
import { SizePanel } from './SizePanel';
import type { SizePreview } from './sizePreview';

export interface SizesProps {
  solidType: SolidType;
  params: Params;
  /** A length that has no letter is named by its ends. */
  points: Solid['points'];
  onSizes(params: Params): void;
  /** Without it, the number of sides is not offered. */
  onSides?(params: Params): void;
  onPreview?: SizePreview;
}

/** All that a tool lets the user change about its solid. */
export const SidesAndSizes = ({ onSizes, onSides, ...panel }: SizesProps) => (
  <>
    {onSides && <SidesChoice solidType={panel.solidType} params={panel.params} onChange={onSides} />}
    <SizePanel {...panel} onChange={onSizes} />
  </>
);
