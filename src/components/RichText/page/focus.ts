import type { EditorView } from '@tiptap/pm/view';

/**
 * A browser takes the focus from the text when the frame loses it, and gives it back only to the
 * frame. Word of both travels apart from the app's commands, and can come after them.
 */
export function keepFocusInText(view: EditorView): void {
  if (parent === window) return;
  // A key comes to the bare frame after a Save that was refused, as a snapshot leaves the text.
  for (const event of ['focus', 'keydown']) {
    addEventListener(event, () => {
      if (view.editable && document.activeElement === document.body) view.focus();
    });
  }
}

/** A browser tells of a moved cursor in a task of its own, which a command can overtake. */
export const catchUpWithCursor = (): void =>
  void document.dispatchEvent(new Event('selectionchange'));
