// Chromium compiles a module anew at each start. A classic script it compiles once, when the service
// worker stores it. So the build's modules become classic scripts, which SystemJS links.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { transformAsync } from '@babel/core';
import { transformSync } from 'esbuild';

const LOADER = createRequire(import.meta.url).resolve('systemjs/dist/system.min.js');
/** A chunk that did not arrive is asked for again the next time. */
const FORGET_FAILURES = 'System.onload = (error, id) => error && System.delete(id)';
const MODULE_TAG = /<script type="module" crossorigin src="(.*?)"><\/script>/;

const chunksOf = bundle => Object.values(bundle).filter(({ type }) => type === 'chunk');

async function convert(chunk) {
  const plugins = ['@babel/transform-dynamic-import', '@babel/transform-modules-systemjs'];
  const options = { plugins, babelrc: false, configFile: false, minified: true };
  chunk.code = (await transformAsync(chunk.code, options)).code;
}

/** A Vite plugin. The `starting` chunks are fetched from the first moment. */
export const classicScripts = starting => ({
  name: 'classic-scripts',
  // Names are hashed before the change, and a browser may hold the module of the same name for a year.
  augmentChunkHash: () => 'classic',
  generateBundle: {
    order: 'post',
    handler: (_, bundle) => Promise.all(chunksOf(bundle).map(convert)),
  },
  transformIndexHtml(html, { bundle }) {
    const names = ['rolldown-runtime', ...starting.map(({ name }) => name)];
    const preloads = chunksOf(bundle)
      .filter(({ name, isEntry }) => isEntry || names.includes(name))
      .map(({ fileName }) => `<link rel="preload" as="script" href="/${fileName}">`);
    const loader = transformSync(readFileSync(LOADER, 'utf8'), { minify: true }).code;
    return html.replace(
      MODULE_TAG,
      (_, entry) =>
        `${preloads.join('')}<script>${loader};${FORGET_FAILURES};System.import('${entry}')</script>`,
    );
  },
});
