import { meanOf } from '../../figure/compose';
import { lengthLabel, rightAngleMark, segment, sides, translucentPolygon } from '../../figure/parts';
import type { Parts } from '../../figure/types';
import { readMath } from '../../notation/math';
import { labelOf, shownPoints } from '../model/modelFigure';
import { letterFor } from '../model/points';
import type { Point, PointId } from '../model/types';
import type { Solid } from './registry';
import type { MarkedLength } from './types';

/** A size or a formula's length in the accent colour, with its letter and the right triangle that gives it. */
export function lengthParts(solid: Solid, { between, triangle }: MarkedLength, letter?: string): Parts {
  const guides = solid.kind.guides?.(solid.sizes, solid) ?? {};
  const taken: string[] = [];
  const pointOf = (id: PointId): Point => {
    const point = solid.points.get(id) ?? { name: letterFor(solid, guides[id], id, taken), at: guides[id] };
    taken.push(point.name);
    return point;
  };
  const place = (id: PointId) => (solid.points.get(id)?.at ?? guides[id]).toVector3();
  const [from, to] = between.map(place);
  const measured = segment(from, to, 'accent');
  const labels = letter ? [lengthLabel('measured', from, to, readMath(letter), 'accent')] : [];
  if (!triangle) {
    const dots = between.filter((id) => id in guides).map((id) => ({ at: place(id), tone: 'accent' as const }));
    return { surfaces: [], lines: [measured], dots, labels };
  }
  const corners = triangle.map(place);
  const shown = shownPoints(solid).map(({ name }) => name);
  const added = triangle
    .map(pointOf)
    .filter(({ name }) => !shown.includes(name))
    .map((point) => labelOf(point, 'helper'));
  return {
    surfaces: [translucentPolygon(corners, 'accentTint')],
    lines: [...sides(corners, 'helper'), rightAngleMark(corners[1], corners[0], corners[2], 'helper'), measured],
    dots: added.map(({ at }) => ({ at, tone: 'helper' })),
    labels: [...added, ...labels.map((label) => ({ ...label, awayFrom: meanOf(corners) }))],
  };
}
