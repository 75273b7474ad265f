import { strings } from '../shared/strings';
import { hasVisibleCharacter, isLongerThan } from './text/characters';

// Each limit once: the forms, the editor page and the codec all ask here.

export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_KILOBYTES = 100;
export const MAX_BODY_BYTES = MAX_BODY_KILOBYTES * 1024;
export const MAX_TABLE_SIZE = 10;
export const MAX_NESTING = 10;
export const MAX_FORMULA_LENGTH = 4000;
export const MAX_NAME_LENGTH = 40;

export const COPY_SUFFIX = ' (conflict copy)';

/** The suffix does not count toward the title limit, so that a copy never has to be cut. */
export const withoutCopySuffix = (title: string): string =>
  title.endsWith(COPY_SUFFIX) ? title.slice(0, -COPY_SUFFIX.length) : title;

export function titleProblem(title: string): string | undefined {
  if (!hasVisibleCharacter(title)) return strings.editor.titleRequired;
  if (isLongerThan(withoutCopySuffix(title), MAX_TITLE_LENGTH)) {
    return strings.editor.titleTooLong(MAX_TITLE_LENGTH);
  }
}

export function bodyProblem(bodyHtml: string): string | undefined {
  // A UTF-16 unit takes at most three bytes, so most bodies need no measuring.
  if (bodyHtml.length * 3 <= MAX_BODY_BYTES) return;
  // A NUL is stored as U+FFFD, which therefore counts as the one byte that it replaced.
  if (new TextEncoder().encode(bodyHtml.replaceAll('\ufffd', '?')).length > MAX_BODY_BYTES) {
    return strings.editor.bodyTooLarge(MAX_BODY_KILOBYTES);
  }
}

export function nameProblem(name: string): string | undefined {
  if (!hasVisibleCharacter(name)) return strings.categories.nameRequired;
  if (isLongerThan(name, MAX_NAME_LENGTH)) return strings.categories.nameTooLong(MAX_NAME_LENGTH);
}
