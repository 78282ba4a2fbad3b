import { useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { phrase } from '../../notation/phrase';
import { readShare } from '../../reading/readShare';
import { colors } from '../../theme/theme';
import { WrapRow } from '../Layout/WrapRow';
import { Sentence } from '../Notation/Sentence';
import { SizeInput } from '../Sizes/SizeInput';
import type { Steps } from './useSteps';

const LABELS = [phrase('picking.firstPart'), phrase('picking.secondPart')];

/** The two parts of the ratio in which a new point divides its segment. */
export function RatioFields({ steps: { ratio, setRatio } }: { steps: Steps }) {
  const area = useRef<View>(null);
  const inputs = [useRef<TextInput>(null), useRef<TextInput>(null)];
  const [room, setRoom] = useState(0);
  const [focused, setFocused] = useState<number | null>(null);
  const share = readShare(...ratio);
  return (
    <View ref={area} collapsable={false} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <WrapRow>
        {LABELS.map((label, i) => (
          <SizeInput
            key={label.key}
            label={label}
            text={ratio[i]}
            room={room}
            refused={!share.ok}
            focused={focused === i}
            input={inputs[i]}
            area={area}
            onChangeText={(text) => setRatio(i === 0 ? [text, ratio[1]] : [ratio[0], text])}
            onFocus={() => setFocused(i)}
            onBlur={() => setFocused((now) => (now === i ? null : now))}
            onNext={() => inputs[1 - i].current?.focus()}
            testID={`ratio-${i}`}
          />
        ))}
      </WrapRow>
      {!share.ok && <Sentence phrase={share.reason} variant="caption" color={colors.error} />}
    </View>
  );
}
