import {
  deleteCategory,
  reorderCategories,
  saveCategory,
  type CategoryEdit,
} from '../journal/actions/categories';
import { journalApi, writing } from './store';

export const { useSaveCategoryMutation, useReorderCategoriesMutation, useDeleteCategoryMutation } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      saveCategory: build.mutation<string, CategoryEdit>({
        queryFn: writing(saveCategory),
      }),
      reorderCategories: build.mutation<void, string[]>({ queryFn: writing(reorderCategories) }),
      deleteCategory: build.mutation<void, { id: string; notions: 'move' | 'delete' }>({
        queryFn: writing(deleteCategory),
      }),
    }),
  });
