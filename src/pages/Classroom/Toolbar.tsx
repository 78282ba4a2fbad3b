import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../Components/Controls/IconButton';
import type { Board } from '../../Components/Ink/Board';
import { type Loss, useUnsavedWork } from '../../Components/Layout/unsavedWork';
import { BarText } from '../../Components/Text/ScaleProvider';
import { colors, space } from '../../theme/theme';

const MODES = ['turn', 'pen', 'eraser'] as const;

export type Mode = (typeof MODES)[number];

const UNSAVED: Loss = { title: 'classroom.leave.title', text: 'classroom.leave.text', go: 'classroom.leave.go' };

interface Props {
  board: Board;
  mode: Mode;
  onMode(mode: Mode): void;
  /** It shares the row where there is room, and otherwise goes above it. */
  player?: ReactNode;
  /** The buttons at its end. */
  children: ReactNode;
}

/** Seven buttons, which make one row on the narrowest phone. */
export function Toolbar({ board, mode, onMode, player, children }: Props) {
  const { t } = useTranslation();
  const canUndo = useSyncExternalStore(board.subscribe, () => board.canUndo);
  const isEmpty = useSyncExternalStore(board.subscribe, () => board.strokes.length === 0);
  // Here, so that a stroke renders this bar and not the whole page.
  useUnsavedWork(useSyncExternalStore(board.subscribe, () => board.hasUnsavedChanges) ? UNSAVED : null);
  return (
    <View style={styles.bar}>
      <View style={styles.group}>
        {MODES.map((name) => (
          <IconButton
            key={name}
            icon={name}
            label={t(`classroom.modes.${name}`)}
            selected={mode === name}
            onPress={() => onMode(name)}
            testID={`mode-${name}`}
          />
        ))}
      </View>
      <View style={styles.group}>
        <IconButton icon="undo" label={t('classroom.undo')} disabled={!canUndo} onPress={() => board.undo()} />
        <IconButton icon="trash" label={t('classroom.clear')} disabled={isEmpty} onPress={() => board.clear()} />
      </View>
      <View style={styles.group}>{children}</View>
      {player && (
        <View style={styles.player}>
          <BarText>{player}</BarText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
  group: { flexDirection: 'row' },
  player: { flexGrow: 1, flexShrink: 1, flexBasis: 300, paddingHorizontal: space.s, paddingVertical: space.xs },
});
