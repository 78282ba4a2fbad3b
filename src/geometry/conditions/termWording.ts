/** Terms as the textbook writes them: notation where it has one, and else words. */
import { type Expr, fraction, group, number, points, root, row, symbol, vector } from '../../notation/expr';
import { math, raised } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import { degreesExpr } from '../../notation/realExpr';
import type { Names, PointId } from '../model/types';
import { flatsIn, nameOf } from './mentions';
import { cornersOf, isRound } from './solids';
import type { Condition, Flat, SolidSpec, Term, VectorSum } from './types';

export type Words = Expr | Phrase;

const isExpr = (words: Words): words is Expr => 'kind' in words;
export const asPhrase = (words: Words): Phrase =>
  isExpr(words) ? phrase('conditions.notation', { math: words }) : words;

const piecesOf = (words: Words): Words[] =>
  !isExpr(words) && words.key === 'common.both' ? (Object.values(words.values!) as Words[]).flatMap(piecesOf) : [words];

/** Side by side. Notation that stands together becomes one formula, so that it is spaced as one. */
export function run(...parts: Words[]): Words {
  const merged: Words[] = [];
  for (const part of parts.flatMap(piecesOf)) {
    const last = merged.at(-1);
    if (last && isExpr(last) && isExpr(part)) merged[merged.length - 1] = row([last, part]);
    else merged.push(part);
  }
  return merged.reduce((first, second) => phrase('common.both', { first, second }));
}

export const joined = (parts: readonly Words[], sign: string): Words =>
  run(...parts.flatMap((part, i) => (i ? [symbol(sign), part] : part)));

export const lettersOf = (ids: readonly PointId[], names: Names): Expr => points(...ids.map((id) => nameOf(id, names)));

export const flatWords = (flat: Flat, names: Names): Words =>
  flat.length > 2 ? run(phrase('conditions.plane'), lettersOf(flat, names)) : lettersOf(flat, names);

const NUMERALS = ['n3', 'n4', 'n5', 'n6', 'n7', 'n8', 'n9', 'n10', 'n11', 'n12'] as const;
export const numeral = (count: number): Words =>
  NUMERALS[count - 3] ? phrase(`conditions.numerals.${NUMERALS[count - 3]}`) : number(count);

export function polygonWords(ids: readonly PointId[], names: Names): Words {
  const name = lettersOf(ids, names);
  return ids.length === 3 ? math`△${name}` : phrase('conditions.polygon', { count: numeral(ids.length), name });
}

export function solidPhrase(solid: SolidSpec, names: Names): Phrase {
  if (isRound(solid) || solid.kind === 'polyhedron') {
    const ids = solid.kind === 'cone' ? [solid.apex, solid.centre] : cornersOf(solid);
    return phrase(`conditions.solids.${solid.kind}`, { name: lettersOf(ids, names) });
  }
  const { kind, form, base } = solid;
  const [first, second] = kind === 'pyramid' ? [[solid.apex], base] : [base, solid.top];
  const values = { count: numeral(base.length), name: math`${lettersOf(first, names)}-${lettersOf(second, names)}` };
  if (form === 'box' || form === 'cube' || form === 'parallelepiped')
    return phrase(`conditions.solids.${form}`, values);
  if (form === 'equilateral' && base.length === 3) return phrase('conditions.solids.tetrahedron', values);
  const plain = phrase(`conditions.solids.${kind}`, values);
  return form ? phrase(`conditions.solids.${form}`, { solid: plain }) : plain;
}

const bracketed = (words: Words): Words => (isExpr(words) ? group(words) : phrase('conditions.bracketed', { words }));
const kindOf = (term: Term) => (typeof term === 'string' ? 'number' : term.kind);
const isSum = (term: Term) => kindOf(term) === 'sum' || kindOf(term) === 'difference';

/** The term without its leading minus, if it has one. */
function sizeOf(term: Term): Term | null {
  if (typeof term === 'string') return term[0] === '-' ? term.slice(1) : null;
  const first = term.kind === 'product' && sizeOf(term.of[0]);
  return first ? { kind: 'product', of: [first, ...term.of.slice(1)] } : null;
}

function signedSum(parts: readonly Term[], write: (size: Term, index: number) => Words): Words {
  return run(
    ...parts.flatMap((part, i) => {
      const size = sizeOf(part);
      return [...(size || i ? [symbol(size ? '−' : '+')] : []), write(size ?? part, i)];
    }),
  );
}

const factorWords = (term: Term, names: Names): Words =>
  isSum(term) || sizeOf(term) ? bracketed(termWords(term, names)) : termWords(term, names);

function productWords(factors: readonly Term[], names: Names): Words {
  const [first, ...rest] = factors;
  if (rest.length === 0) return termWords(first, names);
  if (first === '1') return rest.length > 1 ? productWords(rest, names) : factorWords(rest[0], names);
  if (typeof first === 'string' && first.includes('/') && rest.every((each) => ['sqrt', 'pi'].includes(kindOf(each)))) {
    const [top, bottom] = first.split('/');
    return termWords({ kind: 'quotient', of: [{ kind: 'product', of: [top, ...rest] }, bottom] }, names);
  }
  return run(
    ...factors.flatMap((factor, i) => {
      const words = factorWords(factor, names);
      if (i && (!isExpr(words) || ['number', 'quotient', 'product'].includes(kindOf(factor))))
        return [symbol('×'), words];
      return i && flatsIn(factors[i - 1]).length > 0 ? [symbol('·'), words] : words;
    }),
  );
}

export function vectorWords(sum: VectorSum, names: Names): Words {
  if (sum.length === 0) return vector(number(0));
  return signedSum(
    sum.map(({ times = '1' }) => times),
    (size, i) =>
      run(...(size === '1' ? [] : [factorWords(size, names)]), vector(lettersOf([sum[i].from, sum[i].to], names))),
  );
}

export function isAngle(term: Term): boolean {
  if (typeof term === 'string') return false;
  if (term.kind === 'sum' || term.kind === 'difference' || term.kind === 'product') return term.of.some(isAngle);
  if (term.kind === 'measure') return term.name.endsWith('Deg');
  return ['angle', 'angleBetween', 'dihedral', 'vectorAngle'].includes(term.kind);
}

/** A term that stands for an angle, in which a bare number is so many degrees. */
export function angleWords(term: Term, names: Names): Words {
  const words = termWords(term, names);
  return typeof term === 'string' && isExpr(words) ? degreesExpr(words) : words;
}

export function termWords(term: Term, names: Names): Words {
  const size = sizeOf(term);
  if (size) return run(symbol('−'), termWords(size, names));
  if (typeof term === 'string') {
    const [top, bottom] = term.split('/');
    return bottom ? fraction(number(top), number(bottom)) : number(top);
  }
  const between = (sign: string, words: Words) => run(symbol(sign), words, symbol(sign));
  switch (term.kind) {
    case 'pi':
      return symbol('π');
    case 'letter':
      return points(term.name);
    case 'sum':
      return signedSum(term.of, (each) => termWords(each, names));
    case 'difference':
      return joined([termWords(term.of[0], names), factorWords(term.of[1], names)], '−');
    case 'product':
      return productWords(term.of, names);
    case 'quotient': {
      const [top, bottom] = term.of.map((each) => termWords(each, names));
      if (isExpr(top) && isExpr(bottom)) return fraction(top, bottom);
      return joined(
        [
          factorWords(term.of[0], names),
          kindOf(term.of[1]) === 'product' ? bracketed(bottom) : factorWords(term.of[1], names),
        ],
        '÷',
      );
    }
    case 'sqrt':
    case 'cbrt':
    case 'square': {
      const of = termWords(term.of, names);
      if (!isExpr(of)) return phrase(`conditions.${term.kind}`, { of });
      return term.kind === 'square' ? raised(of, number(2)) : root(of, term.kind === 'cbrt');
    }
    case 'cos':
    case 'sin':
    case 'tan': {
      const of = isSum(term.of) ? factorWords(term.of, names) : angleWords(term.of, names);
      return isExpr(of) ? row([symbol(term.kind), of]) : phrase(`conditions.${term.kind}`, { of });
    }
    case 'abs':
      return between('|', termWords(term.of, names));
    case 'norm':
      return between('|', vectorWords(term.of, names));
    case 'length':
      return lettersOf(term.of, names);
    case 'angle':
      return math`∠${lettersOf(term.of, names)}`;
    case 'dihedral': {
      const [p, a, b, q] = term.of.map((id) => lettersOf([id], names));
      return run(phrase('conditions.dihedral'), math`${p}-${a}${b}-${q}`);
    }
    case 'angleBetween':
    case 'distance': {
      const [first, second] = term.of.map((flat) => flatWords(flat, names));
      const isOfPlanes = term.kind === 'angleBetween' && term.of.every((flat) => flat.length > 2);
      return phrase(`conditions.${isOfPlanes ? 'angleOfPlanes' : term.kind}`, { first, second });
    }
    case 'area':
    case 'perimeter':
    case 'circleRadius':
      return phrase(`conditions.${term.kind}`, { of: polygonWords(term.of, names) });
    case 'measure': {
      const { name, of } = term;
      const isRoundOnes = of && isRound(of) && (name === 'slantHeight' || (name === 'radius' && of.kind !== 'sphere'));
      const measure = phrase(isRoundOnes ? `conditions.roundMeasures.${name}` : `conditions.measures.${name}`);
      return of ? phrase('conditions.measureOf', { solid: solidPhrase(of, names), measure }) : measure;
    }
    case 'dot':
      return joined(
        term.of.map((sum) => (sum.length > 1 ? bracketed(vectorWords(sum, names)) : vectorWords(sum, names))),
        '·',
      );
    case 'vectorAngle': {
      const [first, second] = term.of.map((sum) => vectorWords(sum, names));
      return phrase('conditions.angleOfPlanes', { first, second });
    }
  }
}

/** Names a round body in those of its measures that have another word on a polyhedron or a sphere. */
export function ofBody<Item extends Condition | Term>(item: Item, body?: Condition): Item {
  if (!body || !isRound(body) || body.kind === 'sphere') return item;
  return JSON.parse(JSON.stringify(item), (_, part) =>
    part?.kind === 'measure' && ['slantHeight', 'radius'].includes(part.name) ? { of: body, ...part } : part,
  );
}

export const termPhrase = (term: Term, names: Names = {}, body?: Condition): Phrase =>
  asPhrase(termWords(ofBody(term, body), names));
