#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { addAccount, linkAccount, listAccounts, removeAccount } from './commands/account';
import { backUp } from './commands/backup';
import { moveToPostgres } from './commands/moveToPostgres';
import { serve } from './commands/serve';
import { Refusal } from './http/refusal';
import { logFailure } from './log';
import { readSettings, SetupError, type Settings } from './settings';

const HELP = `Usage: notes-quiz-learning [COMMAND] [--help] [--version]

With no command, it serves Notes Quiz Learning, with accounts and sync.

  account add EMAIL     Makes an account, and prints a link that sets its password
  account link EMAIL    Prints a link that resets an account's password
  account list          Lists the accounts, with their size and last sync
  account delete EMAIL  Deletes an account and its data, also from its devices
  backup FILE           Copies the embedded database, even while the server runs
  move-to-postgres      Copies a stopped embedded database into the one at DATABASE_URL

It is set up by environment variables:

  HOST, PORT            Where to listen: 127.0.0.1 and 4827 unless set. Any host but
                        loopback needs TLS, or an https PUBLIC_URL behind a proxy
  DATA_DIR              The embedded database's folder: your user data folder unless set
  DATABASE_URL          A PostgreSQL database, in place of the embedded one
  DATABASE_DISK         A folder on PostgreSQL's disk, whose free space is then watched
  PUBLIC_URL            The address that learners open, if it is not the served one
  SIGN_UP               open or closed. Closed unless only this machine reaches the server
  TLS_CERT, TLS_KEY     PEM files for HTTPS
  SMTP_URL, MAIL_FROM   The mail server and the sender, for password resets. On loopback
                        without them, reset links are printed here`;

/** A word in capitals stands for the argument. */
const COMMANDS: [words: string[], run: (settings: Settings, argument: string) => Promise<void>][] =
  [
    [[], serve],
    [['account', 'add', 'EMAIL'], addAccount],
    [['account', 'link', 'EMAIL'], linkAccount],
    [['account', 'list'], listAccounts],
    [['account', 'delete', 'EMAIL'], removeAccount],
    [['backup', 'FILE'], backUp],
    [['move-to-postgres'], moveToPostgres],
  ];

function readArguments(): { values: { help?: boolean; version?: boolean }; positionals: string[] } {
  try {
    return parseArgs({
      allowPositionals: true,
      options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    });
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${HELP}`);
  }
}

async function main(): Promise<void> {
  const { values, positionals: given } = readArguments();
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);

  const fits = (word: string, at: number): boolean => word === given[at] || /^[A-Z]+$/.test(word);
  const [, run] =
    COMMANDS.find(([words]) => words.length === given.length && words.every(fits)) ?? [];
  if (!run) throw new SetupError(`"${given.join(' ')}" is not a whole command.\n\n${HELP}`);
  await run(readSettings(process.env), given.at(-1) ?? '');
}

main().catch(error => {
  if (error instanceof SetupError || error instanceof Refusal) console.error(error.message);
  else logFailure('The command', error);
  process.exitCode = 1;
});
