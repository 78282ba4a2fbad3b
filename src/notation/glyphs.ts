import table from './glyphs.json';

/** A sign's metrics and outline, in ems, with the origin on the baseline and y pointing down. */
export interface Glyph {
  advance: number;
  /** Where the ink starts and ends. */
  left: number;
  right: number;
  ascent: number;
  descent: number;
  /** SVG path data with absolute M, L, Q, C and Z, filled by the non-zero rule. */
  path: string;
}

/** By the sign's text. Letters are italic, and `sin`, `cos` and `tan` are one glyph each. `npm run assets:glyphs` writes it. */
export const GLYPHS: Readonly<Record<string, Glyph>> = table;

/** An upright sign that is spelt like a letter, as the metre is, has a glyph of its own. */
export const signId = (text: string): string => (/^[a-z]$/.test(text) ? `\\${text}` : text);
