// The server as test/server.mjs runs it: the real one, with a clock that the test can move.
import { readSettings } from '../server/settings';
import { startServer } from '../server/start';

const options = JSON.parse(process.argv[2]!);
let { clockOffset } = options;

const server = await startServer(readSettings(process.env), {
  ...options,
  now: () => Date.now() + clockOffset,
});

process.on('message', async (message: { clockOffset: number }) => {
  clockOffset = message.clockOffset;
  await server.upkeep();
  process.send!({});
});
process.on('disconnect', () => process.exit());
process.on('SIGTERM', () => server.stop().then(() => process.channel?.unref()));
process.send!({ origin: server.origin, port: server.port });
