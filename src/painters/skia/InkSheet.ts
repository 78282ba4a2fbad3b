import { ClipOp, Skia, type SkCanvas, type SkImage, type SkPicture, type SkSurface } from '@shopify/react-native-skia';
import { strokesIn, type Box, type PenStroke, type InkTransform } from '../../drawing/ink';
import type { CanvasSize } from '../../drawing/View';
import { paintInk } from './paintInk';
import { makeSurface, pixelsOf, toPicture } from './raster';

/**
 * Finished strokes, kept so that painting them is one call however many they are: as pixels while the pen writes, and
 * as a recording that can be scaled while the figure moves.
 */
export class InkSheet {
  private bitmap: { surface: SkSurface; image: SkImage | null; placement: InkTransform } | null = null;
  private recording: { picture: SkPicture; placement: InkTransform } | null = null;

  /** `strokes` may change in place, if `add` or `repaint` follows. */
  constructor(private readonly strokes: readonly PenStroke[]) {}

  /** Turns the strokes into pixels, unless they already are for this placement. */
  bake(size: CanvasSize, ratio: number, placement: InkTransform): void {
    if (this.bitmap?.placement === placement) return;
    this.dropBitmap();
    const surface = makeSurface(pixelsOf(size, ratio));
    surface.getCanvas().scale(ratio, ratio);
    paintInk(surface.getCanvas(), this.strokes, placement);
    this.bitmap = { surface, image: null, placement };
  }

  add(stroke: PenStroke): void {
    this.alter((canvas, placement) => paintInk(canvas, [stroke], placement));
  }

  /** After strokes in this area of the canvas were taken away or put back. */
  repaint(area: Box): void {
    this.alter((canvas, placement) => {
      const { left, top, right, bottom } = area;
      canvas.save();
      canvas.clipRect({ x: left, y: top, width: right - left, height: bottom - top }, ClipOp.Intersect, false);
      canvas.clear(Skia.Color('transparent'));
      paintInk(canvas, strokesIn(this.strokes, area, placement), placement);
      canvas.restore();
    });
  }

  paint(canvas: SkCanvas, placement: InkTransform, ratio: number): void {
    if (this.bitmap?.placement !== placement) this.dropBitmap();
    canvas.save();
    if (this.bitmap) {
      this.bitmap.image ??= this.bitmap.surface.makeImageSnapshot();
      canvas.scale(1 / ratio, 1 / ratio);
      canvas.drawImage(this.bitmap.image, 0, 0);
    } else {
      this.recording ??= { picture: toPicture((page) => paintInk(page, this.strokes, placement)), placement };
      const recorded = this.recording.placement;
      canvas.translate(placement.origin.x, placement.origin.y);
      canvas.scale(placement.scale / recorded.scale, placement.scale / recorded.scale);
      canvas.translate(-recorded.origin.x, -recorded.origin.y);
      canvas.drawPicture(this.recording.picture);
    }
    canvas.restore();
  }

  dispose(): void {
    this.dropBitmap();
    this.dropRecording();
  }

  private alter(change: (canvas: SkCanvas, placement: InkTransform) => void): void {
    this.dropRecording();
    if (!this.bitmap) return;
    this.bitmap.image?.dispose();
    this.bitmap.image = null;
    change(this.bitmap.surface.getCanvas(), this.bitmap.placement);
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
