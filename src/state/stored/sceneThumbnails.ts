import type { Drawing } from '../../drawing/drawing';
import { drawingToPng } from '../../painters/skia/drawingToPng';
import { newId } from '../../services/storage/newId';
import { removeThumbnail, thumbnailUri, writeThumbnail } from '../../services/thumbnails';

/** The length in pixels of a thumbnail's shorter side. */
const SIDE = 240;

/** Lines drawn for a whole screen would fade away at a thumbnail's size. */
const BOLDER = 2.2;

const beingPainted = new Map<string, Promise<void>>();

/** A scene is whole without its thumbnail, so no failure of one is worth the user's attention. */
const ignore = () => undefined;

/** Each picture gets a name of its own, so that no image cache shows an earlier one. */
export const newThumbnailPath = (): string => `thumbnails/${newId()}.png`;

export function paintThumbnail(path: string, drawing: Drawing): void {
  const strokes = drawing.strokes.map((stroke) => ({
    ...stroke,
    width: stroke.width * BOLDER,
    dash: stroke.dash && { ...stroke.dash, on: stroke.dash.on * BOLDER, off: stroke.dash.off * BOLDER },
  }));
  const painting = drawingToPng({ ...drawing, strokes }, SIDE / Math.min(drawing.width, drawing.height))
    .then((png) => writeThumbnail(path, png))
    .catch(ignore)
    .finally(() => beingPainted.delete(path));
  beingPainted.set(path, painting);
}

export async function findThumbnail(path: string): Promise<string | undefined> {
  await beingPainted.get(path);
  return (await thumbnailUri(path).catch(ignore)) ?? undefined;
}

export async function discardThumbnail(path: string): Promise<void> {
  await beingPainted.get(path);
  await removeThumbnail(path).catch(ignore);
}
