import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { redone, undone, type History } from '../../state/history';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeHistory } from '../../state/openScenes';
import { space, TOUCH } from '../../theme/theme';
import { CornerButton } from './CornerButton';
import { useSceneRoute } from './useSceneRoute';

/** Whether the screen's history has a step to undo, or to redo. */
export function useCanStep(toward: 'past' | 'future'): boolean {
  const { key } = useSceneRoute();
  return useAppSelector((state) => Boolean(state.openScenes.byRoute[key]?.[toward].length));
}

/** Undo and redo in a corner of the figure. Each shows only while it has a step to take. */
export const HistoryButtons = memo(function HistoryButtons() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { key } = useSceneRoute();
  const canUndo = useCanStep('past');
  const canRedo = useCanStep('future');

  function step(change: (history: History) => History) {
    Keyboard.dismiss();
    dispatch(changeHistory(key, change));
  }

  const button = (name: 'undo' | 'redo', change: (history: History) => History) => (
    <CornerButton
      icon={name}
      label={t(`common.${name}`)}
      corner="bottomLeft"
      onPress={() => step(change)}
      testID={name}
    />
  );
  return (
    <>
      {canUndo && button('undo', undone)}
      {canRedo && <View style={styles.above}>{button('redo', redone)}</View>}
    </>
  );
});

const styles = StyleSheet.create({
  above: { position: 'absolute', left: 0, bottom: TOUCH, width: space.xs + TOUCH, height: TOUCH },
});
