import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import type { Exact } from '../../exact/Exact';
import { exactExpr } from '../../notation/exactExpr';
import { number } from '../../notation/expr';
import { colors, radius, space, textSize, TOUCH } from '../../theme/theme';
import { MathText } from '../Notation/MathText';
import { useTextScale } from '../Text/ScaleProvider';
import { systemFont } from '../Text/Txt';
import { afterKey, type Selection } from './editing';
import { useSetKeypadTarget, type KeypadTarget } from './KeypadProvider';

const BORDER = 1;
const PLAIN_DECIMAL = /^(0|[1-9]\d*)(\.\d+)?$/;

interface Props {
  label: string;
  text: string;
  /** Null while the text cannot be read. */
  value: Exact | null;
  refused: boolean;
  focused: boolean;
  input: RefObject<TextInput | null>;
  area: RefObject<View | null>;
  onChangeText(text: string): void;
  onFocus(): void;
  onBlur(): void;
  onNext?(): void;
  testID: string;
}

/** A size's text input. Its value is typeset beside the text while it is edited, and over the text afterwards. */
export function SizeInput(props: Props) {
  const { label, text, value, refused, focused, input, area, onChangeText, onFocus, onBlur, onNext, testID } = props;
  const scale = useTextScale();
  const setTarget = useSetKeypadTarget();
  const selection = useRef<Selection>({ start: 0, end: 0 });
  // The input keeps its own selection, except from the focus or a key of the keypad until the next touch.
  const [moved, setMoved] = useState<Selection>();
  const latest = useRef(props);
  latest.current = props;

  const hasNext = onNext !== undefined;
  useEffect(() => {
    if (!focused) return;
    const target: KeypadTarget = {
      type(key) {
        const edited = afterKey(latest.current.text, selection.current, key);
        selection.current = { start: edited.caret, end: edited.caret };
        setMoved(selection.current);
        latest.current.onChangeText(edited.text);
      },
      next: hasNext ? () => latest.current.onNext?.() : undefined,
      done: () => input.current?.blur(),
      area: () => area.current,
    };
    setTarget(target);
    return () => setTarget((current) => (current === target ? null : current));
  }, [focused, hasNext, input, area, setTarget]);

  const plain = PLAIN_DECIMAL.test(text);
  const typeset = value && !(focused && plain) && <MathText expr={plain ? number(text) : exactExpr(value)} />;
  return (
    <View
      style={[
        styles.box,
        { minHeight: TOUCH * Math.sqrt(scale) + 2 * BORDER },
        focused && styles.focused,
        refused && styles.refused,
      ]}
    >
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={refused}
        value={text}
        selection={moved}
        onChangeText={(typed) => {
          setMoved(undefined);
          onChangeText(typed);
        }}
        onSelectionChange={({ nativeEvent }) => {
          // On a phone, the tap that gives the focus also places a caret, which must not undo selecting all.
          if (moved && Platform.OS !== 'web') return;
          selection.current = nativeEvent.selection;
          setMoved(undefined);
        }}
        onPressIn={() => setMoved(undefined)}
        onFocus={() => {
          selection.current = { start: 0, end: text.length };
          setMoved(selection.current);
          onFocus();
        }}
        onBlur={() => {
          setMoved(undefined);
          onBlur();
        }}
        selectTextOnFocus
        inputMode="none"
        showSoftInputOnFocus={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        allowFontScaling={false}
        style={[styles.input, { fontSize: textSize.math * scale }, typeset && !focused && StyleSheet.absoluteFill]}
        testID={testID}
      />
      {typeset && (
        <View aria-hidden style={focused ? styles.beside : styles.over} testID={`typeset-${testID}`}>
          {typeset}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: BORDER,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  refused: { borderColor: colors.error, outlineColor: colors.error, outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.s,
    paddingVertical: 0,
    color: colors.ink,
    fontFamily: systemFont(),
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  beside: { justifyContent: 'center', maxWidth: '45%', paddingHorizontal: space.xs, backgroundColor: colors.tint },
  over: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
});
