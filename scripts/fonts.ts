/** Writes assets/fonts, Noto Sans SC cut down to the characters that the app can show, and their outlines for exports. */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { create, type Font, type Path } from 'fontkit';
import subsetFont from 'subset-font';
import { fonts } from '../src/theme/theme';
import { bundledCharacters } from './lib/bundledText';
import { main } from './lib/main';
import { ROOT } from './lib/paths';

const PACKAGE = path.join(ROOT, 'node_modules/@expo-google-fonts/noto-sans-sc');
const OUTPUT = path.join(ROOT, 'assets/fonts');
const OUTLINES = path.join(ROOT, 'src/Components/Notation/card/words.generated.json');
const WEIGHTS = { [fonts.regular]: '400Regular', [fonts.strong]: '600SemiBold' };

const COMMANDS = { moveTo: 'm', lineTo: 'l', quadraticCurveTo: 'q', bezierCurveTo: 'c', closePath: 'z' };

/** SVG path data in whole steps from point to point, which is a third shorter than in places. */
function relative({ commands }: Path): string {
  let pen = [0, 0];
  let start = pen;
  const written = commands.map(({ command, args }) => {
    const places = args.map(Math.round);
    const steps = places.map((place, i) => place - pen[i % 2]);
    pen = command === 'closePath' ? start : places.slice(-2);
    if (command === 'moveTo') start = pen;
    return COMMANDS[command] + steps.join(' ').replaceAll(' -', '-');
  });
  return written.join('');
}

/** One character a line, with y pointing down. */
function outlinesOf(font: Font, text: string): string {
  const lines = [...text].map((character) => {
    const { advanceWidth, path: outline } = font.glyphForCodePoint(character.codePointAt(0)!);
    return `${JSON.stringify(character)}:${JSON.stringify({ advance: advanceWidth, path: relative(outline.scale(1, -1)) })}`;
  });
  return `{\n${lines.join(',\n')}\n}\n`;
}

main(async () => {
  const text = bundledCharacters().join('');
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const whole = await readFile(path.join(PACKAGE, weight, `NotoSansSC_${weight}.ttf`));
    const subset = await subsetFont(whole, text, { targetFormat: 'sfnt', noLayoutClosure: true });
    await writeFile(path.join(OUTPUT, `${name}.ttf`), subset);
    if (name === fonts.regular) await writeFile(OUTLINES, outlinesOf(create(whole) as Font, text));
    console.log(`${name}.ttf: ${text.length} characters, ${Math.round(subset.length / 1024)} KB`);
  }
  await copyFile(path.join(PACKAGE, 'LICENSE_FONT'), path.join(OUTPUT, 'NotoSansSC-OFL.txt'));
});
