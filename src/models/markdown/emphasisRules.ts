import { OPERAND } from './syntax';

// Which signs are emphasis, and which are arithmetic or part of a name. In doubt they are text.

/** A run of one sign, with a few characters from each side of it. */
export interface Signs {
  raw: string;
  before: string;
  after: string;
}

const SPACE_BEFORE = /(^|\s)$/;
const SPACE_AFTER = /^(\s|$)/;
const WORD_BEFORE = /[\p{L}\p{M}\p{N}]$/u;
const WORD_AFTER = /^[\p{L}\p{N}]/u;
const OPERAND_AFTER = /^[a-zα-ω\d]/i;

/** One `*` multiplies so often that anything which could be a factor counts as one. */
const FACTOR_BEFORE = /[\p{Lu}\p{Ll}\p{N}\p{Sc})\]%°!′]$/u;
const FACTOR_AFTER = /^([\p{Lu}\p{Ll}\p{N}\p{Sc}(√]|[-−+.]\d)/u;

/** A space, or other markup. */
const EDGE_BEFORE = /(^|[\s*_=~>])$/;
const EDGE_AFTER = /^([\s*_=~<]|$)/;
/** As in `count(*)`, `(*.txt)`, `"*"` and `a ==> b <== c`. */
const BRACKET_BEFORE = /[([{]$/;
const STOP_AFTER = /^[)\]},;]/;
const ARROW_BEFORE = /(?<!\\)<$/;
const isQuoted = ({ before, after }: Signs): boolean =>
  /^(""|'')$/.test(before.at(-1) + after.charAt(0));

const LETTERS = /^[\p{L}\p{M}]+$/u;
const LEAST_LETTERS_IN_WORD = 4;

function isJoinedBefore({ raw, before, after }: Signs): boolean {
  if (raw.startsWith('_')) return WORD_BEFORE.test(before);
  if (raw !== '*') return OPERAND.test(before);
  return FACTOR_BEFORE.test(before) || (/\d $/.test(before) && /^\d/.test(after));
}

function isJoinedAfter({ raw, after }: Signs): boolean {
  return (raw.startsWith('_') ? WORD_AFTER : raw === '*' ? FACTOR_AFTER : OPERAND_AFTER).test(
    after,
  );
}

export function canOpen(run: Signs): boolean {
  if (SPACE_AFTER.test(run.after) || isJoinedBefore(run)) return false;
  return EDGE_BEFORE.test(run.before) || !(STOP_AFTER.test(run.after) || isQuoted(run));
}

export function canClose(run: Signs): boolean {
  if (SPACE_BEFORE.test(run.before) || ARROW_BEFORE.test(run.before) || isJoinedAfter(run)) {
    return false;
  }
  return EDGE_AFTER.test(run.after) || !(BRACKET_BEFORE.test(run.before) || isQuoted(run));
}

/** `habl**o**`, `**un**do`, `**5**th` and `*f*(x)`, but not `a*b*c`, `a**b**c` or `2**3**2`. */
export function isPartOfWord(opener: Signs, part: string, closer: Signs): boolean {
  if (opener.raw !== closer.raw || opener.raw.startsWith('_')) return false;
  const start = /\p{L}*$/u.exec(opener.before)?.[0] ?? '';
  const end = /^\p{L}*/u.exec(closer.after)?.[0] ?? '';
  const isWord = LETTERS.test(part) && (start + part + end).length >= LEAST_LETTERS_IN_WORD;

  if (!isJoinedBefore(opener)) {
    if (!isJoinedAfter(closer)) return false;
    if (opener.raw === '*') return end ? isWord : LETTERS.test(part) && !/^\d/.test(closer.after);
    return LETTERS.test(part) || (/^\d+$/.test(part) && end !== '');
  }
  if (opener.raw === '*' || !LETTERS.test(part)) return false;
  if (!FACTOR_AFTER.test(closer.after)) return true;
  return opener.raw.startsWith('*') && start !== '' && end !== '' && isWord;
}
