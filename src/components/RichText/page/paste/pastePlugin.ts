import { Plugin } from '@tiptap/pm/state';
import { MAX_BODY_BYTES, MAX_BODY_KILOBYTES, MAX_NESTING } from '../../../../models/limits';
import { strings } from '../../../../shared/strings';
import { notify } from '../bridge';
import { cleanHtml } from './cleanHtml';

// Bounds far past any body, checked before the work that would freeze the page. The exact limits
// are in limits.ts, and apply to the cleaned result.
const MAX_HTML_LENGTH = 20_000_000;
const MAX_TAGS = 100_000;
const MAX_CONTAINER_DEPTH = 100;
const MAX_LINES = MAX_BODY_BYTES / '<p></p>'.length;

const TOO_LARGE = strings.paste.tooLarge(MAX_BODY_KILOBYTES);

function markupProblem(html: string): string | undefined {
  if (html.length > MAX_HTML_LENGTH) return TOO_LARGE;
  let tags = 0;
  let depth = 0;
  for (const [, closing, container] of html.matchAll(
    /<(\/)?((?:[uo]l|blockquote|div|table)\b)?/gi,
  )) {
    if (container) depth = Math.max(0, depth + (closing ? -1 : 1));
    if (depth > MAX_CONTAINER_DEPTH) return strings.editor.nestedTooDeeply(MAX_NESTING);
    if (++tags > MAX_TAGS) return TOO_LARGE;
  }
}

const textProblem = (text: string): string | undefined =>
  text.length > MAX_BODY_BYTES || text.split(/\n+/).length > MAX_LINES ? TOO_LARGE : undefined;

/** Tells the learner what cannot come in, and whether the rest may. */
function admit(data: DataTransfer): boolean {
  const html = data.getData('text/html');
  const text = data.getData('text/plain');
  let problem = html ? markupProblem(html) : textProblem(text);
  if (!problem && html) {
    const body = cleanHtml(html);
    problem = textProblem(body.textContent.replace(/\s+/g, ' '));
    if (body.querySelector('img')) notify(strings.paste.picturesLeftOut);
  }
  if (!html && !text && data.files.length > 0) problem = strings.paste.picturesLeftOut;
  if (problem) notify(problem);
  return !problem;
}

function refuse(event: Event, data: DataTransfer | null): boolean {
  if (!data || admit(data)) return false;
  event.preventDefault();
  return true;
}

export const pastePlugin: Plugin = new Plugin({
  props: {
    handleDOMEvents: {
      paste: (_, event) => refuse(event, event.clipboardData),
      drop: (_, event) => refuse(event, event.dataTransfer),
    },
    transformPastedHTML: html => cleanHtml(html).innerHTML,
  },
});
