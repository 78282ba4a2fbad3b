import { useEffect, useState } from 'react';
import { Playhead } from './Playhead';

/** A playhead that starts at a scene's progress, and goes there whenever that changes. */
export function usePlayhead(progress: number): Playhead {
  const [playhead] = useState(() => new Playhead(progress));
  useEffect(() => playhead.set(progress), [playhead, progress]);
  return playhead;
}
