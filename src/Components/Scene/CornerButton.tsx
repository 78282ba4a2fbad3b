import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme/theme';
import { Icon, type IconName } from '../Controls/Icon';
import { CAPTION_SCALE } from '../Controls/IconButton';
import { Tappable } from '../Controls/Tappable';
import { ScaleProvider } from '../Text/ScaleProvider';
import { Txt } from '../Text/Txt';

interface Props {
  icon: IconName;
  label: string;
  corner: keyof typeof corners;
  /** Given, it makes the button a switch. */
  on?: boolean;
  onPress(): void;
  testID: string;
}

/** A captioned button in a corner of the canvas, which the stage keeps free. */
export function CornerButton({ icon, label, corner, on, onPress, testID }: Props) {
  const color = on ? colors.accent : colors.quiet;
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      onPress={() => onPress()}
      style={[styles.button, corners[corner]]}
      testID={testID}
    >
      <Icon name={icon} size={22} color={color} />
      <ScaleProvider scale={CAPTION_SCALE}>
        <Txt variant="caption" color={color}>
          {label}
        </Txt>
      </ScaleProvider>
    </Tappable>
  );
}

const corners = StyleSheet.create({
  topLeft: { top: space.xs, left: space.xs },
  topRight: { top: space.xs, right: space.xs },
  bottomLeft: { bottom: 0, left: space.xs },
  bottomRight: { bottom: 0, right: space.xs },
});

const styles = StyleSheet.create({
  button: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
