import swagger from '@fastify/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { errorReply } from '../../src/models/protocol/account';
import { PACK_TYPE } from '../../src/models/protocol/files';

/** For the schema of a route that needs an access token. */
export const SIGNED_IN = [{ accessToken: [] }];
export const NO_CONTENT = { 204: v.null() };

export const BYTES = v.instance(Uint8Array);

// Checks that JSON Schema cannot express are left out.
const convert = (schema: unknown): object =>
  schema === BYTES
    ? { content: { [PACK_TYPE]: { schema: { type: 'string', format: 'binary' } } } }
    : toJsonSchema(schema as v.GenericSchema, { target: 'draft-2020-12', errorMode: 'ignore' });

/** Describes the routes that are added after it, from the schemas that check them. */
export async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Notes Quiz Learning', version: VERSION },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, schema: { body, params, querystring, response, ...rest } }) => ({
      url,
      schema: {
        ...rest,
        ...(body ? { body: convert(body) } : {}),
        ...(params ? { params: convert(params) } : {}),
        ...(querystring ? { querystring: convert(querystring) } : {}),
        response: Object.fromEntries(
          Object.entries({ ...(response as object), default: errorReply }).map(
            ([status, reply]) => [status, convert(reply)],
          ),
        ),
      },
    }),
  });
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
