import { fromByteArray } from 'base64-js';
import { del, get, set } from 'idb-keyval';

export const writeThumbnail = (path: string, png: Uint8Array): Promise<void> => set(path, png);

export async function thumbnailUri(path: string): Promise<string | null> {
  const png = await get<Uint8Array>(path);
  return png ? `data:image/png;base64,${fromByteArray(png)}` : null;
}

export const removeThumbnail = (path: string): Promise<void> => del(path);
