import { shiftDay, type Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { nameKey, newLook, nextPosition } from '../category';
import { newCategory } from '../changes/categories';
import type { Moment } from '../changes/moment';
import { newNotion } from '../changes/notions';
import { isLive, type Category, type Notion, type QuizAnswer } from '../records';
import { isAsImported } from '../records/imported';
import type { Choices } from './choices';
import { derivedId } from './ids';
import type { Entry, PastAnswer } from './source';

/** One import, as its records tell of it. */
export interface Importing extends Moment {
  importId: string;
  /** The day that the device's clock showed at an instant, in milliseconds. */
  dayOf(instant: number): Day;
}

/** Before any look that a learner gives it, on whichever device. */
const UNSTYLED = new Date(0).toISOString();

export interface Filing {
  /** Those to be made. */
  categories: Category[];
  categoryIdOf(entry: Entry): string;
}

/**
 * An entry goes to the category of its name, or to the one that an import made under that name and
 * that was renamed since. `records` are all that the journal has of categories.
 */
export function fileEntries(
  entries: Entry[],
  choices: Choices,
  { shown, records }: { shown: Category[]; records: Category[] },
  moment: Moment,
): Filing {
  const categories: Category[] = [];
  const byKey = new Map(shown.map(({ name, id }) => [nameKey(name), id]));
  const live = new Set(records.filter(isLive).map(({ id }) => id));
  const firstPosition = nextPosition(shown);

  function idFor(given: string): string {
    // "All" stands beside the categories in every filter, so none may have that name.
    const isReserved = nameKey(given) === nameKey(strings.all);
    const name = isReserved ? strings.importing.reservedDeck(given) : given;
    const key = nameKey(name);
    const id = byKey.get(key) ?? derivedId('category', key);
    if (!byKey.has(key) && !live.has(id)) {
      const look = { ...newLook([...shown, ...categories]), name };
      const position = firstPosition + categories.length;
      categories.push({ ...newCategory(look, position, moment), id, updatedAt: UNSTYLED });
    }
    byKey.set(key, id);
    return id;
  }

  const names = new Set(choices.usesCategories ? entries.flatMap(each => each.category ?? []) : []);
  const ids = new Map<string | undefined, string>([...names].map(name => [name, idFor(name)]));
  return { categories, categoryIdOf: ({ category }) => ids.get(category) ?? choices.categoryId };
}

/** The day on which a place in a line is reached. */
export const dayOfPlace = (place: number, pace: number, firstDay: Day): Day =>
  shiftDay(firstDay, Math.floor(place / pace));

/** The cards that are waiting already. */
export interface WaitingLine {
  count: number;
  /** The `firstDue` of the last of them. */
  lastDay: Day | null;
}

export interface Placing extends Pick<Filing, 'categoryIdOf'>, Pick<WaitingLine, 'lastDay'> {
  pace: number;
  /** The instant of each entry's first answer, by its id. */
  firstAnswers: Map<string, number>;
}

/** Lists show the newest first, so each entry is made a millisecond before the one above it. */
function dateOf(
  { day, createdAt }: Entry,
  place: number,
  firstAnswer: number | undefined,
  { now, today, dayOf }: Importing,
): Pick<Moment, 'now' | 'today'> {
  const on = (date: Day, instant: number): Pick<Moment, 'now' | 'today'> => ({
    today: date,
    now: new Date(instant).toISOString(),
  });
  if (day && createdAt) return on(day, Date.parse(createdAt));
  if (day && day < today) return on(day, Date.parse(`${day}T12:00:00Z`) - place);
  if (firstAnswer && firstAnswer < Date.parse(now)) return on(dayOf(firstAnswer), firstAnswer);
  return on(today, Date.parse(now) - place);
}

/**
 * An import's notions, in the order of its entries. A notion's `firstDue` puts its unanswered cards
 * in line after those that wait, and is the day on which 0.2.0 asks them.
 */
export function importedNotions(
  entries: Entry[],
  { categoryIdOf, lastDay, pace, firstAnswers }: Placing,
  importing: Importing,
): Notion[] {
  const { today, importId } = importing;
  const firstDay = lastDay !== null && lastDay >= today ? shiftDay(lastDay, 1) : today;
  let inLine = 0;
  return entries.map((entry, place) => {
    const { id, title, bodyHtml, bothWays, stopped = [] } = entry;
    const firstAnswer = firstAnswers.get(id);
    const firstDue = dayOfPlace(inLine, pace, firstDay);
    if (firstAnswer === undefined && stopped.length === 0) inLine++;
    const moment = {
      ...importing,
      ...dateOf(entry, place, firstAnswer, importing),
      newId: () => id,
    };
    return {
      ...newNotion({ title, bodyHtml, bothWays, categoryId: categoryIdOf(entry) }, moment),
      editId: importId,
      // With no stamp, so that whatever a learner stops or resumes holds against it.
      stopped: [...stopped].sort(),
      firstDue,
    };
  });
}

/** It follows from the source, as that of its notion does. */
export const answerIdOf = (notionId: string, { key }: PastAnswer): string =>
  `${notionId.slice(0, 64)}-${key}`;

export const importedAnswer = (
  notionId: string,
  answer: PastAnswer,
  { importId, dayOf }: Importing,
): QuizAnswer => ({
  id: answerIdOf(notionId, answer),
  sessionId: importId,
  notionId,
  part: answer.part,
  result: answer.result,
  answeredAt: new Date(answer.answeredAt).toISOString(),
  localDate: dayOf(answer.answeredAt),
  deletedAt: null,
});

/**
 * Whether the learner has left an imported notion as it came. Answering it is not a change. 0.2.0
 * gave an import no id, so only the stamps tell if one of its notions was edited.
 */
export const isUntouched = (notion: Notion, importId: string | undefined): boolean =>
  (importId ? isAsImported(notion) : notion.updatedAt === notion.createdAt) &&
  (notion.movedAt ?? notion.bothWaysAt ?? notion.stoppedAt ?? null) === null;
