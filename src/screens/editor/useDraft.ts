import { useEffect, useRef } from 'react';
import { useDiscardDraftMutation, useKeepDraftMutation } from '../../api/hooks/notions';
import type { NotionContent, NotionEdit } from '../../models/notion';

interface Options {
  base: NotionEdit['base'];
  /** The unsaved content, or null when there is none. */
  draft: NotionContent | null;
  /** Set while saving or leaving, when a write would bring back a draft that was just dropped. */
  paused: boolean;
}

/**
 * Keeps the stored draft up with the editor, and gives the cause when that fails. There is no
 * delay to outlive: each write starts as soon as the one before it ends.
 */
export function useDraft({ base, draft, paused }: Options): string | undefined {
  const [keep, { isLoading, error }] = useKeepDraftMutation();
  const [discard] = useDiscardDraftMutation();
  const written = useRef(draft);

  useEffect(() => {
    if (paused || isLoading || draft === written.current) return;
    written.current = draft;
    if (draft) keep({ base, content: draft });
    else discard({ id: base?.id });
  }, [base, draft, paused, isLoading, keep, discard]);

  return draft ? error?.message : undefined;
}
