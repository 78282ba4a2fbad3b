import { phrase, type Phrase } from '../../notation/phrase';
import { definitionsOf, namePoints, type Letters, type PointRef } from '../points';
import type { Solid } from '../solids/registry';
import { Construction } from './Construction';
import { dihedralAngle } from './dihedralAngle';
import { PICKS, type MeasureKind } from './kinds';
import { lineLineAngle } from './lineLineAngle';
import { lineLineDistance } from './lineLineDistance';
import { linePlaneAngle } from './linePlaneAngle';
import type { Outcome } from './outcome';
import { drawHalfPlane } from './planes';
import { pointPlaneDistance } from './pointPlaneDistance';
import { normalOf, type Point } from './space';
import { names } from './wording';

const MEASURES = { lineLineAngle, linePlaneAngle, dihedralAngle, pointPlaneDistance, lineLineDistance };

export interface Refusal {
  error: 'repeated' | 'collinear';
  reason: Phrase;
}

/** Without an outcome or a refusal, the measure waits for more picks. */
export interface Measurement {
  construction: Construction;
  outcome?: Outcome;
  refusal?: Refusal;
}

/** Why the points that are picked so far for one line or plane cannot make it. */
function refusalOf(group: readonly Point[]): Refusal | undefined {
  const repeated = group.find((point, i) => group.indexOf(point) < i);
  if (repeated) return { error: 'repeated', reason: phrase('measure.repeated', { point: names(repeated) }) };
  const [a, b, c] = group;
  if (!c || !normalOf([a, b, c]).isZero()) return undefined;
  return { error: 'collinear', reason: phrase('measure.collinear', { a: names(a), b: names(b), c: names(c) }) };
}

/** Measures as far as the picks go. `letters` names points as a problem does, picked or not. */
export function measure(
  solid: Solid,
  kind: MeasureKind,
  picks: readonly PointRef[],
  letters: Letters = {},
): Measurement {
  const { prompts, groups } = PICKS[kind];
  if (picks.length > prompts.length) throw new RangeError(`${kind} takes ${prompts.length} points`);
  const named = namePoints(solid, [...picks, ...Object.keys(letters)], letters);
  const picked = named.slice(0, picks.length);
  const construction = new Construction(solid, named);
  const [definition, ...definitions] = definitionsOf(named);
  if (definition) construction.say(definition, ...definitions);
  const given = groups.map((group) => group.flatMap((index) => picked[index] ?? []));
  const refusal = given.map(refusalOf).find(Boolean);
  if (!refusal && picks.length === prompts.length)
    return { construction, outcome: MEASURES[kind](construction, picked) };
  for (const [a, b, c] of given.filter((group) => group.length > 1 && !refusalOf(group))) {
    if (c) drawHalfPlane(construction, [b, c, a]);
    else construction.join('helper', a, b);
  }
  return { construction, refusal };
}
