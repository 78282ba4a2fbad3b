import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../../Components/Controls/Icon';
import { Tappable } from '../../Components/Controls/Tappable';
import { MathText } from '../../Components/Notation/MathText';
import { useReveal } from '../../Components/Scene/PanelScrollView';
import { useTextScale } from '../../Components/Text/ScaleProvider';
import { Txt } from '../../Components/Text/Txt';
import type { FormulaRow } from '../../geometry/solids/formulaRows';
import { type Expr, row as sideBySide } from '../../notation/expr';
import { layoutTerms } from '../../notation/layout';
import { plainText } from '../../notation/plainText';
import { colors, radius, space, textSize } from '../../theme/theme';

/** Names up to five characters long leave the values in one column. */
const NAME_WIDTH = 5 * textSize.body;

/** The general formula, the sizes substituted and the result, with their equals signs one under another. */
function Working({ row: { key, symbol, formula, result }, substituted }: { row: FormulaRow; substituted: Expr }) {
  const general = sideBySide([symbol, formula]);
  const indent = { marginLeft: layoutTerms(general, 'subscript')[0].width * textSize.math * useTextScale() };
  return (
    <View style={styles.working} testID={`working-${key}`}>
      <MathText expr={general} />
      <View style={[styles.steps, indent]}>
        <MathText expr={substituted} />
        <MathText expr={result} color={colors.accent} />
      </View>
    </View>
  );
}

interface Props {
  row: FormulaRow;
  covered: boolean;
  /** Given while the row is open. */
  substituted: Expr | null;
  onPress(): void;
}

/** One row of the formula card. */
export function FormulaLine({ row, covered, substituted, onPress }: Props) {
  const { t } = useTranslation();
  const scale = useTextScale();
  const nameColumn = useMemo(() => ({ minWidth: NAME_WIDTH * scale }), [scale]);
  const name = t(row.name);
  const open = substituted !== null;
  const reveal = useReveal();
  const line = useRef<View>(null);
  // A row that grows under a tap is scrolled into view. One that grows because a size is being typed is not.
  const opening = useRef(false);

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
      <Tappable
        aria-label={covered ? t('formulas.covered', { name }) : name + plainText(row.result)}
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
          {covered && (
            <Txt variant="caption" color={colors.quiet} style={styles.cover}>
              {t('formulas.reveal')}
            </Txt>
          )}
          {!covered && !open && <MathText expr={sideBySide([row.symbol, row.result])} />}
        </View>
        {!covered && <Icon name={open ? 'up' : 'down'} size={16} color={colors.outline} />}
      </Tappable>
      {open && <Working row={row} substituted={substituted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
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
  working: {
    gap: space.xs,
    marginBottom: space.m,
    paddingLeft: space.m,
    borderLeftWidth: 2,
    borderColor: colors.accent,
  },
  steps: { gap: space.xs },
});
