import type { Vector3 } from 'three';
import type { Line } from '../../figure/types';
import type { Projected } from '../View';
import type { ProjectedBody, Spans } from './types';

/** Whether the line of sight from a point passes through the inside of a solid. */
export type Hides = (point: Vector3) => boolean;

/** A solid is shrunk by this share when it is probed, so that its own surface is not inside it. */
export const SURFACE_TOLERANCE = 1e-10;

/** The distance between a straight line's probes on the canvas, in points, and the fewest and most that it gets. */
const PROBE_SPACING = 4;
const MIN_PROBES = 4;
const MAX_PROBES = 200;
const HALVINGS = 12;

function pointOn({ points, curve }: Line, place: number): Vector3 {
  const last = points.length - 1;
  if (Number.isInteger(place)) return points[place];
  if (curve) return curve(place / last);
  const index = Math.floor(place);
  return points[index].clone().lerp(points[index + 1], place - index);
}

/** Finds hidden stretches for a round solid by probing along the line, then bisecting each step in which that changes. */
export const sampledSpans =
  (hides: Hides): ProjectedBody['hiddenSpans'] =>
  (line: Line, projected: readonly Projected[]): Spans => {
    const { points } = line;
    let hidden = hides(points[0]);
    const spans: Spans = hidden ? [0] : [];
    let before = 0;
    for (let i = 1; i < points.length; i++) {
      let probes = 1;
      if (!line.curve) {
        const length = Math.hypot(projected[i].x - projected[i - 1].x, projected[i].y - projected[i - 1].y);
        probes = Math.min(MAX_PROBES, Math.max(MIN_PROBES, Math.ceil(length / PROBE_SPACING)));
      }
      for (let k = 1; k <= probes; k++) {
        const place = i - 1 + k / probes;
        if (hides(k === probes ? points[i] : pointOn(line, place)) !== hidden) {
          let after = place;
          for (let halving = 0; halving < HALVINGS; halving++) {
            const middle = (before + after) / 2;
            if (hides(pointOn(line, middle)) === hidden) before = middle;
            else after = middle;
          }
          spans.push((before + after) / 2);
          hidden = !hidden;
        }
        before = place;
      }
    }
    if (hidden) spans.push(points.length - 1);
    return spans;
  };
