import type { Drawing } from '../drawing/drawing';
import type { Ink } from '../drawing/ink';
import { newId } from '../services/storage/newId';
import { asideKey, now, type Reading, removeKeys, valueOf, writeEntries } from '../services/storage/records';
import { type Scene, subjectOf } from './scene';
import { annotations, type SavedScene, sceneNames, scenes } from './stored/sceneTables';
import { discardThumbnail, newThumbnailPath, paintThumbnail } from './stored/sceneThumbnails';

export interface Saving {
  id: string;
  /** For a new scene, which adds a number if the name is taken. One that is saved over keeps its name. */
  name: string;
  scene: Scene;
  picture: Drawing | null;
  ink?: Ink | null;
}

/** The `updatedAt` of each scene when this tab last opened or wrote it. */
const lastSeen = new Map<string, string>();

export const noteSeen = ({ id, updatedAt }: SavedScene): void => void lastSeen.set(id, updatedAt);

async function unusedName(wanted: string): Promise<string> {
  const taken = new Set((await sceneNames.readMany(await scenes.ids())).map((reading) => valueOf(reading)?.name));
  let name = wanted;
  for (let number = 2; taken.has(name); number++) name = `${wanted} (${number})`;
  return name;
}

/**
 * Makes the scene `id` or saves over it, and returns the id that it has now: one that another tab has changed meanwhile
 * is left alone, and a new scene is made. The annotation goes first and the thumbnail last, so a kill at any moment
 * leaves a whole scene or none. Throws `RecordTooLarge` before anything is written.
 */
export async function saveScene(saving: Saving): Promise<string> {
  const { id, scene, picture, ink } = saving;
  const earlier = valueOf(await scenes.read(id));
  const changedElsewhere = earlier && lastSeen.has(id) && lastSeen.get(id) !== earlier.updatedAt;
  if (changedElsewhere) return saveScene({ ...saving, id: newId() });

  const name = earlier?.name ?? (await unusedName(saving.name));
  const updatedAt = now();
  const thumbnailPath = (!picture && earlier?.thumbnailPath) || newThumbnailPath();
  const record = {
    name,
    createdAt: updatedAt,
    ...earlier,
    ...scene,
    ...subjectOf(scene),
    id,
    thumbnailPath,
    updatedAt,
  };
  const annotation = ink
    ? [annotations.entry({ ...ink, strokes: [...ink.strokes], id: newId(), sceneId: id, updatedAt })]
    : [];
  await writeEntries([...annotation, scenes.entry(record)]);
  noteSeen(record);
  if (picture) paintThumbnail(thumbnailPath, picture);
  if (picture && earlier) void discardThumbnail(earlier.thumbnailPath);
  return id;
}

export function sceneOf(saved: SavedScene): Scene {
  const { camera, progress, showLabels, tool, toolState } = saved;
  return { ...subjectOf(saved), camera, progress, showLabels, tool, toolState };
}

/** The pen strokes saved with a scene. */
export const readInk = (sceneId: string): Promise<Reading<Ink>> => annotations.read(sceneId);

export async function renameScene(id: string, name: string): Promise<void> {
  const saved = valueOf(await scenes.read(id));
  if (!saved) return;
  const renamed = { ...saved, name, updatedAt: now() };
  await scenes.write(renamed);
  noteSeen(renamed);
}

const keysOf = (id: string) => [scenes.key(id), annotations.key(id)].flatMap((key) => [key, asideKey(key)]);

export async function deleteScene({ id, thumbnailPath }: SavedScene): Promise<void> {
  await removeKeys(keysOf(id));
  void discardThumbnail(thumbnailPath);
}

/** Each is read again first, since a scene that the device once failed to deliver may be sound. */
export const deleteDamagedScenes = (ids: readonly string[]): Promise<void> =>
  removeKeys(async () => {
    const readings = await scenes.readMany(ids);
    return ids.filter((_, index) => readings[index].status === 'damaged').flatMap(keysOf);
  });

/** A kill in the middle of a save leaves an annotation without a scene. */
export const deleteOrphanedInk = (): Promise<void> =>
  removeKeys(async () => {
    const inked = await annotations.ids();
    const saved = new Set(await scenes.ids());
    return inked.filter((id) => !saved.has(id)).flatMap(keysOf);
  });
