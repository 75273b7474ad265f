import { MATH_TYPES } from '../body/html';
import { isElement, type BodyElement, type BodyNode } from './bodyTree';

// What Markdown cannot say is written as HTML, on one line.

const KEPT_ATTRIBUTES = ['href', 'colspan', 'rowspan', 'start'];

export const entity = (char: string): string => `&#${char.charCodeAt(0)};`;

/** Leaves no sign that HTML, or the Markdown around it, would read. */
const inert = (text: string): string => text.replace(/[&<>"\\`*_~=$|[\]\n\r\t]/g, entity);

export function inTags({ tag, attributes }: BodyElement, content: string): string {
  const kept = KEPT_ATTRIBUTES.map(name => {
    const value = attributes[name];
    return value && value !== '1' ? ` ${name}="${inert(value)}"` : '';
  });
  return `<${tag}${kept.join('')}>${content}</${tag}>`;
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
  return inTags(node, node.children.map(writeHtml).join(''));
}
