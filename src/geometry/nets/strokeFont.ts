/**
 * Characters as the centre lines of their strokes. Lines turn, hide and print like any others of a figure, which filled
 * glyphs would not. A character is coded as its width and then its lines, with spaces between, in one digit a number.
 */
import type { FaceMark, Outline } from './faceMarks';

/** Printable ASCII, less what JSON must escape and the backtick. */
export const DIGITS = "#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[]^_abcdefghijklmnopqrstuvwxyz{|}~";
/** The side of a Chinese character's square, in the units that the digits count. */
export const EM = DIGITS.length - 1;
export const CODED = /^[#-~]( ([#-~]{2}){2,})+$/;

/** In edges of a face: the size of a character, and the greatest width of several. */
const SIZE = 0.62;
const WIDEST = 0.84;

/** Coded characters side by side in the middle of a square, turned clockwise by some quarter turns. */
export function writtenMark(characters: readonly string[], turns = 0): FaceMark {
  const widths = characters.map((code) => DIGITS.indexOf(code[0]));
  const before = (count: number) => widths.slice(0, count).reduce((sum, width) => sum + width, 0);
  const whole = before(widths.length);
  const scale = Math.min(SIZE / EM, WIDEST / whole);
  const outlineOf = (line: string, left: number): Outline =>
    Array.from({ length: line.length / 2 }, (_, i) => {
      let x = (left + DIGITS.indexOf(line[2 * i])) * scale;
      let y = (DIGITS.indexOf(line[2 * i + 1]) - EM / 2) * scale;
      for (let turn = 0; turn < turns; turn++) [x, y] = [-y, x];
      return [x, y];
    });
  return characters.flatMap((code, i) => {
    const [, ...lines] = code.split(' ');
    return lines.map((line) => outlineOf(line, before(i) - whole / 2));
  });
}
