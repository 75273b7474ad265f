import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUS, type ErrorCode } from '../../src/models/protocol/account';
import { logFailure } from '../log';

/** What a route throws to say no. The message is sent, so it quotes no input. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const notFound = (): Refusal => new Refusal('notFound', 'There is nothing at this address.');

export const tooLarge = (limit: number): Refusal =>
  new Refusal('tooLarge', `The request is too large: the limit is ${limit} bytes.`);

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return tooLarge(request.routeOptions.bodyLimit);
  if (status === 415)
    return new Refusal(
      'unsupportedType',
      'The body must be application/json, or for files application/octet-stream.',
    );
  if (status < 500) return new Refusal('invalid', 'The address or a header is malformed.');
  // The route's pattern: the address itself may hold anything.
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  return new Refusal('serverError', 'The server could not do this. Try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSeconds } = asRefusal(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(ERROR_STATUS[code]).send({ code, message });
}

/** Answers a request that never reached a route, as it was not valid HTTP or did not arrive whole. */
export function refuseConnection(error: NodeJS.ErrnoException, socket: Socket): void {
  // A slow upload is worth another try, which a refusal would deny.
  if (!socket.writable || !error.code?.startsWith('HPE_')) return void socket.destroy();
  const { code, message } =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('tooLarge', 'The headers are too large.')
      : new Refusal('invalid', 'The request is not valid HTTP.');
  const head = `HTTP/1.1 ${ERROR_STATUS[code]} Refused\r\nContent-Type: application/json\r\nConnection: close`;
  socket.end(`${head}\r\n\r\n${JSON.stringify({ code, message })}`, () => socket.destroy());
}
