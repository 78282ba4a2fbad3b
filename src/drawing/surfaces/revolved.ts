import { MathUtils, Vector3 } from 'three';

import { segment } from '../../figure/parts';
import type { RevolvedSurface } from '../../figure/types';
import type { ScreenPoint, View } from '../View';
import { type Hides, sampledSpans, SURFACE_TOLERANCE } from './sampledSpans';
import type { ShadingBuilder } from './ShadingBuilder';
import type { ProjectedBody } from './types';

/** The angle of one strip of the shading. */
const STEP = Math.PI / 32;

function hiddenBy({ baseRadius, topRadius, height }: RevolvedSurface, { x: ex, y: ey, z: ez }: Vector3): Hides {
  const slope = (topRadius - baseRadius) / height;
  const low = SURFACE_TOLERANCE * height;
  const high = height - low;
  const inside = -SURFACE_TOLERANCE * baseRadius * baseRadius;
  const size = Math.max(baseRadius, topRadius) + height;
  const a = ex * ex + ey * ey - slope * slope * ez * ez;
  return ({ x, y, z }) => {
    // The stretch of the line of sight between the planes of the base and the top.
    let near = 0;
    // Any distance that is surely past the solid.
    let far = size + Math.abs(x) + Math.abs(y) + Math.abs(z);
    if (ez !== 0) {
      near = Math.max(near, ((ez > 0 ? low : high) - z) / ez);
      far = Math.min(far, ((ez > 0 ? high : low) - z) / ez);
    } else if (z < low || z > high) return false;
    if (near >= far) return false;
    // Along it, (distance from the axis)² − radius² is at² + 2bt + c.
    const radius = baseRadius + slope * z;
    const b = x * ex + y * ey - radius * slope * ez;
    const c = x * x + y * y - radius * radius;
    const least = a > 0 ? MathUtils.clamp(-b / a, near, far) : a * (near + far) + 2 * b > 0 ? near : far;
    return (a * least + 2 * b) * least + c < inside;
  };
}

/** A cylinder or cone, whose outlines are the generatrices at which its side turns from the eye. */
export function projectRevolved(solid: RevolvedSurface, view: View, mesh: ShadingBuilder): ProjectedBody {
  const { baseRadius, topRadius, height } = solid;
  const { towardEye: eye } = view;
  const taper = baseRadius - topRadius;
  const facing = Math.atan2(eye.y, eye.x);
  // The side faces the eye within the angle `halfSpan` of the azimuth `facing`, and `bound` is that angle's cosine.
  const bound = (-taper * eye.z) / (height * Math.hypot(eye.x, eye.y) || Number.MIN_VALUE);
  const halfSpan = Math.acos(MathUtils.clamp(bound, -1, 1));
  const point = new Vector3();
  const onRim = (angle: number, radius: number, z: number) =>
    point.set(radius * Math.cos(angle), radius * Math.sin(angle), z);

  const steps = Math.ceil((2 * halfSpan) / STEP);
  const slant = Math.hypot(height, taper);
  let previous = 0;
  for (let i = 0; i <= steps && steps > 0; i++) {
    const angle = facing + halfSpan * ((2 * i) / steps - 1);
    const lit = onRim(angle, height, taper).dot(mesh.light) / slant;
    const first = mesh.next;
    mesh.corner(view.x(onRim(angle, baseRadius, 0)), view.y(point), solid.sideFill, lit);
    mesh.corner(view.x(onRim(angle, topRadius, height)), view.y(point), solid.sideFill, lit);
    if (i > 0) mesh.band(previous, first, 2);
    previous = first;
  }

  const fromAbove = eye.z > 0;
  const lidRadius = fromAbove ? topRadius : baseRadius;
  const lid: ScreenPoint[] = [];
  for (let angle = 0; angle < 2 * Math.PI && lidRadius > 0; angle += STEP) {
    lid.push(view.project(onRim(angle, lidRadius, fromAbove ? height : 0)));
  }
  mesh.polygon(lid, fromAbove ? solid.topFill : solid.baseFill, fromAbove ? mesh.light.z : -mesh.light.z);

  const outlineAzimuths = Math.abs(bound) < 1 ? [facing - halfSpan, facing + halfSpan] : [];
  return {
    hiddenSpans: sampledSpans(hiddenBy(solid, eye)),
    visibleOutlines: outlineAzimuths.map((angle) =>
      segment(onRim(angle, baseRadius, 0).clone(), onRim(angle, topRadius, height).clone(), 'edge'),
    ),
    outlines: [],
  };
}
