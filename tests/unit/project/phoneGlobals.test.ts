import { SourceMap } from 'node:module';

import { unreviewedGlobals } from '../../../scripts/lib/phoneGlobals';

const THREE = '/node_modules/three/build/three.module.js';
const POLYFILLS = '/src/painters/three/polyfills.ts';
const REGISTRY = 'new FinalizationRegistry(() => {});';

test.each([
  [REGISTRY, [THREE], ['three uses FinalizationRegistry']],
  [REGISTRY, [THREE, POLYFILLS], []],
  ['document.title;', [THREE], []],
  ['document.title;', ['/node_modules/three/node_modules/@new/library/a.js'], ['@new/library uses document']],
  ['new Intl.Segmenter(crypto);', ['/src/a.ts'], ['/src/a.ts uses Intl', '/src/a.ts uses crypto']],
  [
    'var a = typeof Worker; (function (document) { setTimeout(new Map(document, a, arguments)); })();',
    ['/src/a.ts'],
    [],
  ],
])('%s in a bundle of %j', (script, sources, unreviewed) => {
  const map = new SourceMap({ version: 3, sources, names: [], mappings: 'AAAA' });
  expect(unreviewedGlobals(script, map)).toEqual(unreviewed);
});
