import * as v from 'valibot';
import type { Day } from '../../../shared/days';
import { strings } from '../../../shared/strings';
import { nameProblem } from '../../limits';
import { isExported, PROPERTIES, type Property as OurProperty } from '../../markdown/frontMatter';
import { checksumOf } from '../../markdown/notionFile';
import { ID, instant } from '../../records/fields';
import { hasVisibleCharacter } from '../../text/characters';
import { dayIn } from './dayIn';
import type { NoteParts, Property } from './splitNote';

const DAY_PROPERTIES = ['date', 'created'];
const TAGS = /^tags?$/i;
/** They tell a program how to show or publish a note. */
const HOUSEKEEPING = /^(cssclass(es)?|draft|layout|modified|permalink|publish|slug|updated)$/i;

/** What only the app's own export says. */
export interface Exported {
  /** Undefined if the file was edited since, and in 0.2.0's. */
  id?: string;
  category?: string;
  createdAt?: string;
  bothWays: boolean;
  parts: string[];
  stopped: string[];
}

/** What a note's name and front matter say. */
export interface NoteHead {
  /** It may be past a title's limit. */
  title: string;
  day?: Day;
  exported?: Exported;
  /** The properties that a notion has no place for, such as an author, as lines of Markdown. */
  others: string;
  hasTags: boolean;
  hasUnclearDate: boolean;
  isDrawing: boolean;
}

function exportedOf(values: (name: OurProperty) => string[], checksum: string): Exported {
  const [[id = ''], [category = ''], [created]] = [
    values('id'),
    values('category'),
    values('created'),
  ];
  return {
    id: ID.test(id) && values('checksum')[0] === checksum ? id : undefined,
    category: nameProblem(category) ? undefined : category,
    createdAt: v.is(instant, created) ? created : undefined,
    bothWays: values('both-ways')[0] === 'true',
    parts: values('parts'),
    stopped: [...new Set(values('stopped'))].filter(part => ID.test(part)),
  };
}

export function headOf(
  { frontMatter, properties, markdown }: NoteParts,
  fileName: string,
): NoteHead {
  const filled = (properties ?? []).filter(each => each.values.length > 0);
  const values = (name: string): string[] =>
    filled.find(each => each.name.toLowerCase() === name)?.values ?? [];
  const isOurs = properties !== undefined && isExported(frontMatter);

  const stated = values('title').join(', ');
  const name = fileName.replace(/\.[a-z]+$/i, '').trim();
  const titles = [isOurs ? stated : stated.replace(/\s+/g, ' ').trim(), name];
  const title = titles.find(hasVisibleCharacter) ?? strings.exporting.untitled;
  const dates = DAY_PROPERTIES.flatMap(values);
  const day = [...dates, name].map(dayIn).find(Boolean);

  const taken: readonly string[] = isOurs ? PROPERTIES : ['title'];
  const isOther = ({ name: key, values: [first = ''] }: Property): boolean =>
    !taken.includes(key.toLowerCase()) &&
    !(DAY_PROPERTIES.includes(key.toLowerCase()) && dayIn(first)) &&
    !TAGS.test(key) &&
    !HOUSEKEEPING.test(key);

  return {
    title,
    day,
    exported: isOurs ? exportedOf(values, checksumOf(title, markdown)) : undefined,
    others: filled
      .filter(isOther)
      .map(each => `${each.name}: ${each.values.join(', ').trim()}`)
      .join('\n'),
    hasTags: filled.some(each => TAGS.test(each.name)),
    hasUnclearDate: !day && dates.length > 0,
    isDrawing: values('excalidraw-plugin').length > 0,
  };
}
