import { sphereOf } from '../../src/geometry/spheres/sphereOf';
import type { SphereKind } from '../../src/geometry/spheres/types';
import { exactly } from '../../src/notation/quantity';
import { solidIn, valueOf, type SolidQuestion } from './format';

export function spheres(question: SolidQuestion) {
  const solid = solidIn(question);
  const radius = (kind: SphereKind) => {
    const sphere = sphereOf(solid, kind);
    return 'radius' in sphere ? valueOf(exactly(sphere.radius)) : null;
  };
  return { circumradius: radius('circumscribed'), inradius: radius('inscribed') };
}
