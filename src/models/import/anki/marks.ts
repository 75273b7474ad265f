// What a template and its filters know is written into their HTML as marks. They are made of
// Unicode's noncharacters, so they pass the parser as text, wherever a template puts a field.

export const SIGN = {
  /** What follows is from the field at this place. */
  field: 'f',
  /** What follows names the note's deck, tags or type. */
  label: 'l',
  /** What follows is the template's own. */
  template: 't',
  /** A cloze with these numbers begins. */
  cloze: 'c',
  clozeEnd: 'e',
  /** What lies between these two is shown, and is no part of the plain sentence. */
  aside: 'a',
  asideEnd: 'z',
  formula: 'm',
  blockFormula: 'b',
  /** A formula as the plain sentence has it. It is not shown. */
  plainFormula: 'p',
  sound: 's',
} as const;

export type Sign = (typeof SIGN)[keyof typeof SIGN];

export const MARK_EDGES = '\ufdd0\ufdd1';
const MARK = /\ufdd0([^\ufdd0\ufdd1]*)\ufdd1/g;
const EDGE = /[\ufdd0\ufdd1]|&#(?:x0*fdd[01]|0*6497[67]);?/gi;

export const mark = (sign: Sign, value: string | number = ''): string =>
  `\ufdd0${sign}${value}\ufdd1`;

export const asAside = (html: string): string => mark(SIGN.aside) + html + mark(SIGN.asideEnd);

export const withoutMarks = (text: string): string => text.replace(MARK, '');

export const hasMark = (text: string, sign: Sign): boolean => text.includes(`\ufdd0${sign}`);

/** A package's own text must not pass for marks. */
export const unmarkable = (text: string): string => text.replace(EDGE, '\ufffd');

/** A mark with its value or, without a sign, the text between two. */
export interface Token {
  sign?: Sign;
  value: string;
}

export const tokensOf = (text: string): Token[] =>
  text
    .split(MARK)
    .map((piece, at) =>
      at % 2 === 0 ? { value: piece } : { sign: piece[0] as Sign, value: piece.slice(1) },
    );

export const written = (tokens: Token[]): string =>
  tokens.map(({ sign, value }) => (sign ? mark(sign, value) : value)).join('');

export const withoutTags = (html: string): string => html.replace(/<\/?[a-z][^<>]*>/gi, '');
