/** What the runner says of the phone on which this launch takes place. */
export const { platform, launchIndex, pictures } = globalThis.input;

export const onAndroid = platform === 'android';
export const PIXEL_RATIO = 2;

/** All that outlives a launch: AsyncStorage, each file's base64 by its path, and whether the store account has Pro. */
export const disk = globalThis.input.disk ?? { records: {}, files: {}, hasPro: false };

/** Errors that the app logged, threw or left unhandled. Any one fails the journey. */
export const faults = [];

/** An event that a native module sends to whoever listens. */
export const broadcast = (name, event?) => globalThis.__rctDeviceEventEmitter.emit(name, event);

/** A stand-in with these members, on which any other is a method that does nothing. */
export const withAnyMethod = (members = {}) =>
  new Proxy(members, {
    get: (target, key) => (key in target || key === 'then' || typeof key === 'symbol' ? target[key] : () => ({})),
  });
