import { apply, type Graph, type Node, Op, RADIAN, VANISHING } from './Graph';

/** The derivatives of one output by the unknowns that it depends on. */
export interface Gradient {
  /** In rising order. */
  unknowns: number[];
  slopes: number[];
  /** The steps that lead to the output, last first. */
  steps: number[];
}

export const zeros = (length: number): number[] => new Array<number>(length).fill(0);

/** The steps that some nodes of a graph need, laid out to be run many times in doubles. */
export class Program {
  /** The unknowns, and then a slot for each node. */
  private readonly values: number[];
  private readonly ops: number[];
  private readonly firsts: number[];
  private readonly seconds: number[];
  private readonly tests: number[];
  /** The slots that have to be worked out, in order. */
  private readonly steps: number[] = [];
  private readonly outputs: number[];
  private readonly gradients: (Gradient | undefined)[] = [];
  private adjoints?: number[];

  constructor(
    graph: Graph,
    private readonly unknownCount: number,
    outputs: readonly Node[],
  ) {
    const values = (this.values = zeros(unknownCount));
    const ops = (this.ops = zeros(unknownCount));
    const firsts = (this.firsts = zeros(unknownCount));
    const seconds = (this.seconds = zeros(unknownCount));
    const tests = (this.tests = zeros(unknownCount));
    const slots = new Array<number>(graph.ops.length).fill(-1);
    const slotOf = (node: Node): number => {
      if (slots[node] >= 0) return slots[node];
      const op = graph.ops[node];
      if (op === Op.unknown) return (slots[node] = graph.firsts[node]);
      const known = graph.known[node];
      const first = known === null ? slotOf(graph.firsts[node]) : 0;
      const second = known === null ? slotOf(graph.seconds[node]) : 0;
      tests.push(op === Op.ifZero ? slotOf(graph.tests.get(node)!) : 0);
      firsts.push(first);
      seconds.push(second);
      ops.push(known === null ? op : Op.constant);
      if (known === null) this.steps.push(values.length);
      return (slots[node] = values.push(known ?? 0) - 1);
    };
    this.outputs = outputs.map(slotOf);
  }

  get size(): number {
    return this.values.length;
  }

  /** The outputs at these values of the unknowns. */
  run(at: readonly number[]): number[] {
    const { values, ops, firsts, seconds, steps, outputs } = this;
    const { mul, sub, add, div, ifZero } = Op;
    for (let i = 0, count = at.length; i < count; i++) values[i] = at[i];
    for (let i = 0, count = steps.length; i < count; i++) {
      const slot = steps[i];
      const op = ops[slot];
      const a = values[firsts[slot]];
      const b = values[seconds[slot]];
      // The four usual operations are spelled out, since a call costs more than they do on the phone's engine.
      if (op === mul) values[slot] = a * b;
      else if (op === sub) values[slot] = a - b;
      else if (op === add) values[slot] = a + b;
      else if (op === div) values[slot] = a / b;
      else if (op === ifZero) values[slot] = Math.abs(values[this.tests[slot]]) < VANISHING ? a : b;
      else values[slot] = apply(op, a, b);
    }
    const results = outputs.slice();
    for (let i = 0, count = outputs.length; i < count; i++) results[i] = values[outputs[i]];
    return results;
  }

  /** An output's gradient where the program last ran, by the chain rule backwards. The next call overwrites it. */
  gradient(output: number): Gradient {
    const gradient = (this.gradients[output] ??= this.trace(this.outputs[output]));
    const { values, ops, firsts, seconds } = this;
    const { steps, unknowns, slopes } = gradient;
    const { mul, sub, add, div } = Op;
    const adjoints = (this.adjoints ??= zeros(values.length));
    adjoints[this.outputs[output]] = 1;
    for (let i = 0, count = steps.length; i < count; i++) {
      const slot = steps[i];
      const weight = adjoints[slot];
      if (weight === 0) continue;
      adjoints[slot] = 0;
      const op = ops[slot];
      const a = firsts[slot];
      const b = seconds[slot];
      if (op === mul) {
        adjoints[a] += weight * values[b];
        adjoints[b] += weight * values[a];
      } else if (op === sub || op === add) {
        adjoints[a] += weight;
        adjoints[b] += op === add ? weight : -weight;
      } else if (op === div) {
        adjoints[a] += weight / values[b];
        adjoints[b] -= (weight * values[slot]) / values[b];
      } else if (op === Op.ifZero) {
        adjoints[Math.abs(values[this.tests[slot]]) < VANISHING ? a : b] += weight;
      } else if (op === Op.atan2) {
        const share = (weight * RADIAN) / (values[a] * values[a] + values[b] * values[b]);
        adjoints[a] += share * values[b];
        adjoints[b] -= share * values[a];
      } else adjoints[a] += weight * slopeOf(op, values[a], values[slot]);
    }
    for (let i = 0, count = unknowns.length; i < count; i++) {
      slopes[i] = adjoints[unknowns[i]];
      adjoints[unknowns[i]] = 0;
    }
    return gradient;
  }

  private trace(output: number): Gradient {
    const { ops, firsts, seconds, unknownCount } = this;
    const seen = new Uint8Array(ops.length);
    const steps: number[] = [];
    const visit = (slot: number) => {
      seen[slot] = 1;
      if (ops[slot] === Op.constant) return;
      if (!seen[firsts[slot]]) visit(firsts[slot]);
      if (!seen[seconds[slot]]) visit(seconds[slot]);
      steps.push(slot);
    };
    visit(output);
    const unknowns: number[] = [];
    for (let i = 0; i < unknownCount; i++) if (seen[i]) unknowns.push(i);
    return { unknowns, slopes: zeros(unknowns.length), steps: steps.reverse() };
  }
}

/** The derivative of a function of one argument, given also its value there. */
function slopeOf(op: number, argument: number, value: number): number {
  switch (op) {
    case Op.sqrt:
      return value === 0 ? 0 : 0.5 / value;
    case Op.log:
      return 1 / argument;
    case Op.abs:
      return argument < 0 ? -1 : 1;
    case Op.cbrt:
      return value / (3 * argument);
    case Op.cos:
      return -Math.sin(argument / RADIAN) / RADIAN;
    default:
      return Math.cos(argument / RADIAN) / RADIAN;
  }
}
