import type { Editor } from '@tiptap/core';
import { keyName } from '../../../shared/keyName';
import { KEYS, type Command } from '../protocol';
import { send } from './bridge';
import { holdTyping } from './typedAhead';

/** Hears the editor's shortcuts ahead of the text, in which Control and Enter would break a line. */
export function listenForKeys(editor: Editor, run: (command: Command) => void): void {
  const actions: Partial<Record<string, () => void>> = {
    [KEYS.save]: () => send({ type: 'save', another: false }),
    [KEYS.saveAndAddAnother]: () => {
      holdTyping();
      send({ type: 'save', another: true });
    },
    [KEYS.hide]: () => run({ type: 'hideAtCursor', asks: false }),
    [KEYS.math]: () => run({ type: 'openFormula' }),
  };
  addEventListener(
    'keydown',
    event => {
      const action = actions[keyName(event)];
      if (!action || !editor.isEditable) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) action();
    },
    { capture: true },
  );
}
