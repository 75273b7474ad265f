import { Extension, type Editor } from '@tiptap/core';
import { NodeSelection, Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';
import { picturesOf } from '../boxes/pictures';
import { pictureIn } from '../files/fileNodes';
import { openToLook } from './fullScreen';

const AS_BUTTON = { role: 'button', tabindex: '0', 'aria-haspopup': 'dialog' };

function pictureUnder({ target }: Event, view: EditorView): number | undefined {
  const picture = target instanceof Element && target.closest('.picture');
  if (picture) return picturesOf(view.state.doc).find(({ at }) => view.nodeDOM(at) === picture)?.at;
}

function openOn(editor: Editor, event: Event, at: number | undefined): boolean {
  if (at === undefined) return false;
  // It is neither a tap nor a key for the card, nor for a link around the picture.
  event.stopPropagation();
  event.preventDefault();
  if (editor.isEditable) editor.commands.setNodeSelection(at);
  openToLook(editor, at);
  return true;
}

function pictureForEnter(event: KeyboardEvent, view: EditorView): number | undefined {
  const { selection } = view.state;
  if (event.key !== 'Enter') return;
  if (!view.editable) return pictureUnder(event, view);
  if (selection instanceof NodeSelection && pictureIn(selection.node)) return selection.from;
}

/** A tap on a picture opens it, and so does Enter. */
export const OpensPictures: Extension = Extension.create({
  name: 'opensPictures',
  addProseMirrorPlugins() {
    const { editor } = this;
    const props: Plugin['props'] = {
      decorations({ doc }) {
        const pictures = editor.options.editable ? [] : picturesOf(doc);
        return DecorationSet.create(
          doc,
          pictures.map(({ at }) => Decoration.node(at, at + 1, AS_BUTTON)),
        );
      },
      handleDOMEvents: {
        click: (view, event) => openOn(editor, event, pictureUnder(event, view)),
        keydown: (view, event) => openOn(editor, event, pictureForEnter(event, view)),
        // It would bring up a phone's keyboard.
        mousedown(view, event) {
          if (pictureUnder(event, view) !== undefined) event.preventDefault();
        },
      },
    };
    return [new Plugin({ props })];
  },
});
