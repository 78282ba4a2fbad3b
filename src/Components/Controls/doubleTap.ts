import type { GestureResponderEvent } from 'react-native';

/** Two taps this close, in milliseconds and in points, are one double tap. */
const DOUBLE_TAP = { time: 400, distance: 24 };

let last = { x: NaN, y: NaN, time: 0, dialogChanged: false };

/** Call when a dialog opens or closes, which puts another control under the finger. */
export function noteDialogChange(): void {
  last.dialogChanged = true;
}

/**
 * Notes a tap, and tells whether it is the second half of a double tap whose first half opened or closed a dialog.
 * Such a tap would confirm a deletion, or start a trial, that the user never saw.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const { pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
  const time = Date.now();
  const near = Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.distance;
  if (near && last.dialogChanged && time - last.time < DOUBLE_TAP.time) return true;
  last = { x, y, time, dialogChanged: false };
  return false;
}
