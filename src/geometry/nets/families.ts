import { contains, type Cell, type Cells } from './cells';

/** The textbook's families of nets, named by the lengths of their rows. */
export const FAMILIES = ['oneFourOne', 'twoThreeOne', 'twoTwoTwo', 'threeThree'] as const;

export type Family = (typeof FAMILIES)[number];

/** The patterns that students learn to spot, because no net holds one. */
export type Flaw = 'block' | 'longRow' | 'notch';

const picture = (...rows: string[]): Cell[] =>
  rows.flatMap((row, r) => [...row].flatMap((sign, c): Cell[] => (sign === '#' ? [[r, c]] : [])));

const FLAWS: [Flaw, Cells][] = [
  ['block', picture('##', '##')],
  ['longRow', picture('#####')],
  ['notch', picture('# #', '###')],
];

export function familyOf(net: Cells): Family {
  if (contains(net, picture('####'))) return 'oneFourOne';
  if (contains(net, picture('###', '  ###'))) return 'threeThree';
  return contains(net, picture('###')) ? 'twoThreeOne' : 'twoTwoTwo';
}

/** Null for the nets, and for the shapes whose failure only folding shows. */
export const flawOf = (cells: Cells): Flaw | null => FLAWS.find(([, pattern]) => contains(cells, pattern))?.[0] ?? null;
