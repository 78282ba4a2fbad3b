import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../theme/theme';
import { Icon, type IconName } from '../Controls/Icon';
import { Tappable } from '../Controls/Tappable';
import { ScaleProvider } from '../Text/ScaleProvider';
import { Txt } from '../Text/Txt';

/** The captions keep one size whatever the system's, since larger buttons would cover the figure. */
const CAPTION_SCALE = 0.85;

interface CornerProps {
  name: IconName & ('reset' | 'labels' | 'oblique');
  corner: ViewStyle;
  /** Given, it makes the button a switch. */
  on?: boolean;
  onPress(): void;
}

function CornerButton({ name, corner, on, onPress }: CornerProps) {
  const { t } = useTranslation();
  const color = on ? colors.accent : colors.quiet;
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={t(`figure.${name}`)}
      aria-checked={on}
      onPress={() => onPress()}
      style={[styles.button, corner]}
      testID={`view-${name}`}
    >
      <Icon name={name} size={22} color={color} />
      <Txt variant="caption" color={color}>
        {t(`figure.${name}`)}
      </Txt>
    </Tappable>
  );
}

interface Props {
  onReset(): void;
  /** Null where the figure has no letters. */
  showLabels?: boolean | null;
  onShowLabels?(shown: boolean): void;
  /** Null where the figure has no oblique drawing. */
  oblique?: boolean | null;
  onOblique?(oblique: boolean): void;
}

/** The figure's own buttons, in the corners of the canvas, which the stage keeps free. A switch that is not given is left out. */
export const ViewButtons = memo(function ViewButtons({
  onReset,
  showLabels = null,
  onShowLabels,
  oblique = null,
  onOblique,
}: Props) {
  return (
    <ScaleProvider scale={CAPTION_SCALE}>
      {oblique !== null && (
        <CornerButton name="oblique" corner={styles.topLeft} on={oblique} onPress={() => onOblique?.(!oblique)} />
      )}
      <CornerButton name="reset" corner={styles.topRight} onPress={onReset} />
      {showLabels !== null && (
        <CornerButton
          name="labels"
          corner={styles.bottomRight}
          on={showLabels}
          onPress={() => onShowLabels?.(!showLabels)}
        />
      )}
    </ScaleProvider>
  );
});

const styles = StyleSheet.create({
  button: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  topLeft: { top: space.xs, left: space.xs },
  topRight: { top: space.xs, right: space.xs },
  bottomRight: { bottom: 0, right: space.xs },
});
