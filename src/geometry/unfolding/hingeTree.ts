import type { Face, Polyhedron } from '../model/Polyhedron';

/** A face of a net, and the index of the earlier one that it hangs from. */
export interface Branch {
  face: Face;
  parent: number | null;
}

/**
 * The textbook's net. With one base, the sides hang from it like petals. With two, the sides make one strip, whose
 * length is the base's perimeter, and both bases hang from the side at the `back`. Neither layout can overlap itself.
 */
export function hingeTree(body: Polyhedron, back: Face): Branch[] {
  const { faces } = body;
  const bases = faces.filter(({ region }) => region !== 'side');
  const tree: Branch[] = [{ face: bases.length === 1 ? bases[0] : back, parent: null }];
  for (let parent = 0; parent < tree.length; parent++) {
    const from = tree[parent].face;
    if (parent > 0 && from.region !== 'side') continue;
    for (const face of faces) {
      if (body.neighboursOf(from).includes(face) && !tree.some((branch) => branch.face === face))
        tree.push({ face, parent });
    }
  }
  return tree;
}

/** The indexes of the moving faces in the order in which they open: lids from the top down, then sides, outermost first. */
export function openingOrder(tree: readonly Branch[]): number[] {
  const moving = tree.map((_, i) => i).slice(1);
  const lids = moving.filter((i) => tree[i].face.region !== 'side').reverse();
  const sidesOn = (parent: number): number[] =>
    moving.filter((i) => tree[i].parent === parent && !lids.includes(i)).flatMap((i) => [...sidesOn(i), i]);
  return [...lids, ...sidesOn(0)];
}
