import { FIELDS, isKind, type AnyRecord, type Kind } from '../records';
import { stampAfter, type Moment } from './moment';

const BLANKED: Partial<Record<Kind, object>> = {
  categories: { name: '', color: '', icon: '' },
  notions: { title: '', bodyHtml: '' },
};

/** What a deleted record leaves: its ids and dates. Fields unknown here go, as they may hold words. */
export function tombstoneOf<T extends AnyRecord>(kind: string, record: T, moment: Moment): T {
  const known = isKind(kind) ? FIELDS[kind] : { id: true };
  return {
    ...Object.fromEntries(Object.entries(record).filter(([name]) => Object.hasOwn(known, name))),
    ...(isKind(kind) && BLANKED[kind]),
    deletedAt: stampAfter(moment, record),
  } as T;
}
