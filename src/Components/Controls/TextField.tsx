import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, radius, space, textSize, TOUCH } from '../../theme/theme';
import { systemFont } from '../Text/Txt';

/** A box for the user's own words, which takes the system's keyboard and font. */
export const TextField = ({ style, ...rest }: TextInputProps & { ref?: Ref<TextInput> }) => (
  <TextInput placeholderTextColor={colors.quiet} style={[styles.field, style]} {...rest} />
);

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.white,
    color: colors.ink,
    fontFamily: systemFont(),
    fontSize: textSize.body,
  },
});
