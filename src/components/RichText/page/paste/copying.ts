import { DOMSerializer, type DOMOutputSpec, type Node, type Schema } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { formulaOf } from '../math/mathNodes';

function copyOf(node: Node, stored: DOMOutputSpec): ReturnType<typeof DOMSerializer.renderSpec> {
  const copy = DOMSerializer.renderSpec(document, stored);
  const formula = formulaOf(node);
  if (formula) copy.dom.textContent = formula.latex;
  else (copy.dom as HTMLElement).style.whiteSpace = 'pre-wrap';
  return copy;
}

/**
 * WebKit lays a copy out before another page may paste it, and hands over only what took up room.
 * So a copied formula holds its source, which other programs then show too, and every space counts.
 */
export function copying(schema: Schema): Plugin {
  const { nodes, marks } = DOMSerializer.fromSchema(schema);
  const copies = Object.entries(nodes).map(([name, store]) => [
    name,
    (node: Node) => (node.isTextblock || formulaOf(node) ? copyOf(node, store(node)) : store(node)),
  ]);
  return new Plugin({
    props: { clipboardSerializer: new DOMSerializer(Object.fromEntries(copies), marks) },
  });
}
