import type { Viewport } from '../View';
import type { LabelBox } from './obstacles';

/** Between a label and the canvas's edge, in points. A picture with small labels has less. */
export const MARGIN = 6;

/**
 * Moves a label by (dx, dy), or as near to that as keeps it inside the margin and off the corner buttons.
 * The result is measured from where it was.
 */
export function inView(label: LabelBox, dx: number, dy: number, canvas: Viewport, emphasis: number): LabelBox {
  const { halfWidth, halfHeight } = label;
  const { width, height, corner = 0 } = canvas;
  const margin = emphasis < 1 ? MARGIN * emphasis : MARGIN;
  let x = Math.max(halfWidth + margin, Math.min(width - halfWidth - margin, label.x + dx));
  let y = Math.max(halfHeight + margin, Math.min(height - halfHeight - margin, label.y + dy));
  const intoCornerX = corner + halfWidth - Math.min(x, width - x);
  const buttons = canvas.stacked && x < width / 2 && y > height / 2 ? 2 : 1;
  const intoCornerY = buttons * corner + halfHeight - Math.min(y, height - y);
  if (intoCornerX > 0 && intoCornerY > 0) {
    const fitsBetween = corner + halfWidth <= width / 2;
    if (fitsBetween && intoCornerX < intoCornerY) x += x < width / 2 ? intoCornerX : -intoCornerX;
    else y += y < height / 2 ? intoCornerY : -intoCornerY;
  }
  return { x: x - label.x, y: y - label.y, halfWidth, halfHeight };
}
