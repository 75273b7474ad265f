import { dequal } from 'dequal';
import { useEffect, useEffectEvent, useId, type RefObject } from 'react';
import { useEditedNotionQuery } from '../../api/hooks/notions';
import type { RichTextEditorHandle } from '../../components/RichText/RichTextEditor';
import { hasLaterFormat } from '../../models/body/format';
import { changesFrom } from '../../models/changes/changesFrom';
import { sameContent, type NotionContent } from '../../models/notion';
import type { Notion } from '../../models/records';
import type { Content } from './useContent';

/** What an edit is made from. A new notion has no base. */
export interface Origin {
  base: Notion | null;
  saved: NotionContent;
}

interface Options {
  origin: Origin;
  setOrigin(origin: Origin): void;
  form: Content;
  editor: RefObject<RichTextEditorHandle | null>;
  untouched: boolean;
  /** The notion was deleted, or written by a newer version, and cannot be edited any more. */
  onLost(): void;
}

/** Keeps an untouched editor up with changes that are made to its notion elsewhere. */
export function useFollowing({
  origin,
  setOrigin,
  form,
  editor,
  untouched,
  onLost,
}: Options): void {
  const id = origin.base?.id;
  const { data: stored } = useEditedNotionQuery({ id: id ?? '', visit: useId() }, { skip: !id });

  function rebase(from: Origin, to: Origin): void {
    setOrigin(to);
    form.change({ ...to.saved, ...changesFrom(from.saved, form.latest()) });
  }

  const follow = useEffectEvent(async (changed: Origin | null) => {
    const isLost = !changed?.base || hasLaterFormat(changed.base);
    const next = isLost ? origin : changed;
    rebase(origin, next);
    const { bodyHtml } = origin.saved;
    const had = (await editor.current?.follow(bodyHtml, next.saved.bodyHtml)) ?? bodyHtml;
    // A first key was still on its way, and so the editor was touched after all.
    if (had !== bodyHtml) {
      rebase(next, origin);
      form.change({ bodyHtml: had });
    } else if (isLost && sameContent(form.latest(), origin.saved)) {
      onLost();
    }
  });

  useEffect(() => {
    if (untouched && stored !== undefined && !dequal(stored, origin)) follow(stored);
  }, [untouched, stored, origin]);
}
