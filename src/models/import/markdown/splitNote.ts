import { isMap, isNode, isScalar, isSeq, parseDocument } from 'yaml';
import { MAX_BODY_BYTES } from '../../limits';
import { storable } from '../../text/characters';

const FRONT_MATTER = /^\n*---[ \t]*\n([^]*?\n)??(?:---|\.\.\.)[ \t]*(?:\n|$)/;
/** Without one, the lines are a rule and what follows it. */
const FIRST_KEY = /^(?:[ \t]*(?:#.*)?\n)*(?:[^\s:#][^:\n]*:\s|$)/;

export interface Property {
  /** As it is written. */
  name: string;
  /** One, or the items of a list. None is empty. */
  values: string[];
}

export interface NoteParts {
  frontMatter: string;
  /** Undefined if the front matter is no YAML. */
  properties?: Property[];
  markdown: string;
}

/** Every value is read as text, and no alias is followed, so none can multiply. */
function propertiesOf(source: string): Property[] | undefined {
  if (source.length > MAX_BODY_BYTES) return;
  const options = { schema: 'failsafe', uniqueKeys: false, prettyErrors: false };
  const { contents, errors } = parseDocument(source, options);
  if (errors.length > 0 || (contents && !isMap(contents))) return;

  function textOf(node: unknown): string {
    // YAML takes the end of `title: Exercise #5` for a comment.
    if (isScalar(node))
      return `${node.value ?? ''}${node.type === 'PLAIN' && node.comment ? ` #${node.comment}` : ''}`;
    return isNode(node) && node.range ? source.slice(node.range[0], node.range[1]).trim() : '';
  }

  return (contents?.items ?? []).map(({ key, value }) => {
    // `[[Page]]` is a link, and no list in a list.
    const isList = isSeq(value) && value.items.every(isScalar);
    const values = (isList ? value.items : [value]).map(textOf).filter(Boolean);
    return { name: storable(textOf(key)), values: values.map(storable) };
  });
}

export function splitNote(text: string): NoteParts {
  const [raw = '', frontMatter = ''] = FRONT_MATTER.exec(text) ?? [];
  if (!FIRST_KEY.test(frontMatter)) return { frontMatter: '', properties: [], markdown: text };
  const properties = frontMatter ? propertiesOf(frontMatter) : [];
  return { frontMatter, properties, markdown: text.slice(raw.length) };
}
