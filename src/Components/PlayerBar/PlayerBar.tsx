import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme/theme';
import { Button } from '../Controls/Button';
import { Txt } from '../Text/Txt';
import type { Playhead } from './Playhead';
import { Scrubber } from './Scrubber';
import { usePlayer } from './usePlayer';

interface Props {
  playhead: Playhead;
  seconds: number;
  /** Called once each time the motion stops, with the time that it stopped at. */
  onRest(t: number): void;
  /** True where playing folds the figure up, and going back lays it flat. */
  folds?: boolean;
  playLabel?: string;
  backLabel?: string;
  autoPlay?: boolean;
  /** Why there is nothing to play. */
  disabledReason?: string;
}

/** Plays a motion either way, pauses it, and lets a finger scrub through it. */
export function PlayerBar({
  playhead,
  seconds,
  onRest,
  folds = false,
  playLabel,
  backLabel,
  autoPlay = false,
  disabledReason,
}: Props) {
  const { t } = useTranslation();
  const { running, rested, toggle, hold, rest } = usePlayer(playhead, seconds, onRest, autoPlay);
  const atStart = useSyncExternalStore(
    (listener) => playhead.subscribe(listener),
    () => playhead.value === 0,
  );
  const playing = running === 'forward';

  return (
    <View style={styles.bar}>
      <Button
        kind="primary"
        label={playing ? t('unfolding.pause') : (playLabel ?? t(folds ? 'unfolding.fold' : 'unfolding.unfold'))}
        disabled={disabledReason !== undefined}
        onPress={() => toggle('forward')}
        testID="unfold"
      />
      {disabledReason === undefined ? (
        <>
          <Scrubber playhead={playhead} rested={atStart ? 0 : rested} onHold={hold} onRelease={rest} />
          <Button
            label={
              running === 'back'
                ? t('unfolding.pause')
                : (backLabel ?? t(folds ? 'unfolding.unfold' : 'unfolding.fold'))
            }
            disabled={atStart}
            onPress={() => toggle('back')}
            testID="fold-back"
          />
        </>
      ) : (
        <Txt variant="caption" color={colors.quiet} style={styles.reason}>
          {disabledReason}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  reason: { flex: 1 },
});
