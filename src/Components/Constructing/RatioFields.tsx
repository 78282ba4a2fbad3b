import { View } from 'react-native';

import { phrase } from '../../notation/phrase';
import { readShare } from '../../reading/readShare';
import { colors } from '../../theme/theme';
import { WrapRow } from '../Layout/WrapRow';
import { Sentence } from '../Notation/Sentence';
import { SizeInput } from '../Sizes/SizeInput';
import { useFieldRow } from '../Sizes/useFieldRow';
import type { Steps } from './useSteps';

const LABELS = [phrase('picking.firstPart'), phrase('picking.secondPart')];

/** The two parts of the ratio in which a new point divides its segment. */
export function RatioFields({ steps: { ratio, setRatio } }: { steps: Steps }) {
  const { areaProps, fieldProps } = useFieldRow(LABELS.length);
  const share = readShare(...ratio);
  return (
    <View {...areaProps}>
      <WrapRow>
        {LABELS.map((label, i) => (
          <SizeInput
            key={label.key}
            {...fieldProps(i)}
            label={label}
            text={ratio[i]}
            refused={!share.ok}
            onChangeText={(text) => setRatio(i === 0 ? [text, ratio[1]] : [ratio[0], text])}
            testID={`ratio-${i}`}
          />
        ))}
      </WrapRow>
      {!share.ok && <Sentence phrase={share.reason} variant="caption" color={colors.error} />}
    </View>
  );
}
