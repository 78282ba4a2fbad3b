import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme/theme';
import { Header, type HeaderProps } from './Header';
import { Notice } from './Notice';

/** Lines longer than this are hard to read on a tablet. */
const COLUMN = 720;

interface Props extends HeaderProps {
  /** Off for a page that has its own list. Its children then fill the page, without padding. */
  scroll?: boolean;
  children: ReactNode;
}

/** A header over a scrolling column, clear of the safe areas. */
export function Page({ title, actions, scroll = true, children }: Props) {
  const { left, right, bottom } = useSafeAreaInsets();
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: bottom };
  return (
    <View style={styles.page}>
      <Header title={title} actions={actions} />
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={insets}>
          <View style={styles.column}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.page, insets]}>{children}</View>
      )}
      <Notice at="foot" />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.paper },
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN, gap: space.xl, padding: space.l },
});
