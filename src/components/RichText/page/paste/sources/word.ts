import { all, create } from '../dom';

const LEVEL = /mso-list:\s*(l\d+)\s+level(\d+)/i;
const NUMBER = /^\(?(?:\d+\.)*(\d+(?=[.)]?$)|[a-z]+(?=[.)]$))/i;
const TYPED_BULLET = /^\s*[·•§]\s+/;

interface OpenList {
  element: HTMLElement;
  id: string;
  level: number;
}

/** Removes the bullet or number that Word draws as text, and gives it. */
function takeMarker(paragraph: HTMLElement): string {
  const drawn = all(paragraph, '[style]').find(span =>
    /mso-list:\s*ignore/i.test(span.getAttribute('style') ?? ''),
  );
  drawn?.remove();
  const { firstChild } = paragraph;
  if (firstChild instanceof Text) firstChild.data = firstChild.data.replace(TYPED_BULLET, '');
  return drawn?.textContent.trim() ?? '';
}

function romanValue(numeral: string): number {
  const values = [...numeral.toLowerCase()].map(sign => ({ i: 1, v: 5 })[sign] ?? 10);
  return values.reduce(
    (sum, value, at) => sum + (value < (values[at + 1] ?? 0) ? -value : value),
    0,
  );
}

function listFor(paragraph: HTMLElement, number: string | undefined): HTMLElement {
  const list = create(paragraph, number ? 'ol' : 'ul');
  if (!number) return list;
  if (/\d/.test(number)) {
    list.setAttribute('start', number);
  } else if (/^[ivx]+$/i.test(number)) {
    list.setAttribute('type', number < 'a' ? 'I' : 'i');
    list.setAttribute('start', String(romanValue(number)));
  } else {
    list.setAttribute('type', number < 'a' ? 'A' : 'a');
    list.setAttribute('start', String(parseInt(number.charAt(0), 36) - 9));
  }
  return list;
}

/** Word writes a list as paragraphs, each with its level in its style. */
export function readWordLists(body: HTMLElement): void {
  let open: OpenList[] = [];
  for (const paragraph of all(body, 'p[style*="mso-list"]')) {
    const [, id, depth] = LEVEL.exec(paragraph.getAttribute('style') ?? '') ?? [];
    if (!id) continue;
    const level = Number(depth);
    const number = NUMBER.exec(takeMarker(paragraph))?.[1];

    if (paragraph.previousElementSibling !== open[0]?.element) open = [];
    open = open.filter(list => list.level < level || (list.level === level && list.id === id));
    let list = open.at(-1);
    if (list?.level !== level) {
      const element = listFor(paragraph, number);
      if (list) list.element.lastElementChild?.append(element);
      else paragraph.before(element);
      list = { element, id, level };
      open.push(list);
    }
    list.element.append(create(paragraph, 'li', paragraph));
  }
}
