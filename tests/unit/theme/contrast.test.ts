import { Color } from 'three';
import { colors, fills, tones } from '../../../src/theme/theme';

/** WCAG's relative luminance. three's colours are linear. */
function luminance(hex: string): number {
  const { r, g, b } = new Color(hex);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a: string, b: string): number {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

/** The pairs whose contrast is less than the least allowed. */
const failing = (inks: string[], grounds: string[], least: number) =>
  inks.flatMap((ink) => grounds.filter((ground) => contrast(ink, ground) < least).map((ground) => [ink, ground]));

const { paper, white, tint, accentWash, ink, quiet, accent, helper, error, success } = colors;
const faces = Object.values(fills).flatMap(({ color, opacity }) => (opacity === 1 ? [color] : []));

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

test('text has a contrast of 4.5 on every ground', () => {
  expect(failing([ink, quiet, accent, helper, error, success], [paper, white, tint, accentWash], 4.5)).toEqual([]);
  expect(failing([white, paper], [accent, colors.accentPressed, ink], 4.5)).toEqual([]);
  expect(failing([ink], [colors.rule, ...faces], 4.5)).toEqual([]);
  expect(failing([accent, helper], [fills.face.color], 4.5)).toEqual([]);
});

test("controls' outlines and figures' lines have a contrast of 3", () => {
  expect(failing([colors.outline], [paper, white, tint], 3)).toEqual([]);
  // The border of a cutting plane is faint on purpose: the section that it makes carries the meaning.
  const lines = Object.values(tones)
    .filter((tone) => tone !== tones.plane)
    .map(({ color }) => color);
  expect(failing(lines, [paper, white, fills.face.color], 3)).toEqual([]);
  expect(failing([ink, accent, helper], faces, 3)).toEqual([]);
});
