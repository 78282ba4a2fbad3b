import { Real } from '../../exact/Real';
import { Plane } from '../space/Plane';
import { around, doubledArea, polygonArea } from '../space/polygon';
import type { Vector } from '../space/Vector';
import type { PointId, Segment } from './types';

/** The part of a surface that an area formula counts. The top of a prism, frustum or cylinder is its second base. */
export type Region = 'base' | 'top' | 'side';

export interface Face {
  /** Anticlockwise as seen from outside. */
  corners: PointId[];
  region: Region;
}

export interface Edge {
  /** In the order in which the textbook reads them: AB, AA₁, PA. */
  ends: Segment;
  /** The two faces that meet there. */
  faces: Face[];
}

/** A closed polyhedron. The face that it stands on comes first. */
export class Polyhedron {
  readonly kind = 'polyhedron';
  readonly edges: Edge[] = [];
  private readonly planes = new Map<Face, Plane>();

  /** The order of `vertices` is the order in which their letters are read. */
  constructor(
    readonly vertices: Readonly<Record<PointId, Vector>>,
    readonly faces: readonly Face[],
  ) {
    const order = Object.keys(vertices);
    for (const face of faces) {
      for (const [from, to] of around(face.corners)) {
        const known = this.edgeBetween(from, to);
        if (known) known.faces.push(face);
        else
          this.edges.push({ ends: order.indexOf(from) < order.indexOf(to) ? [from, to] : [to, from], faces: [face] });
      }
    }
    const rank = ({ ends }: Edge) => order.indexOf(ends[0]) * order.length + order.indexOf(ends[1]);
    this.edges.sort((a, b) => rank(a) - rank(b));
  }

  /** The right or oblique prism, or the frustum, between two bases that both run anticlockwise as seen from above. */
  static between(base: Readonly<Record<PointId, Vector>>, top: Readonly<Record<PointId, Vector>>): Polyhedron {
    const [lower, upper] = [Object.keys(base), Object.keys(top)];
    const above = (id: PointId) => upper[lower.indexOf(id)];
    return new Polyhedron({ ...base, ...top }, [
      { corners: [...lower].reverse(), region: 'base' },
      ...around(lower).map(([from, to]): Face => ({ corners: [from, to, above(to), above(from)], region: 'side' })),
      { corners: upper, region: 'top' },
    ]);
  }

  /** The pyramid on a base that runs anticlockwise as seen from its apex. `vertices` holds both. */
  static pyramid(vertices: Readonly<Record<PointId, Vector>>, apex: PointId): Polyhedron {
    const base = Object.keys(vertices).filter((id) => id !== apex);
    return new Polyhedron(vertices, [
      { corners: [...base].reverse(), region: 'base' },
      ...around(base).map(([from, to]): Face => ({ corners: [from, to, apex], region: 'side' })),
    ]);
  }

  edgeBetween(a: PointId, b: PointId): Edge | undefined {
    return this.edges.find(({ ends }) => (ends[0] === a && ends[1] === b) || (ends[0] === b && ends[1] === a));
  }

  /** The faces across each of a face's sides, in the order of its corners. */
  neighboursOf(face: Face): Face[] {
    return around(face.corners).flatMap(([a, b]) => this.edgeBetween(a, b)!.faces.filter((other) => other !== face));
  }

  cornersOf(face: Face): Vector[] {
    return face.corners.map((id) => this.vertices[id]);
  }

  /** Its normal points outward, and is twice as long as the face's area. */
  planeOf(face: Face): Plane {
    let plane = this.planes.get(face);
    if (!plane) {
      const normal = doubledArea(this.cornersOf(face));
      this.planes.set(face, (plane = new Plane(normal, normal.dot(this.vertices[face.corners[0]]))));
    }
    return plane;
  }

  area(faces = this.faces): Real {
    return Real.sum(faces.map((face) => polygonArea(this.cornersOf(face))));
  }

  /** The sum of the signed pyramids from the origin to each face. */
  volume(): Real {
    return Real.sum(this.faces.map((face) => this.planeOf(face).offset)).div(6);
  }
}
