import type { FastifyReply, FastifyRequest } from 'fastify';

/** Calls the listener once, when the reply has been sent or never can be. */
export function whenOver(
  { raw: { socket } }: FastifyRequest,
  reply: FastifyReply,
  listener: () => void,
): void {
  if (socket.destroyed) return listener();
  let isOver = false;
  const end = (): void => {
    socket.off('close', end);
    if (!isOver) listener();
    isOver = true;
  };
  reply.raw.on('close', end);
  // A reply that waits behind another on its connection never closes by itself.
  socket.setMaxListeners(0).on('close', end);
}
