import { Box3, Triangle, Vector3 } from 'three';

export type Mesh = Vector3[][];

export const areaOf = (mesh: Mesh) => mesh.reduce((sum, [a, b, c]) => sum + new Triangle(a, b, c).getArea(), 0);

export const sideLengths = (mesh: Mesh) =>
  mesh.flatMap((face) => face.map((at, i) => at.distanceTo(face[(i + 1) % 3])));

export const sizeOf = (mesh: Mesh) => new Box3().setFromPoints(mesh.flat()).getSize(new Vector3()).length();

/** The volume that a closed mesh holds. It is negative if the mesh is inside out. */
export const volumeOf = (mesh: Mesh) => mesh.reduce((sum, [a, b, c]) => sum + a.dot(b.clone().cross(c)) / 6, 0);

const normalOf = ([a, b, c]: Vector3[]) => Triangle.getNormal(a, b, c, new Vector3());

/** Whether two triangles share inner points, by passing through one another or by overlapping in one plane. */
function clash(first: Vector3[], second: Vector3[], slack: number): boolean {
  const sides = (face: Vector3[]) => face.map((at, i) => face[(i + 1) % 3].clone().sub(at).normalize());
  const normals = [normalOf(first), normalOf(second)];
  const level = second.every((at) => Math.abs(at.clone().sub(first[0]).dot(normals[0])) < slack);
  const axes = level
    ? [...sides(first), ...sides(second)].map((side) => side.cross(normals[0]))
    : [...normals, ...sides(first).flatMap((a) => sides(second).map((b) => a.clone().cross(b)))];
  return !axes.some((axis) => {
    if (axis.length() < 1e-9) return false;
    axis.normalize();
    const [a, b] = [first, second].map((face) => face.map((at) => at.dot(axis)));
    return Math.max(...a) < Math.min(...b) + slack || Math.max(...b) < Math.min(...a) + slack;
  });
}

export function clashes(mesh: Mesh): number {
  const slack = sizeOf(mesh) * 1e-9;
  const boxes = mesh.map((face) => new Box3().setFromPoints(face).expandByScalar(slack));
  let count = 0;
  mesh.forEach((face, i) => {
    for (let j = 0; j < i; j++) if (boxes[i].intersectsBox(boxes[j]) && clash(face, mesh[j], slack)) count++;
  });
  return count;
}

/** How many pieces the mesh is in, when triangles that share this many corners count as joined. */
export function pieces(mesh: Mesh, shared: 1 | 2): number {
  const meets = (a: Vector3[], b: Vector3[]) =>
    a.filter((at) => b.some((other) => at.distanceToSquared(other) < 1e-18)).length >= shared;
  let rest = mesh;
  let count = 0;
  for (; rest.length; count++) {
    const piece = [rest[0]];
    for (const face of piece) {
      rest = rest.filter((other) => !(meets(face, other) && piece.push(other)));
    }
  }
  return count;
}
