import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choice } from '../../../Components/Controls/Choice';
import { Note } from '../../../Components/Layout/Note';
import { Txt } from '../../../Components/Text/Txt';
import { GORE_COUNTS, type GoreCount } from '../../../geometry/unfolding/unfold';
import { space } from '../../../theme/theme';

const OPTIONS = GORE_COUNTS.map((count) => ({ value: count, label: String(count), testID: `gores-${count}` }));

/** Says that a sphere's net is an approximation, and sets how fine it is. */
export function GoreChoice({ value, onChange }: { value: GoreCount; onChange(gores: GoreCount): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Txt>{t('unfolding.gores')}</Txt>
        <Choice label={t('unfolding.gores')} options={OPTIONS} value={value} onChange={onChange} />
      </View>
      <Note>{t('unfolding.approximation')}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
});
