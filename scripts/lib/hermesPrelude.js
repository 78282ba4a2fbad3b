// What a phone has and the command-line Hermes lacks. This is not transpiled.

globalThis.nativeLoggingHook = (text) => print(text);
globalThis.performance = { now: Date.now };

function addMethods(target, methods) {
  Object.entries(methods).forEach(([name, value]) => {
    if (!(name in target)) Object.defineProperty(target, name, { value, writable: true, configurable: true });
  });
}

[Array, String, Object.getPrototypeOf(Int8Array)].forEach((type) =>
  addMethods(type.prototype, {
    at(index) {
      return this[index < 0 ? this.length + index : index];
    },
  }),
);
