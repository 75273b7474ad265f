import { daysBetween, type Day } from '../../shared/days';
import type { Category } from '../category';
import { MOST_A_DAY } from '../settings';
import { compare } from '../text/characters';
import { percentOf, rememberedOn, type CardMemory } from './strength';

/** For this many days before an exam, Review prepares it. */
export const EXAM_DAYS = 30;

/** A card whose recall on the day would round to more than 97% is left out. */
export const WEAK_AT_EXAM = { examRecall: { upTo: 0.975 } };

/** What reaching a card costs after today: its answer, and those that it and due cards then need. */
const ANSWERS_PER_CARD = 3;

export interface Exam {
  categoryId: string;
  name: string;
  /** Zero on the day itself. */
  daysLeft: number;
}

/** The exams that Review prepares today, nearest first. */
export const examsAhead = (categories: Category[], today: Day): Exam[] =>
  categories
    .flatMap(({ id, name, examOn }) =>
      examOn ? { categoryId: id, name, daysLeft: daysBetween(today, examOn) } : [],
    )
    .filter(({ daysLeft }) => daysLeft >= 0 && daysLeft <= EXAM_DAYS)
    .sort((a, b) => a.daysLeft - b.daysLeft || compare(a.categoryId, b.categoryId));

/** How a card stands for its category's exam. None of it depends on today, so it can be stored. */
export interface ExamStanding {
  /** The chance of recall on the day with no more study: 0 if never answered, null with no exam. */
  examRecall: number | null;
  /** It is weak, and has had no answer since the preparation began. */
  isUnreached: boolean;
}

export function examStandingOf(card: CardMemory, examOn: Day | null | undefined): ExamStanding {
  if (!examOn) return { examRecall: null, isUnreached: false };
  const examRecall = rememberedOn(card, examOn) ?? 0;
  const isAsked = card.answeredOn !== null && daysBetween(card.answeredOn, examOn) <= EXAM_DAYS;
  return { examRecall, isUnreached: !isAsked && examRecall <= WEAK_AT_EXAM.examRecall.upTo };
}

/** The sums of an exam's standings. */
export interface ExamTotals {
  cards: number;
  recalled: number;
  /** Those that today's review leaves unreached. */
  unreached: number;
  /** The cards of other categories that it leaves too, and that come before any exam's. */
  backlog: number;
}

export interface ExamOutlook extends Exam {
  /** The estimated share recalled on the day, with no more study. */
  percent: number;
  /** A day's number that would reach every card in time, if the present one may not. */
  neededADay: number | null;
}

/** `isCutShort` says that the day's number keeps cards out of today's review. */
export function examOutlooks(
  exams: (Exam & ExamTotals)[],
  cardsADay: number,
  isCutShort: boolean,
): ExamOutlook[] {
  const withCards = exams.filter(({ cards }) => cards > 0);
  // Exams take turns, so each that has cards to reach gets an equal share of a day.
  const sharing = withCards.filter(({ unreached }) => unreached > 0).length;
  return withCards.map(({ cards, recalled, unreached, backlog, ...exam }) => {
    const days = Math.max(1, exam.daysLeft);
    const lacking = backlog + unreached * ANSWERS_PER_CARD * sharing - (days - 1) * cardsADay;
    const needed = Math.min(MOST_A_DAY, Math.ceil((cardsADay + lacking / days) / 10) * 10);
    const isNeeded = isCutShort && unreached > 0 && lacking > 0 && needed > cardsADay;
    return { ...exam, percent: percentOf(recalled / cards), neededADay: isNeeded ? needed : null };
  });
}
