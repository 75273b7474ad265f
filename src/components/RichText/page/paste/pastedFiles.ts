import type { Editor } from '@tiptap/core';
import { Selection } from '@tiptap/pm/state';
import type { Picture } from '../../../../models/body/files';
import { addPasted, addPastedFiles } from '../files/adding';
import { parseInert, tidy } from './cleanHtml';
import { Refusal } from './notices';
import { readHtml } from './readHtml';

// A paste with pictures has to wait until those are stored.

const MAY_EMBED = /src=["']?(data|blob):/i;
const ADDRESS = /^[a-z]+:\S+$/i;

/** Pictures by their source in the HTML, or why each could not be stored. */
export type Embedded = Map<string, Picture | string>;

/** "Copy image" and a copied file bring the picture with its address or name. Office brings one of its text. */
function filesMeant(data: DataTransfer): File[] {
  const files = [...data.files];
  const [html, plain] = [data.getData('text/html'), data.getData('text/plain').trim()];
  if (files.length === 0 || !(html || plain)) return files;
  const isName = (line: string): boolean =>
    ADDRESS.test(line) || files.some(({ name }) => line.endsWith(name));
  const hasText = html
    ? tidy(parseInert(html)).textContent.trim() !== ''
    : !plain.split(/[\r\n]+/).every(isName);
  return !hasText && files.some(({ type }) => type.startsWith('image/')) ? files : [];
}

/** Only a whole reading tells which of them are pictures, and not formulas or a list's boxes. */
function embeddedSources(html: string): string[] {
  const sources = new Set<string>();
  try {
    if (MAY_EMBED.test(html)) readHtml(html, '', new Set(), source => void sources.add(source));
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
  return [...sources];
}

function moveToDrop({ view, state }: Editor, { clientX: left, clientY: top }: DragEvent): void {
  const { pos = state.selection.to } = view.posAtCoords({ left, top }) ?? {};
  view.dispatch(state.tr.setSelection(Selection.near(state.doc.resolve(pos))));
  view.focus();
}

/** Says whether it has taken over a paste or a drop. If that is HTML, it calls `paste` later. */
export function takePictures(
  editor: Editor,
  event: Event,
  data: DataTransfer,
  paste: (html: string, embedded: Embedded) => void,
): boolean {
  const files = filesMeant(data);
  const html = data.getData('text/html');
  const isInCode = editor.state.selection.$from.parent.type.spec.code;
  const sources = files.length > 0 || isInCode ? [] : embeddedSources(html);
  if (files.length + sources.length === 0) return false;
  if (event instanceof DragEvent) moveToDrop(editor, event);

  if (files.length > 0) {
    addPastedFiles(editor, files);
  } else {
    addPasted(editor, async (store, insert) => {
      const embedded: Embedded = new Map();
      for (const source of sources) {
        embedded.set(source, await store(fetch(source).then(response => response.blob())));
      }
      insert(() => paste(html, embedded));
      return [...embedded.values()].filter(each => typeof each === 'string');
    });
  }
  return true;
}
