import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { answerIn, fieldsIn, tidied } from './answer';
import { shapeOf } from './clozes';
import { clozesOf, hasContent, isCloze, sideHtml, type Filling } from './filling';
import { waitsForBack } from './filters';
import type { Line } from './lines';
import { mark, SIGN, unmarkable } from './marks';
import { boxesOf, labelsOf } from './masks';
import type { Media } from './media';
import { readSide, type Side, type SideOptions } from './side';
import type { Replacement, TemplateNode } from './template';

const causes = strings.anki.leftOut;

/** What the cards of one notion show. */
export interface Faces extends Pick<Side, 'parts' | 'outerParts'> {
  hasClozes: boolean;
  question: Line[];
  /** The back, less what it repeats of the front. */
  answer: Line[];
}

/** What Image Occlusion adds to a front. */
interface Cover extends Pick<SideOptions, 'boxesOn'> {
  captions: string;
}

interface Reader {
  front(nodes: TemplateNode[], cover?: Cover): Side;
  back(nodes: TemplateNode[], frontSide?: TemplateNode[]): Line[];
}

function readerOf(filling: Filling, media: Media): Reader {
  const { note, cards, spend } = filling;
  const { ord } = cards[0]!;
  const read = (html: string, isBack: boolean, boxesOn?: Cover['boxesOn']): Side =>
    readSide(html, { isBack, ord, rules: note.type.rulesFor(html), media, spend, boxesOn });
  return {
    front: (nodes, cover) =>
      read(sideHtml(nodes, filling, false) + (cover?.captions ?? ''), false, cover?.boxesOn),
    back: (nodes, frontSide) => read(sideHtml(nodes, filling, true, frontSide), true).lines,
  };
}

/** Fields one below the other, each once, as they are. */
const asNodes = (replacements: Replacement[]): TemplateNode[] =>
  [...new Map(replacements.map(each => [each.name, each])).values()].flatMap(each => [
    '<div>',
    { name: each.name, filters: isCloze(each) ? ['cloze'] : [] },
    '</div>',
  ]);

function coverOf({ note, cards }: Filling, field: Replacement, media: Media): Cover | undefined {
  const clozes = clozesOf(note, field);
  if (clozes.every(cloze => shapeOf(cloze) === undefined)) return;
  const numbers = new Set(cards.map(({ ord }) => ord + 1));
  const source = mark(SIGN.field, note.type.places.get(field.name));
  return {
    captions: labelsOf(clozes)
      .map(label => `<div>${source}${unmarkable(label)}</div>`)
      .join(''),
    boxesOn: name => boxesOf(clozes, numbers, media.aspects.get(name) ?? 1),
  };
}

/** A back that must answer, and shows no new field, gives the fields that it hides for a script. */
function answerOf(
  { note, template }: Filling,
  read: Reader,
  question: Line[],
  { mustAnswer, frontHides }: { mustAnswer: boolean; frontHides: boolean },
): Line[] {
  const waiting = template.front.replacements.filter(({ filters }) => waitsForBack(filters));
  // The front is read again only where the back may show more of it.
  const frontSide = frontHides || waiting.length > 0 ? template.front.nodes : [];
  const back = answerIn(read.back(template.back.nodes, frontSide), question);
  const [shown, answering] = [fieldsIn(question), fieldsIn(back)];
  const unshown = (replacements: Replacement[]): Replacement[] =>
    replacements.filter(each => {
      const place = note.type.places.get(each.name) ?? -1;
      return !shown.has(place) && !answering.has(place) && hasContent(note, each);
    });
  const scripted = mustAnswer && answering.size === 0 ? unshown(template.back.replacements) : [];
  const hints = unshown(waiting);
  if (scripted.length + hints.length === 0) return back;
  const rest = read.back(asNodes([...scripted, ...hints]));
  return scripted.length > 0 ? rest : [...back, ...rest];
}

/** Throws a `UserError` if the front gives nothing fair to ask by. */
export function facesOf(filling: Filling, media: Media): Faces {
  const { note, template } = filling;
  const read = readerOf(filling, media);
  const asking = template.front.replacements.filter(each => hasContent(note, each));
  const clozeFields = asking.filter(each => isCloze(each) && clozesOf(note, each).length > 0);
  const hasClozes = clozeFields.length > 0;
  const cover = clozeFields[0] && coverOf(filling, clozeFields[0], media);
  const asDrawn = read.front(template.front.nodes, cover);
  if (asDrawn.isOverlaid) throw new UserError(causes.overlaid);
  const asks = hasClozes ? asDrawn.parts.size > 0 : asDrawn.showsNote;
  if (!asks && asDrawn.lacksFile) throw new UserError(causes.onlyMissing);

  // Some templates hide their fields for a script to draw, or only speak them.
  const first = asking.filter(({ filters }) => !waitsForBack(filters)).slice(0, 1);
  const front = asks ? asDrawn : read.front(asNodes(hasClozes ? clozeFields : first));
  if (!hasClozes && !front.showsNote) throw new UserError(causes.emptyFront);

  const question = tidied(front.lines);
  const answer = answerOf(filling, read, question, {
    mustAnswer: !hasClozes || !asks,
    frontHides: asDrawn.hides,
  });
  if (!hasClozes && !asks && answer.length === 0) throw new UserError(causes.onlyAnswer);
  return { hasClozes, question, answer, parts: front.parts, outerParts: front.outerParts };
}
