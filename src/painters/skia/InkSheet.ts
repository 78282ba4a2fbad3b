import { ClipOp, Skia, type SkCanvas, type SkImage, type SkPicture, type SkSurface } from '@shopify/react-native-skia';
import { strokesIn, type PenStroke, type InkTransform } from '../../drawing/ink';
import type { Box, CanvasSize } from '../../drawing/View';
import { paintInk } from './paintInk';
import { makeSurface, pixelsOf, toPicture } from './raster';

/** Up to so many new strokes are painted over the recording before it is made anew. */
const MOST_UNRECORDED = 20;

/** The first `count` strokes, as they lie at `placement`. */
interface Copy {
  count: number;
  placement: InkTransform;
}

/**
 * Finished strokes, kept so that painting them is one call however many they are: as pixels once they are baked, and
 * until then as a recording, which can be scaled while the figure moves.
 */
export class InkSheet {
  private bitmap: (Copy & { surface: SkSurface; image: SkImage | null; whole: boolean }) | null = null;
  private recording: (Copy & { picture: SkPicture }) | null = null;

  /** `strokes` may change in place, if `add` or `repaint` follows. */
  constructor(private readonly strokes: readonly PenStroke[]) {}

  /** Turns at most `most` further strokes into pixels for this placement, and tells whether all now are. */
  bake(size: CanvasSize, ratio: number, placement: InkTransform, most: number): boolean {
    if (this.bitmap?.placement !== placement) this.dropBitmap();
    if (!this.bitmap) {
      const surface = makeSurface(pixelsOf(size, ratio));
      surface.getCanvas().scale(ratio, ratio);
      this.bitmap = { surface, image: null, whole: false, count: 0, placement };
    }
    this.paintNext(most);
    return (this.bitmap.whole = this.bitmap.count === this.strokes.length);
  }

  /** After a stroke was added at the end. */
  add(): void {
    if (this.bitmap?.whole) this.paintNext(1);
  }

  /** After strokes in this area of the canvas were taken away or put back. */
  repaint(area: Box): void {
    this.dropRecording();
    if (!this.bitmap?.whole) return this.dropBitmap();
    const { placement } = this.bitmap;
    const { left, top, right, bottom } = area;
    this.alter(this.strokes.length, (canvas) => {
      canvas.save();
      canvas.clipRect({ x: left, y: top, width: right - left, height: bottom - top }, ClipOp.Intersect, false);
      canvas.clear(Skia.Color('transparent'));
      paintInk(canvas, strokesIn(this.strokes, area, placement), placement);
      canvas.restore();
    });
  }

  paint(canvas: SkCanvas, placement: InkTransform, ratio: number): void {
    if (this.bitmap?.placement !== placement) this.dropBitmap();
    if (!this.bitmap?.whole) return this.paintRecording(canvas, placement);
    this.bitmap.image ??= this.bitmap.surface.makeImageSnapshot();
    canvas.save();
    canvas.scale(1 / ratio, 1 / ratio);
    canvas.drawImage(this.bitmap.image, 0, 0);
    canvas.restore();
  }

  dispose(): void {
    this.dropBitmap();
    this.dropRecording();
  }

  private paintRecording(canvas: SkCanvas, placement: InkTransform): void {
    const { strokes } = this;
    if (this.recording && strokes.length - this.recording.count > MOST_UNRECORDED) this.dropRecording();
    this.recording ??= {
      picture: toPicture((page) => paintInk(page, strokes, placement)),
      count: strokes.length,
      placement,
    };
    const { picture, count, placement: recorded } = this.recording;
    canvas.save();
    canvas.translate(placement.origin.x, placement.origin.y);
    canvas.scale(placement.scale / recorded.scale, placement.scale / recorded.scale);
    canvas.translate(-recorded.origin.x, -recorded.origin.y);
    canvas.drawPicture(picture);
    canvas.restore();
    paintInk(canvas, strokes.slice(count), placement);
  }

  private paintNext(most: number): void {
    if (!this.bitmap) return;
    const { count, placement } = this.bitmap;
    const next = this.strokes.slice(count, count + most);
    if (next.length > 0) this.alter(count + next.length, (canvas) => paintInk(canvas, next, placement));
  }

  /** Paints on the bitmap, which then holds `count` strokes. */
  private alter(count: number, change: (canvas: SkCanvas) => void): void {
    if (!this.bitmap) return;
    this.bitmap.image?.dispose();
    this.bitmap.image = null;
    this.bitmap.count = count;
    change(this.bitmap.surface.getCanvas());
  }

  private dropBitmap(): void {
    this.bitmap?.image?.dispose();
    this.bitmap?.surface.dispose();
    this.bitmap = null;
  }

  private dropRecording(): void {
    this.recording?.picture.dispose();
    this.recording = null;
  }
}
