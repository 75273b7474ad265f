import { useRef, useState } from 'react';
import {
  useDiscardDraftMutation,
  useSaveNotionMutation,
  type EditorStart,
} from '../../api/hooks/notions';
import { bodyProblem, titleProblem } from '../../models/limits';
import { BLANK_CONTENT, sameContent, type NotionContent } from '../../models/notion';
import { strings } from '../../shared/strings';
import { useDraft } from './useDraft';
import { useLeaving, type Leaving } from './useLeaving';

/** Gives the body with the last word in it, or null if the editor died first. */
type FreshBody = () => Promise<string | null>;

/** Each drawing of the form would hold up the statements of its save. */
const UNWATCHED = { selectFromResult: () => ({}) };

interface NotionForm {
  content: NotionContent;
  unsaved: boolean;
  change(changes: Partial<NotionContent>): void;
  titleError: string | undefined;
  /** Apart from other problems, as it lasts and none of them may hide it. */
  draftProblem: string | undefined;
  /** What went wrong with anything else. */
  problem: string | undefined;
  report(problem: string | undefined): void;
  busy: boolean;
  leaving: Leaving;
  /** These two resolve to whether the notion was committed. */
  save(freshBody: FreshBody): Promise<boolean>;
  saveAndStartAnother(freshBody: FreshBody): Promise<boolean>;
  discard(): Promise<void>;
}

/** The editor's content, and its way out: through a commit or a confirmed discard. */
export function useNotionForm(
  start: EditorStart,
  categoryId: string = BLANK_CONTENT.categoryId,
): NotionForm {
  const { base } = start;
  const [saved, setSaved] = useState(start.saved ?? { ...BLANK_CONTENT, categoryId });
  const [content, setContent] = useState(start.draft ?? saved);
  const [attempted, setAttempted] = useState(false);
  const [problem, report] = useState<string>();
  const [busy, setBusy] = useState(false);
  // State is a render behind, which is too late for a second tap or a last syllable.
  const latest = useRef({ content, busy });
  const [saveNotion] = useSaveNotionMutation(UNWATCHED);
  const [discardDraft] = useDiscardDraftMutation();

  const unsaved = !sameContent(content, saved);
  const leaving = useLeaving(unsaved);
  const draftFailure = useDraft({ base, draft: unsaved ? content : null, paused: busy });

  function change(changes: Partial<NotionContent>): void {
    latest.current.content = { ...latest.current.content, ...changes };
    setContent(latest.current.content);
  }

  const release = (): void => setBusy((latest.current.busy = false));

  /** Runs one closing step at a time. The form stays busy if it succeeds, until `then` ends that. */
  async function close<T>(
    step: () => Promise<T | undefined>,
    then: (result: T) => void,
  ): Promise<boolean> {
    if (latest.current.busy) return false;
    setBusy((latest.current.busy = true));
    report(undefined);
    const result = await step();
    if (result) then(result);
    else release();
    return Boolean(result);
  }

  async function commit(freshBody: FreshBody): Promise<NotionContent | undefined> {
    const bodyHtml = await freshBody();
    if (bodyHtml === null) return;
    if (bodyHtml !== latest.current.content.bodyHtml) change({ bodyHtml });
    const tooLarge = bodyProblem(bodyHtml);
    report(tooLarge);
    const committed = latest.current.content;
    const hasBadTitle = titleProblem(committed.title) !== undefined;
    if (hasBadTitle) setAttempted(true);
    if (tooLarge || hasBadTitle) return;
    const { error } = await saveNotion({ base, content: committed });
    if (!error) return committed;
    report(strings.editor.notSaved(error.message));
  }

  function startAnother(committed: NotionContent): void {
    const blank = { ...committed, title: '', bodyHtml: '' };
    setSaved(blank);
    // What was typed during a slow save is the start of the next title.
    change({ ...blank, title: latest.current.content.title.replace(committed.title, '') });
    setAttempted(false);
    release();
  }

  async function dropDraft(): Promise<boolean> {
    // Leaving must stay possible on a full disk. The worst outcome is that the draft comes back.
    await discardDraft({ id: base?.id });
    return true;
  }

  return {
    content,
    unsaved,
    change,
    titleError: attempted || content.title.trim() ? titleProblem(content.title) : undefined,
    draftProblem: draftFailure && strings.editor.draftNotKept(draftFailure),
    problem,
    report,
    busy,
    leaving,
    save: freshBody => close(() => commit(freshBody), leaving.leave),
    saveAndStartAnother: freshBody => close(() => commit(freshBody), startAnother),
    discard: async () => void (await close(dropDraft, leaving.leave)),
  };
}
