import { Node } from '@tiptap/core';
import type { Node as DocNode } from '@tiptap/pm/model';

const textOf = (nodes: Iterable<ChildNode>): string =>
  Array.from(nodes, node => node.textContent)
    .join('')
    .trim();

const baseOf = (ruby: HTMLElement): string =>
  textOf([...ruby.childNodes].filter(node => !/^(RT|RP|RTC|#comment)$/.test(node.nodeName)));

export const rubyText = ({ attrs }: DocNode): string => `${attrs.base}(${attrs.reading})`;

/** A word with its reading above it, such as furigana. It is one piece, like a formula. */
export const Ruby = Node.create({
  name: 'ruby',
  group: 'inline',
  inline: true,
  atom: true,
  addAttributes: () => ({
    base: { default: '', parseHTML: baseOf, rendered: false },
    reading: {
      default: '',
      parseHTML: ruby => textOf(ruby.querySelectorAll('rt')),
      rendered: false,
    },
  }),
  parseHTML: () => [{ tag: 'ruby:has(rt)' }],
  renderHTML: ({ node }) => ['ruby', node.attrs.base, ['rt', node.attrs.reading]],
  renderText: ({ node }) => rubyText(node),
});
