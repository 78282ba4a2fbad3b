/** Conditions as the textbook writes them. */
import { symbol } from '../../notation/expr';
import { listOf, type Phrase, phrase, seriesOf } from '../../notation/phrase';
import type { Names, PointId } from '../model/types';
import { equal, lengthOf } from './terms';
import {
  angleWords,
  asPhrase,
  flatWords,
  isAngle,
  joined,
  lettersOf,
  numeral,
  ofBody,
  polygonWords,
  run,
  solidPhrase,
  termWords,
  vectorWords,
  type Words,
} from './termWording';
import type { Claim, Condition, Shape, Term } from './types';

const SIGNS = { perpendicular: '⊥', parallel: '∥', equal: '=', less: '<', atMost: '≤' };
const TRIANGLES: Partial<Record<Shape, Shape | 'triangle'>> = { polygon: 'triangle', regular: 'equilateralTriangle' };

function isProperFraction(term: Term): boolean {
  const [top, bottom = 1] = typeof term === 'string' ? term.split('/').map(Number) : [0];
  return top > 0 && top < bottom;
}

function divisionWords({ point, from, to, share }: Extract<Claim, { kind: 'division' }>, names: Names): Words {
  const values = { point: lettersOf([point], names), of: lettersOf([from, to], names) };
  if (share === '1/2' || share === '0.5') return phrase('conditions.midpoint', values);
  if (!isProperFraction(share)) {
    return conditionWords({ kind: 'equalVectors', of: [[{ from, to: point }], [{ from, to, times: share }]] }, names);
  }
  const lengths = equal(lengthOf(from, point), { kind: 'product', of: [share, lengthOf(from, to)] });
  return listOf([phrase('conditions.on.segment', values), conditionWords(lengths, names)]);
}

function conditionWords(condition: Condition, names: Names): Words {
  const letters = (...ids: PointId[]) => lettersOf(ids, names);
  const each = (ids: readonly PointId[]) => seriesOf(ids.map((id) => letters(id)));
  const flat = (ids: PointId[]) => flatWords(ids, names);
  const point = letters(...('point' in condition ? [condition.point] : []));
  switch (condition.kind) {
    case 'shape': {
      const { shape, of, at } = condition;
      const name = of.length === 3 ? polygonWords(of, names) : letters(...of);
      const key = (of.length === 3 && TRIANGLES[shape]) || shape;
      const is = phrase('conditions.is', {
        name,
        shape: phrase(`conditions.shapes.${key}`, { count: numeral(of.length) }),
      });
      if (!at || of.length > 3 || key === 'equilateralTriangle' || key === 'triangle') return is;
      const [p, q] = of.filter((id) => id !== at);
      const detail =
        shape === 'isoscelesTriangle'
          ? equal(lengthOf(at, p), lengthOf(at, q))
          : equal({ kind: 'angle', of: [p, at, q] }, '90');
      return listOf([is, conditionWords(detail, names)]);
    }
    case 'perpendicular':
    case 'parallel':
      return joined(condition.of.map(flat), SIGNS[condition.kind]);
    case 'coplanar':
    case 'collinear':
      return phrase(`conditions.${condition.kind}`, { points: each(condition.of) });
    case 'on': {
      const { place, of } = condition;
      const isPolygon = place === 'inside' || place === 'circle';
      const key = place === 'off' && of.length === 2 ? 'offLine' : place;
      return phrase(`conditions.on.${key}`, { point, of: isPolygon ? polygonWords(of, names) : letters(...of) });
    }
    case 'onRim':
    case 'onSphere':
      return phrase(`conditions.${condition.kind}`, { point, centre: letters(condition.centre) });
    case 'division':
      return divisionWords(condition, names);
    case 'centre': {
      const { of, which = of.length === 3 ? 'centroid' : 'centre' } = condition;
      if (of.length === 2) return phrase('conditions.midpoint', { point, of: letters(...of) });
      return phrase(`conditions.centres.${which}`, { point, of: polygonWords(of, names) });
    }
    case 'aboveCentre':
      return phrase('conditions.aboveCentre', { point, of: letters(...condition.of) });
    case 'intersection':
      return run(flat(condition.line), symbol('∩'), flat(condition.with), symbol('='), point);
    case 'foot': {
      const upright = joined([letters(condition.from, condition.point), flat(condition.on)], '⊥');
      return phrase('conditions.foot', { upright, point });
    }
    case 'sameSide':
    case 'oppositeSides':
      return phrase(`conditions.${condition.kind}`, { points: each(condition.points), of: flat(condition.of) });
    case 'equal':
    case 'less':
    case 'atMost': {
      const write = condition.of.some(isAngle) ? angleWords : termWords;
      return joined(
        condition.of.map((term) => write(term, names)),
        SIGNS[condition.kind],
      );
    }
    case 'ratio': {
      const sides = [condition.of, condition.to].map((terms) => terms.map((term) => termWords(term, names)));
      return run(joined(sides[0], ':'), symbol('='), joined(sides[1], ':'));
    }
    case 'equalVectors':
      return run(vectorWords(condition.of[0], names), symbol('='), vectorWords(condition.of[1], names));
    case 'fold': {
      const { flat: outline, about, turned } = condition;
      const [from, to] = [0, 1].map((end) => each(turned.map((pair) => pair[end])));
      const keepsLetters = turned.every((pair) => pair[0] === `_${pair[1]}`);
      const values = { flat: polygonWords(outline, names), about: letters(...about), from, to };
      return phrase(keepsLetters ? 'conditions.fold' : 'conditions.foldTo', values);
    }
    default:
      return solidPhrase(condition, names);
  }
}

export const conditionPhrase = (condition: Condition, names: Names = {}, body?: Condition): Phrase =>
  asPhrase(conditionWords(ofBody(condition, body), names));
