import type { Vector3 } from 'three';

import type { Parts } from '../../figure/types';
import { type Phrase, phrase } from '../../notation/phrase';
import type { PointChoice } from './marking';
import { labelOf } from './modelFigure';
import { lettersOf, pointOf } from './points';
import type { Model } from './types';

/** The two parts into which a point divides its segment: 1 : 1 is the midpoint. */
export type Ratio = readonly [number, number];

/** A point that is on offer. */
export interface Candidate {
  /** Unique among the candidates: an id, or `A-B@1/2`. */
  key: string;
  choice: PointChoice;
  at: Vector3;
  /** What a list calls it. */
  title: Phrase;
}

const DOT_SIZE = 1.2;

/** The model's points, then the points that divide each of its segments in the ratio, from either end. */
export function candidatesOf(model: Model, ratio: Ratio): Candidate[] {
  const place = (id: string) => pointOf(model, id).at.toVector3();
  const part = Math.min(...ratio);
  const whole = ratio[0] + ratio[1];
  const halves = 2 * part === whole;
  const share = `${part}/${whole}`;
  const named = [...model.points.keys()].map((id) => ({
    key: id,
    choice: id,
    at: place(id),
    title: phrase('picking.point', { point: lettersOf(model, id) }),
  }));
  const dividing = model.segments.flatMap((ends) =>
    (halves ? [ends] : [ends, [ends[1], ends[0]]]).map(([from, to]): Candidate => ({
      key: `${from}-${to}@${share}`,
      choice: { kind: 'division', from, to, share },
      at: place(from).lerp(place(to), part / whole),
      title: phrase(halves ? 'picking.midpointOf' : 'picking.nearEnd', {
        line: lettersOf(model, ...ends),
        end: lettersOf(model, from),
      }),
    })),
  );
  return [...named, ...dividing.filter(({ key }) => !model.points.has(key))];
}

/** A dot on each point on offer, and the letters that the plain figure leaves out. */
export const candidateParts = (model: Model, candidates: readonly Candidate[]): Pick<Parts, 'dots' | 'labels'> => ({
  dots: candidates.map(({ at }) => ({ at, tone: 'helper', size: DOT_SIZE })),
  labels: candidates
    .flatMap(({ key }) => model.points.get(key) ?? [])
    .flatMap((point) => (point.lettered ? [] : labelOf(point))),
});
