import type { Line, Sheet } from '../../figure/types';
import { indexesByValue } from '../indexesByValue';
import type { Projected, View } from '../View';
import { Facet } from './Facet';
import type { Piece } from './paintOrder';
import type { Shader } from './Shader';

/** For each edge that two facets share: its two points, then its two facets. */
const jointsByFacets = new WeakMap<Sheet['facets'], number[]>();

function jointsOf(facets: Sheet['facets']): number[] {
  const known = jointsByFacets.get(facets);
  if (known) return known;
  const joints: number[] = [];
  const owners = new Map<string, number>();
  facets.forEach((corners, facet) =>
    corners.forEach((from, i) => {
      const to = corners[(i + 1) % corners.length];
      const other = owners.get(`${to} ${from}`);
      if (other === undefined) owners.set(`${from} ${to}`, facet);
      else joints.push(from, to, facet, other);
    }),
  );
  jointsByFacets.set(facets, joints);
  return joints;
}

/** How far the true surface stands off a typical facet, with room to spare. A line drawn on it is not behind the facets. */
function sagOf({ points, normals, facets }: Sheet): number {
  const corners = facets[facets.length >> 1];
  const sags = corners.map((from, i) => {
    const to = corners[(i + 1) % corners.length];
    return Math.abs(normals[to].clone().sub(normals[from]).dot(points[to].clone().sub(points[from]))) / 8;
  });
  return 1.5 * Math.max(...sags);
}

/** A bent sheet's facets, its outline where it turns from the eye, and how to paint it. */
export function seeSheet(
  sheet: Sheet,
  view: View,
  shader: Shader,
): { facets: Facet[]; outlines: Line[]; piece: Piece } {
  const { points, normals } = sheet;
  const projected = view.projectAll(points);
  const sag = sagOf(sheet) * view.scale;
  const facets: Facet[] = [];
  for (let i = 0; i < sheet.facets.length; i++) {
    const indices = sheet.facets[i];
    const corners: Projected[] = [];
    for (let k = 0; k < indices.length; k++) corners[k] = projected[indices[k]];
    facets.push(new Facet(corners, sag));
  }

  const outlines: Line[] = [];
  const joints = jointsOf(sheet.facets);
  for (let i = 0; i < joints.length; i += 4) {
    const first = facets[joints[i + 2]];
    const second = facets[joints[i + 3]];
    if (first.outward === second.outward || (first.edgeOn && second.edgeOn)) continue;
    outlines.push({ points: [points[joints[i]], points[joints[i + 1]]], tone: 'edge' });
  }

  function paint(): void {
    const order = indexesByValue(facets.map(({ meanDepth }) => meanDepth));
    // A point gets one corner for each side of the sheet that shows at it.
    const made = new Int32Array(2 * points.length).fill(-1);
    const triangles = shader.shading.indices;
    for (let i = 0; i < order.length; i++) {
      const indices = sheet.facets[order[i]];
      const { outward } = facets[order[i]];
      let first = 0;
      let previous = 0;
      for (let k = 0; k < indices.length; k++) {
        const point = indices[k];
        const slot = 2 * point + (outward ? 0 : 1);
        if (made[slot] < 0) {
          const { x, y } = projected[point];
          const lit = normals[point].dot(shader.light);
          made[slot] = outward ? shader.corner(x, y, sheet.fill, lit) : shader.corner(x, y, sheet.insideFill, -lit);
        }
        const corner = made[slot];
        if (k === 0) first = corner;
        if (k > 1) triangles.push(first, previous, corner);
        previous = corner;
      }
    }
  }

  const center = { x: 0, y: 0, z: 0 };
  for (let i = 0; i < projected.length; i++) {
    center.x += projected[i].x / projected.length;
    center.y += projected[i].y / projected.length;
    center.z += projected[i].z / projected.length;
  }
  return { facets, outlines, piece: { plane: null, corners: [center], paint } };
}
