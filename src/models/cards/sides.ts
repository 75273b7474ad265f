import { ANSWER_LINE, halvesOf } from '../body/answerLine';
import { HIDDEN_ATTRIBUTE } from '../body/html';
import { isBlank } from '../body/isBlank';
import { WHOLE, type Notion } from '../records';
import { coveredTitle, standingAlone, type Asked, type ShownTitle } from './coveredTitle';
import { askingPart, withParts } from './covering';
import { stretchesOf } from './hiddenTexts';
import { isShort } from './isShort';
import { REVERSE } from './parts';
import { withBoxesShared, withPictures } from './pictures';
import { hiddenIn } from './pieces';
import { repeatsTitle } from './repeatsTitle';
import { TITLE_PART, withTitleHidden } from './reverse';

/** All that one side of a card shows. What it covers is not in it. Null is for what it leaves out. */
export interface Side {
  title: ShownTitle | null;
  bodyHtml: string | null;
  /** A title that is left out only because the body says the same. */
  titleInBody?: string;
}

export interface Sides {
  front: Side;
  back: Side;
  /** What the learner is to recall: the title, a body or a half of one, or a gap in the front. */
  answer: { of: 'title' } | { of: 'body' | 'part'; html: string };
  /** Both sides are set large and centred. */
  isShort: boolean;
}

type Text = Pick<Notion, 'title' | 'bodyHtml'>;

/** Parts below the answer line are never asked. */
const unhidden = (html: string): string =>
  withPictures(
    html.includes(HIDDEN_ATTRIBUTE) ? withParts(html, hiddenIn(html).pieces, () => 'plain') : html,
    () => ({ boxes: [] }),
  );

/** A picture's description has a gap wherever a title would. */
const describedWithout = (asked: Asked[], front: string): string =>
  withPictures(front, ({ description }) => ({
    description: coveredTitle(description, description ? asked : [])
      .map(piece => piece ?? '…')
      .join(''),
  }));

const bodyFromTitle = (title: string, bodyHtml: string): Sides => ({
  front: { title: [title], bodyHtml: null },
  back: { title: [title], bodyHtml },
  answer: { of: 'body', html: bodyHtml },
  isShort: isShort(bodyHtml),
});

function titleFromBody(title: string, bodyHtml: string): Sides {
  const html = withTitleHidden(bodyHtml, title);
  const [front, back] =
    html === bodyHtml ? [html, html] : askingPart(html, hiddenIn(html), TITLE_PART);
  return {
    front: { title: [null], bodyHtml: describedWithout([standingAlone(title)], front) },
    back: { title: [title], bodyHtml: back },
    answer: { of: 'title' },
    isShort: isShort(bodyHtml),
  };
}

const halfFromHalf = (title: string, question: string, answer: string): Sides => ({
  front: { title: null, bodyHtml: question },
  back: { title: [title], bodyHtml: isBlank(answer) ? question : question + ANSWER_LINE + answer },
  answer: isBlank(answer) ? { of: 'title' } : { of: 'body', html: answer },
  isShort: isShort(question) && isShort(answer),
});

function partFromBody(title: string, body: string, extra: string | undefined, part: string): Sides {
  const hidden = hiddenIn(body);
  const [front, back] = askingPart(body, hidden, part);
  const pieces = hidden.pieces.filter(piece => piece.part === part);
  const stretches = stretchesOf(body, pieces);
  return {
    front: {
      title: extra === undefined ? coveredTitle(title, stretches) : null,
      bodyHtml: describedWithout(stretches, front),
    },
    back: {
      title: [title],
      bodyHtml: extra && !isBlank(extra) ? back + ANSWER_LINE + extra : back,
    },
    answer: { of: 'part', html: stretches.map(({ html }) => `<p>${html}</p>`).join('') },
    isShort: isShort(body) && isShort(extra ?? ''),
  };
}

function fromHalves(title: string, above: string, below: string | undefined, part: string): Sides {
  if (part !== WHOLE && part !== REVERSE)
    return partFromBody(title, withBoxesShared(above), below, part);
  if (below !== undefined && !isBlank(above)) {
    return part === WHOLE ? halfFromHalf(title, above, below) : halfFromHalf(title, below, above);
  }
  // With nothing above a line, only the title can ask.
  return (part === WHOLE ? bodyFromTitle : titleFromBody)(title, below ?? above);
}

/** The front and the back of a notion's card, for the eye, the ear and screen readers alike. */
export function sidesOf({ title, bodyHtml }: Text, part: string): Sides {
  const [above, below] = halvesOf(bodyHtml);
  const sides = fromHalves(title, above, below && unhidden(below), part);
  if (below === undefined || sides.answer.of === 'title' || !repeatsTitle(above, title))
    return sides;
  return { ...sides, back: { ...sides.back, title: null, titleInBody: title } };
}

/** The title, if a side shows all of it. Only then may it be spoken. */
export const wholeTitleOn = ({ title, titleInBody }: Side): string | undefined =>
  title?.includes(null) ? undefined : (title?.join('') ?? titleInBody);
