import type { Day } from '../shared/days';

export interface Notion {
  id: string;
  categoryId: string;
  title: string;
  bodyHtml: string;
  createdAt: string;
  localDate: Day;
  updatedAt: string;
}

/** What the learner edits, and so what a draft holds. */
export type NotionContent = Pick<Notion, 'title' | 'bodyHtml' | 'categoryId'>;

/** Content for the notion `id` or, without an id, for a new one. */
export interface NotionEdit {
  id?: string;
  content: NotionContent;
}

/** A notion as lists show it, without its body. */
export interface NotionSummary extends Pick<Notion, 'id' | 'title' | 'categoryId' | 'localDate'> {
  preview: string;
}

export const hasBody = ({ preview, bodyHtml }: { preview: string; bodyHtml: string }): boolean =>
  preview !== '' || /<table/i.test(bodyHtml);

export const sameText = (a: NotionContent, b: NotionContent): boolean =>
  a.title === b.title && a.bodyHtml === b.bodyHtml;

export const sameContent = (a: NotionContent, b: NotionContent): boolean =>
  sameText(a, b) && a.categoryId === b.categoryId;
