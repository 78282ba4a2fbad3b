const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const onHermes = require('./scripts/lib/hermesBuiltins.json');

/** From the top down. A folder imports only from later rows, and from its own row. */
const LAYERS = [
  ['routes'],
  ['pages'],
  ['Components'],
  ['tools'],
  ['state'],
  ['services'],
  ['painters'],
  ['drawing'],
  ['reading'],
  ['geometry'],
  ['figure'],
  ['notation'],
  ['exact'],
  ['locales', 'content', 'theme'],
];
const MATHS = ['exact', 'notation', 'figure', 'geometry', 'reading', 'drawing'];

/** What a folder of src may not import: the layers above it, and for the mathematics any UI library or text. */
function forbiddenImports(folder, above, depth) {
  const folderPattern = (folders) => `^(\\.\\./){${depth}}(${folders.join('|')})(/|$)`;
  const rules = [
    { regex: `^(\\.\\./){${depth + 1}}(tests|tools|scripts|bench)/`, message: 'The app ships without these.' },
  ];
  if (folder === 'pages') {
    rules.push({ regex: folderPattern(above), allowTypeImports: true, message: 'Pages take only types from routes.' });
  } else if (above.length > 0) {
    rules.push({ regex: folderPattern(above), message: `${folder} imports only from the layers below it.` });
  }
  if (MATHS.includes(folder)) {
    rules.push(
      {
        regex: '^(react|@react|@reduxjs/|redux|i18next|expo|@expo/|@shopify/)',
        message: 'The mathematics knows nothing of React, React Native, Redux or i18next.',
      },
      { regex: folderPattern(['locales']), allowTypeImports: true, message: 'Return keys and notation, not text.' },
    );
  }
  return rules;
}

/** One entry for each depth of file, since `../state` may name a neighbour as well as src/state. */
const boundaries = LAYERS.flatMap((row, index) =>
  row.flatMap((folder) =>
    [1, 2, 3, 4, 5].map((depth) => ({
      files: [`src/${folder}/${'*/'.repeat(depth - 1)}*.{ts,tsx}`],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { patterns: forbiddenImports(folder, LAYERS.slice(0, index).flat(), depth) },
        ],
      },
    })),
  ),
);

const NOT_EVERYWHERE = 'Hermes, the engine on the phones, or Node 20 lacks this.';
const missingMethods = [
  ...['toSorted', 'toReversed', 'toSpliced', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom', 'symmetricDifference'].map(
    (property) => ({ property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
].map((entry) => ({ ...entry, message: NOT_EVERYWHERE }));

/** The globals of a browser or of Node that React Native has too. */
const ON_PHONES = new Set([
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
  ...['AbortController', 'AbortSignal', 'console', 'performance', 'process', 'require'],
  ...onHermes.globalThis.split(' '),
]);
const notOnPhones = Object.keys({ ...globals.builtin, ...globals.browser, ...globals.node })
  .filter((name) => !ON_PHONES.has(name))
  .map((name) => ({ name, message: 'Phones lack this. Use it only in a .web.ts twin.' }));

const HAN = '/[\\u3000-\\u303f\\u3400-\\u9fff\\uff00-\\uffef]/';
const noChinese = [`Literal[raw=${HAN}]`, `TemplateElement[value.raw=${HAN}]`, `JSXText[value=${HAN}]`].map(
  (selector) => ({ selector, message: 'Text comes from the string table in src/locales.' }),
);

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', '.expo', 'coverage']),
  expo,
  { files: ['**/*.mts'], languageOptions: { parser: require('@typescript-eslint/parser') } },
  {
    rules: {
      // TypeScript checks these, and much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      // These serve the React Compiler, which is not used: three's objects and shared values change in place.
      'react-hooks/immutability': 'off',
      'react-hooks/preserve-manual-memoization': 'off',
      'react-hooks/refs': 'off',
      // It knows only HTML, and the lower-case elements here are three's.
      'react/no-unknown-property': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  ...boundaries,
  {
    files: ['src/**', 'modules/**'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...notOnPhones],
      'no-restricted-properties': ['error', ...missingMethods],
    },
  },
  {
    files: ['src/**', 'modules/**'],
    // The readers of sizes and problems accept what a Chinese keyboard types.
    ignores: ['src/locales/**', 'src/content/**', 'src/reading/**'],
    rules: { 'no-restricted-syntax': ['error', ...noChinese] },
  },
]);
