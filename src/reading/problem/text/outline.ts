/** Parts a normalised text into its stem, its numbered parts and the conditions that it offers for choice. */

/** Offsets in the normalised text. */
export interface Stretch {
  from: number;
  to: number;
}

export interface Section {
  label: string;
  /** Its own text, up to its first sub-part. */
  body: Stretch[];
  /** 条件①, 条件②. */
  offers: (Stretch & { label: string })[];
  sections: Section[];
}

const NUMBERINGS = [
  ['(1)', '(2)', '(3)', '(4)', '(5)', '(6)'],
  ['(Ⅰ)', '(Ⅱ)', '(Ⅲ)', '(Ⅳ)'],
  ['(I)', '(II)', '(III)', '(IV)'],
  ['(i)', '(ii)', '(iii)', '(iv)'],
  ['(ⅰ)', '(ⅱ)', '(ⅲ)', '(ⅳ)'],
  ['①', '②', '③', '④'],
  ['§'],
];

/** A part's number, unless it belongs to a formula or refers back: √(2), 在(1)的条件下, 图①. */
const NUMBER = /(^|[^√/*^=在由图])(\((?:[1-6Ⅰ-Ⅳⅰ-ⅳ]|I{1,3}|IV|i{1,3}|iv)\)|[①-④§])(?![中的问/])/g;
const OFFER = /(?:条件)?([①-④]):?(?![①-④、,这中和两三]|条件|分别)((?:(?!条件[①-④])[^①-④;。])+)/g;
const CHOICE = /选[择取]?出?[一两二]个/;

export const ordinalOf = (label: string): number => Math.max(...NUMBERINGS.map((labels) => labels.indexOf(label)));

function section(text: string, label: string, from: number, to: number): Section {
  const own = text.slice(from, to);
  const found: Section = { label, body: [], offers: [], sections: [] };
  let done = from;
  for (const { 0: whole, 1: mark, 2: words, index } of CHOICE.test(own) ? own.matchAll(OFFER) : []) {
    found.body.push({ from: done, to: from + index });
    done = from + index + whole.length;
    found.offers.push({ label: mark, from: done - words.length, to: done });
  }
  found.body.push({ from: done, to });
  return found;
}

export function outline(text: string): Section {
  const offersChoice = CHOICE.test(text);
  const marks = [...text.matchAll(NUMBER)]
    .map(({ 1: before, 2: label, index }) => ({ label, at: index + before.length }))
    .filter(({ label }) => !(offersChoice && /[①-④]/.test(label)));
  const stem = section(text, '', 0, marks[0]?.at ?? text.length);
  const styleOf = (label: string) => NUMBERINGS.findIndex((labels) => labels.includes(label));
  // Scans mix (I) with (Ⅱ), so both capitals count as one style.
  const isTop = (label: string) => styleOf(label) === styleOf(marks[0].label) || /[IⅠ-Ⅳ]/.test(label);
  marks.forEach(({ label, at }, index) => {
    const parent = isTop(label) ? stem : stem.sections[stem.sections.length - 1];
    const shown = label === '§' ? `(${parent.sections.length + 1})` : label;
    parent.sections.push(section(text, parent.label + shown, at + label.length, marks[index + 1]?.at ?? text.length));
  });
  return stem;
}
