import type { NotionContent, NotionEdit } from '../../models/notion';
import { discardDraft, getDraft, keepDraft } from '../queries/drafts';
import { getNotion } from '../queries/notionReads';
import { deleteNotions, moveNotions, saveNotion } from '../queries/notionWrites';
import { journalApi, reading, writing } from '../store';

export interface EditorStart {
  saved: NotionContent | null;
  draft: NotionContent | null;
}

export const {
  useEditorStartQuery,
  useSaveNotionMutation,
  useMoveNotionMutation,
  useDeleteNotionMutation,
  useKeepDraftMutation,
  useDiscardDraftMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    // `visit` is unique to each opening of the editor, which must never start from a cached text.
    editorStart: build.query<EditorStart, { id?: string; visit: string }>({
      keepUnusedDataFor: 0,
      queryFn: reading(async (sql, { id }) => ({
        saved: id === undefined ? null : await getNotion(sql, id),
        draft: await getDraft(sql, id),
      })),
    }),
    saveNotion: build.mutation<void, NotionEdit>({
      queryFn: writing(saveNotion),
      invalidatesTags: ['notions'],
    }),
    moveNotion: build.mutation<void, { id: string; to: string }>({
      queryFn: writing((sql, { id, to }, now) =>
        moveNotions(sql, { selection: { by: 'id', value: id }, to }, now),
      ),
      invalidatesTags: ['notions'],
    }),
    deleteNotion: build.mutation<void, string>({
      queryFn: writing((sql, id, now) => deleteNotions(sql, { by: 'id', value: id }, now)),
      invalidatesTags: ['notions'],
    }),
    keepDraft: build.mutation<void, NotionEdit>({ queryFn: writing(keepDraft) }),
    discardDraft: build.mutation<void, { id?: string }>({
      queryFn: writing((sql, { id }) => discardDraft(sql, id)),
    }),
  }),
});
