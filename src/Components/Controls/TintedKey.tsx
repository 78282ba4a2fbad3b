import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius } from '../../theme/theme';
import { Tappable } from './Tappable';

/** A key without a border, for a sign, a number or a point's name. */
export const TintedKey = ({ style, ...rest }: ComponentProps<typeof Tappable>) => (
  <Tappable style={[styles.key, style]} {...rest} />
);

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control, backgroundColor: colors.tint },
});
