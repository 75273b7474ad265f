import { Editor, Extension } from '@tiptap/core';
import { Placeholder } from '@tiptap/extensions';
import type { Node } from '@tiptap/pm/model';
import { EditorState, Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { StarterKit } from '@tiptap/starter-kit';
import { strings } from '../../../shared/strings';
import { answerLineNodes } from './answerLine';
import { codeNodes } from './codeNodes';
import { fileNodes } from './files/fileNodes';
import { keepPlace } from './files/place';
import { OpensPictures } from './fullScreen/opening';
import { Cover } from './hiding/covers';
import { Hidden } from './hiding/parts';
import { pastedParts } from './hiding/pastedParts';
import { typingAtEdges } from './hiding/typing';
import { HiddenWholes } from './hiding/wholes';
import { cursorAfterPaste } from './inserting/cursor';
import { placePaste } from './inserting/pasting';
import { limits } from './limits';
import { Lists } from './lists';
import { closeFormula, openFormula, selectedFormula } from './math/formulaEditing';
import { formulaOf, mathNodes } from './math/mathNodes';
import { pasteExtensions } from './paste/extensions';
import { raisedText } from './raisedText';
import { tableNodes } from './tableNodes';

/** Only blocks that have such letters are marked, as marking thousands slows each keystroke. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Puts bullets and quote bars on the side where a block's text starts, without storing that. */
const blockDirection = new Plugin({
  props: {
    decorations({ doc }) {
      const blocks: Decoration[] = [];
      doc.forEach((node, at) => {
        if (RIGHT_TO_LEFT.test(node.textContent))
          blocks.push(Decoration.node(at, at + node.nodeSize, { dir: 'auto' }));
      });
      return DecorationSet.create(doc, blocks);
    },
  },
});

const NotionBehaviour = Extension.create({
  name: 'notion',
  // After the clipboard has been read.
  priority: 950,
  addProseMirrorPlugins: () => [
    limits,
    keepPlace,
    blockDirection,
    placePaste,
    pastedParts,
    typingAtEdges,
  ],
  addKeyboardShortcuts: () => ({
    Enter: ({ editor }) => {
      if (!selectedFormula(editor.state)) return false;
      openFormula(editor);
      return true;
    },
  }),
});

const LastOfAll = Extension.create({
  name: 'lastOfAll',
  priority: 1,
  addProseMirrorPlugins: () => [cursorAfterPaste],
});

/** The arrow at the edge of a wide table must not cover the cursor. */
const sideways = (room: number): Record<'top' | 'bottom' | 'left' | 'right', number> => ({
  top: 5,
  bottom: 5,
  left: room,
  right: room,
});

export function createEditor(element: HTMLElement): Editor {
  const editor: Editor = new Editor({
    element,
    editable: false,
    extensions: [
      StarterKit.configure({ document: false, link: false, code: false, codeBlock: false }),
      Placeholder.configure({
        placeholder: ({ editor: { isEmpty } }) => (isEmpty ? strings.editor.bodyPlaceholder : ''),
      }),
      Lists,
      Hidden,
      HiddenWholes,
      Cover,
      ...raisedText,
      ...answerLineNodes,
      ...codeNodes,
      ...tableNodes,
      ...mathNodes,
      ...fileNodes,
      OpensPictures,
      ...pasteExtensions,
      NotionBehaviour,
      LastOfAll,
    ],
    // Markdown's other shortcuts would eat the signs in `a * b * c` or `> 5`.
    enableInputRules: ['heading', 'lists'],
    enablePasteRules: false,
    editorProps: {
      scrollThreshold: sideways(40),
      scrollMargin: sideways(80),
      handleClickOn(view, _, node, at, __, direct) {
        if (!view.editable || !direct || !formulaOf(node)) return false;
        editor.commands.setNodeSelection(at);
        openFormula(editor);
        return true;
      },
    },
  });
  // Going back to the text keeps an open formula. Focus alone does not say so: a phone gives the
  // page the focus while Cancel is still on its way.
  for (const action of ['mousedown', 'keydown', 'beforeinput', 'paste', 'cut', 'drop']) {
    element.addEventListener(action, () => closeFormula(editor, true), { capture: true });
  }
  return editor;
}

/** Replaces the document and its undo history. */
export function showDocument(editor: Editor, doc: Node, editable: boolean): void {
  const attributes: Record<string, string> = editable
    ? { role: 'textbox', 'aria-multiline': 'true', 'aria-label': strings.editor.body }
    : { role: 'article' };
  editor.setOptions({ editable, editorProps: { ...editor.options.editorProps, attributes } });
  editor.view.updateState(EditorState.create({ doc, plugins: editor.state.plugins }));
  // Lets the editor add its paragraph after a closing table or formula.
  if (editable) editor.view.dispatch(editor.state.tr.setMeta('addToHistory', false));
}
