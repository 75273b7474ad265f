import { isUtf8 } from 'node:buffer';
import { gunzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { countValues } from './countValues';
import { Refusal, tooLarge } from './refusal';
import type { Shares } from './shares';

/** What parsing and storing add, which dwarfs the text of a body full of tiny values. */
const BYTES_PER_VALUE = 64;

// Synchronous, so that only one body is ever being inflated.
function inflate(request: FastifyRequest, raw: Buffer, shares: Shares): Buffer {
  const encoding = request.headers['content-encoding']?.toLowerCase() ?? 'identity';
  if (encoding === 'identity') return raw;
  if (encoding !== 'gzip') throw new Refusal('unsupportedType', 'The encoding must be gzip.');
  const { bodyLimit } = request.routeOptions;
  // Inflating is itself much of the work.
  shares.check(request, bodyLimit);
  try {
    return gunzipSync(raw, { maxOutputLength: bodyLimit, chunkSize: 64 * 1024 });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE') throw tooLarge(bodyLimit);
    throw new Refusal('invalid', 'The body is not valid gzip.');
  }
}

function parse(bytes: Buffer, reserve: (bytes: number) => void): unknown {
  if (bytes.length === 0) return;
  if (!isUtf8(bytes)) throw new Refusal('invalid', 'The body is not UTF-8.');
  const text = bytes.toString();
  reserve(bytes.length + countValues(text) * BYTES_PER_VALUE);
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid', 'The body is not valid JSON.');
  }
}

function validate(schema: v.GenericSchema, input: unknown): { value: unknown } | { error: Error } {
  const { success, output, issues } = v.safeParse(schema, input ?? {}, {
    abortEarly: true,
    message: 'It is missing or not valid.',
  });
  if (success) return { value: output };
  const field = v.getDotPath(issues[0]) ?? 'The body';
  return { error: new Refusal('invalid', `${field}: ${issues[0].message}`) };
}

/** Reads JSON bodies within their account's share, and checks them with the routes' valibot schemas. */
export function readBodies(app: FastifyInstance, shares: Shares): void {
  app.addHook('preParsing', async request => {
    const { bodyLimit } = request.routeOptions;
    const { 'content-length': length = 0, 'transfer-encoding': isChunked } = request.headers;
    if (Number(length) > bodyLimit) throw tooLarge(bodyLimit);
    shares.reserve(request, isChunked ? bodyLimit : Number(length));
  });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, raw: Buffer) => {
      return parse(inflate(request, raw, shares), bytes =>
        shares.reserve(request, bytes - raw.length),
      );
    },
  );

  app.setValidatorCompiler<v.GenericSchema>(
    ({ schema }) =>
      input =>
        validate(schema, input),
  );
  // Reply schemas serve the OpenAPI description only.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
}
