import { number } from '../../notation/expr';
import { phrase, type Report } from '../../notation/phrase';
import type { Cells } from './cells';
import { familyOf, flawOf } from './families';
import { fold } from './folding';

/** Whether a shape folds, and how to read the picture of its fold. */
export function foldReport(cells: Cells): Report {
  const { missing } = fold(cells);
  if (missing.length === 0) {
    const family = phrase(`nets.families.${familyOf(cells)}`);
    return {
      headline: phrase('nets.folds'),
      findings: [],
      notes: [phrase('nets.inFamily', { family }), phrase('nets.pairsAlike')],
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
