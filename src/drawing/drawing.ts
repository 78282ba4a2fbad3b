import type { MathBox } from '../notation/box';
import type { LabelStyle } from '../notation/expr';
import type { Camera } from './camera';
import type { View, Viewport } from './View';

export type HiddenStyle = 'dashed' | 'dotted' | 'none';

export interface FigureStyle {
  labelStyle: LabelStyle;
  hiddenStyle: HiddenStyle;
  showLabels: boolean;
  /** Multiplies the size of labels and the width of lines: 1 on the page, more in the classroom. */
  emphasis: number;
}

export const DEFAULT_STYLE: FigureStyle = {
  labelStyle: 'subscript',
  hiddenStyle: 'dashed',
  showLabels: true,
  emphasis: 1,
};

/** Triangles in the order of painting, back to front, with colours blended between their corners. */
export interface Shading {
  /** x and y of each corner. */
  points: number[];
  /** Red, green, blue and opacity of each corner, in 0..1 and not premultiplied. */
  colors: number[];
  indices: number[];
}

/** A polyline with round caps and joins. */
export interface Stroke {
  /** x and y of each point. */
  points: number[];
  color: string;
  width: number;
  /** Ink for `on` and none for `off`, by turns, starting `phase` into the pattern. Each dash has round caps. */
  dash: { on: number; off: number; phase: number } | null;
}

export interface Spot {
  x: number;
  y: number;
  radius: number;
  color: string;
}

/** Typeset notation whose baseline starts at (x, y), at `size` points to the em. */
export interface Lettering {
  id: string;
  box: MathBox;
  x: number;
  y: number;
  size: number;
  color: string;
  /** The thin line to its point or line, where it cannot stand by that. It is among the drawing's strokes. */
  leader?: Stroke;
}

/** A figure seen by one camera, in points of the canvas. Painters paint the four lists in this order and decide nothing. */
export interface Drawing extends Viewport {
  shading: Shading;
  strokes: Stroke[];
  spots: Spot[];
  letterings: Lettering[];
  view: View;
  /** The names of the lines that have a hidden part. */
  hiddenNames: (readonly string[])[];
  /** A camera close by, to which a drag that ends here snaps. */
  snapTo?: Camera;
}
