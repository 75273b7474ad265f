import { FILE_ATTRIBUTE, pictureAttributes, type Picture } from '../../../../../models/body/files';
import { strings } from '../../../../../shared/strings';
import { all, create } from '../dom';
import type { Notices } from '../notices';

const MAX_ICON_WIDTH = 32;
/** WebKit hands over the pictures of another app's text as blobs. */
const EMBEDDED = /^(data|blob):/i;
const ON_THE_WEB = /^https?:\/\//i;

/** The stored picture for a source that the paste itself holds, or why there is none. */
export type PictureFor = (source: string) => Picture | string | undefined;

const widthOf = (drawing: HTMLElement): number =>
  drawing.style.width.endsWith('%')
    ? Infinity
    : parseFloat(drawing.style.width || (drawing.getAttribute('width') ?? ''));

/** Pages are full of drawn icons, which nobody misses. */
function isIcon(drawing: HTMLElement): boolean {
  const width = widthOf(drawing);
  if (!Number.isNaN(width)) return width <= MAX_ICON_WIDTH;
  return drawing.closest('[aria-hidden="true"], a, button') !== null;
}

/** Gives the notice for a picture that cannot be kept as one. */
function readPicture(image: HTMLElement, pictureFor?: PictureFor): string | undefined {
  const source = image.getAttribute('src')?.trim() ?? '';
  const description = image.getAttribute('alt')?.trim() ?? '';
  if (ON_THE_WEB.test(source) && !(widthOf(image) <= MAX_ICON_WIDTH)) {
    const link = create(image, 'a', description || strings.pictures.picture);
    link.setAttribute('href', source);
    if (/\S$/.test(image.previousSibling?.textContent ?? '')) image.before(' ');
    if (/^\S/.test(image.nextSibling?.textContent ?? '')) image.after(' ');
    image.replaceWith(link);
    return strings.paste.pictureLinked;
  }
  const picture = EMBEDDED.test(source) ? pictureFor?.(source) : undefined;
  if (!picture) return strings.paste.mediaLeftOut;
  if (typeof picture === 'string') return strings.pictures.notAdded('', picture);
  image.removeAttribute('src');
  for (const [name, value] of Object.entries(pictureAttributes(picture))) {
    image.setAttribute(name, value);
  }
}

export function readMedia(body: HTMLElement, notices: Notices, pictureFor?: PictureFor): void {
  for (const image of all(body, `img:not([${FILE_ATTRIBUTE}])`)) {
    const notice = readPicture(image, pictureFor);
    if (notice) notices.add(notice);
  }
  if (body.querySelector('audio, canvas') || !all(body, 'svg:not(svg *)').every(isIcon)) {
    notices.add(strings.paste.mediaLeftOut);
  }
  if (body.querySelector('video, iframe, object, embed'))
    notices.add(strings.paste.embeddedLeftOut);
}
