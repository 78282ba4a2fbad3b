/** The questions about sections, measures and spheres. */
import type { MeasureKind } from '../../src/geometry/measures/kinds';
import { measure } from '../../src/geometry/measures/measure';
import { choiceOf } from '../../src/geometry/model/marking';
import { sectionThrough } from '../../src/geometry/sections/section';
import { findSphere, type SphereKind } from '../../src/geometry/spheres/findSphere';
import { pointsIn, printed, printedIfAny, solidIn, type SolidQuestion, valueIn } from './format';

type PointsQuestion = SolidQuestion & { points: string[] };

export function sections(question: PointsQuestion) {
  const { model, points } = pointsIn(question, question.points.map(choiceOf));
  const places = points.map(({ at }) => at);
  const { corners, shape, area, perimeter, pieces } = valueIn(sectionThrough(model.body, places));
  return {
    sides: corners?.length,
    shape,
    area: printed(area),
    perimeter: printedIfAny(perimeter),
    smallerVolume: printedIfAny(pieces?.[0]),
    largerVolume: printedIfAny(pieces?.[1]),
  };
}

export function measures(question: PointsQuestion & { kind: MeasureKind }) {
  const { model, ids } = pointsIn(question, question.points.map(choiceOf));
  const { result } = measure(model, question.kind, ids);
  if (!result) return { error: 'tooFewPoints' };
  const { angle, planesAngle, distance, area, volume, relation, position } = valueIn(result);
  return {
    degrees: printedIfAny(angle?.degrees),
    cos: printedIfAny(angle?.cos),
    sin: printedIfAny(angle?.sin),
    tan: printedIfAny(angle?.tan),
    planesDegrees: printedIfAny(planesAngle?.degrees),
    distance: printedIfAny(distance),
    area: printedIfAny(area),
    volume: printedIfAny(volume),
    relation,
    position,
  };
}

export function spheres(question: SolidQuestion) {
  const { body } = solidIn(question);
  const radius = (kind: SphereKind) => printedIfAny(findSphere(body, kind)?.radius ?? null);
  return { circumradius: radius('circumscribed'), inradius: radius('inscribed') };
}
