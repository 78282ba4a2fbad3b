import { Real } from '../../exact/Real';
import { isConvex } from '../model/convex';
import type { Polyhedron } from '../model/Polyhedron';
import type { Body, PointId, Revolved } from '../model/types';
import { solveLinear } from '../space/linear';
import { Plane } from '../space/Plane';
import { Vector } from '../space/Vector';

export const SPHERE_KINDS = ['circumscribed', 'inscribed'] as const;
export type SphereKind = (typeof SPHERE_KINDS)[number];

export interface Sphere {
  centre: Vector;
  radius: Real;
}

/** The sphere through all these points, found by equal distances. Null if there is none, or more than one. */
export function sphereThrough([first, ...others]: readonly Vector[]): Sphere | null {
  const rows = others.map((point) => [
    ...point.sub(first).scale(2).coordinates,
    point.lengthSquared().sub(first.lengthSquared()),
  ]);
  const solution = solveLinear(rows);
  if (!solution) return null;
  const centre = new Vector(solution[0], solution[1], solution[2]);
  return { centre, radius: centre.distanceTo(first) };
}

/** The sphere that touches all these planes from behind their normals. */
export function sphereWithin(planes: readonly Plane[]): Sphere | null {
  const solution = solveLinear(planes.map(({ normal, offset }) => [...normal.coordinates, normal.length(), offset]));
  if (!solution || solution[3].sign() <= 0) return null;
  return { centre: new Vector(solution[0], solution[1], solution[2]), radius: solution[3] };
}

/** Four vertices that are not coplanar, if the base has a circle round it. */
export function fourVertices(body: Polyhedron): PointId[] {
  const [base] = body.faces;
  const raised = Object.keys(body.vertices).find((id) => !body.planeOf(base).contains(body.vertices[id]))!;
  return [...base.corners.slice(-3).reverse(), raised];
}

/** In a body with a dent, a sphere can touch the plane of each face and yet miss a face. */
function sphereInside(body: Polyhedron): Sphere | null {
  const sphere = sphereWithin(body.faces.map((face) => body.planeOf(face)));
  return sphere && isConvex(body) ? sphere : null;
}

/** Points of both rims that fix a sphere through them. */
const rimPoints = ({ baseRadius, topRadius, height }: Revolved): Vector[] => [
  new Vector(baseRadius, 0, 0),
  new Vector(baseRadius.neg(), 0, 0),
  new Vector(0, baseRadius, 0),
  new Vector(topRadius, 0, height),
];

/** The planes of the bases, and three that touch the side. */
function boundingPlanes({ baseRadius, topRadius, height }: Revolved): Plane[] {
  const taper = baseRadius.sub(topRadius);
  const sides = [new Vector(height, 0, taper), new Vector(height.neg(), 0, taper), new Vector(0, height, taper)];
  return [
    new Plane(new Vector(0, 0, -1), Real.ZERO),
    ...(topRadius.isZero() ? [] : [new Plane(new Vector(0, 0, 1), height)]),
    ...sides.map((normal) => new Plane(normal, baseRadius.mul(height))),
  ];
}

/** A body's sphere, or null where it has none. That is decided exactly wherever the body is exact. */
export function findSphere(body: Body, kind: SphereKind): Sphere | null {
  switch (body.kind) {
    case 'polyhedron':
      return kind === 'circumscribed' ? sphereThrough(Object.values(body.vertices)) : sphereInside(body);
    case 'revolved':
      return kind === 'circumscribed' ? sphereThrough(rimPoints(body)) : sphereWithin(boundingPlanes(body));
    case 'sphere':
      return { centre: Vector.ZERO, radius: body.radius };
    case 'torus':
      return null;
  }
}
