import type { Traced } from './Traced';

const BRACE = /(\\[cdt]?frac|[√_])?\{|\}/g;
/** What needs no brackets above a fraction's bar. */
const SIMPLE = /^(?:[\d.]+|\d*√\{?\d+\}?|\d*π|(?:[A-Z]\d?){1,2})$/;

type Role = 'top' | 'bottom' | '√' | '_' | 'group';

function signsFor(role: Role, body: string): [string, string] {
  const [open, close] = (role === 'top' ? SIMPLE.test(body) : /^[\d.]+$/.test(body)) ? ['', ''] : ['(', ')'];
  if (role === 'top') return [`(${open}`, `${close}/`];
  if (role === 'bottom') return [open, `${close})`];
  if (role === '√') return [`√${open}`, close];
  return role === '_' && body.length > 1 ? ['_‹', '›'] : [role === '_' ? '_' : '', ''];
}

/** Writes TeX's groups in line: \frac{a+1}{2} as ((a+1)/2), and S_{△ABC} as S_‹△ABC›. A brace without its partner stays. */
export function withoutBraces(traced: Traced): Traced {
  const { text } = traced;
  const signs = new Map<number, string>();
  const open: { role: Role; at: number; body: number }[] = [];
  let bottomAt = -1;
  for (const { 0: brace, 1: lead, index } of text.matchAll(BRACE)) {
    if (brace !== '}') {
      const role = lead === '√' || lead === '_' ? lead : lead ? 'top' : index === bottomAt ? 'bottom' : 'group';
      open.push({ role, at: index, body: index + brace.length });
      continue;
    }
    const group = open.pop();
    if (!group) continue;
    const [before, after] = signsFor(group.role, text.slice(group.body, index));
    signs.set(group.at, before).set(index, after);
    if (group.role === 'top') bottomAt = index + 1;
  }
  return traced.replace(BRACE, ({ 0: brace, index }) => signs.get(index) ?? brace);
}
