/** Writes src/notation/glyphs.json: the outlines and metrics of every sign that notation can show, from STIX Two Math. */
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { create, type Font, type Path } from 'fontkit';
import { type Glyph, signId } from '../src/notation/glyphs';
import { zh } from '../src/locales/zh';
import { ROOT } from './lib/paths';

const inPackages = (file: string) => path.join(ROOT, 'node_modules/@expo-google-fonts', file);
const fontIn = (file: string) => create(readFileSync(inPackages(file))) as Font;
const stix = fontIn('stix-two-math/400Regular/STIXTwoMath_400Regular.ttf');
const noto = fontIn('noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf');

/** Both fonts have this many units to the em. */
const EM = 1000;

const LATIN = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const GREEK = { α: '𝛼', β: '𝛽', γ: '𝛾', θ: '𝜃', φ: '𝜑', λ: '𝜆', μ: '𝜇' };
const UPRIGHT = [...'0123456789π+−-×·÷=≈≠<>±()[]|,.:;/°′∠⊥∈∉⊂⊄∩∴∵⇒→…?', 'sin', 'cos', 'tan'];
const UNITS = ['mm', 'cm', 'dm', 'm', 'km'];

/** Chinese textbooks slant these three. */
const TEXTBOOK_FORMS = { '∥': '⫽', '≤': '⩽', '≥': '⩾' };

/** Unicode's italic alphabet has a gap at h, which was encoded earlier. */
const italic = (letter: string) => (letter === 'h' ? 'ℎ' : String.fromCodePoint(0x1d434 + LATIN.indexOf(letter)));

const COMMANDS = { moveTo: 'M', lineTo: 'L', quadraticCurveTo: 'Q', bezierCurveTo: 'C', closePath: 'Z' };
const ems = (units: number) => Math.round(units) / EM;

/** Shapes side by side, scaled and then moved by font units, as one glyph with y pointing down. */
function glyphOf(text: string, { font = stix, scale = 1, dx = 0, dy = 0 } = {}): Glyph {
  const commands: Path['commands'] = [];
  const xs: number[] = [];
  const ys: number[] = [];
  let pen = dx;
  for (const shape of font.glyphsForString(text)) {
    if (shape.id === 0) throw new Error(`${font.fullName} lacks ${text}`);
    const outline = shape.path.transform(scale, 0, 0, -scale, pen, -dy);
    commands.push(...outline.commands);
    xs.push(outline.bbox.minX, outline.bbox.maxX);
    ys.push(outline.bbox.minY, outline.bbox.maxY);
    pen += shape.advanceWidth * scale;
  }
  return {
    advance: ems(pen),
    left: ems(Math.min(...xs)),
    right: ems(Math.max(...xs)),
    ascent: ems(-Math.min(...ys)),
    descent: ems(Math.max(...ys)),
    path: commands.map(({ command, args }) => COMMANDS[command] + args.map(ems).join(' ')).join(''),
  };
}

/** Italics lean out of their boxes. Widening the box does the work of TeX's italic correction. */
function letterOf(text: string): Glyph {
  const glyph = glyphOf(text, { dx: Math.max(0, -glyphOf(text).left * EM) });
  return { ...glyph, advance: Math.max(glyph.advance, glyph.right) };
}

const glyphs = Object.fromEntries([
  ...[...LATIN].map((letter) => [letter, letterOf(italic(letter))]),
  ...Object.entries(GREEK).map(([letter, shape]) => [letter, letterOf(shape)]),
  ...[...UPRIGHT, ...UNITS].map((sign) => [signId(sign), glyphOf(sign)]),
  ...Object.entries(TEXTBOOK_FORMS).map(([sign, shape]) => [sign, glyphOf(shape)]),
  // The font's triangle is a large operator. Before ABC it stands on the baseline, as tall as a capital.
  ['△', glyphOf('△', { scale: 0.72, dy: 94 })],
  // The captions of the three views are part of their drawing.
  ...[...Object.values(zh.views.captions).join('')].map((character) => [character, glyphOf(character, { font: noto })]),
]);

writeFileSync(path.join(ROOT, 'src/notation/glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
copyFileSync(inPackages('stix-two-math/LICENSE_FONT'), path.join(ROOT, 'assets/fonts/STIXTwo-OFL.txt'));
