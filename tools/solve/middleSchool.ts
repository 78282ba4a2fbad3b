/** The questions about paths and cube nets. */
import { choiceOf, type PointChoice } from '../../src/geometry/model/marking';
import type { Cells } from '../../src/geometry/nets/cells';
import { foldsToCube, oppositePairs } from '../../src/geometry/nets/folding';
import type { Ends } from '../../src/geometry/paths/ends';
import { shortestPath } from '../../src/geometry/paths/shortestPath';
import type { Way } from '../../src/geometry/paths/sidePath';
import { pointsIn, printed, type SolidQuestion, valueIn } from './format';

type End = string | { angleDeg: number; t: string | number };

export const choiceFor = (end: End): PointChoice =>
  typeof end === 'string' ? choiceOf(end) : { kind: 'side', angleDeg: end.angleDeg, share: String(end.t) };

export function paths(question: SolidQuestion & Ends<End> & Way) {
  const { model, points } = pointsIn(question, [question.from, question.to].map(choiceFor));
  return { length: printed(valueIn(shortestPath(model, { from: points[0], to: points[1] }, question)).length) };
}

export const nets = ({ cells }: { cells: Cells }) =>
  foldsToCube(cells) ? { foldsToCube: true, oppositePairs: oppositePairs(cells) } : { foldsToCube: false };
