import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import bundled from '../../content/sectionPresets.json';
import type { Pose } from '../../figure/types';
import type { PointId } from '../../geometry/model/types';
import type { SectionShape } from '../../geometry/sections/types';
import { SOLIDS, type SolidType } from '../../geometry/solids/registry';

export interface Preset {
  solid: SolidType;
  shape: SectionShape;
  /** In the shorthand `A-B@1/2`, which is also the id of a point that was picked so. */
  picks: string[];
  /** Where to look from, if the textbook's view would show the plane edge-on, or a point on a line that it is not on. */
  pose?: Partial<Pose>;
}

const PRESETS = bundled as Preset[];
const SOLIDS_WITH_PRESETS = [...new Set(PRESETS.map(({ solid }) => solid))];

interface Props {
  solidType: SolidType;
  /** The points that set the plane now. */
  picks: readonly PointId[];
  onChoose(preset: Preset): void;
}

export function Presets({ solidType, picks, onChoose }: Props) {
  const { t } = useTranslation();
  return SOLIDS_WITH_PRESETS.map((type) => {
    const presets = PRESETS.filter(({ solid }) => solid === type);
    const title = t('section.presets', { solid: t(SOLIDS[type].name) });
    return (
      <TitledGroup key={type} title={title}>
        <Choice
          label={title}
          options={presets.map(({ shape }, value) => ({
            value,
            label: t(`section.shapes.${shape}`),
            testID: `preset-${shape}`,
          }))}
          value={type === solidType ? presets.findIndex((preset) => preset.picks.join() === picks.join()) : null}
          onChange={(index) => onChoose(presets[index])}
        />
      </TitledGroup>
    );
  });
}
