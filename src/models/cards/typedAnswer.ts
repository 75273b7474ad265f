import { diffArrays } from 'diff';
import type { AnswerResult } from '../quiz';
import { foldCase, normalized } from '../text/characters';
import { fold } from '../text/search';
import { alternativesIn } from './rightAnswers';

/** `almost` differs only in accents. */
export type Verdict = 'right' | 'almost' | 'wrong';

export interface Letters {
  text: string;
  differs: boolean;
}

export interface Comparison {
  verdict: Verdict;
  typed: Letters[];
  /** The right answer that is closest to what was typed. */
  expected: Letters[];
}

/** A letter with its accents, and with the spaces before it, which do not count. */
const LETTER = /\s*\S\p{M}*/gu;
const EDGE_PUNCTUATION = /^[\s¿¡]+|[\s.,;:!?…。．！？、؟।]+$/g;

/** An answer that is nothing but punctuation keeps it. */
const trimmed = (text: string): string => text.replace(EDGE_PUNCTUATION, '') || text.trim();

/** One form for what a keyboard may type in several: ’ and ', ｃ and c, H₂O and h2o. */
function spelling(text: string): string {
  const plain = text
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐-–−]/g, '-');
  const letters = foldCase(normalized(plain, 'NFKC'));
  return normalized(letters.replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, ''));
}

function verdictOn(typed: string, answers: string[]): Verdict {
  const mine = spelling(trimmed(typed));
  const right = answers.map(answer => spelling(trimmed(answer)));
  if (right.includes(mine)) return 'right';
  return right.map(fold).includes(fold(mine)) ? 'almost' : 'wrong';
}

/** Several right answers are right in any order. */
function verdictOnAll(typed: string, answers: string[]): Verdict {
  const each = alternativesIn(typed).map(one => verdictOn(one, answers));
  const worst = (['wrong', 'almost'] as const).find(verdict => each.includes(verdict)) ?? 'right';
  const whole = verdictOn(typed, answers);
  return whole === 'wrong' ? worst : whole;
}

function differences(typed: string, answer: string): Omit<Comparison, 'verdict'> {
  const [mine, right] = [typed, answer].map(text => [...(trimmed(text).match(LETTER) ?? [])]);
  const changes = diffArrays(mine!.map(spelling), right!.map(spelling));
  const marked = (letters: string[], others: 'added' | 'removed'): Letters[] =>
    changes
      .filter(change => !change[others])
      .map(({ count, added, removed }) => ({
        text: letters.splice(0, count).join(''),
        differs: added || removed,
      }));
  return { typed: marked(mine!, 'added'), expected: marked(right!, 'removed') };
}

const distance = ({ typed, expected }: Omit<Comparison, 'verdict'>): number =>
  [...typed, ...expected].reduce((sum, { text, differs }) => sum + (differs ? text.length : 0), 0);

/** What was typed against a card's right answers, if there is something of both. */
export function compareTyped(typed: string, answers: string[]): Comparison | undefined {
  if (typed.trim() === '' || answers.length === 0) return;
  const verdict = verdictOnAll(typed, answers);
  if (verdict === 'right') {
    const letters = [{ text: typed.trim(), differs: false }];
    return { verdict, typed: letters, expected: letters };
  }
  const alike = answers.filter(answer => verdictOn(typed, [answer]) === verdict);
  const closest = (alike.length > 0 ? alike : answers)
    .map(answer => differences(typed, answer))
    .reduce((best, other) => (distance(other) < distance(best) ? other : best));
  return { verdict, ...closest };
}

export const fittingResult = ({ verdict }: Comparison): AnswerResult =>
  verdict === 'wrong' ? 'forgot' : 'knew';
