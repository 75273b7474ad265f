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
export interface Faces extends Pick<Side, 'parts' | 'ownParts'> {
  hasClozes: boolean;
  question: Line[];
  /** The back, less what it repeats of the front. */
  answer: Line[];
}

type Read = (nodes: TemplateNode[], isBack: boolean, cover?: Cover) => Side;

/** What Image Occlusion adds to a front. */
interface Cover extends Pick<SideOptions, 'boxesOn'> {
  captions: string;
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
  read: Read,
  question: Line[],
  mustAnswer: boolean,
): Line[] {
  const back = answerIn(read(template.back.nodes, true).lines, question);
  const [shown, answering] = [fieldsIn(question), fieldsIn(back)];
  const unshown = (replacements: Replacement[]): Replacement[] =>
    replacements.filter(each => {
      const place = note.type.places.get(each.name) ?? -1;
      return !shown.has(place) && !answering.has(place) && hasContent(note, each);
    });
  const scripted = mustAnswer && answering.size === 0 ? unshown(template.back.replacements) : [];
  const hints = unshown(template.front.replacements.filter(({ filters }) => waitsForBack(filters)));
  if (scripted.length + hints.length === 0) return back;
  const rest = read(asNodes([...scripted, ...hints]), true).lines;
  return scripted.length > 0 ? rest : [...back, ...rest];
}

/** Throws a `UserError` if the front gives nothing fair to ask by. */
export function facesOf(filling: Filling, media: Media): Faces {
  const { note, template, cards } = filling;
  const read: Read = (nodes, isBack, { captions, boxesOn } = { captions: '' }) => {
    const html = sideHtml(nodes, filling, isBack) + captions;
    const rules = note.type.rulesFor(html);
    return readSide(html, { isBack, ord: cards[0]!.ord, rules, media, boxesOn });
  };

  const asking = template.front.replacements.filter(each => hasContent(note, each));
  const clozeFields = asking.filter(each => isCloze(each) && clozesOf(note, each).length > 0);
  const hasClozes = clozeFields.length > 0;
  const cover = clozeFields[0] && coverOf(filling, clozeFields[0], media);
  const asDrawn = read(template.front.nodes, false, cover);
  if (asDrawn.isOverlaid) throw new UserError(causes.overlaid);
  const asks = hasClozes ? asDrawn.parts.size > 0 : asDrawn.showsNote;
  if (!asks && asDrawn.lacksFile) throw new UserError(causes.onlyMissing);

  // Some templates hide their fields for a script to draw, or only speak them.
  const first = asking.filter(({ filters }) => !waitsForBack(filters)).slice(0, 1);
  const front = asks ? asDrawn : read(asNodes(hasClozes ? clozeFields : first), false);
  if (!hasClozes && !front.showsNote) throw new UserError(causes.emptyFront);

  const question = tidied(front.lines);
  const answer = answerOf(filling, read, question, !hasClozes || !asks);
  if (!hasClozes && !asks && answer.length === 0) throw new UserError(causes.onlyAnswer);
  return { hasClozes, question, answer, parts: front.parts, ownParts: front.ownParts };
}
