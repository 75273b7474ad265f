import { Plugin, PluginKey, Selection, type SelectionBookmark } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

// A picture takes a while. It goes where it was asked for, ahead of what was typed there since.

interface Places {
  place: number;
  /** Where the learner is, while the selection is borrowed. */
  cursor?: SelectionBookmark;
}

const key = new PluginKey<Places>('place');

export const keepPlace: Plugin<Places> = new Plugin({
  key,
  state: {
    init: (): Places => ({ place: 0 }),
    apply: (change, { place, cursor }) =>
      change.getMeta(key) ?? {
        place: change.mapping.map(place, -1),
        cursor: cursor?.map(change.mapping),
      },
  },
});

export function markPlace({ state, dispatch }: EditorView): void {
  dispatch(state.tr.setMeta(key, { place: state.selection.to }));
}

/** Runs an insertion with the cursor at the marked place, and marks the place after it. */
export function atPlace(view: EditorView, insert: () => void): void {
  const { doc, selection, tr: toPlace } = view.state;
  const { place } = key.getState(view.state) as Places;
  if (selection.to !== place) {
    toPlace.setSelection(Selection.near(doc.resolve(place)));
    view.dispatch(toPlace.setMeta(key, { place, cursor: selection.getBookmark() }));
  }
  insert();

  const { cursor } = key.getState(view.state) as Places;
  markPlace(view);
  if (cursor) {
    view.dispatch(view.state.tr.setSelection(cursor.resolve(view.state.doc)).scrollIntoView());
  }
}
