import { Mark } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Transform } from '@tiptap/pm/transform';
import { COVERS } from '../../../../models/body/html';
import { strings } from '../../../../shared/strings';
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

/** Draws the gaps in a side of a card. Which parts those are, `sidesOf` has decided. */
export function covered(doc: Node): Node {
  const { schema } = doc.type;
  const change = new Transform(doc);
  for (const run of runsIn(doc).reverse()) {
    const asked = run.part === COVERS.asked;
    if (!asked && run.part !== COVERS.other) continue;
    const cover = schema.text(asked ? '?' : '\u00a0', [schema.mark('cover', { asked })]);
    const inLine = doc.resolve(run.from).parent.inlineContent;
    change.replaceWith(run.from, run.to, inLine ? cover : schema.node('paragraph', null, cover));
  }
  return change.doc;
}
