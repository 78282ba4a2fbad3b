import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/theme';
import { Txt } from '../Text/Txt';

export const TitledGroup = ({ title, children }: { title: string; children: ReactNode }) => (
  <View style={styles.section}>
    <Txt variant="strong" role="heading" aria-level={2}>
      {title}
    </Txt>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: space.s } });
