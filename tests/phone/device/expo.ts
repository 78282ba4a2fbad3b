// Expo's native modules, the app's own billing module among them. One that is not listed here is absent.
import { PRO_PRODUCT } from '../../../src/services/purchase/types';
import { disk, onAndroid, withAnyMethod } from './phone';

class Emitter {
  addListener() {
    return { remove() {} };
  }
  removeListener() {}
  removeAllListeners() {}
  emit() {}
}

/** A module whose classes the JavaScript half extends as it loads. */
const withClasses = (...names) => withAnyMethod(Object.fromEntries(names.map((name) => [name, class {}])));

export const clipboard = { text: '' };

export const PRICE = '¥18.00';

/** In both stores, a purchase goes through at once. */
const playAnswer = () => ({
  code: 0,
  purchases: disk.hasPro ? [{ products: [PRO_PRODUCT], state: 1, acknowledged: true, token: 'token' }] : [],
});
const PlayBilling = {
  price: async () => ({ code: 0, price: PRICE }),
  purchases: async () => playAnswer(),
  async purchase() {
    disk.hasPro = true;
    return playAnswer();
  },
};
const AppStoreBilling = {
  price: async () => PRICE,
  status: async () => (disk.hasPro ? 'entitled' : 'absent'),
  sync: async () => 'synced',
  async purchase() {
    disk.hasPro = true;
    return 'verified';
  },
};
const billing = (methods) => Object.assign(new Emitter(), methods);

globalThis.expo = {
  EventEmitter: Emitter,
  NativeModule: class extends Emitter {},
  SharedObject: class extends Emitter {},
  SharedRef: class extends Emitter {},
  // The GL view is the only one of Expo's that the app shows.
  getViewConfig: () => ({
    validAttributes: { msaaSamples: true },
    directEventTypes: { topSurfaceCreate: { registrationName: 'onSurfaceCreate' } },
  }),
  modules: {
    ...(onAndroid ? { PlayBilling: billing(PlayBilling) } : { AppStoreBilling: billing(AppStoreBilling) }),
    ExpoAsset: withAnyMethod(),
    ExpoClipboard: withAnyMethod({ getStringAsync: async () => clipboard.text }),
    ExpoCrypto: withAnyMethod({
      getRandomValues: (bytes) => bytes.forEach((_, index) => (bytes[index] = Math.random() * 256)),
    }),
    ExpoCryptoAES: withClasses('EncryptionKey', 'SealedData'),
    ExpoFetchModule: withClasses('NativeRequest', 'NativeResponse'),
    ExpoGL: withAnyMethod(),
    ExponentFileSystem: withAnyMethod(),
    FileSystem: withClasses(
      ...['File', 'Directory', 'UploadTask', 'DownloadTask', 'Watcher'].map((name) => `FileSystem${name}`),
    ),
  },
};
