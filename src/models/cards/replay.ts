import { daysBetween, shiftDay, type Day } from '../../shared/days';
import { isTombstone, type Notion, type QuizAnswer } from '../records';
import { compare } from '../text/characters';
import { FIRST_BOX, leitnerInterval, nextBox } from './leitner';
import { daysUntilFading, nextMemory, recall, type Memory } from './memory';
import { isDirection, partsOf } from './parts';

export const SCHEDULES = ['leitner', 'adaptive'] as const;
export type Schedule = (typeof SCHEDULES)[number];

/** All that scheduling needs of a notion, so that an answer does not have to read its body. */
export interface CardPlan {
  parts: string[];
  stopped: string[];
  firstDue: Day;
}

export interface Card {
  part: string;
  isStopped: boolean;
  box: number;
  timesReviewed: number;
  timesForgotten: number;
  /** These three are null until its first answer. */
  stability: number | null;
  answeredOn: Day | null;
  fadesOn: Day | null;
  due: Record<Schedule, Day>;
  /** Whether quizzes draw it. Of two directions they draw only the one that is due sooner. */
  isQueued: Record<Schedule, boolean>;
  /** The last answer to it or to its other direction. */
  lastAsked: Pick<QuizAnswer, 'part' | 'localDate'> | null;
}

export const planOf = (notion: Notion): CardPlan => ({
  parts: partsOf(notion),
  stopped: notion.stopped,
  firstDue: notion.firstDue ?? notion.localDate,
});

/** The answers that count, oldest first. */
export const logOf = (answers: QuizAnswer[]): QuizAnswer[] =>
  answers
    .filter(answer => !isTombstone(answer))
    .sort((a, b) => compare(a.answeredAt, b.answeredAt) || compare(a.id, b.id));

function replayPart(part: string, plan: CardPlan, log: QuizAnswer[]): Card {
  let box = FIRST_BOX;
  let memory: Memory | null = null;
  let last: QuizAnswer | null = null;
  for (const answer of log) {
    box = nextBox(box, answer.result);
    const days = last ? daysBetween(last.localDate, answer.localDate) : 0;
    memory = nextMemory(memory, days, answer.result);
    last = answer;
  }

  // A forgotten card is fading at once, and is asked again the next day.
  const solidDays = memory && last?.result === 'knew' ? daysUntilFading(memory) : 0;
  const after = (days: number): Day => (last ? shiftDay(last.localDate, days) : plan.firstDue);
  const isStopped = plan.stopped.includes(part);
  return {
    part,
    isStopped,
    box,
    timesReviewed: log.length,
    timesForgotten: log.filter(({ result }) => result === 'forgot').length,
    stability: memory?.stability ?? null,
    answeredOn: last?.localDate ?? null,
    fadesOn: last && after(solidDays),
    due: { leitner: after(leitnerInterval(box)), adaptive: after(Math.max(1, solidDays)) },
    isQueued: { leitner: !isStopped, adaptive: !isStopped },
    lastAsked: last,
  };
}

/** Makes two directions take turns, as seeing one gives the other away. */
function takeTurns(forward: Card, reverse: Card, last: QuizAnswer | undefined): void {
  for (const schedule of SCHEDULES) {
    const waiting = forward.due[schedule] <= reverse.due[schedule] ? reverse : forward;
    waiting.isQueued[schedule] = false;
    if (!last) continue;
    const other = last.part === forward.part ? reverse : forward;
    const tomorrow = shiftDay(last.localDate, 1);
    if (other.due[schedule] < tomorrow) other.due[schedule] = tomorrow;
  }
  forward.lastAsked = reverse.lastAsked = last ?? null;
}

/** A notion's cards under both schedules, from nothing but its answers. */
export function replay(plan: CardPlan, answers: QuizAnswer[]): Card[] {
  const log = logOf(answers);
  const cards = plan.parts.map(part =>
    replayPart(
      part,
      plan,
      log.filter(answer => answer.part === part),
    ),
  );
  const [forward, reverse] = cards.filter(card => isDirection(card.part) && !card.isStopped);
  if (forward && reverse) {
    takeTurns(forward, reverse, log.filter(({ part }) => isDirection(part)).at(-1));
  }
  return cards;
}

/** An answer dated after this day came from a wrong clock, and its card is due. */
export const lastPlausibleDay = (today: Day): Day => shiftDay(today, 1);

export const dueDateOf = (card: Card, schedule: Schedule, today: Day): Day =>
  (card.lastAsked?.localDate ?? today) > lastPlausibleDay(today) ? today : card.due[schedule];

/** The estimated chance of recalling a card today, or null before its first answer. */
export const recallOn = (
  { stability, answeredOn }: Pick<Card, 'stability' | 'answeredOn'>,
  today: Day,
): number | null =>
  stability === null || answeredOn === null
    ? null
    : recall(stability, daysBetween(answeredOn, today));
