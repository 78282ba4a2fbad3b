import { Keyboard } from 'react-native';
import type { Playhead } from '../PlayerBar/Playhead';
import type { StageHandle } from '../Stage/types';

/** Stops whatever is moving or being typed, so that a scene which is saved, exported or carried on is the one on screen. */
export function halt(stage: Pick<StageHandle, 'rest'> | null, playhead: Playhead): void {
  Keyboard.dismiss();
  stage?.rest();
  playhead.pause?.();
}
