import { useLayoutEffect, useState } from 'react';
import type { FigureAnimation } from '../../figure/types';
import { Playhead } from './Playhead';

/** A playhead that starts at a scene's progress, and goes there whenever that changes or another motion comes. */
export function usePlayhead(progress: number, { motion }: FigureAnimation, motionKey?: string): Playhead {
  const [playhead] = useState(() => new Playhead(progress));
  const moves = motion !== undefined;
  useLayoutEffect(() => playhead.follow(motion), [playhead, motion]);
  // Before the next frame, which would else show the new motion at the old one's time.
  useLayoutEffect(() => playhead.set(progress), [playhead, progress, moves, motionKey]);
  return playhead;
}
