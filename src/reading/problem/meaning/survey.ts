import { Real } from '../../../exact/Real';
import type { PointId } from '../../../geometry/model/types';
import { unitCount } from '../text/normalise';
import { lettersOf } from './things';

/** What is known of the whole text before its first clause is read. */
export interface Survey {
  text: string;
  /** The capitals that it uses. */
  capitals: ReadonlySet<PointId>;
  /** The same, leaving out its uses as the name of a sphere. */
  asPoints: ReadonlySet<PointId>;
  /** Whether it has several units, counting those of its options. */
  mixesUnits: boolean;
  /** Whether it has a point that may not be an end of its segment. */
  excludesEnds: boolean;
  /** Whether it says that a point may be an end of its segment. */
  includesEnds: boolean;
  /** The value that π is to be given. */
  pi?: Real;
}

const NO_ENDS = /不包?[含括]端点|端点除外|除端点/;
const APART = /异于|不同于|不与.{1,8}重合|不重合/;
const GIVEN_PI = /(?:(?:π|圆周率)(?:的值)?取值?|π[=≈])(3(?:\.\d{1,8})?)(?![\d./])/;
const ROUND_SIZE = /(?:周长|面积|[体容]积)[^\d,;。]{0,6}([\d.]{1,12})/g;
/** A radius or diameter is matched only to be passed over, since it is no multiple of π. */
const DECIMAL = /[半直]径[^\d,;。]{0,4}[\d.]+|(\d{1,6}\.\d{1,6})/g;
/** The digits of any multiple of 3.14 are a multiple of this prime. */
const HALF_OF_314 = 157;

/** School problems often give a circumference such as 12.56, and leave it unsaid that π is 3.14. */
function piIn(text: string): string | undefined {
  if (/保留π|含π|用π/.test(text)) return undefined;
  const sizes =
    /[圆球]/.test(text) && !text.includes('π') ? [...text.matchAll(DECIMAL), ...text.matchAll(ROUND_SIZE)] : [];
  const isImplied = sizes
    .map(([, size = '0']) => Number(size.replace('.', '')))
    .some((digits) => digits > 0 && digits % HALF_OF_314 === 0);
  return GIVEN_PI.exec(text)?.[1] ?? (isImplied ? '3.14' : undefined);
}

export function surveyOf(text: string, withOptions: string): Survey {
  const pi = piIn(text);
  const includesEnds = /(?<![不包])(?:包[含括]|含)端点/.test(withOptions);
  return {
    text,
    mixesUnits: unitCount(withOptions) > 1,
    excludesEnds: text.includes('存在')
      ? NO_ENDS.test(withOptions) || APART.test(withOptions)
      : NO_ENDS.test(withOptions) && !includesEnds,
    includesEnds,
    capitals: new Set(lettersOf(text)),
    asPoints: new Set(lettersOf(text.replace(/球[A-Z]\d?′*/g, ''))),
    pi: pi ? Real.ofDigits(pi) : undefined,
  };
}
