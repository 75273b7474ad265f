import { fieldsOfText, haveSameTextVersion } from '../merge/fields';
import { latest } from '../merge/order';
import { sameText } from '../notion';
import { isLive, type AnyRecord, type Category, type Notion, type QuizAnswer } from '../records';
import { isImportedAnswer, newImportId } from '../records/imported';
import { stampAfter, type Moment } from './moment';

/** As an edit that nobody has replaced, an older text is kept as a copy: the same one each time. */
function restoredEditId(notion: Notion, local: Notion): string | null {
  if (sameText(notion, local)) return local.editId;
  return notion.updatedAt > local.updatedAt ? notion.editId : `r${notion.editId ?? ''}`.slice(0, 8);
}

function restoredNotion(notion: Notion, local: Notion | undefined, moment: Moment): Notion {
  if (!isLive(local)) return { ...notion, restoredAt: stampAfter(moment, local) };
  // A backup names the category that a notion was shown in, which is no move.
  const isUnmoved = notion.movedAt === local.movedAt && notion.updatedAt === local.updatedAt;
  return {
    ...notion,
    categoryId: (isUnmoved && local.categoryId) || notion.categoryId,
    editId: restoredEditId(notion, local),
  };
}

const restoredCategory = (
  category: Category,
  local: Category | undefined,
  moment: Moment,
): Category =>
  !local || local.deletedAt
    ? {
        ...category,
        updatedAt: latest(category.updatedAt, local?.updatedAt ?? null) ?? category.updatedAt,
        restoredAt: stampAfter(moment, local),
      }
    : category;

/** One that went with the undoing of its import comes back, as that of a new one. */
function restoredAnswer(
  answer: QuizAnswer,
  local: QuizAnswer | undefined,
  moment: Moment,
): QuizAnswer {
  if (!local || !isImportedAnswer(answer)) return answer;
  return local.deletedAt ? { ...answer, sessionId: newImportId(moment.newId()) } : local;
}

/** A backup's record as a new change, which no earlier delete on any device can take away. */
export function asRestored(
  kind: string,
  saved: AnyRecord,
  local: AnyRecord | undefined,
  moment: Moment,
): AnyRecord {
  // Where nothing tells which value of an unknown field is the later, the one that is here stays.
  const isUndated = isLive(local) && haveSameTextVersion(local, saved);
  const record = isUndated ? { ...saved, ...fieldsOfText(kind, local) } : saved;
  if (kind === 'notions') return restoredNotion(record as Notion, local as Notion, moment);
  if (kind === 'categories') return restoredCategory(record as Category, local as Category, moment);
  if (kind === 'quizAnswers')
    return restoredAnswer(record as QuizAnswer, local as QuizAnswer, moment);
  return record;
}
