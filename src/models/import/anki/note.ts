import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { ANSWER_LINE } from '../../body/answerLine';
import { REVERSE } from '../../cards/parts';
import { bodyProblem } from '../../limits';
import { WHOLE } from '../../records';
import { fieldsIn } from './answer';
import { facesOf, type Faces } from './card';
import { partFor } from './clozes';
import {
  clozesOf,
  isCloze,
  lengthOf,
  MAX_NOTE_LENGTH,
  tooLarge,
  variesByCloze,
  type Card,
  type Note,
  type Spend,
} from './filling';
import { bodyOf, type Line } from './lines';
import type { Media } from './media';
import { pairMirrors } from './mirror';
import { isFilled } from './template';
import { plainTitle, titleFrom } from './titles';

const causes = strings.anki.leftOut;

const MAX_CARDS = 500;
/** For all of a note's cards, so that no note holds up the screen for long. */
const MAX_WORK = 2 * MAX_NOTE_LENGTH;

export interface NoteNotion {
  /** Tells it from its note's other notions, in every export. The first has 0. */
  place: number | string;
  title: string;
  bodyHtml: string;
  bothWays: boolean;
  cards: { card: Card; part: string }[];
}

export interface NoteReading {
  notions: NoteNotion[];
  /** Why cards were left out. */
  causes: Set<string>;
  hasUnshownField: boolean;
}

function textOf({ question, answer, hasClozes }: Faces): Pick<NoteNotion, 'title' | 'bodyHtml'> {
  const title = !hasClozes && plainTitle(question);
  // The line also keeps a cloze's title, which has the whole sentence, off its fronts.
  const bodyHtml = (title ? '' : bodyOf(question) + ANSWER_LINE) + bodyOf(answer);
  if (bodyProblem(bodyHtml)) throw tooLarge();
  return { title: title || titleFrom(question, answer), bodyHtml };
}

/** The cards that can share a notion: those of a cloze note whose fronts show the same fields. */
function groupsOf(note: Note, spend: Spend): Card[][] {
  if (note.cards.length > MAX_CARDS) throw new UserError(causes.tooManyCards(MAX_CARDS));
  if (!note.type.isCloze || note.cards.length < 2) return note.cards.map(card => [card]);
  const template = note.type.templateOf(0);
  const clozeFields = template.front.replacements.filter(isCloze);
  spend(lengthOf(note, template, note.cards[0]!) + clozeFields.length * note.cards.length);
  const fields = clozeFields.map(
    field => new Set(clozesOf(note, field).flatMap(({ numbers }) => numbers)),
  );
  const groups = new Map<string, Card[]>();
  for (const card of note.cards) {
    const key = variesByCloze(template)
      ? `${card.ord}`
      : `${fields.map(each => each.has(card.ord + 1))}`;
    groups.set(key, [...(groups.get(key) ?? []), card]);
  }
  return [...groups.values()];
}

/** A notion before its text is written. */
interface Draft extends Pick<NoteNotion, 'place' | 'cards'> {
  faces: Faces;
}

const partOf = ({ ord }: Card): string => partFor(ord + 1);

const keyOf = (lines: Line[]): string => lines.map(({ key }) => key).join('');

/** The fields that a note's templates put to some use. */
function usedFields(note: Note, drafts: Draft[]): Set<number | undefined> {
  const used = new Set<number | undefined>();
  for (const { faces, cards } of drafts) {
    const { conditions, replacements } = note.type.templateOf(cards[0]!.card.ord).front;
    for (const name of [...conditions, ...replacements.filter(isCloze).map(each => each.name)])
      used.add(note.type.places.get(name));
    for (const field of fieldsIn([...faces.question, ...faces.answer])) used.add(field);
  }
  return used;
}

/** The notions that a note's cards make. A card that cannot be read takes no other with it. */
export function readNote(note: Note, media: Media): NoteReading {
  const drafts: Draft[] = [];
  const notions: NoteNotion[] = [];
  const leftOut = new Set<string>();
  let spent = 0;
  const spend: Spend = work => {
    if ((spent += work) > MAX_WORK) throw tooLarge();
  };

  function noting(work: () => void): void {
    try {
      work();
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      leftOut.add(error.message);
    }
  }

  function add(faces: Faces, cards: Draft['cards']): void {
    const { ord } = cards[0]!.card;
    const place = !note.type.isCloze ? ord : drafts.length === 0 ? 0 : `c${ord + 1}`;
    drafts.push({ place, faces, cards });
  }

  function readCards(cards: Card[]): void {
    const template = note.type.templateOf(cards[0]!.ord);
    spend(lengthOf(note, template, cards[0]!));
    const faces = facesOf({ note, template, cards, spend }, media);
    // Anki shows an error for a cloze note with no cloze. Its words still make a plain card.
    if (!faces.hasClozes) return add(faces, [{ card: cards[0]!, part: WHOLE }]);

    const asked = cards.filter(card => faces.parts.has(partOf(card)));
    for (const { ord } of cards.filter(card => !asked.includes(card)))
      leftOut.add(causes.emptyCloze(ord + 1));
    // The editor keeps one part for each word, so clozes around others need a notion of their own.
    const inner = asked.filter(card => !faces.outerParts.has(partOf(card)));
    const together = inner.length > 0 ? inner : asked.slice(0, 1);
    const withParts = together.map(card => ({ card, part: partOf(card) }));
    if (together.length === cards.length) return add(faces, withParts);
    for (const some of [together, asked.filter(card => !together.includes(card))])
      if (some.length > 0) readCards(some);
  }

  noting(() => groupsOf(note, spend).forEach(cards => noting(() => readCards(cards))));

  const mirrors = pairMirrors(drafts, ({ faces }) =>
    faces.hasClozes ? undefined : [keyOf(faces.question), keyOf(faces.answer)],
  );
  const merged = [...mirrors.values()];
  for (const draft of drafts.filter(each => !merged.includes(each))) {
    const { place, faces, cards } = draft;
    const reverse = mirrors.get(draft)?.cards[0]?.card;
    if (reverse) cards.push({ card: reverse, part: REVERSE });
    noting(() => notions.push({ place, cards, bothWays: Boolean(reverse), ...textOf(faces) }));
  }

  const used = usedFields(note, drafts);
  const isUnshown = (field: string, place: number): boolean => !used.has(place) && isFilled(field);
  return {
    notions,
    causes: leftOut,
    hasUnshownField: leftOut.size === 0 && note.fields.some(isUnshown),
  };
}
