import type { Day } from '../shared/days';
import { partsOf } from './cards/parts';
import { UNCATEGORIZED } from './category';
import type { Notion } from './records';

type Text = Pick<Notion, 'title' | 'bodyHtml'>;

/** What the learner edits, and so what a draft holds. */
export interface NotionContent extends Text {
  categoryId: string;
  bothWays: boolean;
}

/** Content for a new notion or, with a base, for the notion as it was when editing began. */
export interface NotionEdit {
  base: Notion | null;
  content: NotionContent;
}

/** Null without an account. */
export type SyncState = 'pending' | 'synced' | 'conflict' | null;

/** How many of a notion's cards are stopped. */
export type Stops = 'none' | 'some' | 'all';

/** A notion as lists show it, without its body. */
export interface NotionSummary {
  id: string;
  title: string;
  preview: string;
  categoryId: string;
  localDate: Day;
  syncState: SyncState;
  hasPicture: boolean;
  stops: Stops;
}

export const BLANK_CONTENT: NotionContent = {
  title: '',
  bodyHtml: '',
  categoryId: UNCATEGORIZED,
  bothWays: false,
};

export const sameText = (a: Text, b: Text): boolean =>
  a.title === b.title && a.bodyHtml === b.bodyHtml;

export const sameContent = (a: NotionContent, b: NotionContent): boolean =>
  sameText(a, b) && a.categoryId === b.categoryId && a.bothWays === b.bothWays;

export const contentOf = (
  { title, bodyHtml, categoryId, bothWays }: Notion,
  shownId: (categoryId: string | null) => string,
): NotionContent => ({ title, bodyHtml, categoryId: shownId(categoryId), bothWays });

export function stopsOf(notion: Pick<Notion, 'bodyHtml' | 'bothWays' | 'stopped'>): Stops {
  if (notion.stopped.length === 0) return 'none';
  // It may still list a part that its body no longer has.
  const parts = partsOf(notion);
  const { length } = parts.filter(part => notion.stopped.includes(part));
  return length === 0 ? 'none' : length < parts.length ? 'some' : 'all';
}
