import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Ratio } from '../../geometry/model/candidates';
import { math } from '../../notation/math';
import { Choice } from '../Controls/Choice';
import { Stepper } from '../Controls/Stepper';
import { MathText } from '../Notation/MathText';

const USUAL = { halves: [1, 1], thirds: [1, 2], quarters: [1, 3], otherRatio: [2, 3] } as const;
const KINDS = Object.keys(USUAL) as (keyof typeof USUAL)[];
const LARGEST_PART = 20;

/** Where on its edge a point is offered: the usual divisions, or any ratio of two whole numbers. */
export function RatioChoice({ ratio, onChange }: { ratio: Ratio; onChange(ratio: Ratio): void }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(KINDS.find((each) => USUAL[each].join() === ratio.join()) ?? 'otherRatio');
  const [first, second] = ratio;
  const limits = { min: 1, max: LARGEST_PART };
  return (
    <>
      <Choice
        label={t('picking.ratio')}
        options={KINDS.map((value) => ({ value, label: t(`picking.${value}`) }))}
        value={kind}
        onChange={(chosen) => {
          if (chosen !== kind) onChange(USUAL[chosen]);
          setKind(chosen);
        }}
      />
      {kind === 'otherRatio' && (
        <View>
          <Stepper
            name={t('picking.firstPart')}
            value={first}
            {...limits}
            onStep={(by) => onChange([first + by, second])}
          >
            <MathText expr={math`${first}`} />
          </Stepper>
          <Stepper
            name={t('picking.secondPart')}
            value={second}
            {...limits}
            onStep={(by) => onChange([first, second + by])}
          >
            <MathText expr={math`${second}`} />
          </Stepper>
        </View>
      )}
    </>
  );
}
