import { escapeText } from 'entities/escape';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { MAX_BODY_KILOBYTES } from '../../limits';
import { clozesIn, parseClozes, withClozeMarks, type Cloze } from './clozes';
import { filtered } from './filters';
import { mark, SIGN, unmarkable } from './marks';
import type { CardTemplate, NoteType } from './noteType';
import { fillIn, isFilled, type Replacement, type Template, type TemplateNode } from './template';

/** Markup may shrink a lot, but a note past this is not worth reading. */
export const MAX_NOTE_LENGTH = 2_000_000;

const CLOZE_SECTION = /^c\d+$/;
const NONE: ReadonlySet<number> = new Set();

export interface Card {
  id: number;
  /** The place of its template, or its cloze's number less one. */
  ord: number;
  /** The names of its deck and of those around it, outermost first. */
  deck: string[];
  isSuspended: boolean;
}

export interface Note {
  type: NoteType;
  fields: string[];
  tags: string;
  /** By their `ord`. */
  cards: Card[];
}

const fieldOf = ({ type, fields }: Note, name: string): string =>
  fields[type.places.get(name) ?? -1] ?? '';

export const hasContent = (note: Note, { name }: Replacement): boolean =>
  isFilled(fieldOf(note, name));

export const isCloze = ({ filters }: Replacement): boolean => filters.includes('cloze');

export const clozesOf = (note: Note, { name }: Replacement): Cloze[] =>
  clozesIn(parseClozes(fieldOf(note, name)));

/** A cloze's template can test which card it is filled in for, as `{{#c1}}`. */
export const variesByCloze = ({ front, back }: CardTemplate): boolean =>
  [...front.conditions, ...back.conditions].some(name => CLOZE_SECTION.test(name));

const isFrontSide = ({ name }: Replacement): boolean => name === 'FrontSide';

/** About the most HTML that a card of this note can come to. */
export function lengthOf(
  note: Note,
  { name: cardName, front, back }: CardTemplate,
  card: Card,
): number {
  const labels = [note.tags, note.type.name, cardName, ...card.deck].join('').length;
  const sideLength = ({ length, replacements }: Template): number =>
    replacements.reduce((sum, { name }) => sum + (fieldOf(note, name).length || labels), length);
  return sideLength(front) * (1 + back.replacements.filter(isFrontSide).length) + sideLength(back);
}

/** Counts work on a note, in about the time that a character takes. Throws if it is too much. */
export type Spend = (work: number) => void;

export interface Filling {
  note: Note;
  template: CardTemplate;
  /** Those that share the notion. */
  cards: Card[];
  spend: Spend;
}

/** A side's HTML, with marks for where each bit came from, and for the clozes of its cards. */
export function sideHtml(
  nodes: TemplateNode[],
  { note, template, cards }: Filling,
  isBack: boolean,
  frontSide: TemplateNode[] = [],
): string {
  const numbers = new Set(cards.map(({ ord }) => ord + 1));
  const deck = cards[0]?.deck ?? [];

  function labelOf(name: string): string | undefined {
    if (name === 'Deck') return deck.join('::');
    if (name === 'Subdeck') return deck.at(-1);
    if (name === 'Type') return note.type.name;
    if (name === 'Tags') return note.tags.trim();
  }

  function fieldHtml(replacement: Replacement): string {
    const field = unmarkable(fieldOf(note, replacement.name));
    if (!isCloze(replacement) && !note.type.isCloze) return field;
    const text = parseClozes(field);
    if (!isCloze(replacement)) return withClozeMarks(text, NONE);
    // As in Anki, a field whose clozes are all for other cards shows nothing.
    const own = clozesIn(text);
    const isAsked = own.some(cloze => cloze.numbers.some(number => numbers.has(number)));
    return isAsked || own.length === 0 ? withClozeMarks(text, isBack ? NONE : numbers) : '';
  }

  function htmlOf(replacement: Replacement): string {
    const { name, filters } = replacement;
    const place = note.type.places.get(name);
    if (place !== undefined) {
      const html = filtered(fieldHtml(replacement), filters, isBack);
      return mark(SIGN.field, place) + html + mark(SIGN.template);
    }
    if (name === 'Card') return escapeText(template.name);
    const label = labelOf(name);
    return label ? mark(SIGN.label) + escapeText(unmarkable(label)) + mark(SIGN.template) : '';
  }

  const fill = (some: TemplateNode[], inner: TemplateNode[]): string =>
    fillIn(some, {
      isFilled: name =>
        note.type.places.has(name)
          ? isFilled(fieldOf(note, name))
          : CLOZE_SECTION.test(name)
            ? numbers.has(Number(name.slice(1)))
            : name === 'Card' || Boolean(labelOf(name)),
      htmlOf: replacement =>
        isFrontSide(replacement) && inner.length > 0
          ? `<div>${fill(inner, [])}</div>`
          : htmlOf(replacement),
    });
  return fill(nodes, frontSide);
}

export const tooLarge = (): UserError =>
  new UserError(strings.anki.leftOut.tooLarge(MAX_BODY_KILOBYTES));
