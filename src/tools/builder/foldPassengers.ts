import type { Vector3 } from 'three';

import { joinParts } from '../../figure/compose';
import { minBy } from '../../figure/minBy';
import { polygonHolds } from '../../figure/polygons';
import type { Figure, FigureAnimation } from '../../figure/types';
import { chartOf } from '../../geometry/model/flat';
import { underlay } from '../../geometry/model/modelFigure';
import type { Model } from '../../geometry/model/types';
import { ON_SURFACE, passengersOf } from '../../geometry/unfolding/passengers';

const piecesOf = ({ surfaces }: Figure) => surfaces.flatMap((each) => (each.kind === 'panel' ? [each.corners] : []));

/** The places in a piece of three corners that are not collinear. */
function spanning(corners: readonly Vector3[]): number[] {
  const arm = (i: number) => corners[i].clone().sub(corners[0]);
  return [0, 1, minBy([...corners.keys()], (i) => -arm(1).cross(arm(i)).length())];
}

/** A fold in which the model's points and segments travel with the leaf that they lie on. */
export function withPassengers(fold: FigureAnimation, model: Model): FigureAnimation {
  const folded = fold.at(1);
  const pieces = piecesOf(folded).map((corners, index) => {
    const span = spanning(corners);
    const { flatten, lift } = chartOf(span.map((i) => corners[i]));
    const isLevel = (at: Vector3) => lift(flatten(at)).distanceTo(at) < ON_SURFACE;
    const holds = (at: Vector3) => isLevel(at) && polygonHolds(corners.map(flatten), flatten(at), ON_SURFACE);
    return { index, span, flatten, isLevel, holds };
  });
  // A leaf is drawn as several pieces, and a segment may run from one into the next.
  const passengers = passengersOf(
    model,
    folded.labels.map(({ at }) => at),
    pieces,
    (piece, at) => piece.isLevel(at) && pieces.some(({ holds }) => holds(at)),
  );
  return {
    ...fold,
    at(t) {
      const figure = fold.at(t);
      const now = piecesOf(figure);
      const carried = passengers(({ index, span, flatten }, at) =>
        chartOf(span.map((i) => now[index][i])).lift(flatten(at)),
      );
      return underlay(figure, joinParts(carried));
    },
  };
}
