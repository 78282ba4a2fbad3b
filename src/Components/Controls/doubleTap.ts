import type { GestureResponderEvent } from 'react-native';

/** Two taps this close, in milliseconds and in points, are one double tap. */
const DOUBLE_TAP = { time: 400, distance: 24 };

let last = { x: NaN, y: NaN, time: 0, dialogChanged: false, screenChanged: false, strayed: false };

/** Call when a dialog opens or closes, which puts another control under the finger. */
export function noteDialogChange(): void {
  last.dialogChanged = true;
}

/** Call when another screen comes to the top. */
export function noteScreenChange(): void {
  last.screenChanged = true;
}

/**
 * Whether the latest tap was the second half of a double tap whose first half changed the screen. Such a tap still
 * counts, since people go back twice on purpose, but it must start no trial.
 */
export const lastTapStrayed = (): boolean => last.strayed;

/**
 * Notes a tap, and tells whether it is the second half of a double tap whose first half opened or closed a dialog.
 * Such a tap would confirm a deletion, or start a trial, that the user never saw.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const { pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
  const time = Date.now();
  const near = Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.distance;
  const second = near && time - last.time < DOUBLE_TAP.time;
  if (second && last.dialogChanged) return true;
  last = { x, y, time, dialogChanged: false, screenChanged: false, strayed: second && last.screenChanged };
  return false;
}
