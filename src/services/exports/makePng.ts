import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Picture } from '../../drawing/picture';
import type { CanvasSize } from '../../drawing/View';
import { paintDrawing } from '../../painters/skia/paintDrawing';
import { PictureTooLarge } from '../../painters/skia/PictureTooLarge';
import { pixelsOf, toPng, type Painting } from '../../painters/skia/raster';
import { scoped } from '../../painters/skia/scope';
import { colors } from '../../theme/theme';

/** The canvas's own pixels, times `factor`. */
export const exportPixels = (canvas: CanvasSize, ratio: number, factor: number): CanvasSize =>
  pixelsOf(pixelsOf(canvas, ratio), factor);

/** Goes below a figure: a picture of its width, or a PNG in base64 of its width in pixels. */
export type Card = Picture | string;

/** Redraws a figure into so many pixels, with whatever `over` paints on it in its points. */
export function makePng(figure: Picture, pixels: CanvasSize, card: Card | null, over?: Painting): Uint8Array {
  const scale = pixels.width / figure.width;
  function encode(cardHeight: number, paintCard?: Painting) {
    return toPng({ width: pixels.width, height: pixels.height + cardHeight }, colors.white, (canvas: SkCanvas) => {
      canvas.save();
      canvas.clipRect({ x: 0, y: 0, ...pixels }, ClipOp.Intersect, false);
      canvas.scale(scale, pixels.height / figure.height);
      paintDrawing(canvas, figure);
      over?.(canvas);
      canvas.restore();
      canvas.translate(0, pixels.height);
      paintCard?.(canvas);
    });
  }

  if (card === null) return encode(0);
  if (typeof card !== 'string') {
    return encode(pixelsOf(card, scale).height, (canvas) => {
      canvas.scale(scale, scale);
      paintDrawing(canvas, card);
    });
  }
  return scoped((own) => {
    const image = Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBase64(card)));
    if (!image) throw new PictureTooLarge();
    return encode(own(image).height(), (canvas) => canvas.drawImage(image, 0, 0));
  });
}
