// The table takes most of a megabyte, so only the dialog in which faces are written imports this.
import characters from './faceCharacters.generated.json';

const STROKES: Readonly<Partial<Record<string, string>>> = characters;

/** Enough for 2x+10 or 3x−2y. */
export const FACE_LIMIT = 5;

/** A fault comes with the character at which reading stopped. */
export type FaceReading = { text: string; strokes: string[] } | { fault: 'tooLong' | 'unknown'; character: string };

/** Only full-width forms are folded, since NFKC would also turn x² into x2 and ① into 1. */
const tidied = (typed: string) =>
  typed
    .replace(/[！-～]/g, (sign) => sign.normalize('NFKC'))
    .replace(/[−–—]/g, '-')
    .replaceAll('。', '.')
    .replace(/\s|\ufe0f/g, '');

/** What was typed for one face of a net, with the strokes of each character. */
export function readFace(typed: string): FaceReading {
  const text = tidied(typed);
  const strokes: string[] = [];
  for (const character of text) {
    const code = STROKES[character];
    if (!code) return { fault: 'unknown', character };
    if (strokes.push(code) > FACE_LIMIT) return { fault: 'tooLong', character };
  }
  return { text, strokes };
}

/** A phrase that is typed into one field and has a character for every face is dealt out among them. */
export function dealtOut(typed: readonly string[]): readonly string[] {
  const filled = typed.map(tidied).filter(Boolean);
  return filled.length === 1 && [...filled[0]].length === typed.length ? [...filled[0]] : typed;
}
