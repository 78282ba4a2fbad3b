/** The quantities that a term is reckoned from, each with the tool that works it out. */
import { cornersOf } from '../../geometry/conditions/solids';
import type { Solution } from '../../geometry/conditions/Solution';
import type { Flat, Term } from '../../geometry/conditions/types';
import { measureBetween } from '../../geometry/measures/kinds';
import type { Working } from '../../reading/problem/types';

type Measured = Exclude<Term, string>;

export interface Worked {
  term: Term;
  working: Working;
}

function between(what: 'angleBetween' | 'distance', flats: readonly Flat[]): Working | undefined {
  const measured = measureBetween(what, flats);
  return measured && { tool: 'measure', ...measured };
}

function ofSolid({ name, of }: Extract<Measured, { kind: 'measure' }>): Working | undefined {
  const picks = of && cornersOf(of);
  if (picks && picks.length !== 4) return undefined;
  if (name.startsWith('circum')) return { tool: 'spheres', kind: 'circumscribed', picks };
  if (name.startsWith('in')) return { tool: 'spheres', kind: 'inscribed', picks };
  if (!picks) return { tool: 'viewer' };
  return name === 'volume' ? { tool: 'measure', kind: name, picks } : undefined;
}

function workingOf(term: Measured, solution: Solution): Working | undefined {
  switch (term.kind) {
    case 'length':
    case 'area':
      return term.of.length > 3 ? undefined : { tool: 'measure', kind: term.kind, picks: term.of };
    case 'dihedral':
      return { tool: 'measure', kind: 'dihedralAngle', picks: term.of };
    case 'angleBetween':
    case 'distance':
      return between(term.kind, term.of);
    case 'angle': {
      // The lines of an obtuse angle meet at its supplement.
      const size = solution.valueOf(term);
      const arms = [term.of.slice(0, 2), term.of.slice(1)];
      return size.ok && size.value.toNumber() <= 90 ? between('angleBetween', arms) : undefined;
    }
    case 'measure':
      return ofSolid(term);
    default:
      return undefined;
  }
}

export function quantitiesIn(term: Term, solution: Solution): Worked[] {
  if (typeof term === 'string') return [];
  switch (term.kind) {
    case 'sum':
    case 'product':
    case 'difference':
    case 'quotient':
      return term.of.flatMap((part) => quantitiesIn(part, solution));
    case 'sqrt':
    case 'cbrt':
    case 'square':
    case 'abs':
      return quantitiesIn(term.of, solution);
    case 'cos':
    case 'sin':
    case 'tan': {
      const asked = term.kind;
      return quantitiesIn(term.of, solution).map((each) =>
        each.term === term.of && each.working.tool === 'measure' ? { term, working: { ...each.working, asked } } : each,
      );
    }
    default: {
      const working = workingOf(term, solution);
      return working ? [{ term, working }] : [];
    }
  }
}
