import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stepper } from '../../Components/Controls/Stepper';
import { Note } from '../../Components/Layout/Note';
import { MathText } from '../../Components/Notation/MathText';
import { type Control, CONTROLS, type PlaneSetting, RANGES } from '../../geometry/sections/planeSetting';
import { controlValue } from '../../geometry/sections/report';

interface Props {
  setting: PlaneSetting;
  onNudge(control: Control, direction: number): void;
}

/** Buttons that do what the three handles do. */
export function PlaneControls({ setting, onNudge }: Props) {
  const { t } = useTranslation();
  return (
    <View>
      <Note>{t('section.dragHint')}</Note>
      {CONTROLS.map((control) => (
        <Stepper
          key={control}
          name={t(`section.controls.${control}`)}
          value={setting[control]}
          min={RANGES[control].min}
          max={RANGES[control].max}
          onStep={(direction) => onNudge(control, direction)}
        >
          <MathText expr={controlValue(setting, control)} />
        </Stepper>
      ))}
    </View>
  );
}
