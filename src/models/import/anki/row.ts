import { escapeText } from 'entities/escape';
import { UserError } from '../../../shared/errors';
import { clozesIn, parseClozes } from './clozes';
import { mediaOf } from './media';
import { readNote, type NoteNotion } from './note';
import { noteTypeOf, type NoteType } from './noteType';

// A text export has no templates, so its rows are read as notes of Anki's own two types.

const typeOf = (isCloze: boolean): NoteType =>
  noteTypeOf({
    name: '',
    isCloze,
    fields: ['Front', 'Back'],
    templates: [{ ord: 0, name: '', front: '{{cloze:Front}}', back: '{{Back}}' }],
    css: '',
  });

const [BASIC, CLOZE] = [typeOf(false), typeOf(true)];

const asHtml = (text: string): string => escapeText(text).replaceAll('\n', '<br>');

export interface RowReading {
  notions: [NoteNotion, ...NoteNotion[]];
  /** It names a picture or a sound, which a text file cannot hold. */
  hadMedia: boolean;
}

/** Throws a `UserError` if the row makes no card. */
export function readRow(front: string, back: string, isHtml: boolean): RowReading {
  const fields = isHtml ? [front, back] : [asHtml(front), asHtml(back)];
  const numbers = new Set(clozesIn(parseClozes(fields[0]!)).flatMap(cloze => cloze.numbers));
  const ords = numbers.size > 0 ? Array.from(numbers, number => number - 1) : [0];
  const cards = ords
    .sort((a, b) => a - b)
    .map(ord => ({ id: ord, ord, deck: [], isSuspended: false }));
  const media = mediaOf(() => undefined);
  const note = { type: numbers.size > 0 ? CLOZE : BASIC, fields, tags: '', cards };
  const { notions, causes } = readNote(note, media);
  const [first, ...others] = notions;
  if (!first) throw new UserError([...causes][0]!);
  return { notions: [first, ...others], hadMedia: media.list.leftOut.length > 0 };
}
