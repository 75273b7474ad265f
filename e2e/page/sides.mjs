import { buildSync } from 'esbuild';

const [bundle] = buildSync({
  entryPoints: ['src/models/cards/sides.ts'],
  bundle: true,
  format: 'esm',
  write: false,
}).outputFiles;
const { sidesOf } = await import(`data:text/javascript,${encodeURIComponent(bundle.text)}`);

/** Shows the `front` or the `back` of a notion's card, as a quiz does. */
export function showSide(editor, notion, part, side) {
  const sides = sidesOf({ title: 'Title', ...notion }, part);
  const card = { isShort: sides.isShort, isBack: side === 'back' };
  return editor.show(sides[side].bodyHtml, { editable: false, canShowAnswer: true, card });
}
