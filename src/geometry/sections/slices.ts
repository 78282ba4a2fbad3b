/** The volume of a round body below a plane, summed over level slices in doubles. */
import { MathUtils } from 'three';

import { profileOf } from '../model/revolved';
import type { CuttingPlane } from './CuttingPlane';
import type { RoundBody } from './exactRound';
import { integrate } from './integrate';

/** A body as level rings. `breaks` are the heights at which the plane meets its outline. */
interface Rings {
  low: number;
  high: number;
  radiiAt(z: number): [inner: number, outer: number];
  breaks: number[];
}

/** The area of a disc on the near side of a line at a signed distance from its centre. */
function segmentArea(radius: number, distance: number): number {
  if (radius <= 0) return 0;
  const share = MathUtils.clamp(distance / radius, -1, 1);
  return radius ** 2 * (Math.acos(-share) + share * Math.sqrt(1 - share ** 2));
}

function ringsOf(body: RoundBody, { sin, cos, offset }: CuttingPlane): Rings {
  if (body.kind === 'revolved') {
    const { baseRadius: r, topRadius: top, height: h } = profileOf(body);
    const taper = (r - top) / h;
    const breaks = [sin, -sin].map((lean) => (offset - r * lean) / (cos - taper * lean));
    return { low: 0, high: h, radiiAt: (z) => [0, r - taper * z], breaks };
  }
  // A sphere is the torus whose ring has no radius.
  const [R, r] =
    body.kind === 'torus' ? [body.ringRadius.toNumber(), body.tubeRadius.toNumber()] : [0, body.radius.toNumber()];
  const halfChord = (distance: number) => Math.sqrt(Math.max(0, r ** 2 - distance ** 2));
  const breaks = [offset - R * sin, offset + R * sin].flatMap((gap) =>
    [sin, -sin].map((lean) => gap * cos + lean * halfChord(gap)),
  );
  return { low: -r, high: r, radiiAt: (z) => [R - halfChord(z), R + halfChord(z)], breaks };
}

export function slicedVolume(body: RoundBody, plane: CuttingPlane): number {
  const { low, high, radiiAt, breaks } = ringsOf(body, plane);
  const areaAt = (z: number) => {
    const distance = (plane.offset - z * plane.cos) / plane.sin || 0;
    const [inner, outer] = radiiAt(z);
    return segmentArea(outer, distance) - segmentArea(inner, distance);
  };
  const ends = [low, ...breaks.filter((z) => z > low && z < high), high].sort((a, b) => a - b);
  return ends.slice(1).reduce((sum, to, i) => sum + integrate(areaAt, ends[i], to), 0);
}
