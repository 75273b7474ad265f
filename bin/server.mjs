import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const DIST = fileURLToPath(new URL('../dist', import.meta.url));

/** Serves the built app to this machine only. Resolves to the server and its address. */
export async function serveApp(port, folder = DIST) {
  const files = sirv(folder, {
    single: true,
    ignores: '^/assets/',
    etag: true,
    setHeaders(response, path) {
      const hashed = path.startsWith('/assets/');
      response.setHeader('Cache-Control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('X-Frame-Options', 'DENY');
    },
  });
  const server = createServer((request, response) => {
    // To a browser, localhost is another site, with another journal.
    const { port: actual } = server.address();
    if (request.headers.host !== `localhost:${actual}`) return files(request, response);
    response.writeHead(307, { Location: `http://127.0.0.1:${actual}${request.url}` }).end();
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, origin: `http://127.0.0.1:${server.address().port}` };
}
