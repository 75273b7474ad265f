import { strings } from './strings';

export type Reply<Result> = { result: Result } | { error: string };

/** Calls a worker that gives one reply to each request, in their order. */
export function callsTo<Request, Result>(worker: Worker): (request: Request) => Promise<Result> {
  const waiting: ((reply: Reply<Result>) => void)[] = [];
  let failure: Reply<Result> | undefined;

  worker.onmessage = ({ data }) => waiting.shift()?.(data);
  worker.onerror = ({ message = strings.failure.code }) => {
    failure = { error: message };
    for (const answer of waiting.splice(0)) answer(failure);
  };

  return async request => {
    worker.postMessage(request);
    const reply = failure ?? (await new Promise<Reply<Result>>(answer => waiting.push(answer)));
    if ('error' in reply) throw new Error(reply.error);
    return reply.result;
  };
}
