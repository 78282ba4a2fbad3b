import { cosDegrees, degreesOfCosine, sinDegrees } from '../../../exact/angles';
import { Real } from '../../../exact/Real';
import { apply, type Graph, type Node, Op, VANISHING, ZERO } from './Graph';

export type Evaluator = (node: Node) => Real;

/** Works out a graph's nodes from exact values of its unknowns, each once and only when it is asked for. */
export function exactly(graph: Graph, unknowns: readonly Real[]): Evaluator {
  const values = new Map<Node, Real>();

  function valueOf(node: Node): Real {
    let value = values.get(node);
    if (!value) values.set(node, (value = workOut(node, graph.firsts[node], graph.seconds[node])));
    return value;
  }

  function workOut(node: Node, a: Node, b: Node): Real {
    switch (graph.ops[node]) {
      case Op.mul:
        return valueOf(a).mul(valueOf(b));
      case Op.sub:
        return valueOf(a).sub(valueOf(b));
      case Op.add:
        return valueOf(a).add(valueOf(b));
      case Op.div:
        return valueOf(a).div(valueOf(b));
      case Op.constant:
        return graph.constants.get(node)!;
      case Op.unknown:
        return unknowns[a];
      case Op.sqrt:
        return valueOf(a).sqrt();
      case Op.cbrt:
        return valueOf(a).cbrt();
      case Op.abs:
        return valueOf(a).abs();
      case Op.ifZero:
        return valueOf(valueOf(graph.tests.get(node)!).isZero() ? a : b);
      case Op.atan2:
        // Every angle of a figure lies in 0°..180°, where its cosine tells it.
        return degreesOfCosine(valueOf(graph.cos(node)));
      case Op.cos:
        return cosDegrees(valueOf(a));
      case Op.sin:
        return sinDegrees(valueOf(a));
      default:
        return Real.approximate(Math.log(valueOf(a).toNumber()));
    }
  }

  return valueOf;
}

/** The error of the solver's doubles, as a share of the figure's size. */
const ERROR = 1e-10;

/** The same from doubles, of which the first is the figure's size. Only what is zero by construction is exact. */
export function approximately(graph: Graph, unknowns: readonly number[]): Evaluator {
  const values = new Map<Node, number>();

  function valueOf(node: Node): number {
    let value = graph.known[node] ?? values.get(node);
    if (value !== undefined) return value;
    const [op, a, b] = [graph.ops[node], graph.firsts[node], graph.seconds[node]];
    if (op === Op.unknown) value = unknowns[a];
    else if (op === Op.ifZero) value = valueOf(Math.abs(valueOf(graph.tests.get(node)!)) < VANISHING ? a : b);
    else value = apply(op, valueOf(a), valueOf(b));
    values.set(node, value);
    return value;
  }

  return (node) => {
    const size = Math.max(unknowns[0] ** graph.dimensions[node], Math.abs(valueOf(node)));
    return node === ZERO ? Real.ZERO : Real.approximate(valueOf(node), ERROR * size);
  };
}
