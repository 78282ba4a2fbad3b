import { Vector3 } from 'three';
import { curve } from '../../figure/parts';
import type { TorusSurface } from '../../figure/types';
import type { View } from '../View';
import { sampledSpans, type Hides } from './sampledSpans';
import type { ShadingBuilder } from './ShadingBuilder';
import type { ProjectedBody } from './types';

const OUTLINE_STEPS = 96;
/** The tube is shrunk by this share when it is probed, so that its own outline is not inside it. */
const TUBE_TOLERANCE = 1e-9;
/** The shading is made of this many half circles round the tube, each of this many steps. */
const RIBS = 48;
const RIB_STEPS = 6;
/** The cosine and sine of each corner's place on a rib's half circle. */
const RIB = Array.from({ length: RIB_STEPS + 1 }, (_, i) => [
  Math.cos((i * Math.PI) / RIB_STEPS),
  Math.sin((i * Math.PI) / RIB_STEPS),
]);

/** The torus's quartic is negative inside it, so a line of sight need be tested only at its start and at the quartic's minima. */
function hiddenBy({ ringRadius: R, tubeRadius: r }: TorusSurface, { x: ex, y: ey, z: ez }: Vector3): Hides {
  const tubeSquared = r * r * (1 - TUBE_TOLERANCE);
  const inside = (x: number, y: number, z: number) => {
    const off = Math.sqrt(x * x + y * y) - R;
    return off * off + z * z < tubeSquared;
  };
  return ({ x, y, z }) => {
    if (inside(x, y, z)) return true;
    // Measured by s from the line's nearest point to the centre, the quartic is stationary where s³ + 3ps + 2q = 0.
    const start = x * ex + y * ey + z * ez;
    const p = (x * x + y * y + z * z - start * start - r * r + R * R * (2 * ez * ez - 1)) / 3;
    const q = R * R * (z - start * ez) * ez;
    const insideAt = (s: number) =>
      s > start && inside(x + (s - start) * ex, y + (s - start) * ey, z + (s - start) * ez);
    const discriminant = q * q + p * p * p;
    if (discriminant >= 0) {
      const spread = Math.sqrt(discriminant);
      return insideAt(Math.cbrt(spread - q) - Math.cbrt(spread + q));
    }
    const size = Math.sqrt(-p);
    const angle = Math.acos(Math.max(-1, Math.min(1, q / (p * size)))) / 3;
    return insideAt(2 * size * Math.cos(angle)) || insideAt(2 * size * Math.cos(angle + (2 * Math.PI) / 3));
  };
}

/**
 * A torus is swept by a ball whose centre runs round a circle. On the canvas that circle is an ellipse, and the two
 * outlines lie one tube radius from it along its normal.
 */
export function projectTorus(torus: TorusSurface, view: View, mesh: ShadingBuilder): ProjectedBody {
  const { ringRadius: R, tubeRadius: r, fill } = torus;
  const { towardEye: eye } = view;
  const side = eye.z < 0 ? -1 : 1;
  const facing = Math.atan2(eye.y, eye.x);
  const front = new Vector3(Math.cos(facing), Math.sin(facing), 0);
  const across = new Vector3(-front.y, front.x, 0);
  const down = new Vector3().crossVectors(across, eye).multiplyScalar(side);
  const flatness = (1 - Math.abs(eye.z)) / (1 + Math.abs(eye.z));

  const outward = new Vector3();
  const normal = new Vector3();
  /**
   * Sets `outward`, toward the ball's centre, and `normal`, the ellipse's normal there, for u in 0..1. Stepping by the
   * mean of their angles puts enough points on both the flat and the sharply curved parts of the ellipse.
   */
  function moveTo(u: number): void {
    const mean = 2 * Math.PI * u;
    const lead = Math.asin(flatness * Math.sin(2 * mean)) / 2;
    outward
      .copy(across)
      .multiplyScalar(Math.cos(mean - lead))
      .addScaledVector(front, Math.sin(mean - lead));
    normal
      .copy(across)
      .multiplyScalar(Math.cos(mean + lead))
      .addScaledVector(down, Math.sin(mean + lead));
  }
  const outline = (offset: number) =>
    curve(
      (u) => {
        moveTo(u);
        return outward.clone().multiplyScalar(R).addScaledVector(normal, offset);
      },
      OUTLINE_STEPS,
      'edge',
    );

  // A rib is the half of the tube's circle that faces the eye, from one outline to the other.
  const crest = new Vector3();
  const firstRib = mesh.next;
  const size = r * view.scale;
  for (let i = 0; i < RIBS; i++) {
    moveTo(i / RIBS);
    crest.set(outward.y, -outward.x, 0).cross(normal).multiplyScalar(side);
    const { x, y } = view.project(outward.multiplyScalar(R));
    const normalX = normal.dot(view.right) * size;
    const normalY = normal.dot(view.up) * size;
    const crestX = crest.dot(view.right) * size;
    const crestY = crest.dot(view.up) * size;
    const normalLit = normal.dot(mesh.light);
    const crestLit = crest.dot(mesh.light);
    for (let k = 0; k < RIB.length; k++) {
      const cos = RIB[k][0];
      const sin = RIB[k][1];
      mesh.corner(
        x + cos * normalX + sin * crestX,
        y - cos * normalY - sin * crestY,
        fill,
        cos * normalLit + sin * crestLit,
      );
    }
  }
  // Back to front: from the farthest rib round both sides to the nearest.
  const rib = (i: number) => firstRib + (i % RIBS) * RIB.length;
  const farthest = (3 * RIBS) / 4;
  for (let i = 0; i < RIBS / 2; i++) {
    mesh.band(rib(farthest + i), rib(farthest + i + 1), RIB.length);
    mesh.band(rib(farthest - i), rib(farthest - i - 1), RIB.length);
  }

  return { hiddenSpans: sampledSpans(hiddenBy(torus, eye)), visibleOutlines: [outline(r)], outlines: [outline(-r)] };
}
