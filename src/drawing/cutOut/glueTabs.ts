/** Glue tabs for a net whose lengths are in millimetres. */
import { ShapeUtils, Vector2 } from 'three';

import { minBy } from '../../figure/minBy';
import { commonPart, convexParts } from '../../figure/polygons';
import type { Border, FlatNet } from '../../geometry/unfolding/flatNet';

export const TAB_DEPTH = 7;
/** An arc gets a row of teeth about this wide, so that it can bend. */
const TOOTH_WIDTH = 8;
/** The shares of the full depth that are tried, best first. */
const DEPTHS = [1, 0.7, 0.45, 0.25, 0.12];
/** How far a tab's sides may lean in over its depth, best first. */
const LEANS = [1, 2, 4];
/** In a narrow wedge a tab's top lies near the open end: between these shares of its width. */
const WEDGE_TOPS = [
  [0.8, 0.9],
  [0.1, 0.2],
];
/** A tooth spans at most this many of an arc's straight sides. */
const MOST_SIDES_A_TOOTH = 6;
/** Each end of a tab's top is set in by at most this share of its width. */
const DEEPEST_INSET = 0.45;
/** The room on a seam's first border counts this many times, which puts teeth on a round side and leaves its bases whole. */
const FIRST_BORDER_WEIGHT = 1.2;
/** Less than this is rounding, in square millimetres. */
const NO_AREA = 1e-3;

/** A stretch of the outline, and the tab that is folded along it. */
export interface Stretch {
  border: Border;
  /** From the border's start round to its end. Absent where it has no tab. */
  tab?: Vector2[];
}

const lengthOf = (border: Border): number => border.slice(1).reduce((sum, at, i) => sum + at.distanceTo(border[i]), 0);

/** The unit vector from a side of a piece into the piece. */
export const inward = (from: Vector2, to: Vector2): Vector2 => new Vector2(from.y - to.y, to.x - from.x).normalize();

function stretchesOf(border: Border): Border[] {
  const sides = border.length - 1;
  const count = Math.min(sides, Math.max(sides / MOST_SIDES_A_TOOTH, lengthOf(border) / TOOTH_WIDTH));
  const step = Math.round(sides / count);
  return Array.from({ length: Math.ceil(sides / step) }, (_, i) => border.slice(i * step, (i + 1) * step + 1));
}

/** The tabs that could stand on a border, best first. */
function trapezoidsOn(border: Border): Vector2[][] {
  const [from, to] = [border[0], border[border.length - 1]];
  const width = from.distanceTo(to);
  return DEPTHS.flatMap((depth) => {
    const out = inward(from, to).multiplyScalar(-depth * Math.min(TAB_DEPTH, width));
    const insets = LEANS.map((lean) => Math.min(DEEPEST_INSET, (lean * depth * TAB_DEPTH) / width));
    const tops = [...insets.map((inset) => [inset, 1 - inset]), ...WEDGE_TOPS];
    return tops.map((top) => [from, ...top.map((share) => from.clone().lerp(to, share).add(out)), to]);
  });
}

const areaOf = (polygon: Vector2[] = []) => Math.abs(ShapeUtils.area(polygon));

/** The whole outline. Of each two borders that meet, the one with more room gets tabs, which cover no piece or other tab. */
export function withGlueTabs({ pieces, seams }: FlatNet): Stretch[] {
  const taken = pieces.flatMap((piece) => convexParts(piece));
  const tabbed = (border: Border): Stretch => {
    // A tab stands on its border's chord, so it covers the sliver of its own piece that bulges beyond that.
    const own = Math.max(0, ShapeUtils.area(border));
    const fits = (tab: Vector2[]) =>
      taken.reduce((sum, part) => sum + areaOf(commonPart(tab, part)), 0) < own + NO_AREA;
    return { border, tab: trapezoidsOn(border).find(fits) };
  };
  return seams.flatMap((seam) => {
    const options = seam.map((border, i): Stretch[] => [...stretchesOf(border).map(tabbed), { border: seam[1 - i] }]);
    const room = (option: Stretch[]) => option.reduce((sum, { tab }) => sum + areaOf(tab), 0);
    const chosen = minBy(options, (option) => -room(option) * (option === options[0] ? FIRST_BORDER_WEIGHT : 1));
    taken.push(...chosen.flatMap(({ tab }) => (tab ? [tab] : [])));
    return chosen;
  });
}
