import { createRequire, Module } from 'node:module';

type Raster = typeof import('../../src/painters/skia/raster');

const load = createRequire(__filename);
const SKIA = '@shopify/react-native-skia';

/** Gives Node the app's own Skia painter. The package's entry needs React Native, so its CanvasKit half stands in. */
export async function loadPainter(): Promise<Raster> {
  const entry = load.resolve(SKIA);
  if (!load.cache[entry]) {
    const CanvasKit: unknown = await load('canvaskit-wasm/bin/full/canvaskit')();
    const Skia: unknown = load(`${SKIA}/lib/commonjs/skia/web`).JsiSkApi(CanvasKit);
    const exports = { ...load(`${SKIA}/lib/commonjs/skia/types`), Skia };
    load.cache[entry] = Object.assign(new Module(entry), { exports, loaded: true });
  }
  return load('../../src/painters/skia/raster');
}
