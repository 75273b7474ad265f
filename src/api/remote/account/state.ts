import type { Sql } from '../../database/sql';
import { deviceValue, HAS_OWNER, owner, type Owner } from '../../journal/device';

// What a device remembers of its account, besides the journal's owner.

/** The learner chose "Use without an account". */
export const goesWithoutAccount = deviceValue<true>('withoutAccount', null);

/** The learner has been taken to Sign-in since the session ended. */
export const wasAskedToSignIn = deviceValue<true>('askedToSignIn', null);

/** The server that has not yet confirmed a sign-out. */
export const untoldServer = deviceValue<string>('untoldServer', null);

/** The journal's account was deleted, and the learner has not yet gone on from that news. */
export const wasDeleted = deviceValue<true>('accountWasDeleted', null);

/** The account may hold more than this journal has, as no pull has reached its end. */
export const awaitsFirstSync = deviceValue<true>('awaitsFirstSync', 'owner');

export const lastSync = deviceValue<string>('lastSync', null);

const HAS_DATA = '(EXISTS (SELECT 1 FROM records) OR EXISTS (SELECT 1 FROM drafts))';

/** One statement, since the first screen waits for it. */
export const isNewInstall = async (sql: Sql): Promise<boolean> =>
  (await sql.json<number>(
    `SELECT NOT (${HAS_DATA} OR ${HAS_OWNER}
       OR EXISTS (SELECT 1 FROM device WHERE name = 'withoutAccount'))`,
  )) === 1;

export interface Belonging {
  owner: Owner | null;
  hasData: boolean;
  wasDeleted: boolean;
}

export const getBelonging = async (sql: Sql): Promise<Belonging> => ({
  owner: await owner.get(sql),
  hasData: (await sql.json<number>(`SELECT ${HAS_DATA}`)) === 1,
  wasDeleted: (await wasDeleted.get(sql)) ?? false,
});
