import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Expr } from '../notation/expr';
import { colors, radius, space, TOUCH } from '../theme/theme';
import { MathText } from './MathText';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props<Value> {
  /** The spoken name of the group. */
  label: string;
  /** An option with `expr` shows it typeset, and its label is only spoken. */
  options: readonly { value: Value; label: string; expr?: Expr; disabled?: boolean; testID?: string }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  /** Scrolls sideways where wrapping would fill the panel. */
  oneLine?: boolean;
}

/** One of a few, as chips that wrap. */
export function Choice<Value extends string | number>({ label, options, value, onChange, oneLine }: Props<Value>) {
  const scroller = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * TOUCH), animated: false });
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !oneLine && styles.wrap]}>
      {options.map((option) => {
        const checked = option.value === value;
        const color = checked ? colors.accent : colors.ink;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={checked}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            onLayout={checked && oneLine ? reveal : undefined}
            style={[styles.chip, checked && styles.checked]}
            testID={option.testID}
          >
            {option.expr ? (
              <MathText expr={option.expr} color={color} />
            ) : (
              <Txt variant={checked ? 'strong' : 'body'} color={color}>
                {option.label}
              </Txt>
            )}
          </Tappable>
        );
      })}
    </View>
  );
  if (!oneLine) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.s },
  wrap: { flexWrap: 'wrap' },
  line: { flexGrow: 0 },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
