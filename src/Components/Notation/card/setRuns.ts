import type { Font, Text } from '../../../drawing/picture';
import type { MathBox } from '../../../notation/box';
import type { LabelStyle } from '../../../notation/expr';
import { textSize } from '../../../theme/theme';
import { clustersOf, type Runs } from '../flow';
import outlines from './words.generated.json';

/** The regular face of the app's font, in units of a thousandth of an em. `npm run assets:fonts` writes it. */
const WORDS: Readonly<Partial<Record<string, { advance: number; path: string }>>> = outlines;
const EM = 1000;
/** A Chinese character's square, in ems above and below the baseline. */
const SQUARE = { ascent: 0.88, descent: 0.12 };
/** The least room above and below each line, in ems. */
const LEADING = 0.22;

export interface RunStyle {
  size: number;
  color: string;
  labelStyle: LabelStyle;
}

/** A paragraph whose top left corner is the origin. */
export interface Block {
  height: number;
  texts: Text[];
}

interface Piece {
  box: MathBox;
  size: number;
  font?: Font;
}

function wordBox(word: string): MathBox {
  const box: MathBox = { width: 0, ...SQUARE, glyphs: [], rules: [] };
  for (const id of word) {
    box.glyphs.push({ id, x: box.width, y: 0, scaleX: 1 / EM, scaleY: 1 / EM });
    box.width += (WORDS[id]?.advance ?? EM) / EM;
  }
  return box;
}

const widthOf = (pieces: readonly Piece[]) => pieces.reduce((sum, { box, size }) => sum + box.width * size, 0);

/** Words and notation in lines of at most `width`, broken where the screen would. What cannot break shrinks to fit. */
export function setRuns(runs: Runs, width: number, { size, color, labelStyle }: RunStyle): Block {
  const mathSize = (size * textSize.math) / textSize.body;
  const lines: Piece[][] = [];
  // A formula that takes a line of its own is then broken between terms.
  for (const cluster of clustersOf(runs, labelStyle, width / mathSize / 2)) {
    const pieces = cluster.map((part): Piece =>
      typeof part === 'string' ? { box: wordBox(part), size, font: WORDS } : { box: part, size: mathSize },
    );
    const line = lines.at(-1);
    if (line && widthOf(line) + widthOf(pieces) <= width) line.push(...pieces);
    else lines.push(pieces.map((piece) => ({ ...piece, size: piece.size * Math.min(1, width / widthOf(pieces)) })));
  }

  const block: Block = { height: 0, texts: [] };
  for (const line of lines) {
    const reach = (side: 'ascent' | 'descent') =>
      Math.max(SQUARE[side] * size, ...line.map((piece) => piece.box[side] * piece.size)) + LEADING * size;
    const y = block.height + reach('ascent');
    line.forEach((piece, i) => block.texts.push({ ...piece, id: '', x: widthOf(line.slice(0, i)), y, color }));
    block.height = y + reach('descent');
  }
  return block;
}
