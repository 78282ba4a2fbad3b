import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { notices } from '../../state/notices';
import { colors, radius, space, TOUCH } from '../../theme/theme';
import { BarText } from '../Text/ScaleProvider';
import { useSpoken } from '../Text/speech';
import { Txt } from '../Text/Txt';

const READING_MS = { least: 1500, perCharacter: 150 };

function Message({ text }: { text: string }) {
  const dispatch = useAppDispatch();
  useSpoken(text);
  useEffect(() => {
    const duration = READING_MS.least + READING_MS.perCharacter * text.length;
    const timer = setTimeout(() => dispatch(notices.actions.faded()), duration);
    return () => clearTimeout(timer);
  });
  return (
    <View role="status" style={styles.message}>
      <BarText>
        <Txt color={colors.paper}>{text}</Txt>
      </BarText>
    </View>
  );
}

/**
 * A screen's place for the passing message, which covers no control. Over a figure it lies between the corner buttons.
 * At the foot of a list it takes room from the list.
 */
export const Notice = memo(function Notice({ at }: { at: 'figure' | 'foot' }) {
  const { t } = useTranslation();
  const message = useAppSelector((state) => state.notices.message);
  const { bottom } = useSafeAreaInsets();
  if (!useIsFocused() || !message) return null;
  return (
    <View style={at === 'figure' ? styles.figure : [styles.foot, { marginBottom: bottom }]}>
      <Message text={t(message.key)} />
    </View>
  );
});

const CORNER = TOUCH + space.m;

const styles = StyleSheet.create({
  figure: { position: 'absolute', top: space.xs, left: CORNER, right: CORNER, pointerEvents: 'none' },
  foot: { padding: space.s },
  message: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
});
