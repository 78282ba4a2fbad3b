import { parse } from './grammar/parser.generated';
import type { Statement } from './grammar/syntax';
import { Context, type Said } from './meaning/Context';
import { interpret } from './meaning/statements';
import type { Survey } from './meaning/survey';
import { UNREADABLE } from './meaning/things';
import { suppositionsIn } from './suppositions';
import type { Stretch } from './text/outline';
import type { Traced } from './text/Traced';
import type { Clause, Span } from './types';

/** A comma may end a clause or part a list, so a clause is tried across at most this many. */
const MOST_COMMAS = 12;
const LONGEST_CLAUSE = 160;
const LONGEST_LIST = 40;
/** Several times what the longest exam question needs. Past it the rest is left unread, so that no text stalls the app. */
const MOST_WORK = 4000;
/** Work is counted in characters parsed, and each attempt costs this many more. */
const ATTEMPT = 20;
/** Each level of brackets multiplies the parser's work. */
const DEEPEST_BRACKET = 5;
const MOST_BARS = 11;

const ASKS = /求|证明|□|多少|是否|判断|[为是]$/;
/** The rest of a list of polygons, and what is said of them all. */
const OF_SEVERAL = /^(?:[A-Z\d′△,、和与]|[四三][边角]形)+(?:均|都|分别)/;
const PIECE = /[^,;。]+/g;

/** What has been read on the way to one part. */
export interface Progress {
  said: Said;
  unread: readonly { span: Span; text: string }[];
  suppositions: readonly Span[];
  /** How many of the offered conditions are to be chosen. */
  choose?: number;
}

interface Found {
  said: Said;
  statements: Statement[];
  /** Its last piece. */
  last: number;
}

/** Reads stretches of one text, clause by clause. */
export class ClauseReader {
  /** By where they start. A clause is met once for each choice of conditions. */
  readonly clauses = new Map<number, Clause>();
  private readonly parsed = new Map<string, ReturnType<typeof parse>>();
  private work = 0;

  constructor(
    private readonly traced: Traced,
    private readonly survey: Survey,
    private readonly aside: readonly number[],
  ) {}

  read({ from, to }: Stretch, start: Progress): Progress {
    const pieces = [...this.traced.text.slice(from, to).matchAll(PIECE)].map(({ 0: piece, index }) => ({
      from: from + index,
      to: from + index + piece.length,
    }));
    let progress = start;
    let previous: { first: number; before: Progress } | undefined;
    for (let next = 0; next < pieces.length;) {
      let current = { first: next, before: progress };
      let found = this.clauseAt(pieces, next, next, progress.said);
      if (!found && previous) {
        // It may be the end of a list in the clause before, which made sense without it.
        found = this.clauseAt(pieces, previous.first, next, previous.before.said);
        if (found) current = previous;
      }
      const stretch = { from: pieces[current.first].from, to: pieces[found?.last ?? next].to };
      progress = this.take(stretch, found, current.before);
      if (progress.said.mood === 'toProve' && this.endsClaim(stretch)) {
        progress = { ...progress, said: { ...progress.said, mood: start.said.mood } };
      }
      previous = found && current;
      next = (found?.last ?? next) + 1;
    }
    if (progress.unread.length > 0) return progress;
    const supposed = suppositionsIn(this.traced, { from, to }, progress.said);
    return { ...progress, suppositions: [...start.suppositions, ...supposed] };
  }

  private take({ from, to }: Stretch, found: Found | undefined, before: Progress): Progress {
    const span = this.traced.origin(from, to);
    const role = this.aside.includes(span.start) ? 'aside' : found ? roleOf(found, before.said) : 'unread';
    if (this.clauses.get(span.start)?.role !== 'unread') this.clauses.set(span.start, { span, role });
    if (role === 'aside') return { ...before, said: passedOver(before.said, this.traced.text.slice(from, to)) };
    if (!found) return withUnread(before, span, this.traced.text.slice(from, to));
    const choice = found.statements.find((statement) => statement.kind === 'choose');
    return { ...before, said: found.said, choose: choice?.count ?? before.choose };
  }

  /** A claim ends with its sentence, or where something new is supposed. */
  private endsClaim({ from, to }: Stretch): boolean {
    const { text } = this.traced;
    return (
      /^(?:。|;(?:[若当设]|已知|如果))/.test(text.slice(to, to + 3)) && !/(?:求证|证明):?$/.test(text.slice(from, to))
    );
  }

  /** The shortest run of pieces from `first` to at least `least` that has a meaning. */
  private clauseAt(pieces: readonly Stretch[], first: number, least: number, before: Said): Found | undefined {
    const { text } = this.traced;
    const { from } = pieces[first];
    let found: Found | undefined;
    for (let last = least; last < pieces.length && last <= first + MOST_COMMAS; last++) {
      if (last > first && text[pieces[last - 1].to] !== ',') break;
      const { to } = pieces[last];
      const parsed = this.parse(text.slice(from, to));
      // More text mends nothing where the parser never came to the end of this much.
      if (!parsed || (!parsed.peg$success && parsed.peg$maxFailPos < to - from)) break;
      const said = parsed.peg$success && this.meaningOf(parsed.peg$result, before, this.traced.origin(from, to));
      if (!said) continue;
      found = { said, statements: parsed.peg$result, last };
      const isBare = found.statements.at(-1)?.kind === 'mention' && text[to - 1] !== '中';
      if (!isBare || !OF_SEVERAL.test(text.slice(to + 1, to + LONGEST_LIST))) break;
    }
    return found;
  }

  private parse(words: string) {
    this.work += words.length + ATTEMPT;
    if (this.work > MOST_WORK || words.length > LONGEST_CLAUSE || isTooDeep(words)) return undefined;
    const parsed = this.parsed.get(words) ?? parse(words, { peg$library: true });
    this.parsed.set(words, parsed);
    return parsed;
  }

  private meaningOf(statements: readonly Statement[], before: Said, span: Span): Said | undefined {
    const context = new Context(this.survey, before, span);
    try {
      interpret(context, statements);
      return context.said;
    } catch (error) {
      if (error === UNREADABLE) return undefined;
      throw error;
    }
  }
}

function isTooDeep(words: string): boolean {
  let depth = 0;
  return (
    (words.match(/[()]/g) ?? []).some((bracket) => (depth += bracket === '(' ? 1 : -1) > DEEPEST_BRACKET) ||
    words.split('|').length > MOST_BARS
  );
}

function roleOf({ said, statements }: Found, before: Said): Clause['role'] {
  if (said.questions.length > before.questions.length) return 'question';
  const says = said.conditions !== before.conditions || statements.some(({ kind }) => kind === 'relation');
  return says ? 'condition' : 'idle';
}

/** What follows a clause that was not read must not be taken to speak of what came before it, nor a claim for a given. */
const passedOver = (said: Said, text: string): Said => ({
  ...said,
  subject: [],
  mood: /求证|证明/.test(text) ? 'toProve' : said.mood,
});

function withUnread(before: Progress, span: Span, text: string): Progress {
  const said = passedOver(before.said, text);
  if (ASKS.test(text)) said.questions = [...said.questions, { kind: 'unread', span }];
  return { ...before, said, unread: [...before.unread, { span, text }] };
}
