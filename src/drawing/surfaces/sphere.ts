import { Vector3 } from 'three';
import { arc } from '../../figure/parts';
import type { SphereSurface, TranslucentSphere, Line } from '../../figure/types';
import type { Tone } from '../../theme/theme';
import type { View } from '../View';
import { sampledSpans, SURFACE_TOLERANCE } from './sampledSpans';
import type { ShadingBuilder } from './ShadingBuilder';
import type { ProjectedBody } from './types';

/** How far out the rings of the shading lie, as shares of the radius. They crowd where the surface turns fastest. */
const RINGS = [0, 0.4, 0.7, 0.9, 1];
/** Every so many points of the outline make a spoke of the shading. */
const SPOKE_STEP = 2;

/** The great circle that faces the eye. */
export function sphereOutline({ center, radius }: SphereSurface | TranslucentSphere, view: View, tone: Tone): Line {
  const first = view.right.clone().setLength(radius);
  return arc(center, first, new Vector3().crossVectors(view.towardEye, first), 2 * Math.PI, tone);
}

export function projectSphere(sphere: SphereSurface, view: View, mesh: ShadingBuilder): ProjectedBody {
  const { center, radius, fill } = sphere;
  const { towardEye: eye } = view;
  const outline = sphereOutline(sphere, view, 'edge');
  const middle = view.project(center);
  const litMiddle = eye.dot(mesh.light);
  const litCenter = center.dot(mesh.light);
  for (let i = 0; i < outline.points.length; i += SPOKE_STEP) {
    const point = outline.points[i];
    const dx = view.x(point) - middle.x;
    const dy = view.y(point) - middle.y;
    const litRim = (point.dot(mesh.light) - litCenter) / radius;
    const first = mesh.next;
    for (const out of RINGS) {
      mesh.corner(middle.x + dx * out, middle.y + dy * out, fill, litRim * out + litMiddle * Math.sqrt(1 - out * out));
    }
    if (i > 0) mesh.band(first - RINGS.length, first, RINGS.length);
  }

  const inside = radius * radius * (1 - SURFACE_TOLERANCE);
  const offset = new Vector3();
  const hides = (point: Vector3) => {
    const behind = Math.min(0, offset.subVectors(point, center).dot(eye));
    return offset.lengthSq() - behind * behind < inside;
  };
  return { hiddenSpans: sampledSpans(hides), visibleOutlines: [outline], outlines: [] };
}
