import { GIFEncoder, nearestColorIndex, quantize, type Palette } from 'gifenc';

const WHITE = [255, 255, 255];
const BINS = 0x10000;

const wordsOf = (rgba: Uint8Array) => new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);

/** A frame's pixels without their runs: every colour that it has, in far fewer pixels. */
export function coloursOf(rgba: Uint8Array): number[] {
  const pixels = wordsOf(rgba);
  const colours = [pixels[0]];
  for (let i = 1, count = pixels.length, last = pixels[0]; i < count; i++) {
    if (pixels[i] !== last) colours.push((last = pixels[i]));
  }
  return colours;
}

/** Encodes opaque frames one by one, with one palette. It holds no frame but the last. */
export class GifWriter {
  private readonly encoder = GIFEncoder();
  private readonly palette: Palette;
  /** The palette's entry for each colour of 5, 6 and 5 bits, or -1 until one is met. */
  private readonly entries = new Int16Array(BINS).fill(-1);
  private readonly indices: Uint8Array;
  private previous: Int32Array | null = null;

  /** `colours` are those of a few frames from all over the animation, from `coloursOf`. */
  constructor(
    private readonly width: number,
    private readonly height: number,
    colours: number[],
  ) {
    // The ground stays pure white, whatever pale tints share its bin.
    this.palette = [WHITE, ...quantize(new Uint8Array(new Int32Array(colours).buffer), 255)];
    this.entries[BINS - 1] = 0;
    this.indices = new Uint8Array(width * height);
  }

  /** `rgba` must stay as it is until the next frame. `delay` is in milliseconds. */
  add(rgba: Uint8Array, delay: number): void {
    const { entries, indices, palette } = this;
    const pixels = wordsOf(rgba);
    const previous = this.previous ?? new Int32Array(pixels.length).fill(-1);
    for (let i = 0, count = pixels.length; i < count; i++) {
      const pixel = pixels[i];
      if (pixel === previous[i]) continue;
      const bin = ((pixel & 0xf8) << 8) | ((pixel & 0xfc00) >> 5) | ((pixel & 0xf80000) >> 19);
      if (entries[bin] < 0) {
        entries[bin] = nearestColorIndex(palette, [pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff]);
      }
      indices[i] = entries[bin];
    }
    this.encoder.writeFrame(indices, this.width, this.height, this.previous ? { delay } : { delay, palette });
    this.previous = pixels;
  }

  finish(): Uint8Array {
    this.encoder.finish();
    return this.encoder.bytes();
  }
}
