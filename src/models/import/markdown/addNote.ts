import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { element, type BodyNode } from '../../body/bodyTree';
import { hiddenParts } from '../../body/hiddenParts';
import { MAX_TITLE_LENGTH, titleProblem } from '../../limits';
import { withPlainLines } from '../../markdown/frontMatter';
import { cutTo, normalized } from '../../text/characters';
import { derivedId } from '../ids';
import type { SourceFile } from '../source';
import { embedded } from './embeds';
import {
  asProse,
  bodiesOf,
  hideHighlights,
  markdownTree,
  withEmbeds,
  withoutTitle,
} from './noteBody';
import { headOf, type NoteHead } from './noteHead';
import type { Reading } from './reading';
import { splitNote, type NoteParts } from './splitNote';
import { nameOf } from './vault';

const words = strings.markdown;

/** The note's text, and around it what its head has no room for. */
function contentOf({ frontMatter, properties, markdown }: NoteParts, head: NoteHead): BodyNode[] {
  return [
    ...(titleProblem(head.title) ? [element('p', head.title)] : []),
    ...(properties ? [] : [element('pre', frontMatter.trimEnd())]),
    ...(head.exported
      ? markdownTree(markdown, 'export')
      : asProse(withoutTitle(markdownTree(markdown, 'file'), head.title))),
    ...(head.others ? asProse(markdownTree(head.others, 'file')) : []),
  ];
}

/** An export's own, or else one from the text. Two files that are alike are still two notions. */
function idOf({ title, exported }: NoteHead, text: string, { entries, repeats }: Reading): string {
  if (exported?.id && !entries.has(exported.id)) return exported.id;
  const key = derivedId(normalized(`${title}\n${text}`).replace(/\s+/g, ' ').trim());
  const earlier = repeats.get(key) ?? 0;
  repeats.set(key, earlier + 1);
  return derivedId('markdown', key, earlier);
}

function titleOf({ title }: NoteHead, place: number, count: number): string {
  if (count === 1 && !titleProblem(title)) return title;
  const suffix = count > 1 ? words.piece(place + 1, count) : '';
  return cutTo(MAX_TITLE_LENGTH - suffix.length, title) + suffix;
}

/** Adds a note's notion, or several if it is too long for one. Throws a `UserError` with a cause. */
export function addNote(reading: Reading, note: SourceFile, fileText: string): void {
  const text = withPlainLines(fileText);
  const parts = splitNote(text);
  const head = headOf(parts, nameOf(note.path));
  if (head.isDrawing) throw new UserError(words.causes.drawing);
  const { exported } = head;

  const nodes = withEmbeds(contentOf(parts, head), node =>
    embedded(node, note, Boolean(exported), reading),
  );
  const listed = exported?.parts ?? [];
  const lostParts = new Set(hideHighlights(nodes, listed) ? [] : listed);
  const bodies = bodiesOf(nodes);

  const firstId = idOf(head, text, reading);
  bodies.forEach((bodyHtml, place) => {
    const id = place === 0 ? firstId : derivedId('markdown', firstId, place);
    reading.entries.set(id, {
      id,
      title: titleOf(head, place, bodies.length),
      bodyHtml,
      bothWays: exported?.bothWays ?? false,
      category: exported?.category ?? reading.vault.categoryOf(note),
      day: head.day,
      createdAt: exported?.createdAt,
      stopped: exported?.stopped.filter(part => !lostParts.has(part)),
      isUnmarked: hiddenParts(bodyHtml).length === 0,
    });
  });

  const { counts } = reading;
  if (exported) counts.exported++;
  if (!parts.properties) counts.badFrontMatter++;
  if (bodies.length > 1) counts.cut++;
  if (head.hasUnclearDate) counts.unclearDates++;
  if (head.hasTags) counts.tags++;
}
