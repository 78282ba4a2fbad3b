import type { Vector3 } from 'three';

import { type Degrees, toDegrees } from '../../exact/angles';
import type { Polyhedron } from '../model/Polyhedron';
import { type Profile, profileOf } from '../model/revolved';
import type { Body } from '../model/types';
import type { CuttingPlane } from './CuttingPlane';
import { polyhedronCut } from './polygonCut';
import { circleCut, revolvedCut } from './revolvedCut';
import { torusCut } from './torusCut';
import { Tracer } from './trace';
import { type Cut, TOLERANCE } from './types';

/** A solid in doubles, made once so that a drag needs no exact arithmetic. */
export interface Cutter {
  /** Null where the plane misses the solid or only touches it. */
  cut(plane: CuttingPlane): Cut | null;
  /** The least and the greatest height of the solid along a unit direction. */
  span(direction: Vector3): [number, number];
  /** The heights along a unit normal at which a moving plane's section changes its kind. */
  stops(normal: Vector3): number[];
  /** The angle with the base of the planes that give a cone's parabolas or a torus's crossing circles. */
  criticalTilt?: Degrees;
}

const range = (values: number[]): [number, number] => [Math.min(...values), Math.max(...values)];
const either = (value: number): [number, number] => [-value, value];
const levelPart = ({ x, y }: Vector3): number => Math.hypot(x, y);

function polyhedronCutter(body: Polyhedron): Cutter {
  const tips = Object.values(body.vertices).map((at) => at.toVector3());
  const stops = (normal: Vector3) => tips.map((tip) => tip.dot(normal));
  let tracer: Tracer | undefined;
  return {
    cut: (plane) => polyhedronCut((tracer ??= new Tracer(body)), plane),
    span: (direction) => range(stops(direction)),
    stops,
  };
}

function revolvedCutter({ baseRadius: r, topRadius, height: h }: Profile): Cutter {
  return {
    cut: (plane) => revolvedCut(r, topRadius, h, plane),
    span: (direction) =>
      range([
        ...either(r * levelPart(direction)),
        ...either(topRadius * levelPart(direction)).map((height) => height + h * direction.z),
      ]),
    stops: ({ z }) => (topRadius === r ? [] : [(z * h * r) / (r - topRadius)]),
    criticalTilt: topRadius === r ? undefined : toDegrees(Math.atan2(h, Math.abs(r - topRadius))),
  };
}

const sphereCutter = (r: number): Cutter => ({
  cut(plane) {
    const share = Math.abs(plane.offset) / r;
    if (share > 1 - TOLERANCE) return null;
    return circleCut(plane, r * Math.sqrt(1 - share ** 2), share < TOLERANCE ? 'greatCircle' : undefined);
  },
  span: () => either(r),
  stops: () => [],
});

const torusCutter = (R: number, r: number): Cutter => ({
  cut: (plane) => torusCut(R, r, plane),
  span: (direction) => either(R * levelPart(direction) + r),
  // A plane that touches the hole's wall from inside the tube cuts a figure of eight.
  stops: (normal) => (R * levelPart(normal) > r ? either(R * levelPart(normal) - r) : []),
  criticalTilt: toDegrees(Math.asin(r / R)),
});

export function cutterOf(body: Body): Cutter {
  switch (body.kind) {
    case 'polyhedron':
      return polyhedronCutter(body);
    case 'revolved':
      return revolvedCutter(profileOf(body));
    case 'sphere':
      return sphereCutter(body.radius.toNumber());
    case 'torus':
      return torusCutter(body.ringRadius.toNumber(), body.tubeRadius.toNumber());
  }
}
