// Takes from Jest's sandbox each built-in of the language that the phones' engine lacks.
const { builtin } = require('globals');

const onHermes = require('../../../scripts/lib/hermesBuiltins.json');
const { BUILTIN_OWNERS } = require('./builtinOwners');

// Jest itself needs the rest of Node's globals. The lint rules and the bundles' check keep the app off those.
const ofTheLanguage = [...Object.keys(builtin), 'WebAssembly'];

for (const [title, owner] of Object.entries(BUILTIN_OWNERS)) {
  const present = onHermes[title].split(' ');
  for (const name of owner === globalThis ? ofTheLanguage : Object.getOwnPropertyNames(owner)) {
    if (!present.includes(name)) delete owner[name];
  }
}
