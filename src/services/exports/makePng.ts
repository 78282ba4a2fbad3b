import { ClipOp, Skia } from '@shopify/react-native-skia';
import type { Drawing } from '../../drawing/drawing';
import type { PenStroke } from '../../drawing/ink';
import type { CanvasSize } from '../../drawing/View';
import { paintDrawing } from '../../painters/skia/paintDrawing';
import { paintInk } from '../../painters/skia/paintInk';
import { PictureTooLarge } from '../../painters/skia/PictureTooLarge';
import { pixelsOf, toPng } from '../../painters/skia/raster';
import { scoped } from '../../painters/skia/scope';
import { colors } from '../../theme/theme';

/** The canvas's own pixels, times `factor`. */
export const exportPixels = (canvas: CanvasSize, ratio: number, factor: number): CanvasSize =>
  pixelsOf(pixelsOf(canvas, ratio), factor);

/** Redraws the figure and its strokes into so many pixels. `card` is a PNG in base64, and goes below them. */
export function makePng(
  drawing: Drawing,
  strokes: readonly PenStroke[],
  pixels: CanvasSize,
  card: string | null,
): Uint8Array {
  return scoped((own) => {
    const image = card ? Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBase64(card))) : undefined;
    if (image === null) throw new PictureTooLarge();
    if (image) own(image);
    return toPng({ width: pixels.width, height: pixels.height + (image?.height() ?? 0) }, colors.white, (canvas) => {
      if (image) canvas.drawImage(image, 0, pixels.height);
      canvas.clipRect({ x: 0, y: 0, ...pixels }, ClipOp.Intersect, false);
      canvas.scale(pixels.width / drawing.width, pixels.height / drawing.height);
      paintDrawing(canvas, drawing);
      paintInk(canvas, strokes, drawing.view);
    });
  });
}
