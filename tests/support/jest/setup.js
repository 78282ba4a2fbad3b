// The mocks that the libraries themselves publish for their native halves.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

require('react-native-reanimated').setUpTests();

// Skia's mock leaves out the global through which its views are given pictures.
global.SkiaViewApi = { setJsiProperty() {} };

// These two publish no mock that works.
jest.mock('react-native-fs', () => require('./files'));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));

// Nor do the clipboard and the three that exports use. Tests give each call its outcome.
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({ CameraRoll: { saveAsset: jest.fn() } }));
jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// fiber sets off these two warnings of three's with every canvas, and they would bury any other.
const KNOWN = /^THREE\.(Clock: This module has been deprecated|WebGLRenderer: WEBGL_lose_context)/;
const { warn } = console;
console.warn = (message, ...rest) => KNOWN.test(message) || warn(message, ...rest);

// Other checks share the machine, so a second is too short a wait.
require('@testing-library/react-native/build/config').configure({ asyncUtilTimeout: 20_000 });
