import { BOXES_ATTRIBUTE, SOUND_TYPE } from '../body/files';
import { MATH_TYPES } from '../body/html';
import { isElement, type BodyElement, type BodyNode } from '../body/bodyTree';

// What Markdown cannot say is written as HTML, on one line.

const KEPT_ATTRIBUTES: Partial<Record<string, string[]>> = {
  a: ['href'],
  code: ['class'],
  embed: ['src', 'alt', BOXES_ATTRIBUTE],
  ol: ['start'],
  td: ['colspan', 'rowspan'],
  th: ['colspan', 'rowspan'],
};

export const entity = (char: string): string => `&#${char.charCodeAt(0)};`;

/** Leaves no sign that HTML, or the Markdown around it, would read. */
export const inert = (text: string): string => text.replace(/[&<>"\\`*_~=$|[\]\n\r\t]/g, entity);

function attributesOf({ tag, attributes }: BodyElement): string {
  const kept = (KEPT_ATTRIBUTES[tag] ?? []).map(name => {
    const value = attributes[name];
    return value && (value !== '1' || name === 'alt') ? ` ${name}="${inert(value)}"` : '';
  });
  return kept.join('');
}

export const inTags = (node: BodyElement, content: string): string =>
  `<${node.tag}${attributesOf(node)}>${content}</${node.tag}>`;

function fileAsHtml(node: BodyElement): string {
  if (!node.attributes.src) return '';
  return node.attributes['data-type'] === SOUND_TYPE
    ? `<audio controls${attributesOf(node)}></audio>`
    : `<img${attributesOf(node)}>`;
}

/** Other programs show the source inside. The app reads the attributes. */
export function formulaAsHtml({ tag, attributes }: BodyElement): string {
  const latex = inert(attributes['data-latex'] ?? '');
  return `<span data-type="${tag}" data-latex="${latex}">${latex}</span>`;
}

export function writeHtml(node: BodyNode): string {
  if (!isElement(node)) return inert(node);
  if (node.tag === MATH_TYPES.inline || node.tag === MATH_TYPES.block) return formulaAsHtml(node);
  if (node.tag === 'br' || node.tag === 'hr') return `<${node.tag}>`;
  if (node.tag === 'embed') return fileAsHtml(node);
  return inTags(node, node.children.map(writeHtml).join(''));
}
