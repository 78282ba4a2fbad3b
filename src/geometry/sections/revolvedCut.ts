import type { Vector3 } from 'three';

import { arc, curve, segment } from '../../figure/parts';
import type { Line } from '../../figure/types';
import { type CuttingPlane, pointOn } from './CuttingPlane';
import { polygonCut } from './polygonCut';
import { type ConicShape, type Cut, TOLERANCE } from './types';

const HALF_STEPS = 24;

export function circleCut(plane: CuttingPlane, radius: number, remark?: Cut['remark']): Cut {
  const arms = [plane.across, plane.uphill].map((axis) => axis.clone().multiplyScalar(radius));
  const rim = arc(pointOn(plane, 0, 0), arms[0], arms[1], 2 * Math.PI, 'accent');
  return { shape: 'circle', area: Math.PI * radius ** 2, remark, outline: [rim], tiles: [rim.points.slice(1)] };
}

/** The area of the conic w² = s(p − qs) from its vertex to the chord at s, as a multiple of the parabola's. */
function conicArea(p: number, q: number, s: number): number {
  const x = Math.min(1, (q * s) / p);
  const parabola = (4 / 3) * s * Math.sqrt(p * s);
  // Next to the parabola the closed forms subtract nearly equal numbers, and their series does not.
  if (Math.abs(x) < 1e-4) return parabola * (1 - (3 * x) / 10 - (3 * x * x) / 56);
  const angle = 4 * (x > 0 ? Math.asin(Math.sqrt(x)) : Math.asinh(Math.sqrt(-x)));
  const lens = x > 0 ? angle - Math.sin(angle) : Math.sinh(angle) - angle;
  return (parabola * 3 * lens) / (32 * Math.abs(x) ** 1.5);
}

/** The conic w² = s(p − qs), where s runs downhill from its vertex at v = `vertex`, between two values of s. */
interface Conic {
  vertex: number;
  p: number;
  q: number;
  start: number;
  end: number;
}

/** The point of the cutting plane that lies u across and v uphill. */
type Chart = (u: number, v: number) => Vector3;

function conicCut(place: Chart, { vertex, p, q, start, end }: Conic): Cut {
  const openAbove = start > 0;
  const openBelow = q <= 0 || end < p / q;
  const halves = [1, -1].map((side) =>
    curve(
      (t) => {
        // Samples crowd toward the ends, where the curve bends most.
        const s = start + ((end - start) * (1 - side * Math.cos(Math.PI * t))) / 2;
        return place(side * Math.sqrt(Math.max(0, s * (p - q * s))), vertex - s);
      },
      HALF_STEPS,
      'accent',
    ),
  );
  const [down, up] = halves.map(({ points }) => points);
  const outline: Line[] = [...halves];
  if (openBelow) outline.push(segment(down[HALF_STEPS], up[0], 'accent'));
  if (openAbove) outline.push(segment(up[HALF_STEPS], down[0], 'accent'));
  const ellipse = openAbove || openBelow ? 'partOfEllipse' : 'ellipse';
  const shape: ConicShape = q > 0 ? ellipse : q === 0 ? 'parabola' : 'hyperbola';
  const corners = [...down.slice(openAbove ? 0 : 1), ...up.slice(openBelow ? 0 : 1)];
  return { shape, area: conicArea(p, q, end) - conicArea(p, q, start), outline, tiles: [corners] };
}

/** Cuts a body that does not widen upward by a plane that is not level. */
function leaningCut(r: number, topRadius: number, h: number, plane: CuttingPlane, place: Chart): Cut | null {
  const { sin, cos, offset } = plane;
  const slack = TOLERANCE * r;
  const taper = (r - topRadius) / h;

  // The half width at v is √(back · front), where each factor is the level distance to one of two opposite generatrices.
  const radiusAt = (v: number) => r - taper * (offset * cos + v * sin);
  const back = (v: number) => radiusAt(v) + (offset * sin - v * cos);
  const front = (v: number) => radiusAt(v) - (offset * sin - v * cos);
  const backFall = taper * sin + cos;
  const frontFall = Math.abs(taper * sin - cos) < TOLERANCE * backFall ? 0 : taper * sin - cos;
  const bottom = (-offset * cos) / sin;
  const top = bottom + h / sin;

  // A frustum's apex is that of the cone which it is cut from.
  const throughApex = taper > 0 && Math.abs((r / taper) * cos - offset) < slack * sin;
  if (throughApex || backFall === 0) {
    if (Math.min(back(bottom), front(bottom)) < slack) return null;
    const half = Math.sqrt(back(bottom) * front(bottom));
    const above = (topRadius === 0 ? [0] : [half, -half]).map((u) => place((u * topRadius) / r, top));
    const corners = [place(-half, bottom), place(half, bottom), ...above];
    return polygonCut([corners], cos === 0 && Math.abs(offset) < slack ? 'axial' : undefined);
  }

  const backEnd = back(0) / backFall;
  const onFront = frontFall > 0 && front(0) / frontFall < backEnd;
  const vertex = onFront ? front(0) / frontFall : backEnd;
  const p = onFront ? frontFall * back(vertex) : backFall * front(vertex);
  const q = -backFall * frontFall;
  const reach = q > 0 ? p / q : Infinity;
  const gap = TOLERANCE * Math.min(r / cos, h / sin);
  const start = vertex - top > gap ? vertex - top : 0;
  const end = vertex - bottom < reach - gap ? vertex - bottom : reach;
  return p > 0 && end - start > gap ? conicCut(place, { vertex, p, q, start, end }) : null;
}

/** Cuts a cylinder, cone or conical frustum of base radius r and height h. */
export function revolvedCut(r: number, topRadius: number, h: number, plane: CuttingPlane): Cut | null {
  const { sin, cos, offset } = plane;
  if (sin === 0) {
    const radius = r + ((topRadius - r) * offset) / h;
    const outside = Math.max(-offset, offset - h) / h;
    if (outside > TOLERANCE || radius < TOLERANCE * r) return null;
    return circleCut(plane, radius, outside > -TOLERANCE ? 'face' : undefined);
  }
  if (topRadius <= r) return leaningCut(r, topRadius, h, plane, (u, v) => pointOn(plane, u, v));
  // Reflected in the middle of its axis, the body narrows upward, and the plane keeps its slope.
  const reflected = { ...plane, offset: h * cos - offset };
  return leaningCut(topRadius, r, h, reflected, (u, v) => pointOn(plane, -u, h * sin - v));
}
