import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/theme';

interface Props {
  /** Without it, the parts of a line all take its height. */
  arrange?: 'centred' | 'spread';
  children: ReactNode;
}

/** Controls side by side, on as many lines as they need. */
export const WrapRow = ({ arrange, children }: Props) => (
  <View style={[styles.row, arrange && styles[arrange]]}>{children}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  centred: { alignItems: 'center' },
  spread: { alignItems: 'center', justifyContent: 'space-between' },
});
