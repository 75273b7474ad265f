import { lowered, raised } from '../../../../../models/text/raisedAndLowered';
import { all, create, rename } from '../dom';

const UNKNOWN_BLOCKS = 'details, summary, dt, legend, main, nav, center, menu';
const ROW = /^(inline-)?(flex|grid)$/;
const OWN_BOX = /^(block|flex|grid|list-item|table(-row|-cell)?)$/;
/** Enough characters to find a place in the plain text by, and enough places for one row. */
const CONTEXT = 12;
const MAX_LOOSE_PARTS = 200;

function keepWordsApart(body: HTMLElement, plainText: string): void {
  for (const block of all(body, UNKNOWN_BLOCKS)) rename(block, 'div');
  for (const box of all(body, '[style*="display"]:not(pre, pre *)')) {
    const { display } = box.style;
    if (ROW.test(display)) for (const item of [...box.children]) item.after(' ');
    if (OWN_BOX.test(display)) {
      box.before(' ');
      box.after(' ');
    }
  }
  // A selection within one row comes without the row. Only the plain text shows the gaps.
  for (const part of all(body, 'body > span + span, body > a + a').slice(0, MAX_LOOSE_PARTS)) {
    const before = part.previousSibling?.textContent?.slice(-CONTEXT);
    const after = part.textContent.slice(0, CONTEXT);
    if (plainText.includes(`${before}\n${after}`) && !plainText.includes(before + after)) {
      part.before(' ');
    }
  }
}

/** One `<ruby>` may hold several words, each with its reading. */
function splitRuby(ruby: HTMLElement): void {
  let word = create(ruby, 'ruby');
  for (const part of [...ruby.childNodes]) {
    word.append(part);
    if (part.nodeName !== 'RT') continue;
    ruby.before(word);
    word = create(ruby, 'ruby');
  }
  ruby.replaceWith(...word.childNodes);
}

/** A list counts up by one, so it starts again wherever the page's numbers do not. */
function keepNumbers(list: HTMLOListElement): void {
  const items = [...list.children].filter(child => child instanceof HTMLLIElement);
  let number = list.reversed && !list.hasAttribute('start') ? items.length : list.start;
  let [part, expected] = [list, list.start];
  for (const child of [...list.children]) {
    if (child instanceof HTMLLIElement) {
      if (child.hasAttribute('value')) number = child.value;
      if (number !== expected && child !== items[0]) {
        const next = list.cloneNode() as HTMLOListElement;
        part.after(next);
        part = next;
      }
      if (number !== expected) part.start = number;
      expected = number + 1;
      number += list.reversed ? -1 : 1;
    }
    if (part !== list) part.append(child);
  }
}

/** Text is raised or lowered only once, so a power of a power would read as a product. */
function spellInnerShift(inner: HTMLElement): void {
  inner.replaceWith((inner.matches('sup') ? raised : lowered)(inner.textContent));
}

/** What a page says by its layout and its controls. */
export function readWebPage(body: HTMLElement, plainText: string): void {
  for (const bracket of all(body, 'rp')) bracket.remove();
  for (const box of all(body, '[style*="none"]')) if (box.style.display === 'none') box.remove();
  for (const box of all(body, 'input[type="checkbox"]')) {
    box.replaceWith(box.hasAttribute('checked') ? '☑' : '☐');
  }
  body.querySelectorAll<HTMLOListElement>('ol[reversed], ol:has(> [value])').forEach(keepNumbers);
  all(body, ':is(sup, sub) :is(sup, sub):not(:has([data-latex]))')
    .reverse()
    .forEach(spellInnerShift);
  keepWordsApart(body, plainText);
  all(body, 'ruby:not(:has(rb + rb))').forEach(splitRuby);
}
