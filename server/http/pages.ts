import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { NOT_A_SCREEN } from '../../src/models/protocol/routes';
import type { Context } from '../context';
import { notFound } from './refusal';

async function inlineScriptHashes(folder: string): Promise<string[]> {
  // The API serves phones even where the browser's build is missing.
  const page = await readFile(join(folder, 'index.html'), 'utf8').catch(() => '');
  return [...page.matchAll(/<script(?![^>]*\ssrc=)[^>]*>(.*?)<\/script>/gs)].map(
    ([, script = '']) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
}

/** Serves the browser's build. */
export async function pages(
  app: FastifyInstance,
  { context, folder, isRemote }: { context: Context; folder: string; isRemote: boolean },
): Promise<void> {
  app.addHook('onRequest', async (request, reply) => {
    // To a browser, localhost is another site, with another journal.
    const origin = context.origin();
    const isAlias = origin.replace('127.0.0.1', 'localhost') === `http://${request.host}`;
    if (isAlias && origin.includes('127.0.0.1')) return reply.redirect(origin + request.url, 307);
  });

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The editor's frame inherits this policy, on top of its own.
        scriptSrc: [
          "'self'",
          "'wasm-unsafe-eval'",
          EDITOR_SCRIPT_HASH,
          ...(await inlineScriptHashes(folder)),
        ],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ['blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    frameguard: { action: 'deny' },
    // With no-referrer, a browser may name no origin in the app's own requests.
    referrerPolicy: { policy: 'same-origin' },
    hsts: isRemote && { includeSubDomains: false },
  });

  // On loopback, compressing takes longer than sending.
  if (isRemote) await app.register(compress, { globalDecompression: false });

  const hashedFiles = join(folder, 'assets', sep);
  await app.register(files, {
    root: folder,
    suppressWarning: true,
    setHeaders(reply, path) {
      const isHashed = path.startsWith(hashedFiles);
      reply.header('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(request.url);
    if (!isScreen) throw notFound();
    return reply.sendFile('index.html');
  });
}
