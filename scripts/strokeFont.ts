/** Writes the characters that a face of a net can carry, as the centre lines of Noto Sans SC's thinnest weight. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { create, type Font } from 'fontkit';
import { DIGITS, EM } from '../src/geometry/nets/strokeFont';
import { rasterise } from '../src/painters/three/rasterise';
import { centreLines, type Polyline } from './lib/centreLines';
import { ROOT } from './lib/paths';

const FILE = 'node_modules/@expo-google-fonts/noto-sans-sc/100Thin/NotoSansSC_100Thin.ttf';
const font = create(readFileSync(path.join(ROOT, FILE))) as Font;

/** Pixels to a unit of the code, and the blank border that tails and thinning need. */
const FINE = 2;
const BORDER = 40;
const SIDE = EM * FINE + 2 * BORDER;
/** From the top of a character's square to its baseline, in ems. Letters stand higher, to make room for their tails. */
const BASELINE = { square: 0.88, letter: 0.79 };
const HALF_COVERED = 128;
const HATCH_SPACING = 2 * FINE;

const range = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, i) => first + i);

const ASCII = String.fromCharCode(...range(0x21, 0x7e));
const SIGNS = '×÷±√π°²³αβγθ○◎△□◇☆←↑→↓①②③④⑤⑥';
/** These have no strokes, and are hatched. */
const SOLID_SIGNS = '●▲■◆★♥♠♣♦';
const gb2312 = new TextDecoder('gbk');
const CHINESE = range(0xb0, 0xf7)
  .flatMap((row) => range(0xa1, 0xfe).map((place) => gb2312.decode(Uint8Array.of(row, place))))
  .filter((character) => /\p{Script=Han}/u.test(character));

const COMMANDS = { moveTo: 'M', lineTo: 'L', quadraticCurveTo: 'Q', bezierCurveTo: 'C', closePath: 'Z' };

const hatching = (ink: Uint8Array): Polyline[] =>
  range(0, SIDE - 1)
    .filter((y) => y % HATCH_SPACING === 0)
    .flatMap((y) => {
      const row = ink.subarray(y * SIDE, (y + 1) * SIDE).join('');
      return [...row.matchAll(/1+/g)].map(({ index, 0: run }): Polyline => [
        [index, y],
        [index + run.length - 1, y],
      ]);
    });

const digit = (units: number) => DIGITS[Math.max(0, Math.min(EM, Math.round(units)))];
const coded = (point: number[]) => point.map((pixels) => digit((pixels - BORDER) / FINE)).join('');

function codeOf(character: string): string {
  const { id, advanceWidth, path: outline } = font.glyphsForString(character.replace('-', '−'))[0];
  if (id === 0) throw new Error(`${font.fullName} lacks ${character}`);
  const width = advanceWidth / font.unitsPerEm;
  const baseline = BORDER + EM * FINE * (width < 1 ? BASELINE.letter : BASELINE.square);
  const data = outline.scale(1, -1).commands.map(({ command, args }) => COMMANDS[command] + args.join(' '));
  const cover = new Uint8Array(SIDE * SIDE);
  const patch = { x: 0, y: 0, width: SIDE, height: SIDE };
  rasterise(data.join(''), [(EM * FINE) / font.unitsPerEm, BORDER, baseline], patch, cover, SIDE);
  const ink = cover.map((covered) => Number(covered >= HALF_COVERED));
  const lines = (SOLID_SIGNS.includes(character) ? hatching(ink) : centreLines(ink, SIDE)).map((line) => {
    const points = line.map(coded);
    // A dot needs some length to be drawn.
    return new Set(points).size > 1 ? points.join('') : points[0] + coded([line[0][0], line[0][1] + FINE]);
  });
  return [digit(width * EM), ...lines].join(' ');
}

function write(file: string, characters: string[]): void {
  const lines = characters.map((character) => `${JSON.stringify(character)}:${JSON.stringify(codeOf(character))}`);
  writeFileSync(path.join(ROOT, file), `{\n${lines.join(',\n')}\n}\n`);
  console.log(`${file}: ${characters.length} characters`);
}

write('src/geometry/nets/faceNumbers.generated.json', [...'123456']);
write('src/reading/faceCharacters.generated.json', [...ASCII, ...SIGNS, ...SOLID_SIGNS, ...CHINESE]);
