import { type Failure, failure, ok, phrase, type Result } from '../../notation/phrase';
import { Construction } from '../construction/Construction';
import { names } from '../construction/wording';
import { definitionsOf, pickedPoints } from '../model/marking';
import type { Model, Point, PointId } from '../model/types';
import { dihedralAngle } from './dihedralAngle';
import { type MeasureKind, type Outcome, PICKS } from './kinds';
import { lineLineAngle } from './lineLineAngle';
import { lineLineDistance } from './lineLineDistance';
import { linePlaneAngle } from './linePlaneAngle';
import { planeOf } from './named';
import { drawHalfPlane } from './planes';
import { pointPlaneDistance } from './pointPlaneDistance';

const MEASURES = { lineLineAngle, linePlaneAngle, dihedralAngle, pointPlaneDistance, lineLineDistance };

/** Without a result, the measure waits for more picks. */
export interface Measurement {
  construction: Construction;
  result?: Result<Outcome, 'repeated' | 'collinear'>;
}

/** Why the points that are picked so far for one line or plane cannot make it. */
function refusalOf(group: readonly Point[]): Failure<'repeated' | 'collinear'> | undefined {
  const repeated = group.find((point, i) => group.indexOf(point) < i);
  if (repeated) return failure('repeated', phrase('measure.repeated', { point: names(repeated) }));
  const [a, b, c] = group;
  if (!c || !planeOf([a, b, c]).normal.isZero()) return undefined;
  return failure('collinear', phrase('measure.collinear', { a: names(a), b: names(b), c: names(c) }));
}

/** Measures as far as the picks go. */
export function measure(model: Model, kind: MeasureKind, picks: readonly PointId[]): Measurement {
  const { prompts, groups } = PICKS[kind];
  // Two points that the sizes bring to one place are one point here.
  const picked = pickedPoints(model, picks)
    .slice(0, prompts.length)
    .map((point, _, all) => all.find(({ at }) => at.equals(point.at))!);
  const construction = new Construction(model, picked);
  const [definition, ...definitions] = definitionsOf(model, picked);
  if (definition) construction.say(definition, ...definitions);

  const given = groups.map((group) => group.flatMap((index) => picked[index] ?? []));
  const refusal = given.map(refusalOf).find(Boolean);
  if (!refusal && picked.length === prompts.length) {
    return { construction, result: ok(MEASURES[kind](construction, picked)) };
  }
  for (const [a, b, c] of given.filter((group) => group.length > 1 && !refusalOf(group))) {
    if (c) drawHalfPlane(construction, [b, c, a]);
    else construction.join('helper', a, b);
  }
  return { construction, result: refusal };
}
