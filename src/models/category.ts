import { strings } from '../shared/strings';
import { nameProblem } from './limits';
import type { Category } from './records';
import { foldCase } from './text/characters';

export type { Category };

export type CategoryLook = Pick<Category, 'name' | 'color' | 'icon'>;

/** How its cards are studied. Each is absent until it is chosen. `language` is a BCP 47 tag. */
export type CategorySettings = Pick<Category, 'language' | 'typesAnswer' | 'examOn'>;

export interface CountedCategory extends Category {
  notionCount: number;
}

/** The id of the built-in category, which cannot be edited, moved or deleted. */
export const UNCATEGORIZED = 'uncategorized';

const EPOCH = '1970-01-01T00:00:00.000Z';

export const BUILT_IN_CATEGORY: Category = {
  id: UNCATEGORIZED,
  name: 'Uncategorized',
  color: '#8C8579',
  icon: 'inbox',
  position: -1,
  createdAt: EPOCH,
  updatedAt: EPOCH,
  movedAt: null,
  restoredAt: null,
  deletedAt: null,
};

export const CATEGORY_COLORS = {
  Red: '#CF4B3F',
  Orange: '#D0722A',
  Ochre: '#AD8514',
  Olive: '#7C8F2E',
  Green: '#3E9159',
  Teal: '#23918C',
  Sky: '#3590C4',
  Blue: '#4F72D1',
  Violet: '#8666CC',
  Plum: '#AE59AD',
  Rose: '#D15B86',
  Brown: '#9A6F52',
} as const;

/** Two names are the same when their keys are: case, spacing and unseen characters do not count. */
export const nameKey = (name: string): string =>
  foldCase(name.replace(/\p{Default_Ignorable_Code_Point}/gu, ''))
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

/** Why the category `id`, or a new one, cannot have this name among the live ones. */
export function categoryNameProblem(
  name: string,
  live: Category[],
  id?: string,
): string | undefined {
  const key = nameKey(name);
  const holder = live.find(other => nameKey(other.name) === key);
  if (holder && holder.id === id) return nameProblem(name);
  // "All" stands beside the categories in every filter.
  const taken = holder?.name ?? (key === nameKey(strings.all) ? strings.all : undefined);
  return nameProblem(name) ?? (taken && strings.categories.nameTaken(taken));
}

/** An empty choice means every category. */
export const chosenCategories = <T extends { id: string }>(all: T[], choice: string[]): T[] =>
  choice.length === 0 ? all : all.filter(({ id }) => choice.includes(id));

export const notionsIn = (categories: CountedCategory[]): number =>
  categories.reduce((sum, { notionCount }) => sum + notionCount, 0);

export const nextPosition = (categories: Category[]): number =>
  Math.max(-1, ...categories.map(({ position }) => position)) + 1;

/** A choice of categories, less any that were deleted since it was made. */
export const stillLive = (choice: string[], categories: Category[]): string[] =>
  choice.filter(id => categories.some(category => category.id === id));

/** A new category starts with a colour that no other has, while there is one. */
export const newLook = (categories: Category[]): CategoryLook => ({
  name: '',
  icon: 'book',
  color:
    Object.values(CATEGORY_COLORS).find(hex => categories.every(({ color }) => color !== hex)) ??
    CATEGORY_COLORS.Blue,
});
