import type { Node } from '@tiptap/pm/model';
import { HIDDEN_ATTRIBUTE } from '../../../models/body/html';
import type { PageDocument } from '../protocol';
import { send } from './bridge';

// The page while it is read, in a notion's view or on a card.

const SHORT_ANSWER = { blocks: 2, characters: 80 };

/** A formula's source is about three times as long as it looks. */
const lengthOf = (doc: Node): number =>
  doc.textBetween(0, doc.content.size, '', leaf => ' '.repeat((leaf.attrs.latex ?? '').length / 3))
    .length;

const isShort = (doc: Node): boolean =>
  doc.childCount <= SHORT_ANSWER.blocks &&
  doc.children.every(({ type }) => type.name === 'paragraph' || type.name === 'blockMath') &&
  lengthOf(doc) <= SHORT_ANSWER.characters;

/** Takes the document before anything is covered, so that a card's two sides are laid out alike. */
export function layOut(doc: Node, { asked, centered = false }: PageDocument): void {
  document.body.classList.toggle('card', centered || asked !== undefined);
  document.body.classList.toggle('short', centered && isShort(doc));
}

/** Not `scrollIntoView`, which would also scroll the app around a browser's frame. */
export function scrollToElement(element: Element | null): void {
  if (!element) return;
  const box = element.parentElement?.closest('.scrolls');
  const { top, bottom, left, right } = element.getBoundingClientRect();
  if (box) {
    const view = box.getBoundingClientRect();
    const margin = Math.max(0, view.width - (right - left)) / 2;
    if (left < view.left || right > view.right) box.scrollBy(left - view.left - margin, 0);
  }
  const margin = Math.max(0, innerHeight - (bottom - top)) / 2;
  if (top < 0 || bottom > innerHeight) scrollBy(0, top - margin);
}

export const scrollToAsked = (): void =>
  scrollToElement(document.querySelector(`.asked, .card [${HIDDEN_ATTRIBUTE}]`));

const linkAt = ({ target }: Event): HTMLAnchorElement | null =>
  target instanceof Element ? target.closest('a[href]') : null;

/** Hands the app the taps, links and keys that it cannot hear from outside the page. */
export function relayInput(isRead: () => boolean): void {
  addEventListener('click', event => {
    const link = linkAt(event);
    if (link) event.preventDefault();
    if (!isRead()) return;
    if (link) send({ type: 'link', url: link.href });
    else if (getSelection()?.isCollapsed !== false) send({ type: 'tap' });
  });

  addEventListener('keydown', event => {
    const { key, code, repeat, altKey, ctrlKey, metaKey, shiftKey } = event;
    if (!isRead() || key === 'Tab' || (key === 'Enter' && linkAt(event))) return;
    // On a card, Space belongs to the quiz and must not scroll as well.
    if (key === ' ' && document.body.classList.contains('card')) event.preventDefault();
    send({ type: 'key', key: { key, code, repeat, altKey, ctrlKey, metaKey, shiftKey } });
  });
}
