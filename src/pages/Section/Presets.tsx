import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import triples from '../../content/sectionPresets.json';
import type { Model, PointId } from '../../geometry/model/types';
import { type Preset, presetsFor } from '../../geometry/sections/presets';

interface Props {
  model: Model;
  /** The points that set the plane now. */
  picks: readonly PointId[];
  onChoose(preset: Preset): void;
}

export function Presets({ model, picks, onChoose }: Props) {
  const { t } = useTranslation();
  const presets = useMemo(() => presetsFor(model, triples), [model]);
  if (presets.length === 0) return null;
  return (
    <TitledGroup title={t('section.presets')}>
      <Choice
        label={t('section.presets')}
        options={presets.map(({ shape }, value) => ({
          value,
          label: t(`section.shapes.${shape}`),
          testID: `preset-${shape}`,
        }))}
        value={presets.findIndex((preset) => preset.picks.join() === picks.join())}
        onChange={(index) => onChoose(presets[index])}
      />
    </TitledGroup>
  );
}
