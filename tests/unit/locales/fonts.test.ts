import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { bundledCharacters, sourcesIn } from '../../../scripts/lib/bundledText';
import outlines from '../../../src/Components/Notation/card/words.generated.json';
import { zh } from '../../../src/locales/zh';
import { symbol } from '../../../src/notation/expr';
import { GLYPHS } from '../../../src/notation/glyphs';
import { layout } from '../../../src/notation/layout';
import { readMath } from '../../../src/notation/math';
import { fonts } from '../../../src/theme/theme';

/** fontkit loads only as an ES module, which Jest's sandbox cannot run. */
const READ_FONT = `
  import { openSync } from 'fontkit';
  const { postscriptName, characterSet } = openSync(process.argv[1]);
  console.log(JSON.stringify({ postscriptName, characterSet }));`;

describe.each(Object.values(fonts))('%s', (name) => {
  const font = JSON.parse(
    String(execFileSync(process.execPath, ['--input-type=module', '-e', READ_FONT, `assets/fonts/${name}.ttf`])),
  );

  test('has every bundled character (if not, run `npm run assets:fonts`)', () => {
    expect(bundledCharacters().filter((character) => !font.characterSet.includes(character.codePointAt(0)))).toEqual(
      [],
    );
  });

  test('has the name by which both phones find it', () => expect(font.postscriptName).toBe(name));
});

test('exports have an outline of every bundled character (if not, run `npm run assets:fonts`)', () => {
  expect(bundledCharacters().filter((character) => !(character in outlines))).toEqual([]);
});

test.each(['NotoSansSC', 'STIXTwo'])('%s ships with its licence', (family) => {
  expect(readFileSync(`assets/fonts/${family}-OFL.txt`, 'utf8')).toContain('SIL OPEN FONT LICENSE');
});

const found = (folder: string, pattern: RegExp) =>
  sourcesIn(folder).flatMap(([, text]) => [...text.matchAll(pattern)].map((match) => match[1]));

/** Drops a template's inserts, innermost first, since they may hold braces and other templates. */
function withoutInserts(source: string): string {
  const shorter = source.replace(/\$\{(?:[^{}]|\{[^{}]*\})*\}/g, '{1}');
  return shorter === source ? source : withoutInserts(shorter);
}

test('all notation in the source and the bundled content can be typeset', () => {
  const templates = found('src', /\bmath`((?:\$\{[^}]*\}|[^`])*)`/g).map(withoutInserts);
  const inContent = found('src/content', /\$([^$"]+)\$/g).map((source) => JSON.parse(`"${source}"`));
  const signs = found('src', /\bsymbol\('([^']+)'\)/g);
  expect(Math.min(templates.length, inContent.length, signs.length)).toBeGreaterThan(10);
  for (const expr of [...[...templates, ...inContent].map((source) => readMath(source)), ...signs.map(symbol)]) {
    expect(layout(expr, 'prime').width).toBeGreaterThan(0);
  }
});

test('the captions drawn into figures have outlines (if not, run `npm run assets:glyphs`)', () => {
  expect([...Object.values(zh.views.captions).join('')].filter((character) => !GLYPHS[character])).toEqual([]);
});
