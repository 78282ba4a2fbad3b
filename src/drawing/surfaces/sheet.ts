import type { Line, Sheet } from '../../figure/types';
import { indexesByValue } from '../indexesByValue';
import type { Projected, View } from '../View';
import { Facet } from './Facet';
import type { Piece } from './paintOrder';
import type { ShadingBuilder } from './ShadingBuilder';

/** For each edge that two facets share: its two points, then its two facets. */
const sharedEdgesByFacets = new WeakMap<Sheet['facets'], number[]>();

function sharedEdgesOf(facets: Sheet['facets']): number[] {
  const known = sharedEdgesByFacets.get(facets);
  if (known) return known;
  const sharedEdges: number[] = [];
  const owners = new Map<string, number>();
  facets.forEach((corners, facet) =>
    corners.forEach((from, i) => {
      const to = corners[(i + 1) % corners.length];
      const other = owners.get(`${to} ${from}`);
      if (other === undefined) owners.set(`${from} ${to}`, facet);
      else sharedEdges.push(from, to, facet, other);
    }),
  );
  sharedEdgesByFacets.set(facets, sharedEdges);
  return sharedEdges;
}

/** Allows for facets that are more curved than the one that is measured. */
const SAG_MARGIN = 1.5;

/** How far the curved surface stands off a typical facet. A line on the surface must not count as hidden by that much. */
function sagOf({ points, normals, facets }: Sheet): number {
  const corners = facets[facets.length >> 1];
  const sags = corners.map((from, i) => {
    const to = corners[(i + 1) % corners.length];
    // An arc stands off its chord by an eighth of the chord times the angle through which it turns.
    return Math.abs(normals[to].clone().sub(normals[from]).dot(points[to].clone().sub(points[from]))) / 8;
  });
  return SAG_MARGIN * Math.max(...sags);
}

/** A bent sheet's facets, its outline where it turns from the eye, and how to paint it. */
export function projectSheet(
  sheet: Sheet,
  view: View,
  mesh: ShadingBuilder,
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
  const sharedEdges = sharedEdgesOf(sheet.facets);
  for (let i = 0; i < sharedEdges.length; i += 4) {
    const first = facets[sharedEdges[i + 2]];
    const second = facets[sharedEdges[i + 3]];
    if (first.outward === second.outward || (first.edgeOn && second.edgeOn)) continue;
    outlines.push({ points: [points[sharedEdges[i]], points[sharedEdges[i + 1]]], tone: 'edge' });
  }

  function paint(): void {
    const order = indexesByValue(facets.map(({ meanDepth }) => meanDepth));
    // A point gets one corner for each side of the sheet that shows at it.
    const made = new Int32Array(2 * points.length).fill(-1);
    const triangles = mesh.shading.indices;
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
          const lit = normals[point].dot(mesh.light);
          made[slot] = outward ? mesh.corner(x, y, sheet.fill, lit) : mesh.corner(x, y, sheet.insideFill, -lit);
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
