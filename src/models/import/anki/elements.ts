import { escapeAttribute } from 'entities/escape';
import { NOT_IN_TEXT } from '../../body/html';
import { linkAddress } from '../../body/links';
import { lowered, raised } from '../../text/raisedAndLowered';
import { withoutMarks } from './marks';
import { isHidden, styleOf, type Named, type Rule, type Style } from './styles';

// What an element of a card does to the text inside it.

export type Attributes = Record<string, string | undefined>;

/** Of a button, or of what one opens, only the note's words count, and not the template's. */
type Shows = 'all' | 'note' | 'none';

export interface Element extends Named {
  shows: Shows;
  /** What its text stands between, for its formats and those around it. */
  opening: string;
  closing: string;
  /** Its formats only stress the text. A link, code or a power says more. */
  isProse: boolean;
  shift?: (text: string) => string;
  keepsSpace: boolean;
  /** It is placed over other things. */
  isOverlay: boolean;
  isBlock: boolean;
  /** Its latest child can be tapped, and so may open a hidden one that follows. */
  endsInControl: boolean;
}

const MAX_CLASSES = 30;
const CONTROL = /^(button|select|textarea|label)$/;
const BLOCK =
  /^(p|div|h[1-6]|d[ldt]|section|article|aside|main|nav|header|footer|center|details|summary|figure|figcaption|fieldset|legend|form|button|option)$/;

const FORMAT_OF_TAG = new Map(
  Object.entries({
    strong: ['b', 'strong'],
    em: ['i', 'em'],
    u: ['u', 'ins'],
    s: ['s', 'del', 'strike'],
    code: ['code', 'tt', 'kbd', 'samp'],
    sub: ['sub'],
    sup: ['sup'],
  }).flatMap(([format, tags]) => tags.map(tag => [tag, format])),
);
const FORMAT_OF_STYLE: [property: string, value: RegExp, format: string][] = [
  ['font-weight', /^(bold|[6-9]00)/, 'strong'],
  ['font-style', /^italic/, 'em'],
  ['text-decoration', /underline/, 'u'],
  ['text-decoration', /line-through/, 's'],
  ['vertical-align', /^sub/, 'sub'],
  ['vertical-align', /^super/, 'sup'],
];
const SHIFTS = new Map(Object.entries({ sub: lowered, sup: raised }));

/** What a card stands in. Anki gives it the classes `card` and `card1`. */
export const cardElement = (ord: number): Element => ({
  tag: 'body',
  names: ['#qa', '.card', `.card${ord + 1}`],
  shows: 'all',
  opening: '',
  closing: '',
  isProse: true,
  keepsSpace: false,
  isOverlay: false,
  isBlock: true,
  endsInControl: false,
});

function namesOf({ id, class: classes }: Attributes): string[] {
  const names = classes
    ? withoutMarks(classes)
        .split(/\s+/, MAX_CLASSES)
        .map(name => `.${name}`)
    : [];
  return id ? [`#${withoutMarks(id)}`, ...names] : names;
}

const isControl = (tag: string, { href, onclick }: Attributes): boolean =>
  CONTROL.test(tag) ||
  (tag === 'a' && (onclick !== undefined || /^(#|javascript:)/.test(href ?? '')));

function addFormat(element: Element, format: string, attributes = ''): void {
  if (element.closing.includes(`</${format}>`)) return;
  element.opening += `<${format}${attributes}>`;
  element.closing = `</${format}>${element.closing}`;
  element.isProse &&= !/^(a|code|su[bp])$/.test(format);
  element.shift ??= SHIFTS.get(format);
}

function addFormats(element: Element, { href }: Attributes, style: Style): void {
  const own = FORMAT_OF_TAG.get(element.tag);
  if (own) addFormat(element, own);
  const address = element.tag === 'a' && linkAddress(withoutMarks(href ?? ''));
  if (address) addFormat(element, 'a', ` href="${escapeAttribute(address)}"`);
  if (style.size === 0) return;
  for (const [property, value, format] of FORMAT_OF_STYLE) {
    if (value.test(style.get(property) ?? '')) addFormat(element, format);
  }
}

export interface Surroundings {
  /** The open elements, from the card inward. */
  open: Element[];
  rules: Rule[];
  isBack: boolean;
}

/** The element that a tag opens inside the last open one. */
export function elementOf(
  tag: string,
  attributes: Attributes,
  { open, rules, isBack }: Surroundings,
): Element {
  const parent = open.at(-1)!;
  const named = { tag, names: namesOf(attributes) };
  const style = styleOf(named, open, rules, withoutMarks(attributes.style ?? ''));
  const isTapped = isControl(tag, attributes);

  function shows(): Shows {
    // What a learner would open for a hint waits for the back.
    if (tag === 'summary' && !isBack) return open.at(-2)?.shows === 'none' ? 'none' : 'note';
    if (parent.shows === 'none' || NOT_IN_TEXT.has(tag)) return 'none';
    if (tag === 'details' && !isBack && attributes.open === undefined) return 'none';
    if (isHidden(style) || attributes.hidden !== undefined)
      return isBack && parent.endsInControl ? 'note' : 'none';
    return isTapped ? 'note' : parent.shows;
  }

  const element: Element = {
    tag,
    names: named.names,
    shows: shows(),
    opening: parent.opening,
    closing: parent.closing,
    isProse: parent.isProse,
    shift: parent.shift,
    keepsSpace: parent.keepsSpace || tag === 'pre' || /^pre/.test(style.get('white-space') ?? ''),
    isOverlay: parent.isOverlay || style.get('position') === 'absolute',
    isBlock: BLOCK.test(tag) || style.get('display') === 'block',
    endsInControl: false,
  };
  if (tag !== 'br') parent.endsInControl = isTapped;
  addFormats(element, attributes, style);
  return element;
}
