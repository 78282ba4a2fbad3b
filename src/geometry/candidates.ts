import type { Vector3 } from 'three';
import { nameLabel } from '../figure/parts';
import type { Parts } from '../figure/types';
import { points } from '../notation/expr';
import { phrase, type Phrase } from '../notation/phrase';
import type { PointRef } from './points';
import type { Solid } from './solids/registry';

/** The two parts into which a point divides its segment: 1 : 1 is the midpoint. */
export type Ratio = readonly [number, number];

/** A point that is on offer. */
export interface Candidate {
  ref: PointRef;
  at: Vector3;
  /** What a list calls it. */
  title: Phrase;
}

/** The segments that can be divided: a polyhedron's edges, or a round solid's axis and generatrices. */
export function dividableSegments({ shape }: Solid): (readonly [string, string])[] {
  const rim = ['A', 'B', 'C', 'D'];
  switch (shape.kind) {
    case 'polyhedron':
      return shape.edges
        .map(([from, to]) => (to === 'P' ? ([to, from] as const) : ([from, to] as const)))
        .sort((a, b) => (a.join() < b.join() ? -1 : 1));
    case 'cylinder':
      return [...rim, 'O'].map((name) => [name, `${name}1`]);
    case 'cone':
      return [...rim, 'O'].map((name) => ['P', name]);
    case 'sphere':
      return ['N', 'S'].map((name) => ['O', name]);
    case 'torus':
      return [];
  }
}

/** The solid's named points, then the points that divide each segment in the ratio, from either end. */
export function candidatesOf(solid: Solid, ratio: Ratio): Candidate[] {
  const place = (name: string) => solid.points[name].toVector3();
  const part = Math.min(...ratio);
  const whole = ratio[0] + ratio[1];
  const halves = 2 * part === whole;
  const named = Object.keys(solid.points).map((name) => ({
    ref: name,
    at: place(name),
    title: phrase('picking.point', { point: points(name) }),
  }));
  const dividing = dividableSegments(solid).flatMap((ends) =>
    (halves ? [ends] : [ends, [ends[1], ends[0]]]).map(([from, to]) => ({
      ref: `${from}-${to}@${part}/${whole}`,
      at: place(from).lerp(place(to), part / whole),
      title: phrase(halves ? 'picking.midpointOf' : 'picking.nearEnd', { line: points(...ends), end: points(from) }),
    })),
  );
  return [...named, ...dividing];
}

/** A dot on each point on offer, and the letters that the plain figure leaves out. */
export const candidateParts = (solid: Solid, candidates: readonly Candidate[]): Parts => ({
  surfaces: [],
  lines: [],
  dots: candidates.map(({ at }) => ({ at, tone: 'helper', size: 1.2 })),
  labels: candidates
    .filter(({ ref }) => ref in solid.points && !solid.lettered.includes(ref))
    .map(({ ref, at }) => nameLabel(ref, at)),
});
