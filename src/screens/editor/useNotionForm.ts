import { useRef, useState } from 'react';
import {
  useDiscardDraftMutation,
  useSaveNotionMutation,
  type EditorStart,
} from '../../api/endpoints/notions';
import { bodyProblem, titleProblem } from '../../models/limits';
import { BLANK_CONTENT, sameContent, type NotionContent } from '../../models/notion';
import { strings } from '../../shared/strings';
import { useDraft } from './useDraft';
import { useLeaving, type Leaving } from './useLeaving';

interface NotionForm {
  content: NotionContent;
  change(changes: Partial<NotionContent>): void;
  titleError: string | undefined;
  /** What went wrong with anything but the title. */
  problem: string | undefined;
  report(problem: string | undefined): void;
  busy: boolean;
  leaving: Leaving;
  /** Resolves to whether the notion was committed. */
  save(freshBody: () => Promise<string | null>): Promise<boolean>;
  discard(): Promise<void>;
}

/** The editor's content, and its way out: through a commit or a confirmed discard. */
export function useNotionForm(id: string | undefined, start: EditorStart): NotionForm {
  const saved = start.saved ?? BLANK_CONTENT;
  const { base } = start;
  const [content, setContent] = useState(start.draft ?? saved);
  const [attempted, setAttempted] = useState(false);
  const [problem, report] = useState<string>();
  const [busy, setBusy] = useState(false);
  // State is a render behind, which is too late for a second tap or a last syllable.
  const latest = useRef({ content, busy });
  const [saveNotion] = useSaveNotionMutation();
  const [discardDraft] = useDiscardDraftMutation();

  const unsaved = !sameContent(content, saved);
  const leaving = useLeaving(unsaved);
  const draftFailure = useDraft({ base, draft: unsaved ? content : null, paused: busy });

  function change(changes: Partial<NotionContent>): void {
    latest.current.content = { ...latest.current.content, ...changes };
    setContent(latest.current.content);
  }

  /** Runs one closing step at a time, and leaves if it succeeds. */
  async function close(step: () => Promise<boolean>): Promise<boolean> {
    if (latest.current.busy) return false;
    setBusy((latest.current.busy = true));
    report(undefined);
    const succeeded = await step();
    if (succeeded) leaving.leave();
    else setBusy((latest.current.busy = false));
    return succeeded;
  }

  async function commit(freshBody: () => Promise<string | null>): Promise<boolean> {
    const bodyHtml = await freshBody();
    if (bodyHtml === null) return false;
    change({ bodyHtml });
    setAttempted(true);
    const tooLarge = bodyProblem(bodyHtml);
    report(tooLarge);
    if (tooLarge || titleProblem(latest.current.content.title)) return false;
    const { error } = await saveNotion({ base, content: latest.current.content });
    if (error) report(strings.editor.notSaved(error.message));
    return !error;
  }

  async function dropDraft(): Promise<boolean> {
    // Leaving must stay possible on a full disk. The worst outcome is that the draft comes back.
    await discardDraft({ id });
    return true;
  }

  return {
    content,
    change,
    titleError: attempted || content.title.trim() ? titleProblem(content.title) : undefined,
    problem: problem ?? (draftFailure && strings.editor.draftNotKept(draftFailure)),
    report,
    busy,
    leaving,
    save: freshBody => close(() => commit(freshBody)),
    discard: async () => void (await close(dropDraft)),
  };
}
