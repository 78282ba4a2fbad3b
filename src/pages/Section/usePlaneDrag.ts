import { useRef } from 'react';

import type { Drag, StageHandle } from '../../Components/Stage/Stage';
import type { ScreenPoint, View } from '../../drawing/View';
import type { PlaneSetting } from '../../geometry/sections/planeSetting';
import type { SetLive } from './LiveReadout';
import type { MovablePlane } from './MovablePlane';

/** Lets a finger drag the plane's handles. The stage and the readout follow it, and `onRest` hears where it ended. */
export function usePlaneDrag(
  plane: MovablePlane,
  start: PlaneSetting | undefined,
  onRest: (setting: PlaneSetting) => void,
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
        const { cut, animation } = plane.at(reached);
        stage.current?.preview(animation);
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
