import type { MathBox, PlacedGlyph, Rule } from '../../notation/box';
import { GLYPHS } from '../../notation/glyphs';

/** Path data is in whole units, of which an em has this many. */
export const EM = 1000;

const units = (ems: number) => Math.round(ems * EM);

const outlines = new Map<string, string>();

/** A scaled glyph in relative commands. Placing it then costs one move, and no arithmetic on its points. */
function relativeOutline({ id, scaleX, scaleY }: PlacedGlyph): string {
  let pen = [0, 0];
  let start = pen;
  return GLYPHS[id].path.replace(/([MLQCZ])([^MLQCZ]*)/g, (_, command: string, numbers: string) => {
    if (command === 'Z') {
      pen = start;
      return 'z';
    }
    const points = numbers.split(' ').map((ems, i) => units(Number(ems) * (i % 2 ? scaleY : scaleX)));
    const steps = points.map((value, i) => value - pen[i % 2]);
    pen = points.slice(-2);
    if (command === 'M') start = pen;
    return command.toLowerCase() + steps.join(' ');
  });
}

function glyphPath(glyph: PlacedGlyph): string {
  const key = `${glyph.id} ${glyph.scaleX} ${glyph.scaleY}`;
  let outline = outlines.get(key);
  if (!outline) outlines.set(key, (outline = relativeOutline(glyph)));
  return `M${units(glyph.x)} ${units(glyph.y)}${outline}`;
}

function rulePath({ x1, y1, x2, y2, thickness }: Rule): string {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const across = thickness / 2 / Math.hypot(dx, dy);
  const [nx, ny] = [units(dy * across), units(-dx * across)];
  const side = (sign: number) => `l${sign * units(dx)} ${sign * units(dy)}`;
  const radius = units(thickness / 2);
  const cap = (sign: number) => `a${radius} ${radius} 0 0 1 ${-2 * sign * nx} ${-2 * sign * ny}`;
  return `M${units(x1) + nx} ${units(y1) + ny}${side(1)}${cap(1)}${side(-1)}${cap(-1)}z`;
}

/** A whole box as one filled path, so that a formula of any length is one native shape. */
export const svgPath = ({ glyphs, rules }: MathBox): string =>
  glyphs.map(glyphPath).join('') + rules.map(rulePath).join('');
