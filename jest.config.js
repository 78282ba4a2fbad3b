const ESM_PACKAGES = 'three|uuid|pixelmatch|immer|@reduxjs|react-redux';
const NATIVE_PACKAGES = 'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify';

const common = {
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  // Globals are slow to reach through Jest's sandbox, and the geometry calls Math all the time.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper: { '^three$': '<rootDir>/node_modules/three/build/three.module.js' },
};

const unit = {
  ...common,
  displayName: 'unit',
  testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
  globals: { __DEV__: true },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(three|uuid|pixelmatch)/)'],
};

const phone = { ...unit, displayName: 'phone', testMatch: ['<rootDir>/tests/phone/*.test.ts'] };

function screens(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...common,
    displayName: platform,
    testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/tests/support/jest/environment.js',
    resolver: '<rootDir>/tests/support/jest/resolver.js',
    setupFiles: [
      '<rootDir>/tests/support/jest/likeHermes.js',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setup.js'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...common.moduleNameMapper,
      '^@react-three/fiber$': '@react-three/fiber/native',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_PACKAGES}|${ESM_PACKAGES})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [unit, phone, screens('ios'), screens('android')],
  testTimeout: 240_000,
  watchman: false,
};
