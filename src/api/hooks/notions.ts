import type { CardId } from '../../models/cards/parts';
import type { Card, Schedule } from '../../models/cards/replay';
import type { NotionEdit } from '../../models/notion';
import { discardDrafts, keepDraft } from '../journal/actions/drafts';
import { deleteNotions, moveNotion, saveNotion, stopCard } from '../journal/actions/notions';
import { getCards } from '../journal/queries/cards';
import { getEditorStart, type EditorStart } from '../journal/queries/drafts';
import { getEditedNotion, type EditedNotion } from '../journal/queries/editedNotion';
import { getSchedule } from '../journal/queries/settings';
import { journalApi, reading, writing } from './store';

export type { EditorStart };

export const {
  useEditorStartQuery,
  useEditedNotionQuery,
  useNotionCardsQuery,
  useSaveNotionMutation,
  useMoveNotionMutation,
  useDeleteNotionMutation,
  useStopCardMutation,
  useKeepDraftMutation,
  useDiscardDraftMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    // `visit` is unique to each opening of the editor, which must never start from a cached text.
    // It names no topic, so that no change from elsewhere disturbs the typing.
    editorStart: build.query<EditorStart, { id?: string; visit: string }>({
      keepUnusedDataFor: 0,
      queryFn: reading((sql, { id }) => getEditorStart(sql, id)),
    }),
    editedNotion: build.query<EditedNotion | null, { id: string; visit: string }>({
      keepUnusedDataFor: 0,
      queryFn: reading((sql, { id }) => getEditedNotion(sql, id)),
      providesTags: ['notions', 'categories'],
    }),
    notionCards: build.query<{ cards: Card[]; schedule: Schedule }, string>({
      queryFn: reading(async (sql, id) => ({
        cards: await getCards(sql, id),
        schedule: await getSchedule(sql),
      })),
      providesTags: ['cards'],
    }),
    saveNotion: build.mutation<string, NotionEdit>({ queryFn: writing(saveNotion) }),
    moveNotion: build.mutation<void, { id: string; to: string }>({ queryFn: writing(moveNotion) }),
    deleteNotion: build.mutation<number, string>({
      queryFn: writing((tx, id) => deleteNotions(tx, [id])),
    }),
    stopCard: build.mutation<void, CardId & { isStopped: boolean }>({ queryFn: writing(stopCard) }),
    keepDraft: build.mutation<void, NotionEdit>({ queryFn: writing(keepDraft) }),
    discardDraft: build.mutation<void, { id?: string }>({
      queryFn: writing((tx, { id }) => discardDrafts(tx, [id])),
    }),
  }),
});
