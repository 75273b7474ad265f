import { MAX_BODY_BYTES, MAX_BODY_KILOBYTES, MAX_NESTING } from '../../../../models/limits';
import { strings } from '../../../../shared/strings';
import { Refusal } from './notices';

// Bounds far past any body, checked before the work that would freeze the page. The exact limits
// are in limits.ts, and apply to the cleaned result.
const MAX_HTML_LENGTH = 20_000_000;
const MAX_TAGS = 100_000;
const MAX_CONTAINER_DEPTH = 100;
const MAX_LINES = MAX_BODY_BYTES / '<p></p>'.length;

export function refuseAsTooLarge(): never {
  throw new Refusal(strings.paste.tooLarge(MAX_BODY_KILOBYTES));
}

export function checkMarkup(html: string): void {
  if (html.length > MAX_HTML_LENGTH) refuseAsTooLarge();
  let tags = 0;
  let depth = 0;
  for (const [, closing, container] of html.matchAll(
    /<(\/)?((?:[uo]l|blockquote|div|table)\b)?/gi,
  )) {
    if (container) depth = Math.max(0, depth + (closing ? -1 : 1));
    if (depth > MAX_CONTAINER_DEPTH) throw new Refusal(strings.editor.nestedTooDeeply(MAX_NESTING));
    if (++tags > MAX_TAGS) refuseAsTooLarge();
  }
}

/** Markdown's escapes can make a text longer than the body that it stands for. */
export function checkText(text: string): void {
  if (text.length > 2 * MAX_BODY_BYTES || text.split('\n').length > MAX_LINES) refuseAsTooLarge();
}
