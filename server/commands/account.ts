import * as v from 'valibot';
import { email as emailField } from '../../src/models/protocol/account';
import { createAccount, deleteAccount, findByEmail, withAccountLocked } from '../accounts/accounts';
import { issueLink } from '../accounts/links';
import { openDatabase } from '../database/open';
import type { Account, Database } from '../database/types';
import { servedOrigin, SetupError, type Settings } from '../settings';
import { existingFile } from './existingFile';

function readEmail(text: string): string {
  const { success, output } = v.safeParse(emailField, text);
  if (!success) throw new SetupError(`"${text}" is not an e-mail address.`);
  return output;
}

async function withDatabase(
  settings: Settings,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await openDatabase(settings, 'guest');
  await work(database).finally(database.close);
}

function withAccount(
  settings: Settings,
  text: string,
  work: (database: Database, account: Account) => Promise<void>,
): Promise<void> {
  const email = readEmail(text);
  if (!settings.postgres) existingFile(settings);
  return withDatabase(settings, async database => {
    const account = await findByEmail(database.reader, email);
    if (!account) throw new SetupError(`No account has the address ${email}.`);
    await work(database, account);
  });
}

/** The shell in which a command runs often lacks the server's settings. */
async function originFor(settings: Settings, { reader }: Database): Promise<string> {
  const served = await reader.selectFrom('served').select('origin').executeTakeFirst();
  return settings.publicUrl?.origin ?? served?.origin ?? servedOrigin(settings, settings.port);
}

export function addAccount(settings: Settings, text: string): Promise<void> {
  const email = readEmail(text);
  return withDatabase(settings, async database => {
    const origin = await originFor(settings, database);
    const link = await database.transact(async db => {
      const { id } = await createAccount(db, { email, passwordHash: null, createdAt: Date.now() });
      return issueLink(db, { accountId: id, purpose: 'firstPassword' }, origin, Date.now());
    });
    console.log(`Added ${email}. This link sets the password, once, within a week:\n${link}`);
  });
}

export const linkAccount = (settings: Settings, text: string): Promise<void> =>
  withAccount(settings, text, async (database, { id, email }) => {
    const origin = await originFor(settings, database);
    const link = await withAccountLocked(database, id, db =>
      issueLink(db, { accountId: id, purpose: 'reset' }, origin, Date.now()),
    );
    console.log(`This link sets a new password for ${email}, once, within an hour:\n${link}`);
  });

export const removeAccount = (settings: Settings, text: string): Promise<void> =>
  withAccount(settings, text, async (database, { id, email }) => {
    await deleteAccount(database, id, Date.now());
    database.relay?.send(id);
    console.log(`Deleted ${email}. A running server purges its data within a minute.`);
  });

export function listAccounts(settings: Settings): Promise<void> {
  if (!settings.postgres) existingFile(settings);
  return withDatabase(settings, async ({ reader }) => {
    const accounts = await reader
      .selectFrom('accounts')
      .select(['email', 'bytes', 'fileBytes', 'syncedAt'])
      .where('email', 'is not', null)
      .orderBy('email')
      .execute();
    const rows = accounts.map(({ email, bytes, fileBytes, syncedAt }) => [
      email!,
      `${((bytes + fileBytes) / 1e6).toFixed(2)} MB`,
      syncedAt === null ? 'never' : `${new Date(syncedAt).toISOString().slice(0, 16)}Z`,
    ]);
    const width = rows.reduce((widest, [email]) => Math.max(widest, email!.length), 0);
    for (const [email, size, lastSync] of [['Address', 'Size', 'Last sync'], ...rows]) {
      console.log(`${email!.padEnd(width)}  ${size!.padStart(10)}  ${lastSync}`);
    }
  });
}
