import { useEffect, useRef } from 'react';
import { useDiscardDraftMutation, useKeepDraftMutation } from '../../api/endpoints/notions';
import type { NotionContent } from '../../models/notion';

interface Options {
  id: string | undefined;
  /** The unsaved content, or null when there is none. */
  draft: NotionContent | null;
  /** Set while saving or leaving, when a write would bring back a draft that was just dropped. */
  paused: boolean;
}

/**
 * Keeps the stored draft up with the editor, and gives the cause when that fails. There is no
 * delay to outlive: each write starts as soon as the one before it ends.
 */
export function useDraft({ id, draft, paused }: Options): string | undefined {
  const [keep, { isLoading, error }] = useKeepDraftMutation();
  const [discard] = useDiscardDraftMutation();
  const written = useRef(draft);

  useEffect(() => {
    if (paused || isLoading || draft === written.current) return;
    written.current = draft;
    if (draft) keep({ id, content: draft });
    else discard({ id });
  }, [id, draft, paused, isLoading, keep, discard]);

  return draft ? error?.message : undefined;
}
