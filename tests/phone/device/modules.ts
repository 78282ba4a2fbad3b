// React Native's native modules. One that is not listed here exists, and does nothing.
import { dimensions } from './display';
import { gestureModule } from './gestures';
import { disk, faults, onAndroid, withAnyMethod } from './phone';
import { installSkia } from './skia';

const constants = (values) => ({ getConstants: () => values });
const answers = (value) => (callback) => callback(value);
/** A call that does its work later, and then calls back with no error and the result. */
const later =
  (work) =>
  (...args) => {
    const callback = args.pop();
    setTimeout(() => callback(null, work(...args)));
  };
const installs = (name, members) => ({
  installTurboModule: () =>
    Boolean((globalThis[name] = withAnyMethod({ getStaticFeatureFlag: () => false, ...members }))),
});
const filesAt = (path) => Object.keys(disk.files).filter((file) => file === path || file.startsWith(`${path}/`));

/** The base64 of each picture that has been handed to the photo library or the share sheet. */
export const delivered = [];
const deliver = (url) => delivered.push(disk.files[url.replace('file://', '')]);

const MODULES = {
  AccessibilityInfo: { isReduceMotionEnabled: answers(false), isTouchExplorationEnabled: answers(false) },
  AccessibilityManager: { getCurrentReduceMotionState: answers(false), getCurrentVoiceOverState: answers(false) },
  AppState: constants({ initialAppState: 'active' }),
  DeviceInfo: constants({ Dimensions: dimensions(), isEdgeToEdge: true }),
  ExceptionsManager: { reportException: ({ message }) => faults.push(message.split('\n').slice(0, 6).join('\n')) },
  I18nManager: constants({ isRTL: false }),
  IntentAndroid: { getInitialURL: async () => null },
  LinkingManager: { getInitialURL: async () => null },
  NativeDOMCxx: { getBoundingClientRect: () => [0, 0, 0, 0] },
  NativeMicrotasksCxx: { queueMicrotask: (job) => globalThis.HermesInternal.enqueueJob(job) },
  // No flag has a value, so each takes its default.
  NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => () => undefined }),
  PlatformConstants: constants({
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    ...(onAndroid ? { Version: 36, Release: '16', uiMode: 'normal' } : { osVersion: '26.0', interfaceIdiom: 'phone' }),
  }),
  SourceCode: constants({ scriptURL: onAndroid ? 'assets://index.android.bundle' : 'file:///app/main.jsbundle' }),
  StatusBarManager: constants({ HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0 }),

  ReanimatedModule: installs('__reanimatedModuleProxy', {}),
  RNCAsyncStorage: {
    getAllKeys: later(() => Object.keys(disk.records)),
    multiGet: later((keys) => keys.map((key) => [key, disk.records[key] ?? null])),
    multiSet: later((pairs) => void Object.assign(disk.records, Object.fromEntries(pairs))),
    multiRemove: later((keys) => keys.forEach((key) => delete disk.records[key])),
  },
  RNCCameraRoll: { saveToCameraRoll: async (url) => void deliver(url) },
  RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }) },
  RNFSManager: {
    RNFSDocumentDirectoryPath: '/documents',
    RNFSCachesDirectoryPath: '/caches',
    mkdir: async () => {},
    exists: async (path) => filesAt(path).length > 0,
    writeFile: async (path, base64) => void (disk.files[path] = base64),
    unlink: async (path) => filesAt(path).forEach((file) => delete disk.files[file]),
  },
  RNGestureHandlerModule: gestureModule,
  RNShare: { open: async ({ url, urls }) => ({ success: deliver(url ?? urls[0]) > 0, message: '' }) },
  RNSkiaModule: { install: installSkia },
  RNViewShot: { captureRef: async () => 'iVBORw0KGgo=' },
  WorkletsModule: installs('__workletsModuleProxy', {}),
};

/** Libraries ask for these only to see whether they are there. */
const ABSENT = [
  ...['BlobModule', 'EXDevLauncher', 'ExpoGo', 'ExponentConstants', 'ExpoUpdates', 'NativePerformanceCxx'],
  ...['NativeUnimoduleProxy', 'PlatformLocalStorage', 'RNC_AsyncSQLiteDBStorage', 'RNEdgeToEdge', 'UIManager'],
  ...['AppStoreBilling', 'PlayBilling'],
];

Object.assign(globalThis, {
  nativeModuleProxy: new Proxy(
    {},
    {
      get: (made, name) =>
        typeof name === 'string' && !ABSENT.includes(name) ? (made[name] ??= withAnyMethod(MODULES[name])) : undefined,
    },
  ),
  RN$Bridgeless: true,
  RN$useAlwaysAvailableJSErrorHandling: false,
  RN$registerCallableModule() {},
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
  __nativeComponentRegistry__hasComponent: () => true,
});
