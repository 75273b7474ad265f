import { Parser } from 'htmlparser2';
import { HIDDEN_ATTRIBUTE, MATH_TYPES, UNREAD_ELEMENTS } from '../body/html';
import { linkAddress } from '../body/links';

export interface BodyElement {
  /** An HTML tag, or one of MATH_TYPES. A hidden part is a `mark`. */
  tag: string;
  attributes: Record<string, string | undefined>;
  children: BodyNode[];
}
export type BodyNode = BodyElement | string;

/** Far deeper than the editor allows. A restored body can be deeper still, and is flattened. */
const MAX_DEPTH = 64;
const BLOCK = /^(p|div|h[1-6r]|[uo]l|li|blockquote|pre|table|tr|t[dh]|block-math)$/;
const INLINE = /^(strong|em|s|u|su[bp]|code|br|ruby|rt|a)$/;
const ALIASES = new Map(Object.entries({ b: 'strong', i: 'em', del: 's', strike: 's' }));
const PARAGRAPH_LIKE = /^(d[dt]|caption|section|article|header|footer|figcaption|summary)$/;

export const isElement = (node: BodyNode | undefined): node is BodyElement =>
  typeof node === 'object';

export const isBlock = (node: BodyNode): boolean => isElement(node) && BLOCK.test(node.tag);

export const textOf = (node: BodyNode): string =>
  !isElement(node) ? node : node.tag === 'br' ? '\n' : node.children.map(textOf).join('');

function knownTag(name: string, attributes: BodyElement['attributes']): string | undefined {
  const type = attributes['data-type'];
  if (type === MATH_TYPES.inline || type === MATH_TYPES.block) return type;
  if (name === 'a' && !linkAddress(attributes.href)) return;
  if (BLOCK.test(name) || INLINE.test(name)) return name;
  return PARAGRAPH_LIKE.test(name) ? 'div' : ALIASES.get(name);
}

/** A stored body as a tree of the elements that have a meaning. The others leave their text. */
export function bodyTree(bodyHtml: string): BodyNode[] {
  const root: BodyNode[] = [];
  const open = [{ children: root, depth: 0 }];
  const innermost = (): (typeof open)[number] => open.at(-1) ?? { children: root, depth: 0 };

  function addText(text: string): void {
    const { children } = innermost();
    const last = children.at(-1);
    if (typeof last === 'string') children[children.length - 1] = last + text;
    else children.push(text);
  }

  new Parser({
    onopentag(name, attributes) {
      let { children, depth } = innermost();
      const tag = knownTag(name, attributes);
      const hidden = HIDDEN_ATTRIBUTE in attributes && tag !== MATH_TYPES.block;
      for (const wrapper of [hidden && 'mark', tag]) {
        if (!wrapper) continue;
        if (depth >= MAX_DEPTH && !wrapper.endsWith('math')) {
          addText(' ');
          continue;
        }
        const element: BodyElement = { tag: wrapper, attributes, children: [] };
        children.push(element);
        children = element.children;
        depth++;
      }
      open.push({ children: UNREAD_ELEMENTS.includes(name) ? [] : children, depth });
    },
    ontext: addText,
    onclosetag: () => void open.pop(),
  }).end(bodyHtml);
  return root;
}
