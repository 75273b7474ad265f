import { Mark } from '@tiptap/core';
import { linkAddress } from '../../../../models/body/links';

/** A link comes only from a paste. One to any other kind of address stays plain text. */
export const Link = Mark.create({
  name: 'link',
  // Outermost, so that a link with a bold word in it stays one link.
  priority: 1000,
  inclusive: false,
  addAttributes: () => ({
    href: { default: null, parseHTML: link => linkAddress(link.getAttribute('href')) },
  }),
  parseHTML: () => [
    { tag: 'a[href]', getAttrs: link => (linkAddress(link.getAttribute('href')) ? null : false) },
  ],
  renderHTML: ({ mark }) => ['a', { href: mark.attrs.href }, 0],
});
