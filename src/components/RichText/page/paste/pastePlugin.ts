import type { Editor } from '@tiptap/core';
import { Plugin } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';
import { strings } from '../../../../shared/strings';
import { notify, withdrawNotice } from '../bridge';
import { pasteInTwoSteps } from '../inserting/pasting';
import { checkText } from './bounds';
import { Refusal, type Notices } from './notices';
import { takePictures, type Embedded } from './pastedFiles';
import { markdownSlice, plainSlice } from './pasteText';
import { readHtml } from './readHtml';

/** The plain twin of the HTML that is being pasted. ProseMirror hands over only one of them. */
let plainText = '';
/** The pictures of the HTML that is being pasted. */
let embedded: Embedded | undefined;

/** Runs a reading, and tells the learner what it left out, or why it was refused. */
function telling<T>(read: (notices: Notices) => T, ifRefused: T): T {
  const notices: Notices = new Set();
  try {
    const result = read(notices);
    if (notices.size > 0) notify([...notices].join(' '));
    return result;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    notify(error.message);
    return ifRefused;
  }
}

const isRefused = ({ files }: DataTransfer): boolean =>
  telling(notices => {
    if (files.length > 0) notices.add(strings.paste.fileLeftOut);
    checkText(plainText);
    return false;
  }, true);

/** Whether the data must be kept from ProseMirror, for now or for good. */
function withhold(editor: Editor, event: Event, data: DataTransfer | null): boolean {
  if (!editor.isEditable || !data) return false;
  withdrawNotice();
  const plain = (plainText = data.getData('text/plain'));
  const isWithheld =
    takePictures(editor, event, data, (html, pictures) => {
      [plainText, embedded] = [plain, pictures];
      editor.view.pasteHTML(html);
      embedded = undefined;
    }) ||
    (!data.getData('text/html') && isRefused(data));
  if (isWithheld) event.preventDefault();
  return isWithheld;
}

/** VS Code copies any file as coloured HTML, and names its language. */
const isOnlyText = (data: DataTransfer): boolean =>
  !data.getData('text/html') || /"mode":"markdown"/.test(data.getData('vscode-editor-data'));

function pasteMarkdown(view: EditorView): boolean {
  const at = view.state.selection.$from;
  const formatted = telling(notices => {
    checkText(plainText);
    return markdownSlice(plainText, at, notices);
  }, null);
  if (formatted?.size) pasteInTwoSteps(view, plainSlice(plainText, at), formatted);
  return formatted !== undefined;
}

export const pastePlugin = (editor: Editor): Plugin =>
  new Plugin({
    props: {
      handleDOMEvents: {
        paste: (_, event) => withhold(editor, event, event.clipboardData),
        drop: (_, event) => withhold(editor, event, event.dataTransfer),
      },
      transformPastedHTML: html =>
        telling(
          notices => readHtml(html, plainText, notices, source => embedded?.get(source)).innerHTML,
          '',
        ),
      clipboardTextParser: plainSlice,
      handlePaste(view, { clipboardData }, slice, asPlainText) {
        // Nothing is left of a refused paste, and it must not replace the selection.
        if (slice.content.size === 0) return true;
        if (view.state.selection.$from.parent.type.spec.code) {
          // Code takes the plain twin, which has no trace of a picture.
          if (/<img\s/i.test(clipboardData?.getData('text/html') ?? ''))
            notify(strings.paste.picturesInCode);
          return false;
        }
        if (asPlainText) return false;
        return clipboardData !== null && isOnlyText(clipboardData) && pasteMarkdown(view);
      },
    },
  });
