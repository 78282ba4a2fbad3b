/** A free point on the move. */
import { joinParts } from '../../figure/compose';
import { lengthLabel } from '../../figure/parts';
import type { Figure } from '../../figure/types';
import { number } from '../../notation/expr';
import { math } from '../../notation/math';
import { Vector } from '../space/Vector';
import { withDependents } from './constructing';
import { modelFigure, ownParts, underlay, verticesOf } from './modelFigure';
import { isJoin, placeOf, pointOf, shareValue, withMarks } from './points';
import type { Mark, Model, ModelPoint, PointMark } from './types';
import { lengthOf } from './wording';

/** A dragged point settles on these when it comes this near, and else on hundredths. */
const PLAIN_SHARES = ['0', '1/4', '1/3', '1/2', '2/3', '3/4', '1'].map((text) => ({
  text,
  value: shareValue(text).toNumber(),
}));
const SNAP = 0.015;
/** A place with nothing special about it. A length that is fixed there is fixed wherever the point is put. */
const ANYWHERE = { share: '0.37', angleDeg: 37 };

export const snappedShare = (share: number): string =>
  PLAIN_SHARES.find(({ value }) => Math.abs(value - share) < SNAP)?.text ?? String(Math.round(share * 100) / 100);

const inDecimals = (point: ModelPoint): ModelPoint => ({ ...point, at: Vector.approximate(placeOf(point)) });

/**
 * Returns the model's figure for each place of a free point. All that stays is drawn once, and what moves is worked out
 * in decimals. The segments that move carry their lengths.
 */
export function figureWhileDragging(
  model: Model,
  marks: readonly Mark[],
  free: PointMark,
): (moved: PointMark) => Figure {
  const ids = withDependents(marks, [free.id]);
  const moves = ({ id }: { id: string }) => ids.includes(id);
  const followers = marks.filter((mark) => moves(mark) && mark.id !== free.id);
  const staying = [...model.points.values()].filter((point) => !moves(point));
  const fixed = modelFigure(model, [], ids);
  const rough = { ...model, joins: [], points: new Map(staying.map((point) => [point.id, inDecimals(point)])) };
  const vertices = verticesOf(model);

  const elsewhere =
    free.kind === 'side' ? { ...free, angleDeg: ANYWHERE.angleDeg } : { ...free, share: ANYWHERE.share };
  const general = withMarks(model, [elsewhere, ...followers]);
  const measured = followers
    .filter(isJoin)
    .filter((join) => join.kind === 'segment' && general.joins?.includes(join) && lengthOf(general, join));

  return (moved) => {
    const now: Model = withMarks(rough, [moved, ...followers]);
    const points = [...now.points.values()]
      .filter(moves)
      .flatMap((point) => (model.points.has(point.id) ? { ...point, name: pointOf(model, point.id).name } : []));
    const labels = measured
      .filter((join) => now.joins?.includes(join))
      .map(({ id, through }) => {
        const [from, to] = through.map((end) => pointOf(now, end).at.toVector3());
        return lengthLabel(id, from, to, math`≈${number(from.distanceTo(to).toFixed(2))}`, 'accent');
      });
    return underlay(fixed, joinParts(ownParts(now, points, now.joins ?? [], vertices), { labels }));
  };
}
