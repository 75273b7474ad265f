import { escapeUTF8 } from 'entities';
import { useRef, useState, type RefObject } from 'react';
import {
  useDiscardDraftMutation,
  useSaveNotionMutation,
  type EditorStart,
} from '../../api/hooks/notions';
import type { RichTextEditorHandle } from '../../components/RichText/RichTextEditor';
import { bodyProblem, titleProblem } from '../../models/limits';
import { BLANK_CONTENT, sameContent, sameText, type NotionContent } from '../../models/notion';
import { strings } from '../../shared/strings';
import { useContent, type Content } from './useContent';
import { useDraft } from './useDraft';
import { useFollowing, type Origin } from './useFollowing';
import { useLeaving, type Leaving } from './useLeaving';
import type { Pictures } from './usePictures';

/** Each drawing of the form would hold up the statements of its save. */
const UNWATCHED = { selectFromResult: () => ({}) };
const NO_TEXT = { title: '', bodyHtml: '' };

interface Options {
  start: EditorStart;
  /** The category that a new notion starts in. */
  categoryId: string | undefined;
  editor: RefObject<RichTextEditorHandle | null>;
  pictures: Pictures;
  /** A formula is open, which is an edit even before it has changed. */
  inFormula: boolean;
  onLost(): void;
}

interface NotionForm extends Content {
  unsaved: boolean;
  /** How many notions "Save and add another" has committed. */
  added: number;
  titleError: string | undefined;
  /** Apart from other problems, as it lasts and none of them may hide it. */
  draftProblem: string | undefined;
  /** What went wrong with anything else. */
  problem: string | undefined;
  report(problem: string | undefined): void;
  busy: boolean;
  leaving: Leaving;
  /** Leaves the editor, unless the content is refused or its commit fails. */
  save(): Promise<'committed' | 'unchanged' | 'stays'>;
  /** Says whether it has emptied the form, which it does at once, ahead of the commit. */
  saveAndStartAnother(): boolean;
  discard(): Promise<void>;
}

/** The editor's content, and its way out: through a commit or a confirmed discard. */
export function useNotionForm({
  start,
  categoryId,
  editor,
  pictures,
  ...options
}: Options): NotionForm {
  const [origin, setOrigin] = useState<Origin>({
    base: start.base,
    saved: start.saved ?? { ...BLANK_CONTENT, categoryId: categoryId ?? BLANK_CONTENT.categoryId },
  });
  const { base, saved } = origin;
  const form = useContent(start.draft ?? saved);
  const { content, latest, change } = form;
  const [attempted, setAttempted] = useState(false);
  const [problem, report] = useState<string>();
  const [busy, setBusy] = useState(false);
  const isClosing = useRef(false);
  const [added, setAdded] = useState(0);
  // The commits of notions that have left the form. Each gives whether it succeeded.
  const adding = useRef(new Set<Promise<boolean>>());
  const hasStartedAnother = useRef(false);
  const [isAdding, setIsAdding] = useState(false);
  const [saveNotion] = useSaveNotionMutation(UNWATCHED);
  const [discardDraft] = useDiscardDraftMutation();

  const unsaved = !sameContent(content, saved);
  const leaving = useLeaving(unsaved || isAdding || pictures.isAdding);
  const draftFailure = useDraft({
    base,
    draft: unsaved ? content : null,
    paused: busy || isAdding,
  });
  const untouched = !unsaved && !busy && !options.inFormula && !pictures.isAdding;
  useFollowing({ origin, setOrigin, form, editor, untouched, onLost: options.onLost });

  /** "Save and add another" has left a form in which nothing is written yet. */
  const awaitsNext = (): boolean => hasStartedAnother.current && sameText(latest(), NO_TEXT);

  const setClosing = (closing: boolean): void => setBusy((isClosing.current = closing));

  /** Says why content cannot be saved, if it cannot. */
  function refuses({ title, bodyHtml }: NotionContent): boolean {
    const tooLarge = bodyProblem(bodyHtml);
    const hasBadTitle = titleProblem(title) !== undefined;
    report(tooLarge);
    setAttempted(hasBadTitle);
    return hasBadTitle || tooLarge !== undefined;
  }

  async function commit(committed: NotionContent): Promise<boolean> {
    const { error } = await saveNotion({ base, content: committed });
    if (error) report(strings.editor.notSaved(error.message));
    return !error;
  }

  async function saveContent(): ReturnType<NotionForm['save']> {
    if ((await Promise.all(adding.current)).includes(false)) return 'stays';
    const bodyHtml = await editor.current?.snapshot();
    if (typeof bodyHtml !== 'string') return 'stays';
    if (bodyHtml !== latest().bodyHtml) change({ bodyHtml });
    // A commit would bring back a notion that has just been deleted elsewhere.
    const isUnchanged = base ? sameContent(latest(), saved) : awaitsNext();
    if (isUnchanged) return 'unchanged';
    return !refuses(latest()) && (await commit(latest())) ? 'committed' : 'stays';
  }

  async function save(): ReturnType<NotionForm['save']> {
    // The form stays free meanwhile, as a photo can take long to come from a cloud.
    const allAdded = pictures.allAdded();
    if ((allAdded && !(await allAdded)) || isClosing.current) return 'stays';
    setClosing(true);
    const outcome = await saveContent();
    if (outcome === 'stays') setClosing(false);
    else if (outcome === 'unchanged') await dropDraftAndLeave();
    else leaving.leave();
    return outcome;
  }

  /** A notion whose commit failed comes back, above all that has been typed since. */
  function putBack(failed: NotionContent): void {
    const { title, bodyHtml } = latest();
    const blocks = failed.bodyHtml + (title && `<p>${escapeUTF8(title)}</p>`);
    editor.current?.prepend(blocks);
    change({ ...failed, bodyHtml: blocks + bodyHtml });
  }

  async function add(known: NotionContent): Promise<boolean> {
    const bodyHtml = await editor.current?.take();
    const taken = { ...known, bodyHtml: bodyHtml ?? known.bodyHtml };
    const isAdded = typeof bodyHtml === 'string' && !refuses(taken) && (await commit(taken));
    if (isAdded) setAdded(count => count + 1);
    else putBack(taken);
    return isAdded;
  }

  function saveAndStartAnother(): boolean {
    const known = latest();
    if (isClosing.current || awaitsNext() || refuses(known)) return false;
    const addition = add(known).finally(() => {
      adding.current.delete(addition);
      setIsAdding(adding.current.size > 0);
    });
    adding.current.add(addition);
    hasStartedAnother.current = true;
    setIsAdding(true);
    setOrigin({ base, saved: { ...known, ...NO_TEXT } });
    change(NO_TEXT);
    return true;
  }

  async function dropDraftAndLeave(): Promise<void> {
    // Leaving must stay possible on a full disk. The worst outcome is that the draft comes back.
    await discardDraft({ id: base?.id });
    leaving.leave();
  }

  async function discard(): Promise<void> {
    if (isClosing.current) return;
    setClosing(true);
    await dropDraftAndLeave();
  }

  return {
    ...form,
    unsaved,
    added,
    titleError: attempted || content.title.trim() ? titleProblem(content.title) : undefined,
    draftProblem: draftFailure && strings.editor.draftNotKept(draftFailure),
    problem,
    report,
    busy,
    leaving,
    save,
    saveAndStartAnother,
    discard,
  };
}
