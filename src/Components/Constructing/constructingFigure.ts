import { joinParts, overlay } from '../../figure/compose';
import { lengthLabel } from '../../figure/parts';
import type { Figure, Parts } from '../../figure/types';
import { labelOf, pickedParts, shownPoints, verticesOf } from '../../geometry/model/modelFigure';
import { joinedParts } from '../../geometry/model/ownParts';
import { isJoin, pointOf } from '../../geometry/model/points';
import type { Mark, Model, PointId } from '../../geometry/model/types';
import type { Finding } from '../../notation/phrase';
import { briefForm } from '../../notation/quantity';
import { offeredPoints } from './targets';

/** A mark that the figure holds. */
export interface Entry {
  mark: Mark;
  /** Of a segment, unless it is withheld. Null where it is not fixed. */
  length?: Finding | null;
}

function litParts(model: Model, { mark, length }: Entry): Partial<Parts> {
  if (!isJoin(mark)) return pickedParts([pointOf(model, mark.id)]);
  const placeOf = (id: PointId) => pointOf(model, id).at.toVector3();
  const [from, to] = mark.through.map(placeOf);
  return {
    ...joinedParts(mark, placeOf, verticesOf(model), 'accent', 'accentTint'),
    labels: length ? [lengthLabel(mark.id, from, to, briefForm(length.quantity), 'accent')] : [],
  };
}

/** Shows the points that the plain figure leaves out, such as the quarters of a rim, and marks the picks. */
export function withOffers(figure: Figure, model: Model, picks: readonly PointId[]): Figure {
  const shown = shownPoints(model);
  const labels = offeredPoints(model)
    .filter((point) => !shown.includes(point) && !picks.includes(point.id))
    .map((point) => labelOf(point, 'helper'));
  const dots = labels.map(({ at, tone }) => ({ at, tone }));
  return overlay(figure, joinParts({ labels, dots }, pickedParts(picks.map((id) => pointOf(model, id)))));
}

export const withLitEntry = (figure: Figure, model: Model, entry?: Entry): Figure =>
  entry ? overlay(figure, litParts(model, entry)) : figure;
