import { withoutMarkup } from './text/normalise';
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

/** A stretch of a problem as plain text, without its TeX or HTML. */
export function shownText(text: string, { start, end }: Span): string {
  return withoutMarkup(text.slice(start, end))
    .text.replace(/([A-Z])(\d)/g, (_, letter: string, digit: string) => letter + SUBSCRIPTS[Number(digit)])
    .replace(/\((\d*√\d+|\d*π|[A-Z₀-₉′]+)\)/g, '$1')
    .replace(/\(([^()+-]+\/[^()+-]+)\)(?![A-Za-z√π(→])/g, '$1')
    .replace(/_?‹|›|[{}]/g, '')
    .replace(/[,;␣→□]|\^[23]/g, (sign) => SHOWN[sign]);
}
