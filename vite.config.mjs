import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { classicScripts } from './scripts/classicScripts.mjs';
import { NOT_A_SCREEN } from './src/models/protocol/routes.ts';

const fromRoot = path => resolve(import.meta.dirname, path);

/** Without this transform, animations freeze silently. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /react-native-(reanimated|worklets|sortables|gesture-handler)\/.*\.js$|src\/screens\/.*\.tsx$/,
      code: /worklet|useAnimated|useDerivedValue/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      }).then(result => ({ code: result.code, map: null })),
  },
};

/** The entry opens the journal. The rest of the first screen's code is in one chunk beside it. */
const STARTING_CHUNKS = [
  { name: 'journal', tags: ['$initial'] },
  { name: 'react', test: /node_modules\/(react|react-dom|scheduler)\// },
  { name: 'native', test: /node_modules\/react-native-web\// },
  { name: 'navigation', test: /node_modules\/@react-navigation\// },
  { name: 'start', test: /web\/mount\.tsx$/ },
];

const icon = (name, size, purpose) => ({
  src: `/${name}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

/** The manifest, and the service worker that web/offline.ts registers. */
const offline = VitePWA({
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    id: '/',
    name: 'Notes Quiz Learning',
    short_name: 'Notes Quiz',
    theme_color: '#f8f4eb',
    background_color: '#f8f4eb',
    icons: [icon('icon-192', 192), icon('icon-512', 512), icon('icon-maskable', 512, 'maskable')],
  },
  workbox: {
    globPatterns: ['index.html', 'icon.svg', 'assets/**'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    navigateFallbackDenylist: [NOT_A_SCREEN],
  },
});

export default defineConfig({
  root: fromRoot('web'),
  plugins: [react(), worklets, classicScripts(STARTING_CHUNKS), offline],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: /^(react-native|expo)-linear-gradient$/,
        replacement: fromRoot('scripts/noGradient.js'),
      },
    ],
  },
  build: {
    outDir: fromRoot('dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    modulePreload: false,
    rolldownOptions: { output: { codeSplitting: { groups: STARTING_CHUNKS } } },
  },
});
