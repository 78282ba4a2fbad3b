/** What a user can do to a figure's marks: add one, rename a point, and delete one with all that is made from it. */
import { number, points as letters } from '../../notation/expr';
import { failure, ok, phrase, type Result } from '../../notation/phrase';
import { MOST_POINTS } from '../conditions/types';
import { Line } from '../space/Line';
import { Plane } from '../space/Plane';
import type { Vector } from '../space/Vector';
import { isFixed } from './freedom';
import { idFor, type Marking, withoutIds } from './marking';
import { freeLetters, joinOf, locate, parentsOf, pointOf } from './points';
import type { Mark, Model, ModelPoint, PointDefinition, PointId } from './types';

const MOST_JOINS = 80;

/** A marking after a change, with the id of the mark that it is about. */
export type Made = Result<{ marking: Marking; id: string }>;

type Cause = 'skew' | 'parallel' | 'coincident' | 'collinear' | 'alongPlane' | 'inPlane' | 'samePlace' | 'noCentre';

const refusal = (cause: Cause) => failure(cause, phrase(`construct.causes.${cause}`));
const placesOf = (model: Model, ids: readonly PointId[]): Vector[] => ids.map((id) => pointOf(model, id).at);
const areCollinear = ([a, b, c]: readonly Vector[]): boolean => Plane.through(a, b, c).normal.isZero();

function whyNoPoint(model: Model, definition: PointDefinition): Cause {
  if (definition.kind === 'foot') return definition.on.length === 3 ? 'collinear' : 'samePlace';
  const [a, b, c, d, e] = placesOf(model, parentsOf(definition));
  if (a.equals(b) || c.equals(d)) return 'samePlace';
  if (!e) return Line.through(a, b).relationTo(Line.through(c, d)) as Cause;
  if (areCollinear([c, d, e])) return 'collinear';
  return Plane.through(c, d, e).contains(a) ? 'inPlane' : 'alongPlane';
}

/** The mean of a trapezoid's corners is nothing that a textbook has a name for. That of a triangle's is its centroid. */
function isCentre(mean: Vector, corners: readonly Vector[]): boolean {
  const reach = mean.distanceSquaredTo(corners[0]);
  return (
    corners.length === 3 ||
    corners.every((corner) => mean.distanceSquaredTo(corner).equals(reach)) ||
    corners.every((corner) => corners.some((other) => other.equals(corner.lerp(mean, 2))))
  );
}

/** These ids, with those of all the marks that are made from them. */
export function withDependents(marks: readonly Mark[], ids: readonly string[]): string[] {
  const found = new Set(ids);
  for (const mark of marks) if (parentsOf(mark).some((id) => found.has(id))) found.add(mark.id);
  return [...found];
}

export const freeIds = (marks: readonly Mark[]): PointId[] => marks.flatMap((mark) => ('free' in mark ? mark.id : []));

/** The lettered point that a definition gives again. One that is there only until something moves does not count. */
function twinOf(model: Model, { marks }: Marking, definition: PointDefinition, at: Vector): ModelPoint | undefined {
  const moving = withDependents(marks, freeIds(marks));
  const staysThere = (id: PointId) =>
    !moving.includes(id) &&
    isFixed(model, (each) => {
      const [made, known] = [locate(each, definition), each.points.get(id)];
      return made && known ? made.toVector3().distanceTo(known.at.toVector3()) : null;
    });
  return (
    model.points.get(idFor(definition)) ??
    [...model.points.values()].find((point) => point.lettered && point.at.equals(at) && staysThere(point.id))
  );
}

/** A free point's definition changes as it is dragged, so its id cannot say where it is. */
function freeId({ marks }: Marking, definition: PointDefinition): PointId {
  const numbered = (n: number) => `free(${parentsOf(definition).join()})${n}`;
  let n = 1;
  while (marks.some(({ id }) => id === numbered(n))) n++;
  return numbered(n);
}

/** Adds a point with the next free letter. `model` already holds `marking`. */
export function addPoint(model: Model, marking: Marking, definition: PointDefinition, free = false): Made {
  const { marks, names } = marking;
  const at = locate(model, definition);
  if (!at) return refusal(whyNoPoint(model, definition));
  if (definition.kind === 'centre' && !isCentre(at, placesOf(model, definition.of))) return refusal('noCentre');
  const twin = free ? undefined : twinOf(model, marking, definition, at);
  if (twin) {
    if (!marks.some(({ id, picked }) => picked && id === twin.id))
      return failure('taken', phrase('construct.causes.taken', { point: letters(twin.name) }));
    // A point that a tool had only picked becomes the user's own, and stays when the tool drops it.
    const owned = ({ picked: _, ...mark }: Mark): Mark => mark;
    return ok({
      id: twin.id,
      marking: { names, marks: marks.map((mark) => (mark.id === twin.id ? owned(mark) : mark)) },
    });
  }
  // Marks that these sizes cannot place come back at others, so they keep their letters and count too.
  if (new Set([...model.points.keys(), ...Object.keys(names)]).size >= MOST_POINTS)
    return failure('tooMany', phrase('construct.causes.manyPoints', { most: number(MOST_POINTS) }));
  const id = free ? freeId(marking, definition) : idFor(definition);
  const mark: Mark = free ? { ...definition, id, free } : { ...definition, id };
  const [name] = freeLetters(model, Object.values(names));
  return ok({ id, marking: { marks: [...marks, mark], names: { ...names, [id]: name } } });
}

/** Joins two points, or shades the plane of three. Doing so again changes nothing. */
export function addJoin(model: Model, { marks, names }: Marking, through: readonly PointId[]): Made {
  const join = joinOf(through);
  if (join.kind === 'plane' && areCollinear(placesOf(model, through))) return refusal('collinear');
  if (marks.some(({ id }) => id === join.id)) return ok({ id: join.id, marking: { marks, names } });
  if ((model.joins?.length ?? 0) >= MOST_JOINS)
    return failure('tooMany', phrase('construct.causes.manyJoins', { most: number(MOST_JOINS) }));
  return ok({ id: join.id, marking: { marks: [...marks, join], names } });
}

export const withoutMark = (marking: Marking, id: string): Marking =>
  withoutIds(marking, withDependents(marking.marks, [id]));

export const pointNamed = (model: Model, name: string): ModelPoint | undefined =>
  [...model.points.values()].find((point) => point.name === name);

/** Gives a point a letter. The point that had it takes this one's old letter, so no two are ever alike. */
export function renamed(model: Model, { marks, names }: Marking, id: PointId, name: string): Marking {
  const holder = pointNamed(model, name)?.id ?? Object.keys(names).find((other) => names[other] === name);
  return { marks, names: { ...names, ...(holder && { [holder]: pointOf(model, id).name }), [id]: name } };
}
