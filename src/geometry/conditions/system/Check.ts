import type { Node } from '../algebra/Graph';
import { Program } from '../algebra/Program';
import type { Demands, Guard } from './Demands';
import { DEGENERATE } from './Sketch';

/** A residual below this is zero. At a double root the unknowns have only half a double's digits. */
const HOLDS = 1e-6;
/** A figure is cramped where a guard has less than this share of its comfort. */
const CRAMPED = 0.5;

export interface Verdict {
  /** How many of the usual things are not so. */
  oddities: number;
  isCramped: boolean;
  /** The least of the guards that must be positive. */
  thickness: number;
  /** The values of the nodes that were asked for. */
  values: number[];
}

/** A length is not taken for zero unless it is below this share of the shortest that was given. */
const BELOW_GIVEN = 0.03;
const THINNEST = 1e-9;

/** How thin a figure has to be to count as flat. A wire or a sheet is thin because its given lengths say so. */
export function degenerateFor({ space, equations }: Demands): number {
  const given = equations.flatMap(({ isRatio, sides: [size, number] }) =>
    isRatio && space.known[number] ? space.known[number] ** (1 / space.dimensions[size]) : [],
  );
  const ratio = given.length > 0 ? Math.min(...given) / Math.max(...given) : 1;
  return Math.max(THINNEST, Math.min(DEGENERATE, BELOW_GIVEN * ratio));
}

/** Each guard once. Many conditions name the same lines and planes. */
function distinct(guards: readonly Guard[]): Guard[] {
  const kept = { strict: new Map<Node, Guard>(), closed: new Map<Node, Guard>(), usual: new Map<Node, Guard>() };
  for (const guard of guards) {
    if (guard.comfort >= (kept[guard.rule].get(guard.value)?.comfort ?? 0)) kept[guard.rule].set(guard.value, guard);
  }
  return [...kept.strict.values(), ...kept.closed.values(), ...kept.usual.values()];
}

/** Tests demands in doubles, and works out some nodes where they are met. */
export class Check {
  readonly program: Program;
  readonly guards: Guard[];
  private readonly equationCount: number;
  private readonly degenerate: number;

  constructor({ space, sketch, equations, guards }: Demands, wanted: readonly Node[] = []) {
    this.guards = distinct(guards);
    this.degenerate = sketch.degenerate;
    this.equationCount = equations.length;
    const outputs = [...equations.map(({ residual }) => residual), ...this.guards.map(({ value }) => value), ...wanted];
    this.program = new Program(space, sketch.unknowns.length, outputs);
  }

  /** Null where a demand is not met. */
  at(unknowns: readonly number[]): Verdict | null {
    const { guards, equationCount } = this;
    const results = this.program.run(unknowns);
    for (let i = 0; i < equationCount; i++) if (!(results[i] < HOLDS && results[i] > -HOLDS)) return null;
    let oddities = 0;
    let isCramped = false;
    let thickness = 1;
    for (let i = 0; i < guards.length; i++) {
      const { rule, comfort } = guards[i];
      const value = results[equationCount + i];
      if (value < comfort * CRAMPED) isCramped = true;
      if (value < thickness && rule === 'strict') thickness = value;
      if (value > (rule === 'closed' ? -HOLDS : this.degenerate)) continue;
      if (rule !== 'usual') return null;
      oddities++;
    }
    const values = results.slice(equationCount + guards.length);
    return values.every(Number.isFinite) ? { oddities, isCramped, thickness, values } : null;
  }
}
