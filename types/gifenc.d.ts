declare module 'gifenc' {
  export type Palette = number[][];
  export type ColourFormat = 'rgb565' | 'rgb444' | 'rgba4444';

  export interface FrameOptions {
    /** Required on the first frame. On a later one it adds a local colour table. */
    palette?: Palette;
    /** In milliseconds, rounded to hundredths of a second. */
    delay?: number;
    /** 0 loops for ever, and -1 plays once. */
    repeat?: number;
    transparent?: boolean;
    transparentIndex?: number;
    dispose?: number;
  }

  export interface Encoder {
    writeFrame(indices: Uint8Array, width: number, height: number, options?: FrameOptions): void;
    finish(): void;
    bytes(): Uint8Array;
  }

  export function GIFEncoder(): Encoder;
  /** Like `applyPalette`, this reads the array's whole underlying buffer, so copy a subarray first. */
  export function quantize(
    rgba: Uint8Array | Uint8ClampedArray,
    maxColours: number,
    options?: { format?: ColourFormat },
  ): Palette;
  export function nearestColorIndex(palette: Palette, colour: number[]): number;
  export function applyPalette(
    rgba: Uint8Array | Uint8ClampedArray,
    palette: Palette,
    format?: ColourFormat,
  ): Uint8Array;
}
