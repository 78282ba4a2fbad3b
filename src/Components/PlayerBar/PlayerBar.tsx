import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme/theme';
import { Button } from '../Controls/Button';
import { IconButton } from '../Controls/IconButton';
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
  autoPlay?: boolean;
  /** Why there is nothing to play. */
  disabledReason?: string;
}

const UNFOLDING = { play: 'unfolding.unfold', back: 'unfolding.fold' } as const;
const FOLDING = { play: UNFOLDING.back, back: UNFOLDING.play };

/** Plays a motion either way, pauses it, steps through it, and lets a finger scrub through it. */
export function PlayerBar({ playhead, seconds, onRest, folds = false, autoPlay = false, disabledReason }: Props) {
  const { t } = useTranslation();
  const { isRunning, paused, rested, play, step, pause, hold, rest } = usePlayer(playhead, seconds, onRest, autoPlay);
  const subscribe = useCallback((listener: () => void) => playhead.subscribe(listener), [playhead]);
  /** 0 or 1 while the playhead is at that end. */
  const end = useSyncExternalStore(subscribe, () => (playhead.value % 1 === 0 ? playhead.value : null));
  const verbs = useSyncExternalStore(subscribe, () => playhead.course.verbs) ?? (folds ? FOLDING : UNFOLDING);
  const goesBack = end === null ? paused === 'back' : end === 1;
  const verb = t(goesBack ? verbs.back : verbs.play);

  return (
    <View style={styles.bar}>
      <Button
        kind="primary"
        label={isRunning ? t('unfolding.pause') : verb}
        disabled={disabledReason !== undefined}
        onPress={() => (isRunning ? pause() : play(goesBack ? 'back' : 'forward'))}
        testID="unfold"
      />
      {disabledReason === undefined ? (
        <>
          <Scrubber playhead={playhead} rested={end ?? rested} onHold={hold} onRelease={rest} />
          <View style={styles.steps}>
            <IconButton
              icon="stepBack"
              label={t('unfolding.stepBack')}
              disabled={end === 0}
              onPress={() => step('back')}
              testID="step-back"
            />
            <IconButton
              icon="stepForward"
              label={t('unfolding.stepForward')}
              disabled={end === 1}
              onPress={() => step('forward')}
              testID="step-forward"
            />
          </View>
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
  steps: { flexDirection: 'row' },
  reason: { flex: 1 },
});
