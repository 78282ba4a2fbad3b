import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../../Components/Controls/Icon';
import { Tappable } from '../../Components/Controls/Tappable';
import { Note } from '../../Components/Layout/Note';
import { MathText } from '../../Components/Notation/MathText';
import { useReveal } from '../../Components/Scene/PanelScrollView';
import { useTextScale } from '../../Components/Text/ScaleProvider';
import { Txt } from '../../Components/Text/Txt';
import type { FormulaRow, Working as Lines } from '../../geometry/solids/formulaRows';
import { row as sideBySide } from '../../notation/expr';
import { plainText } from '../../notation/plainText';
import { colors, radius, space, textSize } from '../../theme/theme';
import { Working } from './Working';

/** Names up to five characters long leave the values in one column. */
const NAME_WIDTH = 5 * textSize.body;

interface Props {
  row: FormulaRow;
  covered: boolean;
  /** Given while the row is open. */
  working: Lines | null;
  onPress(): void;
  /** Asks to type the row's value. */
  onGive(): void;
}

/** One row of the formula card. */
export function FormulaLine({ row, covered, working, onPress, onGive }: Props) {
  const { t } = useTranslation();
  const scale = useTextScale();
  const nameColumn = useMemo(() => ({ minWidth: NAME_WIDTH * scale }), [scale]);
  const name = t(row.name);
  const open = working !== null;
  const reveal = useReveal();
  const line = useRef<View>(null);
  // A row that starts open or grows under a tap is scrolled into view. One that grows because a size is being typed is not.
  const opening = useRef(open);

  function press() {
    Keyboard.dismiss();
    opening.current = !open && !covered;
    onPress();
  }

  function laidOut() {
    if (opening.current) reveal(line.current, 'top');
    opening.current = false;
  }

  return (
    <View ref={line} onLayout={laidOut} style={styles.line}>
      <View style={styles.head}>
        <Tappable
          aria-label={covered ? t('formulas.covered', { name }) : name + plainText(row.result)}
          accessibilityHint={row.given ? t('formulas.given') : undefined}
          aria-expanded={covered ? undefined : open}
          onPress={press}
          pressedColor={colors.tint}
          style={styles.summary}
          testID={`measure-${row.key}`}
        >
          <View style={styles.words}>
            <Txt variant={open ? 'strong' : 'body'} color={open ? colors.accent : colors.ink} style={nameColumn}>
              {name}
            </Txt>
            {covered && <Note style={styles.cover}>{t('formulas.reveal')}</Note>}
            {!covered && !open && <MathText expr={sideBySide([row.symbol, row.result])} />}
            {row.given && (
              <Txt variant="caption" color={colors.helper}>
                {t('formulas.given')}
              </Txt>
            )}
          </View>
          {!covered && <Icon name={open ? 'up' : 'down'} size={16} color={colors.outline} />}
        </Tappable>
        {open && !row.given && (
          <Tappable
            aria-label={t('formulas.giveNamed', { name })}
            onPress={() => onGive()}
            pressedColor={colors.tint}
            style={styles.give}
            testID={`give-${row.key}`}
          >
            <Txt color={colors.helper} style={styles.giveLabel}>
              {t('formulas.give')}
            </Txt>
          </Tappable>
        )}
      </View>
      {open && <Working row={row} working={working} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    paddingVertical: space.xs,
  },
  cover: {
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  giveLabel: {
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.helper,
    borderRadius: radius.control,
  },
  head: { flexDirection: 'row' },
  give: { justifyContent: 'center', paddingLeft: space.m },
});
