import { fileName, FORMATS, type Destination, type Format } from './file';

export const DESTINATIONS: Destination[] = ['download'];

/** Safari reads the file only once its user has agreed to the download. */
const KEEP_MS = 60_000;

export async function deliver(bytes: Uint8Array<ArrayBuffer>, format: Format): Promise<Destination> {
  const href = URL.createObjectURL(new Blob([bytes], { type: FORMATS[format].mime }));
  Object.assign(document.createElement('a'), { href, download: fileName(format) }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
  return 'download';
}
