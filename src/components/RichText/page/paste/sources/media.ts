import { strings } from '../../../../../shared/strings';
import { all } from '../dom';
import type { Notices } from '../notices';

const MAX_ICON_WIDTH = 32;

/** Pages are full of drawn icons, which nobody misses. */
const isIcon = (drawing: HTMLElement): boolean =>
  drawing.closest('[aria-hidden="true"], a, button') !== null ||
  parseFloat(drawing.style.width || (drawing.getAttribute('width') ?? '')) <= MAX_ICON_WIDTH;

export function noteMedia(body: HTMLElement, notices: Notices): void {
  if (
    body.querySelector('img, video, audio, canvas') ||
    !all(body, 'svg:not(svg *)').every(isIcon)
  ) {
    notices.add(strings.paste.mediaLeftOut);
  }
}
