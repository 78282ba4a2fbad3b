import { number } from '../../notation/expr';
import { listOf, type Phrase, phrase, type Report } from '../../notation/phrase';
import type { Cells } from './cells';
import { familyOf, flawOf } from './families';
import { fold, oppositePairs } from './folding';

const facingTexts = (net: Cells, texts: readonly string[]): Phrase[] =>
  oppositePairs(net).flatMap((pair) => {
    const [first, second] = pair.map((cell) => texts[cell]).filter(Boolean);
    if (!first) return [];
    return second ? phrase('nets.facing', { first, second }) : phrase('nets.facingBlank', { first });
  });

/** Whether a shape folds, and how to read the picture of its fold. `texts` are written on its squares. */
export function foldReport(cells: Cells, texts: readonly string[] = []): Report {
  const { missing } = fold(cells);
  const written = texts.some(Boolean);
  if (missing.length === 0) {
    const family = phrase(`nets.families.${familyOf(cells)}`);
    return {
      headline: listOf([phrase('nets.folds'), ...facingTexts(cells, texts)]),
      findings: [],
      notes: [phrase('nets.inFamily', { family }), phrase(written ? 'nets.pairsColoured' : 'nets.pairsAlike')],
    };
  }
  const flaw = flawOf(cells);
  return {
    headline: phrase('nets.doesNotFold'),
    findings: [],
    notes: [
      phrase('nets.doubledAndMissing', { missing: number(missing.length) }),
      ...(flaw ? [phrase(`nets.flaws.${flaw}`)] : []),
    ],
  };
}
