import { Node } from '@tiptap/core';
import type { Node as DocNode } from '@tiptap/pm/model';
import { NodeSelection, Plugin, TextSelection, type EditorState } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';
import {
  FILE_ATTRIBUTE,
  fileOf,
  pictureAttributes,
  pictureOf,
  SOUND_TYPE,
  type Picture,
} from '../../../../models/body/files';
import { send } from '../bridge';
import { pictureView } from './pictureView';
import { soundView } from './soundView';

/** Any key that an input method takes, such as one of Android's keyboard. */
const INPUT_METHOD_KEY = 229;
const IN_A_LINE = { group: 'inline', inline: true, atom: true };

const attributesOf = ({ attributes }: Element): Record<string, string> =>
  Object.fromEntries(Array.from(attributes, ({ name, value }) => [name, value]));

/** The node's own rules read and write these, all in one. */
const field = (byDefault: unknown): object => ({
  default: byDefault,
  parseHTML: () => null,
  rendered: false,
});

/** The picture that a node is, if it is one. */
export const pictureIn = (node: DocNode | null | undefined): Picture | undefined =>
  node?.type.name === 'picture' ? (node.attrs as Picture) : undefined;

export const selectedPicture = ({ selection }: EditorState): Picture | undefined =>
  selection instanceof NodeSelection ? pictureIn(selection.node) : undefined;

function leavePicture({ state, dispatch }: EditorView): boolean {
  if (!selectedPicture(state)) return false;
  dispatch(state.tr.setSelection(TextSelection.create(state.doc, state.selection.to)));
  return true;
}

/** A look at a picture leaves it selected, and a letter would take its place, with all its cards. */
const typingAfterPicture = new Plugin({
  props: {
    handleTextInput(view, _, __, text) {
      if (!leavePicture(view)) return false;
      view.dispatch(view.state.tr.insertText(text).scrollIntoView());
      return true;
    },
    handleDOMEvents: {
      keydown: (view, { keyCode }) => void (keyCode === INPUT_METHOD_KEY && leavePicture(view)),
    },
  },
});

/** The clipboard gets only the names of files, so the app has to keep them for a paste. */
const tellOfCopies = new Plugin({
  props: {
    transformCopied(slice) {
      const files: string[] = [];
      slice.content.descendants(({ attrs }) => void (attrs.file && files.push(attrs.file)));
      if (files.length > 0) send({ type: 'copied', files });
      return slice;
    },
  },
});

const PictureNode = Node.create({
  name: 'picture',
  ...IN_A_LINE,
  addAttributes: () => ({
    file: field(''),
    width: field(1),
    height: field(1),
    description: field(''),
    boxes: field([]),
  }),
  parseHTML: () => [{ tag: 'img', getAttrs: image => pictureOf(attributesOf(image)) ?? false }],
  addProseMirrorPlugins: () => [typingAfterPicture, tellOfCopies],
  renderHTML: ({ node }) => ['img', pictureAttributes(node.attrs as Picture)],
  addNodeView:
    () =>
    ({ node }) =>
      pictureView(node.attrs as Picture),
});

const SoundNode = Node.create({
  name: 'sound',
  ...IN_A_LINE,
  addAttributes: () => ({ file: field('') }),
  parseHTML: () => [
    {
      tag: `[data-type="${SOUND_TYPE}"]`,
      priority: 60,
      getAttrs(sound) {
        const file = fileOf(attributesOf(sound));
        return file ? { file } : false;
      },
    },
  ],
  renderHTML: ({ node }) => [
    'span',
    { 'data-type': SOUND_TYPE, [FILE_ATTRIBUTE]: node.attrs.file },
  ],
  addNodeView:
    () =>
    ({ node }) =>
      soundView(node.attrs.file),
});

export const fileNodes: Node[] = [PictureNode, SoundNode];
