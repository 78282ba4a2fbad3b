import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../theme/theme';
import { Txt } from '../Text/Txt';
import { isSecondTap, noteDialogChange } from './doubleTap';
import { IconButton } from './IconButton';
import { useDialogKeys } from './useDialogKeys';

interface Props {
  visible: boolean;
  title: string;
  /** Called by the close button, a tap outside, Android's or the browser's Back, and Escape. */
  onClose(): void;
  children?: ReactNode;
  /** Buttons, the main one last. */
  actions?: ReactNode;
}

export function Dialog({ visible, title, onClose, children, actions }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useDialogKeys(visible, onClose);
  useLayoutEffect(() => {
    if (!visible) return;
    noteDialogChange();
    return noteDialogChange;
  }, [visible]);
  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={(event) => isSecondTap(event) || onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { marginTop: top + space.s, marginBottom: bottom + space.s }]}
        >
          <View style={styles.head}>
            <Txt variant="title" role="heading" style={styles.title}>
              {title}
            </Txt>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
            {actions && <View style={styles.actions}>{actions}</View>}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    backgroundColor: colors.scrim,
  },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 420, borderRadius: radius.sheet, backgroundColor: colors.paper },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.l },
  title: { flex: 1 },
  body: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.l },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.s },
});
