import i18next from 'i18next';

import { drawCard } from '../../src/Components/Notation/card/drawCard';
import { drawAnimation } from '../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../src/drawing/drawing';
import { boundsOf, isOutlined, overCard } from '../../src/drawing/picture';
import { SOLID_TYPES } from '../../src/geometry/solids/registry';
import { toSvg } from '../../src/painters/svg/toSvg';
import { initialParams } from '../../src/reading/readSolid';
import { makePng } from '../../src/services/exports/makePng';
import { plainScene } from '../../src/state/scene';
import { presentScene } from '../../src/tools';
import { PROBLEMS } from '../../src/tools/problems/catalogue';
import { findPixels, isInk, pixelsApart, readPng } from '../support/pixels';
import { renderSvg } from '../support/svg';

import '../../src/locales/i18n';

const present = (solidType, tool = 'viewer', toolState = null, params = initialParams(solidType)) =>
  presentScene(plainScene(solidType, params, tool, toolState));
const cardOf = (report, width = 320) => drawCard(report, width, i18next.t, 'subscript');

test.each([
  ['cube', 'viewer', 0.5],
  ['cone', 'spheres', 0],
  ['torus', 'viewer', 0],
  ['cylinder', 'section', 0],
])('the SVG painter and Skia paint the same figure and card: %s in %s', (solidType, tool, t) => {
  const { animation, report } = present(solidType, tool);
  const picture = overCard(
    drawAnimation(animation, null, t, { width: 320, height: 320 }, DEFAULT_STYLE),
    cardOf(report),
  );
  const png = readPng(makePng(picture, { width: 640, height: 2 * picture.height }, null));
  const svg = renderSvg(toSvg(picture, 'white'), 2);
  expect(findPixels(png, isInk).count).toBeGreaterThan(3000);
  // One missing dash is about 30 pixels.
  expect(pixelsApart(svg, png, 128)).toBeLessThan(20);
  expect(pixelsApart(svg, png, 12)).toBeLessThan(0.05 * png.width * png.height);
});

test('a word is painted in its square, the right way up', () => {
  const card = { ...cardOf({ given: '上', findings: [] }), strokes: [] };
  const picture = renderSvg(toSvg(card, 'white'), 4);
  const { left, top, right, bottom } = findPixels(picture, isInk);
  expect([right - left, bottom - top].map((pixels) => Math.round(pixels / 4 / 13))).toEqual([1, 1]);
  const inkInRow = (y) =>
    findPixels({ ...picture, data: picture.data.subarray(4 * y * 1280, 4 * (y + 1) * 1280) }, isInk).count;
  expect(inkInRow(bottom - 2)).toBeGreaterThan(5 * inkInRow(top + 2));
});

test('a character without an outline is noticed, and stays text in an SVG', () => {
  const card = cardOf({ given: '饕餮', findings: [] });
  expect(isOutlined(card)).toBe(false);
  expect([...toSvg(card, 'white').matchAll(/>(.)<\/text>/g)].map(([, text]) => text)).toEqual(['饕', '餮']);
});

test.each([200, 320, 844])('every card keeps inside a width of %d, with nothing overprinted', (width) => {
  const reports = [
    ...SOLID_TYPES.flatMap((type) => [present(type), present(type, 'spheres')]),
    present('cuboid', 'viewer', null, { a: '97√2/89', b: '83√5/79', c: '73√7/71' }),
  ].map(({ report }) => report);
  for (const report of [...reports, ...PROBLEMS.map(({ statement }) => ({ given: statement, findings: [] }))]) {
    const card = cardOf(report, width);
    const boxes = card.letterings.map((text) => boundsOf({ ...card, strokes: [], letterings: [text] }));
    const apart = (a, b) => a.right <= b.left + 0.01 || a.bottom <= b.top;
    expect(
      boxes.filter(({ left, top, right, bottom }) => Math.min(left, top, width - right, card.height - bottom) < 0),
    ).toEqual([]);
    expect(boxes.filter((a, i) => boxes.slice(0, i).some((b) => !apart(a, b) && !apart(b, a)))).toEqual([]);
  }
});
