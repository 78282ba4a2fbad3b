/** Which edges of a polyhedron can be cut, so that its surface stays in one piece. */
import type { Edge, Polyhedron } from '../model/Polyhedron';

/** An edge as it is stored, such as `A-A1`. */
export const keyOf = ({ ends }: Edge): string => ends.join('-');

export const edgeOf = ({ edges }: Polyhedron, key: string): Edge | undefined =>
  edges.find(({ ends: [from, to] }) => key === `${from}-${to}` || key === `${to}-${from}`);

/** Whether every face can still be reached from every other without crossing a cut. */
export function staysWhole({ faces, edges }: Polyhedron, cuts: readonly Edge[]): boolean {
  const uncut = edges.filter((edge) => !cuts.includes(edge));
  const reached = new Set(faces.slice(0, 1));
  for (let before = 0; before < reached.size;) {
    before = reached.size;
    for (const { faces: pair } of uncut) {
      if (reached.has(pair[0]) !== reached.has(pair[1])) reached.add(pair[0]).add(pair[1]);
    }
  }
  return reached.size === faces.length;
}

/** A net needs one closed surface: two faces at each edge. */
export const hasNet = (body: Polyhedron): boolean =>
  body.faces.length > 0 && body.edges.every(({ faces }) => faces.length === 2) && staysWhole(body, []);

/** A net has one fold fewer than it has faces, and every other edge is cut. */
export const cutsLeft = ({ edges, faces }: Polyhedron, cuts: readonly Edge[]): number =>
  edges.length - (faces.length - 1) - cuts.length;

/** The edges with these keys, or null if one is no edge of this body or together they part its surface. */
export function readCuts(body: Polyhedron, keys: readonly string[]): Edge[] | null {
  const found = keys.flatMap((key) => edgeOf(body, key) ?? []);
  return found.length === keys.length && staysWhole(body, found) ? [...new Set(found)] : null;
}

/** Cuts the edges in the order given, and passes over each that would part the surface. */
export function cutInOrder(body: Polyhedron, wanted: readonly Edge[]): Edge[] {
  const cuts: Edge[] = [];
  for (const edge of new Set(wanted)) {
    if (cutsLeft(body, cuts) > 0 && staysWhole(body, [...cuts, edge])) cuts.push(edge);
  }
  return cuts;
}

export const shuffledEdges = ({ edges }: Polyhedron, random: () => number): Edge[] =>
  edges
    .map((edge) => ({ edge, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ edge }) => edge);

/** A whole way of cutting, at random. It starts with an edge that `present` leaves alone, so it is never the same way. */
export function otherCuts(body: Polyhedron, present: readonly Edge[], random: () => number): Edge[] {
  const edges = shuffledEdges(body, random);
  return cutInOrder(body, [edges.find((edge) => !present.includes(edge))!, ...edges]);
}
