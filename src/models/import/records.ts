import { shiftDay, type Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { partsOf } from '../cards/parts';
import { nameKey, newLook, nextPosition } from '../category';
import { newCategory } from '../changes/categories';
import type { Moment } from '../changes/moment';
import { newNotion } from '../changes/notions';
import type { Category, Notion } from '../records';
import type { Entry } from './plan';

/** The numbers of new cards a day that Import offers. */
export const PACES = [10, 20, 50, Infinity] as const;

/** Where the entries go, and how they are studied. */
export interface Placement {
  /** For entries without a deck, or for all if decks are not used. */
  categoryId: string;
  usesDecks: boolean;
  bothWays: boolean;
  /** New cards a day. Undefined leaves the setting as it is. */
  pace?: number;
}

export const isReversible = ({ bodyHtml, hasHiddenParts }: Entry): boolean =>
  bodyHtml !== '' && !hasHiddenParts;

const asksBothWays = (entry: Entry, bothWays: boolean): boolean =>
  (bothWays || entry.reversed) && isReversible(entry);

export const countCardsOf = (entries: Entry[], bothWays: boolean): number =>
  entries.reduce(
    (sum, entry) => sum + partsOf({ ...entry, bothWays: asksBothWays(entry, bothWays) }).length,
    0,
  );

/** The day on which a place in a line is reached. */
export const dayOfPlace = (place: number, pace: number, firstDay: Day): Day =>
  shiftDay(firstDay, Math.floor(place / pace));

/** The cards that are waiting already. */
export interface WaitingLine {
  count: number;
  /** The `firstDue` of the last of them. */
  lastDay: Day | null;
}

/**
 * The records of an import: its notions in the list's order, and categories for new decks. A
 * notion's `firstDue` puts it in line after those that wait, and is the day on which 0.2.0 asks it.
 */
export function importedRecords(
  entries: Entry[],
  placement: Required<Placement>,
  live: Category[],
  { lastDay }: WaitingLine,
  moment: Moment,
): { categories: Category[]; notions: Notion[] } {
  const all = [...live];
  const byName = new Map(live.map(category => [nameKey(category.name), category]));
  const firstPosition = nextPosition(live);

  function categoryIdOf({ deck }: Entry): string {
    if (!placement.usesDecks || deck === undefined) return placement.categoryId;
    // "All" stands beside the categories in every filter, so none may have that name.
    const isReserved = nameKey(deck) === nameKey(strings.all);
    const name = isReserved ? strings.importing.reservedDeck(deck) : deck;
    let category = byName.get(nameKey(name));
    if (!category) {
      const position = firstPosition + all.length - live.length;
      category = newCategory({ ...newLook(all), name }, position, moment);
      byName.set(nameKey(name), category);
      all.push(category);
    }
    return category.id;
  }

  const start = Date.parse(moment.now);
  const firstDay =
    lastDay !== null && lastDay >= moment.today ? shiftDay(lastDay, 1) : moment.today;
  const notions = entries.map((entry, place) => {
    const { title, bodyHtml } = entry;
    const bothWays = asksBothWays(entry, placement.bothWays);
    // Lists show the newest first, so each row is made a millisecond before the one above it.
    const now = new Date(start - place).toISOString();
    const content = { title, bodyHtml, bothWays, categoryId: categoryIdOf(entry) };
    const firstDue = dayOfPlace(place, placement.pace, firstDay);
    return { ...newNotion(content, { ...moment, now }), firstDue };
  });
  return { categories: all.slice(live.length), notions };
}

/** Whether the learner has left an imported notion as it came. Answering it is not a change. */
export const isUntouched = (notion: Notion): boolean =>
  notion.updatedAt === notion.createdAt &&
  (notion.movedAt ?? notion.bothWaysAt ?? notion.stoppedAt) === null;
