import type { Camera } from '../../drawing/camera';
import type { Drawing, FigureStyle } from '../../drawing/drawing';
import type { LabelMemory } from '../../drawing/labels/LabelMemory';
import type { Box, ScreenPoint, View } from '../../drawing/View';
import type { Figure, FigureAnimation } from '../../figure/types';
import type { FlatFigure } from '../../tools/types';
import type { Playhead } from '../PlayerBar/Playhead';

/** A finger that moves something in the figure instead of turning it. */
export interface Drag {
  move(point: ScreenPoint, view: View): void;
  end(): void;
}

export interface StageSettings {
  animation: FigureAnimation;
  /** A flat sheet, such as the three views, that is drawn in place of the animation and seen by the same camera. */
  flat?: FlatFigure;
  /** Null is the textbook's view. */
  camera: Camera | null;
  /** Called when the camera comes to rest, never while it moves. */
  onCameraChange(camera: Camera | null): void;
  playhead?: Playhead;
  style: FigureStyle;
  /**
   * What must be in view besides the figure, such as the pen's notes: in the model's units, right and down from the
   * figure's centre. It is asked for when the canvas gets a new size and on a reset, so the figure holds still in between.
   */
  room?(): Box | null;
  /** Keeps labels clear of a second button, above the one in the bottom left corner. */
  stacked?: boolean;
  /** `figure` is the animation's at the moment of the tap. */
  onTap?(point: ScreenPoint, view: View, figure: Figure): void;
  /** Asked where a drag began. A `Drag` takes the finger, and null leaves it to turn the figure. */
  onGrab?(point: ScreenPoint, view: View): Drag | null;
  onDraw?(drawing: Drawing): void;
}

export interface StageHandle {
  /** What is on screen, or null before the stage has a size. */
  drawing(): Drawing | null;
  /** Shows another figure without rendering anything, until null or a new `animation` is given. */
  preview(animation: FigureAnimation | null): void;
  /** A copy of the labels' places, for drawing the same picture elsewhere. */
  labels(): LabelMemory;
  /** Returns to the textbook's view, in the same projection. */
  reset(): void;
  /** Zooms and pans with fingers at these places. Call it as they land and move, and with none when one lifts. */
  pinch(fingers: readonly ScreenPoint[]): void;
  /** Stops a glide, so that the scene's camera is what is on screen. */
  rest(): void;
}
