export type Format = 'png' | 'gif';
export type Destination = 'photos' | 'share' | 'download';

export const mimeOf = (format: Format) => `image/${format}`;

/** Such as solid-20270106-093005.png. No text of the user's goes into a file's name. */
export function fileName(format: Format, now = new Date()): string {
  const digits = (...parts: number[]) => parts.map((part) => String(part).padStart(2, '0')).join('');
  const day = digits(now.getFullYear(), now.getMonth() + 1, now.getDate());
  return `solid-${day}-${digits(now.getHours(), now.getMinutes(), now.getSeconds())}.${format}`;
}
