import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choice } from '../../Components/Controls/Choice';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { Sentence } from '../../Components/Notation/Sentence';
import { SizeInput } from '../../Components/Sizes/SizeInput';
import { useFieldRow } from '../../Components/Sizes/useFieldRow';
import { termPhrase } from '../../geometry/conditions/termWording';
import type { Phrase } from '../../notation/phrase';
import { colors, space } from '../../theme/theme';
import { ANGLE_FORMS, type AngleForm, inForm, isAngle, numbersNeeded, valued } from '../../tools/builder/amounts';
import type { Asked } from '../../tools/builder/draft';
import type { Stating } from './useStating';

/** Takes a value from the keypad, or each number of a ratio. The keypad's last key states the condition. */
export function ValueFields({ asked, stating }: { asked: Asked; stating: Stating }) {
  const { t } = useTranslation();
  const { inputs, focused, areaProps, fieldProps } = useFieldRow(numbersNeeded(asked));
  const [texts, setTexts] = useState(inputs.map(() => ''));
  const [form, setForm] = useState<AngleForm>('degrees');
  const [fault, setFault] = useState<Phrase | null>(null);
  useEffect(() => inputs[0].current?.focus(), [inputs]);

  function submit() {
    const blank = texts.indexOf('');
    if (blank >= 0 && blank !== focused) return inputs[blank].current?.focus();
    const condition = valued(asked, texts, form);
    if (condition.ok) stating.state(condition.value);
    else setFault(condition.reason);
  }

  return (
    <View {...areaProps} style={styles.area}>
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
        {texts.map((typed, i) => (
          <SizeInput
            key={i}
            {...fieldProps(i)}
            label={termPhrase(inForm(asked.terms[i], form), stating.names)}
            text={typed}
            refused={fault !== null}
            onChangeText={(text) => {
              setFault(null);
              setTexts(texts.map((old, k) => (k === i ? text : old)));
            }}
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
