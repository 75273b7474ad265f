import { Mark } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Transform } from '@tiptap/pm/transform';
import { strings } from '../../../../shared/strings';
import type { Asked } from '../../protocol';
import { runsIn } from './parts';

/** Stands in for a hidden part on a card. It is never parsed, so no stored body can hold one. */
export const Cover: Mark = Mark.create({
  name: 'cover',
  addAttributes: () => ({ asked: { default: false, rendered: false } }),
  renderHTML: ({ mark: { attrs } }) => [
    'span',
    {
      class: attrs.asked ? 'cover asked' : 'cover',
      role: 'img',
      'aria-label': attrs.asked ? strings.editor.askedPart : strings.editor.coveredPart,
    },
    0,
  ],
});

/** The document of a card. What is covered is not in it, so nothing can give it away. */
export function covered(doc: Node, { part, revealed }: Asked): Node {
  const { schema } = doc.type;
  const change = new Transform(doc);
  for (const run of runsIn(doc).reverse()) {
    const asked = run.part === part;
    if (!run.part || (asked && revealed)) continue;
    const cover = schema.text(asked ? '?' : '\u00a0', [schema.mark('cover', { asked })]);
    const inLine = doc.resolve(run.from).parent.inlineContent;
    change.replaceWith(run.from, run.to, inLine ? cover : schema.node('paragraph', null, cover));
  }
  return change.doc;
}
