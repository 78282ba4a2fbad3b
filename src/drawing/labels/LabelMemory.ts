import type { Place } from './choosePlace';

/** Where a label was in the last frame. */
export interface Remembered {
  place: Place;
  /** Where its centre was drawn, from its anchor. This trails `place` while the label slides there. */
  dx: number;
  dy: number;
}

/** Carries labels' places from one frame to the next, so that they hold still or slide instead of jumping. */
export class LabelMemory {
  labels: ReadonlyMap<string, Remembered> = new Map();
  /**
   * While the figure moves, a label keeps its place as long as that will do. At rest it slides to the place that it
   * has in a fresh drawing, so a scene that is opened again is lettered as it was left.
   */
  moving = true;
  /** False while a label is still sliding, so that another frame is needed. */
  settled = true;
  /** How far a label may slide in one frame, in points. */
  slide = 3.5;
  /** The number of frames drawn. */
  frames = 0;

  /** For drawing a motion that starts from here. */
  copy(): LabelMemory {
    return Object.assign(new LabelMemory(), this, { moving: true });
  }
}
