import { homeCamera, turned, type Camera } from '../../figure/camera';
import { drawShow } from '../../figure/drawFigure';
import type { FigureStyle } from '../../figure/drawing';
import type { LabelMemory } from '../../figure/labels/LabelMemory';
import type { CanvasSize } from '../../figure/View';
import type { Animation } from '../../services/exports/makeGif';
import { motionTimeline, turnTimeline } from '../../services/exports/timeline';
import type { Presentation } from '../../state/tools/types';

/** The scene's own motion, or else one full turn about its vertical axis. `labels` are where the screen has them. */
export function animationOf(
  { show, flat }: Pick<Presentation, 'show' | 'flat'>,
  camera: Camera | null,
  size: CanvasSize,
  style: FigureStyle,
  labels?: LabelMemory,
): Animation {
  return {
    size,
    timeline: show.motion ? motionTimeline(show.motion.seconds) : turnTimeline(),
    play() {
      const memory = labels?.copy();
      // A GIF has too few frames for sliding, and its last must not catch a label on the way.
      if (memory) memory.slide = Infinity;
      return (t) => {
        if (show.motion) return drawShow(show, camera, t, size, style, memory);
        const eye = turned(camera ?? homeCamera(show.pose), 2 * Math.PI * t, 0);
        return flat ? flat(eye, size, style) : drawShow(show, eye, 0, size, style, memory);
      };
    },
  };
}
