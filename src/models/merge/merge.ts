import { dequal } from 'dequal/lite';
import { statusRank } from '../quiz';
import {
  FIELDS,
  isKind,
  type AnyRecord,
  type Kind,
  type Notion,
  type QuizAnswer,
  type RecordOf,
} from '../records';
import { isImportedAnswer } from '../records/imported';
import { mergeCategories } from './categories';
import { mergeFields, withDroppedFields } from './fields';
import { mergeNotions } from './notions';
import { later, type Rank } from './order';

export interface Merged<T = AnyRecord> {
  record: T;
  /** The text that lost, to be kept as a notion of its own. */
  copy?: Notion;
}

type Rule<T> = (a: T, b: T, base: T | undefined) => Merged<T>;

/** For records that change as a whole: the higher ranks win, and content breaks a tie. */
const byRank =
  <T extends AnyRecord>(kind: string, ranksOf: (side: T) => Rank[]): Rule<T> =>
  (a, b, base) => {
    const known = (isKind(kind) ? Object.keys(FIELDS[kind]) : []) as (keyof T)[];
    const contentOf = (side: T): string => JSON.stringify(known.map(name => side[name]));
    const winner = later(a, b, side => [...ranksOf(side), contentOf(side)]);
    return { record: mergeFields(kind, winner, winner === a ? b : a, base) };
  };

/** Undoing an import takes only its own answers, and not the same ones of another import. */
const mergeAnswers: Rule<QuizAnswer> = (a, b, base) => {
  const areTwoImports = a.sessionId !== b.sessionId && [a, b].every(isImportedAnswer);
  const ranksOf = ({ deletedAt }: QuizAnswer): Rank[] => [areTwoImports && !deletedAt, deletedAt];
  return byRank('quizAnswers', ranksOf)(a, b, base);
};

const RULES: { [K in Kind]: Rule<RecordOf<K>> } = {
  settings: byRank('settings', ({ updatedAt }) => [updatedAt]),
  categories: (a, b, base) => ({ record: mergeCategories(a, b, base) }),
  notions: mergeNotions,
  quizSessions: byRank('quizSessions', ({ status }) => [statusRank(status)]),
  quizAnswers: mergeAnswers,
};

const ruleOf = (kind: string): Rule<AnyRecord> =>
  isKind(kind)
    ? (RULES[kind] as unknown as Rule<AnyRecord>)
    : byRank(kind, ({ updatedAt, deletedAt }) => [updatedAt, deletedAt]);

/**
 * The one result of two versions of a record, whichever is local. `base` is the version that both
 * were made from, where that is known. docs/data.md has the rules.
 */
export function merge(
  kind: string,
  local: AnyRecord | undefined,
  incoming: AnyRecord,
  base?: AnyRecord,
): Merged {
  if (local === undefined) return { record: incoming };
  if (dequal(local, base)) return { record: withDroppedFields(kind, incoming, local) };
  if (dequal(incoming, base) || dequal(incoming, local)) return { record: local };
  return ruleOf(kind)(local, incoming, base);
}

/** All that `merge` needs of a base. It holds no text, which would outlive an edit or a delete. */
export const asBase = (kind: string, record: AnyRecord): AnyRecord =>
  kind === 'notions' ? ({ ...record, title: '', bodyHtml: '' } as Notion) : record;
