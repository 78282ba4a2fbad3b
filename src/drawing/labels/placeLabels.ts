import type { Figure, Label } from '../../figure/types';
import { layout } from '../../notation/layout';
import { colors, figureSize, tones } from '../../theme/theme';
import type { Drawing, FigureStyle, Lettering } from '../drawing';
import type { View, Viewport } from '../View';
import { choosePlace } from './choosePlace';
import type { Surroundings } from './Faults';
import { inView, MARGIN } from './inView';
import type { LabelMemory, Remembered } from './LabelMemory';
import { leaderOf } from './leader';
import { OwnLine } from './OwnLine';

const LEADER_WIDTH = 0.8;
/** Labels keep clear of the square inside a dot: this share of its radius each way. */
const DOT_CORE = 0.55;
/** While a figure moves, its labels take turns to look for a place: about this many in a frame. */
const SEARCHES_A_FRAME = 8;
/** Gives a label at the very centre a direction: down and to the left, as in the textbook. */
const NUDGE = 0.01;

/** Letters choose first, since a length can move along its line. */
const inOrder = (labels: readonly Label[], showNames: boolean): Label[] => [
  ...(showNames ? labels.filter(({ role }) => role === 'name') : []),
  ...labels.filter(({ role }) => role !== 'name'),
];

/**
 * Sets each label in free space by its point or line, in view and clear of the others. Without a memory, or at rest,
 * the places depend on the figure, the view and the canvas alone.
 */
export function placeLabels(
  { labels, frame }: Figure,
  { strokes, spots }: Pick<Drawing, 'strokes' | 'spots'>,
  view: View,
  canvas: Viewport,
  { showLabels, labelStyle, emphasis }: FigureStyle,
  memory?: LabelMemory,
): Lettering[] {
  const shown = inOrder(labels, showLabels);
  const anchors = view.projectAll(shown.map(({ at }) => at));
  const around: Surroundings = {
    canvas,
    emphasis,
    lines: strokes.map(({ points }) => points),
    taken: spots.map(({ x, y, radius }) => ({ x, y, halfWidth: DOT_CORE * radius, halfHeight: DOT_CORE * radius })),
    lettered: anchors.filter((_, i) => shown[i].role === 'name'),
  };
  // Labels that slide lag behind anyway. Those that jump, as in a GIF, must be right in every frame.
  const turns = memory?.moving && memory.slide < Infinity ? Math.ceil(shown.length / SEARCHES_A_FRAME) : 1;
  const remembered = new Map<string, Remembered>();
  const letterings: Lettering[] = [];
  let settled = true;

  shown.forEach(({ id, text, role, tone, along, awayFrom = frame.center }, i) => {
    const { x, y } = anchors[i];
    if (!(x >= 0 && y >= 0 && x <= canvas.width && y <= canvas.height)) return;
    const box = layout(text, labelStyle);
    const em = Math.min(figureSize[role] * emphasis, (canvas.width - 2 * MARGIN) / box.width);
    const halfWidth = (box.width * em) / 2;
    const halfHeight = ((box.ascent + box.descent) * em) / 2;
    const atAnchor = { x, y, halfWidth, halfHeight };

    const before = memory?.labels.get(id);
    let place = memory?.moving ? before?.place : undefined;
    if (!place || (i + memory!.frames) % turns === 0) {
      const outward = Math.atan2(y - view.y(awayFrom) + NUDGE, x - view.x(awayFrom) - NUDGE);
      const line = along && new OwnLine(view.projectAll(along), atAnchor);
      place = choosePlace({ x, y, halfWidth, halfHeight, outward, line, isName: role === 'name' }, around, place);
    }
    around.taken.push({ x: x + place.x, y: y + place.y, halfWidth, halfHeight });

    let { x: dx, y: dy } = place;
    const share = before ? memory!.slide / Math.hypot(dx - before.dx, dy - before.dy) : 1;
    if (before && share < 1) {
      dx = before.dx + (dx - before.dx) * share;
      dy = before.dy + (dy - before.dy) * share;
      settled = false;
    }
    remembered.set(id, { place, dx, dy });

    const drawn = inView(atAnchor, dx, dy, canvas, emphasis);
    const { color } = tones[tone];
    const baseline = y + drawn.y - halfHeight + box.ascent * em;
    const lettering: Lettering = { id, box, x: x + drawn.x - halfWidth, y: baseline, size: em, color };
    letterings.push(lettering);
    const leader = place.leaderTo && leaderOf(drawn, place.leaderTo, along !== undefined);
    if (!leader) return;
    const points = leader.flatMap((end) => [x + end.x, y + end.y]);
    around.lines.push(points);
    lettering.leader = {
      points,
      color: role === 'name' ? colors.outline : color,
      width: LEADER_WIDTH * emphasis,
      dash: null,
    };
  });
  if (memory) Object.assign(memory, { labels: remembered, settled, frames: memory.frames + 1 });
  return letterings;
}
