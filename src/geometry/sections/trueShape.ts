import { frameAround } from '../../figure/compose';
import { lengthLabel } from '../../figure/parts';
import type { Figure, Label } from '../../figure/types';
import { Real } from '../../exact/Real';
import { briefForm } from '../../notation/quantity';
import { pickedParts } from '../model/modelFigure';
import type { Point } from '../model/types';
import type { Section } from './section';
import { withSection } from './sectionFigure';
import { TOLERANCE } from './types';

/** The frame grows by this factor to hold the lengths. */
const LABEL_ROOM = 1.1;

/** The length of each straight side, which is exact between two of the points. */
function sideLengths({ outline }: Section, points: readonly Point[]): Label[] {
  return outline.flatMap(({ points: ends }, i) => {
    if (ends.length !== 2) return [];
    const decimal = ends[0].distanceTo(ends[1]);
    const [from, to] = ends.map((end) => points.find(({ at }) => at.toVector3().distanceTo(end) < TOLERANCE * decimal));
    const length = from && to ? from.at.distanceTo(to.at) : Real.approximate(decimal);
    return lengthLabel(`side-${i}`, ends[0], ends[1], briefForm(length), 'edge');
  });
}

/** The section alone, with the named points of its plane, to be seen face on. */
export function trueShape(section: Section, points: readonly Point[], withLengths: boolean): Figure {
  const { dots, labels } = pickedParts(points);
  const { center, radius } = frameAround([
    ...section.outline.flatMap((line) => line.points),
    ...dots.map(({ at }) => at),
  ]);
  const lengths = withLengths ? sideLengths(section, points) : [];
  const frame = { center, radius: radius * LABEL_ROOM };
  return withSection({ surfaces: [], lines: [], dots, labels: [...labels, ...lengths], frame }, section);
}
