import { VitePWA } from 'vite-plugin-pwa';

const NAME = '立体几何';
const PAPER = '#fcfbf7';

/** Skia's WebAssembly takes 8 MB. A larger file fails the build rather than go missing offline. */
const LARGEST_FILE = 12_000_000;

/** Makes the site installable, with a service worker that keeps all of it after the first visit. */
export const offline = () =>
  VitePWA({
    injectRegister: 'script-defer',
    manifest: {
      name: NAME,
      short_name: NAME,
      description: '转一转，展开看，算出精确值',
      lang: 'zh-CN',
      theme_color: PAPER,
      background_color: PAPER,
      icons: [
        { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: 'maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
    includeManifestIcons: false,
    workbox: {
      globPatterns: ['**/*.{html,js,css,wasm,ttf,png}'],
      maximumFileSizeToCacheInBytes: LARGEST_FILE,
      // The page of the first visit is served too. An update waits until every tab is closed, since an open page
      // still needs the files of its own release.
      clientsClaim: true,
      skipWaiting: false,
      // The app has one address, to which chat apps add parameters. Other paths are not the app's to answer.
      ignoreURLParametersMatching: [/./],
      navigateFallback: null,
    },
  });
