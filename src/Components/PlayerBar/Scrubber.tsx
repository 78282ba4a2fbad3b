import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { colors, TOUCH } from '../../theme/theme';
import type { Playhead } from './Playhead';

const THUMB = 22;
const TRACK = 4;
const STEP = 0.1;

/** How many steps each key and each action of a screen reader moves the playhead. */
const MOVES: Record<string, number | undefined> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};
const ACTIONS = ['increment', 'decrement'] as const;

interface Props {
  playhead: Playhead;
  /** The time at which the motion last rested, which is what a screen reader says. */
  rested: number;
  onHold(): void;
  onRelease(): void;
  /** What a screen reader calls it and its value, where it is no motion's progress. */
  label?: string;
  valueText?: string;
  /** How far one key moves it. */
  step?: number;
  testID?: string;
}

/** A slider for a playhead. The thumb follows it without React. */
export function Scrubber({
  playhead,
  rested,
  onHold,
  onRelease,
  label,
  valueText,
  step = STEP,
  testID = 'scrubber',
}: Props) {
  const { t } = useTranslation();
  const [travel, setTravel] = useState(0);
  const position = useSharedValue(playhead.value);
  const held = useSharedValue(false);
  useEffect(() => {
    position.set(playhead.value);
    return playhead.subscribe((time) => position.set(time));
  }, [playhead, position]);

  const drag = useMemo(() => {
    const follow = ({ x }: { x: number }) => playhead.set((x - THUMB / 2) / Math.max(1, travel));
    return Gesture.Pan()
      .withTestId(testID)
      .runOnJS(true)
      .minDistance(0)
      .onBegin((event) => {
        held.set(true);
        onHold();
        follow(event);
      })
      .onStart(follow)
      .onUpdate(follow)
      .onFinalize(() => {
        held.set(false);
        onRelease();
      });
  }, [held, onHold, onRelease, playhead, testID, travel]);

  function move(name: string) {
    const steps = MOVES[name];
    if (steps === undefined) return;
    playhead.set((Math.round(playhead.value / step) + steps) * step);
    onRelease();
  }
  // React Native's types lack the key event, which browsers and Android keyboards send.
  const keys = { onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => move(nativeEvent.key) };

  const done = useAnimatedStyle(() => ({ transform: [{ translateX: (position.get() - 1) * travel }] }));
  const thumb = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * travel }, { scale: held.get() ? 1.2 : 1 }],
  }));
  const percent = Math.round(rested * 100);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        focusable
        // iOS makes nothing of role="slider".
        accessibilityRole="adjustable"
        aria-label={label ?? t('unfolding.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={valueText ?? `${percent}%`}
        accessibilityActions={ACTIONS.map((name) => ({ name, label: t(`unfolding.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) => move(nativeEvent.actionName)}
        {...keys}
        onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB)}
        style={styles.scrubber}
        testID={testID}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.done, done]} />
        </View>
        <Animated.View style={[styles.thumb, thumb]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, minWidth: TOUCH, height: TOUCH, justifyContent: 'center' },
  track: {
    height: TRACK,
    marginHorizontal: THUMB / 2,
    borderRadius: TRACK / 2,
    overflow: 'hidden',
    backgroundColor: colors.rule,
  },
  done: { flex: 1, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    top: (TOUCH - THUMB) / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.white,
  },
});
