import { hasVisibleCharacter } from '../text/characters';

const SHOWS_SOMETHING = /data-(latex|file)/;

/** Whether a body, or a piece of one, has no text, formula or file. It reads only up to the first. */
export function isBlank(html: string): boolean {
  for (const [, tag = '', text = ''] of html.matchAll(/(<[^<>]*>)|([^<]+)/g)) {
    if (SHOWS_SOMETHING.test(tag) || hasVisibleCharacter(text.replace(/&nbsp;/g, ''))) return false;
  }
  return true;
}
