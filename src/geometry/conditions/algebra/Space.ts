import { Graph, type Node, ZERO } from './Graph';

/** A point or direction whose coordinates are formulas. */
export interface Triple {
  x: Node;
  y: Node;
  z: Node;
}

export const ORIGIN: Triple = { x: ZERO, y: ZERO, z: ZERO };

/** Vector algebra on a graph's formulas. */
export class Space extends Graph {
  plus(a: Triple, b: Triple): Triple {
    return { x: this.add(a.x, b.x), y: this.add(a.y, b.y), z: this.add(a.z, b.z) };
  }

  /** The vector from one point to another. */
  arrow(from: Triple, to: Triple): Triple {
    return { x: this.sub(to.x, from.x), y: this.sub(to.y, from.y), z: this.sub(to.z, from.z) };
  }

  scaled(a: Triple, factor: Node): Triple {
    return { x: this.mul(a.x, factor), y: this.mul(a.y, factor), z: this.mul(a.z, factor) };
  }

  shrunk(a: Triple, divisor: Node): Triple {
    return { x: this.div(a.x, divisor), y: this.div(a.y, divisor), z: this.div(a.z, divisor) };
  }

  lerp(from: Triple, to: Triple, share: Node): Triple {
    return this.plus(from, this.scaled(this.arrow(from, to), share));
  }

  total(vectors: readonly Triple[]): Triple {
    return vectors.reduce((sum, each) => this.plus(sum, each), ORIGIN);
  }

  mean(points: readonly Triple[]): Triple {
    return this.shrunk(this.total(points), this.constant(points.length));
  }

  dot(a: Triple, b: Triple): Node {
    return this.add(this.add(this.mul(a.x, b.x), this.mul(a.y, b.y)), this.mul(a.z, b.z));
  }

  cross(a: Triple, b: Triple): Triple {
    return {
      x: this.sub(this.mul(a.y, b.z), this.mul(a.z, b.y)),
      y: this.sub(this.mul(a.z, b.x), this.mul(a.x, b.z)),
      z: this.sub(this.mul(a.x, b.y), this.mul(a.y, b.x)),
    };
  }

  normSquared(a: Triple): Node {
    return this.add(this.add(this.square(a.x), this.square(a.y)), this.square(a.z));
  }

  norm(a: Triple): Node {
    return this.sqrt(this.normSquared(a));
  }

  distance(a: Triple, b: Triple): Node {
    return this.norm(this.arrow(a, b));
  }

  squaredSine(a: Triple, b: Triple): Node {
    return this.div(this.normSquared(this.cross(a, b)), this.mul(this.normSquared(a), this.normSquared(b)));
  }

  either(test: Node, ifZero: Triple, otherwise: Triple): Triple {
    return {
      x: this.ifZero(test, ifZero.x, otherwise.x),
      y: this.ifZero(test, ifZero.y, otherwise.y),
      z: this.ifZero(test, ifZero.z, otherwise.z),
    };
  }

  /** The normal of a plane polygon that is twice as long as its area. */
  doubledArea(corners: readonly Triple[]): Triple {
    const spokes = corners.slice(1).map((corner) => this.arrow(corners[0], corner));
    return this.total(spokes.slice(1).map((spoke, i) => this.cross(spokes[i], spoke)));
  }

  /** The vector whose dot products with three others are given, by Cramer's rule. */
  withDots(rows: readonly Triple[], dots: readonly Node[]): Triple {
    const crosses = rows.map((_, i) => this.cross(rows[(i + 1) % 3], rows[(i + 2) % 3]));
    return this.shrunk(this.total(crosses.map((each, i) => this.scaled(each, dots[i]))), this.dot(rows[0], crosses[0]));
  }

  /** The centre of the circle through three points, or of the sphere through four. */
  circumcentre(points: readonly Triple[]): Triple {
    const rows = points.slice(1).map((point) => this.arrow(points[0], point));
    const dots = rows.map((row) => this.times(this.normSquared(row), 1, 2));
    if (rows.length === 2) rows.push(this.cross(rows[0], rows[1]));
    return this.plus(points[0], this.withDots(rows, [...dots, ZERO]));
  }
}
