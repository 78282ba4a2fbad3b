import { Triangle, type Vector3 } from 'three';
import { approximately, exactly, type Quantity } from '../../notation/quantity';
import { locate, type PointRef } from '../points';
import type { Solid } from '../solids/registry';
import { cutterOf } from './cutter';
import { exactPolygon, type ExactPlane, type ExactSizes } from './exactPolygon';
import { congruentPlane, exactRound } from './exactRound';
import { settingOf, planeAt, type PlaneSetting } from './planeSetting';
import { polygonCut } from './polygonCut';
import type { Cut } from './types';

/** A cut with its sizes as they are shown: exact where they can be. */
export interface Section extends Omit<Cut, 'area' | 'perimeter'> {
  area: Quantity;
  perimeter?: Quantity;
  placement: PlaneSetting;
  /** The corners in order, where three points cut a polyhedron. */
  corners?: PointRef[];
}

export type Refusal = 'collinear' | 'noIntersection';

function measured(cut: Cut, placement: PlaneSetting, exact: ExactSizes | null): Section {
  if (exact) return { ...cut, placement, area: exactly(exact.area), perimeter: exactly(exact.perimeter) };
  const perimeter = cut.perimeter === undefined ? undefined : approximately(cut.perimeter);
  return { ...cut, placement, area: approximately(cut.area), perimeter };
}

/** The section by a plane that the user has moved into place. */
export function sectionAt({ shape }: Solid, placement: PlaneSetting): Section | Refusal {
  const cutter = cutterOf(shape);
  const cut = cutter.cut(planeAt(cutter, placement));
  if (!cut) return 'noIntersection';
  if (shape.kind === 'polyhedron') return measured(cut, placement, null);
  const plane = congruentPlane(shape, placement);
  return measured(cut, placement, plane && exactRound(shape, plane));
}

function planeThrough(solid: Solid, refs: readonly PointRef[]): (ExactPlane & { placement: PlaneSetting }) | null {
  const [first, second, third] = refs.map((ref) => locate(solid, ref));
  const normal = second.sub(first).cross(third.sub(first));
  if (normal.isZero()) return null;
  const placement = settingOf(cutterOf(solid.shape), normal.toVector3(), first.toVector3());
  return { normal, offset: normal.dot(first), placement };
}

/** The placement of the plane through three points, or null if they lie on one line. */
export const settingThrough = (solid: Solid, refs: readonly PointRef[]): PlaneSetting | null =>
  planeThrough(solid, refs)?.placement ?? null;

/** Starts at the corner nearest to the first pick, and runs the way that the picks do about their normal. */
function inReadingOrder(corners: PointRef[], places: Vector3[], first: Vector3, normal: Vector3): PointRef[] {
  const gaps = places.map((place) => place.distanceTo(first));
  const start = gaps.indexOf(Math.min(...gaps));
  const step = new Triangle(places[0], places[1], places[2]).isFrontFacing(normal) ? corners.length - 1 : 1;
  return corners.map((_, i) => corners[(start + i * step) % corners.length]);
}

/** The section by the plane through three points. */
export function sectionThrough(solid: Solid, refs: readonly PointRef[]): Section | Refusal {
  const plane = planeThrough(solid, refs);
  if (!plane) return 'collinear';
  const { shape } = solid;
  if (shape.kind !== 'polyhedron') {
    const cutter = cutterOf(shape);
    const cut = cutter.cut(planeAt(cutter, plane.placement));
    return cut ? measured(cut, plane.placement, exactRound(shape, plane)) : 'noIntersection';
  }
  const polygon = exactPolygon(shape, plane);
  if (!polygon) return 'noIntersection';
  const placeOf = (ref: PointRef) => locate(solid, ref).toVector3();
  const places = polygon.corners.map(placeOf);
  const cut = polygonCut(places, polygon.isFace ? 'face' : undefined);
  const corners = inReadingOrder(polygon.corners, places, placeOf(refs[0]), plane.normal.toVector3());
  return { ...measured(cut, plane.placement, polygon), shape: polygon.shape, corners };
}
