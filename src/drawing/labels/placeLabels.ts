import type { Figure } from '../../figure/types';
import { layout } from '../../notation/layout';
import { figureSize, tones } from '../../theme/theme';
import type { FigureStyle, Lettering, Stroke } from '../drawing';
import type { CanvasSize, ScreenPoint, View } from '../View';
import type { LabelMemory, LabelSpot } from './LabelMemory';
import { crossings, freeDirection, piecesNear } from './obstacles';

/** Distances in points. */
const GAP = 5;
const CLEARANCE = 2;
/** A label returns to a better place only once that is this much clearer than it needs, so it does not dither. */
const SPARE = 2;
/** A label that is this much nearer to another point than to its own would be read as that point's. */
const MISLEADING = 9;
const EXTRA_DISTANCES = [0, 4, 9, 15, 23, 33];

/** What a place costs: a step of 15° from the ideal direction costs 2, and a point of extra distance 1. */
const COST = { overlap: 1000, firstLine: 60, eachLine: 10, nearerAnother: 25, readsAsAnother: 120 };

/** Places around a point, from the best to the worst. */
const CANDIDATES = EXTRA_DISTANCES.flatMap((extra) =>
  Array.from({ length: 24 }, (_, i) => ({
    turn: ((i - 11) * Math.PI) / 12,
    extra,
    cost: 2 * Math.abs(i - 11) + extra,
  })),
).sort((a, b) => a.cost - b.cost);

interface Box extends ScreenPoint {
  halfWidth: number;
  halfHeight: number;
}

interface Surroundings {
  size: CanvasSize;
  emphasis: number;
  /** The places of the labels before this one. */
  taken: Box[];
  /** The named points, which a reader could take the label to mean. */
  named: ScreenPoint[];
}

const within = (value: number, half: number, extent: number) => Math.max(half + 1, Math.min(extent - half - 1, value));

function faultsOf(box: Box, at: ScreenPoint, pieces: number[], room: number, { taken, named }: Surroundings): number {
  const dx = box.x - at.x;
  const dy = box.y - at.y;
  const lines = crossings(pieces, dx, dy, box.halfWidth + room, box.halfHeight + room);
  let cost = lines && COST.firstLine + COST.eachLine * lines;
  for (let i = 0; i < taken.length; i++) {
    const other = taken[i];
    if (Math.abs(other.x - box.x) > other.halfWidth + box.halfWidth + room) continue;
    if (Math.abs(other.y - box.y) <= other.halfHeight + box.halfHeight + room) cost += COST.overlap;
  }
  const own = Math.sqrt(dx * dx + dy * dy);
  let nearest = Infinity;
  for (let i = 0; i < named.length; i++) {
    nearest = Math.min(nearest, (named[i].x - box.x) ** 2 + (named[i].y - box.y) ** 2);
  }
  const lead = own - Math.sqrt(nearest);
  return cost + (lead > MISLEADING ? COST.readsAsAnother : lead > 0.1 * own ? COST.nearerAnother : 0);
}

/** The cheapest candidate. `shape` gives the label's half sizes, and its centre is the point that it belongs to. */
function bestPlace(shape: Box, ideal: number, before: number, pieces: number[], around: Surroundings) {
  const { halfWidth, halfHeight } = shape;
  let best = { box: shape, candidate: 0 };
  let bestCost = Infinity;
  for (let candidate = 0; candidate < CANDIDATES.length && CANDIDATES[candidate].cost < bestCost; candidate++) {
    const { turn, extra, cost } = CANDIDATES[candidate];
    const cos = Math.cos(ideal + turn);
    const sin = Math.sin(ideal + turn);
    const distance = halfWidth * Math.abs(cos) + halfHeight * Math.abs(sin) + (GAP + extra) * around.emphasis;
    const x = within(shape.x + distance * cos, halfWidth, around.size.width);
    const y = within(shape.y + distance * sin, halfHeight, around.size.height);
    const box = { x, y, halfWidth, halfHeight };
    const room = (CLEARANCE + (candidate < before ? SPARE : 0)) * around.emphasis;
    const total = cost + faultsOf(box, shape, pieces, room, around);
    if (total >= bestCost) continue;
    best = { box, candidate };
    bestCost = total;
  }
  return best;
}

/** Sets each label in free space beside its point, on the canvas and clear of the others. */
export function placeLabels(
  { labels, frame }: Figure,
  strokes: readonly Stroke[],
  view: View,
  size: CanvasSize,
  { showLabels, labelStyle, emphasis }: FigureStyle,
  memory?: LabelMemory,
): Lettering[] {
  const shown = showLabels ? labels : labels.filter(({ role }) => role !== 'name');
  const anchors = shown.map(({ at }) => view.project(at));
  const around: Surroundings = { size, emphasis, taken: [], named: anchors.filter((_, i) => shown[i].role === 'name') };
  const placements = new Map<string, LabelSpot>();
  const letterings: Lettering[] = [];
  let settled = true;
  shown.forEach(({ id, text, role, tone, awayFrom = frame.center }, i) => {
    const { x, y } = anchors[i];
    if (!(x >= 0 && y >= 0 && x <= size.width && y <= size.height)) return;
    const box = layout(text, labelStyle);
    const em = Math.min(figureSize[role] * emphasis, (size.width - 4) / box.width);
    const halfWidth = (box.width * em) / 2;
    const halfHeight = ((box.ascent + box.descent) * em) / 2;
    const reach = 2 * (halfWidth + halfHeight) + (GAP + EXTRA_DISTANCES[EXTRA_DISTANCES.length - 1]) * emphasis;
    const pieces = piecesNear(strokes, x, y, reach);
    const before = memory?.placements.get(id);
    const kept = memory?.moving ? before : undefined;
    // The nudge gives a point at the very centre a direction: down and to the left, as in the textbook.
    const ideal = freeDirection(
      pieces,
      Math.atan2(y - view.y(awayFrom) + 0.01, x - view.x(awayFrom) - 0.01),
      kept?.ideal,
    );
    const place = bestPlace({ x, y, halfWidth, halfHeight }, ideal, kept?.candidate ?? 0, pieces, around);
    around.taken.push(place.box);

    let dx = place.box.x - x;
    let dy = place.box.y - y;
    const share = memory && before ? memory.slide / Math.hypot(dx - before.dx, dy - before.dy) : 1;
    if (before && share < 1) {
      dx = within(x + before.dx + (dx - before.dx) * share, halfWidth, size.width) - x;
      dy = within(y + before.dy + (dy - before.dy) * share, halfHeight, size.height) - y;
      settled = false;
    }
    placements.set(id, { ideal, candidate: place.candidate, dx, dy });
    const baseline = y + dy - halfHeight + box.ascent * em;
    letterings.push({ id, box, x: x + dx - halfWidth, y: baseline, size: em, color: tones[tone].color });
  });
  if (memory) Object.assign(memory, { placements, settled });
  return letterings;
}
