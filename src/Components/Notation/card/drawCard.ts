import type { TFunction } from 'i18next';
import { BLANK, type Picture } from '../../../drawing/picture';
import { row, itemsOf, type LabelStyle } from '../../../notation/expr';
import type { Finding } from '../../../notation/phrase';
import { resultOf } from '../../../notation/quantity';
import { colors, space } from '../../../theme/theme';
import type { SceneReport, Wording } from '../../../tools/types';
import type { Runs } from '../flow';
import { phraseRuns, textRuns } from '../phraseRuns';
import { setRuns, type Block } from './setRuns';

/** A card is at least this wide, and a wider one has as many columns of results as fit. */
export const COLUMN_WIDTH = 270;

/** Smaller than on the screen: a card adds to an export's time as it does to its height. */
const SIZES = { headline: 15, body: 13, note: 11 };
const RULE_WIDTH = 0.5;

/** What is given and what was found, without the steps, as a picture to go below a figure. */
export function drawCard(report: SceneReport, width: number, t: TFunction, labelStyle: LabelStyle): Picture {
  const { given, headline, remarks = [], findings, notes = [] } = report;
  const inner = width - 2 * space.l;
  const card: Picture = { ...BLANK, width, height: 0, strokes: [], letterings: [] };
  const set = (runs: Runs, room: number, size = SIZES.body, color: string = colors.ink) =>
    setRuns(runs, room, { size, color, labelStyle });
  const runsOf = (wording: Wording) => (typeof wording === 'string' ? textRuns(wording) : phraseRuns(wording, t));

  /** Blocks side by side, `pitch` apart and centred on one line. */
  function addRow(blocks: Block[], pitch = 0): void {
    const height = Math.max(...blocks.map((block) => block.height)) + space.xs;
    blocks.forEach((block, i) => {
      const [left, top] = [space.l + i * pitch, card.height + (height - block.height) / 2];
      card.letterings.push(...block.texts.map((text) => ({ ...text, x: left + text.x, y: top + text.y })));
    });
    card.height += height;
  }

  card.strokes.push({
    points: [space.l, RULE_WIDTH, width - space.l, RULE_WIDTH],
    color: colors.rule,
    width: RULE_WIDTH,
    dash: null,
  });
  card.height += space.s;
  if (given) addRow([set(runsOf(given), inner)]);
  if (headline) addRow([set(phraseRuns(headline, t), inner, SIZES.headline)]);
  for (const { title, text } of remarks)
    addRow([set([t('classroom.export.remark', { title: t(title) }), ...runsOf(text)], inner)]);

  const columns = Math.max(1, Math.floor(width / COLUMN_WIDTH));
  const pitch = (inner + space.l) / columns;
  for (let i = 0; i < findings.length; i += columns) {
    addRow(
      findings.slice(i, i + columns).map((finding) => set(findingRuns(finding, t), pitch - space.l)),
      pitch,
    );
  }
  for (const note of notes) addRow([set(phraseRuns(note, t), inner, SIZES.note, colors.quiet)]);
  return { ...card, height: Math.ceil(card.height + space.s) };
}

/** A name that ends in notation goes on into its result, so that the sign between them is spaced as in any formula. */
function findingRuns({ name, quantity }: Finding, t: TFunction): Runs {
  const runs = phraseRuns(name, t);
  const last = runs.at(-1);
  const result = resultOf(quantity);
  if (typeof last !== 'object') return [...runs, result];
  return [...runs.slice(0, -1), row([...itemsOf(last), ...itemsOf(result)])];
}
