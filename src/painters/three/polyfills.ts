/**
 * three's renderer needs a FinalizationRegistry, which Hermes lacks. It uses one only to forget what was dropped without
 * being disposed of, and the painter disposes of everything. The standard allows a registry never to call back.
 */
class SilentRegistry {
  register(): void {}
  unregister(): boolean {
    return false;
  }
}

globalThis.FinalizationRegistry ??= SilentRegistry as unknown as FinalizationRegistryConstructor;

export {};
