import type { TextKey } from '../locales/keys';
import type { Expr } from './expr';
import type { Quantity } from './quantity';

/** A sentence without its words: a key of the string table, and what fills each of its {{placeholders}}. */
export interface Phrase {
  key: TextKey;
  /** A string is the user's own text. */
  values?: Record<string, Expr | Phrase | string>;
}

export const phrase = (key: TextKey, values?: Phrase['values']): Phrase => ({ key, values });

const joinedBy =
  (key: TextKey) =>
  <Item extends Expr | Phrase>([head, ...rest]: readonly Item[]): Item | Phrase =>
    rest.reduce((first: Item | Phrase, second) => phrase(key, { first, second }), head);

/** One or more statements, with commas between them. */
export const listOf = joinedBy('common.listed');

/** One or more names, with the comma that a series of nouns takes. */
export const seriesOf = joinedBy('common.series');

/** One or more sentences, run together as a paragraph. */
export const paragraph = joinedBy('common.both')<Phrase>;

/** Why something has no result: a code for programs, and the sentence for the user. */
export interface Failure<Code extends string = string> {
  ok: false;
  error: Code;
  reason: Phrase;
}

/** How the mathematics reports failure. It throws only on a programming error. */
export type Result<Value, Code extends string = string> = { ok: true; value: Value } | Failure<Code>;

export const ok = <Value>(value: Value): { ok: true; value: Value } => ({ ok: true, value });
export const failure = <Code extends string>(error: Code, reason: Phrase): Failure<Code> => ({
  ok: false,
  error,
  reason,
});

/** A named result, such as the area of a section. `id` makes its test id, `measure-<id>`. */
export interface Finding {
  id: string;
  name: Phrase;
  quantity: Quantity;
}

/** What a tool has to say about its figure. */
export interface Report {
  /** The verdict, such as the section's shape, or why there is no result. */
  headline?: Phrase;
  findings: Finding[];
  notes?: Phrase[];
  steps?: Phrase[];
}
