import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { compileAhead, groups, withoutThreeCatalogue } from './web/chunks.mjs';
import { offline } from './web/offline.mjs';
import { awaitCanvasKit, canvasKitFile, worklets } from './web/plugins.mjs';
import { privacyPage } from './web/privacy.mjs';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    base: './',
    publicDir: 'assets/icon/site',
    define,
    plugins: [
      worklets(),
      react(),
      withoutThreeCatalogue(),
      compileAhead(),
      awaitCanvasKit(),
      canvasKitFile(),
      privacyPage(),
      offline(),
    ],
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        {
          find: /^(react-native\/Libraries\/Image\/AssetRegistry|@react-native\/assets-registry\/registry)$/,
          replacement: 'react-native-web/dist/modules/AssetRegistry',
        },
      ],
    },
    optimizeDeps: {
      entries: ['index.html'],
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        moduleTypes: { '.js': 'jsx' },
        plugins: [awaitCanvasKit()],
      },
    },
    server: { host: 'localhost', watch: { ignored: ['**/android/**', '**/ios/**', '**/dist/**'] } },
    build: {
      outDir: 'dist/web',
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 2000,
      // React Native libraries publish JSX in .js files.
      rolldownOptions: { moduleTypes: { '.js': 'jsx' }, output: { codeSplitting: { groups } } },
    },
  };
});
