/** The order in which the faces of a polyhedron open. */
import type { Edge, Face, Polyhedron } from '../model/Polyhedron';
import { around } from '../space/polygon';
import { cutsLeft } from './cuts';

/** A face turns about an edge until it is level with its parent. In a list, it comes after all that hang from it. */
export interface Swing {
  face: Face;
  parent: Face;
  hinge: Edge;
}

const across = ({ faces }: Edge, face: Face): Face => (faces[0] === face ? faces[1] : faces[0]);

/**
 * The textbook's net. With one base, the sides hang from it like petals. With two, the sides make one strip, and both
 * bases hang from the side at the `back`. Lids open first. A body of another build may have faces that this leaves out.
 */
export function textbookSwings(body: Polyhedron, back: Face): Swing[] {
  const bases = body.faces.filter(({ region }) => region !== 'side');
  const root = bases.length === 1 ? bases[0] : back;
  const reached = [root];
  const swings: Swing[] = [];
  for (let i = 0; i < reached.length; i++) {
    const parent = reached[i];
    if (parent !== root && parent.region !== 'side') continue;
    const hinges = around(parent.corners).map(([from, to]) => body.edgeBetween(from, to)!);
    for (const face of body.faces) {
      const hinge = hinges.find((edge) => across(edge, parent) === face);
      if (!hinge || reached.includes(face)) continue;
      reached.push(face);
      swings.push({ face, parent, hinge });
    }
  }
  const lids = swings.filter(({ face }) => face.region !== 'side').reverse();
  const sidesOn = (parent: Face): Swing[] =>
    swings
      .filter((swing) => swing.parent === parent && !lids.includes(swing))
      .flatMap((swing) => [...sidesOn(swing.face), swing]);
  return [...lids, ...sidesOn(root)];
}

/**
 * The faces that cuts set free, in the order in which they come free: a face is free once only one edge holds it to
 * those that are not. The last cut frees all, and `chooseRoot` says which of those left stays still.
 */
export function freedSwings(body: Polyhedron, cuts: readonly Edge[], chooseRoot: (faces: Face[]) => Face): Swing[] {
  const swings: Swing[] = [];
  const holds = new Map(body.faces.map((face) => [face, new Set<Edge>()]));
  for (const edge of body.edges) edge.faces.forEach((face) => holds.get(face)!.add(edge));
  const last = cutsLeft(body, cuts) === 0 ? cuts[cuts.length - 1] : null;
  let root: Face | null = null;

  function release(edge: Edge): void {
    for (const face of edge.faces) holds.get(face)?.delete(edge);
    for (const face of edge.faces) {
      if (face === root || holds.get(face)?.size !== 1) continue;
      const [hinge] = holds.get(face)!;
      holds.delete(face);
      swings.push({ face, parent: across(hinge, face), hinge });
      release(hinge);
    }
  }

  for (const cut of cuts) {
    if (cut === last) root = chooseRoot([...holds.keys()]);
    release(cut);
  }
  return swings;
}

/** How many faces these cuts set free. */
export const freedCount = (body: Polyhedron, cuts: readonly Edge[]): number =>
  freedSwings(body, cuts, ([any]) => any).length;
