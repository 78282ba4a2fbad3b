import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Given, it makes the button a switch that is on or off. */
  selected?: boolean;
  disabled?: boolean;
  testID?: string;
}

export const IconButton = memoControl(({ icon, label, onPress, selected, disabled, testID }: Props) => (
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
  </Tappable>
));

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  selected: { backgroundColor: colors.accentWash },
});
