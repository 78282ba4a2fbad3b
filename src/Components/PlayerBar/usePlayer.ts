import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { prefersReducedMotion } from '../Stage/reduceMotion';
import type { Playhead } from './Playhead';

export type Direction = 'forward' | 'back';

/** A longer gap between frames, as after a spell in the background, counts as this many milliseconds. */
const LONGEST_FRAME = 250;

const END = { forward: 1, back: 0 };

/** Runs a playhead at a steady pace. React hears only of starts and stops. */
export function usePlayer(playhead: Playhead, seconds: number, onRest: (t: number) => void, autoPlay: boolean) {
  const navigation = useNavigation();
  const [running, setRunning] = useState<Direction | null>(autoPlay ? 'forward' : null);
  const [rested, setRested] = useState(playhead.value);
  const frame = useRef(0);

  function hold() {
    cancelAnimationFrame(frame.current);
    setRunning(null);
  }
  function rest() {
    hold();
    setRested(playhead.value);
    onRest(playhead.value);
  }
  const stop = useEffectEvent(rest);

  useEffect(() => {
    if (!running) return;
    let before: number | undefined;
    frame.current = requestAnimationFrame(function advance(now) {
      const step = prefersReducedMotion() ? 1 : Math.min(now - (before ?? now), LONGEST_FRAME) / (1000 * seconds);
      before = now;
      playhead.set(playhead.value + (running === 'forward' ? step : -step));
      if (playhead.value === END[running]) stop();
      else frame.current = requestAnimationFrame(advance);
    });
    const unsubscribe = navigation.addListener('blur', () => stop());
    playhead.pause = () => stop();
    return () => {
      playhead.pause = null;
      cancelAnimationFrame(frame.current);
      unsubscribe();
    };
  }, [navigation, playhead, running, seconds]);

  return {
    running,
    rested,
    /** Pauses a motion in that direction, and else starts one. From the end, playing starts over. */
    toggle(direction: Direction) {
      if (running === direction) return rest();
      if (direction === 'forward' && playhead.value === 1) playhead.set(0);
      setRunning(direction);
    },
    /** Hands the playhead over to a finger, which calls `rest` when it lifts. */
    hold,
    rest,
  };
}
