import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme/theme';
import { ScaleProvider } from '../Text/ScaleProvider';
import { Txt } from '../Text/Txt';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { Tappable } from './Tappable';

/** An icon's caption keeps one size whatever the system's, since a larger button would take room from the figure. */
export const CAPTION_SCALE = 0.85;

interface Props {
  icon: IconName;
  label: string;
  /** Writes the label under the icon, for an icon that does not explain itself. */
  captioned?: boolean;
  onPress(): void;
  /** Given, it makes the button a switch that is on or off. */
  selected?: boolean;
  disabled?: boolean;
  testID?: string;
}

export const IconButton = memoControl(({ icon, label, captioned, onPress, selected, disabled, testID }: Props) => (
  <Tappable
    role={selected === undefined ? 'button' : 'switch'}
    aria-label={label}
    aria-checked={selected}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.button, selected && styles.selected]}
    testID={testID}
  >
    <Icon name={icon} color={selected ? colors.accent : colors.ink} />
    {captioned && (
      <ScaleProvider scale={CAPTION_SCALE}>
        <Txt variant="caption">{label}</Txt>
      </ScaleProvider>
    )}
  </Tappable>
));

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  selected: { backgroundColor: colors.accentWash },
});
