import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { phrase } from '../../notation/phrase';
import { readShare } from '../../reading/readShare';
import { colors, space } from '../../theme/theme';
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
      <View style={styles.fields}>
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
      </View>
      {!share.ok && <Sentence phrase={share.reason} variant="caption" color={colors.error} />}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } });
