import type { TFunction } from 'i18next';
import type { Expr } from '../../notation/expr';
import { readMath } from '../../notation/math';
import type { Phrase } from '../../notation/phrase';
import type { Runs } from './flow';

/** A phrase in the table's words. Given no values, i18next leaves the {{placeholders}} for the notation to fill. */
export function phraseRuns({ key, values }: Phrase, t: TFunction): Runs {
  const parts = t(key).split(/\{\{(\w+)\}\}/);
  return parts.flatMap((part, i): (string | Expr)[] => {
    if (i % 2 === 0) return part ? [part] : [];
    const value = values?.[part];
    if (value === undefined) throw new RangeError(`${key} needs a value for ${part}`);
    return typeof value !== 'string' && 'key' in value ? [...phraseRuns(value, t)] : [value];
  });
}

/** Bundled text, which has its notation in source form between dollar signs. */
export const textRuns = (text: string): Runs => text.split('$').map((part, i) => (i % 2 ? readMath(part) : part));
