import type { PointRef } from '../../src/geometry/points';
import { sectionThrough } from '../../src/geometry/sections/section';
import { solidIn, valueOf, type SolidQuestion } from './format';

export function sections(question: SolidQuestion & { points: PointRef[] }) {
  const section = sectionThrough(solidIn(question), question.points);
  if (typeof section === 'string') return { error: section };
  const { corners, shape, area, perimeter } = section;
  return { sides: corners?.length, shape, area: valueOf(area), perimeter: perimeter && valueOf(perimeter) };
}
