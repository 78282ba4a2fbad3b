import type { Line } from '../figure/types';
import { figureSize, tones } from '../theme/theme';
import type { FigureStyle, Stroke } from './drawing';
import type { Spans } from './surfaces/types';
import type { Projected } from './View';

/** A stretch shorter than this on the canvas is not drawn. */
const SHORTEST = 0.05;
/** Hidden lines are this much thinner, so that a visible line in the same place covers them whole. */
const HIDDEN_WIDTH = 0.72;
/** A dotted line's width as a share of the visible line's, and in points the length of a dot and its period. */
const DOTTED = { width: 0.9, length: 0.1, period: figureSize.gap + 0.5 };

function pushPlace(flat: number[], points: readonly Projected[], place: number): void {
  const index = place | 0;
  const share = place - index;
  const { x, y } = points[index];
  if (share === 0) flat.push(x, y);
  else flat.push(x + (points[index + 1].x - x) * share, y + (points[index + 1].y - y) * share);
}

/** The stretch of a line between two places, as x and y of each point. */
function stretch(points: readonly Projected[], start: number, end: number): number[] {
  const flat: number[] = [];
  pushPlace(flat, points, start);
  for (let i = (start | 0) + 1; i < end; i++) flat.push(points[i].x, points[i].y);
  pushPlace(flat, points, end);
  return flat;
}

function lengthOf(flat: readonly number[]): number {
  let length = 0;
  for (let i = 2; i < flat.length; i += 2) {
    const dx = flat[i] - flat[i - 2];
    const dy = flat[i + 1] - flat[i - 1];
    length += Math.sqrt(dx * dx + dy * dy);
  }
  return length;
}

/** A line's hidden stretches. On a closed line, those at its two ends are one. */
function hiddenStretches(points: readonly Projected[], spans: Spans): number[][] {
  const stretches: number[][] = [];
  for (let i = 0; i < spans.length; i += 2) stretches.push(stretch(points, spans[i], spans[i + 1]));
  if (stretches.length < 2) return stretches;
  const [first, ...rest] = stretches;
  const last = rest[rest.length - 1];
  if (Math.hypot(first[0] - last[last.length - 2], first[1] - last[last.length - 1]) > SHORTEST) return stretches;
  last.push(...first.slice(2));
  return rest;
}

/** Turns lines into strokes: dashed where hidden, and solid over the dashes elsewhere. */
export class StrokeBuilder {
  private readonly hidden: Stroke[] = [];
  private readonly visible: Stroke[] = [];
  private readonly style: FigureStyle;

  constructor(style: FigureStyle) {
    this.style = style;
  }

  /** Returns whether any of the line is hidden. */
  add(line: Line, points: readonly Projected[], spans: Spans): boolean {
    const { color, width: plainWidth } = tones[line.tone];
    const width = plainWidth * this.style.emphasis;
    const last = points.length - 1;
    for (let i = 0; i <= spans.length; i += 2) {
      const start = i === 0 ? 0 : spans[i - 1];
      const end = i === spans.length ? last : spans[i];
      if (end <= start) continue;
      const flat = stretch(points, start, end);
      // Measuring a long curve would be wasted work.
      const manyPieces = end - start > 2;
      if (manyPieces || lengthOf(flat) > SHORTEST) this.visible.push({ points: flat, color, width, dash: null });
    }
    if (spans.length === 0) return false;

    let anyHidden = false;
    for (const flat of hiddenStretches(points, spans)) {
      const length = lengthOf(flat);
      if (length <= SHORTEST) continue;
      anyHidden = true;
      // The setting that leaves hidden edges out must not take away what is being measured.
      const leftOut = this.style.hiddenStyle === 'none' && (line.tone === 'edge' || line.tone === 'fold');
      if (!leftOut && !line.omitHidden) this.hidden.push(this.dashed(flat, length, color, width));
    }
    return anyHidden;
  }

  all(): Stroke[] {
    return this.hidden.concat(this.visible);
  }

  /** A dash is centred on the middle of the stretch, so the pattern holds still whichever end the line starts from, and as the figure turns. */
  private dashed(points: number[], length: number, color: string, visibleWidth: number): Stroke {
    const { hiddenStyle, emphasis } = this.style;
    const dotted = hiddenStyle === 'dotted';
    const width = visibleWidth * (dotted ? DOTTED.width : HIDDEN_WIDTH);
    const period = (dotted ? DOTTED.period : figureSize.dash + figureSize.gap) * emphasis;
    const on = dotted ? DOTTED.length : figureSize.dash * emphasis - width;
    const phase = period - ((length / 2 - on / 2 + period) % period);
    return { points, color, width, dash: { on, off: period - on, phase } };
  }
}
