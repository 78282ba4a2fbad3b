// What the random walks in the browser and on the phones' engine have in common.
import { zh } from '../../src/locales/zh';

/** The rows and tiles of Home that a walk starts from. */
export const STARTS = [
  ...['cube', 'cone', 'frustum'].map((solid) => `solid-${solid}`),
  ...Object.keys(zh.home.tools).map((tool) => `tool-${tool}`),
  ...['saved-scenes', 'settings', 'new-figure', 'open-problem'],
];

export const TEXTS = [
  '3',
  '0.1',
  '100',
  '2√3',
  '根号2',
  '０。５',
  '99.9',
  '7/3',
  '',
  '0',
  '1+√2',
  '√9999.99999999999999999999999',
  '12π',
  'S',
  '<b>名</b>',
];

export const PROBLEMS = [
  '四棱锥P-ABCD的底面是边长为2的正方形，PA⊥底面ABCD，PA=3，E是PD的中点。(1)求证：PB∥平面ACE；(2)求点B到平面ACE的距离。',
  '直三棱柱ABC-A1B1C1中，AB=AC，点M在棱BB1上，求三棱锥M-ABC的体积。',
  '圆台的上、下底面半径分别为1和3，高为2，求它的体积。',
  '正方体ABCD-A1B1C1D1中，AB=1，AC=5，天气晴朗，求BD的长。',
];

/** The first line, shown or spoken, that tells of a crash or holds a broken value or English. */
export const faultIn = (lines: string[]) =>
  lines.find(
    (line) => line.includes(zh.home.crash.title) || /NaN|∞|[{}]|[a-z]{4}/.test(line.replace(/sin|cos|tan/g, ' ')),
  );
