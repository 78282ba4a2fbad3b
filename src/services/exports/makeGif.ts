import type { Drawing } from '../../drawing/drawing';
import type { PenStroke } from '../../drawing/ink';
import type { CanvasSize } from '../../drawing/View';
import { InkSheet } from '../../painters/skia/InkSheet';
import { paintDrawing } from '../../painters/skia/paintDrawing';
import { pixelsOf, toRgba } from '../../painters/skia/raster';
import { colors } from '../../theme/theme';
import { coloursOf, GifWriter } from './GifWriter';
import { frameScale, PALETTE_TIMES, type Moment } from './timeline';

export interface GifSource {
  size: CanvasSize;
  timeline: Moment[];
  /** Starts a pass through the animation. Labels keep their places from one frame of a pass to the next. */
  play(): (t: number) => Drawing;
}

/** Lets waiting touches and renders through. */
export const yieldToEvents = (ms = 0) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** The bytes of a GIF, or null once `signal` is aborted. Touches are served between frames. */
export async function makeGif(
  { size, timeline, play }: GifSource,
  strokes: readonly PenStroke[],
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<Uint8Array | null> {
  const scale = frameScale(size);
  const pixels = pixelsOf(size, scale);
  const ink = new InkSheet(strokes);
  const frameOf = (drawing: Drawing) =>
    toRgba(pixels, colors.white, (canvas) => {
      canvas.scale(scale, scale);
      paintDrawing(canvas, drawing);
      ink.paint(canvas, drawing.view, scale);
    });
  let done = 0;
  const goOn = async () => {
    onProgress(done++ / (PALETTE_TIMES.length + timeline.length + 1));
    await yieldToEvents();
    return !signal.aborted;
  };

  try {
    let colours: number[] = [];
    for (const t of PALETTE_TIMES) {
      if (!(await goOn())) return null;
      colours = colours.concat(coloursOf(frameOf(play()(t))));
    }
    if (!(await goOn())) return null;
    const writer = new GifWriter(pixels.width, pixels.height, colours);
    const drawingAt = play();
    for (const { t, delay } of timeline) {
      if (!(await goOn())) return null;
      writer.add(frameOf(drawingAt(t)), delay);
    }
    return (await goOn()) ? writer.finish() : null;
  } finally {
    ink.dispose();
  }
}
