import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme/theme';
import { Txt } from '../Text/Txt';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { Tappable } from './Tappable';

const KINDS = {
  primary: { ink: colors.white, ground: colors.accent, border: colors.accent, pressed: colors.accentPressed },
  plain: { ink: colors.ink, ground: 'transparent', border: colors.outline, pressed: colors.rule },
  quiet: { ink: colors.accent, ground: 'transparent', border: 'transparent', pressed: colors.tint },
};

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner, and ignores taps. */
  busy?: boolean;
  testID?: string;
}

export const Button = memoControl(function Button({
  label,
  onPress,
  kind = 'plain',
  icon,
  disabled,
  busy,
  testID,
}: Props) {
  const { ink, ground, border, pressed } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      pressedColor={pressed}
      style={[styles.button, { backgroundColor: ground, borderColor: border }]}
      testID={testID}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Txt variant={kind === 'primary' ? 'strong' : 'body'} color={ink} style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
