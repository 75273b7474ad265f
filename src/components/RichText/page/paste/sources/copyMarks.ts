import { all } from '../dom';

/** What Chromium and WebKit add as they copy, to mark a space or an end of line. */
export function readCopyMarks(body: HTMLElement): void {
  for (const lineEnd of all(body, 'br.Apple-interchange-newline')) lineEnd.remove();
  for (const space of all(body, 'span.Apple-converted-space')) {
    space.replaceWith(space.textContent.replaceAll('\u00a0', ' '));
  }
}
