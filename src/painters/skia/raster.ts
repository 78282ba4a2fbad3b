import { AlphaType, ColorType, Skia, type SkCanvas, type SkPicture, type SkSurface } from '@shopify/react-native-skia';
import type { Drawing } from '../../drawing/drawing';
import type { CanvasSize } from '../../drawing/View';
import { paintDrawing } from './paintDrawing';
import { PictureTooLarge } from './PictureTooLarge';
import { scoped } from './scope';

export type Painting = (canvas: SkCanvas) => void;

/** 400 MB of pixels. A phone's system ends an app that takes much more, and gives it no error to report. */
const MAX_PIXELS = 100e6;

/** A recording drops what lies outside its bounds, and may later be shown smaller. */
const EVERYWHERE = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export const pixelsOf = ({ width, height }: CanvasSize, scale: number): CanvasSize => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

export function requireRoom({ width, height }: CanvasSize): void {
  if (width * height > MAX_PIXELS) throw new PictureTooLarge();
}

/** A surface in ordinary memory, to which the GPU's limit on a texture's size does not apply. */
export function makeSurface(pixels: CanvasSize): SkSurface {
  requireRoom(pixels);
  const surface = Skia.Surface.Make(pixels.width, pixels.height);
  if (!surface) throw new PictureTooLarge();
  return surface;
}

function painted<Result>(
  pixels: CanvasSize,
  ground: string,
  paint: Painting,
  read: (surface: SkSurface) => Result | null,
): Result {
  return scoped((own) => {
    const surface = own(makeSurface(pixels));
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(ground));
    paint(canvas);
    const result = read(surface);
    if (!result) throw new PictureTooLarge();
    return result;
  });
}

export const toPng = (pixels: CanvasSize, ground: string, paint: Painting): Uint8Array =>
  painted(pixels, ground, paint, (surface) => scoped((own) => own(surface.makeImageSnapshot()).encodeToBytes()));

/** Red, green, blue and opacity of each pixel, row by row. */
export function toRgba(pixels: CanvasSize, ground: string, paint: Painting): Uint8Array {
  const format = { ...pixels, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return painted(pixels, ground, paint, (surface) => surface.getCanvas().readPixels(0, 0, format) as Uint8Array | null);
}

export const toPicture = (paint: Painting): SkPicture =>
  scoped((own) => {
    const recorder = own(Skia.PictureRecorder());
    paint(recorder.beginRecording(EVERYWHERE));
    return recorder.finishRecordingAsPicture();
  });

export const encodeDrawing = (drawing: Drawing, scale: number, ground: string): Uint8Array =>
  toPng(pixelsOf(drawing, scale), ground, (canvas) => {
    canvas.scale(scale, scale);
    paintDrawing(canvas, drawing);
  });
