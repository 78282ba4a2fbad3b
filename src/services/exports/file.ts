/** Each kind of file by its extension. A photo library takes only pixels. */
export const FORMATS = {
  png: { mime: 'image/png', isPhoto: true },
  gif: { mime: 'image/gif', isPhoto: true },
  svg: { mime: 'image/svg+xml', isPhoto: false },
  pdf: { mime: 'application/pdf', isPhoto: false },
};

export type Format = keyof typeof FORMATS;
export type Destination = 'photos' | 'share' | 'download';

/** Such as solid-20270106-093005.png. No text of the user's goes into a file's name. */
export function fileName(format: Format, now = new Date()): string {
  const digits = (...parts: number[]) => parts.map((part) => String(part).padStart(2, '0')).join('');
  const day = digits(now.getFullYear(), now.getMonth() + 1, now.getDate());
  return `solid-${day}-${digits(now.getHours(), now.getMinutes(), now.getSeconds())}.${format}`;
}
