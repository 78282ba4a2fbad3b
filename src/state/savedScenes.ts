import type { Drawing } from '../drawing/drawing';
import type { Ink } from '../drawing/ink';
import { newId } from '../services/storage/newId';
import { now, removeKeys, valueOf, writeEntries, type Reading } from '../services/storage/records';
import type { Scene } from './scene';
import { annotations, scenes, type SavedScene } from './stored/sceneTables';
import { discardThumbnail, newThumbnailPath, paintThumbnail } from './stored/sceneThumbnails';

export interface Saving {
  id: string;
  /** For a new scene. One that is saved over keeps its name. */
  name: string;
  scene: Scene;
  picture: Drawing | null;
  ink?: Ink | null;
}

/**
 * Makes the scene `id` or saves over it. The annotation goes first and the thumbnail last, so a kill at any moment
 * leaves a whole scene or none. Throws `RecordTooLarge` before anything is written.
 */
export async function saveScene({ id, name, scene, picture, ink }: Saving): Promise<void> {
  const earlier = valueOf(await scenes.read(id));
  const updatedAt = now();
  const thumbnailPath = (!picture && earlier?.thumbnailPath) || newThumbnailPath();
  const record = { name, createdAt: updatedAt, ...earlier, ...scene, id, thumbnailPath, updatedAt };
  const annotation = ink
    ? [annotations.entry({ ...ink, strokes: [...ink.strokes], id: newId(), sceneId: id, updatedAt })]
    : [];
  await writeEntries([...annotation, scenes.entry(record)]);
  if (!picture) return;
  paintThumbnail(thumbnailPath, picture);
  if (earlier) void discardThumbnail(earlier.thumbnailPath);
}

export function sceneOf({ solidType, params, camera, progress, showLabels, tool, toolState }: SavedScene): Scene {
  return { solidType, params, camera, progress, showLabels, tool, toolState };
}

/** The pen strokes saved with a scene. */
export const readInk = (sceneId: string): Promise<Reading<Ink>> => annotations.read(sceneId);

export async function renameScene(id: string, name: string): Promise<void> {
  const saved = valueOf(await scenes.read(id));
  if (saved) await scenes.write({ ...saved, name, updatedAt: now() });
}

export async function deleteScene({ id, thumbnailPath }: SavedScene): Promise<void> {
  await removeKeys([scenes.key(id), annotations.key(id)]);
  void discardThumbnail(thumbnailPath);
}
