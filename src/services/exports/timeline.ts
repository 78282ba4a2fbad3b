import type { CanvasSize } from '../../drawing/View';

/** A GIF counts in hundredths of a second, and 70 ms is the shortest such step that stays under 15 frames a second. */
const STEP = 70;
const LONGEST = 10_000;
const FIRST_REST = 500;
const LAST_REST = 1500;
const TURN_FRAMES = 72;

/** Pixels in a frame, whatever the canvas's shape: enough to read letters, and quick to encode on a phone. */
const FRAME_AREA = 600 * 600;

/** The times whose colours make the palette. */
export const PALETTE_TIMES = [0, 0.2, 0.4, 0.7, 1];

/** Pixels of a frame to a point of the canvas. */
export const frameScale = ({ width, height }: CanvasSize): number => Math.sqrt(FRAME_AREA / (width * height));

/** A frame: its time t in 0..1, and for how many milliseconds it shows. */
export interface Moment {
  t: number;
  delay: number;
}

/** A motion that rests at both ends. One too long for ten seconds plays faster, and is never cut short. */
export function motionTimeline(seconds: number): Moment[] {
  const steps = Math.max(1, Math.floor(Math.min(seconds * 1000, LONGEST - FIRST_REST - LAST_REST) / STEP));
  return Array.from({ length: steps + 1 }, (_, i) => ({
    t: i / steps,
    delay: i === 0 ? FIRST_REST : i === steps ? LAST_REST : STEP,
  }));
}

/** One full turn. It leaves out t = 1, so that it loops without a pause. */
export const turnTimeline = (): Moment[] =>
  Array.from({ length: TURN_FRAMES }, (_, i) => ({ t: i / TURN_FRAMES, delay: STEP }));
