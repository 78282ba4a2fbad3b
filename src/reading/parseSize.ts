import { Exact } from '../exact/Exact';

/** Why a text in the canonical signs is no single number. */
export type SyntaxCause =
  'incomplete' | 'brackets' | 'zeroDenominator' | 'root' | 'reach' | 'slashes' | 'mixed' | 'malformed';

export class Unreadable extends Error {
  readonly reason: SyntaxCause;

  constructor(reason: SyntaxCause) {
    super(reason);
    this.reason = reason;
  }
}

const TOKEN = /\d+\.?\d*|\.\d+|分之|\S/g;

function decimal(token: string): Exact {
  if (!token.includes('.')) return Exact.of(BigInt(token));
  const [whole, places] = token.split('.');
  return Exact.ratio(BigInt(whole + places), 10n ** BigInt(places.length));
}

function divide(top: Exact, bottom: Exact): Exact {
  if (bottom.isZero()) throw new Unreadable('zeroDenominator');
  return top.div(bottom);
}

/** Reads unsigned text in the signs of `canonicalText` as q√n. Throws `Unreadable` where it is malformed or ambiguous. */
export function parseSize(text: string): Exact {
  const tokens: string[] = text.match(TOKEN) ?? [];
  let next = 0;

  const take = (...signs: string[]): boolean => signs.includes(tokens[next]) && ++next > 0;

  function atom(): Exact {
    if (take('(')) {
      const inner = quotient();
      if (!take(')')) throw new Unreadable(next < tokens.length ? 'malformed' : 'brackets');
      return inner;
    }
    const token = tokens[next++];
    if (token === undefined || (token === '.' && next === tokens.length)) throw new Unreadable('incomplete');
    if (!/\d/.test(token)) throw new Unreadable('malformed');
    return decimal(token);
  }

  function factor(): Exact {
    if (!take('√')) return atom();
    const radicand = tokens[next] === '√' ? null : atom();
    if (!radicand?.isRational()) throw new Unreadable('root');
    return radicand.sqrt();
  }

  const factorFollows = (): boolean => tokens[next] === '√' || tokens[next] === '(';

  /** Factors side by side, as in 2√3. A bracketed fraction after a number, as in 1½, may be a mixed number. */
  function product(): Exact {
    let value = factor();
    while (factorFollows()) {
      const bracketed = tokens[next] === '(' && tokens[next + 1] !== '√';
      const following = factor();
      if (bracketed && following.isRational()) throw new Unreadable(following.isInteger() ? 'malformed' : 'mixed');
      value = value.mul(following);
    }
    return value;
  }

  /** Products and at most one division, from left to right. In 1/2√3 nothing says where the bar ends. */
  function chain(): Exact {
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
  function quotient(): Exact {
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

  let value = quotient();
  if (take('又')) {
    const part = quotient();
    if (!value.isInteger() || !part.isRational() || part.compare(1) >= 0) throw new Unreadable('mixed');
    value = value.add(part);
  }
  if (next < tokens.length) throw new Unreadable(tokens[next] === ')' ? 'brackets' : 'malformed');
  return value;
}
