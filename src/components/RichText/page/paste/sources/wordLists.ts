import { all, create, pixels } from '../dom';

const LEVEL = /mso-list:\s*l(\d+)\s+level(\d+)/i;
const MARKER = /mso-list:\s*ignore/i;
const TYPED_BULLET = /^\s*[·•§]\s+/;
const BULLET = /^([^\p{L}\p{N}]|o)?$/u;
const SYMBOL_FONT = /symbol|dings/i;
const NUMBER = /^\(?([1-9]\d*(?=[.)]?$)|([a-z]|[ivx]+)(?=[.)]$))/i;
/** Word sets each level in by half an inch, and the first is often left to its style sheet. */
const LEVEL_PIXELS = 48;

interface Item {
  list: string;
  level: number;
  /** The bullet, number or label that Word draws as text. */
  marker?: HTMLElement;
}

interface OpenList extends Item {
  element: HTMLElement;
}

/** Word pads a marker with spaces in 7-point Times. That is all that WebKit leaves to tell it by. */
function paddedMarker(paragraph: HTMLElement): HTMLElement | undefined {
  const marker = all(paragraph, 'span > span[style*="Times New Roman"]').find(
    ({ style, textContent }) => style.fontSize === '7pt' && !textContent.trim(),
  )?.parentElement;
  const text = marker?.textContent.trim();
  if (marker && text && paragraph.textContent.trimStart().startsWith(text)) return marker;
}

function itemOf(paragraph: HTMLElement): Item | undefined {
  const [, list, level] = LEVEL.exec(paragraph.getAttribute('style') ?? '') ?? [];
  if (list) {
    const spans = all(paragraph, '[style]');
    const marker = spans.find(span => MARKER.test(span.getAttribute('style') ?? ''));
    return { list, level: Number(level), marker };
  }
  const marker = paddedMarker(paragraph);
  const indent = pixels(paragraph.style.marginLeft) || LEVEL_PIXELS;
  return marker && { list: '', level: indent / LEVEL_PIXELS, marker };
}

const isBullet = (label: string, marker: HTMLElement | undefined): boolean =>
  BULLET.test(label) ||
  SYMBOL_FONT.test(marker?.closest<HTMLElement>('[style*="font-family"]')?.style.fontFamily ?? '');

/** A list's `type`. The `i` that follows `h` is a letter. */
function typeOf(number: string, before: Element | undefined): string {
  if (/\d/.test(number)) return '1';
  const [letter, roman] = number < 'a' ? ['A', 'I'] : ['a', 'i'];
  const goesOn = number.length === 1 && before?.getAttribute('type') === letter;
  return /^[ivx]+$/i.test(number) && !goesOn ? roman : letter;
}

function valueOf(number: string, type: string): number {
  if (type === '1') return Number(number);
  if (/a/i.test(type)) return parseInt(number, 36) - 9;
  const values = [...number.toLowerCase()].map(sign => ({ i: 1, v: 5 })[sign] ?? 10);
  return values.reduce(
    (sum, value, at) => sum + (value < (values[at + 1] ?? 0) ? -value : value),
    0,
  );
}

/** Puts a paragraph where its level says, and gives the lists that are open after it. */
function place(paragraph: HTMLElement, item: Item, before: OpenList[]): OpenList[] {
  const outer = before.filter(list => list.level < item.level);
  const parent = outer.at(-1)?.element.lastElementChild;
  const label = item.marker?.textContent.trim() ?? '';
  const number = NUMBER.exec(label)?.[1];

  // No list can show "Article 5" or "2.1", so such a label stays as text.
  if (!number && !isBullet(label, item.marker)) {
    item.marker?.replaceChildren(`${label} `);
    parent?.append(paragraph);
    return outer;
  }
  item.marker?.remove();
  const { firstChild } = paragraph;
  if (firstChild instanceof Text) firstChild.data = firstChild.data.replace(TYPED_BULLET, '');

  let element = before.find(
    ({ level, list }) => level === item.level && list === item.list,
  )?.element;
  const type = number ? typeOf(number, element) : null;
  if (element?.getAttribute('type') !== type) {
    element = create(paragraph, type ? 'ol' : 'ul');
    if (type) element.setAttribute('type', type);
    if (parent) parent.append(element);
    else paragraph.before(element);
  }
  const line = element.appendChild(create(paragraph, 'li', paragraph));
  if (number && type) line.setAttribute('value', String(valueOf(number, type)));
  return [...outer, { ...item, element }];
}

/** Word writes a list as paragraphs, each with its level in its style. */
export function readWordLists(body: HTMLElement): void {
  let open: OpenList[] = [];
  for (const paragraph of all(body, 'p:is([style*="mso-list"], [class], [style*="text-indent"])')) {
    const item = itemOf(paragraph);
    if (!item) continue;
    const goesOn = paragraph.previousElementSibling === open[0]?.element;
    open = place(paragraph, item, goesOn ? open : []);
  }
}
