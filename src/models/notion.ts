import type { Day } from '../shared/days';
import { strings } from '../shared/strings';
import { hasVisibleCharacter, isLongerThan } from './text/characters';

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

export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_KILOBYTES = 100;
export const MAX_BODY_BYTES = MAX_BODY_KILOBYTES * 1024;
export const MAX_TABLE_SIZE = 10;
export const MAX_NESTING = 10;
export const MAX_FORMULA_LENGTH = 4000;

export function titleProblem(title: string): string | undefined {
  if (!hasVisibleCharacter(title)) return strings.editor.titleRequired;
  if (isLongerThan(title, MAX_TITLE_LENGTH)) return strings.editor.titleTooLong(MAX_TITLE_LENGTH);
}

export function bodyProblem(bodyHtml: string): string | undefined {
  // A UTF-16 unit takes at most three bytes, so most bodies need no measuring.
  if (bodyHtml.length * 3 <= MAX_BODY_BYTES) return;
  if (new TextEncoder().encode(bodyHtml).length > MAX_BODY_BYTES) {
    return strings.editor.bodyTooLarge(MAX_BODY_KILOBYTES);
  }
}

export const hasBody = ({ preview, bodyHtml }: { preview: string; bodyHtml: string }): boolean =>
  preview !== '' || /<table/i.test(bodyHtml);

export const sameText = (a: NotionContent, b: NotionContent): boolean =>
  a.title === b.title && a.bodyHtml === b.bodyHtml;

export const sameContent = (a: NotionContent, b: NotionContent): boolean =>
  sameText(a, b) && a.categoryId === b.categoryId;
