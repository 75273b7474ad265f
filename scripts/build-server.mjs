// Bundles the server into one file: node scripts/build-server.mjs [ENTRY OUTPUT]
import { chmod, readFile, rename } from 'node:fs/promises';
import { build } from 'esbuild';

const [entry = 'server/main.ts', output = 'build/notes-quiz-learning.mjs'] = process.argv.slice(2);

const { version, dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
const editorPage = await readFile('src/components/RichText/page.generated.js', 'utf8');
const [, editorScriptHash] = editorPage.match(/script-src ('sha256-[^']+')/);

// Renamed once whole, as another test process may be starting the same file.
const partial = `${output}.${process.pid}`;
await build({
  entryPoints: [entry],
  outfile: partial,
  bundle: true,
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  // The package's only dependencies are those with native code.
  external: Object.keys(dependencies),
  define: {
    VERSION: JSON.stringify(version),
    EDITOR_SCRIPT_HASH: JSON.stringify(editorScriptHash),
  },
  // What the bundled CommonJS libraries expect.
  banner: {
    js: `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`,
  },
  logLevel: 'error',
});
await chmod(partial, 0o755);
await rename(partial, output);
