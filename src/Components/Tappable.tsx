import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors, TOUCH } from '../theme/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedColor?: string;
}

/** What every control is made of: a button by default, large enough for a thumb, and darker while it is pressed. */
export function Tappable({ style, pressedColor = colors.rule, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && { backgroundColor: pressedColor },
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  disabled: { opacity: 0.4 },
});
