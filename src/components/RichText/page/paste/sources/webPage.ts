import { linkAddress } from '../../../../../models/body/links';
import { strings } from '../../../../../shared/strings';
import { all, create, isBlank, rename, spellShift } from '../dom';
import type { Notices } from '../notices';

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

function losesAddress(link: HTMLElement): boolean {
  const address = link.getAttribute('href');
  // WebKit takes away every address that is not the web's.
  if (address === null) return !link.matches('[name], [id], [class]') && !isBlank(link);
  // One without a scheme leads to a place in the page itself, as a footnote's does.
  return /^[a-z][\w+.-]*:/i.test(address) && !linkAddress(address);
}

/** What a page says by its layout. */
export function readWebPage(body: HTMLElement, plainText: string, notices: Notices): void {
  for (const bracket of all(body, 'rp')) bracket.remove();
  for (const box of all(body, '[style*="none"]')) if (box.style.display === 'none') box.remove();
  if (all(body, 'a').some(losesAddress)) notices.add(strings.paste.linksLeftOut);
  for (const quote of all(body, 'q')) quote.replaceWith('“', ...quote.childNodes, '”');
  body.querySelectorAll<HTMLOListElement>('ol[reversed], ol:has(> [value])').forEach(keepNumbers);
  // Text is raised or lowered only once, so a power of a power would read as a product.
  all(body, ':is(sup, sub) :is(sup, sub)').reverse().forEach(spellShift);
  keepWordsApart(body, plainText);
  // A word with its reading is one piece of plain text, which could not hold a formula.
  for (const reading of all(body, 'ruby:has([data-latex]) rt')) {
    reading.replaceWith('(', ...reading.childNodes, ')');
  }
  all(body, 'ruby:not(:has(rb + rb))').forEach(splitRuby);
}
