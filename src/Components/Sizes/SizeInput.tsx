import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import type { Phrase } from '../../notation/phrase';
import { degreesExpr } from '../../notation/realExpr';
import { colors, radius, space, textSize, TOUCH } from '../../theme/theme';
import { MathText } from '../Notation/MathText';
import { Sentence } from '../Notation/Sentence';
import { usePlainPhrase } from '../Notation/usePlainPhrase';
import { useTextScale } from '../Text/ScaleProvider';
import { systemFont } from '../Text/Txt';
import { afterKey, type Selection } from './editing';
import { useSetKeypadTarget, type KeypadTarget } from './KeypadProvider';
import { isPlainDecimal, sizeExpr, widthOf } from './sizeExpr';

const BORDER = 1;
/** What a field's width holds besides its text and its value, in points. */
const FRAME = 2 * (BORDER + space.s + space.xs);

interface Props {
  label: Phrase;
  text: string;
  unit?: 'degree';
  /** The width of the row of fields, once it is known. */
  room: number;
  refused: boolean;
  focused: boolean;
  input: RefObject<TextInput | null>;
  area: RefObject<View | null>;
  onChangeText(text: string): void;
  onFocus(): void;
  onBlur(): void;
  onNext?(): void;
  /** Takes the place of closing the keypad. */
  onDone?(): void;
  testID: string;
}

/** A size's label and text input. Its value is typeset beside the text while it is edited, and over the text afterwards. */
export function SizeInput(props: Props) {
  const { label, text, unit, room, refused, focused, input, area, onChangeText, onFocus, onBlur, onNext, testID } =
    props;
  const scale = useTextScale();
  const plain = usePlainPhrase();
  const field = useRef<View>(null);
  const setTarget = useSetKeypadTarget();
  const selection = useRef<Selection>({ start: 0, end: 0 });
  // The input keeps its own selection, except from the focus or a key of the keypad until the next touch.
  const [moved, setMoved] = useState<Selection>();
  const latest = useRef(props);
  latest.current = props;

  const selectAll = useCallback(() => {
    selection.current = { start: 0, end: latest.current.text.length };
    setMoved(selection.current);
  }, []);
  // A text that comes from the slider, or with another given, is typed over like the one that the focus found.
  const typed = useRef<string>(null);
  useEffect(() => {
    if (latest.current.focused && text !== typed.current) selectAll();
    typed.current = null;
  }, [text, testID, selectAll]);

  // An input that is removed while it has the focus sends no blur.
  useEffect(() => () => void (latest.current.focused && latest.current.onBlur()), []);

  const hasNext = onNext !== undefined;
  useEffect(() => {
    if (!focused) return;
    const target: KeypadTarget = {
      type(key) {
        const edited = afterKey(latest.current.text, selection.current, key);
        selection.current = { start: edited.caret, end: edited.caret };
        setMoved(selection.current);
        typed.current = edited.text;
        latest.current.onChangeText(edited.text);
      },
      next: hasNext ? () => latest.current.onNext?.() : undefined,
      done: () => (latest.current.onDone ? latest.current.onDone() : input.current?.blur()),
      area: () => area.current,
      field: () => field.current,
    };
    setTarget(target);
    return () => setTarget((current) => (current === target ? null : current));
  }, [focused, hasNext, input, area, setTarget]);

  const value = useMemo(() => {
    const expr = sizeExpr(text);
    return expr && unit ? degreesExpr(expr) : expr;
  }, [text, unit]);
  const typeset = focused && isPlainDecimal(text) ? null : value;
  // Fields share their row equally, until one needs more than its share. Then it grows, or takes another row.
  const needed = widthOf(focused || !typeset ? text : '', typeset) * textSize.math * scale + FRAME;
  const width = { flexBasis: TOUCH * scale, minWidth: Math.min(needed, room) };
  return (
    <View style={[styles.field, width]}>
      <View aria-hidden>
        <Sentence phrase={label} variant="caption" color={colors.quiet} />
      </View>
      <View
        ref={field}
        collapsable={false}
        style={[
          styles.box,
          { minHeight: TOUCH * Math.sqrt(scale) + 2 * BORDER },
          focused && styles.focused,
          refused && styles.refused,
        ]}
      >
        <TextInput
          ref={input}
          aria-label={plain(label)}
          aria-invalid={refused}
          value={text}
          selection={moved}
          onChangeText={(edited) => {
            setMoved(undefined);
            typed.current = edited;
            onChangeText(edited);
          }}
          onSelectionChange={({ nativeEvent }) => {
            // On a phone, the tap that gives the focus also places a caret, which must not undo selecting all.
            if (moved && Platform.OS !== 'web') return;
            selection.current = nativeEvent.selection;
            setMoved(undefined);
          }}
          onPressIn={() => setMoved(undefined)}
          onFocus={() => {
            selectAll();
            onFocus();
          }}
          onBlur={() => {
            setMoved(undefined);
            onBlur();
          }}
          onSubmitEditing={props.onDone}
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
            <MathText expr={typeset} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: space.xs / 2 },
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
  beside: { justifyContent: 'center', maxWidth: '50%', paddingHorizontal: space.xs, backgroundColor: colors.tint },
  over: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
});
