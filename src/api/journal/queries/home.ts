import type { NotionSummary } from '../../../models/notion';
import { cardsIn, type Quiz } from '../../../models/quiz';
import type { Day } from '../../../shared/days';
import type { Sql } from '../../database/sql';
import { getAnswerCounts } from './activity';
import { countDue } from './decks';
import { listDrafts, type WaitingDraft } from './drafts';
import { notionSummaries } from './notionLists';
import { getUnfinishedQuiz } from './quizzes';

/** The rest of today's notions are in Day. */
const NOTIONS_SHOWN = 5;

/** All that the home screen adds to the month. It is read as one, so that it appears as one. */
export interface Home {
  answerCounts: Record<Day, number>;
  due: number;
  /** A quiz that the app was closed in. */
  interrupted: Quiz | null;
  drafts: WaitingDraft[];
  newest: NotionSummary[];
}

const newestOn = (sql: Sql, day: Day): Promise<NotionSummary[]> =>
  notionSummaries(sql, [
    `SELECT key FROM notions WHERE localDate = ? ORDER BY key DESC LIMIT ${NOTIONS_SHOWN}`,
    day,
  ]);

export async function getHome(sql: Sql, today: Day): Promise<Home> {
  const [answerCounts, due, unfinished, drafts, newest] = await Promise.all([
    getAnswerCounts(sql),
    countDue(sql, today),
    getUnfinishedQuiz(sql),
    listDrafts(sql),
    newestOn(sql, today),
  ]);
  const interrupted = unfinished?.status === 'active' ? unfinished : null;
  return { answerCounts, due: cardsIn(due), interrupted, drafts, newest };
}
