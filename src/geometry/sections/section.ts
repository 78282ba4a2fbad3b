import type { Vector3 } from 'three';

import { Real } from '../../exact/Real';
import { failure, ok, phrase, type Result } from '../../notation/phrase';
import type { Body } from '../model/types';
import { Plane } from '../space/Plane';
import { areaVector } from '../space/polygon';
import { Vector } from '../space/Vector';
import { cutterOf } from './cutter';
import type { CuttingPlane } from './CuttingPlane';
import { type Corner, exactPolygon } from './exactPolygon';
import { congruentPlane, exactRound } from './exactRound';
import { bothPieces, polyhedronPiece, roundPiece } from './pieces';
import { planeAt, type PlaneSetting, settingOf } from './planeSetting';
import type { Cut } from './types';

/** A cut with its sizes as they are shown: exact where they can be. */
export interface Section extends Omit<Cut, 'area' | 'perimeter'> {
  area: Real;
  perimeter?: Real;
  /** The volumes on the two sides of the plane, the smaller first. A face has none. */
  pieces?: [Real, Real];
  setting: PlaneSetting;
  /** The corners in order, where three points cut a polyhedron. */
  corners?: Corner[];
}

export type SectionResult = Result<Section, 'collinear' | 'noIntersection'>;

const COLLINEAR = failure('collinear', phrase('section.collinear'));
const NO_INTERSECTION = failure('noIntersection', phrase('section.noIntersection'));

const withPieces = (body: Body, section: Section, piece: () => Real): SectionResult =>
  ok(section.remark === 'face' ? section : { ...section, pieces: bothPieces(body, piece()) });

const inDecimals = ({ normal, offset }: CuttingPlane): Plane =>
  new Plane(Vector.approximate(normal), Real.approximate(offset));

/** The section by a plane that the user has moved into place. `plane` is the same one exactly, if that is known. */
export function sectionAt(body: Body, setting: PlaneSetting, plane?: Plane): SectionResult {
  const cutter = cutterOf(body);
  const cutting = planeAt(cutter, setting);
  const cut = cutter.cut(cutting);
  if (!cut) return NO_INTERSECTION;
  const perimeter = cut.perimeter === undefined ? undefined : Real.approximate(cut.perimeter);
  const section = { ...cut, setting, area: Real.approximate(cut.area), perimeter };
  if (body.kind === 'polyhedron') return withPieces(body, section, () => polyhedronPiece(body, inDecimals(cutting)));
  const exact = plane ?? congruentPlane(body, setting);
  const isClosed = cut.shape === 'circle' || cut.shape === 'ellipse';
  return withPieces(body, { ...section, ...(exact && exactRound(body, exact)) }, () =>
    roundPiece(body, cutting, exact, isClosed),
  );
}

/** The setting of the plane through three points, or null if they lie on one line. */
export function settingThrough(body: Body, [a, b, c]: readonly Vector[]): PlaneSetting | null {
  const { normal } = Plane.through(a, b, c);
  return normal.isZero() ? null : settingOf(cutterOf(body), normal.toVector3(), a.toVector3());
}

/** Starts at the corner nearest to the first pick, and runs the way that the picks do about their normal. */
function inReadingOrder(corners: Corner[], first: Vector3, normal: Vector3): Corner[] {
  const places = corners.map(({ at }) => at.toVector3());
  const gaps = places.map((place) => place.distanceTo(first));
  const start = gaps.indexOf(Math.min(...gaps));
  const step = areaVector(places).dot(normal) < 0 ? corners.length - 1 : 1;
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
  const { loops, ...cut } = polygon;
  const corners = loops.flatMap((loop) => inReadingOrder(loop, points[0].toVector3(), plane.normal.toVector3()));
  return withPieces(body, { ...cut, setting, corners }, () => polyhedronPiece(body, plane));
}
