import { letterSchema } from '../geometry/model/schema';
import { visibleText } from './typedText';

/** A point's letter as people type it: `s`, `Ａ２`, `A₂`, `A_2`, `B'`. Null if it is none. */
export function readLetter(typed: string): string | null {
  const letter = visibleText(typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s_]/g, '')
    .replace(/['‘’`]/g, '′')
    .replace(/["“”]/g, '′′');
  return letterSchema.safeParse(letter).success ? letter : null;
}
