import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { unmarkable } from './marks';

const causes = strings.anki.leftOut;

const MAX_DEPTH = 100;
const HANDLE = /\{\{\{([^{}]*)\}\}\}|\{\{([^{}]*)\}\}/g;
const COMMENT_OR_SCRIPT = /(<!--[^]*?(?:-->|$)|<script\b[^]*?(?:<\/script\s*>|$))/i;
const OLD_DELIMITERS = /^\s*\{\{=<% %>=\}\}/;

/** `{{text:hint:Name}}` */
export interface Replacement {
  name: string;
  /** In the order in which they run. */
  filters: string[];
}

/** `{{#Name}}…{{/Name}}`, or with `^` for a field that is empty. */
interface Section {
  name: string;
  ifFilled: boolean;
  nodes: TemplateNode[];
}

export type TemplateNode = string | Replacement | Section;

export interface Template {
  /** Without comments and scripts. */
  nodes: TemplateNode[];
  /** All that it has, also in its scripts. */
  replacements: Replacement[];
  /** The names that its sections test. */
  conditions: string[];
  /** Of what is not a comment or a script. */
  length: number;
}

const withBraces = (source: string): string =>
  OLD_DELIMITERS.test(source)
    ? source.replace(OLD_DELIMITERS, '').replaceAll('<%', '{{').replaceAll('%>', '}}')
    : source;

/** Throws a `UserError` if its sections do not pair up. */
export function parseTemplate(source: string): Template {
  const template: Template = { nodes: [], replacements: [], conditions: [], length: 0 };
  const open: Section[] = [];
  const add = (node: TemplateNode): void => void (open.at(-1) ?? template).nodes.push(node);

  function readHandle(handle: string, isShown: boolean): void {
    const [sign, name] = [handle[0], handle.slice(1).trim()];
    if (sign === '#' || sign === '^') {
      const section = { name, ifFilled: sign === '#', nodes: [] };
      add(section);
      template.conditions.push(name);
      if (open.push(section) > MAX_DEPTH) throw new UserError(causes.deepTemplate);
    } else if (sign === '/') {
      if (open.pop()?.name !== name) throw new UserError(causes.strayEnd(name));
    } else {
      const [field = '', ...filters] = handle.split(':').reverse();
      const replacement = { name: field.trim(), filters };
      template.replacements.push(replacement);
      if (isShown) add(replacement);
    }
  }

  for (const [at, piece] of withBraces(unmarkable(source)).split(COMMENT_OR_SCRIPT).entries()) {
    if (piece.startsWith('<!--')) continue;
    const isShown = at % 2 === 0;
    if (isShown) template.length += piece.length;
    piece.split(HANDLE).forEach((text: string | undefined, place) => {
      if (text === undefined) return;
      if (place % 3 !== 0) readHandle(text.trim(), isShown);
      else if (isShown && text !== '') add(text);
    });
  }
  if (open[0]) throw new UserError(causes.openSection(open[0].name));
  return template;
}

export interface Values {
  isFilled(name: string): boolean;
  htmlOf(replacement: Replacement): string;
}

export function fillIn(nodes: TemplateNode[], values: Values): string {
  let html = '';
  for (const node of nodes) {
    if (typeof node === 'string') html += node;
    else if ('filters' in node) html += values.htmlOf(node);
    else if (values.isFilled(node.name) === node.ifFilled) html += fillIn(node.nodes, values);
  }
  return html;
}

/** As Anki counts it. */
export const isFilled = (field: string): boolean =>
  field.replace(/<\/?(?:br|div) ?\/?>/gi, '').trim() !== '';
