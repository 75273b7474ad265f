import type { Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import { Selection, type EditorState } from '@tiptap/pm/state';
import { isPlainChoice, type HideChoice, type HideScope } from '../../protocol';
import { send } from '../bridge';
import { openToDraw } from '../fullScreen/fullScreen';
import { isHiddenMark, newPartId, runsIn, setPart, trimmed, type Span } from './parts';
import { scopesAt } from './scopes';
import { unhiding } from './wholes';

const isHidden = (doc: Node, spans: Span[]): boolean =>
  spans.flatMap(span => trimmed(doc, span)).every(span => runsIn(doc, span).every(run => run.part));

/** The choices are worked out at each keystroke, so a long list is judged by its start. */
const SPANS_SAMPLED = 100;

export const hideChoices = (state: EditorState): HideChoice[] =>
  Array.from(scopesAt(state, SPANS_SAMPLED), ([scope, spans]) => ({
    scope,
    hidden: isHidden(state.doc, spans),
  }));

/** Makes a card of each span in the scope or, if all are hidden already, shows them again. */
export function toggleHidden(editor: Editor, scope: HideScope): void {
  const { state, view } = editor;
  const spans = scopesAt(state).get(scope);
  if (!spans) return;
  if (scope === 'picture') return openToDraw(editor, spans[0]!.from);
  const change = closeHistory(state.tr);
  const unhide = isHidden(state.doc, spans);
  if (unhide) unhiding(change, spans);
  const taken = new Set<string | null>([null]);

  for (const span of spans) {
    // A part that grows keeps its id, and with it its history.
    const grown = runsIn(state.doc, span).find(run => !taken.has(run.part))?.part;
    const part = unhide ? null : (grown ?? newPartId());
    taken.add(part);
    setPart(change, span, part);
  }

  // The selection would paint over the result, and the next letter would replace it.
  const { $to, empty } = change.selection;
  if (!empty) {
    change.setSelection(Selection.findFrom($to, -1, true) ?? change.selection);
    change.setStoredMarks(change.selection.$to.marks().filter(mark => !isHiddenMark(mark)));
  }
  view.dispatch(change);
}

/** The page decides what Hide means, as the app may not yet know where the cursor is. */
export function hideAtCursor(editor: Editor, asks: boolean): void {
  const choices = hideChoices(editor.state);
  if (choices[0] && (!asks || isPlainChoice(choices))) toggleHidden(editor, choices[0].scope);
  else send({ type: 'askWhatToHide' });
}
