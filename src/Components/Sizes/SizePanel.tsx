import { createRef, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { letterOf } from '../../geometry/solids/formulas';
import { SOLIDS, type SolidType } from '../../geometry/solids/registry';
import { readMath } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Params } from '../../reading/readSolid';
import { space } from '../../theme/theme';
import { SizeInput } from './SizeInput';
import { SizeRefusal } from './SizeRefusal';
import { useSizeTexts } from './useSizeTexts';

interface Props {
  solidType: SolidType;
  params: Params;
  /** Called only with sizes that make a solid. */
  onChange(params: Params): void;
  onFocusField?(key: string | null): void;
}

/** The fields of a solid's sizes, with the reason under them for any that is refused. */
export function SizePanel({ solidType, params, onChange, onFocusField }: Props) {
  const [room, setRoom] = useState(0);
  const { texts, typed, readings, conflict, change, enter, leave } = useSizeTexts(solidType, params, onChange);
  const area = useRef<View>(null);
  const fields = useMemo(
    () =>
      SOLIDS[solidType].fields.map((field) => ({
        ...field,
        label: phrase('sizes.field', { name: phrase(field.name), letter: readMath(letterOf(field)) }),
        input: createRef<TextInput>(),
      })),
    [solidType],
  );

  const [lastFocused, setFocused] = useState<string | null>(null);
  const focusedNow = useRef<string>(null);
  const focused = fields.some(({ key }) => key === lastFocused) ? lastFocused : null;
  const reportFocus = useEffectEvent((key: string | null) => onFocusField?.(key));
  useEffect(() => reportFocus(focused), [focused]);

  function focus(key: string) {
    focusedNow.current = key;
    setFocused(key);
    enter();
  }

  function blur(key: string) {
    // The next field may have taken the focus first.
    if (focusedNow.current !== key) return;
    setFocused(null);
    leave();
  }

  return (
    <View ref={area} collapsable={false} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View style={styles.fields}>
        {fields.map(({ key, label, input }, i) => (
          <SizeInput
            key={key}
            label={label}
            text={texts[key]}
            room={room}
            refused={texts === typed && (!readings[i].ok || conflict !== null)}
            focused={key === focused}
            input={input}
            area={area}
            onChangeText={(text) => change(key, text)}
            onFocus={() => focus(key)}
            onBlur={() => blur(key)}
            onNext={fields.length > 1 ? () => fields[(i + 1) % fields.length].input.current?.focus() : undefined}
            testID={`param-${key}`}
          />
        ))}
      </View>
      <SizeRefusal {...{ fields, params, typed, readings, conflict }} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } });
