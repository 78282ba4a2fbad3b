import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Expr } from '../../notation/expr';
import { colors, radius, space, TOUCH } from '../../theme/theme';
import { MathText } from '../Notation/MathText';
import { Txt } from '../Text/Txt';
import { Icon } from './Icon';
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
  /** Scrolls sideways where wrapping would fill the panel. If not all fit, a button at the end lays them all out. */
  oneLine?: boolean;
}

/** One of a few, as chips that wrap. */
export function Choice<Value extends string | number>({ label, options, value, onChange, oneLine }: Props<Value>) {
  const { t } = useTranslation();
  const [spread, setSpread] = useState(false);
  const [room, setRoom] = useState(0);
  const [length, setLength] = useState(0);
  const scrolls = oneLine && !spread;
  const scroller = useRef<ScrollView>(null);
  const chosenAt = useRef(0);
  const reveal = useCallback((chosen?: LayoutChangeEvent) => {
    chosenAt.current = chosen?.nativeEvent.layout.x ?? chosenAt.current;
    scroller.current?.scrollTo({ x: Math.max(0, chosenAt.current - 2 * TOUCH), animated: false });
  }, []);
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scrolls && styles.wrap]}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={own}
          {...option}
          checked={own === value}
          onPress={() => {
            setSpread(false);
            onChange(own);
          }}
          onLayout={own === value && scrolls ? reveal : undefined}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <View style={styles.line} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={setLength}
        onLayout={() => reveal()}
      >
        {chips}
      </ScrollView>
      {room > 0 && length > Math.ceil(room) && (
        <Tappable
          aria-label={t('common.showAll')}
          aria-expanded={false}
          onPress={() => setSpread(true)}
          style={styles.more}
          testID="show-all"
        >
          <Txt color={colors.accent}>{t('common.showAll')}</Txt>
          <Icon name="down" size={16} color={colors.accent} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.s },
  wrap: { flexWrap: 'wrap' },
  line: { flexDirection: 'row' },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.s,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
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
