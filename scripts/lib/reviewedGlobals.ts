/** Why each global that the phone bundles use, and Hermes itself lacks, does no harm. */

/** Defined by React Native, Expo or a library's native half. The phone check sees that each is there after a launch. */
export const SUPPLIED = [
  ...['__d', '__r', 'self', 'window', 'navigator', 'console', 'performance', 'ErrorUtils', 'expo'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'clearImmediate', 'queueMicrotask'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
  ...['AbortController', 'AbortSignal', 'DOMException', 'structuredClone', 'TextDecoder', 'URL', 'URLSearchParams'],
  ...['fetch', 'Headers', 'Request', 'Response', 'XMLHttpRequest', 'FormData', 'Blob', 'File', 'FileReader'],
  ...['ReadableStream', 'WritableStream', 'TransformStream'],
  ...['nativeFabricUIManager', 'nativePerformanceNow', 'SkiaApi', 'SkiaViewApi'],
];

/** Defined by a file of the app, which must then be in the bundle. */
export const POLYFILLS: Record<string, string> = { FinalizationRegistry: '/src/painters/three/polyfills.ts' };

const IMAGE_SOURCES = [
  ...['HTMLCanvasElement', 'HTMLImageElement', 'HTMLVideoElement'],
  ...['ImageBitmap', 'OffscreenCanvas', 'VideoFrame'],
];

/** Missing on a phone. A library tests for each before it uses it, unless the comment gives another reason. */
export const HARMLESS: Record<string, string[] | undefined> = {
  '@pdf-lib/upng': ['UZIP'], // In its PNG encoder, which pdf-lib never calls.
  tslib: ['define'],
  '@react-native/js-polyfills': ['global'],
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'], // It defines this itself.
  '@react-three/fiber': ['HTMLCanvasElement', 'OffscreenCanvas', 'reportError', '__REACT_DEVTOOLS_GLOBAL_HOOK__'],
  '@shopify/react-native-skia': [
    '_WORKLET',
    // In its browser half, its WebGPU canvas and its mock, none of which the app calls.
    ...[...IMAGE_SOURCES, 'SVGImageElement', 'Buffer', 'RNWebGPU', 'jest'],
  ],
  'base-64': ['define'],
  buffer: ['SharedArrayBuffer'],
  // The last two where it loads a split bundle or a worker, and a release has neither.
  expo: ['crossOriginIsolated', 'global', 'location', 'Worker'],
  'expo-asset': ['Image'], // Only in a browser.
  // Inside `try` for plurals and language codes, and otherwise in formatters that no string uses.
  i18next: ['Intl'],
  metro: ['global', 'require'], // The second only where Expo is absent.
  'metro-runtime': ['global'],
  react: ['reportError'],
  'react-native': [
    ...['DebuggerInternal', 'reportError'],
    ...['RN$enableMicrotasksInReact', '__REACT_DEVTOOLS_GLOBAL_HOOK__'],
  ],
  // In its browser half and its test helpers.
  'react-native-reanimated': ['document', 'getComputedStyle', 'HTMLElement', 'location', 'MutationObserver', 'jest'],
  'react-reconciler': ['reportError', '__REACT_DEVTOOLS_GLOBAL_HOOK__'],
  'regenerator-runtime': ['regeneratorRuntime'], // It defines this itself.
  scheduler: ['MessageChannel', 'nativeRuntimeScheduler'],
  three: [
    ...[...IMAGE_SOURCES, 'CustomEvent', 'Float16Array', 'WebGLRenderingContext', '__THREE_DEVTOOLS__'],
    // In its loaders, its image tools and WebXR, none of which the app calls. The renderer is handed its canvas.
    ...['createImageBitmap', 'document', 'DOMParser', 'ImageData', 'ProgressEvent', 'XRWebGLBinding', 'XRWebGLLayer'],
  ],
  uuid: ['crypto'], // Only when it is given no random bytes, and newId gives them.
  'whatwg-fetch': ['define'],
  'whatwg-url-minimum': ['Iterator'],
};
