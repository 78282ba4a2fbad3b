import type { Shading, Stroke } from '../../drawing/drawing';
import { outlineOf, type Picture, type Text } from '../../drawing/picture';
import { ruleStrokes } from '../ruleStrokes';

/** Closes the seams between opaque triangles, in points. */
const SEAM = 0.5;

const short = (value: number) => Number(value.toFixed(2));
const list = (values: readonly number[]) => values.map(short).join(' ');
const escaped = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function element(name: string, attributes: Record<string, string | number | undefined>, content?: string): string {
  const written = Object.entries(attributes).flatMap(([key, value]) =>
    value === undefined ? [] : ` ${key}="${typeof value === 'number' ? short(value) : escaped(value)}"`,
  );
  return `<${name}${written.join('')}${content === undefined ? '/>' : `>${content}</${name}>`}`;
}

/** SVG cannot blend between corners, so a triangle has their mean colour. A run of one colour is one shape, without seams. */
function shadingOf({ points, colors, indices }: Shading): string[] {
  const runs: { color: string; opacity: number; d: string }[] = [];
  for (let i = 0; i < indices.length; i += 3) {
    const corners = indices.slice(i, i + 3);
    const mean = (channel: number) => corners.reduce((sum, corner) => sum + colors[4 * corner + channel], 0) / 3;
    const color = `rgb(${[0, 1, 2].map((channel) => Math.round(255 * mean(channel))).join()})`;
    const [a, b, c] = corners.map((corner) => points.slice(2 * corner, 2 * corner + 2));
    // All run one way round, or else two that overlap would cancel.
    const clockwise = (b[0] - a[0]) * (c[1] - a[1]) > (b[1] - a[1]) * (c[0] - a[0]);
    const d = `M${list(clockwise ? [...a, ...b, ...c] : [...a, ...c, ...b])}Z`;
    const last = runs.at(-1);
    if (last?.color === color && last.opacity === short(mean(3))) last.d += d;
    else runs.push({ color, opacity: short(mean(3)), d });
  }
  return runs.map(({ color, opacity, d }) =>
    element('path', { d, fill: color, ...(opacity < 1 ? { 'fill-opacity': opacity } : lineOf(color, SEAM)) }),
  );
}

const lineOf = (color: string, width: number) => ({ stroke: color, 'stroke-width': width });

const strokeOf = ({ points, color, width, dash }: Stroke) =>
  element('polyline', {
    points: list(points),
    fill: 'none',
    ...lineOf(color, width),
    ...(dash && { 'stroke-dasharray': list([dash.on, dash.off]), 'stroke-dashoffset': dash.phase }),
  });

/** Letters are outlines, so that the file needs no font. A character that has none is left to the reader's fonts. */
function textOf(text: Text): string {
  const { box, x, y, size, color } = text;
  const glyphs = box.glyphs.map((glyph) => {
    const at = { x: x + glyph.x * size, y: y + glyph.y * size };
    const d = outlineOf(text, glyph.id);
    if (d === undefined)
      return element('text', { ...at, 'font-size': size, 'font-family': 'sans-serif' }, escaped(glyph.id));
    const scale = [glyph.scaleX, glyph.scaleY].map((factor) => Number((factor * size).toPrecision(4)));
    return element('path', { transform: `translate(${list([at.x, at.y])}) scale(${scale.join(' ')})`, d });
  });
  const rules = ruleStrokes(text).map(strokeOf);
  return element('g', { fill: color }, [...glyphs, ...rules].join(''));
}

/** The text of an SVG file, one unit to the point. It uses only plain shapes, which word processors read too. */
export function toSvg({ width, height, shading, strokes, spots, letterings }: Picture, ground: string): string {
  const parts = [
    element('rect', { width, height, fill: ground }),
    ...shadingOf(shading),
    ...strokes.map(strokeOf),
    ...spots.map(({ x, y, radius, color }) => element('circle', { cx: x, cy: y, r: radius, fill: color })),
    ...letterings.map(textOf),
  ];
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width,
    height,
    viewBox: list([0, 0, width, height]),
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return element('svg', attributes, `\n${parts.join('\n')}\n`);
}
