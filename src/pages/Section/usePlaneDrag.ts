import { useRef } from 'react';
import type { Drag, StageHandle } from '../../Components/Stage/Stage';
import type { ScreenPoint, View } from '../../figure/View';
import type { Placement } from '../../geometry/sections/placement';
import type { SetLive } from './LiveReadout';
import type { MovablePlane } from './MovablePlane';

/** Lets a finger drag the plane's handles. The stage and the readout follow it, and `onRest` hears where it ended. */
export function usePlaneDrag(
  plane: MovablePlane,
  start: Placement | undefined,
  onRest: (placement: Placement) => void,
) {
  const stage = useRef<StageHandle>(null);
  const readout = useRef<SetLive>(null);

  function onGrab(point: ScreenPoint, view: View): Drag | null {
    const follow = start && plane.grab(start, point, view);
    if (!follow) return null;
    let reached = start;
    return {
      move(finger) {
        const { position, tilt, turn } = reached;
        reached = follow(finger);
        if (reached.position === position && reached.tilt === tilt && reached.turn === turn) return;
        const { cut, show } = plane.at(reached);
        stage.current?.preview(show);
        readout.current?.({ cut });
      },
      end() {
        readout.current?.(null);
        onRest({ ...reached });
      },
    };
  }

  return { stage, readout, onGrab };
}
