import type { MathBox } from '../../notation/box';
import type { Expr, LabelStyle } from '../../notation/expr';
import { joined, layoutTerms } from '../../notation/layout';
import { emptyBox, place } from '../../notation/layoutBoxes';
import { plainText } from '../../notation/plainText';

/** A sentence: words and notation in turn. */
export type Runs = readonly (string | Expr)[];

/** What stays together on one line. */
export type Cluster = (string | MathBox)[];

/** The space between a word and notation, in ems. */
const WORD_GAP = 0.16;
/** Chinese may break after any character. Taking two at a time halves the native views, at little cost to the margin. */
const CLUSTER_LENGTH = 2;

/** A first term narrower than this, in ems, stays with the next: a line that began with its = would seem to continue the last. */
const NAME_WIDTH = 3;

/** Punctuation that may not start a line, and that may not end one. */
const CLOSING = /^[\s,.;:!?)\u2019\u201d\u2026\u3001\u3002\u300b\u300d\uff01\uff09\uff0c\uff0e\uff1a\uff1b\uff1f]/;
const OPENING = /[(\u2018\u201c\u300a\u300c\uff08]$/;
const UNBREAKABLE = /[!-~\u00c0-\u024f]+|[^]/gu;

/** Notation in as few pieces as possible of at most `widest` ems, parted between terms. */
export function piecesOf(expr: Expr, style: LabelStyle, widest: number): MathBox[] {
  const pieces: MathBox[][] = [];
  let width = Infinity;
  for (const [index, term] of layoutTerms(expr, style).entries()) {
    const afterName = index === 1 && width < NAME_WIDTH;
    width += term.width;
    if (width > widest && !afterName) {
      pieces.push([]);
      width = term.width;
    }
    pieces[pieces.length - 1].push(term);
  }
  return pieces.map(joined);
}

function spaced(box: MathBox, before: boolean, after: boolean): MathBox {
  const padded = place(emptyBox(), box, before ? WORD_GAP : 0);
  return { ...padded, width: padded.width + (after ? WORD_GAP : 0) };
}

const isWord = (text: string | Expr | undefined, at: 0 | -1): boolean =>
  typeof text === 'string' && !CLOSING.test(text.at(at) ?? ' ') && !OPENING.test(text.at(at) ?? '');

/** Joins neighbouring strings, which nested phrases leave. */
function merged(runs: Runs): Runs {
  const result: (string | Expr)[] = [];
  for (const run of runs) {
    const last = result.at(-1);
    if (typeof run === 'string' && typeof last === 'string') result[result.length - 1] = last + run;
    else result.push(run);
  }
  return result;
}

/** Parts a sentence where a line may break. */
export function clustersOf(sentence: Runs, style: LabelStyle, widest: number): Cluster[] {
  const runs = merged(sentence).map((run) => (typeof run === 'string' ? run.trim() : run));
  const units = runs.flatMap((run, i): Cluster => {
    if (typeof run === 'string') return run.match(UNBREAKABLE) ?? [];
    return piecesOf(run, style, widest).map((piece, k, { length }) =>
      spaced(piece, k === 0 && isWord(runs[i - 1], -1), k === length - 1 && isWord(runs[i + 1], 0)),
    );
  });

  const clusters: Cluster[] = [];
  for (const unit of units) {
    const cluster = clusters.at(-1) ?? [];
    const last = cluster.at(-1);
    const closes = typeof unit === 'string' && CLOSING.test(unit) && last !== undefined;
    const opened = typeof last === 'string' && OPENING.test(last);
    if (typeof last === 'string' && typeof unit === 'string') {
      const fits = cluster.length === 1 && last.length < CLUSTER_LENGTH && !OPENING.test(unit);
      if (closes || opened || fits) cluster[cluster.length - 1] += unit;
      else clusters.push([unit]);
    } else if (closes || opened) cluster.push(unit);
    else clusters.push([unit]);
  }
  return clusters;
}

/** A sentence as a screen reader gets it. */
export const plainRuns = (runs: Runs, style: LabelStyle): string =>
  runs
    .map((run) => (typeof run === 'string' ? run : plainText(run, style)))
    .join('')
    .trim();
