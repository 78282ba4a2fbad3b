import { Real } from '../exact/Real';

/** Why a text in the canonical signs is no single number. */
export type SyntaxCause =
  'incomplete' | 'brackets' | 'zeroDenominator' | 'root' | 'reach' | 'slashes' | 'mixed' | 'malformed';

/** Unwinds the parser. It never leaves this file. */
class Unreadable extends Error {
  readonly reason: SyntaxCause;

  constructor(reason: SyntaxCause) {
    super(reason);
    this.reason = reason;
  }
}

const TOKEN = /\d+\.?\d*|\.\d+|分之|\S/g;

function divide(top: Real, bottom: Real): Real {
  if (bottom.isZero()) throw new Unreadable('zeroDenominator');
  return top.div(bottom);
}

function parse(text: string): Real {
  const tokens: string[] = text.match(TOKEN) ?? [];
  let next = 0;

  const take = (...signs: string[]): boolean => signs.includes(tokens[next]) && ++next > 0;

  function atom(): Real {
    if (take('π')) return Real.PI;
    if (take('(')) {
      const inner = sum();
      if (!take(')')) throw new Unreadable(next < tokens.length ? 'malformed' : 'brackets');
      return inner;
    }
    const token = tokens[next++];
    if (token === undefined || (token === '.' && next === tokens.length)) throw new Unreadable('incomplete');
    if (!/\d/.test(token)) throw new Unreadable('malformed');
    return Real.ofDigits(token);
  }

  function factor(): Real {
    if (!take('√')) return atom();
    const radicand = tokens[next] === '√' ? null : atom();
    if (!radicand || radicand.sign() < 0) throw new Unreadable('root');
    return radicand.sqrt();
  }

  const factorFollows = (): boolean => ['√', '(', 'π'].includes(tokens[next]);

  /** Factors side by side, as in 2√3. A bracketed fraction after a number, as in 1½, may be a mixed number. */
  function product(): Real {
    let value = factor();
    while (factorFollows()) {
      const bracketed = tokens[next] === '(' && tokens[next + 1] !== '√' && value.isRational();
      const following = factor();
      if (bracketed && following.isRational()) throw new Unreadable(following.isInteger() ? 'malformed' : 'mixed');
      value = value.mul(following);
    }
    return value;
  }

  /** Products and at most one division, from left to right. In 1/2√3 nothing says where the bar ends. */
  function chain(): Real {
    let value = product();
    let divided = false;
    for (;;) {
      if (take('*', '·')) value = value.mul(product());
      else if (!take('/')) return value;
      else {
        value = divide(value, factor());
        if (divided) throw new Unreadable('slashes');
        if (factorFollows()) throw new Unreadable('reach');
        divided = true;
      }
    }
  }

  /** 分之 puts the denominator first. 根号3分之2 is read both as 2/√3 and as √(2/3). */
  function quotient(): Real {
    const start = next;
    const first = chain();
    const before = tokens.slice(start, next);
    if (!take('分之')) return first;
    const top = chain();
    const value = divide(top, first);
    const rootMayReach = before[before.length - 2] === '√' && top.isRational();
    const sameEitherWay = before.length === 2 && top.equals(1);
    if (tokens[next] === '分之') throw new Unreadable('slashes');
    if (before.includes('*') || (rootMayReach && !sameEitherWay)) {
      throw new Unreadable('reach');
    }
    return value;
  }

  function mixedNumber(): Real {
    const whole = quotient();
    if (!take('又')) return whole;
    const part = quotient();
    if (!whole.isInteger() || !part.isRational() || part.compare(1) >= 0) throw new Unreadable('mixed');
    return whole.add(part);
  }

  /** In 2分之1+√5 nothing says where the bar ends. */
  function sum(): Real {
    const start = next;
    const signed = () => (take('-') ? mixedNumber().neg() : (take('+'), mixedNumber()));
    let value = signed();
    while (tokens[next] === '+' || tokens[next] === '-') {
      value = value.add(signed());
      if (tokens.slice(start, next).includes('分之')) throw new Unreadable('reach');
    }
    return value;
  }

  const value = sum();
  if (next < tokens.length) throw new Unreadable(tokens[next] === ')' ? 'brackets' : 'malformed');
  return value;
}

/** The value of text in the signs of `canonicalText`, or why it is malformed or ambiguous. */
export function parseNumber(text: string): Real | SyntaxCause {
  try {
    return parse(text);
  } catch (error) {
    if (error instanceof Unreadable) return error.reason;
    throw error;
  }
}
