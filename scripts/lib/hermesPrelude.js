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

// This Hermes turns a BigInt of 2⁶³ or more into the wrong number, which later ones do not.
const NativeNumber = Number;
globalThis.Number = Object.setPrototypeOf(function (value) {
  const huge = typeof value === 'bigint' && (value >= 0x8000000000000000n || value <= -0x8000000000000000n);
  return NativeNumber(huge ? value.toString() : value);
}, NativeNumber);
