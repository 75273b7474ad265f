import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { PART_ID_LENGTH } from '../../body/html';
import { MAX_NESTING } from '../../limits';
import { asAside, mark, SIGN, withoutTags } from './marks';

const causes = strings.anki.leftOut;

export const CLOZE = /\{\{c(\d{1,7}(?:,\d{1,7}){0,20})::/;
const SIGNS = new RegExp(`${CLOZE.source}|::|\\\\[{}]|\\{|\\}`, 'g');
const MASK = 'image-occlusion:';

export interface Cloze {
  numbers: number[];
  content: ClozeText;
  hint?: string;
}

/** HTML whose entities are not yet decoded, so that `&#58;&#58;` starts no hint. */
export type ClozeText = (string | Cloze)[];

/** A number always gives the same part, so that a newer export adds answers to the same card. */
export const partFor = (number: number): string =>
  `c${`${number}`.padStart(PART_ID_LENGTH - 1, '0')}`;

/** Undefined if a cloze is left open. With `pairsBraces`, `x^{y^{2}}` closes none. */
function parse(field: string, pairsBraces: boolean): ClozeText | undefined {
  const text: ClozeText = [];
  const open: { cloze: Cloze; braces: number }[] = [];
  let done = 0;

  function takeUpTo(end: number, signLength: number): void {
    const [cloze, piece] = [open.at(-1)?.cloze, field.slice(done, end)];
    if (cloze?.hint === undefined) (cloze?.content ?? text).push(piece);
    else cloze.hint += piece;
    done = end + signLength;
  }

  for (const { 0: sign, 1: numbers, index } of field.matchAll(SIGNS)) {
    const inner = open.at(-1);
    if (index < done) continue;
    if (numbers) {
      takeUpTo(index, sign.length);
      const cloze = { numbers: numbers.split(',').map(Number), content: [] };
      (inner?.cloze.content ?? text).push(cloze);
      if (open.push({ cloze, braces: 0 }) > MAX_NESTING) throw new UserError(causes.deepCloze);
    } else if (!inner) {
      continue;
    } else if (sign === '::' && inner.cloze.hint === undefined) {
      takeUpTo(index, sign.length);
      inner.cloze.hint = '';
    } else if (pairsBraces && sign.startsWith('\\')) {
      continue;
    } else if (sign === '{') {
      inner.braces += Number(pairsBraces);
    } else if (sign === '}' && inner.braces > 0) {
      inner.braces--;
    } else if (field.startsWith('}}', index + sign.length - 1)) {
      takeUpTo(index + sign.length - 1, 2);
      open.pop();
    }
  }
  takeUpTo(field.length, 0);
  return open.length === 0 ? text : undefined;
}

/** Throws a `UserError` if a cloze has no end. */
export function parseClozes(field: string): ClozeText {
  if (!CLOZE.test(field)) return [field];
  const text = parse(field, true) ?? parse(field, false);
  if (!text) throw new UserError(causes.openCloze);
  return text;
}

export function clozesIn(text: ClozeText, found: Cloze[] = []): Cloze[] {
  for (const piece of text) {
    if (typeof piece === 'string') continue;
    found.push(piece);
    clozesIn(piece.content, found);
  }
  return found;
}

/** The shape that a cloze draws on a picture, if it is one of Image Occlusion's. */
export const shapeOf = ({ content: [first] }: Cloze): string | undefined =>
  typeof first === 'string' && first.startsWith(MASK) ? first.slice(MASK.length) : undefined;

function hintAfter({ hint = '' }: Cloze): string {
  const words = withoutTags(hint).trim();
  return words && asAside(/^\(.*\)$/.test(words) ? ` ${words}` : ` (${words})`);
}

/** A field's HTML, with marks around the clozes that are asked. The others are plain text. */
export const withClozeMarks = (text: ClozeText, asked: ReadonlySet<number>): string =>
  text
    .map(piece => {
      if (typeof piece === 'string') return piece;
      if (shapeOf(piece) !== undefined) return '';
      const content = withClozeMarks(piece.content, asked);
      const numbers = piece.numbers.filter(number => asked.has(number));
      return numbers.length === 0
        ? content
        : mark(SIGN.cloze, `${numbers}`) + content + mark(SIGN.clozeEnd) + hintAfter(piece);
    })
    .join('');
