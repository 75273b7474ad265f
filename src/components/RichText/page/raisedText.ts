import type { AnyExtension } from '@tiptap/core';
import { Subscript } from '@tiptap/extension-subscript';
import { Superscript } from '@tiptap/extension-superscript';
import type { MarkType } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { typedIn } from './typed';

/** No button turns raised or lowered text off, so a space at its end does. */
const endsAtSpace = (type: MarkType): Plugin =>
  new Plugin({
    appendTransaction([change], _, { doc, tr }) {
      const typed = change && typedIn(change);
      const space = typed?.text.search(/\s/) ?? -1;
      if (!typed || space < 0 || !type.isInSet(typed.marks)) return;
      if (type.isInSet(doc.resolve(typed.to).nodeAfter?.marks ?? [])) return;
      return tr.removeMark(typed.from + space, typed.to, type);
    },
  });

export const raisedText: AnyExtension[] = [Subscript, Superscript].map(mark =>
  mark.extend({
    addProseMirrorPlugins() {
      return [endsAtSpace(this.type)];
    },
  }),
);
