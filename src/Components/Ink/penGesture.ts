import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import type { Fingers } from './Fingers';

/**
 * Hands every touch to `fingers`. A pan's own position is the mean of its touches, so only its touch events are used.
 * It is a pan all the same, because that ends by itself with the last touch, and a manual gesture does not.
 */
export function penGesture(fingers: Fingers, enabled: boolean) {
  const track = ({ allTouches }: GestureTouchEvent) => fingers.update(allTouches, Date.now());
  // On every platform `allTouches` still lists those that have just lifted.
  function lift(event: GestureTouchEvent) {
    track(event);
    const staying = event.allTouches.filter(({ id }) => !event.changedTouches.some((lifted) => lifted.id === id));
    fingers.update(staying, Date.now());
  }
  return Gesture.Pan()
    .withTestId('pen')
    .runOnJS(true)
    .enabled(enabled)
    .minDistance(0)
    .onTouchesDown(track)
    .onTouchesMove(track)
    .onTouchesUp(lift)
    .onTouchesCancelled(() => fingers.interrupt())
    .onFinalize(() => fingers.interrupt());
}
