import { parse } from './grammar/parser.generated';
import type { Statement } from './grammar/syntax';
import { Context, type Said, type Survey } from './meaning/Context';
import { interpret } from './meaning/statements';
import { UNREADABLE } from './meaning/things';
import type { Stretch } from './text/outline';
import type { Traced } from './text/Traced';
import type { Clause, Span } from './types';

/** A comma may end a clause or part a list, so a clause is tried across at most this many. */
const MOST_COMMAS = 12;
const LONGEST_CLAUSE = 160;
/** Several times what the longest exam question needs. Past it the rest is left unread, so that no text stalls the app. */
const MOST_ATTEMPTS = 250;
/** Each level of brackets multiplies the parser's work. */
const DEEPEST_BRACKET = 5;
const MOST_BARS = 11;

const ASKS = /求|证明|□|多少|是否|判断|[为是]$/;
const LIST_ITEM =
  /^(?:点|平面|直线|棱)?[^\u4e00-\u9fff=⊥∥<>≤≥∈∩]+(?:[平立]方)?(?:[厘分毫]?米)?(?:[和与及][^\u4e00-\u9fff]+)?$/;
/** The rest of a list of polygons, and what is said of them all. */
const OF_SEVERAL = /^(?:(?:△|[\u4e00-\u9fff]{1,4}形)?(?:[A-Z]\d?){3,}[,、和与]?)+(?:均|都|分别)/;
const PIECE = /[^,;。]+/g;

/** What has been read on the way to one part. */
export interface Progress {
  said: Said;
  unread: readonly { span: Span; text: string }[];
  /** How many of the offered conditions are to be chosen. */
  choose?: number;
}

/** Reads stretches of one text, clause by clause. */
export class ClauseReader {
  /** By where they start. A clause is met once for each choice of conditions. */
  readonly clauses = new Map<number, Clause>();
  private readonly parsed = new Map<string, ReturnType<typeof parse>>();
  private attempts = 0;

  constructor(
    private readonly traced: Traced,
    private readonly survey: Survey,
    private readonly aside: readonly number[],
  ) {}

  read({ from, to }: Stretch, before: Progress): Progress {
    const { text } = this.traced;
    const pieces = [...text.slice(from, to).matchAll(PIECE)].map(({ 0: piece, index }) => ({
      from: from + index,
      to: from + index + piece.length,
    }));
    let progress = before;
    for (let next = 0; next < pieces.length;) {
      const span = this.traced.origin(pieces[next].from, pieces[next].to);
      const found = this.clauseAt(pieces, next, progress.said);
      const clause = found?.span ?? span;
      const words = text.slice(pieces[next].from, pieces[next].to);
      next = found?.next ?? next + 1;
      if (this.aside.includes(span.start)) this.note(clause, 'aside');
      else if (found) {
        const { said, statements } = found;
        const asks = said.questions.length > progress.said.questions.length;
        const says = statements.some(({ kind }) => kind === 'relation' || kind === 'mention' || kind === 'fold');
        this.note(
          clause,
          asks ? 'question' : says || said.conditions !== progress.said.conditions ? 'condition' : 'idle',
        );
        const choice = statements.find((statement) => statement.kind === 'choose');
        progress = { ...progress, said, choose: choice?.count ?? progress.choose };
      } else {
        this.note(span, 'unread');
        progress = withUnread(progress, span, words);
      }
      // A claim ends with its sentence.
      const end = text[pieces[next - 1].to];
      if (end && end !== ',' && progress.said.mood === 'toProve' && !/(?:求证|证明):?$/.test(words)) {
        progress = { ...progress, said: { ...progress.said, mood: before.said.mood } };
      }
    }
    return progress;
  }

  private note(span: Span, role: Clause['role']): void {
    if (this.clauses.get(span.start)?.role !== 'unread') this.clauses.set(span.start, { span, role });
  }

  /** The shortest run of pieces that has a meaning, unless it would leave the end of its list behind. */
  private clauseAt(pieces: readonly Stretch[], first: number, before: Said) {
    const { text } = this.traced;
    let found: { said: Said; statements: Statement[]; span: Span; next: number } | undefined;
    for (let last = first; last < pieces.length && last <= first + MOST_COMMAS; last++) {
      const words = text.slice(pieces[first].from, pieces[last].to);
      const parsed = this.parse(words);
      if (!parsed) break;
      const span = this.traced.origin(pieces[first].from, pieces[last].to);
      const said = parsed.peg$success && this.meaningOf(parsed.peg$result, before, span);
      if (said) found = { said, statements: parsed.peg$result, span, next: last + 1 };
      const following = pieces[last + 1];
      if (!following || text[pieces[last].to] !== ',') break;
      const isListHead =
        said &&
        parsed.peg$result.at(-1)?.kind === 'mention' &&
        !words.endsWith('中') &&
        OF_SEVERAL.test(text.slice(following.from));
      if (
        said
          ? !isListHead && !this.goesOn(pieces, last + 1, said)
          : !parsed.peg$success && parsed.peg$maxFailPos < words.length
      )
        break;
    }
    return found;
  }

  /** Whether a piece is a bare name or number that starts no clause of its own. */
  private goesOn(pieces: readonly Stretch[], index: number, said: Said): boolean {
    const words = this.traced.text.slice(pieces[index].from, pieces[index].to);
    return LIST_ITEM.test(words) && !this.clauseAt(pieces, index, said);
  }

  private parse(words: string) {
    if (++this.attempts > MOST_ATTEMPTS || words.length > LONGEST_CLAUSE || isTooDeep(words)) return undefined;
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

function withUnread({ said, unread, choose }: Progress, span: Span, text: string): Progress {
  const questions = ASKS.test(text) ? [...said.questions, { kind: 'unread', span } as const] : said.questions;
  // What follows an unread 求证 is still its claim.
  const mood = /求证|证明/.test(text) ? 'toProve' : said.mood;
  return { said: { ...said, questions, mood, subject: [] }, unread: [...unread, { span, text }], choose };
}
