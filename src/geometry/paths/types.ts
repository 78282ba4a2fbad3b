import type { FigureAnimation } from '../../figure/types';
import type { Expr } from '../../notation/expr';
import type { Phrase } from '../../notation/phrase';
import type { Quantity } from '../../notation/quantity';

/** A place on the side of a cylinder or cone. */
export interface SidePoint {
  /** Anticlockwise from +x, as seen from above. */
  angleDeg: number;
  /** The share of the height, as text such as `1/3`. */
  t: string;
  /** The letter that a problem gives it. */
  name?: string;
}

/** Two corners of a box, by name, or two places on a round side. */
export type Ends<End = string | SidePoint> = { from: End; to: End };

export interface ShortestPath {
  length: Quantity;
  /** The names of its ends, side by side. */
  name: Expr;
  steps: Phrase[];
  animation: FigureAnimation;
}
