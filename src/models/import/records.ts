import { shiftDay, type Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { nameKey, newLook, nextPosition } from '../category';
import { newCategory } from '../changes/categories';
import type { Moment } from '../changes/moment';
import { newNotion } from '../changes/notions';
import type { Category, Notion } from '../records';
import type { Entry } from './plan';

/** How many notions may first fall due on one day. */
export const PACES = [10, 20, 50, Infinity] as const;
export type Pace = (typeof PACES)[number];
export const DEFAULT_PACE: Pace = 20;

/** Where the entries go, and how they are studied. */
export interface Placement {
  /** For entries without a deck, or for all if decks are not used. */
  categoryId: string;
  usesDecks: boolean;
  bothWays: boolean;
  pace: Pace;
}

export const isReversible = ({ bodyHtml, hasHiddenParts }: Entry): boolean =>
  bodyHtml !== '' && !hasHiddenParts;

export const firstDueAt = (place: number, pace: Pace, today: Day): Day =>
  shiftDay(today, Math.floor(place / pace));

/** The records of an import: its notions in the list's order, and categories for new decks. */
export function importedRecords(
  entries: Entry[],
  placement: Placement,
  live: Category[],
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
  const notions = entries.map((entry, place) => {
    const { title, bodyHtml, reversed } = entry;
    const bothWays = (placement.bothWays || reversed) && isReversible(entry);
    // Lists show the newest first, so each row is made a millisecond before the one above it.
    const now = new Date(start - place).toISOString();
    const content = { title, bodyHtml, bothWays, categoryId: categoryIdOf(entry) };
    const firstDue = firstDueAt(place, placement.pace, moment.today);
    return { ...newNotion(content, { ...moment, now }), firstDue };
  });
  return { categories: all.slice(live.length), notions };
}

/** Whether the learner has left an imported notion as it came. Answering it is not a change. */
export const isUntouched = (notion: Notion): boolean =>
  notion.updatedAt === notion.createdAt &&
  (notion.movedAt ?? notion.bothWaysAt ?? notion.stoppedAt) === null;
