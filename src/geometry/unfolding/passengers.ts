/** The scene's own points and segments, which travel with the part of the surface that they lie on. */
import type { Vector3 } from 'three';

import { meanOf } from '../../figure/compose';
import type { Label, Line, Parts } from '../../figure/types';
import { labelOf, modelFigure, shownPoints } from '../model/modelFigure';
import type { Model } from '../model/types';
import { vertexTag } from './following';
import { together } from './hinges';

/** A point this near to a surface lies on it. The solver's error in a figure from conditions is far smaller. */
export const ON_SURFACE = 1e-7;

/** Where a place of the closed solid is now, as part of a patch. */
type Carry<Patch> = (patch: Patch, at: Vector3) => Vector3;

/** One label for each place that a point has been taken to. Its first keeps the id that it has on the closed solid. */
export const copiesOf = (label: Label, places: readonly Vector3[]): Label[] =>
  places.flatMap((at, i) =>
    places.findIndex((other) => together(other, at)) < i ? [] : { ...label, id: i ? `${label.id}#${i}` : label.id, at },
  );

/**
 * Finds what lies on each patch of a surface. What lies on a cut goes with both sides, and what lies inside the solid
 * stays behind. The net itself letters the places in `lettered`.
 */
export function passengersOf<Patch>(
  model: Model,
  lettered: readonly Vector3[],
  patches: readonly Patch[],
  holds: (patch: Patch, at: Vector3) => boolean,
): (carry: Carry<Patch>) => Partial<Parts> {
  const under = (places: readonly Vector3[]) => patches.filter((patch) => places.every((at) => holds(patch, at)));
  const points = shownPoints(model)
    .map((point) => ({ ...labelOf(point), tags: [vertexTag(point.id)] }))
    .filter(({ at }) => !lettered.some((other) => together(other, at)))
    .map((label) => ({ label, on: under([label.at]) }));
  const segments = modelFigure(model)
    .lines.filter(({ tone }) => tone !== 'edge')
    .map((line) => ({ line, on: under([...line.points, meanOf(line.points)]) }));

  return (carry) => {
    const labels = points.flatMap(({ label, on }) =>
      copiesOf(
        label,
        on.map((patch) => carry(patch, label.at)),
      ),
    );
    const lines = segments.flatMap(({ line, on }) => {
      const copies = on.map((patch): Line => ({ ...line, points: line.points.map((at) => carry(patch, at)) }));
      return copies.filter((copy, i) => i === 0 || !together(meanOf(copy.points), meanOf(copies[0].points)));
    });
    return { lines, labels, dots: labels.map(({ at, tone }) => ({ at, tone })) };
  };
}
