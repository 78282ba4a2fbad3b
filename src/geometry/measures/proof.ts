import { failure, ok, type Phrase, phrase, type Result } from '../../notation/phrase';
import { pickedPoints } from '../model/marking';
import type { Model, PointId } from '../model/types';
import { Line } from '../space/Line';
import { measureBetween, type MeasureKind, type Position } from './kinds';
import { measure } from './measure';

/** That two lines or planes are ⊥ or ∥. Two points make a line, and three or more a plane. */
export interface Claim {
  position: Position;
  first: readonly PointId[];
  second: readonly PointId[];
}

/** The working, and the measure whose coordinate method shows it with its axes. */
export interface Proof {
  kind: MeasureKind;
  picks: PointId[];
  steps: Phrase[];
}

/** A line's two points, or three of a plane's that are not collinear. */
function spanning(model: Model, ids: readonly PointId[]): PointId[] {
  const [a, b, ...rest] = pickedPoints(model, ids);
  const third = rest.find(({ at }) => !Line.through(a.at, b.at).contains(at));
  return third ? [a.id, b.id, third.id] : ids.slice(0, 3);
}

/** Shows a claim with coordinates, or says why it cannot be shown. */
export function prove(model: Model, claim: Claim): Result<Proof> {
  const flats = [claim.first, claim.second].map((ids) => spanning(model, ids));
  const { kind, picks } = measureBetween('angleBetween', flats)!;
  const { construction, result } = measure(model, kind, picks, 'coordinates');
  if (result && !result.ok) return result;
  if (result?.value.position !== claim.position) return failure('untrue', phrase('measure.untrue'));
  return ok({ kind, picks, steps: construction.steps });
}
