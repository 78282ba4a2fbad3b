import { execFileSync } from 'node:child_process';

import { ROOT } from '../../../scripts/lib/paths';

const IMPORTS = '@typescript-eslint/no-restricted-imports';

/** A file, its code, and the rule that refuses it, if any. */
const CASES: [string, string, string?][] = [
  ['src/geometry/a.ts', "export { x } from '../drawing/x';", IMPORTS],
  ['src/geometry/solids/a.ts', "export { x } from '../../drawing/x';", IMPORTS],
  ['src/geometry/solids/a.ts', "export { x } from '../drawing/x';"],
  ['src/drawing/a.ts', "export { x } from '../geometry/x';"],
  ['src/figure/a.ts', "export { View } from 'react-native';", IMPORTS],
  ['src/exact/a.ts', "export { createSlice } from '@reduxjs/toolkit';", IMPORTS],
  ['src/notation/a.ts', "export { zh } from '../locales/zh';", IMPORTS],
  ['src/notation/a.ts', "export type { Key } from '../locales/keys';"],
  ['src/pages/Home/a.ts', "export { App } from '../../routes/App';", IMPORTS],
  ['src/pages/Home/a.ts', "export type { RootParams } from '../../routes/types';"],
  ['src/Components/a.ts', "export { Home } from '../pages/Home/Home';", IMPORTS],
  ['src/state/stored/a.ts', "export { x } from '../tools/x';"],
  ['src/state/stored/a.ts', "export { x } from '../../../tools/x';", IMPORTS],
  ['src/state/a.ts', 'export const x = [2, 1].toSorted();', 'no-restricted-properties'],
  ['src/services/a.ts', 'export const x = document.title;', 'no-restricted-globals'],
  ['src/services/a.web.ts', 'export const x = document.title;'],
  ['src/pages/a.tsx', 'export const x = <>正方体</>;', 'no-restricted-syntax'],
  ['src/geometry/a.ts', "export const x = '正方体';", 'no-restricted-syntax'],
  ['src/locales/zh/a.ts', "export const x = '正方体';"],
];

// In a process of its own, since ESLint loads its configuration with a real import().
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  const cases = JSON.parse(require('fs').readFileSync(0, 'utf8'));
  Promise.all(cases.map(([filePath, code]) => eslint.lintText(code, { filePath }))).then((results) =>
    console.log(JSON.stringify(results.map(([{ messages }]) => messages.map(({ ruleId }) => ruleId)))));`;

test('the lint rules hold the layers apart and keep the code fit for phones', () => {
  const options = { cwd: ROOT, input: JSON.stringify(CASES), encoding: 'utf8' } as const;
  const broken: string[][] = JSON.parse(execFileSync(process.execPath, ['-e', LINT], options));
  expect(CASES.map(([file, code], index) => [file, code, ...broken[index]])).toEqual(CASES);
});
