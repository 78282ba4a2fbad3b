import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);

const WASM_FILE = 'canvaskit.wasm';
const RETRY_MS = 2000;
const readWasm = () => readFileSync(require.resolve(`canvaskit-wasm/bin/full/${WASM_FILE}`));

/** Serves Skia's WebAssembly from the site itself. */
export function canvasKitFile(): Plugin {
  return {
    name: 'canvaskit-file',
    configureServer(server) {
      server.middlewares.use(`/${WASM_FILE}`, (_request, response) => {
        response.setHeader('Content-Type', 'application/wasm').end(readWasm());
      });
    },
    generateBundle() {
      this.emitFile({ type: 'asset', fileName: WASM_FILE, source: readWasm() });
    },
  };
}

/**
 * Skia reads a global CanvasKit as it is evaluated. Making it wait for the WebAssembly first means that an
 * `import()` of any module that uses Skia works in a browser just as it does on a phone.
 * A module that has thrown can never be evaluated again, so a failed download is repeated until it works.
 */
export function awaitCanvasKit(): Plugin {
  const prelude = `import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
while (!globalThis.CanvasKit) {
  globalThis.CanvasKit = await loadCanvasKit({ locateFile: () => new URL('${WASM_FILE}', document.baseURI).href })
    .catch(() => new Promise((resolve) => setTimeout(resolve, ${RETRY_MS})));
}`;
  return {
    name: 'await-canvaskit',
    transform: {
      filter: { id: /react-native-skia\/lib\/module\/skia\/Skia\.web\.js$/ },
      handler: (code) => ({ code: `${prelude}\n${code}`, map: null }),
    },
  };
}

/** Lets Reanimated's hooks find the values they depend on. Babel is slow, so it sees only the files that use them. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.tsx?$/, exclude: /node_modules/ }, code: 'react-native-reanimated' },
      async handler(code, filename) {
        const { transformAsync } = await import('@babel/core');
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          presets: ['@babel/preset-typescript'],
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
