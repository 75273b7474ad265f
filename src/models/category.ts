import { foldCase } from './text/characters';

export interface Category {
  id: string;
  name: string;
  color: string;
  icon: string;
  position: number;
  createdAt: string;
  updatedAt: string;
}

export type CategoryLook = Pick<Category, 'name' | 'color' | 'icon'>;

export interface CountedCategory extends Category {
  notionCount: number;
}

/** The id of the built-in category, which cannot be edited, moved or deleted. */
export const UNCATEGORIZED = 'uncategorized';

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

/** Two names are the same when their keys are. */
export const nameKey = (name: string): string => foldCase(name.trim()).normalize('NFC');

export const isHexColor = (color: string): boolean =>
  /^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i.test(color);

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
