import type { Line } from '../../figure/types';
import type { Projected } from '../View';

/**
 * The hidden stretches of a line as ordered pairs start, end. A place on a line is counted in its points: 2.5 is
 * halfway from the third to the fourth.
 */
export type Spans = number[];

/** The opaque surfaces of a figure, as one view sees them. */
export interface ProjectedBody {
  hiddenSpans(line: Line, projected: readonly Projected[]): Spans;
  /** Outlines for this view that nothing can hide. */
  visibleOutlines: Line[];
  /** Outlines for this view that may pass behind the body. */
  outlines: Line[];
}
