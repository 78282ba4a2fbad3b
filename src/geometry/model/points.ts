import { cosDegrees, sinDegrees } from '../../exact/angles';
import { Real } from '../../exact/Real';
import { type Expr, points as letters } from '../../notation/expr';
import { Line } from '../space/Line';
import { Plane } from '../space/Plane';
import { Vector } from '../space/Vector';
import { radiusAt } from './revolved';
import type { Join, Mark, Model, ModelPoint, Names, Point, PointDefinition, PointId, Revolved } from './types';

/** O, P, R, S and V are left out: they stand for centres, the apex, radii, areas and volumes. */
const NEW_LETTERS = [...'EFGHMNQKLTIJUWXYZ'];
/** Subscripts 1 and 2 are left out: in the other label style they are primes. */
const SUBSCRIPTS = ['', '3', '4', '5'];

/** The value of a stored number: a decimal or a fraction, perhaps negative. */
export function shareValue(text: string): Real {
  const [top, bottom = '1'] = text.replace('-', '').split('/');
  return Real.ofDigits(top)
    .div(Real.ofDigits(bottom))
    .mul(text[0] === '-' ? -1 : 1);
}

/** Throws if the model lacks the point. Stored ids are checked as they are read. */
export function pointOf(model: Pick<Model, 'points'>, id: PointId): ModelPoint {
  const point = model.points.get(id);
  if (!point) throw new RangeError(`There is no point ${id}`);
  return point;
}

/** The model's point at a place: a lettered one, if there are two. */
export function pointAt(model: Model, at: Vector): ModelPoint | undefined {
  const there = [...model.points.values()].filter((point) => point.at.equals(at));
  return there.find(({ lettered }) => lettered) ?? there[0];
}

/** Where a point is, in doubles. */
export const placeOf = ({ at }: Point) => at.toVector3();

/** The letters of points, side by side. */
export const lettersOf = (model: Model, ...ids: PointId[]): Expr =>
  letters(...ids.map((id) => pointOf(model, id).name));

/** The letters that neither the model nor `taken` uses, in the order in which new points get them. */
export function freeLetters(model: Model, taken: readonly string[] = []): string[] {
  const used = new Set([...taken, ...[...model.points.values()].map(({ name }) => name)]);
  return SUBSCRIPTS.flatMap((sub) => NEW_LETTERS.map((letter) => letter + sub)).filter((name) => !used.has(name));
}

/** The letter for a point that a construction needs: the one that it has, or else `wanted` if that is free. */
export function letterFor(model: Model, at: Vector, wanted: string, taken: readonly string[] = []): string {
  const isFree = !taken.includes(wanted) && [...model.points.values()].every(({ name }) => name !== wanted);
  return pointAt(model, at)?.name ?? (isFree ? wanted : freeLetters(model, taken)[0]);
}

export const isJoin = (made: PointDefinition | Join): made is Join => made.kind === 'segment' || made.kind === 'plane';

/** The segment through two points, or the plane through more. Its id is the same in any order of the points. */
export function joinOf(through: readonly PointId[]): Join {
  const kind = through.length === 2 ? 'segment' : 'plane';
  return { kind, id: `${kind}(${[...through].sort().join()})`, through: [...through] };
}

/** The points that a definition is made from. */
export function parentsOf(definition: PointDefinition | Join): readonly PointId[] {
  switch (definition.kind) {
    case 'segment':
    case 'plane':
      return definition.through;
    case 'division':
      return [definition.from, definition.to];
    case 'side':
      return [];
    case 'centre':
      return definition.of;
    case 'intersection':
      return [...definition.line, ...definition.with];
    case 'foot':
      return [definition.from, ...definition.on];
  }
}

function onCircle(radius: Real, z: Real, angleDeg: number): Vector {
  const degrees = shareValue(angleDeg.toFixed(9));
  return new Vector(radius.mul(cosDegrees(degrees)), radius.mul(sinDegrees(degrees)), z);
}

export const onSide = (body: Revolved, angleDeg: number, share: Real): Vector =>
  onCircle(radiusAt(body, share), body.height.mul(share), angleDeg);

function onLatitude(radius: Real, angleDeg: number, share: Real): Vector {
  const z = radius.mul(share.mul(2).sub(1));
  return onCircle(radius.square().sub(z.square()).sqrt(), z, angleDeg);
}

function placeFrom({ body }: Pick<Model, 'body'>, definition: PointDefinition, parents: Vector[]): Vector | null {
  const [a, b, c, d, e] = parents;
  switch (definition.kind) {
    case 'division':
      return a.lerp(b, shareValue(definition.share));
    case 'side':
      if (body.kind === 'sphere') return onLatitude(body.radius, definition.angleDeg, shareValue(definition.share));
      return body.kind === 'revolved' ? onSide(body, definition.angleDeg, shareValue(definition.share)) : null;
    case 'centre':
      return Vector.mean(parents);
    case 'intersection': {
      const line = Line.through(a, b);
      if (e) return Plane.through(c, d, e).intersect(line);
      return line.relationTo(Line.through(c, d)) === 'intersecting' ? line.nearestTo(Line.through(c, d)) : null;
    }
    case 'foot':
      return d ? Plane.through(b, c, d).project(a) : Line.through(b, c).project(a);
  }
}

/** Where a definition puts its point. Null if a parent is missing, or if at these sizes there is no such point. */
export function locate(model: Pick<Model, 'body' | 'points'>, definition: PointDefinition): Vector | null {
  const ids = parentsOf(definition);
  const parents = ids.flatMap((id) => model.points.get(id)?.at ?? []);
  const at = parents.length === ids.length ? placeFrom(model, definition, parents) : null;
  return at?.isDefined() ? at : null;
}

/** The model with added points and other letters. A mark that cannot be placed is left out, with all that depend on it. */
export function withMarks<M extends Model>(model: M, marks: readonly Mark[], names: Names = {}): M {
  const points = new Map<PointId, ModelPoint>();
  for (const [id, point] of model.points) points.set(id, id in names ? { ...point, name: names[id] } : point);
  for (const definition of marks) {
    if (isJoin(definition)) continue;
    const { id } = definition;
    const at = locate({ body: model.body, points }, definition);
    if (at) points.set(id, { id, name: names[id] ?? id, at, lettered: true, definition });
  }
  const joins = marks.filter(isJoin).filter(({ through }) => through.every((id) => points.has(id)));
  return { ...model, points, joins: [...(model.joins ?? []), ...joins] };
}

export const withoutMarks = (model: Model): Model => ({
  ...model,
  points: new Map([...model.points].filter(([, { definition }]) => !definition)),
  joins: [],
});
