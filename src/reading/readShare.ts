import { shareValue } from '../geometry/model/points';
import { shareSchema } from '../geometry/model/schema';
import { failure, ok, phrase, type Result } from '../notation/phrase';
import { plainText } from '../notation/plainText';
import { shortForm } from '../notation/quantity';
import { readPositive } from './readSize';

/** The share of a segment at which a point divides it in a typed ratio, as a mark stores it: 2 : 3 gives `2/5`. */
export function readShare(firstTyped: string, secondTyped: string): Result<string> {
  const [first, second] = [readPositive(firstTyped), readPositive(secondTyped)];
  if (!first.ok) return first;
  if (!second.ok) return second;
  const share = first.value.div(first.value.add(second.value));
  const text = share.isRational() ? plainText(shortForm(share)) : '';
  // A fraction too long to read is written as a rounded decimal.
  const isKept = shareSchema.safeParse(text).success && shareValue(text).equals(share);
  return isKept ? ok(text) : failure('ratio', phrase('construct.causes.ratio'));
}
