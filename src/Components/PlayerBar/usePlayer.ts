import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { prefersReducedMotion } from '../Stage/reduceMotion';
import type { Playhead } from './Playhead';

export type Direction = 'forward' | 'back';

/** A longer gap between frames, as after a spell in the background, counts as this many milliseconds. */
const LONGEST_FRAME = 250;

/** A stop this near is where the playhead already is. */
const AT_STOP = 1e-3;

/** Playing toward a time. */
interface Run {
  direction: Direction;
  until: number;
}

const END = { forward: 1, back: 0 };

function nextStop(stops: readonly number[], from: number, direction: Direction): number {
  if (direction === 'forward') return Math.min(1, ...stops.filter((stop) => stop > from + AT_STOP));
  return Math.max(0, ...stops.filter((stop) => stop < from - AT_STOP));
}

/** Runs a playhead at a steady pace. React hears only of starts and stops. */
export function usePlayer(playhead: Playhead, seconds: number, onRest: (t: number) => void, autoPlay: boolean) {
  const navigation = useNavigation();
  const [run, setRun] = useState<Run | null>(autoPlay ? { direction: 'forward', until: 1 } : null);
  const [paused, setPaused] = useState<Direction>('forward');
  const [rested, setRested] = useState(playhead.value);
  const frame = useRef(0);

  function hold() {
    cancelAnimationFrame(frame.current);
    setRun(null);
    setPaused('forward');
  }
  function rest() {
    hold();
    setRested(playhead.value);
    onRest(playhead.value);
  }
  const stop = useEffectEvent(rest);

  useEffect(() => {
    if (!run) return;
    let before: number | undefined;
    frame.current = requestAnimationFrame(function advance(now) {
      const step = prefersReducedMotion() ? 1 : Math.min(now - (before ?? now), LONGEST_FRAME) / (1000 * seconds);
      before = now;
      const left = run.until - playhead.value;
      playhead.set(Math.abs(left) > step ? playhead.value + Math.sign(left) * step : run.until);
      if (playhead.value === run.until) stop();
      else frame.current = requestAnimationFrame(advance);
    });
    const unsubscribe = navigation.addListener('blur', () => stop());
    playhead.pause = () => stop();
    return () => {
      playhead.pause = null;
      cancelAnimationFrame(frame.current);
      unsubscribe();
    };
  }, [navigation, playhead, run, seconds]);

  return {
    isRunning: run !== null,
    /** The way in which playing goes on: that of a motion that was paused, and else forward. */
    paused,
    rested,
    play: (direction: Direction) => setRun({ direction, until: END[direction] }),
    /** Plays to the next stop. A second step before the first is done goes one stop further. */
    step(direction: Direction) {
      const isStepping = run?.direction === direction && run.until !== END[direction];
      setRun({
        direction,
        until: nextStop(playhead.course.stops ?? [], isStepping ? run.until : playhead.value, direction),
      });
    },
    pause() {
      rest();
      setPaused(run?.direction ?? 'forward');
    },
    /** Hands the playhead over to a finger, which calls `rest` when it lifts. */
    hold,
    rest,
  };
}
