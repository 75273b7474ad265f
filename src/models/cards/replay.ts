import { daysBetween, shiftDay, type Day } from '../../shared/days';
import { hasLaterFormat } from '../body/format';
import { isCounted, type CountedAnswer } from '../quiz';
import type { Notion, QuizAnswer } from '../records';
import { compare } from '../text/characters';
import { dueDateOf } from './due';
import type { Lane } from './lanes';
import { FIRST_BOX, leitnerInterval, nextBox } from './leitner';
import { daysUntilFading, nextMemory, recall, type Memory } from './memory';
import { isDirection, partsOf } from './parts';

export const SCHEDULES = ['leitner', 'adaptive'] as const;
export type Schedule = (typeof SCHEDULES)[number];

/** All that scheduling needs of a notion, so that an answer does not have to read its body. */
export interface CardPlan {
  parts: string[];
  stopped: string[];
  directionStoppedOn?: Day;
  writtenOn: Day;
  firstDue: Day;
  isImported: boolean;
  /** Orders notions of one date, lowest first. */
  turn: number;
}

export interface Card {
  part: string;
  isStopped: boolean;
  lane: Lane;
  /** Orders cards of one lane and date, lowest first. */
  turn: number;
  box: number;
  timesReviewed: number;
  timesForgotten: number;
  /** These three are null until its first answer. */
  stability: number | null;
  answeredOn: Day | null;
  fadesOn: Day | null;
  due: Record<Schedule, Day>;
  /** Whether quizzes draw it. Of two directions they draw only the one whose turn it is. */
  isQueued: Record<Schedule, boolean>;
  /** Which was answered last, of it and its other direction. */
  lastAskedPart: string | null;
  /** The day of that answer or, before it, of the notion. */
  datedOn: Day;
  /** The day on which it or its other direction was last answered, or that one was stopped. */
  seenOn: Day | null;
}

export const isImported = ({ firstDue }: Notion): boolean => firstDue !== null;

export const planOf = (notion: Notion): CardPlan => ({
  parts: hasLaterFormat(notion) ? [] : partsOf(notion),
  stopped: notion.stopped,
  directionStoppedOn: notion.directionStoppedOn,
  writtenOn: notion.localDate,
  firstDue: notion.firstDue ?? notion.localDate,
  isImported: isImported(notion),
  // An import dates each row before the one above it.
  turn: Date.parse(notion.createdAt) * (isImported(notion) ? -1 : 1),
});

/** The answers that count, oldest first. */
export const logOf = (answers: QuizAnswer[]): CountedAnswer[] =>
  answers
    .filter(isCounted)
    .sort((a, b) => compare(a.answeredAt, b.answeredAt) || compare(a.id, b.id));

function laneAfter(last: QuizAnswer | null, plan: CardPlan): Lane {
  if (last) return last.result === 'forgot' ? 'forgotten' : 'seen';
  return plan.isImported ? 'waiting' : 'unasked';
}

function replayPart(part: string, plan: CardPlan, log: CountedAnswer[]): Card {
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
    lane: laneAfter(last, plan),
    turn: plan.turn + plan.parts.indexOf(part) / plan.parts.length,
    box,
    timesReviewed: log.length,
    timesForgotten: log.filter(({ result }) => result === 'forgot').length,
    stability: memory?.stability ?? null,
    answeredOn: last?.localDate ?? null,
    fadesOn: last && after(solidDays),
    due: { leitner: after(leitnerInterval(box)), adaptive: after(Math.max(1, solidDays)) },
    isQueued: { leitner: !isStopped, adaptive: !isStopped },
    lastAskedPart: last && part,
    datedOn: last?.localDate ?? plan.writtenOn,
    seenOn: last?.localDate ?? null,
  };
}

/** Makes two directions take turns, as seeing one gives the other away. A forgotten one keeps its turn. */
function takeTurns(forward: Card, reverse: Card, last: QuizAnswer | undefined): void {
  if (!last) {
    reverse.isQueued = { leitner: false, adaptive: false };
    return;
  }
  const [asked, other] = last.part === forward.part ? [forward, reverse] : [reverse, forward];
  if (other.lane === 'waiting') {
    // It may wait long, and must not hold up the one that has begun.
    Object.assign(other, { lane: 'otherWay', due: asked.due });
  } else {
    if (other.lane === 'unasked') other.lane = 'seen';
    const forgotten = [asked, other].find(({ lane }) => lane === 'forgotten');
    const tomorrow = shiftDay(last.localDate, 1);
    for (const schedule of SCHEDULES) {
      // As it stood at that answer, whose clock may have been the first right one.
      other.due[schedule] = dueDateOf(other, schedule, last.localDate);
      const next =
        forgotten ?? (forward.due[schedule] <= reverse.due[schedule] ? forward : reverse);
      (next === forward ? reverse : forward).isQueued[schedule] = false;
      if (other.due[schedule] < tomorrow) other.due[schedule] = tomorrow;
    }
  }
  Object.assign(other, {
    lastAskedPart: last.part,
    datedOn: last.localDate,
    seenOn: last.localDate,
  });
}

/** Whoever stops one direction has just seen it, so the other waits for the next day. */
function putOff(card: Card, stoppedOn: Day): void {
  // An answer since then has settled its date.
  if (card.answeredOn !== null && card.answeredOn >= stoppedOn) return;
  const tomorrow = shiftDay(stoppedOn, 1);
  for (const schedule of SCHEDULES) {
    if (dueDateOf(card, schedule, stoppedOn) < tomorrow) card.due[schedule] = tomorrow;
  }
  Object.assign(card, { datedOn: stoppedOn, seenOn: stoppedOn });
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
  } else if (forward && plan.directionStoppedOn && cards.some(({ isStopped }) => isStopped)) {
    putOff(forward, plan.directionStoppedOn);
  }
  return cards;
}

/** The estimated chance of recalling a card today, or null before its first answer. */
export const recallOn = (
  { stability, answeredOn }: Pick<Card, 'stability' | 'answeredOn'>,
  today: Day,
): number | null =>
  stability === null || answeredOn === null
    ? null
    : recall(stability, daysBetween(answeredOn, today));
