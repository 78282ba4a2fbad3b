import { Vector3 } from 'three';
import { segment } from '../../figure/parts';
import type { Frame, Line } from '../../figure/types';
import { towardEye } from '../../geometry/space/towardEye';
import type { View } from '../View';

/** Lengths on the canvas, in radii of the figure's frame. The tail stays within `reach` of the figure's centre. */
const ARROW = { reach: 1.14, gap: 0.07, shaft: 0.42, head: 0.16 };
/** Between the shaft and each side of the head, in radians. */
const HEAD_ANGLE = 0.4;
/** An arrow that the view shortens to less than this share runs along the line of sight, and is left out. */
const END_ON = 0.1;

/** An arrow on the floor that points at a polyhedron with these corners from the azimuth `front`, in degrees. */
export function frontArrow(points: readonly Vector3[], { center, radius }: Frame, front: number, view: View): Line[] {
  const outward = towardEye({ azimuth: front, elevation: 0 });
  const [across, down] = [outward.dot(view.right), -outward.dot(view.up)];
  const shortening = Math.hypot(across, down);
  if (shortening < END_ON) return [];

  const corners = points.map((point) => point.clone().sub(center));
  const frontFace = Math.max(...corners.map((corner) => corner.dot(outward)));
  const floor = new Vector3(0, 0, Math.min(...corners.map(({ z }) => z)));
  const farthest = Math.min(
    (ARROW.reach * radius - Math.sign(across) * floor.dot(view.right)) / Math.abs(across),
    (ARROW.reach * radius + Math.sign(down) * floor.dot(view.up)) / Math.abs(down),
  );
  const tail = Math.min(farthest, frontFace + ((ARROW.gap + ARROW.shaft) * radius) / shortening);
  const tip = tail - (ARROW.shaft * radius) / shortening;
  const at = (distance: number) => center.clone().add(floor).addScaledVector(outward, distance);

  const { x, y } = view.project(at(tip));
  const [left, right] = [-HEAD_ANGLE, HEAD_ANGLE].map((turn) => {
    const angle = Math.atan2(down, across) + turn;
    const length = ARROW.head * radius * view.scale;
    return view.unproject({ x: x + length * Math.cos(angle), y: y + length * Math.sin(angle) });
  });
  return [segment(at(tail), at(tip), 'helper'), { points: [left, at(tip), right], tone: 'helper', sign: true }];
}
