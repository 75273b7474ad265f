import type { CategoryLook, CategorySettings } from '../category';
import { lookStampsOf } from '../merge/categories';
import { restamped } from '../merge/pieces';
import type { Category } from '../records';
import { stampAfter, withStamps, type Moment } from './moment';

const tidy = <Look extends Partial<CategoryLook>>(look: Look): Look =>
  look.name === undefined ? look : { ...look, name: look.name.trim() };

export const newCategory = (look: CategoryLook, position: number, moment: Moment): Category => ({
  id: moment.newId(),
  ...tidy(look),
  position,
  createdAt: moment.now,
  updatedAt: moment.now,
  movedAt: null,
  restoredAt: null,
  deletedAt: null,
});

// The records behind one shown category share a stamp, so that they win or lose together.

/** What is not among the changes keeps its stamp, and so gives way to a change made elsewhere. */
export function withLook(
  members: Category[],
  changes: Partial<CategoryLook>,
  moment: Moment,
): Category[] {
  if (Object.keys(changes).length === 0) return members;
  const updatedAt = stampAfter(moment, ...members);
  return members.map(member => ({
    ...member,
    ...tidy(changes),
    updatedAt,
    lookStamps: restamped(lookStampsOf(member), Object.keys(changes), updatedAt),
  }));
}

export function withSettings(
  members: Category[],
  changes: CategorySettings,
  moment: Moment,
): Category[] {
  const stamped = withStamps(changes, stampAfter(moment, ...members));
  return members.map(member => ({ ...member, ...stamped }));
}

export function withPosition(members: Category[], position: number, moment: Moment): Category[] {
  const movedAt = stampAfter(moment, ...members);
  return members.map(member => ({ ...member, position, movedAt }));
}
