import { MathUtils, Vector3 } from 'three';
import { segment } from '../../figure/parts';
import type { Revolved } from '../../figure/types';
import type { ScreenPoint, View } from '../View';
import { sampledSpans, type Hides } from './sampledSpans';
import type { Shader } from './Shader';
import type { SeenBody } from './types';

const STEP = Math.PI / 32;
/** The solid is shrunk by this share, so that its own surface is not inside it. */
const SKIN = 1e-10;

function hiddenBy({ baseRadius, topRadius, height }: Revolved, { x: ex, y: ey, z: ez }: Vector3): Hides {
  const slope = (topRadius - baseRadius) / height;
  const low = SKIN * height;
  const high = height - low;
  const inside = -SKIN * baseRadius * baseRadius;
  const a = ex * ex + ey * ey - slope * slope * ez * ez;
  return ({ x, y, z }) => {
    // The stretch of the line of sight between the planes of the base and the top.
    let near = 0;
    let far = 4 * baseRadius + height + Math.abs(x) + Math.abs(y) + Math.abs(z);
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
export function seeRevolved(solid: Revolved, view: View, shader: Shader): SeenBody {
  const { baseRadius, topRadius, height } = solid;
  const { towardEye: eye } = view;
  const taper = baseRadius - topRadius;
  const facing = Math.atan2(eye.y, eye.x);
  const bound = (-taper * eye.z) / (height * Math.hypot(eye.x, eye.y) || Number.MIN_VALUE);
  const reach = Math.acos(MathUtils.clamp(bound, -1, 1));
  const point = new Vector3();
  const onRim = (angle: number, radius: number, z: number) =>
    point.set(radius * Math.cos(angle), radius * Math.sin(angle), z);

  const steps = Math.ceil((2 * reach) / STEP);
  const slant = Math.hypot(height, taper);
  let previous = 0;
  for (let i = 0; i <= steps && steps > 0; i++) {
    const angle = facing + reach * ((2 * i) / steps - 1);
    const lit = onRim(angle, height, taper).dot(shader.light) / slant;
    const first = shader.next;
    shader.corner(view.x(onRim(angle, baseRadius, 0)), view.y(point), solid.sideFill, lit);
    shader.corner(view.x(onRim(angle, topRadius, height)), view.y(point), solid.sideFill, lit);
    if (i > 0) shader.band(previous, first, 2);
    previous = first;
  }

  const fromAbove = eye.z > 0;
  const lidRadius = fromAbove ? topRadius : baseRadius;
  const lid: ScreenPoint[] = [];
  for (let angle = 0; angle < 2 * Math.PI && lidRadius > 0; angle += STEP) {
    lid.push(view.project(onRim(angle, lidRadius, fromAbove ? height : 0)));
  }
  shader.polygon(lid, solid.baseFill, fromAbove ? shader.light.z : -shader.light.z);

  const turning = Math.abs(bound) < 1 ? [facing - reach, facing + reach] : [];
  return {
    hiddenSpans: sampledSpans(hiddenBy(solid, eye)),
    clearOutlines: turning.map((angle) =>
      segment(onRim(angle, baseRadius, 0).clone(), onRim(angle, topRadius, height).clone(), 'edge'),
    ),
    outlines: [],
  };
}
