import { MathUtils, Vector3 } from 'three';
import type { Shape } from '../solids/types';
import type { CuttingPlane } from './CuttingPlane';
import { polyhedronCut } from './polygonCut';
import { circleCut, revolvedCut } from './revolvedCut';
import { torusCut } from './torusCut';
import { TOLERANCE, type Cut } from './types';

/** A solid in doubles, made once so that a drag needs no exact arithmetic. */
export interface Cutter {
  /** Null where the plane misses the solid or only touches it. */
  cut(plane: CuttingPlane): Cut | null;
  /** The least and the greatest height of the solid along a unit direction. */
  span(direction: Vector3): [number, number];
  /** Vertices or the apex: where a moving plane's section changes its kind. */
  tips: Vector3[];
  /** The angle with the base, in degrees, of the planes that give a cone's parabolas or a torus's crossing circles. */
  criticalTilt?: number;
}

const range = (values: number[]): [number, number] => [Math.min(...values), Math.max(...values)];
const either = (value: number): [number, number] => [-value, value];
const levelPart = ({ x, y }: Vector3): number => Math.hypot(x, y);

function revolvedCutter(r: number, topRadius: number, h: number): Cutter {
  return {
    cut: (plane) => revolvedCut(r, h, (r - topRadius) / h, plane),
    span: (direction) =>
      range([
        ...either(r * levelPart(direction)),
        ...either(topRadius * levelPart(direction)).map((height) => height + h * direction.z),
      ]),
    tips: [],
  };
}

export function cutterOf(shape: Shape): Cutter {
  if (shape.kind === 'polyhedron') {
    const vertices = Object.fromEntries(Object.entries(shape.vertices).map(([name, at]) => [name, at.toVector3()]));
    const tips = Object.values(vertices);
    return {
      cut: (plane) => polyhedronCut(shape, vertices, plane),
      span: (direction) => range(tips.map((tip) => tip.dot(direction))),
      tips,
    };
  }
  const r = shape.r.toNumber();
  switch (shape.kind) {
    case 'cylinder':
      return revolvedCutter(r, r, shape.h.toNumber());
    case 'cone': {
      const h = shape.h.toNumber();
      const criticalTilt = MathUtils.radToDeg(Math.atan2(h, r));
      return { ...revolvedCutter(r, 0, h), tips: [new Vector3(0, 0, h)], criticalTilt };
    }
    case 'sphere':
      return {
        cut(plane) {
          const share = Math.abs(plane.offset) / r;
          if (share > 1 - TOLERANCE) return null;
          return circleCut(plane, r * Math.sqrt(1 - share ** 2), share < TOLERANCE ? 'greatCircle' : undefined);
        },
        span: () => either(r),
        tips: [],
      };
    case 'torus': {
      const R = shape.R.toNumber();
      return {
        cut: (plane) => torusCut(R, r, plane),
        span: (direction) => either(R * levelPart(direction) + r),
        tips: [],
        criticalTilt: MathUtils.radToDeg(Math.asin(r / R)),
      };
    }
  }
}
