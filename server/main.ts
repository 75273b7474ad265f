#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { logFailure } from './log';
import { readSettings, SetupError } from './settings';
import { startServer } from './start';

const HELP = `Usage: notes-quiz-learning [--help] [--version]

Serves Notes Quiz Learning, with accounts and sync. It is set up by environment variables:

  HOST, PORT           Where to listen: 127.0.0.1 and 4827 unless set. Any host but
                       loopback needs TLS, or an https PUBLIC_URL behind a proxy
  DATA_DIR             The embedded database's folder: your user data folder unless set
  DATABASE_URL         A PostgreSQL database, in place of the embedded one
  PUBLIC_URL           The address that learners open, if it is not the served one
  TLS_CERT, TLS_KEY    PEM files for HTTPS
  SMTP_URL, MAIL_FROM  The mail server and the sender, for password resets. On loopback
                       without them, reset links are printed here`;

function readOptions(): { help?: boolean; version?: boolean } {
  try {
    return parseArgs({
      options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    }).values;
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${HELP}`);
  }
}

async function main(): Promise<void> {
  const { help, version } = readOptions();
  if (help) return console.log(HELP);
  if (version) return console.log(VERSION);

  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.stop);
  console.log(`Notes Quiz Learning is at ${server.origin}`);
}

main().catch(error => {
  if (error instanceof SetupError) console.error(error.message);
  else logFailure('Starting', error);
  process.exitCode = 1;
});
