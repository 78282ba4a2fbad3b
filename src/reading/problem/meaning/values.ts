/** Numbers, letters, units and the arithmetic of formulas. */
import { Real } from '../../../exact/Real';
import { flatsIn } from '../../../geometry/conditions/mentions';
import { lengthOf } from '../../../geometry/conditions/terms';
import type { Term, VectorSum } from '../../../geometry/conditions/types';
import { readNumber } from '../../readSize';
import type { Sign, Unit } from '../grammar/syntax';
import type { Context } from './Context';
import { constant } from './sizes';
import { angle, need, only, samples, type Thing, times, unreadable, type Value, value } from './things';

const MILLIMETRES = { mm: 1, cm: 10, dm: 100, m: 1000, km: 1_000_000 };
const QUANTITY_CAPITAL = /^[SVR]/;
const ANGLE_LETTER = /^[αβγθφ]/;
/** No angle of a figure has this many radians, so a larger bare number has only lost its degree sign. */
const FULL_TURN = 7;
/** In characters. Letters may stand for formulas of other letters, so without a bound a term could double in each clause. */
const LONGEST_NUMBER = 13;
const LARGEST_TERM = 1000;

export function numberValue({ survey: { pi } }: Context, text: string): Value {
  // 4/3π is no clearer for π having a value.
  need(!pi || readNumber(text).ok);
  const reading = readNumber(pi ? text.replace(/([\d)])π/g, '$1*π').replace(/π/g, String(pi.toNumber())) : text);
  return reading.ok ? constant(reading.value) : unreadable();
}

export function letterValue(context: Context, name: string): Thing {
  // After a number, m was taken for metres.
  need(name !== context.said.unit);
  return (
    context.said.letters[name] ?? { ...value({ kind: 'letter', name }, 0), angle: ANGLE_LETTER.test(name), fresh: name }
  );
}

/** A thing as a quantity: a segment is its length, and a capital that is no point is an unknown. */
export function asValue(context: Context, thing: Thing): Value {
  if (thing.kind === 'line')
    return value(lengthOf(...thing.ends), 1, { tool: 'measure', kind: 'length', picks: thing.ends });
  if (thing.kind === 'point' && QUANTITY_CAPITAL.test(thing.id) && !context.knows(thing.id))
    return asValue(context, letterValue(context, thing.id));
  if (thing.kind === 'all') return asValue(context, only(samples([thing])));
  if (thing.kind === 'ratio' && thing.parts.length === 2) return arithmetic('/', thing.parts[0], thing.parts[1]);
  return thing.kind === 'value' ? thing : unreadable();
}

/** A value to compute with. From here on its letter is an unknown. */
export function operand(context: Context, thing: Thing): Value {
  const { fresh, ...used } = asValue(context, thing);
  need(
    !used.inverseOf &&
      (typeof used.term === 'string'
        ? used.term.length <= LONGEST_NUMBER
        : JSON.stringify(used.term).length <= LARGEST_TERM),
  );
  if (fresh) context.define(fresh, used);
  return used;
}

/** How many of the problem's own units make this one. */
export function unitFactor(context: Context, { length, power }: Unit): Real {
  need(!context.said.letters[length]);
  context.said.unit ??= length;
  return Real.ratio(MILLIMETRES[length], MILLIMETRES[context.said.unit]).pow(power);
}

export function measured(context: Context, amount: Thing, unit: Unit | 'degree'): Value {
  const plain = operand(context, amount);
  if (unit === 'degree') return { ...plain, angle: true };
  const factor = unitFactor(context, unit);
  return { ...(factor.equals(1) ? plain : arithmetic('*', constant(factor), plain)), power: unit.power };
}

export function asAngle(plain: Value): Value {
  if (plain.angle || plain.fresh || plain.inverseOf) return plain;
  const number = plain.constant ?? unreadable();
  const degrees = number.isRational() && number.compare(FULL_TURN) > 0 ? number : number.mul(180).div(Real.PI);
  return angle(constant(degrees).term);
}

const OPERATIONS = {
  '+': ['add', 'sum'],
  '-': ['sub', 'difference'],
  '*': ['mul', 'product'],
  '/': ['div', 'quotient'],
} as const;

function arithmetic(sign: keyof typeof OPERATIONS, first: Value, second: Value): Value {
  const [method, kind] = OPERATIONS[sign];
  const adds = sign === '+' || sign === '-';
  const isPerPi = sign === '/' && first.angle && second.constant && !second.constant.isRational();
  need(!(first.angle && second.power) && !(second.angle && first.power));
  need(sign !== '*' || !first.angle || !second.angle);
  const [a, b] =
    isPerPi || (adds && (first.angle || second.angle)) ? [asAngle(first), asAngle(second)] : [first, second];
  const power = adds ? Math.max(a.power, b.power) : a.power + (sign === '*' ? b.power : -b.power);
  const result =
    a.constant && b.constant ? constant(a.constant[method](b.constant)) : value({ kind, of: [a.term, b.term] }, 0);
  return { ...result, power, angle: adds ? a.angle : Boolean(a.angle) !== Boolean(b.angle) };
}

const scaled = (sum: VectorSum, factor: Term): VectorSum =>
  sum.map((part) => ({ ...part, times: part.times ? times(factor, part.times) : factor }));

function onVectors(context: Context, sign: Sign, [a, b]: Thing[]): Thing {
  const vector = (sum: VectorSum): Thing => ({ kind: 'vector', sum });
  if (a.kind !== 'vector') return sign === '*' ? onVectors(context, sign, [b, a]) : unreadable();
  if (sign === 'negative') return vector(scaled(a.sum, '-1'));
  if (sign === 'abs') {
    const [{ from, to, times: factor }] = a.sum;
    return a.sum.length > 1 || factor
      ? value({ kind: 'norm', of: a.sum }, 1)
      : asValue(context, { kind: 'line', ends: [from, to], extent: 'segment' });
  }
  if (sign === 'square') return onVectors(context, '*', [a, a]);
  need(b);
  if (b.kind !== 'vector') {
    need(sign === '*' || sign === '/');
    const factor = operand(context, b);
    return vector(scaled(a.sum, (sign === '*' ? factor : arithmetic(sign, constant(Real.ONE), factor)).term));
  }
  if (sign === '*') return value({ kind: 'dot', of: [a.sum, b.sum] }, 2);
  need(sign === '+' || sign === '-');
  return vector([...a.sum, ...(sign === '+' ? b.sum : scaled(b.sum, '-1'))]);
}

/** By the double-angle formulas, which keep the value exact. */
function ofDoubled(sign: 'sin' | 'cos' | 'tan', of: Term): Term {
  const sin = times('2', { kind: 'sin', of }, { kind: 'cos', of });
  const cos: Term = { kind: 'difference', of: [times('2', { kind: 'square', of: { kind: 'cos', of } }), '1'] };
  return sign === 'tan' ? { kind: 'quotient', of: [sin, cos] } : { sin, cos }[sign];
}

function unary(sign: Sign, plain: Value): Value {
  switch (sign) {
    case 'negative':
      return arithmetic('*', constant(Real.of(-1)), plain);
    case 'cube':
      return arithmetic('*', unary('square', plain), plain);
    case 'square':
      // In degrees it would be another number than in radians.
      need(!plain.angle);
      return plain.constant ? arithmetic('*', plain, plain) : value({ kind: sign, of: plain.term }, plain.power * 2);
    case 'sqrt':
      return value({ kind: sign, of: plain.term }, plain.power / 2);
    case 'abs':
      return typeof plain.term === 'object' && plain.term.kind === 'length'
        ? plain
        : { ...value({ kind: sign, of: plain.term }, plain.power, plain.working), angle: plain.angle };
    case 'sin':
    case 'cos':
    case 'tan': {
      const { term, working } = asAngle(plain);
      if (typeof term === 'object' && term.kind === 'product' && term.of.length === 2 && term.of[0] === '2') {
        return value(ofDoubled(sign, term.of[1]), 0);
      }
      return value({ kind: sign, of: term }, 0, working?.tool === 'measure' ? { ...working, asked: sign } : working);
    }
    case 'arcsin':
      return { ...value(plain.term, 0), inverseOf: 'sin' };
    case 'arccos':
      return { ...value(plain.term, 0), inverseOf: 'cos' };
    case 'arctan':
      return { ...value(plain.term, 0), inverseOf: 'tan' };
    default:
      return unreadable();
  }
}

const isCombinedFromSegments = (term: Term) =>
  typeof term === 'object' && ['sum', 'difference', 'product'].includes(term.kind) && flatsIn(term).length > 0;

/** Copied text often loses its arrows, so AB·AC and |AB+AC| are not taken for lengths. Nor is 1·5 taken for 5. */
function meantBy(context: Context, written: Sign, things: Thing[]): Sign {
  const vectors = things.filter(({ kind }) => kind === 'vector').length;
  need(written !== '*' || vectors < 2);
  if (written !== '·' && written !== 'bars') return written;
  const values = vectors > 0 ? [] : things.map((thing) => asValue(context, thing));
  if (written === 'bars') need(values.every(({ power }) => power === 0) || things[0].kind === 'line');
  else need(vectors > 0 || !(values.every(({ power }) => power === 1) || values.every((each) => each.constant)));
  return written === '·' ? '*' : 'abs';
}

export function operate(context: Context, written: Sign, things: Thing[]): Thing[] {
  const sign = meantBy(context, written, things);
  if (things.some(({ kind }) => kind === 'vector')) return [onVectors(context, sign, things)];
  if (sign === '+' && things.length === 1 && things[0].kind === 'areas') return [things[0].total];
  if (sign === '+') {
    const parts = things.map((thing) =>
      thing.kind === 'all' ? value(thing.total ?? unreadable(), 1) : operand(context, thing),
    );
    need(!context.survey.mixesUnits || parts.every(({ power }) => power === parts[0].power));
    // A sum of multiples of segments, or of many, is one of vectors that lost their arrows.
    need(
      parts.length === 1 ||
        !parts.some(({ term, power, constant }) => power === 1 && !constant && isCombinedFromSegments(term)),
    );
    need(parts.length > 1 || things[0].kind === 'all');
    return [parts.reduce((sum, part) => arithmetic(sign, sum, part))];
  }
  if (sign === ':' || sign === '-' || sign === '*' || sign === '/') {
    const parts = things.map((thing) => operand(context, thing));
    need(sign === ':' ? parts.length >= 2 : parts.length === 2);
    return [sign === ':' ? { kind: 'ratio', parts } : arithmetic(sign, parts[0], parts[1])];
  }
  return things.map((thing) =>
    thing.kind === 'all'
      ? { kind: 'all', things: operate(context, sign, thing.things) }
      : unary(sign, operand(context, thing)),
  );
}
