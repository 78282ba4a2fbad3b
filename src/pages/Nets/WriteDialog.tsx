import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { Dialog } from '../../Components/Controls/Dialog';
import { SquareGrid } from '../../Components/Controls/SquareGrid';
import { Note } from '../../Components/Layout/Note';
import { Status } from '../../Components/Text/Status';
import { systemFont } from '../../Components/Text/Txt';
import { indexAt, inReadingOrder, oriented } from '../../geometry/nets/cells';
import { dealtOut, FACE_LIMIT, readFace } from '../../reading/readFace';
import { colors, textSize, TOUCH } from '../../theme/theme';
import { squaresOf, type FoldState, type Writing } from '../../tools/nets/state';

/** By the number of clockwise quarter turns. */
const HEADINGS = ['up', 'right', 'down', 'left'] as const;

interface Props {
  state: FoldState;
  onWrite(writings: Writing[]): void;
  onClose(): void;
}

const replaced = <Item,>(items: readonly Item[], index: number, item: Item) =>
  items.map((old, i) => (i === index ? item : old));

/** A field on each square of the shape. */
export function WriteDialog({ state, onWrite, onClose }: Props) {
  const { t } = useTranslation();
  const cells = inReadingOrder(squaresOf(state));
  const places = oriented(cells, 0);
  const before = cells.map((_, i) => state.writings?.find(({ on }) => indexAt(cells, ...on) === i));
  const [typed, setTyped] = useState(before.map((writing) => writing?.text ?? ''));
  const [turns, setTurns] = useState(before.map((writing) => writing?.turns ?? 0));
  const [current, setCurrent] = useState(0);
  const [message, setMessage] = useState('');
  const changed = before.some((writing, i) => typed[i] !== (writing?.text ?? '') || turns[i] !== (writing?.turns ?? 0));

  // The texts are read only now, because pinyin that is still being composed is too long for a face.
  function submit() {
    const writings: Writing[] = [];
    for (const [i, reading] of dealtOut(typed).map(readFace).entries()) {
      if ('fault' in reading) {
        setCurrent(i);
        return setMessage(t(`nets.faults.${reading.fault}`, { character: reading.character, limit: FACE_LIMIT }));
      }
      if (reading.text) writings.push({ on: cells[i], ...reading, turns: turns[i] });
    }
    onWrite(writings);
    onClose();
  }

  function field(row: number, column: number) {
    const i = indexAt(places, row, column);
    if (i < 0) return <View style={styles.square} />;
    return (
      <TextInput
        aria-label={t('nets.square', { row: row + 1, column: column + 1 })}
        defaultValue={before[i]?.text}
        onChangeText={(text) => {
          setTyped((texts) => replaced(texts, i, text));
          setMessage('');
        }}
        onFocus={() => setCurrent(i)}
        allowFontScaling={false}
        autoCapitalize="none"
        selectTextOnFocus
        style={[
          styles.square,
          styles.field,
          i === current && styles.current,
          { transform: [{ rotate: `${90 * turns[i]}deg` }] },
        ]}
        testID={`face-${i}`}
      />
    );
  }

  const [rows, columns] = [0, 1].map((axis) => Math.max(...places.map((place) => place[axis])) + 1);
  return (
    <Dialog
      visible
      title={t('nets.write')}
      onClose={() => (changed ? setMessage(t('nets.undecided')) : onClose())}
      actions={
        <>
          <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
          <Button kind="primary" label={t('nets.done')} onPress={submit} testID="write-done" />
        </>
      }
    >
      <Note>{t('nets.writeHint')}</Note>
      <SquareGrid label={t('nets.title')} rows={rows} columns={columns}>
        {field}
      </SquareGrid>
      <Choice
        label={t('nets.heading')}
        options={HEADINGS.map((name, value) => ({
          value,
          label: t(`nets.headings.${name}`),
          testID: `heading-${name}`,
        }))}
        value={turns[current]}
        onChange={(value) => setTurns(replaced(turns, current, value))}
      />
      {message !== '' && <Status role="alert" userText color={colors.error} text={message} testID="write-fault" />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  square: { width: TOUCH, height: TOUCH },
  field: {
    padding: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
    textAlign: 'center',
    color: colors.ink,
    fontFamily: systemFont(),
    fontSize: textSize.body,
  },
  current: { borderWidth: 2, borderColor: colors.accent },
});
