import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../Components/Controls/Button';
import { Toggle } from '../../Components/Controls/Toggle';
import { Note } from '../../Components/Layout/Note';
import { Txt } from '../../Components/Text/Txt';
import { formulaRows, workingOf } from '../../geometry/solids/formulaRows';
import type { Solid } from '../../geometry/solids/registry';
import { colors, space } from '../../theme/theme';
import { type Cover, coveredIn, coverOf, revealedOf } from '../../tools/viewer/cover';
import { FormulaLine } from './FormulaLine';

interface Props {
  solid: Solid;
  /** The key of the measure whose working is open, and which the figure marks. */
  chosen: string | null;
  onChoose(key: string | null): void;
  /** Asks to type a quantity's value. */
  onGive(key: string): void;
  cover?: Cover;
  onCover(cover?: Cover): void;
}

/** Every measure of a solid. A teacher can cover the values, and reveal them one by one. */
export const FormulaCard = memo(function FormulaCard({ solid, chosen, onChoose, onGive, cover, onCover }: Props) {
  const { t } = useTranslation();
  const rows = useMemo(() => formulaRows(solid), [solid]);
  const isCovered = coveredIn(solid, cover);
  const others = solid.kind.otherGivens?.filter(({ key }) => !solid.givens?.includes(key)) ?? [];

  function press(key: string) {
    if (cover && isCovered(key)) onCover(coverOf(solid, [...revealedOf(solid, cover), key]));
    else onChoose(key === chosen ? null : key);
  }

  return (
    <View>
      <View style={styles.head}>
        <Txt variant="strong" role="heading" aria-level={2}>
          {t('formulas.title')}
        </Txt>
        <Toggle
          label={t('formulas.cover')}
          variant="caption"
          value={cover !== undefined}
          onChange={(on) => onCover(on ? coverOf(solid) : undefined)}
          testID="cover-values"
        />
      </View>
      {rows.map((row) => (
        <FormulaLine
          key={row.key}
          row={row}
          covered={isCovered(row.key)}
          working={row.key === chosen && !isCovered(row.key) ? workingOf(solid, row.key, isCovered) : null}
          onGive={() => onGive(row.key)}
          onPress={() => press(row.key)}
        />
      ))}
      {others.length > 0 && (
        <View style={styles.others}>
          <Note>{t('formulas.otherGivens')}</Note>
          {others.map(({ key, name }) => (
            <Button key={key} kind="quiet" label={t(name)} onPress={() => onGive(key)} testID={`give-${key}`} />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    borderBottomWidth: 1,
    borderColor: colors.ink,
  },
});
