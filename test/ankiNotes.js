// Reads one Anki note, and says in words what each of its cards shows.
import { bodyText } from '../src/models/body/bodyText';
import { partsOf } from '../src/models/cards/parts';
import { sidesOf } from '../src/models/cards/sides';
import { mediaOf } from '../src/models/import/anki/media';
import { readNote } from '../src/models/import/anki/note';
import { noteTypeOf } from '../src/models/import/anki/noteType';
import { cardsFor } from './ankiPackage.mjs';

/** Every file is there, unless its name starts with "lost". */
export function noteOf(type, fields, { ords, tags = '', deck = ['Default'], aspects = [] } = {}) {
  const templates = type.templates.map(([front, back], ord) => ({
    ord,
    name: 'Card',
    front,
    back,
  }));
  const cards = (ords ?? cardsFor(type, fields).map(({ ord }) => ord)).map(ord => ({ ord, deck }));
  const media = mediaOf(path => (path.startsWith('lost') ? undefined : { path }));
  for (const [name, aspect] of aspects) media.aspects.set(name, aspect);
  const noteType = noteTypeOf({ name: 'Typ', css: '', ...type, templates });
  const { causes, ...reading } = readNote({ type: noteType, fields, tags, cards }, media);
  return { ...reading, causes: [...causes], media };
}

const textOf = html =>
  bodyText(
    (html ?? '')
      .replace(/<span data-type="sound"[^>]*>/g, '[sound]')
      .replace(/<img[^>]*>/g, '[picture]'),
    latex => `$${latex}$`,
  );

/** For each card, its front and its answer. */
export const cardsOf = notions =>
  notions.flatMap(notion =>
    partsOf(notion).map(part => {
      const { front, answer } = sidesOf(notion, part);
      const title = front.title?.filter(Boolean).join('') ?? '';
      return [
        title + textOf(front.bodyHtml),
        answer.html ? textOf(answer.html) : answer.of === 'title' ? notion.title : '',
      ];
    }),
  );
