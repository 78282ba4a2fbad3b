import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Language, Parser } from 'web-tree-sitter';

import { ROOT } from '../../../scripts/lib/paths';

const read = (file: string) => readFileSync(path.join(ROOT, 'modules/billing', file), 'utf8');
const namesIn = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

describe.each([
  {
    language: 'swift',
    platform: 'apple',
    name: 'AppStoreBilling',
    linked: 'AppStoreBillingModule',
    file: 'ios/AppStoreBillingModule.swift',
  },
  {
    language: 'kotlin',
    platform: 'android',
    name: 'PlayBilling',
    linked: 'app.solidgeometry.billing.PlayBillingModule',
    file: 'android/src/main/java/app/solidgeometry/billing/PlayBillingModule.kt',
  },
])('the billing module in $language', ({ language, platform, name, linked, file }) => {
  const source = read(file);

  test('parses, with a parser that notices a missing brace', async () => {
    await Parser.init();
    const grammar = readFileSync(require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`));
    const parser = new Parser().setLanguage(await Language.load(new Uint8Array(grammar)));
    expect(parser.parse(source)!.rootNode.hasError).toBe(false);
    expect(parser.parse(source.replace(/\}\s*$/, ''))!.rootNode.hasError).toBe(true);
  });

  test('is found by autolinking', () => {
    const command = [path.join(ROOT, 'node_modules/expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
    const { modules } = JSON.parse(execFileSync(process.execPath, command, { cwd: ROOT, encoding: 'utf8' }));
    const billing = modules.find(({ packageName }: { packageName: string }) => packageName === 'billing');
    expect(JSON.stringify(billing)).toContain(`"${linked}"`);
    expect(source).toContain(`class ${name}Module`);
  });

  test('has the name, functions and event that TypeScript uses', () => {
    const declared = read('types.ts').split(`interface ${name} {`)[1].split('\n}')[0];
    expect(read('index.ts')).toContain(`('${name}')`);
    expect(namesIn(source, /\bName\("(\w+)"\)/g)).toEqual([name]);
    expect(namesIn(source, /AsyncFunction\("(\w+)"\)/g)).toEqual(namesIn(declared, /^ {2}(\w+)\(.*Promise</gm));
    expect(namesIn(source, /Events\("(\w+)"\)/g)).toEqual(namesIn(declared, /event: '(\w+)'/g));
    expect(namesIn(source, /sendEvent\("(\w+)"/g)).toEqual(namesIn(declared, /event: '(\w+)'/g));
  });
});
