import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';
import { PHONE } from '../../../scripts/chromium.mjs';

const TYPES = { '': 'text/html', '.css': 'text/css', '.js': 'text/javascript' };

/** Runs before the page's own script, and makes it believe that it is in a phone's WebView. */
function standInForWebView() {
  const phone = { messages: [], errors: [] };
  Object.assign(window, {
    phone,
    parent: window,
    ReactNativeWebView: { postMessage: message => phone.messages.push(JSON.parse(message)) },
  });
  addEventListener('error', ({ message }) => phone.errors.push(message));
  addEventListener('unhandledrejection', ({ reason }) => phone.errors.push(String(reason)));
}

/** WebKitGTK's window cannot be as narrow as a phone. */
const FRAME = `<!doctype html><body style="margin:0"><iframe src="/page"
  style="display:block;border:0;width:${PHONE.width}px;height:${PHONE.height}px"></iframe>`;

/** Serves `pages` by their paths, and the libraries in node_modules. */
async function serve(pages) {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1');
    const content =
      pages[pathname] ?? (await readFile(join('node_modules', pathname)).catch(() => undefined));
    const type = TYPES[extname(pathname)] ?? 'application/octet-stream';
    response.writeHead(content ? 200 : 404, { 'content-type': `${type}; charset=utf-8` });
    response.end(content);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Serves the editor page as the project in `root` has built it, and pages to copy from. */
export async function startSite(root = '.') {
  const module = await readFile(join(root, 'src/components/RichText/page.generated.js'), 'utf8');
  const pageHtml = JSON.parse(module.slice(module.indexOf('"'), module.lastIndexOf('"') + 1));
  const pages = {
    '/': FRAME,
    '/page': pageHtml.replace('<head>', `<head><script>(${standInForWebView})()</script>`),
  };
  // WebKit cleans what was copied if it comes from another origin, as another WebView's copy does.
  // So no page has the origin of the one before it.
  const servers = await Promise.all([serve(pages), serve(pages)]);
  const nextOrigin = () => servers.reverse()[0].origin;
  return {
    editorUrl: nextOrigin,
    publish(html) {
      const path = `/page${Object.keys(pages).length}`;
      pages[path] = `<!doctype html>${html}`;
      return nextOrigin() + path;
    },
    close: () => servers.forEach(server => server.close()),
  };
}
