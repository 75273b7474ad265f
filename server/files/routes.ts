import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import {
  downloadRequest,
  lackingReply,
  lackingRequest,
  MAX_ASKED_FILES,
  MAX_PACK_BYTES,
  PACK_TYPE,
  unpack,
  uploadQuery,
  uploadReply,
  type LackingReply,
  type LackingRequest,
} from '../../src/models/protocol/files';
import { FILE_ROUTES } from '../../src/models/protocol/routes';
import { getAccount } from '../accounts/accounts';
import type { Context } from '../context';
import { BYTES } from '../http/openapi';
import { Refusal } from '../http/refusal';
import { checkSeen, toWire } from '../sync/revisions';
import { readPack } from './download';
import { findFiles } from './rows';
import { upload } from './upload';
import { roomForFiles } from './usage';

/** A hash in a list, with room for indentation. */
const BYTES_PER_HASH = 100;

/** Whatever a file holds, no browser shows or runs it. */
const AS_DOWNLOAD = {
  'content-type': PACK_TYPE,
  'content-disposition': 'attachment',
  'content-security-policy': "default-src 'none'; sandbox",
};

async function uploadRoute(app: FastifyInstance, context: Context): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    PACK_TYPE,
    { parseAs: 'buffer' },
    async (_: unknown, raw: Buffer) => raw,
  );

  app.post<{ Body: Buffer; Querystring: v.InferOutput<typeof uploadQuery> }>(
    FILE_ROUTES.upload,
    {
      bodyLimit: MAX_PACK_BYTES,
      schema: {
        summary: 'Send a pack of files',
        querystring: uploadQuery,
        body: BYTES,
        response: { 200: uploadReply },
      },
    },
    async request => {
      const files = unpack(request.body);
      if (!files) throw new Refusal('invalid', 'The body is not a whole pack of files.');
      return context.shares.during(request, () =>
        upload(context, request.caller.id, files, request.query.seen),
      );
    },
  );
}

export function fileRoutes(app: FastifyInstance, context: Context): void {
  const { reader, shares } = context;
  app.register(scope => uploadRoute(scope, context));

  app.post<{ Body: LackingRequest }>(
    FILE_ROUTES.lacking,
    {
      bodyLimit: MAX_ASKED_FILES * BYTES_PER_HASH,
      schema: {
        summary: 'Ask which of some files the server wants',
        body: lackingRequest,
        response: { 200: lackingReply },
      },
    },
    async ({ caller, body: { seen, hashes } }): Promise<LackingReply> => {
      await checkSeen(reader, caller, seen);
      const known = await findFiles(reader, caller.id, hashes);
      // Read after them, so that it covers every upload that they show.
      const account = await getAccount(reader, caller.id);
      return {
        filesRevision: toWire(account.filesRevision),
        lacking: hashes.filter(hash => known.get(hash)?.size === null),
        room: roomForFiles(context, account),
      };
    },
  );

  app.post<{ Body: v.InferOutput<typeof downloadRequest> }>(
    FILE_ROUTES.download,
    {
      // Pictures and sounds are compressed already.
      compress: false,
      schema: {
        summary: 'Get a pack of files',
        body: downloadRequest,
        response: { 200: BYTES },
      },
    },
    async (request, reply) => {
      const packed = await shares.during(request, () =>
        readPack(reader, request.caller.id, request.body.hashes, bytes =>
          shares.reserve(request, bytes),
        ),
      );
      return reply.headers(AS_DOWNLOAD).send(packed);
    },
  );
}
