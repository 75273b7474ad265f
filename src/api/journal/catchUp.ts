import { makePutOffCards } from './bulk';
import { whileIdle } from './idle';
import type { Journal } from './journal';
import { indexOneStep } from './search/indexer';
import type { Transaction } from './transaction';

const catchUpOneStep = async (tx: Transaction): Promise<boolean> =>
  (await makePutOffCards(tx, () => false)) || indexOneStep(tx);

/** Derives what writes have left: the search index, and the cards of a download that was cut off. */
export const startCatchingUp = (journal: Journal): (() => void) =>
  whileIdle(journal, ['notions'], () => journal.write(catchUpOneStep));
