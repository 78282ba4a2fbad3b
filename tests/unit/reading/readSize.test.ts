import fc from 'fast-check';
import { expandedExpr } from '../../../src/notation/realExpr';
import { plainText } from '../../../src/notation/plainText';
import { readSize } from '../../../src/reading/readSize';

/** The exact value in plain text, or the cause of the refusal. */
function read(text: string): string {
  const reading = readSize(text);
  return reading.ok ? plainText(expandedExpr(reading.value.exact)) : reading.reason.key.split('.').pop();
}

const cases = (table: Record<string, string[]>) =>
  Object.entries(table).flatMap(([outcome, texts]) => texts.map((text) => [text, outcome]));

test.each(
  cases({
    '2': ['2.', '2。', '+2', '两', '二', '(2)', '\u30002\u00a0', '\u200b2\ufeff', '\u202a2\u202c', '𝟐', '4÷2', '2\n'],
    '12': ['十二', '一十二', '１２', '1\u200b2'],
    '25': ['二十五'],
    '100': ['一百', '根号一万', '100.000'],
    '√105': ['根号一百零五', '根号一百〇五'],
    '7/2': ['三点五', '3点5', '三又二分之一', '3又1/2', '3又½'],
    '61/20': ['三点零五'],
    '1/2': ['½', '¹⁄₂', '1⁄2', '二分之一', '百分之五十', '零点五', '1 / 2', '1除以2', '√¼', '√1/2'],
    '√3': ['✔️3', '✔3', '根号三', '根号下3', '\\sqrt{3}', 'Sqrt (3)', 'ｓｑｒｔ３', '√ 3', '√【3】'],
    '2√3': ['2倍的根号3', '二倍根号三', '两倍根号三', '2·√3', '2✖️√3', '2乘根号3', '√3×2', '2(√3)', '2sqrt(3)', '√2√6'],
    '√2/2': ['二分之根号二', '根号2分之1', '根号下(2分之1)', '(√2)/2', '0.5√2'],
    '3√2/2': ['3√2/2', '二分之三倍根号二', '二分之三根号二', '(3/2)√2', '3/2*√2', '1.5√2'],
    '2√3/3': ['2/√3', '(2√3)/3', '√(4/3)', '(根号3)分之2'],
    '√3/6': ['1/(2√3)'],
    '√3/2': ['½√3', '\\dfrac{\\sqrt{3}}{2}', '$\\frac{\\sqrt3}2$', '\\frac{1}{2}\\sqrt{3}'],
    '3/2': ['\\frac{3}{2}', '\\frac32', '$\\tfrac 3 2$', '\\(3\\div 2\\)', '\\left(\\frac{3}{2}\\right)'],
    '2√5': ['$2\\sqrt{5}$', '2\\times\\sqrt{5}', '2\\cdot\\sqrt5', '2\\,\\sqrt{5}', '\\sqrt[2]{20}', '√(√400)'],
    '1+√2': ['1+√2', '√2＋1', '一加根号二', '√(3+2√2)', '1/(√2-1)', '(2+√8)/2'],
    '√3-1': ['√3-1', '-1+√3', '根号3减1'],
    '12π': ['12π', '12\\pi', '12pi', '十二派', '12*π', 'π×12'],
    '3/π': ['3/π', '6/(2π)', '\\frac{3}{\\pi}', 'π分之3'],
    '4π+4√2π': ['(4+4√2)π', '4π(1+√2)', '4π+4√2π'],
    '2π²': ['2π²', '2π^2', '2\\pi^{2}'],
  }),
)('reads %j as %s', (text, exact) => expect(read(text)).toBe(exact));

test.each(
  cases({
    empty: ['\u200b', '\u3000', ' '.repeat(40)],
    tooLong: ['1'.repeat(33), '😀'.repeat(33), `${' '.repeat(1e6)}3`],
    zero: ['零', '0.0', '√0', '0/5', '-0'],
    negative: ['－1', '−1', '负一', '-√2', '—2', '1-√2'],
    tooSmall: ['0.099999999999999999999999999', '√0.00999999999999999999999', '1/11'],
    tooLarge: ['100.0000000000000000000000001', '√10000.00000000000000000001', '一百零一', '9'.repeat(32)],
    incomplete: ['√', '2/', '2√', '.', '-', '二分之'],
    brackets: ['√(3', '3)'],
    zeroDenominator: ['1/0', '0分之1', '1/√0', '1/0.0'],
    root: ['√-1', '√(−4)', '√√4', '√(1-√2)'],
    inexact: ['√(√2)', '√(2+√2)', '1/(1+π)'],
    manyTerms: ['1+√2+√3+√5+√7'],
    higherRoot: ['³√8', '∛8', '⁴√16', '\\sqrt[3]{2\\sqrt{2}}', '\\sqrt [3]{8}', '三次根号8'],
    power: ['2²', '2^2', '10⁻¹', '2**2', '2的平方'],
    reach: ['1/2√3', '1/2根号3', '1/2(3)', '根号3分之2', '2根号3分之1', '1/2π', '2分之1+√5'],
    slashes: ['1/2/3', '2分之3分之1'],
    mixed: ['1 1/2', '1½', '1 ½', '1(1/2)', '1又3/2', '1\\frac12'],
    comma: ['1，5', '1,5', '1、5'],
    spaced: ['1 2', '1\u30002', '1. 5', '1 .5', '一 二', '√2 3'],
    points: ['1.2.3', '1..2', '1。2。3'],
    raisedDot: ['2·5'],
    unit: ['2cm', '2 厘米', '２ｍ', '3\\text{cm}', '3\\,\\mathrm{m}', '2千米', '2公里'],
    numeral: ['二三', '一百五', '三点十四', '2十', '十十'],
    character: ['abc', '1e2', '0x10', '①', '1₂', '50%', 'Infinity', '1:2', '😀'],
    malformed: ['/2', '2//3', '()', '--1', '2(3)', '(2)3'],
  }),
)('refuses %j: %s', (text, cause) => expect(read(text)).toBe(cause));

test('every spelling of p√n/q has its value, or is out of range', () => {
  const whole = fc.integer({ min: 1, max: 300 });
  const wide = (text: string) => text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(whole, whole, whole, (p, n, q) => {
      const inRange = 100 * p * p * n >= q * q && p * p * n <= 10_000 * q * q;
      const spellings = [
        `${p}√${n}/${q}`,
        `${q}分之${p}倍根号${n}`,
        `(${p}/${q})*sqrt(${n})`,
        `√(${p * p * n}/${q * q})`,
      ];
      for (const text of [...spellings, ...spellings.map(wide)]) {
        const reading = readSize(text);
        if (!reading.ok) expect([inRange, reading.error]).toEqual([false, 'range']);
        else {
          expect(inRange).toBe(true);
          expect(reading.value.toNumber()).toBeCloseTo((p * Math.sqrt(n)) / q, 10);
          // What the app writes, it can read back.
          expect(read(read(text))).toBe(read(text));
        }
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('any text gives a legal size or a cause, and never throws', () => {
  const pieces = [
    ...'00123456789..√√//()*-+π ·½²。，又十百零二点负',
    '根号',
    '分之',
    '倍',
    'sqrt',
    '\\frac',
    '{',
    '}',
    '99999989',
    '\ud835',
  ];
  const likely = fc.array(fc.constantFrom(...pieces), { maxLength: 14 }).map((parts) => parts.join(''));
  let accepted = 0;
  fc.assert(
    fc.property(fc.oneof(likely, likely, likely, fc.string({ unit: 'binary' })), (text) => {
      const reading = readSize(text);
      if (!reading.ok) return true;
      accepted++;
      const size = reading.value.toNumber();
      return reading.value.exact !== null && size >= 0.1 && size <= 100;
    }),
    { seed: 2, numRuns: 30_000 },
  );
  expect(accepted).toBeGreaterThan(300);
});

test('a radicand too large to factor is still read', () => {
  const reading = readSize('√2.00000000000000000000000000011');
  expect(reading.ok && reading.value.toNumber()).toBeCloseTo(Math.SQRT2, 12);
});
