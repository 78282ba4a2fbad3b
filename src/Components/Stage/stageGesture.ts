import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { PAUSE } from './fingers';
import type { StageController } from './StageController';

/** A finger that moves less than this, in points, taps. */
const TAP_SLOP = 6;
const LONGEST_TAP_MS = 1000;

/** One finger taps or turns, and two pinch and pan. Callbacks run on the JavaScript thread, where the figure is. */
export function stageGesture(controller: StageController, enabled: boolean) {
  let last = { x: 0, y: 0 };
  let lastMoved = 0;
  let manyFingers = false;

  // The touches are read directly, because the library's pinch ignores the fingers' first 45 points in a browser.
  function pinch({ allTouches }: GestureTouchEvent) {
    manyFingers ||= allTouches.length > 1;
    controller.pinch(allTouches);
  }

  const pan = Gesture.Pan()
    .withTestId('turn')
    .enabled(enabled)
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onTouchesDown(pinch)
    .onTouchesMove(pinch)
    .onTouchesUp(() => controller.pinch([]))
    .onBegin(({ x, y, numberOfPointers }) => {
      last = { x, y };
      manyFingers = numberOfPointers > 1;
      controller.rest();
    })
    .onStart(() => controller.begin(manyFingers ? undefined : last))
    .onUpdate((event) => {
      const dx = event.x - last.x;
      const dy = event.y - last.y;
      last = event;
      if (dx !== 0 || dy !== 0) lastMoved = Date.now();
      if (!manyFingers) controller.turn(event, dx, dy);
    })
    .onEnd(({ velocityX, velocityY }, finished) => {
      const flung = finished && !manyFingers && Date.now() - lastMoved < PAUSE;
      controller.end(flung ? velocityX : 0, flung ? velocityY : 0);
    })
    .onFinalize(() => controller.pinch([]));

  const tap = Gesture.Tap()
    .enabled(enabled)
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd((event, finished) => finished && !manyFingers && controller.tap(event));

  return Gesture.Race(pan, tap);
}
