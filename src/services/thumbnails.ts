import { fromByteArray } from 'base64-js';
import { DocumentDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';

/** Paths are stored relative, since iOS moves the documents folder on an update. */
const absolute = (path: string) => `${DocumentDirectoryPath}/${path}`;

export async function writeThumbnail(path: string, png: Uint8Array): Promise<void> {
  // iOS would copy the folder to iCloud, though it leaves AsyncStorage's records out.
  await mkdir(absolute(path.slice(0, path.lastIndexOf('/'))), { NSURLIsExcludedFromBackupKey: true });
  await writeFile(absolute(path), fromByteArray(png), 'base64');
}

/** An address that `Image` can load, or null if there is no such file. */
export async function thumbnailUri(path: string): Promise<string | null> {
  return (await exists(absolute(path))) ? `file://${absolute(path)}` : null;
}

export const removeThumbnail = (path: string): Promise<void> => unlink(absolute(path));
