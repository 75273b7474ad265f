import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { parseRules, type Rule } from './styles';
import { parseTemplate, type Template } from './template';

const STYLE_ELEMENT = /<style\b[^<>]*>([^]*?)(?:<\/style\s*>|$)/gi;

/** A note type as a package has it. */
export interface NoteTypeSource {
  name: string;
  isCloze: boolean;
  /** The names of its fields, in their order. */
  fields: string[];
  templates: { ord: number; name: string; front: string; back: string }[];
  css: string;
}

export interface CardTemplate {
  name: string;
  front: Template;
  back: Template;
}

/** It parses each template and style sheet once, when a note first needs it. */
export interface NoteType {
  name: string;
  isCloze: boolean;
  places: Map<string, number>;
  /** Throws a `UserError` if there is none, or it cannot be read. */
  templateOf(ord: number): CardTemplate;
  /** Those of the note type, and of the style elements in a side. */
  rulesFor(html: string): Rule[];
}

function remembering<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return key => known.get(key) ?? known.set(key, compute(key)).get(key)!;
}

export function noteTypeOf({ name, isCloze, fields, templates, css }: NoteTypeSource): NoteType {
  const rulesOf = remembering((more: string) => parseRules(css + more));
  const parsed = remembering((ord: number): CardTemplate | UserError => {
    const source = isCloze ? templates[0] : templates.find(template => template.ord === ord);
    if (!source) return new UserError(strings.anki.leftOut.noTemplate);
    try {
      return { ...source, front: parseTemplate(source.front), back: parseTemplate(source.back) };
    } catch (error) {
      if (error instanceof UserError) return error;
      throw error;
    }
  });
  return {
    name,
    isCloze,
    places: new Map(fields.map((field, place) => [field, place])),
    templateOf(ord) {
      const template = parsed(isCloze ? 0 : ord);
      if (template instanceof UserError) throw template;
      return template;
    },
    rulesFor: html =>
      rulesOf(
        html.includes('<style')
          ? Array.from(html.matchAll(STYLE_ELEMENT), ([, sheet]) => `\n${sheet}`).join('')
          : '',
      ),
  };
}
