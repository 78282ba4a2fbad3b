import type { ScreenPoint } from '../View';
import type { LabelBox } from './obstacles';

/** In points. A leader stops short of its label, and of a point, so that it is not taken for an edge. */
const LEADER = { fromLabel: 2, fromPoint: 4, shortest: 6 };

/** The two ends of the leader from a label's box to its point or line, or null if they are too close for one. */
export function leaderOf(box: LabelBox, to: ScreenPoint, onLine: boolean): [ScreenPoint, ScreenPoint] | null {
  const dx = to.x - box.x;
  const dy = to.y - box.y;
  const length = Math.sqrt(dx * dx + dy * dy);
  const start = Math.min(
    (box.halfWidth + LEADER.fromLabel) / Math.abs(dx),
    (box.halfHeight + LEADER.fromLabel) / Math.abs(dy),
  );
  const end = onLine ? 1 : 1 - LEADER.fromPoint / length;
  if (!((end - start) * length >= LEADER.shortest)) return null;
  return [
    { x: box.x + dx * start, y: box.y + dy * start },
    { x: box.x + dx * end, y: box.y + dy * end },
  ];
}
