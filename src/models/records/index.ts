import * as v from 'valibot';
import { bodyProblem, nameProblem, titleProblem } from '../limits';
import { day, id, ids, instant, integer, stamp, text } from './fields';

// Each record, described once. A field with a default may be absent, as in a version 1 backup.
// docs/data.md explains the fields, and `merge` says which of them change together.

export const QUIZ_MODES = ['due', 'random'] as const;
/** From the weakest to the strongest. */
export const QUIZ_STATUSES = ['active', 'abandoned', 'finished'] as const;
const ANSWER_RESULTS = ['knew', 'forgot'] as const;

/** The body format that this version writes. A later one opens read-only. */
export const BODY_FORMAT = 2;

/** How many of the texts that it replaced a notion remembers. */
export const MAX_REPLACED = 20;

const HEX_COLOR = /^#([\da-fA-F]{3,4}|[\da-fA-F]{6}|[\da-fA-F]{8})$/;

/** A tombstone's words are blank. */
const blank = v.literal('');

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
  movedAt: stamp,
  restoredAt: stamp,
  deletedAt: stamp,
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
  bothWays: v.optional(v.boolean(), false),
  bothWaysAt: stamp,
  stopped: v.optional(ids, () => []),
  stoppedAt: stamp,
  firstDue: v.optional(v.nullable(day), null),
  copyOf: v.optional(v.nullable(id), null),
  restoredAt: stamp,
  deletedAt: stamp,
};

const quizSession = {
  id,
  categoryIds: ids,
  notionIds: v.array(id),
  parts: v.optional(v.array(id), () => []),
  retryOf: v.nullable(id),
  mode: v.picklist(QUIZ_MODES),
  size: integer,
  startedAt: instant,
  finishedAt: v.nullable(instant),
  status: v.picklist(QUIZ_STATUSES),
};

/** The card that asks a notion's body from its title. */
export const WHOLE = 'whole';

const quizAnswer = {
  id,
  sessionId: id,
  notionId: id,
  part: v.optional(id, WHOLE),
  result: v.picklist(ANSWER_RESULTS),
  answeredAt: instant,
  localDate: day,
  deletedAt: stamp,
};

const setting = { id, value: id, updatedAt: instant };

/** The fields of each kind, in the order in which kinds refer to one another. */
export const FIELDS = {
  settings: setting,
  categories: category,
  notions: notion,
  quizSessions: quizSession,
  quizAnswers: quizAnswer,
};

export const TOMBSTONE_FIELDS = {
  categories: { ...category, name: blank, color: blank, icon: blank },
  notions: { ...notion, title: blank, bodyHtml: blank },
};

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
  deletedAt?: string | null;
}

export const isKind = (kind: string): kind is Kind => Object.hasOwn(FIELDS, kind);

export const isTombstone = ({ deletedAt }: AnyRecord): boolean => typeof deletedAt === 'string';

export const isLive = <T extends AnyRecord>(record: T | undefined): record is T =>
  record !== undefined && !isTombstone(record);
