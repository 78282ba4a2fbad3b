import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Txt } from '../../Components/Text/Txt';
import type { SceneList } from '../../state/sceneList';
import { colors, space } from '../../theme/theme';
import { DeleteDialog } from './DeleteDialog';

/** Says how many scenes the list cannot show. Damaged ones can be deleted, while newer ones wait for an update. */
export function PassedOver({ list, onDelete }: { list: SceneList; onDelete(ids: string[]): void }) {
  const { t } = useTranslation();
  const [toDelete, setToDelete] = useState<string[] | null>(null);
  const reasons = (['damaged', 'newer'] as const).filter((reason) => list[reason].length > 0);
  return (
    <>
      {reasons.map((reason) => (
        <View key={reason} style={styles.note}>
          <Txt variant="caption" color={colors.error}>
            {t(`scenes.${reason}`, { number: list[reason].length })}
          </Txt>
          {reason === 'damaged' && (
            <Button label={t('scenes.deleteDamaged')} onPress={() => setToDelete(list.damaged)} />
          )}
        </View>
      ))}
      {toDelete && (
        <DeleteDialog
          question={t('scenes.deleteDamagedQuestion', { number: toDelete.length })}
          onClose={() => setToDelete(null)}
          onDelete={() => {
            setToDelete(null);
            onDelete(toDelete);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
});
