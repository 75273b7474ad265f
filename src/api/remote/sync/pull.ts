import { latest } from '../../../models/merge/order';
import type { PullReply } from '../../../models/protocol/sync';
import { awaitedLater } from '../../../shared/awaitedLater';
import type { OnProgress } from '../../../shared/progress';
import type { Sql } from '../../database/sql';
import { makePutOffCards, puttingOffCards } from '../../journal/bulk';
import { reminderChoice } from '../../journal/device';
import type { Transaction } from '../../journal/transaction';
import { stepsToTake, type Step } from './incoming';
import type { OwnedJournal } from './owned';
import type { Remote } from './remote';
import { cursor, type Cursor } from './state';

/** Each commit rewrites much of the indexes, so a journal that nobody else wants commits seldom. */
const STEPS_PER_COMMIT = 48;
/** With one, and so a commit for each page, 10,000 notions arrive in 3.6 s and not 2.9. */
const PAGES_AHEAD = 2;

export type PulledPage = PullReply & { from: Cursor };

export async function fetchPage(remote: Remote, from: Cursor, wait?: number): Promise<PulledPage> {
  const query = { since: from.since ?? undefined, seen: from.seen ?? undefined, wait };
  return { ...(await remote.pull(query)), from };
}

const endOf = ({ from, until }: PulledPage): Cursor => ({
  since: latest(from.since, until),
  seen: latest(from.seen, until),
});

async function hasNewTime(sql: Sql, { reminderTime }: PulledPage): Promise<boolean> {
  const choice = await reminderChoice.get(sql);
  return !choice?.isUnsent && (choice?.time ?? null) !== reminderTime;
}

async function takeTime(tx: Transaction, page: PulledPage): Promise<void> {
  if (await hasNewTime(tx.sql, page)) {
    reminderChoice.set(tx, { time: page.reminderTime, isUnsent: false });
  }
}

/** `since` moves with the last of them, so a kill before that only repeats the page. */
function stepsOf(page: PulledPage, onLast: () => void): Step[] {
  const end = endOf(page);
  const steps = stepsToTake(page.batches);
  const last = steps.pop();
  return [
    ...steps.map((step): Step => tx => {
      // With any record of the page, the device must notice if the server loses it.
      cursor.set(tx, { ...end, since: page.from.since });
      return step(tx);
    }),
    async tx => {
      onLast();
      cursor.set(tx, end);
      await Promise.all([last?.(tx), takeTime(tx, page)]);
    },
  ];
}

const isAlone = (journal: OwnedJournal): boolean => journal.jobs().open === 1;

/** The screens that a commit refreshes go first, or they would cut the next one short. */
const afterScreens = (): Promise<void> => new Promise(resolve => setTimeout(resolve));

/** One transaction, which takes steps off the list until another job is waiting. */
const takeSome = (journal: OwnedJournal, steps: Step[], isBulk: boolean): Promise<void> =>
  journal.write(async tx => {
    let room = STEPS_PER_COMMIT;
    do await steps.shift()?.(isBulk ? puttingOffCards(tx) : tx);
    while (steps.length > 0 && --room > 0 && isAlone(journal));
  });

async function makeCards(journal: OwnedJournal): Promise<void> {
  while (await journal.write(tx => makePutOffCards(tx, () => isAlone(journal)))) {
    await afterScreens();
  }
}

/** Takes in a page and all that follow it. While one is being stored, the next ones travel. */
export async function pullFrom(
  journal: OwnedJournal,
  remote: Remote,
  first: PulledPage,
  onProgress?: OnProgress,
): Promise<void> {
  const isEmpty = endOf(first).since === first.from.since;
  if (isEmpty && !(await journal.read(sql => hasNewTime(sql, first)))) return;

  const steps: Step[] = [];
  /** Each gives null once there are no more. */
  const pages: Promise<PulledPage | null>[] = [];

  function queue(page: PulledPage): PulledPage {
    const onLast = (): void => {
      pages.shift();
      fetchAhead();
      if (page.remaining > 0) onProgress?.(Math.max(0, 1 - page.remaining / first.remaining));
    };
    steps.push(...stepsOf(page, onLast));
    return page;
  }
  function fetchAhead(): void {
    const after = (page: PulledPage | null): Promise<PulledPage> | null =>
      page?.remaining ? fetchPage(remote, endOf(page)).then(queue) : null;
    while (pages.length <= PAGES_AHEAD) pages.push(awaitedLater(pages.at(-1)!.then(after)));
  }

  pages.push(Promise.resolve(queue(first)));
  fetchAhead();
  const isBulk = first.remaining > 0;
  while (await pages[0]) {
    await takeSome(journal, steps, isBulk);
    if (steps.length > 0) await afterScreens();
  }
  if (isBulk) await makeCards(journal);
}
