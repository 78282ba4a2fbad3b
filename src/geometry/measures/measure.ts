import { failure, ok, type Result } from '../../notation/phrase';
import { assumptionsOf, whyUnfixed } from '../construction/assumptions';
import { Construction } from '../construction/Construction';
import { isFixed } from '../model/freedom';
import { definitionsOf, pickedPoints } from '../model/marking';
import type { Model, Point, PointId } from '../model/types';
import { area, volume } from './areaAndVolume';
import { byCoordinates } from './byCoordinates';
import { dihedralAngle } from './dihedralAngle';
import {
  groupsOf,
  measuredValue,
  type MeasureKind,
  type Method,
  type Outcome,
  PICKS,
  type WriteWorking,
} from './kinds';
import { length, pointLineDistance } from './lengths';
import { lineLineAngle } from './lineLineAngle';
import { lineLineDistance } from './lineLineDistance';
import { linePlaneAngle } from './linePlaneAngle';
import { outcomeOf, type Refusal, refusalOf } from './outcomes';
import { linePlaneDistance, planePlaneDistance, pointPlaneDistance } from './planeDistances';
import { planePlaneAngle } from './planePlaneAngle';
import { drawHalfPlane } from './planes';

const CONSTRUCTIONS: Record<MeasureKind, WriteWorking> = {
  lineLineAngle,
  linePlaneAngle,
  dihedralAngle,
  planePlaneAngle,
  length,
  pointLineDistance,
  pointPlaneDistance,
  lineLineDistance,
  linePlaneDistance,
  planePlaneDistance,
  area,
  volume,
};

type Found = Result<Outcome, Refusal | 'undetermined'>;

/** Without a result, the measure waits for more picks. */
export interface Measurement {
  construction: Construction;
  result?: Found;
}

/** Only as much of an outcome as is true of every figure that meets the model's conditions. */
function fixedOutcome(model: Model, kind: MeasureKind, picks: readonly PointId[], picked: readonly Point[]): Found {
  const found = outcomeOf(kind, picked);
  if (!found.ok || !model.freedom) return found;
  const { note } = found.value;
  let sameNote = true;
  const fixed = isFixed(model, (each) => {
    const points = pickedPoints(each, picks).slice(0, picked.length);
    const other = each === model ? found : points.length === picked.length && outcomeOf(kind, points);
    if (!other || !other.ok) return null;
    sameNote &&= other.value.note?.key === note?.key;
    return measuredValue(other.value).toNumber();
  });
  if (!fixed) return failure('undetermined', whyUnfixed(model.freedom, found.value.angle !== undefined));
  return sameNote ? found : ok({ ...found.value, note: undefined });
}

/** Measures as far as the picks go. */
export function measure(
  model: Model,
  kind: MeasureKind,
  picks: readonly PointId[],
  method: Method = 'construction',
): Measurement {
  const needed = PICKS[kind].prompts.length;
  // Two points that the sizes bring to one place are one point here.
  const picked = pickedPoints(model, picks)
    .slice(0, needed)
    .map((point, _, all) => all.find(({ at }) => at.equals(point.at))!);
  const construction = new Construction(model, picked);
  construction.say(...definitionsOf(model, picked));

  const groups = groupsOf(kind, picked);
  const result =
    picked.length === needed ? fixedOutcome(model, kind, picks, picked) : groups.map(refusalOf).find(Boolean);
  if (result?.ok) {
    construction.say(...assumptionsOf(model));
    if (method === 'coordinates') byCoordinates(kind, construction, picked, result.value);
    else CONSTRUCTIONS[kind](construction, picked, result.value);
    return { construction, result };
  }
  for (const [a, b, c] of groups.filter((group) => group.length > 1 && !refusalOf(group))) {
    if (c) drawHalfPlane(construction, [b, c, a]);
    else construction.join('helper', a, b);
  }
  return { construction, result };
}
