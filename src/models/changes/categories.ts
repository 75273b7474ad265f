import type { CategoryLook } from '../category';
import type { Category } from '../records';
import { stampAfter, type Moment } from './moment';

const tidy = ({ name, color, icon }: CategoryLook): CategoryLook => ({
  name: name.trim(),
  color,
  icon,
});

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

export function withLook(members: Category[], look: CategoryLook, moment: Moment): Category[] {
  const updatedAt = stampAfter(moment, ...members);
  return members.map(member => ({ ...member, ...tidy(look), updatedAt }));
}

export function withPosition(members: Category[], position: number, moment: Moment): Category[] {
  const movedAt = stampAfter(moment, ...members);
  return members.map(member => ({ ...member, position, movedAt }));
}
