/** Adding points to a scene, and taking them away again. */
import type { Real } from '../../exact/Real';
import { type Expr, points as letters } from '../../notation/expr';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import { asFactor } from '../../notation/realExpr';
import { freeLetters, locate, parentsOf, pointAt, pointOf, shareValue, withMarks } from './points';
import type { Mark, Model, ModelPoint, Names, Point, PointDefinition, PointId } from './types';

/** The part of a scene that says which points were added, and how points are lettered. */
export interface Marking {
  marks: Mark[];
  names: Names;
}

export const NO_MARKING: Marking = { marks: [], names: {} };

/** A point that is there, or one that is to be added. */
export type PointChoice = PointId | PointDefinition;

const SHORTHAND = /^(\w+)-(\w+)@(-?\d+(?:\/\d+)?)$/;

/** Reads the shorthand of bundled content and of `solve`: `C1`, or `A-B@1/3`, a third of the way from A to B. */
export function choiceOf(text: string): PointChoice {
  const [, from, to, share] = SHORTHAND.exec(text) ?? [];
  return share ? { kind: 'division', from, to, share } : text;
}

/** An id that says what the point is, so that it never comes back as another point's after an undo. */
export function idFor(definition: PointDefinition): PointId {
  if (definition.kind === 'division') return `${definition.from}-${definition.to}@${definition.share}`;
  if (definition.kind === 'side') return `${definition.angleDeg}°@${definition.share}`;
  return `${definition.kind}(${parentsOf(definition).join()})`;
}

/**
 * The ids of chosen points, with the marking that has them all. `model` already holds `marking`. A choice at the place
 * of a point that is there gives that point, and a new one gets the next free letter. Null if one cannot be placed.
 */
export function choosePoints(
  model: Model,
  marking: Marking,
  choices: readonly PointChoice[],
): { ids: PointId[]; marking: Marking; model: Model } | null {
  const ids: PointId[] = [];
  let grown = { model, marking };
  for (const choice of choices) {
    const at = typeof choice === 'string' ? grown.model.points.get(choice)?.at : locate(grown.model, choice);
    if (!at) return null;
    const id = typeof choice === 'string' ? choice : (pointAt(grown.model, at)?.id ?? idFor(choice));
    ids.push(id);
    if (typeof choice === 'string' || grown.model.points.has(id)) continue;
    const mark: Mark = { ...choice, id, picked: true };
    const name = { [id]: freeLetters(grown.model)[0] };
    grown = {
      model: withMarks(grown.model, [mark], name),
      marking: { marks: [...grown.marking.marks, mark], names: { ...grown.marking.names, ...name } },
    };
  }
  return { ids, ...grown };
}

export const withoutIds = ({ marks, names }: Marking, gone: readonly string[]): Marking => ({
  marks: marks.filter(({ id }) => !gone.includes(id)),
  names: Object.fromEntries(Object.entries(names).filter(([id]) => !gone.includes(id))),
});

/** The marking without those of the `dropped` points that were added only to be picked, and that no other is made from. */
export function withoutPicked(marking: Marking, dropped: readonly PointId[]): Marking {
  const parents = marking.marks.flatMap(parentsOf);
  const gone = marking.marks.flatMap(({ id, picked }) =>
    picked && dropped.includes(id) && !parents.includes(id) ? id : [],
  );
  return withoutIds(marking, gone);
}

/** The picks up to the first that the model lacks, as it does an intersection that new sizes have taken away. */
export function pickedPoints(model: Model, picks: readonly PointId[]): ModelPoint[] {
  const missing = picks.findIndex((id) => !model.points.has(id));
  return picks.slice(0, missing < 0 ? undefined : missing).map((id) => pointOf(model, id));
}

export const isOnExtension = (share: Real): boolean => share.sign() < 0 || share.compare(1) > 0;

/** AE = ⅓AB, for a share that is not negative. */
export const divisionRatio = (point: Point, from: Point, to: Point, share: Real): Expr =>
  math`${letters(from.name, point.name)} = ${asFactor(shortForm(share))}${letters(from.name, to.name)}`;

/** "E is the midpoint of AB", "E is on AB, and AE = ⅓AB", or "E is on the extension of AB, and AE = 2AB". */
export function divisionPhrase(point: Point, from: Point, to: Point, share: Real): Phrase {
  if (share.sign() < 0) return divisionPhrase(point, to, from, share.neg().add(1));
  const values = { point: letters(point.name), line: letters(from.name, to.name) };
  if (share.mul(2).equals(1)) return phrase('picking.isMidpoint', values);
  const ratio = divisionRatio(point, from, to, share);
  return isOnExtension(share)
    ? phrase('measure.onExtension', { ...values, length: ratio })
    : phrase('picking.divides', { ...values, ratio });
}

/** What each of these points is, where it divides a segment. */
export const definitionsOf = (model: Model, points: readonly ModelPoint[]): Phrase[] =>
  [...new Set(points)].flatMap((point) => {
    if (point.definition?.kind !== 'division') return [];
    const { from, to, share } = point.definition;
    return divisionPhrase(point, pointOf(model, from), pointOf(model, to), shareValue(share));
  });
