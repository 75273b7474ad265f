import { isHistoryTransaction } from '@tiptap/pm/history';
import type { Mark } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';
import { ReplaceStep } from '@tiptap/pm/transform';

export interface Typed {
  from: number;
  to: number;
  text: string;
  marks: readonly Mark[];
  /** The text that it took the place of. */
  replaced: string;
}

/** The step of a change that was typed, or made with a delete key. */
export function editOf(change: Transaction): ReplaceStep | undefined {
  if (isHistoryTransaction(change) || /paste|drop|cut/.test(change.getMeta('uiEvent'))) return;
  const [step, ...more] = change.steps;
  return step instanceof ReplaceStep && more.length === 0 ? step : undefined;
}

export function typedIn(change: Transaction): Typed | undefined {
  const edit = editOf(change);
  const { text, marks = [] } = edit?.slice.content.firstChild ?? {};
  if (!edit || !text) return;
  const { from, to, slice } = edit;
  return {
    from,
    to: from + slice.size,
    text,
    marks,
    replaced: change.before.textBetween(from, to),
  };
}
