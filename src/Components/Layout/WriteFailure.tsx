import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { abandonWrites, retryFailedWrites } from '../../state/writes';
import { colors, space } from '../../theme/theme';
import { Button } from '../Controls/Button';
import { BarText } from '../Text/ScaleProvider';
import { Alert } from '../Text/Status';

/** Narrower than this, the words take a row of their own. */
const LEAST_TEXT_WIDTH = 90;

function WriteFailure({ names }: { names: string[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} testID="write-failure" style={styles.bar}>
      <BarText>
        <Alert variant="caption" text={t('scenes.writeFailed')} style={styles.text} />
        <View style={styles.actions}>
          <Button kind="quiet" label={t('scenes.giveUp')} onPress={() => dispatch(abandonWrites(names))} />
          <Button kind="primary" label={t('scenes.retry')} onPress={() => dispatch(retryFailedWrites())} />
        </View>
      </BarText>
    </SafeAreaView>
  );
}

/** The screens, which make room for a report of failed writes, since the ways to free space must stay in reach. */
export function AboveWriteFailure({ children }: { children: ReactNode }) {
  const failedWrites = useAppSelector((state) => state.notices.failedWrites);
  return (
    <>
      {/* Measures the safe area afresh: while the bar shows, it is the one to keep clear of the home indicator. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      {failedWrites.length > 0 && <WriteFailure names={failedWrites} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.error,
    backgroundColor: colors.white,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_TEXT_WIDTH },
  actions: { flexDirection: 'row' },
});
