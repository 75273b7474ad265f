import { Parser } from 'htmlparser2';
import { SOUND_TYPE } from './files';
import { HIDDEN_ATTRIBUTE, MATH_TYPES, NOT_IN_TEXT } from './html';
import { linkAddress } from './links';

export interface BodyElement {
  /** An HTML tag, or one of MATH_TYPES. A hidden part is a `mark`, and any file an `embed`. */
  tag: string;
  attributes: Record<string, string | undefined>;
  children: BodyNode[];
}
export type BodyNode = BodyElement | string;

/** Far deeper than the editor allows. A restored body can be deeper still, and is flattened. */
const MAX_DEPTH = 64;
/** The parser's time grows with the square of the tags that are open. */
const ENDLESS_DEPTH = 1000;
const BLOCK = /^(p|div|h[1-6r]|[uo]l|li|blockquote|pre|table|tr|t[dh]|block-math)$/;
const INLINE = /^(strong|em|s|u|su[bp]|code|br|ruby|rt|a|mark)$/;
const EMBED = /^(img|audio|video|iframe)$/;
const ALIASES = new Map(
  Object.entries({ b: 'strong', i: 'em', del: 's', strike: 's', ins: 'u', kbd: 'code' }),
);
const PARAGRAPH_LIKE =
  /^(d[dt]|caption|center|section|article|header|footer|figure|figcaption|details|summary)$/;

export const isElement = (node: BodyNode | undefined): node is BodyElement =>
  typeof node === 'object';

export const hasTag = (node: BodyNode | undefined, ...tags: string[]): boolean =>
  isElement(node) && tags.includes(node.tag);

export const isBlock = (node: BodyNode): boolean => isElement(node) && BLOCK.test(node.tag);

export const element = (tag: string, ...children: BodyNode[]): BodyElement => ({
  tag,
  attributes: {},
  children,
});

export const textOf = (node: BodyNode): string =>
  !isElement(node) ? node : node.tag === 'br' ? '\n' : node.children.map(textOf).join('');

/** The elements with a tag, at any depth, in reading order. */
export function elementsIn(
  nodes: BodyNode[],
  tag: string,
  found: BodyElement[] = [],
): BodyElement[] {
  for (const node of nodes.filter(isElement)) {
    if (node.tag === tag) found.push(node);
    elementsIn(node.children, tag, found);
  }
  return found;
}

/** The language that a block of code is in, if it says. */
export const languageOf = ({ children }: BodyElement): string | undefined =>
  /language-([\w+#.-]+)/.exec(children.find(isElement)?.attributes.class ?? '')?.[1];

function knownTag(name: string, attributes: BodyElement['attributes']): string | undefined {
  const type = attributes['data-type'];
  if (type === MATH_TYPES.inline || type === MATH_TYPES.block) return type;
  if (type === SOUND_TYPE || EMBED.test(name)) return 'embed';
  if (name === 'a' && !linkAddress(attributes.href)) return;
  if (BLOCK.test(name) || INLINE.test(name)) return name;
  return PARAGRAPH_LIKE.test(name) ? 'div' : ALIASES.get(name);
}

/**
 * HTML as a tree of the elements that have a meaning in a body. The others leave their text. Where
 * the HTML may be larger than a body, `onEndless` should throw.
 */
export function bodyTree(html: string, onEndless?: () => never): BodyNode[] {
  const root: BodyNode[] = [];
  const open = [{ children: root, depth: 0, attributes: {} as BodyElement['attributes'] }];
  const innermost = (): (typeof open)[number] => open.at(-1) as (typeof open)[number];

  function addText(text: string): void {
    const { children } = innermost();
    const last = children.at(-1);
    if (typeof last === 'string') children[children.length - 1] = last + text;
    else children.push(text);
  }

  new Parser({
    onopentag(name, attributes) {
      if (open.length > ENDLESS_DEPTH) onEndless?.();
      if (name === 'source') innermost().attributes.src ??= attributes.src;
      let { children, depth } = innermost();
      const tag = knownTag(name, attributes);
      for (const wrapper of [HIDDEN_ATTRIBUTE in attributes && tag !== 'mark' && 'mark', tag]) {
        if (!wrapper) continue;
        // A hidden part is a card, so it has a level to spare.
        if (depth >= MAX_DEPTH + Number(wrapper === 'mark') && !/math|embed/.test(wrapper)) {
          addText(' ');
          continue;
        }
        const added: BodyElement = { tag: wrapper, attributes, children: [] };
        children.push(added);
        children = added.children;
        depth++;
      }
      open.push({ children: NOT_IN_TEXT.has(name) ? [] : children, depth, attributes });
    },
    ontext: addText,
    onclosetag: () => void open.pop(),
  }).end(html);
  return root;
}
