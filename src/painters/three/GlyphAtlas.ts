import { DataTexture, LinearFilter, RedFormat } from 'three';
import { GLYPHS } from '../../notation/glyphs';
import { rasterise } from './rasterise';

const FIRST_SIDE = 512;
const PADDING = 2;
/** Glyphs are rasterised at this many times the screen's resolution, so that they stay crisp between its pixels. */
const OVERSAMPLING = 1.5;
/** Sizes are rounded to this many pixels to the em, so that near sizes share a picture. */
const SIZE_STEP = 8;

/** A glyph's picture: its left, top, right and bottom in ems from the glyph's origin, and in pixels of the atlas. */
export interface GlyphPicture {
  ems: [number, number, number, number];
  pixels: [number, number, number, number];
}

const makeTexture = (pixels: Uint8Array, side: number): DataTexture =>
  Object.assign(new DataTexture(pixels, side, side, RedFormat), { magFilter: LinearFilter, minFilter: LinearFilter });

/** One texture that holds each glyph at each size in use, drawn when it is first needed. */
export class GlyphAtlas {
  private side = FIRST_SIDE;
  private pixels = new Uint8Array(FIRST_SIDE * FIRST_SIDE);
  private readonly pictures = new Map<string, GlyphPicture>();
  private readonly shelf = { x: 0, y: 0, height: 0 };
  texture = makeTexture(this.pixels, this.side);

  pictureOf(id: string, pixelsPerEm: number): GlyphPicture {
    const scale = Math.ceil((pixelsPerEm * OVERSAMPLING) / SIZE_STEP) * SIZE_STEP;
    const key = `${scale} ${id}`;
    let picture = this.pictures.get(key);
    if (!picture) this.pictures.set(key, (picture = this.add(id, scale)));
    return picture;
  }

  private add(id: string, scale: number): GlyphPicture {
    const { left, right, ascent, descent, path } = GLYPHS[id];
    const width = Math.ceil((right - left) * scale) + 2 * PADDING;
    const height = Math.ceil((ascent + descent) * scale) + 2 * PADDING;
    const { shelf } = this;
    if (shelf.x + width > this.side) Object.assign(shelf, { x: 0, y: shelf.y + shelf.height, height: 0 });
    while (shelf.y + height > this.side || width > this.side) this.grow();
    const { x, y } = shelf;
    shelf.x += width;
    shelf.height = Math.max(shelf.height, height);

    const originX = PADDING - left * scale;
    const originY = PADDING + ascent * scale;
    rasterise(path, [scale, originX, originY], { x, y, width, height }, this.pixels, this.side);
    this.texture.needsUpdate = true;
    return {
      ems: [-originX / scale, -originY / scale, (width - originX) / scale, (height - originY) / scale],
      pixels: [x, y, x + width, y + height],
    };
  }

  private grow(): void {
    const { side, pixels } = this;
    this.side = 2 * side;
    this.pixels = new Uint8Array(4 * side * side);
    for (let row = 0; row < side; row++)
      this.pixels.set(pixels.subarray(row * side, (row + 1) * side), row * this.side);
    this.texture.dispose();
    this.texture = makeTexture(this.pixels, this.side);
  }
}
