import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme/theme';
import { Txt, type Variant } from '../Text/Txt';
import { Tappable } from './Tappable';

const KNOB = 18;

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  variant?: Variant;
  testID?: string;
}

/** A switch whose label is part of its target. */
export const Toggle = ({ label, value, onChange, variant, testID }: Props) => (
  <Tappable
    role="switch"
    aria-label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    pressedColor={colors.tint}
    style={styles.row}
    testID={testID}
  >
    <Txt variant={variant} style={styles.label}>
      {label}
    </Txt>
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.knob} />
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, borderRadius: radius.control },
  label: { flexGrow: 1, flexShrink: 1 },
  track: { width: 42, padding: 3, borderRadius: KNOB, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB, backgroundColor: colors.white },
});
