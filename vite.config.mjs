import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const fromRoot = path => resolve(import.meta.dirname, path);
const GUARDED_WASM = fromRoot('src/api/database/guardedWasm.web.ts');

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

/** Fails the build if op-sqlite's worker ever stops going through the guard. */
function guardedSqlite() {
  let used = false;
  return {
    name: 'guarded-sqlite',
    enforce: 'pre',
    resolveId(source, importer) {
      if (source !== '@sqlite.org/sqlite-wasm' || !importer.includes('opsqlite-web.worker')) return;
      used = true;
      return GUARDED_WASM;
    },
    buildEnd() {
      if (!used && [...this.getModuleIds()].some(id => id.includes('op-sqlite'))) {
        this.error('op-sqlite would open the journal unguarded');
      }
    },
  };
}

export default defineConfig({
  root: fromRoot('web'),
  plugins: [react(), worklets],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: /^(react-native|expo)-linear-gradient$/,
        replacement: fromRoot('src/screens/statistics/noGradient.ts'),
      },
      {
        find: /^@sqlite\.org\/sqlite-wasm\/sqlite3\.wasm$/,
        replacement: `${fromRoot('node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm')}?url`,
      },
    ],
  },
  worker: { format: 'es', plugins: () => [guardedSqlite()] },
  build: { outDir: fromRoot('dist'), emptyOutDir: true, chunkSizeWarningLimit: 1500 },
});
