/** A glyph of the glyph table, with its origin at (x, y) and its outline scaled. */
export interface PlacedGlyph {
  id: string;
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
}

/** A straight stroke with round ends: a fraction's bar, or a piece of a root sign. */
export interface Rule {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  thickness: number;
}

/** Typeset notation, in ems, with the origin at the left end of the baseline and y pointing down. */
export interface MathBox {
  width: number;
  /** How far the ink reaches above the baseline. */
  ascent: number;
  /** How far the ink reaches below the baseline. */
  descent: number;
  glyphs: PlacedGlyph[];
  rules: Rule[];
}
