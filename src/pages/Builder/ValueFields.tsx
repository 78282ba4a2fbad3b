import { createRef, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Choice } from '../../Components/Controls/Choice';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { Sentence } from '../../Components/Notation/Sentence';
import { SizeInput } from '../../Components/Sizes/SizeInput';
import { termPhrase } from '../../geometry/conditions/wording';
import type { Phrase } from '../../notation/phrase';
import { colors, space } from '../../theme/theme';
import { ANGLE_FORMS, type AngleForm, inForm, isAngle, numbersNeeded, valued } from '../../tools/builder/amounts';
import type { Asked } from '../../tools/builder/draft';
import type { Stating } from './useStating';

/** Takes a value from the keypad, or each number of a ratio. The keypad's last key states the condition. */
export function ValueFields({ asked, stating }: { asked: Asked; stating: Stating }) {
  const { t } = useTranslation();
  const [inputs] = useState(() => Array.from({ length: numbersNeeded(asked) }, () => createRef<TextInput>()));
  const [texts, setTexts] = useState(inputs.map(() => ''));
  const [form, setForm] = useState<AngleForm>('degrees');
  const [fault, setFault] = useState<Phrase | null>(null);
  const [focused, setFocused] = useState<number | null>(null);
  const [room, setRoom] = useState(0);
  const area = useRef<View>(null);
  useEffect(() => inputs[0].current?.focus(), [inputs]);

  function submit() {
    const blank = texts.indexOf('');
    if (blank >= 0 && blank !== focused) return inputs[blank].current?.focus();
    const condition = valued(asked, texts, form);
    if (condition.ok) stating.state(condition.value);
    else setFault(condition.reason);
  }

  return (
    <View
      ref={area}
      collapsable={false}
      style={styles.area}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      {isAngle(asked) && (
        <Choice
          oneLine
          label={t('builder.angleForm')}
          options={ANGLE_FORMS.map((value) => ({
            value,
            label: t(`builder.angleForms.${value}`),
            testID: `form-${value}`,
          }))}
          value={form}
          onChange={setForm}
        />
      )}
      <WrapRow>
        {inputs.map((input, i) => (
          <SizeInput
            key={i}
            {...{ input, area, room }}
            label={termPhrase(inForm(asked.terms[i], form), stating.names)}
            text={texts[i]}
            refused={fault !== null}
            focused={focused === i}
            onChangeText={(text) => {
              setFault(null);
              setTexts(texts.map((old, k) => (k === i ? text : old)));
            }}
            onFocus={() => setFocused(i)}
            onBlur={() => setFocused((now) => (now === i ? null : now))}
            onNext={inputs.length > 1 ? () => inputs[(i + 1) % inputs.length].current?.focus() : undefined}
            onDone={submit}
            testID={`amount-${i}`}
          />
        ))}
      </WrapRow>
      {fault && (
        <View role="alert">
          <Sentence phrase={fault} variant="caption" color={colors.error} testID="amount-message" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.xs },
});
