import * as v from 'valibot';
import { strings } from '../../../shared/strings';
import { element, type BodyNode } from '../../body/bodyTree';
import { hiddenParts } from '../../body/hiddenParts';
import { MAX_TITLE_LENGTH, nameProblem, titleProblem } from '../../limits';
import { isExported, PROPERTIES, withPlainLines } from '../../markdown/frontMatter';
import { checksumOf } from '../../markdown/notionFile';
import { ID, instant } from '../../records/fields';
import { cutTo, hasVisibleCharacter, storable } from '../../text/characters';
import { derivedId } from '../ids';
import type { SourceFile } from '../source';
import { dayIn } from './dayIn';
import { embedded } from './embeds';
import {
  bodiesOf,
  hideHighlights,
  markdownTree,
  withAddressesLinked,
  withEmbeds,
  withoutTitle,
} from './noteBody';
import { splitNote, type Property } from './properties';
import type { Reading } from './reading';
import { nameOf } from './vault';

const DAY_PROPERTIES = ['date', 'created'];
const TAGS = /^tags?$/i;
/** They tell a program how to show or publish a note. */
const HOUSEKEEPING = /^(cssclass(es)?|draft|layout|modified|permalink|publish|slug|updated)$/i;

const valuesOf = (properties: Property[], name: string): string[] =>
  properties.find(each => each.name.toLowerCase() === name)?.values.filter(Boolean) ?? [];

/** Those that a notion has no place for, such as an author or a source, as lines of Markdown. */
function otherProperties(properties: Property[], isOurs: boolean): string {
  const isTaken = ({ name, values }: Property): boolean =>
    (isOurs ? PROPERTIES : ['title']).some(taken => taken === name.toLowerCase()) ||
    (DAY_PROPERTIES.includes(name.toLowerCase()) && dayIn(values[0] ?? '') !== undefined);
  return properties
    .filter(each => !isTaken(each) && !TAGS.test(each.name) && !HOUSEKEEPING.test(each.name))
    .filter(({ values }) => values.some(Boolean))
    .map(({ name, values }) => `${name}: ${values.join(', ').trim()}`)
    .join('\n');
}

/** The id of a file that carries none. Two files that are alike are still two notions. */
function idFromText(title: string, text: string, { repeats }: Reading): string {
  const key = derivedId(`${title}\n${text}`.normalize('NFC').replace(/\s+/g, ' ').trim());
  const earlier = repeats.get(key) ?? 0;
  repeats.set(key, earlier + 1);
  return derivedId('markdown', key, earlier);
}

/** Adds a note's notion, or several if it is too long for one. Throws a `UserError` with a cause. */
export function addNote(reading: Reading, note: SourceFile, fileText: string): void {
  const text = withPlainLines(fileText);
  const { frontMatter, properties: read, markdown } = splitNote(text);
  const properties = read ?? [];
  const isOurs = read !== undefined && isExported(frontMatter);
  const values = (name: string): string[] => valuesOf(properties, name).map(storable);
  const ours = (name: (typeof PROPERTIES)[number]): string[] => (isOurs ? values(name) : []);

  const fileName = storable(nameOf(note.path).replace(/\.[a-z]+$/i, ''));
  const stated = isOurs
    ? values('title').join()
    : values('title').join(', ').replace(/\s+/g, ' ').trim();
  const title = [stated, fileName.trim()].find(hasVisibleCharacter) ?? strings.exporting.untitled;

  const written = markdownTree(markdown, isOurs ? 'export' : 'file');
  const others = markdownTree(storable(otherProperties(properties, isOurs)), 'file');
  const all: BodyNode[] = [
    ...(titleProblem(title) ? [element('p', title)] : []),
    ...(read ? [] : [element('pre', frontMatter.trimEnd())]),
    ...(isOurs ? written : withAddressesLinked(withoutTitle(written, title))),
    ...withAddressesLinked(others),
  ];
  const nodes = withEmbeds(all, node => embedded(node, note, isOurs, reading));
  const lostParts = new Set(hideHighlights(nodes, ours('parts')) ? [] : ours('parts'));
  const bodies = bodiesOf(nodes);

  const [ownId = ''] = ours('id');
  const isUnchanged = ID.test(ownId) && ours('checksum')[0] === checksumOf(title, markdown);
  const id = isUnchanged && !reading.entries.has(ownId) ? ownId : idFromText(title, text, reading);
  const dates = DAY_PROPERTIES.flatMap(values);
  const day = [...dates, fileName].map(dayIn).find(Boolean);
  const [category = ''] = ours('category');
  const [createdAt] = ours('created');

  bodies.forEach((bodyHtml, at) => {
    const suffix = bodies.length > 1 ? strings.markdown.piece(at + 1, bodies.length) : '';
    const pieceId = at === 0 ? id : derivedId('markdown', id, at);
    reading.entries.set(pieceId, {
      id: pieceId,
      title:
        (suffix || titleProblem(title) ? cutTo(MAX_TITLE_LENGTH - suffix.length, title) : title) +
        suffix,
      bodyHtml,
      bothWays: ours('both-ways')[0] === 'true',
      category: nameProblem(category) ? reading.vault.categoryOf(note) : category,
      day,
      createdAt: v.is(instant, createdAt) ? createdAt : undefined,
      stopped: [...new Set(ours('stopped'))].filter(part => ID.test(part) && !lostParts.has(part)),
      isUnmarked: hiddenParts(bodyHtml).length === 0,
    });
  });

  const { counts } = reading;
  if (isOurs) counts.exported++;
  if (!read) counts.badFrontMatter++;
  if (bodies.length > 1) counts.cut++;
  if (!day && dates.length > 0) counts.unclearDates++;
  if (properties.some(each => TAGS.test(each.name) && each.values.some(Boolean))) counts.tags++;
}
