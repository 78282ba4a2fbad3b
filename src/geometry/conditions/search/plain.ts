/** Gives a figure's free parts plain values, so that it can be exact although they are arbitrary. */
import { fractionNear } from '../../../exact/integers';
import { Real } from '../../../exact/Real';
import type { Node } from '../algebra/Graph';
import { dotOf, Span } from '../algebra/Span';
import { FIRST_LENGTH, type Sample, SMALL_JOB, type System, type Values } from '../system/System';
import { differentFrom } from './alternatives';
import { type Finished, finished } from './finished';

/** A quantity that could be given a plain value. */
interface Handle {
  node: Node;
  value: number;
  /** What it is rounded to. */
  step: number;
  isPlain: boolean;
  /** How fast each of the figure's motions changes it. */
  rates: number[];
}

/** A handle is taken only if the motions that are left change it this fast: first for choice, and then at least. */
const LEVERAGES = [0.2, 0.01];
/** Each try at rounding has steps so many times finer than the coarsest. */
const FINENESSES = [1, 4, 20];
const NUMBER_STEP = 0.1;
const STEPS_IN_A_UNIT = 8;
const PLAIN = { tolerance: 1e-10, denominator: 100 };
/** A point is fixed by its distances from this many others. */
const ANCHORS = 4;

function handlesOf(system: System, at: Values, motions: readonly number[][], nodes: readonly Node[]): Handle[] {
  const program = system.programOf(nodes);
  const reaches = system.reachesAt(at);
  return program.run(at).map((value, i) => {
    const dimension = system.sketch.space.dimensions[nodes[i]];
    const size = at[0] ** dimension;
    const step = dimension ? 2 ** Math.round(Math.log2(size / STEPS_IN_A_UNIT)) : NUMBER_STEP;
    const isPlain = fractionNear(1 + Math.abs(value) / step, PLAIN.tolerance, PLAIN.denominator) !== null;
    const slopes = system.slopesOf(program, i, reaches);
    return { node: nodes[i], value, step, isPlain, rates: motions.map((motion) => dotOf(motion, slopes) / size) };
  });
}

/** As many handles as fix the figure. Those that are plain already come first, so that they stay where they are. */
function chosen(handles: readonly Handle[]): Handle[] {
  const span = new Span(handles[0].rates.length);
  const take = (from: readonly Handle[], leverage: number) => from.filter(({ rates }) => span.add(rates, leverage));
  const kept = take(
    handles.filter(({ isPlain }) => isPlain),
    LEVERAGES[1],
  );
  return [...kept, ...LEVERAGES.flatMap((leverage) => take(handles, leverage))];
}

/** Sets of quantities to round. Which are rounded decides whether the rest come out as simple roots or as nested ones. */
function* choicesOf({ sketch, unknowns, ids }: System): Generator<Node[]> {
  const { space } = sketch;
  const nodesOf = (some: typeof unknowns) => some.map((unknown) => sketch.unknown(unknown));
  const byAxis = nodesOf([...unknowns].sort((a, b) => (a.axis ?? 0) - (b.axis ?? 0)));
  yield byAxis;
  const points = [...sketch.points].filter(([id]) => ids.includes(id)).map(([, at]) => at);
  const squares = points.flatMap((to, i) =>
    points.slice(0, Math.min(i, ANCHORS)).map((from) => space.normSquared(space.arrow(from, to))),
  );
  yield [...nodesOf(unknowns.filter(({ kind }, i) => kind === 'number' || i === FIRST_LENGTH)), ...squares, ...byAxis];
  yield [...byAxis].reverse();
}

/** The figure near a sample whose free parts are plain numbers. It is exact wherever that can be had. */
export function plain(system: System, sample: Sample): Finished {
  const { at } = sample;
  const motions = system.motionsAt(at);
  if (motions.length === 0) return finished(system, sample);
  const { space } = system.sketch;
  const budget = { left: SMALL_JOB };

  function rounded(handles: readonly Handle[]): Sample {
    for (const fineness of FINENESSES) {
      const pins = handles.map(({ node, value, step, isPlain }) => {
        const steps = Math.round((value * fineness) / step) || Number(space.unsigned[node]);
        const wanted = space.constant(Real.approximate(isPlain ? value : (steps * step) / fineness));
        return space.div(space.sub(node, wanted), space.constant(Real.approximate(step * STEPS_IN_A_UNIT)));
      });
      const found = system.judge(system.solve(at, budget, { pins }), budget);
      if (found && found.oddities <= sample.oddities) return found;
    }
    return sample;
  }

  let first: Finished | undefined;
  for (const nodes of choicesOf(system)) {
    const figure = finished(system, rounded(chosen(handlesOf(system, at, motions, nodes))));
    if (figure.exact) return figure;
    first ??= figure;
    budget.left -= nodes.length * motions.length * at.length;
    if (budget.left <= 0) break;
  }
  return first!;
}

/** The mirror image of a figure that hangs below the ground. */
function upright(system: System, { at, places }: Sample): Values {
  const isHanging = places.reduce((sum, value, i) => (i % 3 === 2 ? sum + value : sum), 0) < 0;
  return at.map((value, i) => (isHanging && system.unknowns[i].axis === 2 ? -value : value));
}

/** A sample as it is shown: with room in it, the right way up, at the textbook's size if nothing fixes that, and plain. */
export function presentable(system: System, sample: Sample): Finished {
  const budget = { left: SMALL_JOB };
  const shaped =
    sample.isCramped && !system.isStiff(sample.at) ? system.judge(system.shape(sample.at, budget), budget) : null;
  const isAsGood = shaped && shaped.oddities <= sample.oddities && differentFrom(system, sample, [shaped]).length === 0;
  let figure = isAsGood ? shaped : sample;
  if (system.isHull) figure = system.judge(upright(system, figure), budget) ?? figure;
  const sized = system.rescaled(figure.at, system.unknowns[FIRST_LENGTH].guess / figure.at[FIRST_LENGTH]);
  return plain(system, system.judge(sized, budget) ?? figure);
}
