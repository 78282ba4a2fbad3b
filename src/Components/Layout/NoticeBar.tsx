import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { notices } from '../../state/notices';
import { abandonWrites, retryFailedWrites } from '../../state/writes';
import { colors, radius, space } from '../../theme/theme';
import { Button } from '../Controls/Button';
import { useSpoken } from '../Text/speech';
import { Alert } from '../Text/Status';
import { Txt } from '../Text/Txt';

const READING_MS = { least: 1500, perCharacter: 150 };

function Message({ text, onRead }: { text: string; onRead(): void }) {
  useSpoken(text);
  useEffect(() => {
    const timer = setTimeout(onRead, READING_MS.least + READING_MS.perCharacter * text.length);
    return () => clearTimeout(timer);
  });
  return (
    <View role="status" style={styles.message}>
      <Txt color={colors.paper}>{text}</Txt>
    </View>
  );
}

function WriteFailure({ names }: { names: string[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View testID="write-failure" style={styles.failure}>
      <Alert text={t('scenes.writeFailed')} />
      <View style={styles.actions}>
        <Button kind="quiet" label={t('scenes.giveUp')} onPress={() => dispatch(abandonWrites(names))} />
        <Button kind="primary" label={t('scenes.retry')} onPress={() => dispatch(retryFailedWrites())} />
      </View>
    </View>
  );
}

/** Passing messages and failed writes, at the foot of whatever screen is open. */
export function NoticeBar() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { message, failedWrites } = useAppSelector((state) => state.notices);
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { bottom, left, right }]}>
      {message && <Message text={t(message.key)} onRead={() => dispatch(notices.actions.faded())} />}
      {failedWrites.length > 0 && <WriteFailure names={failedWrites} />}
    </View>
  );
}

const box = { maxWidth: 480, margin: space.m, paddingHorizontal: space.l, borderRadius: radius.control };

const styles = StyleSheet.create({
  bar: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  message: { ...box, paddingVertical: space.s, backgroundColor: colors.ink, pointerEvents: 'none' },
  failure: {
    ...box,
    gap: space.s,
    paddingVertical: space.m,
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: colors.white,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.s },
});
