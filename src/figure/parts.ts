import { Vector3 } from 'three';
import { points, type Expr } from '../notation/expr';
import type { Fill, Tone } from '../theme/theme';
import type { TranslucentPolygons, Label, Line, Surface } from './types';

const CIRCLE_STEPS = 72;
const FEWEST_ARC_STEPS = 4;
/** An angle's mark is a share of its longer arm, and at most a share of its shorter one. */
const MARK_SIZE = { square: 0.08, arc: 0.16, most: 0.35 };

export const segment = (from: Vector3, to: Vector3, tone: Tone): Line => ({ points: [from, to], tone });

/** The sides of a polygon, each a line of its own. */
export const sides = (corners: readonly Vector3[], tone: Tone): Line[] =>
  corners.map((corner, i) => segment(corner, corners[(i + 1) % corners.length], tone));

export function curve(at: (u: number) => Vector3, steps: number, tone: Tone): Line {
  const samples: Vector3[] = [];
  for (let i = 0; i <= steps; i++) samples.push(at(i / steps));
  return { points: samples, curve: at, tone };
}

/** The points center + first·cos θ + second·sin θ for θ from 0 to `angle`: an arc of a circle or an ellipse. */
export function arc(center: Vector3, first: Vector3, second: Vector3, angle: number, tone: Tone): Line {
  const at = (u: number) =>
    center
      .clone()
      .addScaledVector(first, Math.cos(u * angle))
      .addScaledVector(second, Math.sin(u * angle));
  return curve(at, Math.max(FEWEST_ARC_STEPS, Math.ceil((CIRCLE_STEPS * angle) / (2 * Math.PI))), tone);
}

export const levelCircle = (center: Vector3, radius: number, tone: Tone): Line =>
  arc(center, new Vector3(radius, 0, 0), new Vector3(0, radius, 0), 2 * Math.PI, tone);

export const translucentPolygon = (corners: Vector3[], fill: Fill): TranslucentPolygons => ({
  kind: 'translucentPolygons',
  polygons: [corners],
  fill,
});

/** The flat polygons that a panel or a sheet is made of. */
export function facetsOf(surface: Surface): Vector3[][] {
  if (surface.kind === 'panel') return [surface.corners];
  return surface.kind === 'sheet' ? surface.facets.map((facet) => facet.map((i) => surface.points[i])) : [];
}

/** Vectors from a corner toward two points, both as long as the angle's mark is large. */
function arms(corner: Vector3, first: Vector3, second: Vector3, share: number): [Vector3, Vector3] {
  const a = first.clone().sub(corner);
  const b = second.clone().sub(corner);
  const size = Math.min(share * Math.max(a.length(), b.length()), MARK_SIZE.most * Math.min(a.length(), b.length()));
  return [a.setLength(size), b.setLength(size)];
}

/** The small square in a right angle. */
export function rightAngleMark(corner: Vector3, first: Vector3, second: Vector3, tone: Tone): Line {
  const [a, b] = arms(corner, first, second, MARK_SIZE.square);
  return { points: [corner.clone().add(a), corner.clone().add(a).add(b), corner.clone().add(b)], tone, sign: true };
}

/** The small arc in an angle between 0° and 180°, both excluded. */
export function angleMark(corner: Vector3, first: Vector3, second: Vector3, tone: Tone): Line {
  const [a, b] = arms(corner, first, second, MARK_SIZE.arc);
  return { ...arc(corner, a, b.clone().projectOnPlane(a).setLength(a.length()), a.angleTo(b), tone), sign: true };
}

export const nameLabel = (name: string, at: Vector3, tone: Tone = 'edge'): Label => ({
  id: name,
  at,
  text: points(name),
  tone,
  role: 'name',
});

/** A segment's length, which stands by its middle where there is room. */
export const lengthLabel = (id: string, from: Vector3, to: Vector3, text: Expr, tone: Tone): Label => ({
  id,
  at: from.clone().lerp(to, 0.5),
  along: [from, to],
  text,
  tone,
  role: 'value',
});
