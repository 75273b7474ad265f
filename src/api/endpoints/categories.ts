import type { CategoryLook } from '../../models/category';
import { deleteCategory, reorderCategories, saveCategory } from '../queries/categoryWrites';
import { journalApi, writing } from '../store';

export const { useSaveCategoryMutation, useReorderCategoriesMutation, useDeleteCategoryMutation } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      saveCategory: build.mutation<void, { id?: string; look: CategoryLook }>({
        queryFn: writing(saveCategory),
        invalidatesTags: ['categories'],
      }),
      reorderCategories: build.mutation<void, string[]>({
        queryFn: writing(reorderCategories),
        invalidatesTags: ['categories'],
      }),
      deleteCategory: build.mutation<void, { id: string; notions: 'move' | 'delete' }>({
        queryFn: writing(deleteCategory),
        invalidatesTags: ['categories', 'notions'],
      }),
    }),
  });
