import { hasVisibleCharacter } from '../text/characters';

/** Whether a body, or a piece of one, has neither text nor a formula. It reads only up to the first. */
export function isBlank(html: string): boolean {
  for (const [, tag, text = ''] of html.matchAll(/(<[^<>]*>)|([^<]+)/g)) {
    if (tag?.includes('data-latex') || hasVisibleCharacter(text.replace(/&nbsp;/g, '')))
      return false;
  }
  return true;
}
