import { isDay } from '../shared/days';
import { nameProblem } from './limits';
import { isHexColor, UNCATEGORIZED, type Category } from './category';
import { withoutCopySuffix } from './merge';
import { bodyProblem, titleProblem } from './limits';
import { type Notion } from './notion';
import {
  ANSWER_RESULTS,
  QUIZ_MODES,
  QUIZ_STATUSES,
  type QuizAnswer,
  type QuizSession,
} from './quiz';
import { storable } from './text/characters';

// Plain functions and not yup, which would add seconds over the 600,000 records of a large backup.

/** Gives a field's value as the journal stores it, or undefined when it is not valid. */
type Reader<T> = (value: unknown) => T | undefined;
export type Fields<T> = { [Field in keyof T]: Reader<T[Field]> };

const text =
  (isValid: (value: string) => boolean): Reader<string> =>
  value =>
    typeof value === 'string' && isValid(value) ? storable(value) : undefined;

const nullable =
  <T, Null>(read: Reader<T>, whenNull: Null): Reader<T | Null> =>
  value =>
    value === null ? whenNull : read(value);

const oneOf =
  <T>(options: readonly T[]): Reader<T> =>
  value =>
    options.find(option => option === value);

// Ids go into URLs as they are.
const id = text(value => /^[\w-]{1,100}$/.test(value));
const day = text(isDay);

const ids: Reader<string[]> = value =>
  Array.isArray(value) && value.every(id) && new Set(value).size === value.length
    ? value
    : undefined;

const integer: Reader<number> = value =>
  typeof value === 'number' && Number.isSafeInteger(value) ? value : undefined;

const instant: Reader<string> = value =>
  typeof value === 'string' &&
  /^.{10}T\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/.test(value) &&
  isDay(value.slice(0, 10))
    ? (new Date(value).toJSON() ?? undefined)
    : undefined;

export const categoryFields: Fields<Category> = {
  id,
  name: text(name => !nameProblem(name)),
  color: text(isHexColor),
  icon: text(icon => icon.length <= 100),
  position: integer,
  createdAt: instant,
  updatedAt: instant,
};

export const notionFields: Fields<Notion> = {
  id,
  categoryId: nullable(id, UNCATEGORIZED),
  title: text(title => !titleProblem(withoutCopySuffix(title))),
  bodyHtml: text(body => !bodyProblem(body)),
  createdAt: instant,
  localDate: day,
  updatedAt: instant,
};

export const sessionFields: Fields<QuizSession> = {
  id,
  categoryIds: ids,
  notionIds: ids,
  retryOf: nullable(id, null),
  mode: oneOf(QUIZ_MODES),
  size: integer,
  startedAt: instant,
  finishedAt: nullable(instant, null),
  status: oneOf(QUIZ_STATUSES),
};

export const answerFields: Fields<QuizAnswer> = {
  id,
  sessionId: id,
  notionId: id,
  result: oneOf(ANSWER_RESULTS),
  answeredAt: instant,
  localDate: day,
};
