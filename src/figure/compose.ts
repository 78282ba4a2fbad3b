import { Box3, Matrix4, Quaternion, Vector3 } from 'three';
import type { Figure, Frame, Line, Parts, Pose, FigureAnimation } from './types';

const TOLERANCE = 1e-9;
/** A point on a frame's own sphere is not outside it. */
const FRAME_SLACK = 1.001;

export const meanOf = (points: readonly Vector3[]): Vector3 =>
  points.reduce((sum, point) => sum.add(point), new Vector3()).divideScalar(points.length || 1);

/** A frame around the points, centred on their bounding box. */
export function frameAround(points: readonly Vector3[]): Frame {
  const center = new Box3().setFromPoints(points as Vector3[]).getCenter(new Vector3());
  let farthest = 0;
  for (const point of points) farthest = Math.max(farthest, point.distanceToSquared(center));
  return { center, radius: Math.sqrt(farthest) };
}

export const isOutside = ({ center, radius }: Frame, at: Vector3): boolean =>
  at.distanceTo(center) > radius * FRAME_SLACK;

/** What is left of a segment once another on the same straight line is laid over it. */
export function uncovered(line: Line, cover: Line): Line[] {
  if (line.points.length !== 2 || cover.points.length !== 2) return [line];
  const [from, to] = line.points;
  const along = to.clone().sub(from);
  const lengthSq = along.lengthSq();
  const shares: number[] = [];
  for (const end of cover.points) {
    const offset = end.clone().sub(from);
    shares.push(offset.dot(along) / lengthSq);
    if (!(offset.cross(along).length() < TOLERANCE * lengthSq)) return [line];
  }
  const start = Math.min(...shares);
  const end = Math.max(...shares);
  if (end < TOLERANCE || start > 1 - TOLERANCE) return [line];
  const rest: Line[] = [];
  if (start > TOLERANCE) rest.push({ ...line, points: [from, from.clone().lerp(to, start)] });
  if (end < 1 - TOLERANCE) rest.push({ ...line, points: [from.clone().lerp(to, end), to] });
  return rest;
}

/**
 * Adds parts to a figure. A new segment replaces what it runs along, so that two patterns of dashes never add up to
 * a solid line, and a new label replaces one with its id. The frame stays unless another is given.
 */
export function overlay(figure: Figure, added: Partial<Figure>): Figure {
  let lines = figure.lines;
  for (const cover of added.lines ?? []) {
    const under = lines.flatMap((line) => uncovered(line, cover));
    const named = lines.find((line) => line.name && !under.includes(line) && uncovered(cover, line).length === 0);
    lines = [...under, named ? { ...cover, name: named.name } : cover];
  }
  const labels = added.labels ?? [];
  return {
    surfaces: [...figure.surfaces, ...(added.surfaces ?? [])],
    lines,
    dots: [...figure.dots, ...(added.dots ?? [])],
    labels: [...figure.labels.filter(({ id }) => !labels.some((label) => label.id === id)), ...labels],
    frame: added.frame ?? figure.frame,
  };
}

export const joinParts = (...all: Partial<Parts>[]): Parts => ({
  surfaces: all.flatMap((parts) => parts.surfaces ?? []),
  lines: all.flatMap((parts) => parts.lines ?? []),
  dots: all.flatMap((parts) => parts.dots ?? []),
  labels: all.flatMap((parts) => parts.labels ?? []),
});

export const still = (figure: Figure, pose: Pose): FigureAnimation => ({ at: () => figure, pose });

/** The orientation that turns `towardEye` to the viewer and `up` to the top of the canvas. */
export function viewFrom(towardEye: Vector3, up: Vector3): Quaternion {
  return new Quaternion().setFromRotationMatrix(new Matrix4().lookAt(towardEye, new Vector3(), up)).invert();
}
