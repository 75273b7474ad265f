import type { NotionSummary } from '../../../models/notion';
import type { Quiz } from '../../../models/quiz';
import type { Day } from '../../../shared/days';
import type { Sql } from '../../database/sql';
import { getAnswerCounts } from './activity';
import { listDrafts, type WaitingDraft } from './drafts';
import { notionSummaries } from './notionLists';
import { getUnfinishedQuiz } from './quizzes';
import { getDayReview, type DayReview } from './review';

/** The rest of today's notions are in Day. */
const NOTIONS_SHOWN = 5;

/** All that the home screen adds to the month. It is read as one, so that it appears as one. */
export interface Home {
  answerCounts: Record<Day, number>;
  review: DayReview;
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
  const [answerCounts, review, unfinished, drafts, newest] = await Promise.all([
    getAnswerCounts(sql),
    getDayReview(sql, today),
    getUnfinishedQuiz(sql),
    listDrafts(sql),
    newestOn(sql, today),
  ]);
  const interrupted = unfinished?.status === 'active' ? unfinished : null;
  return { answerCounts, review, interrupted, drafts, newest };
}
