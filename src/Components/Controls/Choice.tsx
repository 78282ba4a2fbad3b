import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Expr } from '../../notation/expr';
import { colors, radius, space, TOUCH } from '../../theme/theme';
import { MathText } from '../Notation/MathText';
import { Txt } from '../Text/Txt';
import { memoControl } from './memoControl';
import { Tappable } from './Tappable';

interface Option {
  label: string;
  /** Is shown typeset, and the label is then only spoken. */
  expr?: Expr;
  disabled?: boolean;
  testID?: string;
}

interface ChipProps extends Option {
  checked: boolean;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

const Chip = memoControl(function Chip({ label, expr, checked, ...rest }: ChipProps) {
  const color = checked ? colors.accent : colors.ink;
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked]}
      {...rest}
    >
      {expr ? (
        <MathText expr={expr} color={color} />
      ) : (
        <Txt variant={checked ? 'strong' : 'body'} color={color}>
          {label}
        </Txt>
      )}
    </Tappable>
  );
});

interface Props<Value> {
  /** The spoken name of the group. */
  label: string;
  options: readonly (Option & { value: Value })[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  /** Scrolls sideways where wrapping would fill the panel. */
  oneLine?: boolean;
}

/** One of a few, as chips that wrap. */
export function Choice<Value extends string | number>({ label, options, value, onChange, oneLine }: Props<Value>) {
  const scroller = useRef<ScrollView>(null);
  const reveal = useCallback(
    ({ nativeEvent }: LayoutChangeEvent) =>
      scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * TOUCH), animated: false }),
    [],
  );
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !oneLine && styles.wrap]}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={own}
          {...option}
          checked={own === value}
          onPress={() => onChange(own)}
          onLayout={own === value && oneLine ? reveal : undefined}
        />
      ))}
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
