import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChrome } from '../../../scripts/lib/chrome';

const root = mkdtempSync(path.join(tmpdir(), 'find-chrome-'));
afterAll(() => rmSync(root, { recursive: true }));

function program(name: string) {
  const file = path.join(root, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, '', { mode: 0o755 });
  return file;
}

const onPath = program('bin/google-chrome');
const PATH = ['empty', 'bin'].map((folder) => path.join(root, folder)).join(path.delimiter);

test('finds a browser on PATH', () => {
  expect(findChrome({ PATH })).toBe(onPath);
});

test('prefers the setting', () => {
  const CHROME_PATH = program('elsewhere/browser');
  expect(findChrome({ PATH, CHROME_PATH })).toBe(CHROME_PATH);
});

test('refuses a setting that names no program, rather than using another browser', () => {
  expect(() => findChrome({ PATH, CHROME_PATH: root })).toThrow('CHROME_PATH');
});
