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

/** An outline that ends where it began. */
const outlineOf = ({ left, top, width, height }: Omit<Box, 'part'>): string =>
  [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ]
    .map(([x, y]) => `${percent(left + x! * width)} ${percent(top + y! * height)}`)
    .join();

const ALL_AROUND = outlineOf({ left: -1, top: -1, width: 3, height: 3 });

function withHole(covers: HTMLElement, hole: Box): HTMLElement {
  const cut = element('span', { className: 'covers' }, covers);
  cut.style.clipPath = `polygon(evenodd, ${ALL_AROUND}, ${outlineOf(hole)})`;
  return cut;
}

/**
 * Lies over a picture. Which boxes cover, `sidesOf` has decided; any other is only marked. On a
 * back that is the answer, so a cover that overlaps it has a hole there.
 */
export function boxLayer(boxes: Box[], numbers?: Map<string, number>): HTMLElement {
  const drawn = (box: Box): HTMLElement => boxElement(box, numbers?.get(box.part));
  const marked = boxes.filter(box => !isCover(box));
  const covers = element('span', { className: 'covers' }, ...boxes.filter(isCover).map(drawn));
  const cut = covers.hasChildNodes() ? marked.reduce(withHole, covers) : covers;
  return element('span', { className: 'boxes' }, cut, ...marked.map(drawn));
}
