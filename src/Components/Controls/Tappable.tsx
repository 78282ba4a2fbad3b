import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors, TOUCH } from '../../theme/theme';
import { SpokenAsOne } from '../Text/speech';
import { isSecondTap } from './doubleTap';

/**
 * A press leaves the focus in a text field, as it does on a phone. Otherwise a browser closes the keypad as the finger
 * lands, and the control moves away from under it.
 */
export const KEEP_FOCUS = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedColor?: string;
}

/** What every control is made of: a button by default, large enough for a thumb, and darker while it is pressed. */
export function Tappable({ style, pressedColor = colors.rule, onPress, ...rest }: Props) {
  return (
    <SpokenAsOne value>
      <Pressable
        role="button"
        style={({ pressed }) => [
          styles.target,
          style,
          pressed && { backgroundColor: pressedColor },
          rest.disabled && styles.disabled,
        ]}
        onPress={(event) => isSecondTap(event) || onPress?.(event)}
        {...KEEP_FOCUS}
        {...rest}
      />
    </SpokenAsOne>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  disabled: { opacity: 0.4 },
});
