const { readFileSync } = require('node:fs');
const path = require('node:path');

const SOURCES = path.join(__dirname, 'src', path.sep);

/**
 * Left alone, the worklets plugin takes every gesture callback for a worklet, even with runOnJS, and gives each its own
 * copy of the variables that they share. So, as on the site, it sees only those of our files that use Reanimated.
 */
const needsNoWorklets = (file) =>
  Boolean(file?.startsWith(SOURCES)) && !readFileSync(file, 'utf8').includes('react-native-reanimated');

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro handles import() itself; Jest needs it turned into require().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
  overrides: [{ test: needsNoWorklets, presets: [['babel-preset-expo', { worklets: false, reanimated: false }]] }],
});
