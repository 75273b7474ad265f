import type { Box } from '../../../../models/body/files';
import { COVERS } from '../../../../models/body/html';
import { strings } from '../../../../shared/strings';
import { element } from '../fullScreen/controls';

const percent = (fraction: number): string => `${fraction * 100}%`;

export function place({ style }: HTMLElement, box: Box): void {
  for (const side of ['left', 'top', 'width', 'height'] as const) style[side] = percent(box[side]);
}

export const isAsked = ({ part }: Box): boolean => part === COVERS.asked;
export const isCover = (box: Box): boolean => isAsked(box) || box.part === COVERS.other;

function boxElement(box: Box, number?: number): HTMLElement {
  const drawn = element(
    'span',
    isAsked(box)
      ? { className: 'box asked', role: 'img', ariaLabel: strings.editor.askedPart }
      : { className: isCover(box) ? 'box' : 'box marked' },
  );
  if (number) drawn.dataset.number = `${number}`;
  place(drawn, box);
  return drawn;
}

const SOLID = 'linear-gradient(#000 0 0)';

/** A layer's position is a share of the room that it leaves. */
const offset = (start: number, length: number): string => percent(start && start / (1 - length));

const holeFor = ({ left, top, width, height }: Box): string =>
  `${SOLID} ${offset(left, width)} ${offset(top, height)} / ${percent(width)} ${percent(height)} no-repeat`;

/**
 * Lies over a picture. Which boxes cover, `sidesOf` has decided; any other is only marked. On a
 * back that is the answer, so a cover that overlaps it has a hole there.
 */
export function boxLayer(boxes: Box[], numbers?: Map<string, number>): HTMLElement {
  const drawn = (box: Box): HTMLElement => boxElement(box, numbers?.get(box.part));
  const marked = boxes.filter(box => !isCover(box));
  const covers = element('span', { className: 'covers' }, ...boxes.filter(isCover).map(drawn));
  if (covers.hasChildNodes() && marked.length > 0)
    covers.style.mask = [`${SOLID} subtract`, ...marked.map(holeFor)].join();
  return element('span', { className: 'boxes' }, covers, ...marked.map(drawn));
}
