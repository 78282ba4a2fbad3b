// Skia paints nothing here. Its stand-in takes any call, refuses numbers that are not finite, and counts what is drawn.
import { faults } from './phone';

const PNG_SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];

const RESULTS = {
  encodeToBytes: () => Uint8Array.from(PNG_SIGNATURE),
  readPixels: (_x, _y, { width, height }) => new Uint8Array(4 * width * height).fill(255),
  width: () => 1,
  height: () => 1,
};

/** `marks` counts the lines, dots and glyphs that Skia has been asked to draw. */
export const skia = { marks: 0 };

function member(name) {
  return new Proxy(() => {}, {
    get: (_, key) => (key === 'then' ? undefined : typeof key === 'symbol' ? () => 0 : member(key)),
    apply(_, __, args) {
      if (args.some((value) => typeof value === 'number' && !Number.isFinite(value))) {
        faults.push(`Skia's ${name} was given a number that is not finite`);
      }
      if (/^draw(Path|Line|Circle)$/.test(name)) skia.marks++;
      return Object.hasOwn(RESULTS, name) ? RESULTS[name](...args) : member(name);
    },
  });
}

export function installSkia() {
  Object.assign(globalThis, { SkiaApi: member('Skia'), SkiaViewApi: member('SkiaView') });
  return true;
}
