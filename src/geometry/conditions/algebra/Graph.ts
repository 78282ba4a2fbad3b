import { type Operand, Real } from '../../../exact/Real';

/** A formula in the unknowns, as its place in a `Graph`. */
export type Node = number;

export const Op = {
  constant: 0,
  unknown: 1,
  add: 2,
  sub: 3,
  mul: 4,
  div: 5,
  sqrt: 6,
  abs: 7,
  ifZero: 8,
  log: 9,
  cbrt: 10,
  atan2: 11,
  cos: 12,
  sin: 13,
} as const;

export const ZERO: Node = 0;
export const ONE: Node = 1;
export const RADIAN = 180 / Math.PI;
/** `ifZero` takes less than this for zero. Its tests are squared sines and whole numbers. */
export const VANISHING = 1e-12;

/** An operation in doubles. `ifZero` is left to its callers, which hold its test. */
export function apply(op: number, a: number, b: number): number {
  switch (op) {
    case Op.sqrt:
      return Math.sqrt(a);
    case Op.abs:
      return Math.abs(a);
    case Op.log:
      return Math.log(a);
    case Op.add:
      return a + b;
    case Op.sub:
      return a - b;
    case Op.mul:
      return a * b;
    case Op.div:
      return a / b;
    case Op.cbrt:
      return Math.cbrt(a);
    case Op.atan2:
      return Math.atan2(a, b) * RADIAN;
    case Op.cos:
      return Math.cos(a / RADIAN);
    default:
      return Math.sin(a / RADIAN);
  }
}

/** More nodes than any graph has, so that an operation and two nodes make one number. */
const KEY_BASE = 2 ** 22;

/**
 * Formulas that share their parts. Each condition is written once, as nodes, which are then run in doubles,
 * differentiated, and checked in exact arithmetic. Zeros and ones fold away, and a figure in its pose has many.
 */
export class Graph {
  readonly ops: number[] = [];
  /** The operands. For an unknown, its index. */
  readonly firsts: Node[] = [];
  readonly seconds: Node[] = [];
  readonly tests = new Map<Node, Node>();
  readonly constants = new Map<Node, Real>();
  /** The value of a node that depends on no unknown, and else null. */
  readonly known: (number | null)[] = [];
  /** 1 for a length, 2 for an area. */
  readonly dimensions: number[] = [];
  /** Whether a node can never be negative. */
  readonly unsigned: boolean[] = [];
  private readonly made = new Map<number, Node>();
  private readonly integers = new Map<number, Node>();

  constructor() {
    this.constant(0);
    this.constant(1);
  }

  constant(operand: Operand): Node {
    const value = Real.of(operand);
    const double = value.toNumber();
    const made = value.isInteger() ? this.integers.get(double) : undefined;
    if (made !== undefined) return made;
    const node = this.push(Op.constant, 0, 0, double, 0, double > 0);
    this.constants.set(node, value);
    if (value.isInteger() && Number.isSafeInteger(double)) this.integers.set(double, node);
    return node;
  }

  /** What has no value, such as the radius of a cube. */
  undefined(): Node {
    return this.constant(Real.approximate(NaN));
  }

  unknown(index: number, dimension: number, unsigned: boolean): Node {
    return this.push(Op.unknown, index, 0, null, dimension, unsigned);
  }

  add(a: Node, b: Node): Node {
    if (a === ZERO || b === ZERO) return a === ZERO ? b : a;
    const dimension = Math.max(this.dimensions[a], this.dimensions[b]);
    return this.make(Op.add, a < b ? a : b, a < b ? b : a, dimension, this.unsigned[a] && this.unsigned[b]);
  }

  sub(a: Node, b: Node): Node {
    if (b === ZERO) return a;
    if (a === b && !Number.isNaN(this.known[a])) return ZERO;
    if (this.ops[a] === Op.add && this.firsts[a] === b) return this.seconds[a];
    if (this.ops[a] === Op.add && this.seconds[a] === b) return this.firsts[a];
    return this.make(Op.sub, a, b, Math.max(this.dimensions[a], this.dimensions[b]), false);
  }

  mul(a: Node, b: Node): Node {
    if (a === ZERO || b === ZERO) return ZERO;
    if (a === ONE || b === ONE) return a === ONE ? b : a;
    const unsigned = a === b || (this.unsigned[a] && this.unsigned[b]);
    return this.make(Op.mul, a < b ? a : b, a < b ? b : a, this.dimensions[a] + this.dimensions[b], unsigned);
  }

  div(a: Node, b: Node): Node {
    if ((a === ZERO && b !== ZERO) || b === ONE) return a;
    return this.make(Op.div, a, b, this.dimensions[a] - this.dimensions[b], this.unsigned[a] && this.unsigned[b]);
  }

  sum(nodes: readonly Node[]): Node {
    return nodes.reduce((total, node) => this.add(total, node), ZERO);
  }

  product(nodes: readonly Node[]): Node {
    return nodes.reduce((total, node) => this.mul(total, node), ONE);
  }

  /** The node times a fraction. */
  times(a: Node, top: number, bottom = 1): Node {
    return this.div(this.mul(a, this.constant(top)), this.constant(bottom));
  }

  /** Undoes a root, so that exact arithmetic need not take it. */
  square(a: Node): Node {
    if (this.ops[a] === Op.sqrt && this.unsigned[this.firsts[a]]) return this.firsts[a];
    if (this.ops[a] === Op.sub && this.firsts[a] === ZERO) return this.square(this.seconds[a]);
    return this.ops[a] === Op.abs ? this.square(this.firsts[a]) : this.mul(a, a);
  }

  sqrt(a: Node): Node {
    if (a === ZERO || a === ONE) return a;
    if (this.ops[a] === Op.mul && this.firsts[a] === this.seconds[a]) return this.abs(this.firsts[a]);
    return this.make(Op.sqrt, a, ZERO, this.dimensions[a] / 2, true);
  }

  cbrt(a: Node): Node {
    return this.make(Op.cbrt, a, ZERO, this.dimensions[a] / 3, this.unsigned[a]);
  }

  abs(a: Node): Node {
    return a === ZERO || this.unsigned[a] ? a : this.make(Op.abs, a, ZERO, this.dimensions[a], true);
  }

  log(a: Node): Node {
    return this.make(Op.log, a, ZERO, 0, false);
  }

  /** In degrees, as are the arguments of `cos` and `sin`. */
  atan2(opposite: Node, adjacent: Node): Node {
    return this.make(Op.atan2, opposite, adjacent, 0, false);
  }

  cos(a: Node): Node {
    return this.isAngle(a) ? this.div(this.seconds[a], this.hypotenuseOf(a)) : this.make(Op.cos, a, ZERO, 0, false);
  }

  sin(a: Node): Node {
    return this.isAngle(a) ? this.div(this.firsts[a], this.hypotenuseOf(a)) : this.make(Op.sin, a, ZERO, 0, false);
  }

  tan(a: Node): Node {
    return this.isAngle(a) ? this.div(this.firsts[a], this.seconds[a]) : this.div(this.sin(a), this.cos(a));
  }

  isAngle(a: Node): boolean {
    return this.ops[a] === Op.atan2;
  }

  ifZero(test: Node, then: Node, otherwise: Node): Node {
    const known = this.known[test];
    if (known !== null) return Math.abs(known) < VANISHING ? then : otherwise;
    if (then === otherwise) return then;
    const dimension = Math.max(this.dimensions[then], this.dimensions[otherwise]);
    const node = this.push(
      Op.ifZero,
      then,
      otherwise,
      null,
      dimension,
      this.unsigned[then] && this.unsigned[otherwise],
    );
    this.tests.set(node, test);
    return node;
  }

  private hypotenuseOf(angle: Node): Node {
    return this.sqrt(this.add(this.square(this.firsts[angle]), this.square(this.seconds[angle])));
  }

  private make(op: number, a: Node, b: Node, dimension: number, unsigned: boolean): Node {
    const key = (op * KEY_BASE + a) * KEY_BASE + b;
    let node = this.made.get(key);
    if (node === undefined) {
      const x = this.known[a];
      const y = this.known[b];
      node = this.push(op, a, b, x === null || y === null ? null : apply(op, x, y), dimension, unsigned);
      this.made.set(key, node);
    }
    return node;
  }

  private push(op: number, a: Node, b: Node, known: number | null, dimension: number, unsigned: boolean): Node {
    this.firsts.push(a);
    this.seconds.push(b);
    this.known.push(known);
    this.dimensions.push(dimension);
    this.unsigned.push(unsigned);
    return this.ops.push(op) - 1;
  }
}
