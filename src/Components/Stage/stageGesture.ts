import { Gesture } from 'react-native-gesture-handler';
import type { StageController } from './StageController';

/** A finger that moves less than this, in points, taps. */
const TAP_SLOP = 6;
/** A finger that has not moved for this many milliseconds is at rest, whatever velocity it last had. */
const PAUSE = 100;

/** One finger taps or turns, and two pinch and pan. Callbacks run on the JavaScript thread, where the figure is. */
export function stageGesture(controller: StageController, enabled: boolean) {
  let last = { x: 0, y: 0, numberOfPointers: 1 };
  let lastMoved = 0;
  let manyFingers = false;

  const pan = Gesture.Pan()
    .withTestId('turn')
    .enabled(enabled)
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      last = { x, y, numberOfPointers: 1 };
      manyFingers = false;
      controller.rest();
    })
    .onStart(({ numberOfPointers }) => controller.begin(numberOfPointers === 1 ? last : undefined))
    .onUpdate((event) => {
      const dx = event.x - last.x;
      const dy = event.y - last.y;
      // The position is the fingers' mean, which jumps when one lands or lifts.
      const steady = event.numberOfPointers === last.numberOfPointers;
      last = event;
      if (dx !== 0 || dy !== 0) lastMoved = Date.now();
      manyFingers ||= event.numberOfPointers > 1;
      if (steady && event.numberOfPointers > 1) controller.zoom(event, 1, dx, dy);
      else if (steady && !manyFingers) controller.turn(event, dx, dy);
    })
    .onEnd(({ velocityX, velocityY }, finished) => {
      const flung = finished && !manyFingers && Date.now() - lastMoved < PAUSE;
      controller.end(flung ? velocityX : 0, flung ? velocityY : 0);
    });

  const pinch = Gesture.Pinch()
    .enabled(enabled)
    .runOnJS(true)
    .onStart(() => {
      manyFingers = true;
      controller.begin();
    })
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      if (numberOfPointers > 1 && scaleChange > 0) controller.zoom({ x: focalX, y: focalY }, scaleChange);
    })
    .onEnd(() => controller.end());

  const tap = Gesture.Tap()
    .enabled(enabled)
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(1000)
    .onEnd((event, finished) => finished && controller.tap(event));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
