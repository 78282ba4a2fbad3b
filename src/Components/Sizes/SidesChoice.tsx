import { useTranslation } from 'react-i18next';

import { kindOf, type SolidType } from '../../geometry/solids/registry';
import { SIDE_COUNTS } from '../../geometry/solids/regularPolygon';
import { math } from '../../notation/math';
import type { Params } from '../../reading/readSolid';
import { withSides } from '../../reading/restate';
import { Stepper } from '../Controls/Stepper';
import { MathText } from '../Notation/MathText';

interface Props {
  solidType: SolidType;
  params: Params;
  /** The solid then has other vertices, so whatever was made from the old ones has to go. */
  onChange(params: Params): void;
}

/** Sets the number of sides of a prism's, pyramid's or frustum's base. Other solids show nothing. */
export function SidesChoice({ solidType, params, onChange }: Props) {
  const { t } = useTranslation();
  const sides = kindOf(solidType, params.n)?.sides;
  if (!sides) return null;
  return (
    <Stepper
      name={t('sizes.sides')}
      value={sides}
      min={Math.min(...SIDE_COUNTS)}
      max={Math.max(...SIDE_COUNTS)}
      onStep={(direction) => onChange(withSides(solidType, params, sides + direction))}
    >
      <MathText expr={math`n = ${sides}`} />
    </Stepper>
  );
}
