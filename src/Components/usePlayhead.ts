import { useEffect, useState } from 'react';
import type { Show } from '../geometry/figure/types';
import { Playhead } from './Playhead';

/** A playhead that starts at a scene's progress, and goes there whenever that changes or a motion comes or goes. */
export function usePlayhead(progress: number, { motion }: Show): Playhead {
  const [playhead] = useState(() => new Playhead(progress));
  const moves = motion !== undefined;
  useEffect(() => playhead.set(progress), [playhead, progress, moves]);
  return playhead;
}
