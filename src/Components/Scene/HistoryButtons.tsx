import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { redone, undone, type History } from '../../state/history';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeHistory } from '../../state/openScenes';
import { space } from '../../theme/theme';
import { IconButton } from '../Controls/IconButton';
import { useSceneRoute } from './useSceneRoute';

/** Undo and redo in a corner of the figure. A scene that has not been changed shows neither. */
export const HistoryButtons = memo(function HistoryButtons() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { key } = useSceneRoute();
  const canUndo = useAppSelector((state) => Boolean(state.openScenes.byRoute[key]?.past.length));
  const canRedo = useAppSelector((state) => Boolean(state.openScenes.byRoute[key]?.future.length));

  function step(change: (history: History) => History) {
    Keyboard.dismiss();
    dispatch(changeHistory(key, change));
  }

  if (!canUndo && !canRedo) return null;
  return (
    <View style={styles.corner}>
      {canRedo && <IconButton icon="redo" label={t('common.redo')} onPress={() => step(redone)} testID="redo" />}
      <IconButton icon="undo" label={t('common.undo')} disabled={!canUndo} onPress={() => step(undone)} testID="undo" />
    </View>
  );
});

const styles = StyleSheet.create({ corner: { position: 'absolute', bottom: 0, left: space.xs } });
