#!/usr/bin/env node
import { serveApp } from './server.mjs';

// A browser keeps the journal under the address, so on another port it would seem to be gone.
const PORT = 4827;

try {
  const { origin } = await serveApp(PORT);
  console.log(`Notes Quiz Learning is at ${origin}`);
} catch (error) {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(
    `Port ${PORT} is taken, perhaps by this app already. Your journal is tied to that port: ` +
      'stop what is using it, then try again.',
  );
  process.exitCode = 1;
}
