import { layout } from '../../notation/layout';
import type { Expr } from '../../notation/expr';
import { type Tone, tones } from '../../theme/theme';
import type { FigureStyle, Lettering, Stroke } from '../drawing';
import type { ScreenPoint, View } from '../View';
import type { Extent, Extents, Narrow } from './extents';
import { type Marks, type Sheet, type Side, SIDES } from './Sheet';

/** In ems of a caption: from a view to its dimension line, from that to its text, and an arrowhead's length and half width. */
const OFFSET = 0.6;
const TEXT_GAP = 0.25;
const HEAD = { length: 0.42, spread: 0.13 };

export const strokeOf = (points: number[], tone: Tone, { emphasis }: FigureStyle): Stroke => ({
  points,
  color: tones[tone].color,
  width: tones[tone].width * emphasis,
  dash: null,
});

/** A value that is centred on a point, or stands clear of it in the direction (dx, dy). */
export function valueAt(id: string, text: Expr, { x, y }: ScreenPoint, size: number, dx = 0, dy = 0): Lettering {
  const box = layout(text, 'subscript');
  const across = dx * (box.width / 2 + TEXT_GAP) - box.width / 2;
  const down = dy * ((box.ascent + box.descent) / 2 + TEXT_GAP) + (box.ascent - box.descent) / 2;
  return { id, box, x: x + across * size, y: y + down * size, size, color: tones.accent.color };
}

/**
 * The captions, and the guide lines that join the ends of the views. A line at 45° carries the widths round the free
 * corner. Each dimension is written once, between the guide lines that share it.
 */
export function drawDimensions(extents: Extents, views: Record<Side, View>, sheet: Sheet, style: FigureStyle): Marks {
  const { length, width, height, narrowLength, narrowWidth } = extents;
  const { right, up, towardEye } = views.front;
  const { em } = sheet;
  const offset = OFFSET * em;
  const frontX = (place: number) => views.front.x(right.clone().multiplyScalar(place));
  const frontY = (place: number) => views.front.y(up.clone().multiplyScalar(place));
  const leftX = (place: number) => views.left.x(towardEye.clone().multiplyScalar(place));
  const topY = (place: number) => views.top.y(towardEye.clone().multiplyScalar(place));
  const strokes: Stroke[] = [];
  const letterings = SIDES.map((side) => sheet.caption(side));
  const line = (tone: Tone, ...points: number[]) => strokes.push(strokeOf(points, tone, style));

  /** From the top of a view down to `bottom`, with a gap where it would cross the caption. */
  function drop(side: Side, x: number, bottom: number) {
    const { box, y } = sheet.caption(side);
    const crosses = Math.abs(x - views[side].origin.x) < (box.width / 2 + TEXT_GAP) * em;
    line('plane', x, frontY(height.to), x, crosses ? y - em : bottom);
    if (crosses) line('plane', x, y + TEXT_GAP * em, x, bottom);
  }
  for (const end of ['from', 'to'] as const) {
    drop('front', frontX(length[end]), topY(width.to));
    drop('left', leftX(width[end]), topY(width[end]));
    line('plane', frontX(length.from), frontY(height[end]), leftX(width.to), frontY(height[end]));
    line('plane', frontX(length.from), topY(width[end]), leftX(width[end]), topY(width[end]));
  }
  line('plane', leftX(width.from) - em, topY(width.from) - em, leftX(width.to) + em, topY(width.to) + em);

  /** A level line has its text above it, and an upright one on its right. */
  function dimension(id: string, { text }: Extent, [x1, y1, x2, y2]: number[]) {
    if (!text) return;
    const span = Math.hypot(x2 - x1, y2 - y1);
    const [dx, dy] = [((x2 - x1) / span) * em, ((y2 - y1) / span) * em];
    // Where there is no room for the arrows, they point at the ends from outside.
    const back = span > 3 * HEAD.length * em ? HEAD.length : -HEAD.length;
    const arrow = (x: number, y: number, along: number) => {
      const barb = (aside: number) => [x + along * dx + aside * dy, y + along * dy - aside * dx];
      line('accentFine', ...barb(HEAD.spread), x, y, ...barb(-HEAD.spread));
    };
    line('accentFine', x1, y1, x2, y2);
    arrow(x1, y1, back);
    arrow(x2, y2, -back);
    const middle = { x: (x1 + x2) / 2, y: (y1 + y2) / 2 };
    letterings.push(y1 === y2 ? valueAt(id, text, middle, em, 0, -1) : valueAt(id, text, middle, em, 1, 0));
  }
  const [above, beside] = [topY(width.from) - offset, frontX(length.to) + offset];
  dimension('length', length, [frontX(length.from), above, frontX(length.to), above]);
  dimension('width', width, [beside, topY(width.from), beside, topY(width.to)]);
  dimension('height', height, [beside, frontY(height.from), beside, frontY(height.to)]);

  /** The captions are under the views, so even a base is measured above them. */
  function narrow(id: string, extent: Narrow | undefined, xOf: typeof frontX) {
    if (!extent?.text) return;
    const y = frontY(height.to) - offset;
    for (const x of [xOf(extent.from), xOf(extent.to)]) line('plane', x, frontY(extent.level), x, y - TEXT_GAP * em);
    dimension(id, extent, [xOf(extent.from), y, xOf(extent.to), y]);
  }
  narrow('narrowLength', narrowLength, frontX);
  narrow('narrowWidth', narrowWidth, leftX);
  return { strokes, letterings };
}
