import { createRef, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Params } from '../../geometry/solids/params';
import { SOLIDS, type SolidType } from '../../geometry/solids/registry';
import { readMath } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { LARGEST_SIZE, MAX_SIZE_LENGTH, SMALLEST_SIZE } from '../../reading/readSize';
import { colors, space } from '../../theme/theme';
import { Sentence } from '../Notation/Sentence';
import { usePlainPhrase } from '../Notation/usePlainPhrase';
import { useTextScale } from '../Text/ScaleProvider';
import { Alert } from '../Text/Status';
import { SizeInput } from './SizeInput';
import { useSizeTexts } from './useSizeTexts';

const LIMITS = { length: MAX_SIZE_LENGTH, smallest: SMALLEST_SIZE, largest: LARGEST_SIZE };
/** Narrower than this, fields go on to a second row. */
const FIELD_WIDTH = 44;

interface Props {
  solidType: SolidType;
  params: Params;
  /** Called only with sizes that make a solid. */
  onChange(params: Params): void;
  onFocusField?(key: string | null): void;
}

/** The fields of a solid's sizes, with the reason under them for any that is refused. */
export function SizePanel({ solidType, params, onChange, onFocusField }: Props) {
  const { t } = useTranslation();
  const plain = usePlainPhrase();
  const flexBasis = FIELD_WIDTH * useTextScale();
  const { texts, readings, conflict, edit } = useSizeTexts(solidType, params, onChange);
  const area = useRef<View>(null);
  const fields = useMemo(
    () =>
      SOLIDS[solidType].fields.map(({ key, name }) => ({
        key,
        name,
        label: phrase('sizes.field', { name: phrase(name), letter: readMath(key) }),
        input: createRef<TextInput>(),
      })),
    [solidType],
  );

  const [lastFocused, setFocused] = useState<string | null>(null);
  const focused = fields.some(({ key }) => key === lastFocused) ? lastFocused : null;
  const reportFocus = useEffectEvent((key: string | null) => onFocusField?.(key));
  useEffect(() => reportFocus(focused), [focused]);

  const messages = readings.flatMap((reading, i) => {
    if (reading.ok) return [];
    return t('sizes.problem', { name: t(fields[i].name), reason: t(`sizes.causes.${reading.cause}`, LIMITS) });
  });
  const message = conflict ? t(conflict) : messages.join('\n');

  return (
    <View ref={area} collapsable={false}>
      <View style={styles.fields}>
        {fields.map(({ key, label, input }, i) => {
          const reading = readings[i];
          return (
            <View key={key} style={[styles.field, { flexBasis }]}>
              <View aria-hidden>
                <Sentence phrase={label} variant="caption" color={colors.quiet} />
              </View>
              <SizeInput
                label={plain(label)}
                text={texts[key]}
                value={reading.ok ? reading.value : null}
                refused={!reading.ok || conflict !== null}
                focused={key === focused}
                input={input}
                area={area}
                onChangeText={(text) => edit(key, text)}
                onFocus={() => setFocused(key)}
                onBlur={() => setFocused((current) => (current === key ? null : current))}
                onNext={fields.length > 1 ? () => fields[(i + 1) % fields.length].input.current?.focus() : undefined}
                testID={`param-${key}`}
              />
            </View>
          );
        })}
      </View>
      {message !== '' && <Alert text={message} variant="caption" style={styles.message} testID="size-message" />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  field: { flexGrow: 1, gap: space.xs / 2 },
  message: { marginTop: space.xs },
});
