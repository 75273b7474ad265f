// Bundles the editor page, with its styles and fonts, into one string that needs no network.
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const FOLDER = 'src/components/RichText';

/** KaTeX lists each font in three formats. Every supported browser reads the first. */
const woff2Only = {
  name: 'woff2-only',
  setup: ({ onLoad }) =>
    onLoad({ filter: /katex\.css$/ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replace(/, url\([^)]+\) format\("\w+"\)/g, ''),
      loader: 'css',
    })),
};

async function bundle(entry) {
  const { outputFiles } = await build({
    entryPoints: [`${FOLDER}/page/${entry}`],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome111', 'safari16.4'],
    loader: { '.woff2': 'dataurl' },
    plugins: [woff2Only],
  });
  return outputFiles[0].text;
}

const [script, styles] = await Promise.all([bundle('main.ts'), bundle('page.css')]);
const policy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src blob:',
  'media-src blob:',
  // For reading the pictures that a paste holds.
  'connect-src data: blob:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const html = `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Notion text</title><style>${styles}</style></head>
<body><script>${script}</script></body></html>`;

await writeFile(
  `${FOLDER}/page.generated.js`,
  `export const pageHtml = ${JSON.stringify(html)};\n`,
);
