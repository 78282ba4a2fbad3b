import type { Exact } from '../../exact/Exact';
import { points } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase, type Report } from '../../notation/phrase';
import { exactly } from '../../notation/quantity';
import type { Solid } from '../solids/registry';
import { sphereArea, sphereVolume } from '../solids/sphere';
import { axialOf } from './axial';
import { circumscribed } from './circumscribed';
import { inscribed } from './inscribed';
import type { NoSphere, Sphere, SphereKind } from './types';

const itself = ({ points: { O, B } }: Solid, radius: Exact): Sphere => ({
  radius,
  steps: [phrase('spheres.itself', { center: points('O'), equation: math`R = OB = ${radius}` })],
  points: { O, B },
  polygon: [],
  rightAngles: [],
  segments: [],
  radiusTo: 'B',
});

export function sphereOf(solid: Solid, kind: SphereKind): Sphere | NoSphere {
  if (solid.shape.kind === 'sphere') return itself(solid, solid.shape.r);
  const axial = axialOf(solid);
  if (!axial) return { reason: phrase('spheres.torusHasNone') };
  return kind === 'circumscribed' ? circumscribed(solid, axial) : inscribed(solid, axial);
}

export function sphereReport({ radius, steps }: Sphere, kind: SphereKind): Report {
  const area = sphereArea(radius);
  const volume = sphereVolume(radius);
  return {
    headline: phrase(`spheres.${kind}`),
    findings: [
      { id: 'radius', name: phrase('spheres.radius', { symbol: math`R` }), quantity: exactly(radius) },
      { id: 'area', name: phrase('spheres.area', { symbol: math`S` }), quantity: exactly(area) },
      { id: 'volume', name: phrase('spheres.volume', { symbol: math`V` }), quantity: exactly(volume) },
    ],
    steps: [
      ...steps,
      phrase('spheres.areaAndVolume', {
        area: math`S = 4πR^2 = ${area}`,
        volume: math`V = \frac{4}{3}πR^3 = ${volume}`,
      }),
    ],
  };
}
