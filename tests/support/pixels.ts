import { GifReader } from 'omggif';
import { PNG } from 'pngjs';

export interface Picture {
  width: number;
  height: number;
  /** Red, green, blue and opacity of each pixel. */
  data: Uint8Array;
}

export const readPng = (bytes: Uint8Array): Picture => PNG.sync.read(Buffer.from(bytes));

/** A GIF as a reader that shares no code with the encoder sees it. Delays are in milliseconds. */
export function readGif(bytes: Uint8Array) {
  const reader = new GifReader(bytes);
  const { width, height } = reader;
  return {
    delays: Array.from({ length: reader.numFrames() }, (_, i) => 10 * reader.frameInfo(i).delay),
    frame(index: number): Picture {
      const data = new Uint8Array(width * height * 4);
      reader.decodeAndBlitFrameRGBA(index, data);
      return { width, height, data };
    },
  };
}

/** The box around the pixels that pass a test, and how many do. */
export function findPixels({ width, data }: Picture, wanted: (red: number, green: number, blue: number) => boolean) {
  const found = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity, count: 0 };
  for (let i = 0; i < data.length; i += 4) {
    if (!wanted(data[i], data[i + 1], data[i + 2])) continue;
    const [x, y] = [(i / 4) % width, Math.floor(i / 4 / width)];
    found.left = Math.min(found.left, x);
    found.right = Math.max(found.right, x + 1);
    found.top = Math.min(found.top, y);
    found.bottom = y + 1;
    found.count++;
  }
  return found;
}

export const isRedPen = (red: number, green: number, blue: number) => red > 200 && green < 70 && blue < 60;
export const isInk = (red: number, green: number, blue: number) => red < 110 && green < 110 && blue < 110;

/** How far, in points, any side of the red pen's marks lies from where it should. */
export function penError(
  picture: Picture,
  scale: number,
  wanted: [left: number, top: number, right: number, bottom: number],
) {
  const { left, top, right, bottom } = findPixels(picture, isRedPen);
  return Math.max(...[left, top, right, bottom].map((side, i) => Math.abs(side / scale - wanted[i])));
}

/** Half-covered pixels for each edge of a dark line that a row crosses. Enlarging a picture multiplies it. */
export function edgeSoftness({ data }: Picture): number {
  let edges = 0;
  let soft = 0;
  for (let i = 4; i < data.length; i += 4) {
    if (data[i] > 50 && data[i] < 150) soft++;
    if (data[i] < 100 !== data[i - 4] < 100) edges++;
  }
  return soft / edges;
}

/** The picture at half its size, each pixel the mean of four. */
export function halved({ width, height, data }: Picture): Picture {
  const row = 4 * width;
  const half = new Uint8Array(data.length / 4).map((_, i) => {
    const pixel = i >> 2;
    const at = 2 * Math.floor(pixel / (width / 2)) * row + 8 * (pixel % (width / 2)) + (i & 3);
    return (data[at] + data[at + 4] + data[at + row] + data[at + row + 4] + 2) / 4;
  });
  return { width: width / 2, height: height / 2, data: half };
}

/** How many pixels of two pictures of one size differ by more than `most` in any colour. */
export function pixelsApart(a: Picture, b: Picture, most: number): number {
  let count = 0;
  for (let i = 0; i < a.data.length; i += 4) {
    const gap = (channel: number) => Math.abs(a.data[i + channel] - b.data[i + channel]);
    if (Math.max(gap(0), gap(1), gap(2)) > most) count++;
  }
  return count;
}
