import { Real } from '../../../exact/Real';
import { shareValue } from '../../model/points';
import type { Node } from '../algebra/Graph';
import type { Triple } from '../algebra/Space';
import type { Term, VectorSum } from '../types';
import type { Demands } from './Demands';
import { angleBetween, angleOf, areaOf, circleThrough, dihedral, distanceBetween, perimeterOf } from './flats';
import { measureOf } from './measures';

export const vectorOf = (demands: Demands, sum: VectorSum): Triple =>
  demands.space.total(
    sum.map(({ from, to, times }) => {
      const arrow = demands.arrow(from, to);
      return times ? demands.space.scaled(arrow, formulaOf(demands, times)) : arrow;
    }),
  );

/** A term as a formula in the unknowns. What it needs in order to have a value is added to the demands. */
export function formulaOf(demands: Demands, term: Term): Node {
  const { space, sketch } = demands;
  if (typeof term === 'string') return space.constant(shareValue(term));
  const inner = (each: Term) => formulaOf(demands, each);
  switch (term.kind) {
    case 'pi':
      return space.constant(Real.PI);
    case 'letter':
      return sketch.letter(term.name);
    case 'sum':
    case 'product':
      return space[term.kind](term.of.map(inner));
    case 'difference':
      return space.sub(inner(term.of[0]), inner(term.of[1]));
    case 'quotient': {
      const divisor = inner(term.of[1]);
      const size = space.abs(divisor);
      // A slender solid's areas and volume are tiny beside its height's square and cube, so they are judged as lengths.
      const dimension = space.dimensions[size];
      if (space.known[size] === null)
        demands.guard(dimension === 3 ? space.cbrt(size) : dimension === 2 ? space.sqrt(size) : size);
      return space.div(inner(term.of[0]), divisor);
    }
    case 'tan':
      demands.guard(space.abs(space.cos(inner(term.of))));
      return space.tan(inner(term.of));
    case 'length':
      return space.norm(demands.arrow(...term.of));
    case 'angle': {
      const [a, corner, b] = term.of;
      return angleOf(space, demands.axisOf([corner, a]), demands.axisOf([corner, b]));
    }
    case 'angleBetween':
      return angleBetween(demands, ...term.of);
    case 'dihedral':
      return dihedral(demands, term.of);
    case 'distance':
      return distanceBetween(demands, ...term.of);
    case 'area':
      return areaOf(demands, term.of);
    case 'perimeter':
      return perimeterOf(demands, term.of);
    case 'circleRadius':
      return circleThrough(demands, term.of).radius;
    case 'measure': {
      const isBody = !term.of || JSON.stringify(term.of) === JSON.stringify(sketch.body);
      const solid = isBody ? demands.body : term.of;
      if (solid && solid !== sketch.body) demands.solids.push(solid);
      return (solid && measureOf(demands, solid, term.name)) ?? space.undefined();
    }
    case 'dot':
      return space.dot(vectorOf(demands, term.of[0]), vectorOf(demands, term.of[1]));
    case 'vectorAngle': {
      const [a, b] = term.of.map((sum) => vectorOf(demands, sum));
      for (const vector of [a, b]) demands.guard(space.norm(vector));
      return angleOf(space, a, b);
    }
    case 'norm':
      return space.norm(vectorOf(demands, term.of));
    default:
      return space[term.kind](inner(term.of));
  }
}
