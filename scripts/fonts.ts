/** Writes assets/fonts: Noto Sans SC, cut down to the characters that the app can show. */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { fonts } from '../src/theme/theme';
import { bundledCharacters } from './lib/bundledText';
import { main } from './lib/main';
import { ROOT } from './lib/paths';

const PACKAGE = path.join(ROOT, 'node_modules/@expo-google-fonts/noto-sans-sc');
const OUTPUT = path.join(ROOT, 'assets/fonts');
const WEIGHTS = { [fonts.regular]: '400Regular', [fonts.strong]: '600SemiBold' };

main(async () => {
  const text = bundledCharacters().join('');
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const whole = await readFile(path.join(PACKAGE, weight, `NotoSansSC_${weight}.ttf`));
    const subset = await subsetFont(whole, text, { targetFormat: 'sfnt', noLayoutClosure: true });
    await writeFile(path.join(OUTPUT, `${name}.ttf`), subset);
    console.log(`${name}.ttf: ${text.length} characters, ${Math.round(subset.length / 1024)} KB`);
  }
  await copyFile(path.join(PACKAGE, 'LICENSE_FONT'), path.join(OUTPUT, 'NotoSansSC-OFL.txt'));
});
