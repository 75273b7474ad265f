import { Node } from '@tiptap/core';
import type { Node as DocNode } from '@tiptap/pm/model';
import {
  FILE_ATTRIBUTE,
  fileOf,
  pictureAttributes,
  pictureOf,
  SOUND_TYPE,
  type Picture,
} from '../../../../models/body/files';
import { pictureView } from './pictureView';
import { soundView } from './soundView';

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
