import { type Camera, homeCamera, turned } from '../../drawing/camera';
import { drawAnimation } from '../../drawing/drawFigure';
import type { FigureStyle } from '../../drawing/drawing';
import type { LabelMemory } from '../../drawing/labels/LabelMemory';
import type { CanvasSize } from '../../drawing/View';
import type { GifSource } from '../../services/exports/makeGif';
import { motionTimeline, turnTimeline } from '../../services/exports/timeline';
import type { Presentation } from '../../tools/types';

/** The scene's own motion, or else one full turn about its vertical axis. `labels` are where the screen has them. */
export function gifSourceOf(
  { animation, flat }: Pick<Presentation, 'animation' | 'flat'>,
  camera: Camera | null,
  size: CanvasSize,
  style: FigureStyle,
  labels?: LabelMemory,
): GifSource {
  return {
    size,
    timeline: animation.motion ? motionTimeline(animation.motion.seconds) : turnTimeline(),
    play() {
      const memory = labels?.copy();
      // A GIF has too few frames for sliding, and its last must not catch a label on the way.
      if (memory) memory.slide = Infinity;
      return (t) => {
        if (animation.motion) return drawAnimation(animation, camera, t, size, style, memory);
        const eye = turned(camera ?? homeCamera(animation.pose), 2 * Math.PI * t, 0);
        return flat ? flat(eye, size, style) : drawAnimation(animation, eye, 0, size, style, memory);
      };
    },
  };
}
