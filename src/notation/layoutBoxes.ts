import type { MathBox, Rule } from './box';
import { GLYPHS } from './glyphs';

/** The height of a minus sign and of a fraction's bar. */
const AXIS = 0.259;
const DIGIT_HEIGHT = 0.65;
const HAIRLINE = 0.052;
const DOWN_STROKE = 0.092;
const SCRIPT_SCALE = 0.68;
const INDEX_SCALE = 0.52;
/** Chinese textbooks set a fraction's parts at nearly full size, even inside a sentence. */
const FRACTION_SCALE = 0.9;

export const emptyBox = (): MathBox => ({ width: 0, ascent: 0, descent: 0, glyphs: [], rules: [] });

/** Copies a part into a box that is being built, with the part's origin at (x, y). */
export function place(box: MathBox, part: MathBox, x: number, y = 0, scaleX = 1, scaleY = scaleX): MathBox {
  for (const glyph of part.glyphs) {
    box.glyphs.push({
      id: glyph.id,
      x: x + glyph.x * scaleX,
      y: y + glyph.y * scaleY,
      scaleX: glyph.scaleX * scaleX,
      scaleY: glyph.scaleY * scaleY,
    });
  }
  for (const { x1, y1, x2, y2, thickness } of part.rules) {
    const [from, to] = [x + x1 * scaleX, x + x2 * scaleX];
    box.rules.push({ x1: from, y1: y + y1 * scaleY, x2: to, y2: y + y2 * scaleY, thickness: thickness * scaleY });
  }
  box.width = Math.max(box.width, x + part.width * scaleX);
  box.ascent = Math.max(box.ascent, part.ascent * scaleY - y);
  box.descent = Math.max(box.descent, part.descent * scaleY + y);
  return box;
}

function stroke(box: MathBox, rule: Rule): void {
  box.rules.push(rule);
  box.ascent = Math.max(box.ascent, rule.thickness / 2 - Math.min(rule.y1, rule.y2));
  box.descent = Math.max(box.descent, rule.thickness / 2 + Math.max(rule.y1, rule.y2));
}

/** Glyphs side by side. Throws on a sign that the table lacks, since dropping it would change the mathematics. */
export function glyphBox(ids: Iterable<string>): MathBox {
  const box = emptyBox();
  for (const id of ids) {
    const glyph = GLYPHS[id];
    if (!glyph) throw new RangeError(`Notation has no glyph for ${id}`);
    box.glyphs.push({ id, x: box.width, y: 0, scaleX: 1, scaleY: 1 });
    box.width += glyph.advance;
    box.ascent = Math.max(box.ascent, glyph.ascent);
    box.descent = Math.max(box.descent, glyph.descent);
  }
  return box;
}

export const subscriptBox = (base: MathBox, sub: MathBox): MathBox =>
  place(place(emptyBox(), base, 0), sub, base.width - 0.02, 0.17, SCRIPT_SCALE);

export function powerBox(base: MathBox, exponent: MathBox): MathBox {
  const rise = Math.max(0.39, base.ascent - 0.34) + exponent.descent * SCRIPT_SCALE;
  return place(place(emptyBox(), base, 0), exponent, base.width + 0.02, -rise, SCRIPT_SCALE);
}

export function fractionBox(top: MathBox, bottom: MathBox): MathBox {
  const [gap, overhang, side] = [0.15, 0.1, 0.09];
  const width = Math.max(top.width, bottom.width) * FRACTION_SCALE + 2 * (overhang + side);
  const box = { ...emptyBox(), width };
  const set = (part: MathBox, y: number) =>
    place(box, part, (width - part.width * FRACTION_SCALE) / 2, y, FRACTION_SCALE);
  set(top, -AXIS - gap - Math.max(top.descent, 0.03) * FRACTION_SCALE);
  set(bottom, -AXIS + gap + Math.max(bottom.ascent, DIGIT_HEIGHT) * FRACTION_SCALE);
  stroke(box, { x1: side, y1: -AXIS, x2: width - side, y2: -AXIS, thickness: HAIRLINE });
  return box;
}

/** The root sign is four strokes, so that it fits any body: a tick, a thick down-stroke, the rise and the bar. */
export function rootBox(body: MathBox, index?: MathBox): MathBox {
  const top = -Math.max(body.ascent, DIGIT_HEIGHT) - 0.15;
  const foot = Math.max(body.descent, 0.02) + 0.04;
  const height = foot - top;
  const shoulder = foot - Math.min(0.46 * height, 0.62);
  const knee = 0.31 + 0.03 * height;
  const corner = knee + 0.17 + 0.06 * height;
  const box = place(emptyBox(), body, corner + 0.05);
  const end = box.width + 0.03;
  stroke(box, { x1: 0.07, y1: shoulder + 0.07, x2: 0.17, y2: shoulder, thickness: HAIRLINE * 0.8 });
  stroke(box, { x1: 0.175, y1: shoulder + 0.025, x2: knee - 0.008, y2: foot - 0.045, thickness: DOWN_STROKE });
  stroke(box, { x1: knee, y1: foot, x2: corner, y2: top, thickness: HAIRLINE * 0.9 });
  stroke(box, { x1: corner, y1: top, x2: end, y2: top, thickness: HAIRLINE });
  box.width = end + 0.09;
  return index ? place(box, index, 0.06, shoulder - 0.1, INDEX_SCALE) : box;
}

/** An arrow over its body, at one height for all capitals. */
export function vectorBox(body: MathBox): MathBox {
  const [gap, headLength, headSpread] = [0.17, 0.17, 0.085];
  const box = place(emptyBox(), body, 0);
  const y = -body.ascent - gap;
  const tip = body.width + 0.02;
  const thickness = HAIRLINE * 0.85;
  stroke(box, { x1: 0.06, y1: y, x2: tip, y2: y, thickness });
  for (const side of [-1, 1])
    stroke(box, { x1: tip - headLength, y1: y + side * headSpread, x2: tip, y2: y, thickness });
  box.width = tip + 0.05;
  return box;
}

/** Round brackets, stretched where the body is taller than they are. */
export function groupBox(body: MathBox): MathBox {
  const { ascent, descent } = GLYPHS['('];
  const [above, below] = [Math.max(ascent, body.ascent + 0.02), Math.max(descent, body.descent + 0.04)];
  const scaleY = (above + below) / (ascent + descent);
  const box = emptyBox();
  const bracket = (id: string) =>
    place(box, glyphBox(id), box.width, below - descent * scaleY, Math.min(scaleY ** 0.3, 1.3), scaleY);
  bracket('(');
  place(box, body, box.width);
  return bracket(')');
}
