import { MAX_PROBLEM_LENGTH } from '../../src/reading/problem/types';

const filled = (start: string, unit: (index: number) => string, end = '') => {
  let text = start;
  for (let i = 0; text.length + unit(i).length + end.length <= MAX_PROBLEM_LENGTH; i++) text += unit(i);
  return text + end;
};

const CUBE = '正方体ABCD-A1B1C1D1的棱长为2，';
const pointNumbered = (i: number) => 'EFGHIJKLMNPQ'[i % 12] + (Math.floor(i / 12) % 10);
const letterNumbered = (i: number) => 'abcdefghijknpqrstuvwxyz'[Math.floor(i / 10) % 23] + (i % 10);
const cubeOfLast = (i: number) => `${letterNumbered(i + 1)}=${letterNumbered(i)}^3，`;

/** Texts of the greatest length, each made to cost one step of the reading as much as it can. */
export const HARD_TEXTS: Record<string, string> = {
  'one endless list': filled('', () => 'A，'),
  'lists that all differ': filled(CUBE, (i) => `平面A${pointNumbered(i)}${pointNumbered(i * 7 + 1)}，`),
  'descriptions without a noun': filled('', (i) => `底面边长为${i}，`),
  'owners of owners': filled('', (i) => `${'圆锥的底面的'.repeat(25)}${i}。`),
  'nested brackets': filled('', (i) => `AB=${'(((((a+1)))))+'.repeat(10)}${i}。`),
  'unclosed brackets': filled('AB=', () => '('),
  'nested roots': filled('', (i) => `AB=${'√'.repeat(140)}a+${i}。`),
  'nested fractions': filled('AB=', () => '\\frac{'),
  'bars and angle brackets': filled('', (i) => `${'|2'.repeat(10)}${'<a+'.repeat(30)}${i}。`),
  'long numbers': filled(CUBE, (i) => `AB=√${982451653 + i}${472882027 + i}，`, '求AC'),
  'powers of numbers': filled(`${CUBE}a0=99999999，`, cubeOfLast, '求AC'),
  'letters that stand for letters': filled(`${CUBE}a0=AB，`, cubeOfLast, '求c0'),
  'many points': filled(CUBE, (i) => `${pointNumbered(i)}在AC上，`, '求AC'),
  'many pairs': filled(CUBE, () => '棱两两垂直，', '求AC'),
  'many solids': filled('', (i) => `一个圆锥的高为${i + 1}，`, '求体积'),
  'many parts': filled(CUBE, (i) => `(${(i % 6) + 1})求AC`),
  'many choices': filled(`${CUBE}①AB=2；②AD=2；③BC=2；④CD=2。`, (i) => `${i % 2 ? '(i)' : '(1)'}从中选择两个，求AC`),
  'many options': filled('', () => '为A.,B.'),
  'many notes': filled('', () => '(单位:m)(题'),
};
