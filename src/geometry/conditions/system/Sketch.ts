import type { PointId } from '../../model/types';
import { type Node, ZERO } from '../algebra/Graph';
import { Space, type Triple } from '../algebra/Space';
import { isRound, isSolid } from '../solids';
import type { Condition, Pair, RoundSpec, SolidSpec } from '../types';

const AXES = ['x', 'y', 'z'] as const;

/** As a rule, a figure that is thinner than this share of its size is flat, and points nearer than that have met. */
export const DEGENERATE = 1e-4;

export interface Unknown {
  /** What a seed calls it. */
  name: string;
  /** A `length` grows with the figure. The solver moves neither a `choice` between readings nor the `unit`. */
  kind: 'length' | 'number' | 'letter' | 'choice' | 'unit';
  /** Its value in the textbook's figure, whose first edge is 2. */
  guess: number;
  positive?: boolean;
  /** Where to look for a number. */
  range?: readonly [number, number];
  /** How many readings a choice has. */
  count?: number;
  /** The point that it places: as one of its coordinates, or as its share of the way along a line. */
  point?: PointId;
  axis?: number;
  along?: Pair;
}

/** A figure's points and letters as formulas in as few unknowns as can be. Each is made when it is first asked for. */
export class Sketch {
  readonly space = new Space();
  readonly unknowns: Unknown[] = [];
  readonly points = new Map<PointId, Triple>();
  readonly letters = new Map<string, Node>();
  /** How to construct a point or a letter from others. Those that have no recipe are unknowns. */
  readonly pointRecipes = new Map<PointId, () => Triple>();
  readonly letterRecipes = new Map<string, () => Node>();
  readonly body: SolidSpec | undefined;
  /** The figure's size, by which lengths are judged to be small. */
  readonly unit: Node;
  /** Set once the conditions are stated. What they did not mention then has no value. */
  isClosed = false;
  degenerate = DEGENERATE;
  private readonly nodes = new Map<string, Node>();
  private looseCount = 0;

  constructor(readonly conditions: readonly Condition[]) {
    this.body = conditions.find(isSolid);
    this.unit = this.unknown({ name: 'unit', kind: 'unit', guess: 2, positive: true });
  }

  unknown(unknown: Unknown): Node {
    let node = this.nodes.get(unknown.name);
    if (node === undefined) {
      if (this.isClosed) return this.space.undefined();
      const dimension = unknown.kind === 'length' || unknown.kind === 'unit' ? 1 : 0;
      node = this.space.unknown(this.unknowns.push(unknown) - 1, dimension, unknown.positive ?? false);
      this.nodes.set(unknown.name, node);
    }
    return node;
  }

  coordinate(point: PointId, axis: number, guess: number, positive = false): Node {
    return this.unknown({ name: `${AXES[axis]} ${point}`, kind: 'length', guess, positive, point, axis });
  }

  /** Makes a point whose three coordinates are unknown. */
  setLoose(id: PointId, guess: readonly number[]): Triple {
    const [x, y, z] = guess.map((value, axis) => this.coordinate(id, axis, value));
    this.points.set(id, { x, y, z });
    return { x, y, z };
  }

  point(id: PointId): Triple {
    return this.points.get(id) ?? resolve(id, this.points, this.pointRecipes, () => this.loosePoint(id));
  }

  letter(name: string): Node {
    const unknown = () => this.unknown({ name: `letter ${name}`, kind: 'letter', guess: 0.6 });
    return this.letters.get(name) ?? resolve(name, this.letters, this.letterRecipes, unknown);
  }

  /** Of the lower and the upper base. A sphere has only the first. Solids that share a base share its radius. */
  radiiOf(solid: RoundSpec): [Node, Node] {
    const radius = (name: string, guess: number) => this.unknown({ name, kind: 'length', guess, positive: true });
    if (solid.kind === 'sphere') return [radius(`sphere ${solid.centre}`, 2), ZERO];
    const lower = radius(`radius ${solid.centre}`, 1);
    if (solid.kind === 'coneFrustum') return [lower, radius(`radius ${solid.top}`, 0.5)];
    return [lower, solid.kind === 'cone' ? ZERO : lower];
  }

  solidWithRim(centre: PointId): RoundSpec | undefined {
    return this.conditions
      .filter(isRound)
      .find(
        (solid) => solid.kind !== 'sphere' && (solid.centre === centre || ('top' in solid && solid.top === centre)),
      );
  }

  /** Points of which nothing is known start on a spiral above the base, so that no four lie in a plane. */
  private loosePoint(id: PointId): Triple {
    const count = this.looseCount++;
    const turn = 4 + 2.4 * count;
    const radius = count ? 1.2 : 0.4;
    return this.setLoose(id, [1 + radius * Math.cos(turn), 0.9 + radius * Math.sin(turn), 0.8 + 1.2 / (1 + count / 3)]);
  }
}

/** A recipe is used once. If it leads back to its own result, that becomes an unknown and the recipe an equation. */
function resolve<Value>(key: string, made: Map<string, Value>, recipes: Map<string, () => Value>, free: () => Value) {
  const recipe = recipes.get(key) ?? free;
  recipes.delete(key);
  const value = recipe();
  if (!made.has(key)) made.set(key, value);
  return made.get(key)!;
}
