import { decodeHTML, decodeHTMLStrict } from 'entities/decode';
import { strings } from '../../../shared/strings';
import { cutTo, storable } from '../../text/characters';
import { derivedId } from '../ids';
import { categoryNameOf } from '../rowContent';
import type { Entry, LeftOut, PastAnswer, Source } from '../source';
import { tooLarge, type Card } from './filling';
import { withoutTags } from './marks';
import { hasTurnedMask } from './masks';
import { mediaOf, type Media } from './media';
import { readNote, type NoteNotion } from './note';
import { noteTypeOf, type NoteTypeSource } from './noteType';
import { addToLog, resultOf, type LogRow } from './reviewLog';
import { oneLine } from './titles';

const { leftOut: causes, remarks } = strings.anki;

const SUSPENDED = -1;
const FIELD_SEPARATOR = '\x1f';
const EXCERPT = { read: 2000, length: 60 };
const PICTURE = /<img\b[^<>]*?\ssrc="([^"]*)"/;

/** What notes and cards refer to, by id. A note type that cannot be read is not among them. */
export interface Setup {
  noteTypes: Map<number, NoteTypeSource>;
  /** A deck's name and those of its parents, outermost first. */
  decks: Map<number, string[]>;
}

/** `due` is null unless the card is new, and then its place in line. */
export type CardRow = [
  id: number,
  note: number,
  deck: number,
  ord: number,
  queue: number,
  due: number | null,
];
/** `fields` is null if they are too long to read. */
export type NoteRow = [id: number, guid: string, type: number, tags: string, fields: string | null];

/** Gathers what a package's rows become. */
export interface Collection extends Pick<Media, 'aspects'> {
  /** Oldest first. */
  addLog(rows: LogRow[]): void;
  /** Gives the share of the cards whose notes have been added. */
  addNote(row: NoteRow): number;
  finish(): Source;
}

/** The pictures whose shape must be in `aspects` before the note is added. */
export function turnedPicturesIn([, , , , fields]: NoteRow): string[] {
  const [, name] = (fields && hasTurnedMask(fields) && PICTURE.exec(fields)) || [];
  return name ? [decodeHTML(name)] : [];
}

/** A note's first words, by which it can be found in Anki. */
function excerptOf(fields: string | null): string {
  const html = (fields ?? '').slice(0, EXCERPT.read).replaceAll(FIELD_SEPARATOR, ' ');
  return cutTo(EXCERPT.length, oneLine(decodeHTML(withoutTags(html)))) || causes.note;
}

interface NoteCards {
  byOrd: Map<number, Card>;
  /** Its place among new notes. Those that have been studied come before them all. */
  place: number;
}

function cardsByNote(rows: CardRow[], decks: Setup['decks']): Map<number, NoteCards> {
  // Anki shows a deck's name as HTML.
  const paths = new Map(
    Array.from(decks, ([id, path]) => [id, path.map(name => storable(decodeHTMLStrict(name)))]),
  );
  const notes = new Map<number, NoteCards>();
  for (const [id, noteId, deck, ord, queue, due] of [...rows].sort((a, b) => a[3] - b[3])) {
    const note = notes.get(noteId) ?? { byOrd: new Map(), place: Infinity };
    note.byOrd.set(ord, { id, ord, deck: paths.get(deck) ?? [], isSuspended: queue === SUSPENDED });
    note.place = Math.min(note.place, due ?? Number.MIN_SAFE_INTEGER);
    notes.set(noteId, note);
  }
  return notes;
}

export function createCollection(
  setup: Setup,
  cardRows: CardRow[],
  find: Media['find'],
): Collection {
  const types = new Map(Array.from(setup.noteTypes, ([id, source]) => [id, noteTypeOf(source)]));
  const categories = new Map<string[], string | undefined>();
  const notes = cardsByNote(cardRows, setup.decks);
  const log = new Map(cardRows.map(([id]) => [id, [] as LogRow[]]));
  const media = mediaOf(find);
  const placed: { entry: Entry; place: number }[] = [];
  const cardsOf = new Map<string, NoteNotion['cards']>();
  const guids = new Set<string>();
  const leftOut: LeftOut[] = [];
  let [added, withUnshownFields, hasTags] = [0, 0, false];

  function entryOf(guid: string, { place, cards, title, bodyHtml, bothWays }: NoteNotion): Entry {
    const id = derivedId('anki', guid, place);
    const { deck } = cards[0]!.card;
    if (!categories.has(deck)) categories.set(deck, categoryNameOf(deck.join('::')));
    cardsOf.set(id, cards);
    const stopped = cards.filter(({ card }) => card.isSuspended).map(({ part }) => part);
    return { id, title, bodyHtml, bothWays, category: categories.get(deck), stopped };
  }

  /** Gives why any of its cards are left out. */
  function add(
    [id, guid, typeId, tags, fields]: NoteRow,
    { byOrd, place }: NoteCards,
  ): Iterable<string> {
    const type = types.get(typeId);
    if (!type) return [causes.noNoteType];
    if (fields === null) return [tooLarge().message];
    const note = { type, tags, fields: fields.split(FIELD_SEPARATOR), cards: [...byOrd.values()] };
    const reading = readNote(note, media);
    // Some programs that write packages give two notes one guid.
    const name = guid === '' || guids.has(guid) ? `${guid} ${id}` : guid;
    guids.add(guid);
    for (const notion of reading.notions) placed.push({ entry: entryOf(name, notion), place });
    withUnshownFields += Number(reading.hasUnshownField);
    hasTags ||= tags.trim() !== '';
    return reading.causes;
  }

  const answersTo = ({ id }: Entry): PastAnswer[] =>
    (cardsOf.get(id) ?? []).flatMap(({ card, part }) =>
      log
        .get(card.id)!
        .map(row => ({ key: `${row[0]}`, part, result: resultOf(row), answeredAt: row[0] })),
    );

  return {
    aspects: media.aspects,
    addLog: rows => addToLog(log, rows),
    addNote(row) {
      const cards = notes.get(row[0]);
      if (notes.delete(row[0])) {
        for (const cause of add(row, cards!)) leftOut.push({ where: excerptOf(row[4]), cause });
        added++;
      }
      return added / (added + notes.size || 1);
    },
    finish() {
      const cards = [...cardsOf.values()].flat();
      const count = cards.reduce((sum, { card }) => sum + log.get(card.id)!.length, 0);
      const { list, webAddresses } = media;
      return {
        entries: placed.sort((a, b) => a.place - b.place).map(({ entry }) => entry),
        leftOut: [...leftOut, ...list.leftOut],
        remarks: [
          webAddresses.size > 0 && remarks.webPictures(webAddresses.size),
          withUnshownFields > 0 && remarks.unshownFields(withUnshownFields),
          hasTags && strings.importing.tags,
        ].filter(remark => remark !== false),
        files: list.files,
        history: count > 0 ? { count, answersTo: entries => entries.map(answersTo) } : undefined,
      };
    },
  };
}
