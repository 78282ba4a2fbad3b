import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { answer } from '../../tools/solve/answer';
import { termsOf } from '../support/plainValue';

const FOLDER = path.join(__dirname, '../fixtures/cases');

function check(key, actual, wanted) {
  if (key === 'hiddenBaseRimDeg') return expect(Math.abs(actual - wanted)).toBeLessThan(0.01);
  if (key === 'answers') {
    expect(actual).toHaveLength(wanted.length);
    return wanted.forEach((each, index) => check(index, actual[index], each));
  }
  if (wanted?.value === undefined) return expect(actual).toEqual(wanted);
  expect(Math.abs(actual.value - wanted.value)).toBeLessThanOrEqual(1e-9 * Math.abs(wanted.value));
  expect(actual.exact && termsOf(actual.exact)).toEqual(wanted.exact && termsOf(wanted.exact));
}

describe.each(readdirSync(FOLDER))('%s', (file) => {
  const cases = JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8'));
  test.each(cases)('$id', ({ expect: wanted, ...question }) => {
    const actual = JSON.parse(JSON.stringify(answer(question)));
    expect(actual.error).toBe(wanted.error);
    for (const key of Object.keys(wanted)) check(key, actual[key], wanted[key]);
  });
});
