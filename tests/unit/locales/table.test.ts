import { zh } from '../../../src/locales/zh';

const entriesOf = (table: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value] as [string, string]] : entriesOf(value, `${prefix}${key}.`),
  );

const keysWith = (pattern: RegExp) =>
  entriesOf(zh)
    .filter(([, text]) => pattern.test(text.replace(/\{\{\w+\}\}/g, '〓')))
    .map(([key]) => key);

test('punctuation is full-width', () => expect(keysWith(/[,;?!()"]|:(?!\d)|\.(?!\d)/)).toEqual([]));

test('the table holds no formulas or point letters', () =>
  expect(keysWith(/[√π∠⊥∥△²³₁′=]|(?<![A-Za-z\d])(?!A4 纸)[A-Z](?![A-Za-z])/)).toEqual([]));

test('every placeholder is well formed', () => expect(keysWith(/[{}]/)).toEqual([]));
