import type { Lettering, Stroke } from '../drawing/drawing';

/** A lettering's fraction bars and root signs, for the painters of files. */
export const ruleStrokes = ({ box, x, y, size, color }: Lettering): Stroke[] =>
  box.rules.map(({ x1, y1, x2, y2, thickness }) => ({
    points: [x + x1 * size, y + y1 * size, x + x2 * size, y + y2 * size],
    color,
    width: thickness * size,
    dash: null,
  }));
