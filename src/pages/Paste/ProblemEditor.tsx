import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../Components/Controls/Button';
import { TextField } from '../../Components/Controls/TextField';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { usePlainPhrase } from '../../Components/Notation/usePlainPhrase';
import type { Selection } from '../../Components/Sizes/editing';
import { Alert } from '../../Components/Text/Status';
import { failure, phrase } from '../../notation/phrase';
import { copiedText } from '../../services/clipboard';
import { space } from '../../theme/theme';
import type { NoFigure } from '../../tools/paste/subject';
import { MarkedText } from './MarkedText';
import { SignKeys } from './SignKeys';

/** Five lines, which leave the keys above the keyboard of a small phone. */
const BOX_HEIGHT = 132;

interface Props {
  text: string;
  onChange(text: string): void;
  /** What the main button says. */
  action: string;
  /** Returns why the text has no figure, if it has none. */
  onDraw(text: string): NoFigure | undefined;
}

/** The text box, with the signs that a phone's keyboard hides and the buttons that fill, empty and draw it. */
export function ProblemEditor({ text, onChange, action, onDraw }: Props) {
  const { t } = useTranslation();
  const plain = usePlainPhrase();
  const selection = useRef<Selection>(null);
  // The input keeps its own selection, except just after a key has moved it.
  const [moved, setMoved] = useState<Selection>();
  const [refused, setRefused] = useState<{ text: string; why?: NoFigure }>();
  /** What the last paste or clearing took away, until something is typed. */
  const [replaced, setReplaced] = useState('');
  const why = refused?.text === text ? refused.why : undefined;

  function edit(edited: string, caret?: Selection) {
    setMoved(caret);
    setReplaced('');
    onChange(edited);
  }

  function insert(sign: string) {
    const { start, end } = selection.current ?? { start: text.length, end: text.length };
    selection.current = { start: start + sign.length, end: start + sign.length };
    edit(text.slice(0, start) + sign + text.slice(end), selection.current);
  }

  function replace(whole: string) {
    // A second paste of the same text must keep what the first took away.
    if (whole === text) return;
    selection.current = null;
    edit(whole);
    if (whole !== replaced || whole === '') setReplaced(text);
  }

  async function paste() {
    const copied = await copiedText().catch(() => null);
    if (copied?.trim()) replace(copied);
    else
      setRefused({
        text,
        why: failure('clipboard', phrase(copied === null ? 'paste.noClipboard' : 'paste.nothingCopied')),
      });
  }

  function draw() {
    Keyboard.dismiss();
    setRefused({ text, why: onDraw(text) });
  }

  return (
    <View style={styles.editor}>
      <TextField
        multiline
        aria-label={t('paste.text')}
        placeholder={t('paste.placeholder')}
        value={text}
        selection={moved}
        onChangeText={(typed) => edit(typed)}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setMoved(undefined);
        }}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.box}
        testID="problem-text"
      />
      <SignKeys onKey={insert} />
      <WrapRow>
        <Button label={t('paste.paste')} onPress={paste} testID="problem-paste" />
        {replaced ? (
          <Button label={t('paste.restore')} onPress={() => replace(replaced)} testID="problem-restore" />
        ) : (
          <Button label={t('paste.clear')} disabled={!text} onPress={() => replace('')} testID="problem-clear" />
        )}
        <View style={styles.main}>
          <Button kind="primary" label={action} onPress={draw} testID="problem-draw" />
        </View>
      </WrapRow>
      {why && <Alert text={plain(why.reason)} testID="problem-refusal" />}
      {why?.clauses && <MarkedText text={text} clauses={why.clauses} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.s },
  box: { height: BOX_HEIGHT, paddingVertical: space.s, textAlignVertical: 'top' },
  main: { flexGrow: 1 },
});
