import { asPhrase, termPhrase } from '../../geometry/conditions/termWording';
import type { Condition, Flat } from '../../geometry/conditions/types';
import { conditionPhrase } from '../../geometry/conditions/wording';
import { joinOf, lettersOf } from '../../geometry/model/points';
import { lengthOf } from '../../geometry/model/wording';
import { type Expr, points, row, separated, symbol } from '../../notation/expr';
import { math } from '../../notation/math';
import { listOf, phrase, type Phrase } from '../../notation/phrase';
import { resultOf } from '../../notation/quantity';
import type { BuiltSolid } from '../../state/built';
import { bodyOf } from '../../state/figureName';
import { askedBy, type Draft } from './draft';
import { freshPoint } from './edits';
import type { VerbName } from './verbs';

const SIGNS = { perpendicular: '⊥', parallel: '∥', equal: '=', ratio: ':' };

/** Conditions in a figure's own letters and terms. */
export const phrasesOf = (
  { built, names }: BuiltSolid,
  conditions: readonly Condition[] = built.conditions,
): Phrase[] => conditions.map((each) => conditionPhrase(each, names, bodyOf(built.conditions)));

export const conditionsPhrase = (solid: BuiltSolid, conditions?: readonly Condition[]): Phrase =>
  listOf(phrasesOf(solid, conditions));

export const refusalPhrase = (reason: Phrase, clashing: readonly Condition[], solid: BuiltSolid): Phrase =>
  clashing.length > 0 ? phrase('builder.clash', { conditions: conditionsPhrase(solid, clashing) }) : reason;

export const polygonExpr = (corners: readonly string[]): Expr =>
  corners.length === 3 ? math`△${points(...[...corners].sort())}` : points(...corners);

export const verbPhrase = (verb: VerbName): Phrase =>
  phrase(`builder.verbs.${verb}`, verb in SIGNS ? { sign: symbol(SIGNS[verb as keyof typeof SIGNS]) } : undefined);

/** A condition as far as it has been tapped. A segment on its own comes with its length, if that is fixed and not withheld. */
export function draftPhrase({ flats, verb }: Draft, model: BuiltSolid, withheld = false): Phrase {
  const named = (flat: Flat) => (flat.length > 0 ? lettersOf(model, ...flat) : symbol('…'));
  const joined = (sign: string) => separated(flats.map(named), sign);
  const [first, second] = flats;
  if (!first) return verb ? verbPhrase(verb) : phrase('builder.prompt');
  if (verb === 'newDivision') {
    const point = points(freshPoint(model));
    return asPhrase(math`${named([first[0]])}${point} : ${point}${named([first[1]])}`);
  }
  if (verb && verb in SIGNS) return asPhrase(joined(SIGNS[verb as keyof typeof SIGNS]));
  if (verb === 'on' || verb === 'midpoint' || verb === 'angleBetween' || verb === 'distance')
    return phrase(`builder.drafts.${verb}`, { first: named(first), second: named(second) });
  const asked = verb && askedBy({ flats, verb }, freshPoint(model));
  if (asked) return termPhrase(asked.terms[0], model.names);
  if (second) return asPhrase(joined(','));
  if (first.length === 3) return phrase('builder.drafts.three', { angle: math`∠${named(first)}`, plane: named(first) });
  const length = !withheld && first.length === 2 && lengthOf(model, joinOf(first));
  return asPhrase(length ? row([named(first), resultOf(length.quantity)]) : named(first));
}
