const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// three's CommonJS entry calls Node's process.emitWarning, which crashes Hermes at start-up.
const threeModule = path.join(path.dirname(require.resolve('three')), 'three.module.js');

config.resolver.resolveRequest = (context, name, platform) =>
  name === 'three' ? { type: 'sourceFile', filePath: threeModule } : context.resolveRequest(context, name, platform);

module.exports = config;
