import { Triangle, type Vector3 } from 'three';

import { Real } from '../../exact/Real';
import { failure, ok, phrase, type Result } from '../../notation/phrase';
import type { Body } from '../model/types';
import { Plane } from '../space/Plane';
import type { Vector } from '../space/Vector';
import { cutterOf } from './cutter';
import { type Corner, exactPolygon, type ExactSizes } from './exactPolygon';
import { congruentPlane, exactRound } from './exactRound';
import { planeAt, type PlaneSetting, settingOf } from './planeSetting';
import { polygonCut } from './polygonCut';
import type { Cut } from './types';

/** A cut with its sizes as they are shown: exact where they can be. */
export interface Section extends Omit<Cut, 'area' | 'perimeter'> {
  area: Real;
  perimeter?: Real;
  setting: PlaneSetting;
  /** The corners in order, where three points cut a polyhedron. */
  corners?: Corner[];
}

export type SectionResult = Result<Section, 'collinear' | 'noIntersection'>;

const COLLINEAR = failure('collinear', phrase('section.collinear'));
const NO_INTERSECTION = failure('noIntersection', phrase('section.noIntersection'));

function measured(cut: Cut, setting: PlaneSetting, exact: ExactSizes | null): Section {
  if (exact) return { ...cut, setting, area: exact.area, perimeter: exact.perimeter };
  const perimeter = cut.perimeter === undefined ? undefined : Real.approximate(cut.perimeter);
  return { ...cut, setting, area: Real.approximate(cut.area), perimeter };
}

/** The section by a plane that the user has moved into place. `plane` is the same one exactly, if that is known. */
export function sectionAt(body: Body, setting: PlaneSetting, plane?: Plane): SectionResult {
  const cutter = cutterOf(body);
  const cut = cutter.cut(planeAt(cutter, setting));
  if (!cut) return NO_INTERSECTION;
  if (body.kind === 'polyhedron') return ok(measured(cut, setting, null));
  const exact = plane ?? congruentPlane(body, setting);
  return ok(measured(cut, setting, exact && exactRound(body, exact)));
}

/** The setting of the plane through three points, or null if they lie on one line. */
export function settingThrough(body: Body, [a, b, c]: readonly Vector[]): PlaneSetting | null {
  const { normal } = Plane.through(a, b, c);
  return normal.isZero() ? null : settingOf(cutterOf(body), normal.toVector3(), a.toVector3());
}

/** Starts at the corner nearest to the first pick, and runs the way that the picks do about their normal. */
function inReadingOrder(corners: Corner[], places: Vector3[], first: Vector3, normal: Vector3): Corner[] {
  const gaps = places.map((place) => place.distanceTo(first));
  const start = gaps.indexOf(Math.min(...gaps));
  const step = new Triangle(places[0], places[1], places[2]).isFrontFacing(normal) ? corners.length - 1 : 1;
  return corners.map((_, i) => corners[(start + i * step) % corners.length]);
}

/** The section by the plane through three points. */
export function sectionThrough(body: Body, points: readonly Vector[]): SectionResult {
  const setting = settingThrough(body, points);
  if (!setting) return COLLINEAR;
  const plane = Plane.through(points[0], points[1], points[2]);
  if (body.kind !== 'polyhedron') return sectionAt(body, setting, plane);
  const polygon = exactPolygon(body, plane);
  if (!polygon) return NO_INTERSECTION;
  const places = polygon.corners.map(({ at }) => at.toVector3());
  const cut = polygonCut(places, polygon.isFace ? 'face' : undefined);
  const corners = inReadingOrder(polygon.corners, places, points[0].toVector3(), plane.normal.toVector3());
  return ok({ ...measured(cut, setting, polygon), shape: polygon.shape, corners });
}
