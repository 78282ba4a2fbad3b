/** Finds what can be constructed directly, so that the solver is left with few unknowns. Every condition is still stated. */
import type { PointId } from '../../model/types';
import type { Triple } from '../algebra/Space';
import { flatsIn } from '../mentions';
import { cornersOf } from '../solids';
import type { Claim, Condition, RoundSpec, Term } from '../types';
import { Demands } from './Demands';
import { turned } from './folds';
import { formulaOf, vectorOf } from './quantities';
import type { Sketch } from './Sketch';
import { constructed } from './state';

interface Recipe {
  point: PointId;
  /** How many unknowns it takes. A point gets the recipe with the fewest. */
  freedom: number;
  make(demands: Demands): Triple;
}

const SHARES = {
  segment: { guess: 0.4, range: [0, 1] },
  line: { guess: 0.4, range: [-3, 4] },
  extension: { guess: 1.5, range: [1, 4] },
} as const;
const IN_PLANE = { kind: 'number', guess: 0.3, range: [-0.5, 1.5] } as const;

function placeRecipes({ point, place, of }: Extract<Claim, { kind: 'on' }>): Recipe[] {
  if (place === 'off') return [];
  if (place === 'segment' || place === 'line' || place === 'extension') {
    const make = ({ space, sketch }: Demands) => {
      const along: [PointId, PointId] = [of[0], of[1]];
      const [from, to] = along.map((id) => sketch.point(id));
      if (sketch.points.has(point)) return sketch.point(point);
      return space.lerp(
        from,
        to,
        sketch.unknown({ name: `share ${point}`, kind: 'number', ...SHARES[place], point, along }),
      );
    };
    return [{ point, freedom: 1, make }];
  }
  const make = (demands: Demands) => {
    const { space, sketch } = demands;
    const sides = [of[1], of[of.length - 1]].map((id) => demands.arrow(of[0], id));
    if (sketch.points.has(point)) return sketch.point(point);
    const steps = sides.map((side, i) =>
      space.scaled(side, sketch.unknown({ name: `share${i} ${point}`, ...IN_PLANE, point })),
    );
    return space.total([demands.at(of[0]), ...steps]);
  };
  return [{ point, freedom: 2, make }];
}

/** PF = λ·PC, as vectors, places F. */
function vectorRecipes({ of }: Extract<Claim, { kind: 'equalVectors' }>): Recipe[] {
  return of.flatMap((side, i): Recipe[] => {
    const other = of[1 - i];
    if (side.length !== 1 || side[0].times) return [];
    const [{ from, to: point }] = side;
    if (other.some((part) => part.from === point || part.to === point)) return [];
    return [{ point, freedom: 0, make: (demands) => demands.space.plus(demands.at(from), vectorOf(demands, other)) }];
  });
}

/** A round solid other than the body starts upright, and stays so unless a condition tilts it. */
function axisRecipe(solid: RoundSpec): Recipe {
  const [centre, point] = cornersOf(solid);
  const make = ({ space, sketch }: Demands) => {
    const foot = sketch.point(centre);
    if (sketch.points.has(point)) return sketch.point(point);
    const [x, y, z] = [0, 0, 2].map((guess, i) =>
      sketch.unknown({ name: `axis${i} ${point}`, kind: 'length', guess, point }),
    );
    return space.plus(foot, { x, y, z });
  };
  return { point, freedom: 3, make };
}

function recipesOf(condition: Condition): Recipe[] {
  switch (condition.kind) {
    case 'division':
    case 'centre':
    case 'intersection':
    case 'foot':
      return [{ point: condition.point, freedom: 0, make: (demands) => constructed(demands, condition) }];
    case 'on':
      return placeRecipes(condition);
    case 'equalVectors':
      return vectorRecipes(condition).slice(0, 1);
    case 'cone':
    case 'cylinder':
    case 'coneFrustum':
      return [axisRecipe(condition)];
    case 'fold':
      return condition.turned.map(([from, point]) => ({
        point,
        freedom: -1,
        make: (demands) => turned(demands, condition, from),
      }));
    default:
      return [];
  }
}

const isLetter = (term: Term) => typeof term !== 'string' && term.kind === 'letter';

export function findRecipes(sketch: Sketch, claims: readonly Condition[]): void {
  // What a recipe demands is demanded again when its condition is stated.
  const unheeded = new Demands(sketch);
  const recipes = claims.flatMap((claim) => recipesOf(claim)).sort((a, b) => a.freedom - b.freedom);
  for (const { point, make } of recipes) {
    if (!sketch.pointRecipes.has(point)) sketch.pointRecipes.set(point, () => make(unheeded));
  }
  // A letter that is said to equal something stands for it, and for a number rather than for a part of the figure.
  const meanings = claims.flatMap((claim) => {
    const terms = claim.kind === 'equal' ? claim.of : [];
    return terms
      .filter(isLetter)
      .flatMap(({ name }) => terms.flatMap((term) => (isLetter(term) ? [] : { name, term })));
  });
  for (const { name, term } of meanings.sort((a, b) => flatsIn(a.term).length - flatsIn(b.term).length)) {
    if (!sketch.letterRecipes.has(name)) sketch.letterRecipes.set(name, () => formulaOf(unheeded, term));
  }
}
