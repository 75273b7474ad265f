import { strings } from '../../../../../shared/strings';
import { all } from '../dom';
import type { Notices } from '../notices';

const MAX_ICON_WIDTH = 32;

/** Pages are full of drawn icons, which nobody misses. */
function isIcon(drawing: HTMLElement): boolean {
  const width = parseFloat(drawing.style.width || (drawing.getAttribute('width') ?? ''));
  if (!Number.isNaN(width)) return width <= MAX_ICON_WIDTH;
  return drawing.closest('[aria-hidden="true"], a, button') !== null;
}

export function noteMedia(body: HTMLElement, notices: Notices): void {
  if (body.querySelector('img, audio, canvas') || !all(body, 'svg:not(svg *)').every(isIcon)) {
    notices.add(strings.paste.mediaLeftOut);
  }
  if (body.querySelector('video, iframe, object, embed'))
    notices.add(strings.paste.embeddedLeftOut);
}
