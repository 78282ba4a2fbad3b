import { withoutMarkup } from './text/normalise';
import type { Traced } from './text/Traced';
import type { Span } from './types';

const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';
const SHOWN: Record<string, string> = {
  ',': '，',
  ';': '；',
  '^2': '²',
  '^3': '³',
  '␣': ' ',
  '→': '向量',
  '□': '____',
};

/** A screen shows many spans of one text. */
let last: { text: string; plain: Traced } | undefined;

/** A stretch of a problem as plain text, without its TeX or HTML. */
export function shownText(text: string, span: Span): string {
  // The whole text is rewritten, since a span may part a brace from its partner.
  if (last?.text !== text) last = { text, plain: withoutMarkup(text) };
  return last.plain
    .within(span)
    .replace(/([A-Z])(\d)/g, (_, letter: string, digit: string) => letter + SUBSCRIPTS[Number(digit)])
    .replace(/\(([A-Z₀-₉′]+)\)(?=\/)|(\/)\(([A-Z₀-₉′]+)\)/g, '$1$2$3')
    .replace(/(^|[=\u4e00-\u9fff])\(([^()+-]+\/(?:[^()+-]+|\([^()]+\)))\)(?=$|[=,.;。\u4e00-\u9fff])/g, '$1$2')
    .replace(/\((\([^()]+\))\)/g, '$1')
    .replace(/([\u4e00-\u9fff]):/g, '$1：')
    .replace(/([.;?。])。+/g, '$1')
    .replace(/_?‹|›|向量(?=→)/g, '')
    .replace(/[,;␣→□]|\^[23]/g, (sign) => SHOWN[sign]);
}
