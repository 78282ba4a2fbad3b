/** Parts a normalised text into its stem, its numbered parts and the conditions that it offers for choice. */

/** Offsets in the normalised text. */
export interface Stretch {
  from: number;
  to: number;
}

/** The words of 条件①. `at` is where its label starts. */
export interface Offer extends Stretch {
  label: string;
  at: number;
}

export interface Section {
  label: string;
  /** Its own text, up to its first sub-part. */
  body: Stretch[];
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
const OFFER =
  /(?:条件)?([①-④]):?(?![①-④、,这中和两三]|条件|分别)((?:(?!条件[①-④]|这?[两三]个条件|中任?选)[^①-④;。])+)/g;
/** Each part is solved by itself. Numbers past this many stay in the text, where they are not understood. */
const MOST_PARTS = 12;
const CHOICE = /选[择取]?出?[一两二]个/;

export const ordinalOf = (label: string): number => Math.max(...NUMBERINGS.map((labels) => labels.indexOf(label)));

function section(label: string, { from, to }: Stretch, offers: readonly Offer[]): Section {
  const within = offers.filter(({ at }) => at >= from && at < to);
  const body = [...within, undefined].map((next, index) => ({
    from: within[index - 1]?.to ?? from,
    to: next?.at ?? to,
  }));
  return { label, body, sections: [] };
}

export function outline(text: string): { stem: Section; offers: Offer[] } {
  const offersChoice = CHOICE.test(text);
  const offers = [...(offersChoice ? text.matchAll(OFFER) : [])].map(({ 0: whole, 1: label, 2: words, index: at }) => ({
    label,
    at,
    from: at + whole.length - words.length,
    to: at + whole.length,
  }));
  const marks = [...text.matchAll(NUMBER)]
    .map(({ 1: before, 2: label, index }) => ({ label, at: index + before.length }))
    .filter(({ label }) => !(offersChoice && /[①-④]/.test(label)))
    .slice(0, MOST_PARTS);
  const stem = section('', { from: 0, to: marks[0]?.at ?? text.length }, offers);
  const styleOf = (label: string) => NUMBERINGS.findIndex((labels) => labels.includes(label));
  // Scans mix (I) with (Ⅱ), so both capitals count as one style.
  const isTop = (label: string) => styleOf(label) === styleOf(marks[0].label) || /[IⅠ-Ⅳ]/.test(label);
  marks.forEach(({ label, at }, index) => {
    const current = stem.sections[stem.sections.length - 1];
    const parent =
      isTop(label) || (current.sections.length === 0 && ordinalOf(label) > 0 && !/[①-④iⅰ-ⅳ]/.test(label))
        ? stem
        : current;
    const shown = label === '§' ? `(${parent.sections.length + 1})` : label;
    parent.sections.push(
      section(parent.label + shown, { from: at + label.length, to: marks[index + 1]?.at ?? text.length }, offers),
    );
  });
  return { stem, offers };
}
