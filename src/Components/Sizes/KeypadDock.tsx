import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import type { TextKey } from '../../locales/keys';
import { symbol } from '../../notation/expr';
import { colors, radius, space, TOUCH } from '../../theme/theme';
import { Icon } from '../Controls/Icon';
import { KEEP_FOCUS, Tappable } from '../Controls/Tappable';
import { MathText } from '../Notation/MathText';
import { ScaleProvider } from '../Text/ScaleProvider';
import { Txt } from '../Text/Txt';
import { useKeypadTarget } from './KeypadProvider';

const COLUMNS = 7;
const FACE_SIZE = 22;
const NAMES: Partial<Record<string, TextKey>> = {
  '√': 'sizes.root',
  '/': 'sizes.slash',
  '.': 'sizes.point',
  π: 'sizes.pi',
  '+': 'sizes.plus',
  '-': 'sizes.minus',
  '(': 'sizes.open',
  ')': 'sizes.close',
};

/** The least width in which every key is large enough. */
export const KEYPAD_WIDTH = COLUMNS * TOUCH + 2 * space.xs;

interface KeyProps {
  id: string;
  label: string;
  ground?: string;
  onPress?(): void;
  children: ReactNode;
}

/** The whole cell takes the tap, so keys are large enough although they are drawn apart. */
const Key = ({ id, label, ground = colors.white, onPress, children }: KeyProps) => (
  <Tappable
    aria-label={label}
    disabled={!onPress}
    onPress={onPress}
    tabIndex={Platform.OS === 'web' ? -1 : undefined}
    style={[styles.key, { backgroundColor: ground }]}
    pressedColor={ground === colors.accent ? colors.accentPressed : colors.outline}
    testID={`key-${id}`}
  >
    {children}
  </Tappable>
);

/** The keypad of the size fields, three rows high. It shows while one of them has the focus. */
export const KeypadDock = memo(function KeypadDock() {
  const { t } = useTranslation();
  const target = useKeypadTarget();

  useEffect(() => {
    if (!target || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      Keyboard.dismiss();
      return true;
    });
    return () => back.remove();
  }, [target]);

  if (!target) return null;
  const typing = (characters: string) =>
    [...characters].map((key) => {
      const name = NAMES[key];
      return (
        <Key key={key} id={key} label={name ? t(name) : key} onPress={() => target.type(key)}>
          {key === '√' ? <Icon name="root" /> : <MathText expr={symbol(key.replace('-', '−'))} size={FACE_SIZE} />}
        </Key>
      );
    });

  // Like the system's keyboard, it keeps its size when text is enlarged.
  return (
    <ScaleProvider scale={1}>
      <View role="group" aria-label={t('sizes.keypad')} style={styles.keypad} testID="keypad" {...KEEP_FOCUS}>
        {typing('123√()')}
        <Key id="delete" label={t('sizes.delete')} ground={colors.rule} onPress={() => target.type(null)}>
          <Icon name="backspace" />
        </Key>
        {typing('456/+-')}
        <Key id="next" label={t('sizes.next')} ground={colors.rule} onPress={target.next}>
          <Txt variant="caption">{t('sizes.next')}</Txt>
        </Key>
        {typing('7890.π')}
        <Key id="done" label={t('sizes.done')} ground={colors.accent} onPress={target.done}>
          <Txt variant="strong" color={colors.white}>
            {t('sizes.done')}
          </Txt>
        </Key>
      </View>
    </ScaleProvider>
  );
});

const styles = StyleSheet.create({
  keypad: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs / 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
    backgroundColor: colors.tint,
  },
  key: {
    width: `${Math.floor(1e4 / COLUMNS) / 100}%`,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: space.xs / 2,
    borderColor: colors.tint,
    borderRadius: radius.control + space.xs / 2,
  },
});
