import { choiceOf, choosePoints, NO_MARKING, type PointChoice } from '../../src/geometry/model/marking';
import { pointOf } from '../../src/geometry/model/points';
import type { Model } from '../../src/geometry/model/types';
import { sectionThrough } from '../../src/geometry/sections/section';
import type { Result } from '../../src/notation/phrase';

/** A model with points added, given in the shorthand `A-B@1/2` or as definitions. */
export function picking(model: Model, wanted: readonly PointChoice[]) {
  const choices = wanted.map((each) => (typeof each === 'string' ? choiceOf(each) : each));
  const chosen = choosePoints(model, NO_MARKING, choices)!;
  const points = chosen.ids.map((id) => pointOf(chosen.model, id));
  return { model: chosen.model, picks: chosen.ids, points, places: points.map(({ at }) => at) };
}

/** What a tool presents once these points are picked. */
export function presentPicks<State, Shown>(
  present: (model: Model, state: State) => Shown,
  base: Model,
  state: State & { picks: readonly PointChoice[] },
): Shown {
  const { model, picks } = picking(base, state.picks);
  return present(model, { ...state, picks });
}

/** A result's value, or else the code of its failure. */
export const unwrapped = <Value>(result: Result<Value>): Value | string => (result.ok ? result.value : result.error);

export const cutThrough = (model: Model, wanted: readonly string[]) =>
  unwrapped(sectionThrough(model.body, picking(model, wanted).places));
