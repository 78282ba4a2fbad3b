import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { fromByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { CachesDirectoryPath, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { fileName, FORMATS, type Destination, type Format } from './file';

export const DESTINATIONS: Destination[] = ['photos', 'share'];

/** Android's share sheet can read only from the cache. */
const FOLDER = `${CachesDirectoryPath}/exports`;
const REFUSALS: unknown[] = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];
/** From this version on, adding a picture needs no permission. */
const ANDROID_10 = 29;

/** The folder may be absent, and the system clears what stays in it. */
const tidy = () => unlink(FOLDER).catch(() => undefined);

/** False if the user refuses access. */
async function addToPhotos(url: string): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_10) {
    const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE);
    if (answer !== PermissionsAndroid.RESULTS.GRANTED) return false;
  }
  try {
    await CameraRoll.saveAsset(url, { type: 'photo' });
    return true;
  } catch (error) {
    if (REFUSALS.includes((error as { code?: string }).code)) return false;
    throw error;
  }
}

async function send(url: string, format: Format, destination: Destination): Promise<Destination> {
  if (destination === 'photos' && FORMATS[format].isPhoto && (await addToPhotos(url))) return 'photos';
  await Share.open({ url, type: FORMATS[format].mime, failOnCancel: false });
  return 'share';
}

/** Hands a picture to the photo library, or to the share sheet if that is chosen or the library cannot have it. */
export async function deliver(bytes: Uint8Array, format: Format, destination: Destination): Promise<Destination> {
  const path = `${FOLDER}/${fileName(format)}`;
  let delivery: Destination | undefined;
  await tidy();
  try {
    await mkdir(FOLDER);
    await writeFile(path, fromByteArray(bytes), 'base64');
    delivery = await send(`file://${path}`, format, destination);
    return delivery;
  } finally {
    // On Android the other app reads a shared file after the sheet has closed, and a share that went through is often
    // reported as cancelled. So the file stays until the next export.
    if (delivery !== 'share') await tidy();
  }
}
