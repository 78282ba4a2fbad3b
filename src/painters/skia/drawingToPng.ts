import type { Drawing } from '../../drawing/drawing';
import { colors } from '../../theme/theme';

/** A drawing as a PNG file of `scale` pixels to the point. Skia is loaded by the first call. */
export async function drawingToPng(
  drawing: Drawing,
  scale: number,
  ground: string = colors.paper,
): Promise<Uint8Array> {
  const { encodeDrawing } = await import('./raster');
  return encodeDrawing(drawing, scale, ground);
}
