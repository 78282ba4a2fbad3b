/** Plain text, TeX, HTML and scanned text into the one spelling that the grammar reads. */
import { INVISIBLE, VARIANTS, VULGAR_FRACTION } from '../../typedText';
import { withoutBraces } from './braces';
import { type Replacement, Traced } from './Traced';

type Rule = readonly [RegExp, Replacement];

/** Each sign with its spellings, which spaces part. */
const spellings = (table: Record<string, string>): Map<string, string> =>
  new Map(Object.entries(table).flatMap(([sign, words]) => words.split(' ').map((word) => [word, sign])));

const COMMANDS = spellings({
  '': 'left right displaystyle rm it bf LARGE Large large small big Big quad qquad limits hfill noindent',
  '⊥': 'perp bot',
  '∥': 'parallel',
  '∠': 'angle',
  '△': 'triangle bigtriangleup vartriangle Delta',
  '°': 'circ degree',
  '√': 'sqrt',
  '*': 'times',
  '/': 'div',
  '·': 'cdot bullet',
  '∩': 'cap bigcap',
  '∈': 'in',
  '∉': 'notin',
  '⊂': 'subset subseteq',
  '<': 'lt langle',
  '>': 'gt rangle',
  '≤': 'le leq leqslant',
  '≥': 'ge geq geqslant',
  '≠': 'ne neq',
  '|': 'vert lvert rvert mid',
  ':': 'colon',
  '′': 'prime',
  '→': 'overrightarrow vec rightarrow to',
  '≌': 'cong',
  '▱': 'square Box parallelogram',
  '⊙': 'odot',
  '⌒': 'frown overparen wideparen widehat overarc',
  '§': 'item',
  π: 'pi',
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  θ: 'theta',
  φ: 'phi varphi',
  λ: 'lambda',
  μ: 'mu',
  ...Object.fromEntries(['sin', 'cos', 'tan', 'arcsin', 'arccos', 'arctan'].map((name) => [name, name])),
});

const SIGNS = spellings({
  锥: '雉 椎',
  '∥': '// ‖ ⫽',
  '∥=': '綊',
  '∩': '⋂',
  '≌': '≅',
  '⊥': '丄 ⟂ ┴',
  '△': 'Δ ∆ ▵ ⊿',
  '′': "' ’ ‘",
  '′′': '″',
  '°': 'º ˚ ∘',
  '-': '− ‐ ‑ ‒ – — ―',
  '·': '⋅ ∙ • ・',
  '*': '× ✕',
  '/': '÷ ⁄ ∕',
  ':': '∶ ︰',
  '√': '根号下 根号 sqrt ✓ ✔',
  '≤': '⩽ <=',
  '≥': '⩾ >=',
  '<': '〈 ⟨',
  '>': '〉 ⟩',
  '^2': '²',
  '^3': '³',
  圆: '⊙',
  弧: '⌒',
  平行四边形: '▱',
});

const MARKUP: Rule[] = [
  [INVISIBLE, ''],
  [VARIANTS, ([variant]) => variant.normalize('NFKC')],
  [VULGAR_FRACTION, ([fraction]) => `(${fraction.normalize('NFKC')})`],
  [/[₀-₉]/g, ([digit]) => digit.normalize('NFKC')],
  [/<sup>/g, '^'],
  // In TeX only the first figure is under this root.
  [/\\sqrt ?\d(?=\d)/g, ([root]) => `${root} `],
  [/\^\{[0o]\}|\^o/g, '°'],
  [/\\sqrt\[2?\]/g, '√'],
  [/\\{2,}(?=[a-z]{2})/g, '\\'],
  [/<br ?\/?>|<\/?p>|\\\\(?![a-z])|\\(?:begin|end)\{[a-z]+\}|\\par\b/g, '\n'],
  [/\$|\\[()[\],;:! ]|<\/?(?:sub|sup|i|em)>|<im(?:g|age)_?\d*>|&nbsp;|~|\\hspace\{[^{}]*\}/g, ''],
  [/\\(?:math[a-z]{2,4}|text(?:bf|it|rm)?|boldsymbol|bm|operatorname|overset|stackrel|mbox|mathop)\b/g, ''],
  [/\\\|/g, '∥'],
  [/\\underline|\\_/g, '__'],
  [/\\([A-Z]+\b|[A-Za-z][a-z]*)/g, ([command, name]) => COMMANDS.get(name) ?? command],
];

/** Stands between two numbers that only space parts, so that they are not read as one. */
const GAP = '␣';

const SPACING: Rule[] = [
  [/\\[cdt]?frac ?([\dπ]) ?(\d)?/g, ([, top, bottom]) => `\\frac{${top}}${bottom ? `{${bottom}}` : ''}`],
  [
    /\s+/g,
    ({ 0: space, index, input }) => {
      const [before, after] = [input.charAt(index - 1), input.slice(index + space.length, index + space.length + 3)];
      if (/\d/.test(before) && /^\d/.test(after)) return GAP;
      if (!space.includes('\n')) return '';
      // A scanned line may break anywhere, so a break counts only where a sentence plainly starts.
      const partsParagraphs = space.split('\n').length > 2 && !/[,、:]/.test(before);
      const partsFormulas = /[\d°]/.test(before) && /^[A-Z∠△]/.test(after);
      return partsParagraphs || partsFormulas || /^(?:[求若设当注]|已知|证明|条件|A[.、])/.test(after) ? '。' : '';
    },
  ],
  [new RegExp([...SIGNS.keys()].join('|'), 'g'), ([spelling]) => SIGNS.get(spelling) ?? spelling],
];

const OPTIONS = /(?:\(A\)|A[.:])(?=.*?[^A-Z]B[).:])(?=.*?[^A-Z]C[).:])[^求则为是取□]*$|□。?A、[^求则为是取□]*$/g;
const HEADING =
  /^(?:。|(?:例|第|变式|练习)\d+题?[.、:]?|\d+(?:\.(?!\d)|、)|[([【][^()[\]【】]*(?:\d分|(?:19|20)\d\d|卷|[大小真试]题|模拟|期[中末]|月考)[^()[\]【】]*[)\]】]|\([文理]科?\))+/g;
/** It says nothing where the text has only one unit. */
const UNIT_NOTE = /\(单位:[^()]{1,6}\)/g;
export const unitCount = (text: string): number => new Set(text.match(/[cdkm]?m|[厘分毫千]?米|毫?升/g)).size;
const PICTURE = /\((?:如[下右左]?)?图[\d①-⑳甲乙丙一二]?(?:所示)?\)|图\(\d\)/g;

const LEFTOVERS: Rule[] = [
  [/_{2,}|\(。?\)|▲/g, '□'],
  [/_(?=\d)|\^(?=[°′])|弧(?=弧)/g, ''],
];

const LAYOUT: Rule[] = [
  [HEADING, ''],
  [/\(?注:(?:如果|若)选择[^A-HJ-Z]{0,80}?[计给]分\)?/g, ''],
  // A reminder of what a right or regular prism is.
  [
    /([直正]\S棱[柱锥][A-Z\d-]*)\((?:即|底面[是为]正[三四多][角边]形|侧棱(?:垂直于?底面|[与和]底面垂直)|的\S{0,2}棱柱|[,且])+\)/g,
    ([, solid]) => solid,
  ],
  [/成的?(?:二面)?角\((?:锐角|小于90°)\)/g, '成锐角'],
  [/\(不?包?[含括]端点\)/g, ''],
  [
    OPTIONS,
    ({ 0: options, index, input }) => {
      if (options[0] === '□') return '□';
      return /(?:[□为是=?。.]|等于)$/.test(input.slice(0, index)) ? '' : options;
    },
  ],
  [UNIT_NOTE, ({ 0: note, input }) => (unitCount(input) === 1 ? '' : note)],
  [PICTURE, ([picture]) => (picture[0] === '图' ? `图${picture[2]}` : '')],
  [/\.(?!\d)|[?!]/g, '。'],
];

/** Brackets round a remark, such as (不含端点) or (0<λ<1), make it a clause of its own. */
function withRemarksApart(traced: Traced): Traced {
  const open: number[] = [];
  const apart = new Set<number>();
  for (const { 0: bracket, index } of traced.text.matchAll(/[()]/g)) {
    const start = bracket === '(' ? void open.push(index) : open.pop();
    if (start === undefined || open.length > 0) continue;
    if (/[\u4e00-\u9fff<>≤≥∈∉≠]/.test(traced.text.slice(start, index))) apart.add(start).add(index);
  }
  return apart.size === 0 ? traced : traced.replace(/[()]/g, (match) => (apart.has(match.index) ? ',' : match[0]));
}

const apply = (traced: Traced, rules: readonly Rule[]) => rules.reduce((text, rule) => text.replace(...rule), traced);

export const withoutMarkup = (pasted: string): Traced =>
  apply(withoutBraces(apply(Traced.of(pasted), [...MARKUP, ...SPACING])), LEFTOVERS);

/** The text without its number, score and options, and with one sign for each way of ending a clause. */
export const withoutLayout = (plain: Traced): Traced => withRemarksApart(apply(plain, LAYOUT));
