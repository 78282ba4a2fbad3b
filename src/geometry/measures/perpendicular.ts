/** The length of a perpendicular that has been drawn: read off the solid, by equal volumes, or with a normal. */
import { math } from '../../notation/math';
import { listOf, phrase } from '../../notation/phrase';
import { asKnown } from '../construction/assumptions';
import type { Construction } from '../construction/Construction';
import { concluding, lengthIs, names, triangleName } from '../construction/wording';
import type { Point } from '../model/types';
import { around, polygonArea } from '../space/polygon';
import { Vector } from '../space/Vector';
import { direction, type NamedLine, type NamedPlane, planeOf } from './named';
import { type NamedVector, VectorWorking } from './vectors';

const PARALLEL = 1e-9;

/** Whether lengths in a direction can be read off the solid: it is upright, or that of an edge. */
export function isEvident({ model }: Construction, along: Vector): boolean {
  const unit = along.toVector3().normalize();
  const edges = model.segments.map((ends) => ends.map((id) => model.points.get(id)!.at.toVector3()));
  const directions = [Vector.UP.toVector3(), ...edges.map(([from, to]) => to.sub(from).normalize())];
  return directions.some((each) => each.cross(unit).length() < PARALLEL);
}

function readOff(construction: Construction, perpendicular: NamedLine): boolean {
  const evident = isEvident(construction, direction(perpendicular));
  if (evident) construction.say(asKnown(construction.model, lengthIs(...perpendicular)));
  return evident;
}

function project(working: VectorWorking, perpendicular: NamedLine, across: NamedLine, normal: NamedVector): void {
  const sides = [names(...perpendicular), ...working.projection(across, normal)];
  working.construction.say(phrase('measure.so', { equation: concluding(sides, direction(perpendicular).length()) }));
}

/** Each way to stand a tetrahedron on a face: its apex, and that face. */
export const standings = (corners: readonly Point[]): { apex: Point; base: NamedPlane }[] =>
  corners.map((apex, i) => {
    const [a, b, c] = corners.filter((_, k) => k !== i);
    return { apex, base: [a, b, c] };
  });

/** Where the tetrahedron on the plane has another height that can be read off, its volume gives this one. */
function byEqualVolumes(construction: Construction, [point, foot]: NamedLine, plane: NamedPlane): boolean {
  const other = standings([point, ...plane]).find(({ base }) => isEvident(construction, planeOf(base).normal));
  if (!other) return false;
  const { apex, base } = other;
  const areaOf = (triangle: NamedPlane) => polygonArea(triangle.map(({ at }) => at));
  for (const corner of plane) construction.join('helper', point, corner);
  construction.say(
    phrase('measure.areaIs', { triangle: triangleName(...base), equation: math`S_1 = ${areaOf(base)}` }),
    phrase('measure.heightIs', {
      point: names(apex),
      plane: names(...base),
      equation: math`h = ${planeOf(base).project(apex.at).distanceTo(apex.at)}`,
    }),
    phrase('measure.areaFromSides', {
      sides: listOf(around(plane).map((side) => lengthIs(...side))),
      triangle: triangleName(...plane),
      equation: math`S_2 = ${areaOf(plane)}`,
    }),
  );
  construction.say(
    phrase('measure.equalVolumes', {
      equation: math`\frac{1}{3}S_2·${names(point, foot)} = \frac{1}{3}S_1·h`,
      result: lengthIs(point, foot),
    }),
  );
  return true;
}

/** Works out the length of the perpendicular from a point to a plane. */
export function findHeight(construction: Construction, point: Point, foot: Point, plane: NamedPlane): void {
  if (readOff(construction, [point, foot]) || byEqualVolumes(construction, [point, foot], plane)) return;
  const working = new VectorWorking(construction, [...plane, point]);
  project(working, [point, foot], [plane[0], point], working.normal(plane));
}

/** Works out the length of two skew lines' common perpendicular. */
export function findGap(construction: Construction, gap: NamedLine, first: NamedLine, second: NamedLine): void {
  if (readOff(construction, gap)) return;
  const working = new VectorWorking(construction, [...first, ...second]);
  project(working, gap, [first[0], second[0]], working.commonNormal(first, second));
}
