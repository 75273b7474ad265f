import * as v from 'valibot';
import { bodyProblem, nameProblem, titleProblem } from '../limits';
import {
  choice,
  day,
  id,
  ids,
  instant,
  integer,
  pieceStamps,
  stamp,
  stamped,
  text,
} from './fields';

// Each record, described once. A field with a default may be absent, as in a version 1 backup.
// docs/data.md explains the fields. One that is `stamped` needs no more than its line here.

/** The latest body format that this version knows. A later one opens read-only. */
export const BODY_FORMAT = 3;

/** How many of the texts that it replaced a notion remembers. */
export const MAX_REPLACED = 20;

const HEX_COLOR = /^#([\da-fA-F]{3,4}|[\da-fA-F]{6}|[\da-fA-F]{8})$/;

const category = {
  id,
  name: text(nameProblem),
  color: v.pipe(v.string(), v.regex(HEX_COLOR)),
  icon: v.pipe(
    text(() => undefined),
    v.maxLength(100),
  ),
  position: integer,
  createdAt: instant,
  updatedAt: instant,
  lookStamps: pieceStamps,
  ...stamped('language', v.nullish(choice)),
  ...stamped('typesAnswer', v.optional(v.boolean())),
  ...stamped('examOn', v.nullish(day)),
  movedAt: stamp,
  restoredAt: stamp,
  deletedAt: stamp,
  withImport: v.optional(v.boolean()),
};

const notion = {
  id,
  categoryId: v.nullable(id),
  title: text(titleProblem),
  bodyHtml: text(bodyProblem),
  bodyFormat: v.optional(integer, 1),
  createdAt: instant,
  localDate: day,
  updatedAt: instant,
  editId: v.optional(v.nullable(id), null),
  replaced: v.optional(v.pipe(v.array(id), v.maxLength(MAX_REPLACED)), () => []),
  movedAt: stamp,
  ...stamped('bothWays', v.optional(v.boolean(), false)),
  stopped: v.optional(ids, () => []),
  stoppedAt: stamp,
  stopStamps: pieceStamps,
  ...stamped('directionStoppedOn', v.optional(day)),
  firstDue: v.optional(v.nullable(day), null),
  copyOf: v.optional(v.nullable(id), null),
  restoredAt: stamp,
  deletedAt: stamp,
  withCategory: v.optional(v.boolean()),
  withImport: v.optional(v.boolean()),
};

const quizSession = {
  id,
  categoryIds: ids,
  notionIds: v.array(id),
  parts: v.optional(v.array(id), () => []),
  retryOf: v.nullable(id),
  mode: choice,
  size: integer,
  startedAt: instant,
  finishedAt: v.nullable(instant),
  status: choice,
};

/** The card that asks a notion's body from its title. */
export const WHOLE = 'whole';

const quizAnswer = {
  id,
  sessionId: id,
  notionId: id,
  part: v.optional(id, WHOLE),
  result: choice,
  answeredAt: instant,
  localDate: day,
  deletedAt: stamp,
};

const setting = { id, value: v.unknown(), updatedAt: instant };

/** The fields of each kind, in the order in which kinds refer to one another. */
export const FIELDS = {
  settings: setting,
  categories: category,
  notions: notion,
  quizSessions: quizSession,
  quizAnswers: quizAnswer,
};

/** The fields that are blank in a tombstone. */
export const WORDS = {
  categories: ['name', 'color', 'icon'],
  notions: ['title', 'bodyHtml'],
} as const;

export type Kind = keyof typeof FIELDS;
export const KINDS = Object.keys(FIELDS) as Kind[];

type Decodes<Fields extends v.ObjectEntries> = v.InferOutput<v.ObjectSchema<Fields, undefined>>;

export type Category = Decodes<typeof category>;
export type Notion = Decodes<typeof notion>;
export type QuizSession = Decodes<typeof quizSession>;
export type QuizAnswer = Decodes<typeof quizAnswer>;
export type Setting = Decodes<typeof setting>;

export type RecordOf<K extends Kind> = {
  settings: Setting;
  categories: Category;
  notions: Notion;
  quizSessions: QuizSession;
  quizAnswers: QuizAnswer;
}[K];

/** A record of any kind, perhaps one that only a later version knows. */
export interface AnyRecord {
  id: string;
  updatedAt?: string;
  deletedAt?: string | null;
}

export const isKind = (kind: string): kind is Kind => Object.hasOwn(FIELDS, kind);

/** What this version knows of a kind that it does not know. */
const ANY_FIELDS = { id, updatedAt: stamp, deletedAt: stamp };

export const isField = (kind: string, name: string): boolean =>
  Object.hasOwn(isKind(kind) ? FIELDS[kind] : ANY_FIELDS, name);

export const isTombstone = ({ deletedAt }: AnyRecord): boolean => typeof deletedAt === 'string';

export const isLive = <T extends AnyRecord>(record: T | undefined): record is T =>
  record !== undefined && !isTombstone(record);
