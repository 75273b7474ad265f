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

/** What a page says by its layout and its controls. */
export function readWebPage(body: HTMLElement, plainText: string): void {
  for (const bracket of all(body, 'rp')) bracket.remove();
  for (const box of all(body, '[style*="none"]')) if (box.style.display === 'none') box.remove();
  for (const box of all(body, 'input[type="checkbox"]')) {
    box.replaceWith(box.hasAttribute('checked') ? '☑' : '☐');
  }
  keepWordsApart(body, plainText);
  all(body, 'ruby:not(:has(rb + rb))').forEach(splitRuby);
}
