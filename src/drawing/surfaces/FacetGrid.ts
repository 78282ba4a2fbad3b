import type { Projected } from '../View';
import { EPSILON, type Facet } from './Facet';
import type { Spans } from './types';

/** Gaps between hidden stretches shorter than this share of a segment are rounding errors. */
const SEAM = 1e-5;
/** Fewer facets than this share one cell. */
const FEW_FACETS = 12;
const FACETS_A_CELL = 2;

/** Sorts pairs start, end by their starts, in place. There are seldom more than a few. */
function sortPairs(pairs: number[]): void {
  for (let i = 2; i < pairs.length; i += 2) {
    const start = pairs[i];
    const end = pairs[i + 1];
    let at = i;
    for (; at > 0 && pairs[at - 2] > start; at -= 2) {
      pairs[at] = pairs[at - 2];
      pairs[at + 1] = pairs[at - 1];
    }
    pairs[at] = start;
    pairs[at + 1] = end;
  }
}

/** Opaque facets, filed in a grid over the canvas so that a segment meets only those near it. */
export class FacetGrid {
  private readonly facets: readonly Facet[];
  private readonly cells: number[][] = [];
  /** The last segment that each facet met, since a facet may lie in several of a segment's cells. */
  private readonly met: number[] = [];
  private segments = 0;
  private readonly side: number;
  private readonly left: number;
  private readonly top: number;
  private readonly perX: number;
  private readonly perY: number;

  constructor(all: readonly Facet[]) {
    const facets = all.filter((facet) => !facet.edgeOn);
    let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
    for (let i = 0; i < facets.length; i++) {
      const facet = facets[i];
      if (facet.left < left) left = facet.left;
      if (facet.right > right) right = facet.right;
      if (facet.top < top) top = facet.top;
      if (facet.bottom > bottom) bottom = facet.bottom;
    }
    const side = facets.length < FEW_FACETS ? 1 : Math.ceil(Math.sqrt(facets.length / FACETS_A_CELL));
    const perX = side / (right - left + 1);
    const perY = side / (bottom - top + 1);
    const { cells, met } = this;
    for (let i = 0; i < side * side; i++) cells.push([]);
    for (let i = 0; i < facets.length; i++) {
      const facet = facets[i];
      const firstColumn = ((facet.left - left) * perX) | 0;
      const lastColumn = ((facet.right - left) * perX) | 0;
      const lastRow = ((facet.bottom - top) * perY) | 0;
      for (let row = ((facet.top - top) * perY) | 0; row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) cells[row * side + column].push(i);
      }
      met.push(0);
    }
    this.facets = facets;
    this.side = side;
    this.left = left;
    this.top = top;
    this.perX = perX;
    this.perY = perY;
  }

  hiddenSpans(points: readonly Projected[]): Spans {
    const spans: Spans = [];
    const hidden: number[] = [];
    for (let i = 1; i < points.length; i++) {
      this.clip(points[i - 1], points[i], hidden);
      if (hidden.length === 0) continue;
      sortPairs(hidden);
      for (let k = 0; k < hidden.length; k += 2) {
        const start = i - 1 + hidden[k];
        const end = i - 1 + hidden[k + 1];
        const last = spans.length - 1;
        if (last < 0 || start > spans[last] + SEAM) spans.push(start, end);
        else if (end > spans[last]) spans[last] = end;
      }
      hidden.length = 0;
    }
    return spans;
  }

  private clip(a: Projected, b: Projected, hidden: number[]): void {
    const { facets, cells, met, side } = this;
    const left = a.x < b.x ? a.x : b.x;
    const right = a.x < b.x ? b.x : a.x;
    const top = a.y < b.y ? a.y : b.y;
    const bottom = a.y < b.y ? b.y : a.y;
    const farthest = (a.z < b.z ? a.z : b.z) + EPSILON;
    const firstColumn = left > this.left ? ((left - this.left) * this.perX) | 0 : 0;
    const lastColumn = (right - this.left) * this.perX;
    const lastRow = (bottom - this.top) * this.perY;
    const segment = ++this.segments;
    for (let row = top > this.top ? ((top - this.top) * this.perY) | 0 : 0; row <= lastRow && row < side; row++) {
      for (let column = firstColumn; column <= lastColumn && column < side; column++) {
        const cell = cells[row * side + column];
        for (let k = 0, count = cell.length; k < count; k++) {
          const index = cell[k];
          const facet = facets[index];
          if (facet.nearest < farthest || facet.right < left || facet.left > right) continue;
          if (facet.bottom < top || facet.top > bottom || met[index] === segment) continue;
          met[index] = segment;
          facet.clip(a, b, hidden);
        }
      }
    }
  }
}
