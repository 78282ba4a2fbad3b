/** Which tagged part of a figure a finger means. */
import { facetsOf } from '../figure/parts';
import { polygonHolds } from '../figure/polygons';
import type { Figure, Tagged } from '../figure/types';
import { alongSegment, pick, pickSegment } from './picking';
import { Facet } from './surfaces/Facet';
import type { ScreenPoint, View } from './View';

/** On a face, a finger must be this near to a vertex or an edge to mean that, so that small faces can be tapped too. */
const ON_FACE = { vertex: 12, edge: 8 };
/** Beside the figure, a vertex wins over its own edges unless one of them is nearer by this much. */
const VERTEX_LEAD = 8;

export function lineAt({ lines }: Pick<Figure, 'lines'>, finger: ScreenPoint, view: View) {
  const pieces = lines.flatMap(({ points, tags }) =>
    tags ? points.slice(1).map((to, i) => ({ from: points[i], to, tags })) : [],
  );
  return pickSegment(pieces, finger, view);
}

/** The nearest to the eye of the faces under the finger. */
function faceAt({ surfaces }: Figure, finger: ScreenPoint, view: View): Tagged | undefined {
  const under = surfaces.flatMap((surface) =>
    facetsOf(surface).flatMap((corners) => {
      const projected = view.projectAll(corners);
      const facet = new Facet(projected, 0);
      if (!('tags' in surface) || facet.edgeOn || !polygonHolds(projected, finger)) return [];
      return { tags: surface.tags, depth: -facet.heightOf({ ...finger, z: 0 }) / facet.nz };
    }),
  );
  return under.sort((a, b) => b.depth - a.depth)[0];
}

/** The tag of the vertex, edge or face at the finger, if there is one. */
export function tagAt(figure: Figure, finger: ScreenPoint, view: View): string | undefined {
  const tagged = figure.labels.filter(({ tags }) => tags);
  const [vertex, edge, face] = [pick(tagged, finger, view), lineAt(figure, finger, view), faceAt(figure, finger, view)];
  const toVertex = vertex ? Math.hypot(view.x(vertex.at) - finger.x, view.y(vertex.at) - finger.y) : Infinity;
  const toEdge = edge ? alongSegment(edge.from, edge.to, finger, view).gap : Infinity;
  if (toVertex < (face ? ON_FACE.vertex : Math.max(ON_FACE.vertex, toEdge + VERTEX_LEAD))) return vertex?.tags?.[0];
  return (face && toEdge > ON_FACE.edge ? face : edge)?.tags?.[0];
}
