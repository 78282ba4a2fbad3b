/** What each measure finds, without any working. */
import { Real } from '../../exact/Real';
import { math } from '../../notation/math';
import { type Failure, failure, ok, phrase, type Result } from '../../notation/phrase';
import { names, triangleName } from '../construction/wording';
import type { Point } from '../model/types';
import { polygonArea } from '../space/polygon';
import type { Vector } from '../space/Vector';
import { acuteAngle, supplement } from './angle';
import { groupsOf, type MeasureKind, type Outcome } from './kinds';
import { dihedralName, direction, lineOf, type NamedLine, type NamedPlane, planeOf } from './named';

export type Refusal = 'repeated' | 'collinear' | 'notParallel';

/** The length of a vector's projection on a direction. */
const lengthAlong = (vector: Vector, along: Vector): Real =>
  along.scale(vector.dot(along).div(along.lengthSquared())).length();

const fromLine = ({ at }: Point, line: NamedLine): Real => at.distanceTo(lineOf(line).project(at));
const fromPlane = (point: Point, plane: NamedPlane): Real =>
  lengthAlong(direction([plane[0], point]), planeOf(plane).normal);

function twoLines([a, b, c, d]: readonly Point[]) {
  const named = { first: names(a, b), second: names(c, d) };
  const [first, second] = [lineOf([a, b]), lineOf([c, d])];
  const relation = first.relationTo(second);
  const isSquare = first.direction.isPerpendicularTo(second.direction);
  const position = relation === 'parallel' ? 'parallel' : isSquare ? 'perpendicular' : undefined;
  const note = isSquare
    ? phrase(relation === 'skew' ? 'measure.skewPerpendicular' : 'measure.meetPerpendicular', {
        ...named,
        fact: math`${named.first} ⊥ ${named.second}`,
      })
    : phrase(`measure.${relation}`, { ...named, ...(position && { fact: math`${named.first} ∥ ${named.second}` }) });
  return { named, first, second, lie: { relation, position, note } as const };
}

function lineAndPlane([a, b, c, d, e]: readonly Point[]) {
  const named = { line: names(a, b), plane: names(c, d, e) };
  const [along, plane] = [direction([a, b]), planeOf([c, d, e])];
  const isLevel = along.isPerpendicularTo(plane.normal);
  const lie: Pick<Outcome, 'note' | 'position'> = along.isParallelTo(plane.normal)
    ? { position: 'perpendicular', note: phrase('measure.linePerpendicularToPlane', { ...named, sign: math`⊥` }) }
    : isLevel && !plane.contains(a.at)
      ? { position: 'parallel', note: phrase('measure.lineParallelToPlane', { ...named, sign: math`∥` }) }
      : { note: phrase(isLevel ? 'measure.lineInPlane' : 'measure.lineSlantsToPlane', named) };
  return { named, along, normal: plane.normal, isLevel, lie };
}

function twoPlanes([a, b, c, d, e, f]: readonly Point[]) {
  const named = { first: names(a, b, c), second: names(d, e, f) };
  const [first, second] = [planeOf([a, b, c]), planeOf([d, e, f])];
  const isLevel = first.normal.isParallelTo(second.normal);
  const lie: Pick<Outcome, 'note' | 'position'> = first.normal.isPerpendicularTo(second.normal)
    ? { position: 'perpendicular', note: phrase('measure.planesPerpendicular', { ...named, sign: math`⊥` }) }
    : isLevel && !second.contains(a.at)
      ? { position: 'parallel', note: phrase('measure.planesParallel', { ...named, sign: math`∥` }) }
      : { note: phrase(isLevel ? 'measure.samePlane' : 'measure.planesSlant', named) };
  return { named, first, second, isLevel, lie };
}

const OUTCOMES: Record<MeasureKind, (points: readonly Point[]) => Outcome | Failure<Refusal>> = {
  lineLineAngle(points) {
    const { named, first, second, lie } = twoLines(points);
    const angle = acuteAngle(first.direction.squaredCosineTo(second.direction));
    return { headline: phrase('measure.lineLineAngleOf', named), ...lie, angle };
  },
  linePlaneAngle(points) {
    const { named, along, normal, lie } = lineAndPlane(points);
    const angle = acuteAngle(Real.ONE.sub(along.squaredCosineTo(normal)));
    return { headline: phrase('measure.linePlaneAngleOf', named), ...lie, angle };
  },
  dihedralAngle(points) {
    const [p, a, b, q] = points;
    // Both normals are the perpendiculars to the edge turned a quarter about it, so they make the same angle.
    const { first, second, isLevel, lie } = twoPlanes([p, a, b, q, a, b]);
    const obtuse = first.normal.dot(second.normal).sign() < 0;
    const planesAngle = acuteAngle(first.normal.squaredCosineTo(second.normal));
    const remark = isLevel ? phrase('measure.onePlane') : obtuse ? phrase('measure.obtuseDihedral') : undefined;
    return {
      headline: phrase('measure.dihedralAngleOf', { dihedral: dihedralName(points) }),
      ...(lie.position ? lie : { note: remark }),
      angle: obtuse ? supplement(planesAngle) : planesAngle,
      planesAngle,
    };
  },
  planePlaneAngle(points) {
    const { named, first, second, lie } = twoPlanes(points);
    const angle = acuteAngle(first.normal.squaredCosineTo(second.normal));
    return { headline: phrase('measure.planePlaneAngleOf', named), ...lie, angle };
  },
  length: ([a, b]) => ({
    headline: phrase('measure.lengthOf', { line: names(a, b) }),
    distance: a.at.distanceTo(b.at),
  }),
  pointLineDistance([point, a, b]) {
    const named = { point: names(point), line: names(a, b) };
    const distance = fromLine(point, [a, b]);
    const note = distance.isZero() ? phrase('measure.pointOnLine', named) : undefined;
    return { headline: phrase('measure.pointLineDistanceOf', named), note, distance };
  },
  pointPlaneDistance([point, a, b, c]) {
    const named = { point: names(point), plane: names(a, b, c) };
    const distance = fromPlane(point, [a, b, c]);
    const note = distance.isZero() ? phrase('measure.pointInPlane', named) : undefined;
    return { headline: phrase('measure.pointPlaneDistanceOf', named), note, distance };
  },
  lineLineDistance(points) {
    const [a, , c, d] = points;
    const { named, first, second, lie } = twoLines(points);
    const normal = first.direction.cross(second.direction);
    const distance = normal.isZero() ? fromLine(a, [c, d]) : lengthAlong(direction([a, c]), normal);
    return { headline: phrase('measure.lineLineDistanceOf', named), ...lie, distance };
  },
  linePlaneDistance(points) {
    const [a, , c, d, e] = points;
    const { named, isLevel, lie } = lineAndPlane(points);
    if (!isLevel) return failure('notParallel', phrase('measure.lineNotParallel', named));
    return { headline: phrase('measure.linePlaneDistanceOf', named), ...lie, distance: fromPlane(a, [c, d, e]) };
  },
  planePlaneDistance(points) {
    const [a, , , d, e, f] = points;
    const { named, isLevel, lie } = twoPlanes(points);
    if (!isLevel) return failure('notParallel', phrase('measure.planesNotParallel', named));
    return { headline: phrase('measure.planePlaneDistanceOf', named), ...lie, distance: fromPlane(a, [d, e, f]) };
  },
  area: (points) => ({
    headline: phrase('measure.areaOf', { triangle: triangleName(...points) }),
    area: polygonArea(points.map(({ at }) => at)),
  }),
  volume([apex, a, b, c]) {
    const volume = planeOf([a, b, c]).heightOf(apex.at).abs().div(6);
    const note = volume.isZero()
      ? phrase('measure.coplanar', { point: names(apex), plane: names(a, b, c) })
      : undefined;
    return { headline: phrase('measure.volumeOf', { solid: math`${names(apex)}-${names(a, b, c)}` }), note, volume };
  },
};

/** Why the points that are picked so far for one line or plane cannot make it. */
export function refusalOf(group: readonly Point[]): Failure<Refusal> | undefined {
  const repeated = group.find((point, i) => group.slice(0, i).some(({ at }) => at.equals(point.at)));
  if (repeated) return failure('repeated', phrase('measure.repeated', { point: names(repeated) }));
  const [a, b, c] = group;
  if (!c || !planeOf([a, b, c]).normal.isZero()) return undefined;
  return failure('collinear', phrase('measure.collinear', { a: names(a), b: names(b), c: names(c) }));
}

/** Measures in the figure as it stands. It takes all of the kind's points. */
export function outcomeOf(kind: MeasureKind, points: readonly Point[]): Result<Outcome, Refusal> {
  const found = groupsOf(kind, points).map(refusalOf).find(Boolean) ?? OUTCOMES[kind](points);
  return 'error' in found ? found : ok(found);
}
