import type { PointId } from '../../model/types';
import { type Node, ONE, ZERO } from '../algebra/Graph';
import type { Space, Triple } from '../algebra/Space';
import type { Flat, SolidSpec } from '../types';
import type { Sketch } from './Sketch';

export interface Equation {
  /** Zero where the equation holds, and about 1 where it is far from that, whatever the figure's size. */
  residual: Node;
  /** What exact arithmetic compares. They have as few roots and quotients as can be. */
  sides: readonly [Node, Node];
  /** Set where the residual is the logarithm of a ratio of sizes. */
  isRatio?: boolean;
  /** Set where it counts in only one reading of a shape. */
  isOptional?: boolean;
}

/**
 * A value without dimension that has to be positive (`strict`) or not negative (`closed`). One that is `usual` is
 * positive in the figures that a textbook means, and figures where it is not count only if there are no others.
 */
export interface Guard {
  value: Node;
  rule: 'strict' | 'closed' | 'usual';
  /** What it is at least in a well-proportioned figure. */
  comfort: number;
}

export const COMFORT = { least: 0.05, share: 0.2, corner: 0.3, height: 0.5 };
/** An angle's residual is its error in about this many degrees. */
const ANGLE_UNIT = 60;

/** The equations and inequalities that some conditions come to, or that a quantity needs in order to have a value. */
export class Demands {
  readonly equations: Equation[] = [];
  readonly guards: Guard[] = [];
  /** The solids that terms have measured, and that are still to be stated. */
  readonly solids: SolidSpec[] = [];
  /** The solid that a measure is of unless it names another. */
  readonly body: SolidSpec | undefined;
  readonly space: Space;
  private readonly reading?: number;
  private readonly normals = new Map<string, Triple>();

  /** A question picks one `reading` of every shape. For the conditions, that choice is one more unknown. */
  constructor(
    readonly sketch: Sketch,
    question?: { reading?: number; body: SolidSpec | undefined },
  ) {
    this.space = sketch.space;
    this.body = (question ?? sketch).body;
    this.reading = question?.reading;
  }

  at(id: PointId): Triple {
    return this.sketch.point(id);
  }

  places(ids: readonly PointId[]): Triple[] {
    return ids.map((id) => this.sketch.point(id));
  }

  arrow(from: PointId, to: PointId): Triple {
    return this.space.arrow(this.at(from), this.at(to));
  }

  /** A value as a multiple of the figure's own size. */
  relative(value: Node): Node {
    let result = value;
    for (let i = this.space.dimensions[value]; i >= 1; i--) result = this.space.div(result, this.sketch.unit);
    return result;
  }

  vanish(value: Node, measure?: Node): void {
    if (value === ZERO) return;
    const residual = measure === undefined ? this.relative(value) : this.space.div(value, measure);
    this.equations.push({ residual, sides: [value, ZERO] });
  }

  vanishAll({ x, y, z }: Triple, measure?: Node): void {
    this.vanish(x, measure);
    this.vanish(y, measure);
    this.vanish(z, measure);
  }

  equate(a: Node, b: Node): void {
    const { space } = this;
    const gap = space.sub(a, b);
    if (gap === ZERO) return;
    if (space.isAngle(a) || space.isAngle(b)) {
      this.equations.push({ residual: this.excess(a, b), sides: [space.cos(a), space.cos(b)] });
    } else if (space.unsigned[a] && space.unsigned[b] && space.dimensions[gap] > 0) {
      const sides = [space.square(a), space.square(b)] as const;
      this.equations.push({ residual: space.log(space.div(a, b)), sides, isRatio: true });
    } else this.equations.push({ residual: this.excess(a, b), sides: [a, b] });
  }

  /** By how much one value exceeds another, without dimension. */
  excess(a: Node, b: Node): Node {
    const { space } = this;
    const gap = space.sub(a, b);
    return space.isAngle(a) || space.isAngle(b) ? space.times(gap, 1, ANGLE_UNIT) : this.relative(gap);
  }

  guard(value: Node, rule: Guard['rule'] = 'strict', comfort = COMFORT.least): void {
    this.guards.push({ value: this.relative(value), rule, comfort });
  }

  /** Not negative, and zero only if it has to be: a point of a segment is seldom meant to be its end. */
  inside(value: Node): void {
    this.guard(value, 'closed');
    this.guard(value, 'usual', COMFORT.share);
  }

  perpendicular(a: Triple, b: Triple): void {
    this.vanish(this.space.dot(a, b), this.space.mul(this.space.norm(a), this.space.norm(b)));
  }

  parallel(a: Triple, b: Triple): void {
    this.vanishAll(this.space.cross(a, b), this.space.mul(this.space.norm(a), this.space.norm(b)));
  }

  /** A line's direction or a plane's normal. The points must then make a line, or lie in one plane. */
  axisOf(flat: Flat): Triple {
    if (flat.length > 2) return this.normalOf(flat, 'usual');
    const direction = this.arrow(flat[0], flat[1]);
    this.guard(this.space.norm(direction));
    return direction;
  }

  /** The normal of points in one plane. `convex` says how firmly they have to run round a convex polygon. */
  normalOf(ids: readonly PointId[], convex?: Guard['rule']): Triple {
    const key = `${convex} ${ids.join(' ')}`;
    const known = this.normals.get(key);
    if (known) return known;
    const { space } = this;
    const first = this.arrow(ids[0], ids[1]);
    const second = this.arrow(ids[0], ids[2]);
    let normal = space.cross(first, second);
    if (ids.length > 3 && convex !== 'strict') {
      const other = space.cross(first, this.arrow(ids[0], ids[ids.length - 1]));
      normal = space.either(space.squaredSine(first, second), other, normal);
    }
    this.guard(space.norm(first));
    this.guard(space.div(space.norm(normal), space.norm(first)));
    if (convex === 'strict' || (convex && ids.length > 3)) this.convex(ids, normal, convex);
    const measure = space.mul(space.norm(normal), this.sketch.unit);
    for (const id of ids.slice(3)) this.vanish(space.dot(normal, this.arrow(ids[0], id)), measure);
    this.normals.set(key, normal);
    return normal;
  }

  /** Positive where a point is to the left of a line, as seen from the tip of a normal. It is their distance. */
  leftOf(from: PointId, to: PointId, point: PointId, normal: Triple): Node {
    const { space } = this;
    const side = this.arrow(from, to);
    const turn = space.dot(space.cross(side, this.arrow(from, point)), normal);
    return space.div(turn, space.mul(space.norm(side), space.norm(normal)));
  }

  /** Demands what one of several readings does. */
  anyOf(name: string, readings: readonly ((demands: Demands) => void)[]): void {
    if (readings.length === 1 || this.reading !== undefined)
      return readings[(this.reading ?? 0) % readings.length](this);
    const { space } = this;
    const choice = this.sketch.unknown({ name, kind: 'choice', guess: 0, count: readings.length });
    readings.forEach((read, i) => {
      const own = new Demands(this.sketch);
      read(own);
      const only = (node: Node, otherwise = ZERO) =>
        space.ifZero(space.sub(choice, space.constant(i)), node, otherwise);
      for (const { residual, sides } of own.equations) {
        this.equations.push({ residual: only(residual), sides: [only(sides[0]), only(sides[1])], isOptional: true });
      }
      for (const guard of own.guards) this.guards.push({ ...guard, value: only(guard.value, ONE) });
    });
  }

  private convex(ids: readonly PointId[], normal: Triple, rule: Guard['rule']): void {
    const count = ids.length;
    // The more corners, the shorter the sides and the flatter the turns.
    const comfort = rule === 'strict' ? COMFORT.corner * Math.min(1, (5 / count) ** 2) : COMFORT.least;
    ids.forEach((id, i) => {
      this.guard(this.leftOf(id, ids[(i + 1) % count], ids[(i + 2) % count], normal), rule, comfort);
      // A star turns one way at every corner too, but crosses its first side.
      if (count > 4 && i > 2) this.guard(this.leftOf(ids[0], ids[1], id, normal), rule, comfort);
    });
  }
}
