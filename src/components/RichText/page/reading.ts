import type { Editor } from '@tiptap/core';
import { NodeSelection } from '@tiptap/pm/state';
import type { PageDocument } from '../protocol';
import { send } from './bridge';

// The page while it is read, in a notion's view or on a card.

export function layOut({ card }: PageDocument): void {
  document.body.classList.toggle('card', card !== undefined);
  document.body.classList.toggle('short', card?.isShort ?? false);
}

const linkAt = ({ target }: Event): HTMLAnchorElement | null =>
  target instanceof Element ? target.closest('a[href]') : null;

const isOnButton = ({ target }: Event): boolean => target instanceof HTMLButtonElement;

/** Hands the app the taps, links and keys that it cannot hear from outside the page. */
export function relayInput(editor: Editor): void {
  const isRead = (): boolean => !editor.isEditable;
  // A plain tap selects a formula, or a word with its reading, as one piece.
  const hasSelectedText = (): boolean =>
    getSelection()?.isCollapsed === false && !(editor.state.selection instanceof NodeSelection);

  addEventListener('click', event => {
    const link = linkAt(event);
    if (link) event.preventDefault();
    if (!isRead() || isOnButton(event)) return;
    if (link) send({ type: 'link', url: link.href });
    else if (!hasSelectedText()) send({ type: 'tap' });
  });

  addEventListener('keydown', event => {
    const { key, code, repeat, altKey, ctrlKey, metaKey, shiftKey } = event;
    if (!isRead() || key === 'Tab' || (key === 'Enter' && linkAt(event))) return;
    if (isOnButton(event) && (key === 'Enter' || key === ' ')) return;
    // On a card, Space belongs to the quiz and must not scroll as well.
    if (key === ' ' && document.body.classList.contains('card')) event.preventDefault();
    send({ type: 'key', key: { key, code, repeat, altKey, ctrlKey, metaKey, shiftKey } });
  });
}
